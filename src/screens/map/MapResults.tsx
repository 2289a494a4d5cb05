import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Pending';
import { Group } from '@/components/layout/Group';
import { SuggestionRow } from '@/components/places/SuggestionRow';
import { ListRow } from '@/components/ui/ListRow';
import type { HomeMap } from '@/hooks/map/useHomeMap';
import { useMapSearch } from '@/hooks/map/useMapSearch';
import type { FoundCity } from '@/hooks/places/useCitySearch';
import { usePreference } from '@/hooks/usePreferences';
import { cameraAt } from '@/rules/map/viewport';
import { NO_PIN_FILTER } from '@/store/atoms/map';
import { GAP } from '@/theme';
import type { Pin } from '@/types/pins';
import type { PlaceSuggestion } from '@/types/venues';
import { counted } from '@/utils/text';
import { PlaceRows } from '../places/PlaceRows';
import { TipRow } from '../tips/TipRow';

export interface MapResultsProps {
  map: HomeMap;
  text: string;
  onPlace(pin: Pin & { venue?: PlaceSuggestion }): void;
  onDone(): void;
}

const CITY_ZOOM = 13;

export function MapResults({ map, text, onPlace, onDone }: MapResultsProps) {
  const { navigate } = useNavigation();
  const unit = usePreference('distanceUnit');
  const found = useMapSearch(text);

  const go = (act: () => void) => () => {
    onDone();
    act();
  };

  function showCity(city: FoundCity) {
    map.applyFilter(NO_PIN_FILTER);
    return city.own
      ? map.showPins({ ...NO_PIN_FILTER, city: city.own })
      : map.moveTo(cameraAt(city, CITY_ZOOM), false);
  }

  const cityRow = (city: FoundCity) => (
    <ListRow
      key={`${city.name} ${city.lat} ${city.lng}`}
      icon="map"
      title={city.name}
      subtitle={city.about}
      onPress={go(() => showCity(city))}
    />
  );

  const groups: Record<string, ReactElement[]> = {
    [text ? 'Cities' : 'Your cities']: found.cities.map(cityRow),
    [text ? 'Cuisines' : 'Your cuisines']: found.cuisines.map(
      ({ name, placeCount }) => (
        <ListRow
          key={name}
          icon="coffee"
          title={name}
          subtitle={`${counted(placeCount, 'place')} of yours`}
          onPress={go(() =>
            map.applyFilter({ ...NO_PIN_FILTER, cuisine: name }),
          )}
        />
      ),
    ),
    'Your places': [
      found.places.length > 0 && (
        <PlaceRows
          key="places"
          places={found.places}
          onPress={place => go(() => onPlace(place))()}
        />
      ),
      found.places.length > 1 && (
        <ListRow
          key="all"
          icon="search"
          title={`Show all for “${text}” on the map`}
          onPress={go(() => map.applyFilter({ ...NO_PIN_FILTER, text }))}
        />
      ),
      ...found.tips.map(tip => (
        <TipRow
          key={tip.id}
          apart
          tip={tip}
          onPress={go(() => navigate('Tip', { tipId: tip.id }))}
        />
      )),
    ].filter(row => !!row),
    Venues: found.venues.map(venue => (
      <SuggestionRow
        key={venue.externalId}
        place={venue}
        unit={unit}
        onPress={go(() =>
          onPlace({ ...venue, id: venue.externalId ?? '', venue }),
        )}
      />
    )),
    Towns: found.towns.map(cityRow),
  };
  const filled = Object.entries(groups).filter(([, rows]) => rows.length);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.results}>
      {filled.map(([title, rows]) => (
        <Group key={title} title={title}>
          {rows}
        </Group>
      ))}
      {found.failed && (
        <Notice
          tone="warning"
          text="Not everything could be searched."
          action={{ text: 'Try again', onPress: found.retry }}
        />
      )}
      {found.searching && <Spinner />}
      {!filled.length && !found.searching && (
        <BlankState
          icon="search"
          title={text ? 'No matches' : 'Find anywhere'}
          message="Type a place, a dish, a cuisine or a city. For a venue far from the map’s middle, add its town."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ results: { gap: GAP.md, padding: GAP.md } });
