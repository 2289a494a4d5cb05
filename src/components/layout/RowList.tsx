import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '@/theme';
import { ReadingColumn } from './Stack';

interface RowListProps<Item> {
  items: Item[];
  header?: ReactElement;
  keyOf(item: Item): string;
  row(item: Item): ReactElement;
  onEndReached?(): void;
}

/** Any number of rows, filling a page that does not scroll itself. */
export function RowList<Item>({
  items,
  header,
  keyOf,
  row,
  onEndReached,
}: RowListProps<Item>) {
  return (
    <ReadingColumn>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => row(item)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </ReadingColumn>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: GAP.sm },
  content: { paddingHorizontal: GAP.md, paddingBottom: GAP.xxl },
});
