import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The control that was pressed last, which is the one that opened any sheet that follows. */
export const lastPressed: { control: RefObject<View | null> } = {
  control: { current: null },
};
