import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { CORNER, GAP, LIFT, themedStyles, TYPE, usePalette } from '@/theme';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { FieldFrame, useFieldBox } from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string | null;
  icon?: GlyphName;
  /** A control inside the field's far end. */
  end?: ReactNode;
  /** A pill that floats over a map. */
  floating?: boolean;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  end,
  floating,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const field = useFieldBox();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error} hint={hint}>
      <View
        style={[
          field.box,
          floating && styles.floating,
          focused && field.focused,
          !!error && field.invalid,
        ]}>
        {icon && <Glyph name={icon} ink="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={palette.muted}
          selectionColor={palette.coral}
          // iOS keeps the caret above the keyboard only in a field that grows.
          scrollEnabled={!input.multiline}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !end && styles.padded,
            input.multiline && styles.tall,
          ]}
        />
        {end}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(palette => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingLeft: 0,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  floating: {
    paddingLeft: GAP.md,
    borderColor: palette.floating,
    borderRadius: CORNER.round,
    backgroundColor: palette.dark ? palette.tile : palette.floating,
    boxShadow: LIFT.floating,
  },
  padded: { paddingRight: 12 },
  tall: { minHeight: 104, textAlignVertical: 'top' },
}));
