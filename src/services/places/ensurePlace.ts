import { findPlace } from '@/db/places';
import { storedVersions } from '@/db/records';
import type { Subject, Writer } from '@/db/writer';
import { idFromName } from '@/rules/placeIdentity';
import { nextStamp } from '@/rules/versions';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import type { RecordInput } from '@/types/records';
import { singleLine } from '@/utils/text';
import type { Core } from '../core';

/** A missing or damaged gazetteer costs the city, never the save. */
export async function areaAt({ device }: Core, point: Point) {
  const city = await device.gazetteer.cityAt(point).catch(() => null);
  return { city: city?.name ?? null, countryCode: city?.countryCode ?? null };
}

/** The place that a choice would make. A pin left blank is named after `dish` and the city. */
export async function placeFromChoice(
  core: Core,
  choice: PlaceChoice,
  dish: string,
): Promise<RecordInput<'place'>> {
  const { placeId, externalId, lat, lng, address, category } = choice;
  const saved = placeId ? await findPlace(core.journal, placeId) : null;
  const { city, countryCode } = saved ?? (await areaAt(core, choice));
  return {
    type: 'place',
    id: placeId ?? (externalId ? idFromName(externalId) : core.device.newId()),
    name: singleLine(choice.name) || [dish, city].filter(Boolean).join(' in '),
    lat,
    lng,
    address,
    externalId,
    category,
    city,
    countryCode,
    notes: '',
    isFavorite: false,
    wantToTry: false,
    closed: false,
    mergedInto: null,
    createdAt: core.device.clock.now(),
  };
}

/**
 * Gives the id to log at, making the place if there is none. A place made this way
 * gets the lowest stamp possible, so it never overwrites a heart set on another device.
 */
export async function ensurePlace(
  writer: Writer,
  subject: Subject,
  place: RecordInput<'place'>,
): Promise<string> {
  const [previous] = (await storedVersions(writer, [place])).values();
  if (previous && !previous.deleted) {
    return (await findPlace(writer, place.id))?.id ?? place.id;
  }
  const record = {
    ...place,
    ...previous,
    deleted: false,
    updatedAt: nextStamp(0, previous),
  };
  await writer.store([record]);
  await writer.queue(subject, [record]);
  return place.id;
}
