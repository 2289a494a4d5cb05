import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/theme';

/** Floats buttons over the bottom right of a screen. */
export function Corner({ children }: { children: ReactNode }) {
  return <View style={styles.corner}>{children}</View>;
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: GAP.md,
    bottom: GAP.md,
    alignItems: 'center',
    gap: 12,
    pointerEvents: 'box-none',
  },
});
