import { CORNER, themedStyles, TONES } from '@/theme';
import type { Tone } from '@/types/feedback';
import { Glyph, type GlyphName } from './Glyph';

interface GlyphCircleProps {
  name: GlyphName;
  size?: 32 | 40 | 48 | 80;
  tone?: Tone;
}

export function GlyphCircle({
  name,
  size = 40,
  tone = 'accent',
}: GlyphCircleProps) {
  const styles = useStyles();
  return (
    <Glyph
      name={name}
      ink={TONES[tone].ink}
      style={[styles[size], styles[tone]]}
    />
  );
}

const circle = (size: number) =>
  ({
    width: size,
    height: size,
    lineHeight: size,
    fontSize: size / 2,
    flexShrink: 0,
    textAlign: 'center',
    borderRadius: CORNER.round,
    overflow: 'hidden',
  }) as const;

const useStyles = themedStyles(palette => {
  const filled = (tone: Tone) => ({
    backgroundColor: palette[TONES[tone].tint],
  });
  return {
    32: circle(32),
    40: circle(40),
    48: circle(48),
    80: circle(80),
    accent: filled('accent'),
    success: filled('success'),
    warning: filled('warning'),
    danger: filled('danger'),
  };
});
