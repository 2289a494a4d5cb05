import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { Segments } from '@/components/forms/Segments';
import { ChipStrip, Column, Row } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useTags } from '@/hooks/tags/useTags';
import { useCuisinesAhead } from '@/hooks/places/usePlaceList';
import { countPlaceFilters, SHELF_NAMES } from '@/rules/places/listing';
import { GAP, READING_COLUMN } from '@/theme';
import type { PlaceChoices } from '@/types/places';
import { toggled } from '@/utils/collections';
import { PlaceFilterSheet } from './PlaceFilterSheet';

interface PlaceControlsProps {
  choices: PlaceChoices;
  onChange(choices: PlaceChoices): void;
}

const SHELVES = (['been', 'wish', 'favourite'] as const).map(value => ({
  value,
  text: SHELF_NAMES[value],
}));

/** The search field, the filters and the choice of list. */
export function PlaceControls({ choices, onChange }: PlaceControlsProps) {
  const [filtering, setFiltering] = useState(false);
  useCuisinesAhead();
  return (
    <View style={styles.controls}>
      <Row gap="xs" style={styles.search}>
        <Column fill>
          <SearchField
            label="Search your places"
            placeholder="Search your places"
            value={choices.text}
            onChangeText={text => onChange({ ...choices, text })}
          />
        </Column>
        <IconButton
          icon="sliders"
          label="Filter and sort"
          onPress={() => setFiltering(true)}
        />
      </Row>
      {!choices.tipsOnly && (
        <Segments
          label="List"
          options={SHELVES}
          value={choices.shelf}
          onChange={shelf => onChange({ ...choices, shelf })}
        />
      )}
      {countPlaceFilters(choices) > 0 && (
        <FilterChips choices={choices} onChange={onChange} />
      )}
      {filtering && (
        <PlaceFilterSheet
          applied={choices}
          onApply={onChange}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
}

function FilterChips({ choices, onChange }: PlaceControlsProps) {
  const { cuisine, tagKeys } = choices;
  const chip = (name: string, without: Partial<PlaceChoices>) => (
    <Chip
      key={name}
      look="tinted"
      text={name}
      label={`Stop filtering by ${name}`}
      endIcon="x"
      onPress={() => onChange({ ...choices, ...without })}
    />
  );
  return (
    <ChipStrip>
      {cuisine ? chip(cuisine, { cuisine: null }) : null}
      {useTags()
        .data?.filter(tag => tagKeys.includes(tag.key))
        .map(tag => chip(tag.name, { tagKeys: toggled(tagKeys, tag.key) }))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...READING_COLUMN,
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingTop: 2,
    paddingBottom: GAP.sm,
  },
  search: { marginRight: -10 },
});
