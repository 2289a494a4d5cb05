import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  CAPPED_TEXT,
  CONTROL_HEIGHT,
  CORNER,
  GAP,
  type Ink,
  themedStyles,
  TOUCH_SIZE,
  usePalette,
} from '@/theme';
import type { ButtonKind } from '@/types/feedback';
import { InFooterContext } from '../layout/Footer';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';

export interface ActionButtonProps {
  text: string;
  /** The spoken name, where it differs from the text. */
  label?: string;
  kind?: ButtonKind;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  /** Its share of a `ButtonRow`. */
  grow?: number;
  onPress(): void;
}

const INKS: Record<ButtonKind, Ink> = {
  filled: 'onAccent',
  outlined: 'accent',
  quiet: 'text',
  text: 'accent',
  danger: 'danger',
};

export function ActionButton({
  text,
  label,
  kind = 'filled',
  icon,
  busy,
  disabled,
  grow,
  onPress,
}: ActionButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isInBar = useContext(InFooterContext);
  const ink = INKS[kind];
  return (
    <Tappable
      aria-label={label ?? text}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        styles[kind],
        !!grow && [styles.sharing, { flexGrow: grow }],
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Glyph name={icon} size={18} ink={ink} />
      )}
      <AppText
        kind="strong"
        ink={ink}
        centred
        {...(isInBar && CAPPED_TEXT)}
        style={styles.words}>
        {text}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.control,
  },
  sharing: { minWidth: 80 },
  filled: { backgroundColor: palette.accent },
  outlined: { borderWidth: 1, borderColor: palette.accent },
  quiet: { borderWidth: 1, borderColor: palette.fieldLine },
  danger: { borderWidth: 1, borderColor: palette.danger },
  text: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: GAP.sm,
  },
  words: { flexShrink: 1 },
}));
