import { useEffect, useRef } from 'react';
import { lastPressed, notePress } from '../ui/lastPressed';

/** As sheets close, gives the focus back to what opened them. A sheet that replaces another inherits its opener. */
export function useFocusReturn(openSheets: number) {
  const openers = useRef<(() => void)[]>([]);
  useEffect(() => {
    while (openers.current.length < openSheets) {
      openers.current.push(lastPressed());
    }
    const [opener] = openers.current.splice(openSheets);
    if (opener) {
      notePress(opener);
      // By then the choice may have opened a screen over it, which saves a layout.
      const frame = requestAnimationFrame(opener);
      return () => cancelAnimationFrame(frame);
    }
  }, [openSheets]);
}
