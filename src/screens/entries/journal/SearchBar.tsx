import { useAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { usePosition } from '@/hooks/usePosition';
import { countFilters, limitsRating, NO_FILTER } from '@/rules/entryFilter';
import { entryFilterAtom, searchTextAtom } from '@/store/atoms/search';
import { GAP } from '@/theme';
import type { EntryFilter } from '@/types/search';
import { shortDayLabel, starsLabel } from '@/utils/format';
import { counted, dotted } from '@/utils/text';

const ORDERS = { date: null, rating: 'best first', distance: 'nearest first' };

function describe(filter: EntryFilter): string {
  const { minRating, maxRating, fromDay, toDay } = filter;
  return dotted(
    ...filter.tagKeys,
    limitsRating(filter) &&
      starsLabel(minRating) + (minRating < maxRating ? ' or more' : ''),
    fromDay && `from ${shortDayLabel(fromDay)}`,
    toDay && `to ${shortDayLabel(toDay)}`,
    ORDERS[filter.order],
  );
}

export function SearchBar({ onOpenFilters }: { onOpenFilters(): void }) {
  const [text, setText] = useAtom(searchTextAtom);
  const [filter, setFilter] = useAtom(entryFilterAtom);
  const count = countFilters(filter);
  const unplaced = !usePosition().position && filter.order === 'distance';
  const summary = describe(unplaced ? { ...filter, order: 'date' } : filter);
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search"
        placeholder="Dish, place, city, note or tag"
        value={text}
        onChangeText={setText}
      />
      {summary !== '' && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: GAP.xs,
    paddingHorizontal: GAP.md,
    paddingTop: 2,
    paddingBottom: 6,
  },
  summary: { flex: 1 },
});
