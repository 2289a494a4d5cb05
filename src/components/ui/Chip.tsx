import { View } from 'react-native';
import { CORNER, GAP, type Ink, LIFT, themedStyles, TOUCH_SIZE } from '@/theme';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface ChipProps {
  text: string;
  /** The spoken name, where it differs from the text. */
  label?: string;
  dot?: string;
  icon?: GlyphName;
  endIcon?: GlyphName;
  /** True or false makes it a checkbox; left out, it is a button. */
  selected?: boolean;
  look?: 'plain' | 'floating' | 'tinted';
  onPress(): void;
}

export function Chip({
  text,
  label,
  dot,
  icon,
  endIcon,
  selected,
  look = 'plain',
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const restingInk: Ink = look === 'tinted' ? 'accent' : 'text';
  const ink = selected ? 'onAccent' : restingInk;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.pill, styles[look], selected && styles.selected]}>
        {dot && !selected ? <ColorDot color={dot} /> : null}
        {dot && selected ? <Glyph name="check" size={14} ink={ink} /> : null}
        {icon && <Glyph name={icon} size={14} ink={ink} />}
        <AppText kind="label" ink={ink} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        {endIcon && <Glyph name={endIcon} size={14} ink={ink} />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: 280,
    flexShrink: 1,
    paddingVertical: GAP.xs,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.round,
  },
  plain: { backgroundColor: palette.tile },
  floating: { backgroundColor: palette.floating, boxShadow: LIFT.floating },
  tinted: { backgroundColor: palette.coralTint },
  selected: { backgroundColor: palette.accent },
  text: { flexShrink: 1 },
}));
