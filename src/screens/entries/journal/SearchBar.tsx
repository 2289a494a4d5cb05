import { useAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { countFilters, limitsRating, NO_FILTER } from '@/rules/entryFilter';
import { entryFilterAtom, searchTextAtom } from '@/store/atoms/search';
import { GAP } from '@/theme';
import type { EntryFilter } from '@/types/search';
import { shortDayLabel, starsLabel } from '@/utils/format';
import { counted, dotted } from '@/utils/text';

function describe(filter: EntryFilter): string {
  const { minRating, maxRating, fromDay, toDay } = filter;
  return dotted(
    ...filter.tagKeys,
    limitsRating(filter) &&
      starsLabel(minRating) + (minRating < maxRating ? ' or more' : ''),
    fromDay && `from ${shortDayLabel(fromDay)}`,
    toDay && `to ${shortDayLabel(toDay)}`,
  );
}

export function SearchBar({ onOpenFilters }: { onOpenFilters(): void }) {
  const [text, setText] = useAtom(searchTextAtom);
  const [filter, setFilter] = useAtom(entryFilterAtom);
  const count = countFilters(filter);
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search"
        placeholder="Dish, place, city, note or tag"
        value={text}
        onChangeText={setText}
      />
      {count > 0 && (
        <Row gap="sm">
          <Chip
            look="tinted"
            icon="sliders"
            text={counted(count, 'filter')}
            onPress={onOpenFilters}
          />
          <AppText
            kind="detail"
            ink="muted"
            numberOfLines={1}
            style={styles.summary}>
            {describe(filter)}
          </AppText>
          <IconButton
            icon="x"
            look="quiet"
            label="Clear filters"
            onPress={() => setFilter({ ...NO_FILTER, order: filter.order })}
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
