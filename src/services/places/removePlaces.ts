import { liveRecords, readRecords } from '@/db/records';
import { entryIdsAt } from '@/db/places/placeHistory';
import { storedRedirects } from '@/db/views/redirects';
import type { Writer } from '@/db/writer';
import type { Job } from '@/types/job';
import { asOneStep, itself, type Step, writeInBulk } from '../bulk';
import type { Core } from '../core';
import { removeWithDrafts } from '../entries/deleteEntry';

/** Turns a flag off wherever it is on. */
async function clearFlag(
  writer: Writer,
  ids: string[],
  flag: 'wantToTry' | 'isFavorite',
): Promise<Step> {
  async function set(by: Writer, among: string[], value: boolean) {
    // By the time of an Undo, a place may have been merged into another.
    const redirects = await storedRedirects(by);
    const shown = among.map(id => redirects.get(id) ?? id);
    const found = await liveRecords(by, 'place', 'id', shown);
    const places = found.filter(place => place[flag] !== value);
    await by.save(
      itself,
      places.map(place => ({ ...place, [flag]: value })),
    );
    return {
      ids: places.map(itself),
      isWhole: found.length === new Set(shown).size,
    };
  }
  const cleared = await set(writer, ids, false);
  return {
    changed: cleared.ids.length,
    undo: async later => (await set(later, cleared.ids, true)).isWhole,
  };
}

async function removeTips(writer: Writer, ids: string[]): Promise<Step> {
  const gone = await liveRecords(writer, 'tip', 'id', ids);
  await writer.remove(itself, gone);
  return {
    changed: gone.length,
    async undo(later) {
      const tips = await readRecords(later, 'tip', gone.map(itself));
      await later.save(
        itself,
        tips.filter(tip => !tip.placeId),
      );
      return tips.length === gone.length;
    },
  };
}

export const removeHearts = (core: Core, ids: string[], job: Job) =>
  writeInBulk(core, ids, job, (writer, batch) =>
    clearFlag(writer, batch, 'isFavorite'),
  );

/** Takes places and tips off every list. A place's entries go to Recently deleted, and its notes and tags stay. */
export const removePlaces = (core: Core, ids: string[], job: Job) =>
  writeInBulk(core, ids, job, async (writer, batch) => {
    const { undo } = asOneStep([
      await removeTips(writer, batch),
      await clearFlag(writer, batch, 'wantToTry'),
      await clearFlag(writer, batch, 'isFavorite'),
      await removeWithDrafts(writer, await entryIdsAt(writer, batch)),
    ]);
    return { changed: batch.length, undo };
  });
