import { type ReactNode, startTransition, useEffect, useState } from 'react';

const LONGEST_WAIT = 200;

/** False until the screen has been drawn, and again after `subject` changes. The render that follows gives way to a touch. */
export function useIsDrawn(subject = ''): boolean {
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    const request = requestIdleCallback(
      () => startTransition(() => setDrawn(subject)),
      { timeout: LONGEST_WAIT },
    );
    return () => cancelIdleCallback(request);
  }, [subject]);
  return drawn === subject;
}

interface LaterProps {
  /** For when it is in sight after all. */
  unless?: boolean;
  children: ReactNode;
}

/** For what starts out of sight. It mounts once the rest has been drawn. */
export function Later({ unless = false, children }: LaterProps) {
  return (useIsDrawn() || unless) && children;
}
