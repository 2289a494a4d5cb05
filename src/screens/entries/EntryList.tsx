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
import type { JournalRow } from '@/rules/meals/journalRows';
import { GAP } from '@/theme';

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

  function draw(row: JournalRow) {
    const Cell = grid ? EntryTile : EntryCard;
    switch (row.kind) {
      case 'dish':
        return (
          <Cell
            entry={row.entry}
            today={today}
            thumbnailUri={thumbnail(row.entry.cover)}
            distance={showDistance ? distanceTo(row.entry.place) : null}
            open={row.id === openId}
            ticked={chosen?.has(row.id)}
            onOpen={onOpen}
            onToggle={toggle}
          />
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

  return (
    <LongList
      subject={props.subject}
      key={`${grid} ${columns}`}
      data={props.rows}
      numColumns={columns}
      masonry={!grid && columns > 1}
      keyExtractor={idOf}
      getItemType={kindOf}
      overrideItemLayout={(layout, row) => {
        layout.span = row.kind === 'month' ? columns : 1;
      }}
      renderItem={({ item }) => (
        <View
          style={[
            grid ? styles.tile : styles.card,
            item.kind === 'month' && styles.month,
          ]}>
          {draw(item)}
        </View>
      )}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={grid ? styles.tile : styles.header}
      ListEmptyComponent={props.empty}
      contentContainerStyle={grid ? styles.tiles : styles.cards}
    />
  );
}

const CARD_MARGIN = 6;
const TILE_MARGIN = 2;

const styles = StyleSheet.create({
  cards: { paddingHorizontal: GAP.md - CARD_MARGIN, paddingBottom: 88 },
  card: { flexGrow: 1, padding: CARD_MARGIN },
  month: { paddingTop: GAP.xs, paddingBottom: 0 },
  header: { paddingHorizontal: CARD_MARGIN },
  tiles: { paddingHorizontal: GAP.md - TILE_MARGIN, paddingBottom: 88 },
  tile: { padding: TILE_MARGIN },
});
