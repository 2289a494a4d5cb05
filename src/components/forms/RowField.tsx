import { StyleSheet, View } from 'react-native';
import { dotted } from '@/utils/text';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { GlyphCircle } from '../ui/GlyphCircle';
import { Tappable } from '../ui/Tappable';
import { FieldFrame } from './FieldFrame';

interface RowFieldProps {
  /** For screen readers: the icon says it to everyone else. */
  label: string;
  icon: GlyphName;
  value: string;
  detail?: string | null;
  error?: string;
  onPress(): void;
}

/** A field drawn as an icon row. It opens a sheet or picker. */
export function RowField(props: RowFieldProps) {
  const { label, icon, value, detail, error, onPress } = props;
  return (
    <FieldFrame error={error}>
      <Tappable
        aria-label={dotted(`${label}: ${value}`, detail)}
        onPress={onPress}
        style={styles.row}>
        <GlyphCircle name={icon} tone={error ? 'danger' : 'accent'} />
        <View style={styles.words}>
          <AppText
            kind="strong"
            ink={error ? 'danger' : 'text'}
            numberOfLines={2}>
            {value}
          </AppText>
          {detail ? (
            <AppText kind="small" ink="muted" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
        </View>
        <Glyph name="chevron-right" ink="fieldLine" />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
