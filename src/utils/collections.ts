export function chunked<T>(items: readonly T[], size: number): T[][] {
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}

export function groupedBy<T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** The first item for each key, in their order. */
export function uniqueBy<T>(items: Iterable<T>, keyOf: (item: T) => unknown) {
  return [...groupedBy(items, keyOf).values()].flatMap(group =>
    group.slice(0, 1),
  );
}

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

/** Gives one copy for all values that are equal as JSON, which none of their holders may then change. */
export function createPool() {
  const copies = new Map<string, unknown>();
  return <T>(value: T): T => {
    const key = JSON.stringify(value);
    if (!copies.has(key)) {
      copies.set(key, value);
    }
    return copies.get(key) as T;
  };
}

/**
 * `{ ...base, ...over }` for what runs once a record. V8 can give each object that starts with a
 * spread a shape of its own, and a large import then piles up 200 MB of them between collections.
 */
export const overlaid = <Base extends object, Over extends object>(
  base: Base,
  over: Over,
): Base & Over => ({ __proto__: Object.prototype, ...base, ...over });
