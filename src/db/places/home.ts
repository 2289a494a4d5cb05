import { NEAR_METRES } from '@/rules/editor/preselect';
import { metresBetween } from '@/rules/geo';
import type { Point } from '@/types/geo';
import { selectPlaces } from './places';
import { clause, type Sql } from '../sql';

/** A former or second home stays one. This is the one that the user is in, else the one last used. */
export async function currentHome(db: Sql, here: Point | null) {
  const homes = await selectPlaces(
    db,
    clause('isHome'),
    clause('max(createdAt, coalesce(lastEatenAt, 0)) DESC'),
  );
  return (
    homes.find(home => here && metresBetween(here, home) <= NEAR_METRES) ??
    homes[0] ??
    null
  );
}
