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
  const sieve = tile.bytes(VENUE_COLUMNS.sieve);
  // Unpacking is most of a search's time, so each column waits until it is asked for.
  const cuisines = () => tile.folded(VENUE_COLUMNS.cuisine);
  const sounds = () => tile.lines(VENUE_COLUMNS.sounds);
  const rows = new Set([
    ...clues.name.flatMap(({ text, passes }) =>
      passes(sieve) ? tile.unspacedNames().rowsContaining(text) : [],
    ),
    ...clues.cuisine.flatMap(({ text, passes }) =>
      passes(sieve) ? cuisines().rowsContaining(text) : [],
    ),
    ...clues.sounds.flatMap(({ text, passes, language }) =>
      passes(sieve) && sounds().text.includes(language)
        ? sounds()
            .rowsContaining(text)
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
        name: tile.folded(VENUE_COLUMNS.name).at(row),
        cuisine: () => cuisines().at(row),
        sounds: () => sounds().at(row),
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
