import type { Cloud, CloudFile } from '@/types/cloud';
import type { FileSystem } from '@/types/files';
import { SyncError } from '../syncError';
import { callDrive, type DriveConnection, type DriveRequest } from './request';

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
): Pick<Cloud, 'batches' | 'photos'> {
  const filesUrl = `${drive.baseUrl}/drive/v3/files`;
  const fileUrl = (id: string) => `${filesUrl}/${encodeURIComponent(id)}`;
  const uploadUrl = (uploadType: string) =>
    `${drive.baseUrl}/upload/drive/v3/files?${queryString({ uploadType, fields: FILE_FIELDS })}`;

  async function json<T>(request: DriveRequest): Promise<T> {
    const body = await callDrive<T>(drive, request, reply => reply.json());
    if (!body) {
      throw new SyncError('unavailable');
    }
    return body;
  }

  const content = <T>(id: string, read: (reply: Response) => Promise<T>) =>
    callDrive(drive, { method: 'GET', url: `${fileUrl(id)}?alt=media` }, read);

  async function remove(id: string) {
    const request = { method: 'DELETE', url: fileUrl(id) } as const;
    await callDrive(drive, request, async () => undefined);
  }

  async function list(mimeType: string, names?: readonly string[]) {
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
      const page = await json<{ files: DriveFile[]; nextPageToken?: string }>({
        method: 'GET',
        url: `${filesUrl}?${query}`,
      });
      found.push(...page.files.map(cloudFile));
      pageToken = page.nextPageToken;
    } while (pageToken);
    return found;
  }

  async function upload(request: DriveRequest, size: number) {
    const file = cloudFile(await json<DriveFile>(request));
    if (file.size !== size) {
      await remove(file.id);
      throw new SyncError('unavailable');
    }
    return file;
  }

  function writeBatch(name: string, text: string) {
    const part = (type: string, body: string) =>
      `--${BOUNDARY}\r\nContent-Type: ${type}\r\n\r\n${body}\r\n`;
    const head = part(METADATA_TYPE, metadata(name, BATCH_TYPE));
    return upload(
      {
        method: 'POST',
        url: uploadUrl('multipart'),
        headers: { 'Content-Type': `multipart/related; boundary=${BOUNDARY}` },
        body: `${head}${part(BATCH_TYPE, text)}--${BOUNDARY}--`,
      },
      new TextEncoder().encode(text).length,
    );
  }

  async function writePhoto(name: string, fromUri: string) {
    const body = await files.readBytes(fromUri);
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
      },
      async reply => reply.headers.get('Location'),
    );
    if (!url) {
      throw new SyncError('unavailable');
    }
    const headers = { 'Content-Type': PHOTO_TYPE };
    return upload({ method: 'PUT', url, headers, body }, body.length);
  }

  return {
    batches: {
      list: names => list(BATCH_TYPE, names),
      read: id => content(id, reply => reply.text()),
      write: writeBatch,
      remove,
    },
    photos: {
      list: names => list(PHOTO_TYPE, names),
      async read(id, toUri) {
        const buffer = await content(id, reply => reply.arrayBuffer());
        if (buffer) {
          await files.writeBytes(toUri, new Uint8Array(buffer));
        }
        return !!buffer;
      },
      write: writePhoto,
      remove,
    },
  };
}
