import { View } from 'react-native';
import { type MonthCount, monthsOfYear } from '@/rules/timeline/months';
import { CORNER, GAP, themedStyles } from '@/theme';
import { monthName } from '@/rules/labels';
import { countedDishes } from '@/utils/text';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';

interface MonthGridProps {
  year: string;
  months: MonthCount[];
  current: string | null;
  onChoose(month: string): void;
}

/** A year's months with their counts. An empty one cannot be chosen. */
export function MonthGrid({ year, months, current, onChoose }: MonthGridProps) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {monthsOfYear(year).map(month => {
        const count =
          months.find(other => other.month === month)?.entryCount ?? 0;
        const ink = month === current ? 'onAccent' : 'text';
        return (
          <Tappable
            key={month}
            disabled={!count}
            onPress={() => onChoose(month)}
            style={[
              styles.month,
              count > 0 && styles.eaten,
              month === current && styles.current,
            ]}>
            <AppText kind="label" ink={ink}>
              {monthName(month)}
            </AppText>
            <AppText kind="small" ink={ink}>
              {count ? countedDishes(count) : 'None'}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  month: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: '30%',
    paddingHorizontal: GAP.xs,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: CORNER.tile,
    backgroundColor: palette.tile,
  },
  eaten: { backgroundColor: palette.coralTint },
  current: { backgroundColor: palette.accent },
}));
