import { useRef } from 'react';
import type { TextInput } from 'react-native';

/** For a sheet that is there to be typed in: a ref for its field, and its `onShown`. */
export function useFocusOnShown() {
  const field = useRef<TextInput>(null);
  // The sheet's last step is drawn a frame later, and focusing a field off screen scrolls to it.
  const focus = () =>
    requestAnimationFrame(() => setTimeout(() => field.current?.focus(), 0));
  return [field, focus] as const;
}
