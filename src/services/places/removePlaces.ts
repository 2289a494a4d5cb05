import { liveRecords } from '@/db/records';
import { entryIdsAt } from '@/db/places/placeHistory';
import type { Writer } from '@/db/writer';
import type { Job } from '@/types/job';
import { asOneStep, type Step, writeInBulk } from '../bulk';
import type { Core } from '../core';
import { removeWithDrafts } from '../entries/deleteEntry';

const itself = ({ id }: { id: string }) => id;

/** Turns a flag off wherever it is on. */
async function clearFlag(
  writer: Writer,
  ids: string[],
  flag: 'wantToTry' | 'isFavorite',
): Promise<Step> {
  async function set(by: Writer, among: string[], value: boolean) {
    const places = (await liveRecords(by, 'place', 'id', among)).filter(
      place => place[flag] !== value,
    );
    await by.save(
      itself,
      places.map(place => ({ ...place, [flag]: value })),
    );
    return places.map(itself);
  }
  const cleared = await set(writer, ids, false);
  return { changed: cleared.length, undo: later => set(later, cleared, true) };
}

export const removeHearts = (core: Core, ids: string[], job: Job) =>
  writeInBulk(core, ids, job, (writer, batch) =>
    clearFlag(writer, batch, 'isFavorite'),
  );

/** Takes places and tips off every list. A place's entries go to Recently deleted, and its notes and tags stay. */
export const removePlaces = (core: Core, ids: string[], job: Job) =>
  writeInBulk(core, ids, job, async (writer, batch) => {
    const tips = await liveRecords(writer, 'tip', 'id', batch);
    await writer.remove(itself, tips);
    const { undo } = asOneStep([
      { changed: tips.length, undo: later => later.save(itself, tips) },
      await clearFlag(writer, batch, 'wantToTry'),
      await clearFlag(writer, batch, 'isFavorite'),
      await removeWithDrafts(writer, await entryIdsAt(writer, batch)),
    ]);
    return { changed: batch.length, undo };
  });
