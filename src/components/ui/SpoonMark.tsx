import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';

const FORK = 'M4 3v5a3 3 0 0 0 6 0V3M7 3v18';
const SPOON = 'M17 12c-4.5 0-4-9 0-9s4.5 9 0 9v9';

/** A fork and spoon in Feather's line style, which has no cutlery. */
export function SpoonMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={FORK + SPOON}
        fill="none"
        stroke={usePalette().coral}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
