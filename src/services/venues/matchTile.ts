import { metresBetween } from '@/rules/geo';
import { VENUE_COLUMNS } from '@/rules/venues/layout';
import { BESIDE_METRES, type Match, matchCost } from '@/rules/venues/ranking';
import type { Tile } from '@/rules/venues/tile';
import type { VenueQuery } from '@/rules/venues/venueQuery';
import type { Point } from '@/types/geo';
import type { Hit } from './tileSet';

export type MatchHit = Hit & Match & { metres: number };

/** The tile's venues that match, within `reach` of the centre and for no more than `toBeat`. */
export function matchesInTile(
  tile: Tile,
  { clues, match }: VenueQuery,
  { centre, reach, toBeat }: { centre: Point; reach: number; toBeat: number },
): MatchHit[] {
  const names = tile.folded(VENUE_COLUMNS.name);
  // Unpacked only when asked for, which a search in Japanese seldom does.
  const cuisines = () => tile.folded(VENUE_COLUMNS.cuisine);
  const sounds = () => tile.lines(VENUE_COLUMNS.sounds);
  const rows = new Set([
    ...clues.name.flatMap(clue => tile.unspacedNames().rowsContaining(clue)),
    ...clues.cuisine.flatMap(clue => cuisines().rowsContaining(clue)),
    ...clues.sounds.flatMap(({ language, clue }) =>
      sounds().text.includes(language)
        ? sounds()
            .rowsContaining(clue)
            .filter(row => sounds().at(row).startsWith(language))
        : [],
    ),
  ]);
  const hits: MatchHit[] = [];
  for (const row of rows) {
    const metres = metresBetween(centre, tile.pointAt(row));
    const found =
      metres <= reach &&
      matchCost(metres) <= toBeat &&
      match({
        name: names.at(row),
        cuisine: cuisines().at(row),
        sounds: sounds().at(row),
      });
    if (found && (!found.onlyBeside || metres <= BESIDE_METRES)) {
      hits.push({
        tile,
        row,
        metres,
        cost: matchCost(metres, found.weight),
        ...found,
      });
    }
  }
  return hits;
}
