import { AccessibilityInfo, Platform, type View } from 'react-native';

let refocus = () => {};

/** Notes how to give the focus back to what was pressed, which is what opened any sheet that follows. */
export function notePress(wayBack: () => void): void {
  refocus = wayBack;
}

export const lastPressed = () => refocus;

export function focusView(view: View | null): void {
  if (Platform.OS === 'web') {
    view?.focus();
  } else if (view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }
}
