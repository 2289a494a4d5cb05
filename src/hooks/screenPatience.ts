import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { LULL } from '@/constants/time';

/** Screens that are about to open another, and so no longer count as in front. */
export const leavingScreens = new WeakSet<object>();

/** After a write the screen in front reads first, then those behind it. Another tab waits until it is chosen. */
export function screenPatience(
  screen?: NavigationProp<ParamListBase>,
  routeKey?: string,
): number {
  if (!screen || (screen.isFocused() && !leavingScreens.has(screen))) {
    return 0;
  }
  const { type, routes, index } = screen.getState();
  return type === 'tab' && routes[index]?.key !== routeKey ? Infinity : LULL;
}
