import { letterBits } from '@/rules/search/letters';
import type { KnownWord } from '@/rules/search/spelling';
import { SHORTEST_MENDED } from '@/rules/search/words';
import type { Sql } from '../sql';
import { LAST_LETTER } from './holders';

const SHORTLIST = 60;

/** The names of the journal's dishes, families and cuisines, folded. */
const DISH_NAMES = `(
  SELECT key AS name FROM classes UNION ALL SELECT dishKey FROM dish_totals)`;

const butLowest = (bits: string) => `(${bits} & ${bits} - 1)`;

/** A quick first cut by `letterBits`: at most one letter extra and two missing, or else the same start. */
const ROUGHLY_ALIKE = `
  SELECT word FROM (SELECT word, letters & ? AS extra, ? & ~letters AS missing FROM vocabulary)
  WHERE NOT ${butLowest('extra')} AND NOT ${butLowest(butLowest('missing'))}
  UNION ALL SELECT word FROM vocabulary WHERE word BETWEEN ? AND ?`;

const CLASS_WORDS =
  "(SELECT replace(' ' || group_concat(key, ' ') || ' ', '-', ' ') FROM classes)";

const RESEMBLING = `
  SELECT json_group_array(json_object(
    'word', word, 'ofDish', inDishes OR instr(${CLASS_WORDS}, ' ' || word || ' '))) AS words
  FROM (
    SELECT word, inDishes FROM (
      SELECT word, uses, inDishes FROM vocabulary WHERE length(word) >= ${SHORTEST_MENDED} AND word IN (${ROUGHLY_ALIKE})
      UNION ALL SELECT key, 1, 1 FROM classes)
    WHERE length(word) BETWEEN ? AND ? AND word NOT GLOB ? OR word BETWEEN ? AND ?
    ORDER BY length(trim(word, ?)) + abs(length(word) - ?) > 2,
      substr(word, 1, 2) <> substr(?, 1, 2) AND substr(word, -2) <> substr(?, -2), uses DESC LIMIT ${SHORTLIST})`;

/**
 * The journal's words that may be a slip or two from this one, nearest and most used first.
 * One that is a slip away has at most one letter that was not typed. So have many others, but
 * a slip also leaves the word's start or end as it was. Like them, `word` has no punctuation.
 */
export async function wordsResembling(db: Sql, word: string) {
  const { length } = [...word];
  const start = [...word].slice(0, 3).join('');
  const sameStart = [start, start + LAST_LETTER];
  const bits = letterBits(word);
  const [words = ''] = await db.column<string>(RESEMBLING, [
    ...[~bits, bits, ...sameStart],
    ...[length - 2, length + 2, `*[^${word}]*[^${word}]*`, ...sameStart],
    ...[word, length, word, word],
  ]);
  return JSON.parse(words) as KnownWord[];
}

/** The names of dishes, families and cuisines with a word after `first`, or one before `second`. */
export const dishNamesWith = (db: Sql, first: string, second: string) =>
  db.column<string>(
    `SELECT name FROM ${DISH_NAMES} WHERE instr(' ' || name, ?) OR instr(name || ' ', ?) LIMIT ?`,
    [` ${first} `, ` ${second} `, SHORTLIST],
  );
