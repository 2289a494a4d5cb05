import type { FoundTag, MatchClues, SearchWord } from '@/types/search';
import { clause, LIST, listOf, type Sql } from '../sql';

/** The tags and people with one of the words in their name. */
export const tagsWithWords = (db: Sql, words: string[]) =>
  db.all<FoundTag>(
    `SELECT key, name, kind, searchText,
       EXISTS (SELECT 1 FROM place_tags WHERE tagKey = tags.key AND own = 1) AS onPlaces
     FROM tags WHERE ${words.map(() => 'instr(searchText, ?)').join(' OR ')}`,
    words,
  );

type CluesRow = Omit<MatchClues, 'words' | 'placeTagKeys'> & {
  id: string;
  placeTagKeys: string;
};

/** What a search can match on these entries, beyond what a list shows of them. */
export async function cluesOf(
  db: Sql,
  entryIds: string[],
  words: SearchWord[],
) {
  const placeTags = words.some(word => word.tags.some(tag => tag.onPlaces))
    ? '(SELECT json_group_array(tagKey) FROM place_tags WHERE placeId = places.id AND own)'
    : "'[]'";
  const rows = await db.all<CluesRow>(
    `SELECT entries.id, family, entries.cuisine, address, city, metro, district, borough, countryCode,
       latinName, spellings, places.cuisine AS placeCuisine, places.notes AS placeNotes,
       ${placeTags} AS placeTagKeys
     FROM entries CROSS JOIN places ON places.id = entries.placeId WHERE entries.id IN ${LIST}`,
    [listOf(entryIds)],
  );
  return new Map(
    rows.map(({ id, ...row }) => [
      id,
      { ...row, placeTagKeys: JSON.parse(row.placeTagKeys) as string[] },
    ]),
  );
}

/** The places in a town, or in a larger city or a district of that name. */
export const inCity = (name: string) =>
  clause('? IN (city, metro, district, borough)', name);
