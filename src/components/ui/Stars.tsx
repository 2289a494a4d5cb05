import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RATINGS } from '@/rules/rating';
import { GAP, usePalette } from '@/theme';
import { meanLabel } from '@/rules/insights/wording';
import { starsLabel } from '@/rules/labels';
import { AppText } from './AppText';

const CELL = 24;
const POINTS =
  'l2.9 6.1 6.7.9-4.9 4.6 1.2 6.7-5.9-3.2-5.9 3.2 1.2-6.7-4.9-4.6 6.7-.9z';

const starsPath = (from: number, to: number) =>
  Array.from(
    { length: to - from },
    (_, i) => `M${(from + i + 0.5) * CELL} 2.6${POINTS}`,
  ).join('');

interface StarShapesProps {
  filled: number;
  total: number;
  size: number;
}

/** One drawing with two paths, however many stars, since lists show many of these. */
export function StarShapes({ filled, total, size }: StarShapesProps) {
  const palette = usePalette();
  const line = {
    strokeWidth: size > CELL ? 1 : 1.4,
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg
      width={size * total}
      height={size}
      viewBox={`0 0 ${CELL * total} ${CELL}`}>
      {filled > 0 && (
        <Path
          d={starsPath(0, filled)}
          fill={palette.star}
          stroke={palette.starLine}
          {...line}
        />
      )}
      {filled < total && (
        <Path
          d={starsPath(filled, total)}
          fill="none"
          stroke={palette.fieldLine}
          {...line}
        />
      )}
    </Svg>
  );
}

export function Stars({
  rating,
  size = 16,
}: {
  rating: number;
  size?: number;
}) {
  return (
    <View accessible role="img" aria-label={starsLabel(rating)}>
      <StarShapes filled={rating} total={RATINGS.length} size={size} />
    </View>
  );
}

/** One star and a mean, such as 4.4. */
export function MeanStars({ mean }: { mean: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${meanLabel(mean)} stars on average`}
      style={styles.mean}>
      <StarShapes filled={1} total={1} size={16} />
      <AppText kind="label">{meanLabel(mean)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mean: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
});
