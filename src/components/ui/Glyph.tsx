import { Feather } from '@react-native-vector-icons/feather/static';
import type { ComponentProps } from 'react';
import { type Ink, usePalette } from '@/theme';

export type GlyphName = ComponentProps<typeof Feather>['name'];

interface GlyphProps {
  name: GlyphName;
  size?: number;
  ink?: Ink;
}

export function Glyph({ name, size = 20, ink = 'text' }: GlyphProps) {
  return (
    <Feather aria-hidden name={name} size={size} color={usePalette()[ink]} />
  );
}
