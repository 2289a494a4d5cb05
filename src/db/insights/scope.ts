import { RATINGS } from '@/rules/rating';
import type { EntryScope, Spending } from '@/types/insights';
import { photosOfEntries } from '../photos/photos';
import { inClass } from '../families/classes';
import { allOf, type Clause, clause, LIST, listOf, type Sql } from '../sql';
import { PRICE_UNITS } from '../views/figures';

/** A condition on `entry_facts`. */
export function inScope(scope: EntryScope): Clause {
  const { fromDay, toDay, family, cuisine, tagKey, squares, cell } = scope;
  return allOf([
    !!fromDay && clause('day >= ?', fromDay),
    !!toDay && clause('day <= ?', toDay),
    ...(['placeId', 'rating', 'countryCode', 'metro', 'currency'] as const).map(
      column =>
        scope[column] !== undefined &&
        clause(`entry_facts.${column} = ?`, scope[column]),
    ),
    family !== undefined && inClass('family', family, 'entry_facts'),
    cuisine !== undefined && inClass('cuisine', cuisine, 'entry_facts'),
    !!tagKey &&
      clause(
        'EXISTS (SELECT 1 FROM tag_facts WHERE entryId = entry_facts.entryId AND tagKey = ?)',
        tagKey,
      ),
    squares && clause(`square IN ${LIST}`, listOf(squares)),
    cell &&
      clause(
        'placeId IN (SELECT id FROM places WHERE mapX / ? = ? AND mapY / ? = ?)',
        ...[cell.steps, cell.across, cell.steps, cell.down],
      ),
  ]);
}

function idsIn(db: Sql, scope: EntryScope, rest: string, limit: number) {
  const { sql, params } = inScope(scope);
  return db.column<string>(
    `SELECT entryId FROM entry_facts WHERE ${sql} ${rest} LIMIT ?`,
    [...params, limit],
  );
}

export const latestIn = (db: Sql, scope: EntryScope, limit: number) =>
  idsIn(db, scope, 'ORDER BY day DESC, eatenAt DESC', limit);

export const earliestIn = (db: Sql, scope: EntryScope, limit: number) =>
  idsIn(db, scope, 'ORDER BY day, eatenAt', limit);

export const bestIn = (db: Sql, scope: EntryScope, limit: number) =>
  idsIn(
    db,
    scope,
    'AND rating >= 4 ORDER BY rating DESC, hasPhoto DESC, eatenAt',
    limit,
  );

/** The most stars for the least money. The scope must name a currency. */
export const bestValueIn = (db: Sql, scope: EntryScope, limit: number) =>
  idsIn(
    db,
    scope,
    'AND price > 0 AND rating >= 4 ORDER BY rating DESC, price',
    limit,
  );

/** The photo of the best dish that has one. Naming every rating lets an index serve any range of days. */
export async function coverOf(db: Sql, scope: EntryScope) {
  const best = `AND hasPhoto AND rating IN (${RATINGS}) ORDER BY rating DESC, day DESC`;
  const ids = await idsIn(db, scope, best, 1);
  return (ids.length && (await photosOfEntries(db, ids))[0]) || null;
}

/** These three count row by row, so they are for a short scope such as a trip's. */
export function citiesIn(db: Sql, scope: EntryScope) {
  const { sql, params } = inScope(scope);
  return db.all<{ metro: string; countryCode: string; entryCount: number }>(
    `SELECT metro, countryCode, count(*) AS entryCount FROM entry_facts WHERE ${sql}
     GROUP BY countryCode, metro ORDER BY count(*) DESC, min(eatenAt)`,
    params,
  );
}

export function spendingIn(db: Sql, scope: EntryScope) {
  const { sql, params } = inScope(scope);
  return db.all<Spending>(
    `SELECT currency, sum(price) / ${PRICE_UNITS} AS amount, count(*) AS entryCount
     FROM entry_facts WHERE ${sql} AND currency IS NOT NULL GROUP BY currency ORDER BY count(*) DESC, currency`,
    params,
  );
}

export function visitedIn(scope: EntryScope): Clause {
  const { sql, params } = inScope(scope);
  return clause(
    `id IN (SELECT placeId FROM entry_facts WHERE ${sql})`,
    ...params,
  );
}
