import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Column } from './Stack';

interface GroupProps {
  title: string;
  /** Between the children. Rows need none. */
  gap?: 'sm' | 'md';
  children: ReactNode;
}

/** A titled section of a page. */
export function Group({ title, gap, children }: GroupProps) {
  return (
    <Column gap="sm">
      <AppText role="heading" aria-level={2} kind="heading">
        {title}
      </AppText>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
