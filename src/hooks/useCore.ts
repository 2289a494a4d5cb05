import { createContext, useContext } from 'react';
import type { Core } from '@/services/core';
import type { HostViews } from '@/types/platform';

export const HostContext = createContext<{
  core: Core;
  views: HostViews;
} | null>(null);

function useHost() {
  const host = useContext(HostContext);
  if (!host) {
    throw new Error('The journal is not open');
  }
  return host;
}

export const useCore = (): Core => useHost().core;
export const useHostViews = (): HostViews => useHost().views;
