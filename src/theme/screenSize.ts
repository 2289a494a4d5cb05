import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Size } from '@/types/geo';

export const isWide = ({ width }: Size) => width >= 800;
export const isShort = ({ height }: Size) => height < 700;
export const useIsWide = () => isWide(useWindowDimensions());
export const useIsShort = () => isShort(useWindowDimensions());

/** Text may grow this much where it has no room to wrap. Beyond it, layouts stack what they put side by side. */
export const LARGE_TEXT_SCALE = 1.4;

/** The props of such text. A browser knows no limit, so the preview finds it by its mark. */
export const CAPPED_TEXT = {
  maxFontSizeMultiplier: LARGE_TEXT_SCALE,
  dataSet: { capped: true },
};

/** Every row of a list asks, which a context makes cheaper than the window's dimensions. */
export const LargeTextContext = createContext(false);
export const useHasLargeText = (): boolean => useContext(LargeTextContext);
