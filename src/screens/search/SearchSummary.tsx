import { useAtom, useSetAtom } from 'jotai';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { ActionButton } from '@/components/forms/ActionButton';
import { ChipStrip, Column, Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import type { GlyphName } from '@/components/ui/Glyph';
import { useMatchCount } from '@/hooks/search/useMatchCount';
import { useGo } from '@/hooks/useGo';
import { type Narrowing, narrowingsOf } from '@/rules/search/narrowings';
import { entryFilterAtom, searchTextAtom } from '@/store/atoms/search';
import { TOUCH_SIZE } from '@/theme';
import type { EntryResults } from '@/types/search';
import { counted } from '@/utils/text';

interface SearchSummaryProps {
  results: EntryResults;
  onSelectAll?(): void;
}

const ICONS: Record<Narrowing['kind'], GlyphName> = {
  family: 'filter',
  cuisine: 'globe',
  tag: 'tag',
  person: 'users',
  city: 'map-pin',
};

/** Above a search's results: the ways to narrow them, and how many there are. */
export function SearchSummary({ results, onSelectAll }: SearchSummaryProps) {
  const go = useGo();
  const [filter, setFilter] = useAtom(entryFilterAtom);
  const setText = useSetAtom(searchTextAtom);
  const { reading, entries } = results;
  const count = useMatchCount(results, filter);
  const matches = count !== null && counted(count, 'match', 'matches');
  const narrowings = narrowingsOf(reading, entries, filter);
  const family =
    reading.named.find(({ kind }) => kind === 'family') ?? filter.family;
  useAnnouncement(matches);

  return (
    <Column>
      {(!!family || narrowings.length > 0) && (
        <ChipStrip>
          {family && (
            <Chip
              look="tinted"
              icon="award"
              endIcon="chevron-right"
              text={`Your best ${family.name}`}
              onPress={() => go('Family', { familyKey: family.key })}
            />
          )}
          {narrowings.map(narrowing => (
            <Chip
              key={narrowing.label}
              icon={ICONS[narrowing.kind]}
              text={narrowing.label}
              onPress={() => {
                setText(narrowing.text);
                setFilter(narrowing.filter);
              }}
            />
          ))}
        </ChipStrip>
      )}
      <Row style={styles.line}>
        <AppText kind="detail" ink="muted" style={styles.count}>
          {matches || `More than ${entries.length} matches`}
        </AppText>
        {onSelectAll && entries.length > 1 && (
          <ActionButton kind="text" text="Select all" onPress={onSelectAll} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_SIZE, marginVertical: -4 },
  count: { flex: 1 },
});
