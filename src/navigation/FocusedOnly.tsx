import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Inert } from '@/components/layout/Inert';

function FocusedOnly({ children }: { children: ReactNode }) {
  return <Inert when={!useIsFocused()}>{children}</Inert>;
}

/** A screen layout that keeps keyboards and screen readers out of the screens behind. */
export const focusedOnly = ({ children }: { children: ReactNode }) => (
  <FocusedOnly>{children}</FocusedOnly>
);
