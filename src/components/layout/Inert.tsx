import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. While `when` holds, what is inside takes no touch, focus or screen reader. */
export function Inert({
  when,
  children,
}: {
  when: boolean;
  children: ReactNode;
}) {
  return (
    <View
      collapsable={false}
      aria-hidden={when}
      inert={when}
      style={[StyleSheet.absoluteFill, when && styles.untouchable]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
