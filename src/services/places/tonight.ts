import { bestEntryAt } from '@/db/entries';
import { latestPhotoAt } from '@/db/photos';
import { inBounds, searchPlaces } from '@/db/places';
import { boundsAround } from '@/rules/geo';
import { planTonight, REACH_METRES, reasonToGo } from '@/rules/tonight';
import type { Point } from '@/types/geo';
import type { Core } from '../core';

export interface TonightRequest {
  from: Point;
  tagKeys: string[];
  /** How often the user has asked for others. After the last three come the first again. */
  round: number;
}

const NEAREST_CONSIDERED = 60;

export async function picksForTonight(
  { journal, device }: Core,
  { from, tagKeys, round }: TonightRequest,
) {
  const now = device.clock.now();
  const among = inBounds(boundsAround(from, REACH_METRES));
  const places = await searchPlaces(journal, {
    text: '',
    tagKeys,
    among,
    near: from,
    limit: NEAREST_CONSIDERED,
  });
  const rounds = planTonight(places, from, now);
  const picks = await Promise.all(
    (rounds[round % rounds.length] ?? []).map(async place => ({
      place,
      photo: await latestPhotoAt(journal, place.id),
      reason: reasonToGo(place, await bestEntryAt(journal, place.id), now),
    })),
  );
  return { picks, hasOthers: rounds.length > 1 };
}
