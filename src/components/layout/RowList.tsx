import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '@/theme';
import { LongList } from './LongList';
import { ReadingColumn } from './Stack';

interface RowListProps<Item> {
  items: Item[];
  header?: ReactElement;
  empty?: ReactElement;
  /** The list goes back to its top when this changes. */
  listKey?: string;
  keyOf(item: Item): string;
  /** Rows of one kind are recycled into each other. */
  kindOf?(item: Item): string;
  row(item: Item): ReactElement;
  onEndReached?(): void;
  /** Hears the positions of the rows that are mostly on screen. */
  onShown?(indexes: number[]): void;
}

const MOSTLY_SHOWN = { itemVisiblePercentThreshold: 60, minimumViewTime: 100 };

/** Any number of rows, filling a page that does not scroll itself. */
export function RowList<Item>({
  items,
  header,
  empty,
  listKey,
  keyOf,
  kindOf,
  row,
  onEndReached,
  onShown,
}: RowListProps<Item>) {
  return (
    <ReadingColumn>
      <LongList
        subject={listKey}
        data={items}
        getItemType={kindOf}
        ListEmptyComponent={empty}
        keyExtractor={keyOf}
        renderItem={({ item }) => row(item)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        onEndReached={onEndReached}
        viewabilityConfig={MOSTLY_SHOWN}
        onViewableItemsChanged={
          onShown &&
          (({ viewableItems }) =>
            onShown(viewableItems.flatMap(({ index }) => index ?? [])))
        }
        contentContainerStyle={styles.content}
      />
    </ReadingColumn>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: GAP.sm },
  content: { paddingHorizontal: GAP.md, paddingBottom: GAP.xxl },
});
