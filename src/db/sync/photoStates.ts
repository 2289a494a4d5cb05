import type { PhotoSyncState } from '@/types/records';
import { LIST, listOf, runForRows, type Sql } from '../sql';

export interface PhotoState {
  id: string;
  /** Set once the cloud has confirmed the file. */
  cloudAssetId: string | null;
  syncState: PhotoSyncState;
}

export type StoredPhotoState = PhotoState & { localUri: string | null };

const shown = (index: string) =>
  `photo_files INDEXED BY ${index} CROSS JOIN photos USING (id)`;

export const NOT_HERE = `${shown('photo_files_not_here')} WHERE localUri IS NULL`;
export const NOT_IN_CLOUD = `${shown('photo_files_not_in_cloud')} WHERE cloudAssetId IS NULL`;
export const DAMAGED_IN_CLOUD = `${NOT_HERE} AND syncState = 'failed'`;

export const allPhotoStates = (db: Sql) =>
  db.all<StoredPhotoState>('SELECT * FROM photo_files');

export const photosToSend = (db: Sql) =>
  db.all<StoredPhotoState>(
    `SELECT photo_files.* FROM ${NOT_IN_CLOUD} AND localUri IS NOT NULL`,
  );

export const hasPhotosNotInCloud = async (db: Sql): Promise<boolean> =>
  (await db.count(`SELECT EXISTS (SELECT 1 FROM ${NOT_IN_CLOUD})`)) > 0;

/** Photos that another device has yet to send, those of recent meals first. */
export const awaitedPhotos = (db: Sql, limit: number) =>
  db.all<StoredPhotoState>(
    `SELECT photo_files.* FROM ${NOT_IN_CLOUD} AND localUri IS NULL
     ORDER BY (SELECT eatenAt FROM entries WHERE entries.id = entryId) DESC LIMIT ${limit}`,
  );

export const missingPhotoIds = (db: Sql) =>
  db.column<string>(`SELECT id FROM ${NOT_HERE}`);

export interface CloudPhoto {
  id: string;
  cloudAssetId: string;
}

export const photosToFetch = (db: Sql) =>
  db.all<CloudPhoto>(
    `SELECT id, cloudAssetId FROM ${NOT_HERE} AND syncState = 'synced'
     ORDER BY position > 0, (SELECT eatenAt FROM entries WHERE entries.id = entryId) DESC`,
  );

export const damagedPhotos = (db: Sql) =>
  db.all<CloudPhoto>(`SELECT id, cloudAssetId FROM ${DAMAGED_IN_CLOUD}`);

export const setPhotoStates = (db: Sql, states: readonly PhotoState[]) =>
  runForRows(
    db,
    `UPDATE photo_files SET cloudAssetId = column2, syncState = column3
     FROM (VALUES ?) WHERE id = column1`,
    states.map(photo => [photo.id, photo.cloudAssetId, photo.syncState]),
  );

export const forgetPhotoFile = (db: Sql, id: string) =>
  db.run(
    "UPDATE photo_files SET localUri = NULL, syncState = 'local' WHERE id = ?",
    [id],
  );

/** Those of `ids` that this device has purged, by themselves or with their entry. */
export const purgedPhotoIds = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT id FROM records photo WHERE id IN ${LIST} AND type = 'photo' AND EXISTS (
       SELECT 1 FROM records WHERE id IN (photo.id, photo.ownerId)
         AND type IN ('photo', 'entry') AND deleted AND deletedAt IS NULL)`,
    [listOf(ids)],
  );
