import { v4 as uuidFromBytes } from 'uuid';

/** A repeatable source of chance, for generated journals and simulations. */
export function createRandom(seed: number) {
  let state = seed >>> 0;
  const next = () => {
    state = (state + 0x9e3779b9) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    next,
    below,
    chance: (probability: number) => next() < probability,
    pick: <T>(items: readonly T[]) => items[below(items.length)] as T,
    uuid: () =>
      uuidFromBytes({ random: new Uint8Array(16).map(() => below(256)) }),
  };
}

export type Random = ReturnType<typeof createRandom>;
