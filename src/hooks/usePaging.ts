import { useState } from 'react';

export const FIRST_PAGE = 16;

/** How many rows of a list to read. It doubles on request, and starts again when `key` changes. */
export function usePaging(key = '') {
  const [reach, setReach] = useState({ key, limit: FIRST_PAGE });
  const limit = reach.key === key ? reach.limit : FIRST_PAGE;
  return { limit, showMore: () => setReach({ key, limit: limit * 2 }) };
}
