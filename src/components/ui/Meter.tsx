import { View } from 'react-native';
import { CORNER, themedStyles } from '@/theme';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  /** Left out when the text beside the bar already says it. */
  label?: string;
  color?: string;
}

export function Meter({ fraction, label, color }: MeterProps) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible={!!label}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%` },
          !!color && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: CORNER.badge,
    backgroundColor: palette.track,
    overflow: 'hidden',
  },
  bar: {
    height: 8,
    borderRadius: CORNER.badge,
    backgroundColor: palette.coral,
  },
}));
