import { StyleSheet, View } from 'react-native';
import { CORNER, styleFor, TONES, usePalette } from '@/theme';
import type { Tone } from '@/types/feedback';
import { Glyph, type GlyphName } from './Glyph';

interface GlyphCircleProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

export function GlyphCircle({
  name,
  size = 40,
  tone = 'accent',
}: GlyphCircleProps) {
  const { ink, tint } = TONES[tone];
  const backgroundColor = usePalette()[tint];
  return (
    <View style={[styles.circle, sized(size), filled(backgroundColor)]}>
      <Glyph name={name} size={size / 2} ink={ink} />
    </View>
  );
}

const sized = styleFor((size: number) => ({ width: size, height: size }));
const filled = styleFor((backgroundColor: string) => ({ backgroundColor }));

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
