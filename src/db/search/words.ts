import type { FoundClass, FoundTag, WordHolder } from '@/types/search';
import { clause, listOf, type Sql } from '../sql';
import { holdersOf } from './holders';

const CLASSES = `
  SELECT json_group_array(json_object('asked', asked.key, 'phrase', phrase, 'kind', classes.kind,
    'key', classes.key, 'name', name, 'members', json((
      SELECT json_group_array(memberKey) FROM class_members WHERE kind = classes.kind AND key = classes.key))))
  FROM json_each(?) asked
  CROSS JOIN class_names known ON phrase BETWEEN value AND value || char(1114111) AND length(value) >= shortest
  CROSS JOIN classes ON classes.kind = known.kind AND classes.key = known.key`;

const TAGS = `
  SELECT json_group_array(json_object('key', key, 'name', name, 'kind', kind, 'searchText', searchText,
    'onPlaces', EXISTS (SELECT 1 FROM place_tags WHERE tagKey = key AND own = 1))) FROM tags`;

interface ClassHit extends FoundClass {
  /** The index of the phrase that names it. */
  asked: number;
  /** The name that matched, in full. */
  phrase: string;
}

type Meanings = [
  /** The families and cuisines that have a name, in any script, starting with one of the phrases. */
  classes: ClassHit[],
  /** The tags and people with one of the words in their name. */
  tags: FoundTag[],
  /** As in `SearchWord`, for each word. */
  holders: (WordHolder[] | null)[],
];

/** All that the journal knows of a search's words, in one statement. */
export async function lookUpWords(db: Sql, words: string[], phrases: string[]) {
  const named = words.map(() => 'instr(searchText, ?)').join(' OR ');
  const holders = words.map(word => holdersOf(word) ?? clause('NULL'));
  const [meanings = ''] = await db.column<string>(
    `SELECT json_array(json((${CLASSES})), json((${TAGS} WHERE ${named})),
       json_array(${holders.map(({ sql }) => `json(${sql})`)})) AS meanings`,
    [listOf(phrases), ...words, ...holders.flatMap(({ params }) => params)],
  );
  return JSON.parse(meanings) as Meanings;
}
