import { MINUTE } from '@/constants/time';
import {
  type AlikeEntry,
  entriesLookingLike,
  latestLooksOfDish,
  looksOfPhotos,
} from '@/db/food/looks';
import type { Sql } from '@/db/sql';
import { type OwnDish, withOwnDishes } from '@/rules/food/ownDishes';
import { recentStudiesAtom } from '@/store/atoms/food';
import type { FoodGuess, PhotoStudy } from '@/types/food';
import { withTimeout } from '@/utils/async';
import { uniqueBy } from '@/utils/collections';
import type { Core } from '../core';
import { thumbnailUri } from '../photos/photoFiles';
import { findDish } from './dishTable';

export const MODEL_PATIENCE = 2 * MINUTE;
const KEPT_STUDIES = 20;
const CANDIDATES = { from: 0.3, limit: 5, byDish: true };
const PHOTOS_OF_A_DISH = 5;

/** What the model sees in a stored photo, or null with no model. A recent photo is not studied twice. */
export function studyPhoto({ device, store }: Core, photoId: string) {
  const recent = store.get(recentStudiesAtom);
  let study = recent.get(photoId);
  if (!study) {
    const started = device.foodIdentifier.study?.(
      thumbnailUri(device, photoId),
    );
    study = withTimeout(started ?? Promise.resolve(null), MODEL_PATIENCE);
    const forget = () => recent.delete(photoId);
    study.then(seen => seen ?? forget(), forget);
    recent.set(photoId, study);
    [...recent.keys()].slice(0, -KEPT_STUDIES).forEach(id => recent.delete(id));
  }
  return study;
}

async function ownDish(
  db: Sql,
  { dishKey, photoId }: AlikeEntry,
  placeId: string | null,
): Promise<OwnDish[]> {
  const latestAt = (place: string | null) =>
    latestLooksOfDish(db, dishKey, place, PHOTOS_OF_A_DISH);
  const latest = await latestAt(null);
  const here = placeId ? await latestAt(placeId) : [];
  const nearest = (await looksOfPhotos(db, [photoId])).get(photoId);
  if (!latest[0] || !nearest) {
    return [];
  }
  const name = (here[0] ?? latest[0]).dishName;
  return [
    {
      name,
      kcal: [...here, ...latest].find(row => row.kcal !== null)?.kcal ?? null,
      listed: await findDish(name),
      nearest,
      latest: latest.map(row => row.look),
      here: here.map(row => row.look),
    },
  ];
}

/** Weighs the table's guesses against the dishes that the journal has now. */
export async function guessFromStudy(
  db: Sql,
  study: PhotoStudy,
  placeId: string | null,
): Promise<FoodGuess> {
  const alike = [
    ...(await entriesLookingLike(db, study.look, CANDIDATES)),
    ...(placeId
      ? await entriesLookingLike(db, study.look, { ...CANDIDATES, placeId })
      : []),
  ];
  const dishes = await Promise.all(
    uniqueBy(alike, entry => entry.dishKey).map(entry =>
      ownDish(db, entry, placeId),
    ),
  );
  return withOwnDishes(study, dishes.flat());
}

/** Identify's answer for a stored photo that was taken at `placeId`. */
export async function guessDish(
  core: Core,
  photoId: string,
  placeId: string | null,
): Promise<FoodGuess> {
  const { device, journal } = core;
  const study = await studyPhoto(core, photoId);
  return study
    ? guessFromStudy(journal, study, placeId)
    : withTimeout(
        device.foodIdentifier.identify(thumbnailUri(device, photoId)),
        MODEL_PATIENCE,
      );
}
