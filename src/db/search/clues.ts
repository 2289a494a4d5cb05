import type { SearchWord } from '@/types/search';
import { fieldSql } from '../recordColumns';
import { clause } from '../sql';

const OWN_TAGS =
  'json((SELECT json_group_array(tagKey) FROM place_tags WHERE placeId = places.id AND own))';

const CLUES = `'family', family, 'cuisine', entries.cuisine, 'address', address, 'city', city, 'metro', metro,
  'district', district, 'borough', borough, 'countryCode', countryCode, 'latinName', latinName,
  'spellings', spellings, 'placeCuisine', places.cuisine, 'placeNotes', places.notes`;

const FIRST_IN_NOTES =
  'instr(searchText, ?) BETWEEN length(dishKey) + 1 AND ownTextLength';
const OWN_TEXT =
  'entry_texts own WHERE own.eatenAt = entries.eatenAt AND own.id = entries.id';
const NOTES = `(SELECT ${fieldSql('entry', 'notes')} FROM records WHERE id = entries.id AND type = 'entry')`;

/** What a search can match on an entry beyond what a list shows of it: its `MatchClues` but for the words, as JSON. */
export function cluesFor(words: SearchWord[]) {
  const inNotes = words.map(() => FIRST_IN_NOTES).join(' OR ');
  const onPlaces = words.some(word => word.tags.some(tag => tag.onPlaces));
  return clause(
    `json_object(${CLUES}, 'notes', iif((SELECT ${inNotes} FROM ${OWN_TEXT}), ${NOTES}, ''),
       'placeTagKeys', ${onPlaces ? OWN_TAGS : 'json_array()'})`,
    ...words.map(word => word.text),
  );
}

/** The places in a town, or in a larger city or a district of that name. */
export const inCity = (name: string) =>
  clause('? IN (city, metro, district, borough)', name);
