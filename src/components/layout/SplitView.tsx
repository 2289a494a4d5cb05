import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme';

export const SIDE_WIDTH = 380;

/** A list beside the main view, or whichever of the two is given. */
export function SplitView({
  side,
  main,
}: {
  side: ReactNode;
  main: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      {side ? (
        <View style={main ? styles.side : styles.main}>{side}</View>
      ) : null}
      {main ? <View style={styles.main}>{main}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  side: {
    width: SIDE_WIDTH,
    borderRightWidth: 1,
    borderRightColor: palette.line,
  },
  main: { flex: 1 },
}));
