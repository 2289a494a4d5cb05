import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { lastPressed } from '../ui/lastPressed';

/** As sheets close, gives the focus back to what opened them. A sheet that replaces another inherits its opener. */
export function useFocusReturn(openSheets: number) {
  const openers = useRef<(typeof lastPressed.control)[]>([]);
  useEffect(() => {
    while (openers.current.length < openSheets) {
      openers.current.push(lastPressed.control);
    }
    const [opener] = openers.current.splice(openSheets);
    if (opener?.current) {
      lastPressed.control = opener;
      if (Platform.OS === 'web') {
        // By then the choice may have opened a screen over it, which saves a layout.
        const frame = requestAnimationFrame(() => opener.current?.focus());
        return () => cancelAnimationFrame(frame);
      } else {
        AccessibilityInfo.sendAccessibilityEvent(opener.current, 'focus');
      }
    }
  }, [openSheets]);
}
