import { StyleSheet, View } from 'react-native';
import { GAP } from '@/theme';
import { dotted } from '@/utils/text';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';
import { FieldFrame, useFieldBox } from './FieldFrame';

interface SelectFieldProps {
  label: string;
  value: string | null;
  detail?: string | null;
  placeholder?: string;
  icon?: GlyphName;
  error?: string | null;
  hint?: string | null;
  onPress(): void;
}

/** Looks like a field, and opens a sheet or picker. */
export function SelectField({
  label,
  value,
  detail,
  placeholder = 'Choose',
  icon,
  error,
  hint,
  onPress,
}: SelectFieldProps) {
  const field = useFieldBox();
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Tappable
        aria-label={dotted(`${label}: ${value ?? placeholder}`, detail)}
        onPress={onPress}
        style={[field.box, styles.box, !!error && field.invalid]}>
        {icon && <Glyph name={icon} ink="coral" />}
        <View style={styles.words}>
          <AppText ink={value ? 'text' : 'muted'} numberOfLines={2}>
            {value ?? placeholder}
          </AppText>
          {detail ? (
            <AppText kind="small" ink="muted" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
        </View>
        <Glyph name="chevron-down" ink="muted" />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 12, paddingVertical: GAP.sm },
  words: { flex: 1 },
});
