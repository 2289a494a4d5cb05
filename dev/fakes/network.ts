import type { Network, NetworkState } from '@/types/platform';

export function createFakeNetwork(
  initial: NetworkState = { online: true, wifi: true },
): Network & { set(state: NetworkState): void } {
  const listeners = new Set<(state: NetworkState) => void>();
  let current = initial;
  return {
    current: async () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(state) {
      current = state;
      listeners.forEach(listener => listener(state));
    },
  };
}
