import { View } from 'react-native';
import { CAPPED_TEXT, CORNER, GAP, themedStyles } from '@/theme';
import { dayLabel } from '@/rules/labels';
import { countedDishes, grouped } from '@/utils/text';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';

interface MonthBarsProps {
  /** Each month as `YYYY-MM`. */
  months: { month: string; count: number }[];
  onOpen(month: string, name: string): void;
}

const TALLEST = 88;

export function MonthBars({ months, onOpen }: MonthBarsProps) {
  const styles = useStyles();
  const most = Math.max(1, ...months.map(({ count }) => count));
  return (
    <View style={styles.chart}>
      {months.map(({ month, count }) => {
        const name = dayLabel(`${month}-01`, 'MMMM yyyy');
        return (
          <View key={month} style={styles.column}>
            <Tappable
              aria-label={`${name}, ${countedDishes(count)}`}
              onPress={() => onOpen(month, name)}
              style={styles.month}>
              {count > 0 && most < 1000 && (
                <AppText
                  kind="small"
                  ink="muted"
                  numberOfLines={1}
                  {...CAPPED_TEXT}
                  maxFontSizeMultiplier={1}>
                  {grouped(count)}
                </AppText>
              )}
              <View
                style={[
                  styles.bar,
                  count < most && styles.lesser,
                  !count && styles.empty,
                  { height: 3 + (TALLEST * count) / most },
                ]}
              />
            </Tappable>
            <AppText aria-hidden kind="small" ink="muted" centred>
              {name.charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: GAP.xs },
  month: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: GAP.xs,
  },
  bar: {
    alignSelf: 'stretch',
    marginHorizontal: 3,
    borderTopLeftRadius: CORNER.badge,
    borderTopRightRadius: CORNER.badge,
    backgroundColor: palette.coral,
  },
  lesser: { opacity: 0.4 },
  empty: { opacity: 1, backgroundColor: palette.track },
}));
