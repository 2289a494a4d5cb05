import { DAY } from '@/constants/time';
import { tagLink } from '@/services/tags/tagging';
import type { RecordInput } from '@/types/records';
import { createRandom } from '../random';
import { CITIES, PLACE_KINDS, SYLLABLES } from './vocabulary';

const SAVED_UNTIL = Date.UTC(2026, 11, 1);
const CUISINES = [
  'Portuguese',
  'Italian, Pizza',
  'Japanese',
  'Indian',
  'Seafood',
  'Georgian',
];

/** That many pinned places to try, a third of them tagged, and a quarter as many tips. */
export function generatePlacesToTry(
  count: number,
  seed: number,
  tagIds: string[],
): RecordInput[] {
  const random = createRandom(seed);
  const scatter = () => (random.next() - random.next()) * 0.06;
  const saved = () => ({
    id: random.uuid(),
    name: `${random.pick(PLACE_KINDS)} ${[0, 1, 2].map(() => random.pick(SYLLABLES)).join('')}`,
    createdAt: SAVED_UNTIL - random.below(900 * DAY),
  });

  return Array.from({ length: count }).flatMap((_, index) => {
    const [city, countryCode, lat, lng] =
      (index > 0 && CITIES[Math.floor(random.next() ** 2 * CITIES.length)]) ||
      CITIES[0];
    const place: RecordInput<'place'> = {
      type: 'place',
      ...saved(),
      lat: lat + scatter(),
      lng: lng + scatter(),
      city,
      countryCode,
      cuisine: random.pick(CUISINES),
      notes: 'Recommended by a friend',
      wantToTry: true,
    };
    const records: RecordInput[] = [place];
    if (index % 3 === 0) {
      records.push(tagLink(place, random.pick(tagIds)));
    }
    if (index % 4 === 0) {
      records.push({
        type: 'tip',
        ...saved(),
        town: city,
        notes: 'Overheard on a train',
      });
    }
    return records;
  });
}
