import { letterBits } from '@/rules/search/letters';
import { longestWordIn } from '@/rules/search/searchText';
import type { RecordType } from '@/types/records';
import { type Clause, clause } from '../sql';

export const LAST_LETTER = '\u{10FFFF}';

/** With more, reading in order fills a page sooner than going to each. */
const MAX_HOLDERS = 100;

/**
 * SQL for a JSON list with a `WordHolder` for every record that has `text`, or NULL when many may.
 * Most searches are for the start of a common word, which shows without going through the vocabulary.
 * Null for a text with too few letters to look up.
 */
export function holdersOf(text: string, type?: RecordType): Clause | null {
  const part = longestWordIn(text);
  if (!part) {
    return null;
  }
  const bits = letterBits(part);
  const ofType = type ? `AND type = '${type}'` : '';
  return clause(
    `iif(EXISTS (SELECT 1 FROM word_holders WHERE word BETWEEN ? AND ? ${ofType} LIMIT 1 OFFSET ${MAX_HOLDERS}), NULL, (
       SELECT json_group_array(holder) FROM (
         SELECT holder FROM vocabulary INDEXED BY vocabulary_by_letters CROSS JOIN word_holders USING (word)
         WHERE letters >= ? AND NOT ? & ~letters AND instr(word, ?) ${ofType} LIMIT ${MAX_HOLDERS + 1})
       HAVING count(*) <= ${MAX_HOLDERS}))`,
    ...[part, part + LAST_LETTER, bits, bits, part],
  );
}
