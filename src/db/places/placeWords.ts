import { foldedWords } from '@/utils/fold';
import { holdersOf } from '../search/holders';
import { allOf, type Clause, clause, containing, type Sql } from '../sql';

/** With more, one pass through an index is about as quick as going to each. */
const FEW = 1000;

/** The ids of the places with the word in one of their tags or dishes. `uneaten` places have no dishes to go through. */
function byTagOrDish(word: string, uneaten = false): Clause {
  const tag = containing('tags.searchText', word);
  const tagged = `SELECT placeId FROM tags CROSS JOIN place_tags ON tagKey = key WHERE ${tag.sql}`;
  if (uneaten) {
    return clause(`${tagged} AND place_tags.own = 1`, ...tag.params);
  }
  const dish = containing('dish_totals.dishKey', word);
  return clause(
    `${tagged} UNION ALL
     SELECT placeId FROM dish_totals CROSS JOIN entries USING (dishKey) WHERE ${dish.sql}`,
    ...tag.params,
    ...dish.params,
  );
}

/** `byTagOrDish` for the one place at hand. */
function byOwnTagOrDish(word: string): Clause {
  const tag = containing('tags.searchText', word);
  const dish = containing('dishKey', word);
  return clause(
    `SELECT placeId FROM place_tags CROSS JOIN tags ON key = tagKey WHERE placeId = places.id AND ${tag.sql} UNION ALL
     SELECT placeId FROM entries INDEXED BY entries_by_place WHERE placeId = places.id AND ${dish.sql} LIMIT 1`,
    ...tag.params,
    ...dish.params,
  );
}

/** Each word is in the place's own text, or in one of its tags or dishes. `amongFew` is quicker when few places are tested. */
export const withWords = (text: string, { amongFew = false } = {}): Clause =>
  allOf(
    foldedWords(text).map(word => {
      const own = containing('places.searchText', word);
      const other = (amongFew ? byOwnTagOrDish : byTagOrDish)(word);
      return clause(
        `${own.sql} OR places.id IN (${other.sql})`,
        ...own.params,
        ...other.params,
      );
    }),
  );

/** The rowids of all places `among` those that may pass `withWords`, or null when no word is rare. */
export async function fewWithWords(
  db: Sql,
  text: string,
  { among = clause('TRUE'), uneaten = false } = {},
): Promise<number[] | null> {
  const lists = foldedWords(text).flatMap(word => {
    const [own, other] = [holdersOf(word, 'place'), byTagOrDish(word, uneaten)];
    return own
      ? clause(
          `(WITH own (ids) AS MATERIALIZED (SELECT ${own.sql})
            SELECT (SELECT json_group_array(places.rowid) FILTER (WHERE places.rowid NOTNULL AND (${among.sql}))
              FROM (SELECT value FROM json_each(ids) UNION ALL ${other.sql} LIMIT ${FEW + 1})
              LEFT JOIN places ON places.id = value HAVING count(*) <= ${FEW})
            FROM own WHERE ids NOTNULL)`,
          ...own.params,
          ...among.params,
          ...other.params,
        )
      : [];
  });
  const [rowids] = lists.length
    ? await db.column<string | null>(
        `SELECT coalesce(${lists.map(list => list.sql)}, NULL) AS rowids`,
        lists.flatMap(list => list.params),
      )
    : [];
  return rowids ? JSON.parse(rowids) : null;
}
