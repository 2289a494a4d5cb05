import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CORNER, themedStyles } from '@/theme';
import { Glyph } from '../ui/Glyph';

interface SelectMarkProps {
  ticked: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The round tick of a selectable card or row. It reads on a photo as on the page. */
export function SelectMark({ ticked, style }: SelectMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, ticked && styles.ticked, style]}>
      {ticked && <Glyph name="check" size={16} ink="onAccent" />}
    </View>
  );
}

/** Makes a `Tappable` a checkbox, unless `ticked` is undefined because nothing is being selected. */
export const selectable = (ticked: boolean | undefined) =>
  ticked === undefined
    ? null
    : ({ role: 'checkbox', 'aria-checked': ticked } as const);

const useStyles = themedStyles(palette => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.fieldLine,
    borderRadius: CORNER.round,
    backgroundColor: palette.card,
  },
  ticked: { borderColor: palette.card, backgroundColor: palette.accent },
}));
