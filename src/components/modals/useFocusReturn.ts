import { useEffect, useRef } from 'react';
import { lastPressed, notePress } from '../ui/lastPressed';

let heir: (() => void) | undefined;

/** For what a sheet's choice opens behind it, which should have the focus in place of the opener. */
export function inheritFocus(focus: () => void): void {
  heir = focus;
}

/** As sheets close, gives the focus back to what opened them. A sheet that replaces another inherits its opener. */
export function useFocusReturn(openSheets: number) {
  const openers = useRef<(() => void)[]>([]);
  useEffect(() => {
    while (openers.current.length < openSheets) {
      openers.current.push(lastPressed());
    }
    const [opener] = openers.current.splice(openSheets);
    const next = heir ?? opener;
    heir = undefined;
    if (opener && next) {
      notePress(next);
      // By then the choice may have opened a screen over it, which saves a layout.
      const frame = requestAnimationFrame(next);
      return () => cancelAnimationFrame(frame);
    }
  }, [openSheets]);
}
