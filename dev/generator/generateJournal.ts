import { DAY } from '@/constants/time';
import type { Journal } from '@/db/journal';
import { nthTagColor } from '@/rules/tags';
import { tagLink } from '@/services/tags/tagging';
import type { AnyRecord, Rating, RecordInput } from '@/types/records';
import { chunked } from '@/utils/collections';
import { createRandom } from '../random';
import { generatePlacesToTry } from './placesToTry';
import * as words from './vocabulary';

export interface JournalRecipe {
  entries: number;
  seed: number;
  /** The share of entries with a photo record. No photo files are made. */
  withPhoto?: number;
  /** How many places to try it has. */
  toTry?: number;
  /** How many of the entries are from one holiday, three a day. The others are too scattered to make a trip. */
  onHoliday?: number;
}

const LAST_MEAL = Date.UTC(2026, 11, 1);
const SPAN = 8 * 365 * DAY;
const HOLIDAY_PLACE: RecordInput<'place'> = {
  type: 'place',
  id: 'holiday',
  name: 'Harbour kitchen',
  lat: 64.15,
  lng: -21.94,
  createdAt: LAST_MEAL,
};
const LIKELY_RATINGS: Rating[] = [1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 4, 5, 5, 5];

const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** Eight years of meals, three to a place, most of them near home. The same seed gives the same journal. */
export function generateRecords({
  entries,
  seed,
  withPhoto = 0,
  toTry = 0,
  onHoliday = 0,
}: JournalRecipe): (AnyRecord & RecordInput)[] {
  const random = createRandom(seed);
  const many = <T>(count: number, make: (index: number) => T) =>
    Array.from({ length: count }, (_, index) => make(index));
  const favouring = <T>(items: readonly T[]) =>
    items[Math.floor(random.next() ** 2 * items.length)] as T;
  const coinedWord = () =>
    many(2 + random.below(2), () => random.pick(words.SYLLABLES)).join('');
  const noteWord = () =>
    random.chance(0.08) ? coinedWord() : favouring(words.NOTE_WORDS);
  const scatter = () => (random.next() - random.next()) * 0.06;
  const createdAt = LAST_MEAL - SPAN;

  const tags = words.TAGS.map((name, index): RecordInput<'tag'> => ({
    type: 'tag',
    id: random.uuid(),
    name,
    color: nthTagColor(index),
    createdAt,
  }));

  const places = many(Math.ceil(entries / 3), (index): RecordInput<'place'> => {
    const [city, countryCode, lat, lng] = index
      ? favouring(words.CITIES)
      : words.CITIES[0];
    return {
      type: 'place',
      id: random.uuid(),
      name: `${random.pick(words.PLACE_KINDS)} ${capitalised(coinedWord())}`,
      lat: lat + scatter(),
      lng: lng + scatter(),
      address: `${1 + random.below(200)} ${capitalised(coinedWord())} Street`,
      externalId: null,
      category: 'restaurant',
      city,
      countryCode,
      notes: '',
      isFavorite: random.chance(0.03),
      wantToTry: random.chance(0.1),
      closed: false,
      mergedInto: null,
      createdAt,
    };
  });

  function meal(index: number): RecordInput[] {
    const isAway = index < onHoliday;
    const eatenAt =
      LAST_MEAL - (isAway ? (index * DAY) / 3 : random.below(SPAN));
    const priced = random.chance(0.6);
    const noteLength = random.chance(0.6)
      ? 3 + Math.floor(random.next() ** 4 * 80)
      : 0;
    const style = random.chance(0.5) ? `${random.pick(words.STYLES)} ` : '';
    const entry: RecordInput<'entry'> = {
      type: 'entry',
      id: random.uuid(),
      placeId: (isAway ? HOLIDAY_PLACE : favouring(places)).id,
      dishName: capitalised(style + random.pick(words.DISHES)),
      rating: random.pick(LIKELY_RATINGS),
      notes: capitalised(many(noteLength, noteWord).join(' ')),
      priceAmount: priced ? (4 + random.below(80)) / 2 : null,
      currency: priced ? 'EUR' : null,
      caloriesEstimate: null,
      caloriesSource: 'none',
      eatenAt,
      utcOffset: 0,
      createdAt: eatenAt,
    };
    const tagIds = new Set(many(random.below(4), () => favouring(tags).id));
    const photos = many(
      Number(random.chance(withPhoto)),
      (order): RecordInput => ({
        type: 'photo',
        id: random.uuid(),
        entryId: entry.id,
        width: 2048,
        height: 1536,
        order,
        fingerprint: null,
      }),
    );
    return [
      entry,
      ...photos,
      ...[...tagIds].map(tagId => tagLink(entry, tagId)),
    ];
  }

  return [
    ...tags,
    ...places,
    ...(onHoliday ? [HOLIDAY_PLACE] : []),
    ...many(entries, meal).flat(),
    ...generatePlacesToTry(
      toTry,
      seed + 7919,
      tags.map(tag => tag.id),
    ),
  ].map(record => ({
    ...record,
    updatedAt: createdAt,
    deleted: false,
  }));
}

/** Stores a generated journal. With `queued`, it all waits in the outbox too. */
export async function generateJournal(
  journal: Journal,
  { queued, ...recipe }: JournalRecipe & { queued?: boolean },
): Promise<(AnyRecord & RecordInput)[]> {
  const records = generateRecords(recipe);
  for (const batch of chunked(records, 20_000)) {
    await journal.write(async writer => {
      await writer.store(batch);
      await writer.queue(null, queued ? batch : []);
    });
  }
  return records;
}
