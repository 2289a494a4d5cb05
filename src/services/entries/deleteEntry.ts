import { readRecord } from '@/db/records';
import { ExplainedError } from '@/utils/errors';
import type { Core } from '../core';
import { ensurePlace } from '../places/ensurePlace';

export const deleteEntry = ({ journal }: Core, id: string) =>
  journal.write(writer => writer.remove(id, [{ type: 'entry', id }]));

/** Its photos and tags come back with it, since deleting only hid them. */
export const restoreEntry = ({ journal }: Core, id: string) =>
  journal.write(async writer => {
    const entry = await readRecord(writer, 'entry', id);
    const place = entry && (await readRecord(writer, 'place', entry.placeId));
    if (!entry || !place) {
      throw new ExplainedError('That entry has been erased for good.');
    }
    await ensurePlace(writer, id, place);
    await writer.save(id, [entry]);
  });
