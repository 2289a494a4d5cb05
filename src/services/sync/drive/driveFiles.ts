import type { CloudFile, CloudFiles } from '@/types/cloud';
import type { FileSystem } from '@/types/files';
import { SyncError } from '../syncError';
import {
  callDrive,
  type DriveConnection,
  type DriveRequest,
  PassingFailure,
  withRetries,
} from './request';

const APP_FOLDER = 'appDataFolder';
const BATCH_TYPE = 'application/json';
const PHOTO_TYPE = 'image/jpeg';
const METADATA_TYPE = 'application/json; charset=UTF-8';
const FILE_FIELDS = 'id,name,size';
// A delimiter starts a line, and the JSON between delimiters has no line break.
const BOUNDARY = 'spoonmark-batch-boundary';

interface DriveFile {
  id: string;
  name: string;
  /** Drive sends 64-bit numbers as text. */
  size: string;
}

interface DrivePage {
  files: DriveFile[];
  nextPageToken?: string;
}

type Signal = AbortSignal | undefined;

const byteLength = (text: string) => new TextEncoder().encode(text).length;

function cloudFile({ id, name, size }: DriveFile): CloudFile {
  return { id, name, size: Number(size), upload: 'done' };
}

const metadata = (name: string, mimeType: string) =>
  JSON.stringify({ name, mimeType, parents: [APP_FOLDER] });

const queryString = (params: Record<string, string | undefined>) =>
  Object.entries(params)
    .flatMap(([key, value]) =>
      value ? `${key}=${encodeURIComponent(value)}` : [],
    )
    .join('&');

/** The file stores over Drive's hidden app folder. Batches and photos differ by MIME type. */
export function createDriveFiles(
  drive: DriveConnection,
  files: Pick<FileSystem, 'readBytes' | 'writeBytes'>,
): CloudFiles {
  const filesUrl = `${drive.baseUrl}/drive/v3/files`;
  const fileUrl = (id: string) => `${filesUrl}/${encodeURIComponent(id)}`;
  const uploadUrl = (uploadType: string) =>
    `${drive.baseUrl}/upload/drive/v3/files?${queryString({ uploadType, fields: FILE_FIELDS })}`;

  /** What listings have said of the files that are yet to be fetched. */
  const sizes = new Map<string, number>();

  async function json<T>(request: DriveRequest): Promise<T> {
    const body = await callDrive<T>(drive, request, reply => reply.json());
    if (!body) {
      throw new SyncError('unavailable');
    }
    return body;
  }

  async function sizeOf(id: string, signal: Signal) {
    const url = `${fileUrl(id)}?fields=size`;
    return (
      sizes.get(id) ??
      callDrive(drive, { method: 'GET', url, signal }, async reply =>
        Number((await reply.json()).size),
      )
    );
  }

  /** On Android, `fetch` gives a body that was cut short as if it were whole. */
  const download = <T>(
    id: string,
    signal: Signal,
    read: (reply: Response) => Promise<T>,
    measure: (body: T) => number,
  ) =>
    withRetries(drive, signal, async () => {
      const size = await sizeOf(id, signal);
      const url = `${fileUrl(id)}?alt=media`;
      const body =
        size === null
          ? null
          : await callDrive(drive, { method: 'GET', url, signal }, read);
      sizes.delete(id);
      if (body !== null && measure(body) !== size) {
        throw new PassingFailure(new Error('The download was cut short'));
      }
      return body;
    });

  async function remove(id: string, signal: Signal) {
    const request = { method: 'DELETE', url: fileUrl(id), signal } as const;
    await withRetries(drive, signal, () =>
      callDrive(drive, request, async () => undefined),
    );
  }

  const listOfType =
    (mimeType: string) =>
    async (names?: readonly string[], signal?: AbortSignal) => {
      const named = names?.map(name => `name = '${name}'`).join(' or ');
      const q = `mimeType = '${mimeType}'${named ? ` and (${named})` : ''}`;
      const found: CloudFile[] = [];
      let pageToken: string | undefined;
      do {
        const query = queryString({
          spaces: APP_FOLDER,
          q,
          pageSize: '1000',
          fields: `nextPageToken,files(${FILE_FIELDS})`,
          pageToken,
        });
        const url = `${filesUrl}?${query}`;
        const page = await withRetries(drive, signal, () =>
          json<DrivePage>({ method: 'GET', url, signal }),
        );
        found.push(...page.files.map(cloudFile));
        pageToken = page.nextPageToken;
      } while (pageToken);
      found.forEach(file => sizes.set(file.id, file.size));
      return found;
    };

  async function upload(request: DriveRequest, size: number) {
    const file = cloudFile(await json<DriveFile>(request));
    if (file.size !== size) {
      await remove(file.id, request.signal);
      throw new PassingFailure(new Error('The upload was cut short'));
    }
    return file;
  }

  function sendBatch(name: string, text: string, signal: Signal) {
    const part = (type: string, body: string) =>
      `--${BOUNDARY}\r\nContent-Type: ${type}\r\n\r\n${body}\r\n`;
    const head = part(METADATA_TYPE, metadata(name, BATCH_TYPE));
    return upload(
      {
        method: 'POST',
        url: uploadUrl('multipart'),
        headers: { 'Content-Type': `multipart/related; boundary=${BOUNDARY}` },
        body: `${head}${part(BATCH_TYPE, text)}--${BOUNDARY}--`,
        signal,
      },
      byteLength(text),
    );
  }

  async function sendPhoto(name: string, body: Uint8Array, signal: Signal) {
    const url = await callDrive(
      drive,
      {
        method: 'POST',
        url: uploadUrl('resumable'),
        headers: {
          'Content-Type': METADATA_TYPE,
          'X-Upload-Content-Type': PHOTO_TYPE,
          'X-Upload-Content-Length': String(body.length),
        },
        body: metadata(name, PHOTO_TYPE),
        signal,
      },
      async reply => reply.headers.get('Location'),
    );
    if (!url) {
      throw new SyncError('unavailable');
    }
    const headers = { 'Content-Type': PHOTO_TYPE };
    return upload({ method: 'PUT', url, headers, body, signal }, body.length);
  }

  return {
    batches: {
      list: listOfType(BATCH_TYPE),
      read: (id, signal) =>
        download(id, signal, reply => reply.text(), byteLength),
      write: (name, text, signal) =>
        withRetries(drive, signal, () => sendBatch(name, text, signal)),
      remove,
    },
    photos: {
      list: listOfType(PHOTO_TYPE),
      async read(id, toUri, signal) {
        const buffer = await download(
          id,
          signal,
          reply => reply.arrayBuffer(),
          body => body.byteLength,
        );
        if (buffer) {
          await files.writeBytes(toUri, new Uint8Array(buffer));
        }
        return !!buffer;
      },
      async write(name, fromUri, signal) {
        const body = await files.readBytes(fromUri);
        return withRetries(drive, signal, () => sendPhoto(name, body, signal));
      },
      remove,
    },
  };
}
