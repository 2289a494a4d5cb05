import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, TOUCH_SIZE } from '@/theme';
import { Row } from '../layout/Stack';
import { Meter } from '../ui/Meter';
import { Tappable } from '../ui/Tappable';

interface BarRowProps {
  fraction: number;
  color?: string;
  children: ReactNode;
  onPress(): void;
}

export function BarRow({ fraction, color, children, onPress }: BarRowProps) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Row gap="sm" style={styles.words}>
        {children}
      </Row>
      <Meter fraction={fraction} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, gap: 6, paddingVertical: GAP.sm },
  words: { justifyContent: 'space-between' },
});
