/**
 * Where each merged-away place shows. `mergedInto` holds the merges whose two
 * places are both live. Devices that merge in opposite directions make a loop,
 * and its lowest id stays.
 */
export function resolveRedirects(
  mergedInto: ReadonlyMap<string, string>,
): Map<string, string> {
  const redirects = new Map<string, string>();
  for (const start of mergedInto.keys()) {
    const path = [start];
    let end = start;
    let next = mergedInto.get(end);
    while (next !== undefined && !path.includes(next)) {
      path.push(next);
      end = next;
      next = mergedInto.get(end);
    }
    const loop = next === undefined ? [] : path.slice(path.indexOf(next));
    const target = loop.sort()[0] ?? end;
    if (target !== start) {
      redirects.set(start, target);
    }
  }
  return redirects;
}
