import { CORNER, type Ink, LIFT, themedStyles, TOUCH_SIZE } from '@/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

type Look = 'plain' | 'quiet' | 'floating' | 'overPhoto' | 'primary';

export interface IconButtonProps {
  icon: GlyphName;
  label: string;
  look?: Look;
  onPress(): void;
}

const GLYPHS: Record<Look, { ink: Ink; size: number }> = {
  plain: { ink: 'text', size: 24 },
  quiet: { ink: 'muted', size: 20 },
  floating: { ink: 'text', size: 20 },
  overPhoto: { ink: 'onPhoto', size: 20 },
  primary: { ink: 'onAccent', size: 28 },
};

export function IconButton({
  icon,
  label,
  look = 'plain',
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles[look]]}>
      <Glyph name={icon} {...GLYPHS[look]} />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
  plain: {},
  quiet: {},
  floating: { backgroundColor: palette.floating, boxShadow: LIFT.floating },
  overPhoto: { backgroundColor: palette.overPhoto },
  primary: {
    width: 56,
    height: 56,
    backgroundColor: palette.accent,
    boxShadow: LIFT.floating,
  },
}));
