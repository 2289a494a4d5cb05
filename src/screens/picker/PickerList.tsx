import { ScrollView, StyleSheet } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Pending';
import { SuggestionRow } from '@/components/places/SuggestionRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { PickerState } from '@/hooks/picker/usePicker';
import { usePreference } from '@/hooks/usePreferences';
import { regionLabel } from '@/rules/venues/areaNames';
import { isLatin } from '@/rules/venues/names';
import { GAP } from '@/theme';
import type { City, PlaceSuggestion } from '@/types/venues';

interface PickerListProps {
  picker: PickerState;
  onChoose(place: PlaceSuggestion): void;
  onWish?(place: PlaceSuggestion): void;
}

function NothingFound({ picker }: Pick<PickerListProps, 'picker'>) {
  if (picker.results.isEmptyLink) {
    return (
      <BlankState
        icon="link"
        title="That link holds no position"
        message="Open it in a browser, then paste the full address or the coordinates."
      />
    );
  }
  if (picker.query.trim()) {
    return (
      <BlankState
        icon="search"
        title="No matches"
        message="Add the city, as in “Ramiro Lisbon”, try the name in its own script, or drop a pin."
      />
    );
  }
  return (
    <BlankState
      icon="map"
      title={picker.map.near ? 'No venues known here' : 'Where in the world?'}
      message="Search for a city, or move the map and drop a pin."
    />
  );
}

export function PickerList({ picker, onChoose, onWish }: PickerListProps) {
  const unit = usePreference('distanceUnit');
  const { suggestions, cities, town, position, searching, failed, retry } =
    picker.results;
  const { away } = picker;
  const { near } = picker.map;
  const isEmpty = !away && !suggestions.length && !cities.length && !position;
  const hasVenues = suggestions.some(place => !place.saved);

  const cityRow = (city: City) => (
    <ListRow
      key={`${city.lat} ${city.lng}`}
      icon="globe"
      title={`Look in ${city.name}`}
      subtitle={regionLabel(city)}
      onPress={() => picker.goToCity(city)}
    />
  );

  return (
    <ScrollView
      // A new search starts from the top.
      key={picker.query}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}>
      {failed && (
        <Notice
          tone="warning"
          text="Venues could not be searched. You can still drop a pin."
          action={{ text: 'Try again', onPress: retry }}
        />
      )}
      {position && (
        <ListRow
          icon="crosshair"
          title="Drop a pin at this position"
          subtitle={`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`}
          onPress={() => picker.goToPin(position)}
        />
      )}
      {cities.map(cityRow)}
      {suggestions.map(place => (
        <SuggestionRow
          key={place.placeId ?? place.externalId}
          place={place}
          unit={unit}
          showReading={picker.query.trim() !== '' && isLatin(picker.query)}
          onPress={() => onChoose(place)}
          onWish={onWish && (() => onWish(place))}
        />
      ))}
      {away && (
        <ListRow
          icon="map-pin"
          title={`Pin “${away.name}” in ${away.city.name}`}
          subtitle={regionLabel(away.city)}
          onPress={() => picker.goToPin(away.city)}
        />
      )}
      {away && near && (
        <ListRow
          icon="corner-up-left"
          title={`Pin “${picker.query.trim()}” nearby`}
          subtitle="If that is its whole name"
          onPress={() => picker.goToPin(near)}
        />
      )}
      {town && cityRow(town)}
      {searching && !hasVenues && <Spinner />}
      {isEmpty && !searching && !failed && <NothingFound picker={picker} />}
      {(hasVenues || cities.length > 0) && (
        <AppText kind="small" ink="muted" centred style={styles.credit}>
          © OpenStreetMap contributors · GeoNames
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GAP.md, paddingVertical: GAP.sm },
  credit: { paddingVertical: GAP.sm },
});
