import { createContext } from 'react';

/** Gives a light tap, where the device can. */
export const HapticTapContext = createContext<() => void>(() => {});
