import { type ReactNode, startTransition, useEffect, useState } from 'react';

const LONGEST_WAIT = 200;

/** For what starts out of sight. It mounts once the rest has been drawn, and gives way to a touch. */
export function Later({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const request = requestIdleCallback(
      () => startTransition(() => setDue(true)),
      { timeout: LONGEST_WAIT },
    );
    return () => cancelIdleCallback(request);
  }, []);
  return isDue && children;
}
