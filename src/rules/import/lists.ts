import { foldText } from '@/utils/fold';

/** "Milan" for "Milan 2", "Milan (1)" and "Copy of Milan". */
const stem = (name: string) =>
  foldText(name)
    .replace(/\b(?:copy(?: of)?|kopie|copie|copia)\b/g, '')
    .replace(/[^\p{L}\p{M}]/gu, '');

/**
 * A Google list is named only by its file. One with the same places as an earlier list,
 * or with most of them and much the same name, is that list and keeps its tag.
 */
export function listName(
  name: string,
  placeKeys: ReadonlySet<string>,
  earlier: ReadonlyMap<string, ReadonlySet<string>>,
): string {
  if (earlier.has(name)) {
    return name;
  }
  for (const [other, keys] of earlier) {
    const [fewer, more] =
      keys.size < placeKeys.size ? [keys, placeKeys] : [placeKeys, keys];
    const shared = [...fewer].filter(key => more.has(key)).length;
    const enough = stem(name) === stem(other) ? keys.size / 2 : more.size * 0.9;
    if (shared >= enough) {
      return other;
    }
  }
  return name;
}
