import { StyleSheet, View } from 'react-native';
import { CORNER, TONES, usePalette } from '@/theme';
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
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Glyph name={name} size={size / 2} ink={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
