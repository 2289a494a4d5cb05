import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/theme';

/** Floats buttons over the bottom right of a screen. */
export function Corner({ children }: { children: ReactNode }) {
  const right = GAP.md + useSafeAreaInsets().right;
  return <View style={[styles.corner, { right }]}>{children}</View>;
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    bottom: GAP.md,
    alignItems: 'center',
    gap: 12,
    pointerEvents: 'box-none',
  },
});
