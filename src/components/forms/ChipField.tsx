import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import {
  CORNER,
  GAP,
  themedStyles,
  TOUCH_SIZE,
  TYPE,
  usePalette,
} from '@/theme';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';

interface ChipFieldProps extends Omit<TextInputProps, 'style'> {
  name: string;
  label: string;
  icon: GlyphName;
  /** A control inside its far end. */
  end?: ReactNode;
}

/**
 * A text field of the surrounding form, shaped like a chip and as wide as its text.
 * The row that holds it shows its error.
 */
export function ChipField({
  name,
  label,
  icon,
  end,
  ...input
}: ChipFieldProps) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref } = field;
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.pill,
          focused && styles.focused,
          fieldState.invalid && styles.invalid,
        ]}>
        <Glyph name={icon} size={14} />
      </View>
      <View style={styles.typing}>
        <AppText
          aria-hidden
          kind="label"
          numberOfLines={1}
          style={styles.ruler}>
          {field.value.length > label.length ? field.value : label}
        </AppText>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          placeholder={label}
          placeholderTextColor={palette.muted}
          selectionColor={palette.coral}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...input}
          style={styles.input}
        />
      </View>
      {end}
    </View>
  );
}

const ICON_ROOM = 32;

const useStyles = themedStyles(palette => ({
  chip: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  pill: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    marginVertical: GAP.xs,
    paddingLeft: 11,
    borderWidth: 1,
    borderColor: palette.tile,
    borderRadius: CORNER.round,
    backgroundColor: palette.tile,
  },
  focused: { borderColor: palette.coral },
  invalid: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
  typing: { flexShrink: 1, minHeight: TOUCH_SIZE },
  ruler: {
    opacity: 0,
    paddingVertical: 12,
    paddingLeft: ICON_ROOM,
    paddingRight: 14,
  },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    padding: 0,
    paddingLeft: ICON_ROOM,
    fontSize: TYPE.label.fontSize,
    fontWeight: TYPE.label.fontWeight,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
