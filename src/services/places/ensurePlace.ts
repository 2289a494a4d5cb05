import { placesOfVenues } from '@/db/places/placeMatches';
import { findPlace } from '@/db/places/places';
import { readRecords, storedVersions } from '@/db/records';
import type { Sql } from '@/db/sql';
import { storedRedirects } from '@/db/views/redirects';
import type { Subject, Writer } from '@/db/writer';
import { idFromName, pinName } from '@/rules/places/placeIdentity';
import { knownDetails } from '@/rules/venues/venueDetails';
import { keyOf } from '@/rules/versions';
import type { NewPlace, PlaceChoice } from '@/types/journal';
import type { PlaceFields, RecordInput } from '@/types/records';
import type { Spot } from '@/types/venues';
import { uniqueBy } from '@/utils/collections';
import { logged } from '@/utils/log';
import { singleLine } from '@/utils/text';
import type { Core } from '../core';

/** A missing or damaged gazetteer costs the city, never the save. */
export async function areaAt({ device }: Core, spot: Spot) {
  const town = await device.gazetteer.cityAt(spot).catch(logged('towns.find'));
  return { city: town?.name ?? null, countryCode: town?.countryCode ?? null };
}

/**
 * Null for a dropped pin. A venue that is not yet saved gets the same id on every device. A place
 * that was moved away from the venue keeps the first such id, so the venue takes the next.
 */
export async function placeIdFor(
  db: Sql,
  { placeId, externalId }: PlaceChoice,
): Promise<string | null> {
  if (placeId || !externalId) {
    return placeId;
  }
  const saved = (await placesOfVenues(db, [externalId])).get(externalId);
  if (saved) {
    return saved.id;
  }
  for (let id = idFromName(externalId); ; id = idFromName(id)) {
    const [holder] = (
      await storedVersions(db, [{ type: 'place', id }])
    ).values();
    const hasLeft =
      holder &&
      'lat' in holder &&
      (holder as Partial<PlaceFields>).externalId !== externalId;
    if (!hasLeft) {
      return id;
    }
  }
}

/** The place that a choice would make. A pin left blank is named after `dish` and the city. */
export async function placeFromChoice(
  core: Core,
  choice: PlaceChoice,
  dish: string,
): Promise<NewPlace> {
  const { placeId, externalId, lat, lng, address, category } = choice;
  const saved = placeId ? await findPlace(core.journal, placeId) : null;
  const { city, countryCode } = saved ?? (await areaAt(core, choice));
  return {
    type: 'place',
    id: (await placeIdFor(core.journal, choice)) ?? core.device.newId(),
    name: singleLine(choice.name) || pinName(dish, city),
    lat,
    lng,
    address,
    externalId,
    category,
    ...knownDetails(choice),
    city,
    countryCode,
    createdAt: core.device.clock.now(),
  };
}

/**
 * Makes the places that are missing or deleted, and gives the id to log at for each. A place
 * made this way gets the lowest stamp possible, so it never overwrites a heart set on another device.
 */
export async function ensurePlaces(
  writer: Writer,
  subject: Subject,
  places: readonly RecordInput<'place'>[],
): Promise<Map<string, string>> {
  const stored = await storedVersions(writer, places);
  const missing = places.flatMap(place => {
    const previous = stored.get(keyOf(place));
    // A removed place comes back as it was.
    return previous?.deleted === false
      ? []
      : { ...place, ...previous, type: place.type };
  });
  await writer.make(subject, uniqueBy(missing, keyOf));
  const redirects = await storedRedirects(writer);
  return new Map(places.map(({ id }) => [id, redirects.get(id) ?? id]));
}

export const ensurePlace = async (
  writer: Writer,
  subject: Subject,
  place: RecordInput<'place'>,
) => (await ensurePlaces(writer, subject, [place])).get(place.id) ?? place.id;

/** Brings back the places of these entries that were removed. Gives the entries whose place is there. */
export async function withPlacesBack<
  Entry extends { id: string; placeId: string },
>(writer: Writer, entries: Entry[]) {
  const entryAt = new Map(entries.map(entry => [entry.placeId, entry.id]));
  const places = await ensurePlaces(
    writer,
    place => entryAt.get(place.id) ?? null,
    await readRecords(writer, 'place', entryAt.keys()),
  );
  return entries.filter(entry => places.has(entry.placeId));
}
