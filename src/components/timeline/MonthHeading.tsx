import { StyleSheet, View } from 'react-native';
import type { MonthCount } from '@/rules/timeline/months';
import { GAP, TOUCH_SIZE } from '@/theme';
import { monthAndYearLabel } from '@/rules/labels';
import { countedDishes } from '@/utils/text';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';

export function MonthHeading({
  month,
  entryCount,
  onPress,
}: MonthCount & { onPress(): void }) {
  const name = monthAndYearLabel(month);
  return (
    <View role="heading" aria-level={2} style={styles.line}>
      <Tappable
        accessibilityHint="Goes to another month"
        onPress={onPress}
        style={styles.name}>
        <AppText kind="heading" style={styles.words}>
          {name}
        </AppText>
        <Glyph name="chevron-down" ink="coral" />
      </Tappable>
      <AppText kind="small" ink="muted">
        {countedDishes(entryCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
  name: {
    minHeight: TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
  },
  words: { flexShrink: 1 },
});
