import { View, type ViewProps } from 'react-native';
import { CORNER, GAP, LIFT, themedStyles } from '@/theme';

/** A padded box: bordered, or a flat grey tile. */
export function Card({ grey, style, ...rest }: ViewProps & { grey?: boolean }) {
  const styles = useCardStyles();
  return (
    <View
      {...rest}
      style={[grey ? styles.grey : styles.card, styles.padded, style]}
    />
  );
}

export const useCardStyles = themedStyles(palette => ({
  card: {
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: CORNER.card,
    backgroundColor: palette.card,
    boxShadow: LIFT.card,
  },
  selected: { borderColor: palette.coral },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  grey: { borderRadius: CORNER.tile, backgroundColor: palette.tile },
  padded: { padding: GAP.md, gap: GAP.sm },
}));
