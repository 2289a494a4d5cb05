import { createContext } from 'react';

/** Lets something that pans, such as a map, keep the page around it still while it is touched. */
export const ScrollHoldContext = createContext<
  ((held: boolean) => void) | null
>(null);
