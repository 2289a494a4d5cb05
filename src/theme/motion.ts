import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The system's Reduce Motion setting, which is known a moment after the first render. */
export function useSystemStillness(): boolean {
  const [still, setStill] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setStill);
    const listening = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setStill,
    );
    return () => listening.remove();
  }, []);
  return still;
}

export const StillContext = createContext(false);
export const useIsStill = (): boolean => useContext(StillContext);
