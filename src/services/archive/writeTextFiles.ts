import { ENTRIES_FILE, JOURNAL_FILE, PLACES_FILE } from '@/constants/archive';
import {
  backupRows,
  countKeptPlaces,
  entriesInFull,
  entryIdsByDate,
  pinnedPlaceIds,
  placesWithTagNames,
  recordBodiesAt,
  shownPhotoIds,
  tipsWithTagNames,
} from '@/db/archive/archive';
import { clause } from '@/db/sql';
import { tipIds } from '@/db/tips';
import { ENTRIES_LAYOUT, entryLine } from '@/rules/archive/entriesCsv';
import { journalLayout, recordLine } from '@/rules/archive/journalFile';
import type { ListLayout } from '@/rules/archive/listLayout';
import {
  placeLine,
  PLACES_LAYOUT,
  tipLine,
} from '@/rules/archive/placesGeoJson';
import type { Job } from '@/types/job';
import { chunked } from '@/utils/collections';
import type { Core } from '../core';
import { checkpoint } from './job';

const PAGE_SIZE = 1000;

/** Writes an export's three text files a page at a time, all from one state of the journal. */
export const writeTextFiles = (
  { journal, device: { files, clock } }: Core,
  folder: string,
  job: Job,
) =>
  journal.transaction(async db => {
    const rows = await backupRows(db);
    const entryIds = await entryIdsByDate(db);
    const placeIds = await pinnedPlaceIds(db);
    const featureIds = [...placeIds, ...(await tipIds(db, clause('TRUE')))];
    const total = rows.length + entryIds.length + featureIds.length;
    let done = 0;

    async function write<Key>(
      name: string,
      { head, separator, tail }: ListLayout,
      keys: Key[],
      linesOf: (page: Key[]) => Promise<string[]>,
    ) {
      const uri = `${folder}/${name}`;
      await files.writeText(uri, head);
      for (const [index, page] of chunked(keys, PAGE_SIZE).entries()) {
        checkpoint(job, 'writing', done / total);
        const text = (await linesOf(page)).join(separator);
        await files.appendText(uri, index ? separator + text : text);
        done += page.length;
      }
      await files.appendText(uri, tail);
    }

    await write(JOURNAL_FILE, journalLayout(clock.now()), rows, async page =>
      (await recordBodiesAt(db, page)).map(recordLine),
    );
    await write(ENTRIES_FILE, ENTRIES_LAYOUT, entryIds, async page =>
      (await entriesInFull(db, page)).map(entryLine),
    );
    await write(PLACES_FILE, PLACES_LAYOUT, featureIds, async page => [
      ...(await placesWithTagNames(db, page)).map(placeLine),
      ...(await tipsWithTagNames(db, page)).map(tipLine),
    ]);
    return {
      entries: entryIds.length,
      places: await countKeptPlaces(db),
      photoIds: await shownPhotoIds(db),
    };
  });
