import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** A browser would style everything inside afresh for `pointerEvents`, and phones have no `inert`. */
export const untouchable = (when: boolean): ViewProps =>
  Platform.OS === 'web'
    ? { inert: when }
    : { pointerEvents: when ? 'none' : 'auto' };

/** Fills its parent. While `when` holds, what is inside takes no touch, focus or screen reader. */
export function Inert({
  when,
  covered,
  children,
}: {
  when: boolean;
  /** Whether it is then wholly out of sight, so that a browser need not draw it. */
  covered?: boolean;
  children: ReactNode;
}) {
  return (
    <View
      collapsable={false}
      aria-hidden={when}
      {...untouchable(when)}
      dataSet={{ covered: covered && when }}
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
