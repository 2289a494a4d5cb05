import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { Segments } from '@/components/forms/Segments';
import { Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { usePeople } from '@/hooks/tags/usePeople';
import { useTripsAhead } from '@/hooks/trips/useTrips';
import { useIsLocated } from '@/hooks/usePosition';
import { useTags, useTagsAndPeopleAhead } from '@/hooks/tags/useTags';
import {
  countFilters,
  limitsRating,
  NO_FILTER,
} from '@/rules/search/entryFilter';
import {
  entryFilterAtom,
  journalViewAtom,
  searchTextAtom,
} from '@/store/atoms/search';
import { GAP } from '@/theme';
import type { Tag } from '@/types/journal';
import type { EntryFilter } from '@/types/search';
import { shortDayLabel, starsLabel } from '@/rules/labels';
import { counted, dotted } from '@/utils/text';

const ORDERS = { date: null, rating: 'best first', distance: 'nearest first' };

const VIEWS = [
  { value: 'entries', text: 'Entries' },
  { value: 'dishes', text: 'Dishes' },
  { value: 'trips', text: 'Trips' },
] as const;

const HINTS = {
  entries: 'Dish, place, person, tag or month',
  dishes: 'Dish or cuisine',
  trips: 'City, country or year',
};

function describe(filter: EntryFilter, tags: Tag[], people: Tag[]): string {
  const isChosen = ({ key }: Tag) => filter.tagKeys.includes(key);
  const { minRating, maxRating, fromDay, toDay } = filter;
  return dotted(
    filter.family?.name,
    filter.cuisine?.name,
    filter.city,
    ...tags.filter(isChosen).map(tag => tag.name),
    ...people.filter(isChosen).map(person => `with ${person.name}`),
    limitsRating(filter) &&
      starsLabel(minRating) + (minRating < maxRating ? ' or more' : ''),
    fromDay && `from ${shortDayLabel(fromDay)}`,
    toDay && `to ${shortDayLabel(toDay)}`,
    ORDERS[filter.order],
  );
}

interface SearchBarProps {
  selecting: boolean;
  onOpenFilters(): void;
}

export function SearchBar({ selecting, onOpenFilters }: SearchBarProps) {
  const [text, setText] = useAtom(searchTextAtom);
  const [view, setView] = useAtom(journalViewAtom);
  const filter = useAtomValue(entryFilterAtom);
  useTripsAhead();
  useTagsAndPeopleAhead();
  const unplaced = !useIsLocated() && filter.order === 'distance';
  const order = unplaced ? 'date' : filter.order;
  const ofEntries = selecting || view === 'entries';
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search"
        placeholder={HINTS[ofEntries ? 'entries' : view]}
        value={text}
        onChangeText={setText}
      />
      {!selecting && (
        <Segments
          label="Show"
          options={VIEWS}
          value={view}
          onChange={setView}
        />
      )}
      {ofEntries && (countFilters(filter) > 0 || order !== 'date') && (
        <FilterLine
          filter={{ ...filter, order }}
          onOpenFilters={onOpenFilters}
        />
      )}
    </View>
  );
}

function FilterLine({
  filter,
  onOpenFilters,
}: {
  filter: EntryFilter;
  onOpenFilters(): void;
}) {
  const setFilter = useSetAtom(entryFilterAtom);
  const count = countFilters(filter);
  const summary = describe(
    filter,
    useTags().data ?? [],
    usePeople().data ?? [],
  );
  return (
    <Row gap="sm">
      <Chip
        look="tinted"
        icon="sliders"
        text={count ? counted(count, 'filter') : 'Sorted'}
        onPress={onOpenFilters}
      />
      <AppText
        kind="detail"
        ink="muted"
        numberOfLines={1}
        style={styles.summary}>
        {summary}
      </AppText>
      <IconButton
        icon="x"
        look="quiet"
        label="Clear filters"
        onPress={() => setFilter(NO_FILTER)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingTop: 2,
    paddingBottom: 6,
  },
  summary: { flex: 1 },
});
