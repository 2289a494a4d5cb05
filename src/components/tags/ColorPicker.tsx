import { StyleSheet, View } from 'react-native';
import { TAG_COLORS } from '@/constants/tagColors';
import { CORNER, GAP, TOUCH_SIZE } from '@/theme';
import { Glyph } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';

interface ColorPickerProps {
  value: string;
  onChange(hex: string): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {TAG_COLORS.map(({ name, hex }) => (
        <Tappable
          key={hex}
          role="radio"
          aria-label={name}
          aria-checked={hex === value}
          onPress={() => onChange(hex)}
          style={[styles.swatch, { backgroundColor: hex }]}>
          {hex === value && <Glyph name="check" size={24} ink="onPhoto" />}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '17%',
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.tile,
  },
});
