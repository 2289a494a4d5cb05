import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/forms/TextField';
import { Group } from '@/components/layout/Group';
import { SuggestionRow } from '@/components/places/SuggestionRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { PickerState } from '@/hooks/picker/usePicker';
import { usePreference } from '@/hooks/usePreferences';
import { GAP } from '@/theme';
import type { PlaceSuggestion } from '@/types/venues';

interface PinPanelProps {
  picker: PickerState;
  area: string;
  offers: PlaceSuggestion[];
  named: boolean;
  onChoose(place: PlaceSuggestion): void;
}

const HOW_TO_MOVE = 'Drag the pin, or tap the map, to move it.';

export function PinPanel({
  picker,
  area,
  offers,
  named,
  onChoose,
}: PinPanelProps) {
  const unit = usePreference('distanceUnit');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {offers.length ? (
        <Group
          title={
            offers.length > 1 ? 'Is it one of these?' : 'Is it this place?'
          }>
          {offers.map(place => (
            <SuggestionRow
              key={place.placeId}
              place={place}
              unit={unit}
              onPress={() => onChoose(place)}
            />
          ))}
          <AppText kind="small" ink="muted">
            {HOW_TO_MOVE}
          </AppText>
        </Group>
      ) : (
        <ListRow
          icon="move"
          title={area || 'Dropped pin'}
          subtitle={HOW_TO_MOVE}
        />
      )}
      {!picker.map.near && (
        <Notice
          tone="warning"
          text="Zoom in to put the pin in the right spot."
        />
      )}
      {named && (
        <TextField
          label="Place name"
          placeholder="Optional"
          autoCapitalize="words"
          error={picker.pinNameError}
          value={picker.pinName}
          onChangeText={picker.setPinName}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP.sm, padding: GAP.md },
});
