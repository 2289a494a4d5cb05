import { StyleSheet, View } from 'react-native';
import { GAP } from '@/theme';
import { dotted } from '@/utils/text';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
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
  /** Gives it a cross while it has a value. */
  onClear?(): void;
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
  onClear,
}: SelectFieldProps) {
  const field = useFieldBox();
  const clear = value ? onClear : undefined;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View>
        <Tappable
          aria-label={dotted(`${label}: ${value ?? placeholder}`, detail)}
          onPress={onPress}
          style={[
            field.box,
            styles.box,
            clear && styles.clearable,
            !!error && field.invalid,
          ]}>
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
          {!clear && <Glyph name="chevron-down" ink="muted" />}
        </Tappable>
        {clear && (
          <View style={styles.cross}>
            <IconButton
              icon="x"
              look="quiet"
              label={`Clear ${label}`}
              onPress={clear}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 12, paddingVertical: GAP.sm },
  clearable: { paddingRight: GAP.xl },
  cross: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
