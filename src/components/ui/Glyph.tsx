import CODES from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';
import { type Ink, styleFor, useInks } from '@/theme';

export type GlyphName = keyof typeof CODES;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  ink?: Ink;
  style?: StyleProp<TextStyle>;
}

const AS_ICON = { icon: true };

/** One letter of the Feather font. The library's own component is two more, and screens show many icons. */
export function Glyph({ name, size = 20, ink = 'text', style }: GlyphProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      dataSet={AS_ICON}
      style={[styles.glyph, sized(size), useInks()[ink], style]}>
      {String.fromCodePoint(CODES[name])}
    </Text>
  );
}

const sized = styleFor((fontSize: number) => ({ fontSize }));

const styles = StyleSheet.create({
  glyph: {
    fontFamily: 'Feather',
    fontWeight: 'normal',
    fontStyle: 'normal',
    userSelect: 'none',
  },
});
