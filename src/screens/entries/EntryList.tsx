import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryCard } from '@/components/entries/EntryCard';
import { EntryTile } from '@/components/entries/EntryTile';
import { LongList } from '@/components/layout/LongList';
import { MealCard } from '@/components/meals/MealCard';
import { MonthHeading } from '@/components/timeline/MonthHeading';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useDistanceLabel } from '@/hooks/usePosition';
import type { Selection } from '@/hooks/selection/useSelection';
import { useToday } from '@/hooks/useToday';
import { useGo } from '@/hooks/useGo';
import { inLinesOf, type JournalRow } from '@/rules/meals/journalRows';
import { GAP } from '@/theme';
import type { EntrySummary } from '@/types/journal';

export interface EntryListProps {
  rows: JournalRow[];
  /** The list goes back to its top when this changes. */
  subject?: string;
  grid?: boolean;
  columns?: number;
  showDistance?: boolean;
  /** The entry that is open beside the list. */
  openId?: string;
  selection?: Selection;
  header?: ReactElement;
  empty?: ReactElement | null;
  onOpen(entryId: string): void;
  onMonthPress?(): void;
  onEndReached(): void;
}

const idOf = (row: JournalRow) => row.id;
const kindOf = (row: JournalRow) => row.kind;

export function EntryList(props: EntryListProps) {
  const { grid, columns = 1, openId, showDistance } = props;
  const { onOpen, onMonthPress } = props;
  const { chosen, toggle } = props.selection ?? {};
  const go = useGo();
  const { thumbnail } = usePhotoUris();
  const distanceTo = useDistanceLabel();
  const today = useToday();

  const openPlace = (placeId: string) => go('Place', { placeId });

  const about = (entry: EntrySummary) => ({
    entry,
    today,
    thumbnailUri: thumbnail(entry.cover),
    distance: showDistance ? distanceTo(entry.place) : null,
    open: entry.id === openId,
    ticked: chosen?.has(entry.id),
    onOpen,
    onToggle: toggle,
  });

  function draw(row: JournalRow) {
    switch (row.kind) {
      case 'dish':
        return <EntryCard {...about(row.entry)} />;
      case 'tiles':
        return Array.from({ length: columns }, (_, index) =>
          row.entries[index] ? (
            <EntryTile key={index} {...about(row.entries[index])} />
          ) : (
            <View key={index} style={styles.noTile} />
          ),
        );
      case 'month':
        return <MonthHeading {...row} onPress={() => onMonthPress?.()} />;
      case 'meal':
        return (
          <MealCard
            meal={row.meal}
            today={today}
            openId={openId}
            chosen={chosen}
            thumbnailOf={thumbnail}
            onOpen={onOpen}
            onOpenPlace={openPlace}
            onToggle={toggle}
          />
        );
    }
  }

  // The grid's lines are rows of one column, so the same list can show either.
  const cardColumns = grid ? 1 : columns;
  return (
    <LongList
      key={cardColumns}
      subject={`${grid} ${props.subject}`}
      data={grid ? inLinesOf(columns, props.rows) : props.rows}
      numColumns={cardColumns}
      masonry={cardColumns > 1}
      keyExtractor={idOf}
      getItemType={kindOf}
      overrideItemLayout={(layout, row) => {
        layout.span = row.kind === 'month' ? cardColumns : 1;
      }}
      renderItem={({ item }) => (
        <View
          style={[
            item.kind === 'tiles' ? styles.tiles : styles.card,
            item.kind === 'month' && styles.month,
          ]}>
          {draw(item)}
        </View>
      )}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={props.empty}
      contentContainerStyle={styles.cards}
    />
  );
}

const CARD_MARGIN = 6;

const styles = StyleSheet.create({
  cards: { paddingHorizontal: GAP.md - CARD_MARGIN, paddingBottom: 88 },
  card: { flexGrow: 1, padding: CARD_MARGIN },
  month: { paddingTop: GAP.xs, paddingBottom: 0 },
  header: { paddingHorizontal: CARD_MARGIN },
  tiles: {
    flexDirection: 'row',
    gap: GAP.xs,
    paddingHorizontal: CARD_MARGIN,
    paddingVertical: GAP.xs / 2,
  },
  noTile: { flex: 1 },
});
