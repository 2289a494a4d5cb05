import { liveRecords } from '@/db/records';
import { dropReplacedNotes, keepReplacedNotes } from '@/db/replacedNotes';
import type { ReplacedNotes } from '@/types/sync';
import type { Core } from '../core';

/** Swaps the two texts, so that bringing one back does not lose the other. */
export const bringBackNotes = ({ journal }: Core, replaced: ReplacedNotes) =>
  journal.write(async writer => {
    const { entryId, notes } = replaced;
    const [entry] = await liveRecords(writer, 'entry', 'id', [entryId]);
    if (!entry) {
      return;
    }
    await writer.save(entryId, [{ ...entry, notes }]);
    await dropReplacedNotes(writer, replaced);
    if (!notes.startsWith(entry.notes)) {
      await keepReplacedNotes(writer, [
        { entryId, notes: entry.notes, replacedAt: writer.now },
      ]);
    }
  });

export const discardNotes = ({ journal }: Core, replaced: ReplacedNotes) =>
  journal.write(writer => dropReplacedNotes(writer, replaced));
