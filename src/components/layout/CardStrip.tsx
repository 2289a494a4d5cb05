import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { STRIP_CARD_WIDTH } from '../ui/PhotoCard';
import { Later } from './Later';
import { ChipStrip } from './Stack';

/** One scrolling line of photo cards. Those past the screen's edge mount later. */
export function CardStrip({ children }: { children: ReactNode }) {
  const cards = Children.toArray(children);
  const inSight = Math.ceil(useWindowDimensions().width / STRIP_CARD_WIDTH);
  return (
    <ChipStrip>
      {cards.slice(0, inSight)}
      {cards.length > inSight && <Later>{cards.slice(inSight)}</Later>}
    </ChipStrip>
  );
}
