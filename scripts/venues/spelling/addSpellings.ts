import { isLatin, nameKey } from '@/rules/venues/names';
import { soundOf } from '@/rules/venues/sounds';
import { uniqueBy } from '@/utils/collections';
import { foldText } from '@/utils/fold';
import { singleLine } from '@/utils/text';
import { readAssetTable } from '../sources/assetTable';
import { pointOf, type VenueRow } from '../sources/venueRow';
import type { Romaniser } from './romanise';

export const CHAIN_LIST = 'assets/venues/chains.tsv';

/** "九記牛腩 Kau Kee" needs no Latin name beside it. */
const LATIN_WORD = /\p{sc=Latin}{3}/u;

const plain = (text: string) =>
  singleLine(foldText(text).replace(/[^a-z\d]+/g, ' '));

/** Gives each venue the Latin name to show, if there is a reliable one, and all that search finds it by. */
export function addSpellings(venues: VenueRow[], romanise: Romaniser): void {
  const chains = new Map(
    readAssetTable<'name' | 'latin'>(CHAIN_LIST).map(row => [
      row.name,
      row.latin,
    ]),
  );
  for (const venue of venues) {
    const { name } = venue;
    if (isLatin(name) && !venue.latinName && !venue.spellings) {
      continue;
    }
    const chain = chains.get(name) ?? chains.get(name.split(' ')[0] ?? '');
    const given = [
      venue.latinName,
      ...venue.spellings.split(', '),
      chain ?? '',
    ].filter(
      other =>
        plain(other) &&
        isLatin(other) &&
        !nameKey(name).includes(nameKey(other)),
    );
    const {
      language = 'L',
      reading = '',
      reliable,
    } = romanise(name, pointOf(venue)) ?? {};
    const readable = reliable && !LATIN_WORD.test(name) ? reading : '';
    venue.latinName = isLatin(name) ? '' : (given[0] ?? readable);

    const spellings = [...given, reading].map(plain);
    venue.spellings = uniqueBy([plain(venue.latinName), ...spellings], nameKey)
      .slice(1)
      .filter(Boolean)
      .join(', ');
    const sounds = new Set(
      spellings.map(text => soundOf(text, language)).filter(Boolean),
    );
    venue.sounds = sounds.size ? language + [...sounds].join(' ') : '';
  }
}
