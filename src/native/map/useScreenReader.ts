import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { logged } from '@/utils/log';

export function useScreenReader(): boolean {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(
      setEnabled,
      logged('map.screenReader'),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setEnabled,
    );
    return () => subscription.remove();
  }, []);
  return enabled;
}
