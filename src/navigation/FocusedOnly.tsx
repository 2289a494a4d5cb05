import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';
import { Inert } from '@/components/layout/Inert';

function FocusedOnly({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // A screen that is mounted ahead renders in the background, where a touch interrupts it.
  const isDue = useDeferredValue(true, isFocused ? undefined : false);
  return (
    <Inert covered when={!isFocused}>
      {(isDue || isFocused) && children}
    </Inert>
  );
}

/** A screen layout that keeps keyboards and screen readers out of the screens behind. */
export const focusedOnly = ({ children }: { children: ReactNode }) => (
  <FocusedOnly>{children}</FocusedOnly>
);
