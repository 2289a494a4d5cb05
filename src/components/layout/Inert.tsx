import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
      inert={when}
      dataSet={{ covered: covered && when }}
      style={[StyleSheet.absoluteFill, when && styles.untouchable]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
