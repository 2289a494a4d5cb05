/** OpenStreetMap's values. Packs store a position in this list, so only add to its end. */
export const VENUE_CATEGORIES: readonly string[] = [
  'restaurant',
  'fast_food',
  'cafe',
  'bakery',
  'bar',
  'pub',
  'ice_cream',
  'pastry',
  'food_court',
  'biergarten',
];

const LABELS = new Map([
  ['cafe', 'Café'],
  ['pastry', 'Patisserie'],
  ['biergarten', 'Beer garden'],
]);

/** "Fast food" for `fast_food`. Imported places may have any category, or none. */
export function categoryLabel(category: string | null): string | null {
  if (!category) {
    return null;
  }
  const words = category.replaceAll('_', ' ');
  return LABELS.get(category) ?? words.charAt(0).toUpperCase() + words.slice(1);
}
