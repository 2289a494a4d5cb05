import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { type ComponentProps, useLayoutEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useIsDrawn } from './Later';

interface LongListProps<Item> extends FlashListProps<Item> {
  /** The list goes back to its top when this changes. */
  subject?: string;
}

/** FlashList throws when a row reports its size after the list has got shorter than that. */
function Cell({
  index,
  onLayout,
  ...rest
}: ComponentProps<typeof View> & { index: number }) {
  const list = useFlashListContext();
  return (
    <View
      {...rest}
      onLayout={event => list?.getRef()?.getLayout(index) && onLayout?.(event)}
    />
  );
}

const DRAW_AHEAD = 200;
/** Each pass of a new list is a layout, and by default adds two rows. */
const FEW_PASSES = { initialDrawBatchSize: 12 };
const STAY_AT_TOP = { disabled: true };

/** Any number of rows, of which only those near the screen are mounted. */
export function LongList<Item>({ subject, ...rest }: LongListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [subject],
  );
  return (
    <FlashList
      ref={list}
      CellRendererComponent={Cell}
      overrideProps={FEW_PASSES}
      drawDistance={useIsDrawn(subject) ? DRAW_AHEAD : 0}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...rest}
    />
  );
}
