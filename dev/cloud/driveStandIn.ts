import { setTimeout as sleep } from 'node:timers/promises';
import { driveError } from './driveErrors';
import { fileResource, listFiles } from './driveListing';
import { createDriveStorage } from './driveStorage';
import { createUploads } from './driveUploads';
import { CONDITION_HEADER, STAND_IN_PATH, WIPE_PATH } from './standIn';

const SLOW_REPLY = 2500;
const FILES = '/drive/v3/files';

/** As Android hands over a reply whose connection dropped: with no error. */
async function cutShort(reply: Response): Promise<Response> {
  const body = await reply.arrayBuffer();
  return new Response(body.slice(0, body.byteLength / 2), reply);
}

/** The part of Google Drive's API v3 that the app uses, written from its documentation. */
export function createDriveStandIn(root?: string) {
  const folderOf = createDriveStorage(root);
  const upload = createUploads();

  async function answer(request: Request): Promise<Response> {
    const { method, headers } = request;
    const { pathname, searchParams } = new URL(request.url);
    const route = `${method} ${pathname.slice(STAND_IN_PATH.length)}`;
    const condition = headers.get(CONDITION_HEADER);
    const account = headers.get('Authorization')?.match(/^Bearer (.+)/)?.[1];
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
  }

  const tried = new Set<string>();

  /** True and false by turns, for each request that is sent again. */
  async function isFirstTry(request: Request) {
    const { method, url, headers } = request;
    const body = method === 'POST' ? await request.clone().text() : '';
    const key = [headers.get('Authorization'), method, url, body].join();
    return !tried.delete(key) && !!tried.add(key);
  }

  return async (request: Request): Promise<Response> => {
    const { method, headers } = request;
    const condition = headers.get(CONDITION_HEADER);
    if (condition === 'hanging') {
      return new Promise(() => {});
    }
    if (condition === 'slow') {
      await sleep(SLOW_REPLY);
    }
    if (
      condition === 'throttled' &&
      method !== 'PUT' &&
      (await isFirstTry(request))
    ) {
      return driveError(
        method === 'GET' ? 'rateLimitExceeded' : 'userRateLimitExceeded',
      );
    }
    const isCut =
      condition === 'cut' && method === 'GET' && (await isFirstTry(request));
    return isCut ? cutShort(await answer(request)) : answer(request);
  };
}
