import { placesWithIds } from '@/db/import/lookups';
import { liveRecords } from '@/db/records';
import { metresBetween } from '@/rules/geo';
import { mealTimeOf } from '@/rules/import/dates';
import type { SearchArea } from '@/rules/import/venueMatch';
import { rowTitle, townText } from '@/rules/import/wording';
import { savedChoice } from '@/rules/places/placeIdentity';
import { createSamePlaceIndex } from '@/rules/places/samePlace';
import { tipKey } from '@/rules/tips/tips';
import { countryName } from '@/rules/venues/areaNames';
import type { ImportPlace, ImportRow, PlannedRow } from '@/types/imports';
import type { PlaceChoice } from '@/types/journal';
import { createPool } from '@/utils/collections';
import { foldText } from '@/utils/fold';
import { inSteps, nthStretch, type Pace } from '@/utils/pace';
import type { Core } from '../core';
import { placeFromChoice, placeIdFor } from '../places/ensurePlace';
import { candidatesForRows, candidatesForVenue } from './candidates';

/** More namesakes than this are a chain, and which of them are listed no longer matters. */
const MOST_NAMESAKES = 200;

type Known = PlaceChoice & { placeId: string };

/** A bare name may be a whole town, which can hold two branches. */
const addressKey = (name: string, address: string | null) =>
  address && /[\d,]/.test(address) ? foldText(`${name}\n${address}`) : '';

const tipIdentity = (...facts: (string | null)[]) => foldText(facts.join('\n'));

/** The journal's places and tips that the rows may repeat, and those that the import has made so far. */
export function createKnownPlaces(core: Core) {
  const { journal } = core;
  const byId = new Map<string, Known>();
  const byAddress = new Map<string, Known>();
  const byName = new Map<string, Known[]>();
  const index = createSamePlaceIndex<Known>();
  const visited = new Set<string>();
  const made = new Map<string, ImportPlace>();
  const tips = new Map<string, string>();
  const shared = createPool();

  function addName(known: Known, isOffered: boolean) {
    byAddress.set(addressKey(known.name, known.address), known);
    const key = tipKey(known.name);
    const namesakes = byName.get(key) ?? [];
    if (isOffered && namesakes.length < MOST_NAMESAKES) {
      byName.set(key, namesakes.concat(known));
    }
  }

  async function readPlaces(ids: string[]) {
    const unread = ids.filter(id => !byId.has(id));
    for (const place of unread.length
      ? await placesWithIds(journal, unread)
      : []) {
      const known = { ...savedChoice(place), placeId: place.id };
      byId.set(place.id, known);
      index.add(known);
      addName(known, place.hasPin);
      if (place.entryCount) {
        visited.add(place.id);
      }
    }
  }

  async function readTips(ids: string[]) {
    for (const tip of await liveRecords(journal, 'tip', 'id', ids)) {
      tips.set(tipIdentity(tip.name, tip.town, tip.address, tip.link), tip.id);
    }
  }

  /** The place that a venue already is, if any. */
  async function asKnown(given: PlaceChoice) {
    if (given.placeId || !given.externalId) {
      return given;
    }
    await readPlaces(
      await candidatesForVenue(journal, given, given.externalId),
    );
    return index.find(given) ?? given;
  }

  return {
    /** `tipFor`, `find` and `named` answer only for rows that were handed in here. */
    async readFor(rows: readonly PlannedRow[], pace: Pace) {
      const ids = await candidatesForRows(
        journal,
        rows,
        nthStretch(pace, 0, 3),
      );
      await inSteps(ids.places, nthStretch(pace, 1, 3), readPlaces);
      await inSteps(ids.tips, nthStretch(pace, 2, 3), readTips);
    },

    /** The tip that says just what a row says of its place. */
    tipFor(planned: PlannedRow) {
      const { name, address, link } = planned.row;
      return tips.get(tipIdentity(name, townText(planned), address, link));
    },

    async withId(id: string) {
      await readPlaces([id]);
      return byId.get(id);
    },

    /** The place that a row repeats: by its name and position, or its name and address. */
    find({ name, point, address }: ImportRow): Known | undefined {
      const key = name && !point && addressKey(name, address);
      return name && point
        ? index.find({ name, ...point })
        : key
          ? byAddress.get(key)
          : undefined;
    },

    /** With no area, they may be anywhere. */
    named: (name: string, area?: SearchArea): Known[] =>
      (byName.get(tipKey(name)) ?? []).filter(
        known => !area || metresBetween(area, known) <= 3 * area.metres,
      ),

    /** The place that a choice is or would make, filled out with what the row knows. */
    async placeFor(
      given: PlaceChoice,
      row: ImportRow,
      idForPin: string,
    ): Promise<ImportPlace> {
      const choice = await asKnown(given);
      // Two devices that import one file make the same places.
      const id = (await placeIdFor(journal, choice)) ?? idForPin;
      const ready = made.get(id);
      if (ready) {
        return ready;
      }
      await readPlaces(id === idForPin ? [] : [id]);
      const named = { ...choice, name: choice.name || (row.name ?? '') };
      const record = await placeFromChoice(core, named, rowTitle(row));
      record.id = id;
      // A venue that may be another branch must not show with the row's address.
      record.address ??= choice.externalId ? null : row.address;
      record.city = shared(record.city ?? row.city);
      record.category ??= row.category;
      record.cuisine ??= row.cuisine;
      if (row.time && !row.isEaten) {
        record.createdAt = mealTimeOf(
          row.time,
          core.device.clock.utcOffsetAt,
        ).eatenAt;
      }
      const { city, countryCode } = record;
      const area = shared(
        [city, countryName(countryCode)].filter(Boolean).join(', '),
      );
      const place = { record, area, countryCode, isVisited: visited.has(id) };
      made.set(id, place);
      return place;
    },

    /** Lets later rows find a place that this import will make: by position and, if some have none, `byItsName`. */
    keep({ record }: ImportPlace, byItsName: boolean) {
      if (!byId.has(record.id) && !('placeId' in record)) {
        const known = Object.assign(record, { placeId: record.id });
        index.add(known);
        if (byItsName) {
          addName(known, true);
        }
      }
    },
  };
}
