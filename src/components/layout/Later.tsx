import { type ReactNode, startTransition, useEffect, useState } from 'react';

const LONGEST_WAIT = 200;

interface LaterProps {
  /** For when it is in sight after all. */
  unless?: boolean;
  children: ReactNode;
}

/** For what starts out of sight. It mounts once the rest has been drawn, and gives way to a touch. */
export function Later({ unless = false, children }: LaterProps) {
  const [isDue, setDue] = useState(unless);
  useEffect(() => {
    const request = requestIdleCallback(
      () => startTransition(() => setDue(true)),
      { timeout: LONGEST_WAIT },
    );
    return () => cancelIdleCallback(request);
  }, []);
  return isDue && children;
}
