import { createContext, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '@/theme';

type Spot = { x: number; y: number };

const DOUBLE_TAP_MS = 400;

export const ShieldSpotContext = createContext<(spot: Spot) => void>(() => {});

/**
 * Covers the spot of each tap for a moment. A tap often takes its own control away, and the
 * second half of a double tap would land on whatever came to lie there.
 */
export function TapShield({ children }: { children: ReactNode }) {
  const [spot, setSpot] = useState<Spot | null>(null);
  useEffect(() => {
    if (spot) {
      const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [spot]);
  return (
    <ShieldSpotContext value={setSpot}>
      {children}
      {spot && (
        <View style={styles.screen}>
          <View
            collapsable={false}
            style={[styles.shield, { left: spot.x, top: spot.y }]}
          />
        </View>
      )}
    </ShieldSpotContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  shield: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: -TOUCH_SIZE / 2,
  },
});
