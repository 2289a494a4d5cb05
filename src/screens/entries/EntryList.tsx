import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EntryCard } from '@/components/entry/EntryCard';
import { EntryTile } from '@/components/entry/EntryTile';
import { Pending } from '@/components/feedback/Pending';
import type { useEntrySearch } from '@/hooks/useEntrySearch';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useDistanceLabel } from '@/hooks/usePosition';
import { GAP } from '@/theme';
import type { EntrySummary } from '@/types/journal';

interface EntryListProps {
  results: ReturnType<typeof useEntrySearch>;
  grid?: boolean;
  columns?: number;
  showDistance?: boolean;
  hidePlace?: boolean;
  selectedId?: string;
  header?: ReactElement;
  empty?: ReactElement | null;
  onOpen(entryId: string): void;
}

const idOf = (entry: EntrySummary) => entry.id;
const DRAW_AHEAD = 200;
const STAY_AT_TOP = { disabled: true };

export function EntryList({
  results,
  grid,
  columns = 1,
  showDistance,
  hidePlace,
  selectedId,
  header,
  empty,
  onOpen,
}: EntryListProps) {
  const list = useRef<FlashListRef<EntrySummary>>(null);
  const { thumbnail } = usePhotoUris();
  const distanceTo = useDistanceLabel();
  const { entries, query, key } = results.data ?? {};
  useScrollToTop(list);
  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [key],
  );

  const renderItem = useCallback(
    ({ item }: { item: EntrySummary }) => {
      const Cell = grid ? EntryTile : EntryCard;
      return (
        <View style={grid ? styles.tile : styles.card}>
          <Cell
            entry={item}
            thumbnailUri={thumbnail(item.cover)}
            query={query}
            distance={showDistance ? distanceTo(item.place) : null}
            hidePlace={hidePlace}
            selected={item.id === selectedId}
            onPress={onOpen}
          />
        </View>
      );
    },
    [
      grid,
      thumbnail,
      query,
      showDistance,
      distanceTo,
      hidePlace,
      selectedId,
      onOpen,
    ],
  );

  if (!entries) {
    return <Pending query={results} />;
  }
  return (
    <FlashList
      ref={list}
      key={`${grid} ${columns}`}
      data={entries}
      numColumns={columns}
      keyExtractor={idOf}
      renderItem={renderItem}
      onEndReached={results.loadMore}
      onEndReachedThreshold={1.5}
      drawDistance={DRAW_AHEAD}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={grid ? styles.tile : styles.header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={grid ? styles.tiles : styles.cards}
    />
  );
}

const CARD_MARGIN = 6;
const TILE_MARGIN = 2;

const styles = StyleSheet.create({
  cards: { paddingHorizontal: GAP.md - CARD_MARGIN, paddingBottom: 88 },
  card: { flexGrow: 1, padding: CARD_MARGIN },
  header: { paddingHorizontal: CARD_MARGIN },
  tiles: { paddingHorizontal: GAP.md - TILE_MARGIN, paddingBottom: 88 },
  tile: { padding: TILE_MARGIN },
});
