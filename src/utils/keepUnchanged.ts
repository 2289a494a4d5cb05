type Plain = Record<string, unknown>;

const isPlain = (value: unknown): value is Plain =>
  !!value && Object.getPrototypeOf(value) === Object.prototype;

const idOf = (item: unknown, index: number) =>
  (isPlain(item) && item.id) || index;

/** A value equal to `next` that reuses each part of `previous` that is the same, so what shows it need not render. */
export function keepUnchanged<T>(previous: unknown, next: T): T {
  if (previous === next) {
    return next;
  }
  if (Array.isArray(previous) && Array.isArray(next)) {
    const known = new Map(previous.map((item, i) => [idOf(item, i), item]));
    const items = next.map((item, i) =>
      keepUnchanged(known.get(idOf(item, i)), item),
    );
    const isSame =
      items.length === previous.length &&
      items.every((item, i) => item === previous[i]);
    return (isSame ? previous : items) as T;
  }
  if (isPlain(previous) && isPlain(next)) {
    const fields = Object.entries(next).map(
      ([name, value]) => [name, keepUnchanged(previous[name], value)] as const,
    );
    const isSame =
      fields.length === Object.keys(previous).length &&
      fields.every(
        ([name, value]) => name in previous && value === previous[name],
      );
    return (isSame ? previous : Object.fromEntries(fields)) as T;
  }
  return next;
}
