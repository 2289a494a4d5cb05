import { photoFileName } from '@/rules/photos/photoFiles';
import type { Photo } from '@/types/journal';
import { LIST, listOf, runForRows, type Sql } from '../sql';

export const photosOfEntries = (db: Sql, entryIds: readonly string[]) =>
  db.all<Photo & { entryId: string }>(
    `SELECT entryId, photos.id, width, height, fingerprint, localUri
     FROM photos LEFT JOIN photo_files ON photo_files.id = photos.id
     WHERE entryId IN ${LIST} ORDER BY position, photos.id`,
    [listOf(entryIds)],
  );

/** Notes that these photos' files are in the photo folder. */
export const registerPhotoFiles = (db: Sql, ids: readonly string[]) =>
  runForRows(
    db,
    `INSERT INTO photo_files (id, localUri, syncState) VALUES ?
     ON CONFLICT DO UPDATE SET localUri = excluded.localUri`,
    ids.map(id => [id, photoFileName(id), 'local']),
  );
