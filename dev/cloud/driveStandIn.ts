import { setTimeout as sleep } from 'node:timers/promises';
import { driveError } from './driveErrors';
import { fileResource, listFiles } from './driveListing';
import { createDriveStorage } from './driveStorage';
import { createUploads } from './driveUploads';
import { CONDITION_HEADER, STAND_IN_PATH, WIPE_PATH } from './standIn';

const SLOW_REPLY = 2500;
const FILES = '/drive/v3/files';

/** The part of Google Drive's API v3 that the app uses, written from its documentation. */
export function createDriveStandIn(root?: string) {
  const folderOf = createDriveStorage(root);
  const upload = createUploads();

  return async (request: Request): Promise<Response> => {
    const { method, headers } = request;
    const { pathname, searchParams } = new URL(request.url);
    const route = `${method} ${pathname.slice(STAND_IN_PATH.length)}`;
    const condition = headers.get(CONDITION_HEADER);
    const account = headers.get('Authorization')?.match(/^Bearer (.+)/)?.[1];
    if (condition === 'slow') {
      await sleep(SLOW_REPLY);
    }
    if (!account || condition === 'signedOut') {
      return driveError('authError');
    }

    const folder = folderOf(account);
    const item = folder.items.get(pathname.split('/').at(-1) ?? '');
    if (route === `GET ${FILES}`) {
      return listFiles(folder, searchParams);
    }
    if (route === `${method} /upload${FILES}`) {
      return condition === 'full'
        ? driveError('storageQuotaExceeded')
        : upload(folder, request).catch(() => driveError('badRequest'));
    }
    if (item && route === `GET ${FILES}/${item.id}`) {
      return searchParams.get('alt') === 'media'
        ? new Response(new Uint8Array(item.bytes), {
            headers: { 'Content-Type': item.mimeType },
          })
        : Response.json(fileResource(item, searchParams));
    }
    if (item && route === `DELETE ${FILES}/${item.id}`) {
      folder.remove(item);
      return new Response(null, { status: 204 });
    }
    if (route === `POST ${WIPE_PATH}`) {
      folder.items.forEach(folder.remove);
      return new Response(null, { status: 204 });
    }
    return driveError('notFound');
  };
}
