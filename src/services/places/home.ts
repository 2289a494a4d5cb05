import { findPlace } from '@/db/places/places';
import { readRecord } from '@/db/records';
import type { PlaceChoice } from '@/types/journal';
import type { Core } from '../core';
import { ensurePlace, placeFromChoice } from './ensurePlace';

/** Marks a place as the user's home, making it if it is new. */
export async function setHome(core: Core, choice: PlaceChoice) {
  const made = await placeFromChoice(core, choice, 'Home');
  await core.journal.write(async writer => {
    const id = await ensurePlace(writer, made.id, made);
    const place = (await readRecord(writer, 'place', id)) ?? made;
    await writer.save(id, [{ ...place, isHome: true }]);
  });
  return findPlace(core.journal, made.id);
}
