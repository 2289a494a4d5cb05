import type { ReactNode } from 'react';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';
import { Column } from './Stack';

interface GroupProps extends SectionHeadingProps {
  /** Between the children. Rows need none. */
  gap?: 'sm' | 'md';
  children: ReactNode;
}

/** A titled section of a page. */
export function Group({ gap, children, ...heading }: GroupProps) {
  return (
    <Column gap="sm">
      <SectionHeading {...heading} />
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
