import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Core } from '@/services/core';
import { useCoreQuery } from './useQuery';

/** A list that grows a page at a time, and starts again when its subject changes. */
export function usePagedQuery<Subject, T extends { hasMore: boolean } | null>(
  load: (core: Core, subject: Subject, pages: number) => Promise<T>,
  subject: Subject,
) {
  const key = JSON.stringify(subject);
  const [reach, setReach] = useState<{ key: string; pages: number }>();
  if (reach && reach.key !== key) {
    setReach(undefined);
  }
  const pages = reach?.key === key ? reach.pages : 1;
  const query = useCoreQuery(load, subject, pages);

  const loadMore = useLatestCallback(() => {
    if (query.data?.hasMore && !query.outdated) {
      setReach({ key, pages: pages + 1 });
    }
  });

  return { ...query, loadMore };
}
