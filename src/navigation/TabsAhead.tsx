import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { firstScreenDrawnAtom } from '@/store/atoms/launch';
import { logged } from '@/utils/log';
import { loadLaterScreens } from './later';

/** Once the first screen is drawn, mounts the other tabs, so that a tap has only to show one. */
export function TabsAhead({
  navigation,
}: Pick<BottomTabBarProps, 'navigation'>) {
  const isDrawn = useAtomValue(firstScreenDrawnAtom);
  useEffect(() => {
    function mountOthers() {
      const { routes, index } = navigation.getState();
      routes.forEach(({ name }, i) => i !== index && navigation.preload(name));
    }
    if (isDrawn) {
      loadLaterScreens().then(mountOthers, logged('screen.load'));
    }
  }, [isDrawn, navigation]);
  return null;
}
