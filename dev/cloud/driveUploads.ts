import { randomUUID } from 'node:crypto';
import { driveError } from './driveErrors';
import { fileResource } from './driveListing';
import type { AppFolder } from './driveStorage';

const MAX_MULTIPART_BYTES = 5_000_000;

interface Metadata {
  name: string;
  mimeType: string;
  parents?: string[];
}

function create(folder: AppFolder, meta: Metadata, bytes: Buffer, url: URL) {
  if (meta.parents?.join() !== 'appDataFolder') {
    return driveError('insufficientPermissions');
  }
  const item = folder.add({ ...meta, bytes });
  return Response.json(fileResource(item, url.searchParams));
}

function splitMultipart(body: Buffer, contentType: string | null): Buffer[] {
  const boundary = contentType?.match(
    /^multipart\/related; boundary=(.+)/,
  )?.[1];
  const parts = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
  return parts
    .slice(1, -1)
    .map(part => Buffer.from(part.replace(/^.*?\r\n\r\n/s, ''), 'latin1'));
}

/** `files.create`, by multipart upload or by a resumable one that is sent whole. */
export function createUploads() {
  const sessions = new Map<string, Metadata>();
  return async (folder: AppFolder, request: Request): Promise<Response> => {
    const url = new URL(request.url);
    const body = Buffer.from(await request.arrayBuffer());
    switch (`${request.method} ${url.searchParams.get('uploadType')}`) {
      case 'POST multipart': {
        const type = request.headers.get('Content-Type');
        const [meta, media] = splitMultipart(body, type);
        return meta && media && media.length <= MAX_MULTIPART_BYTES
          ? create(folder, JSON.parse(meta.toString()), media, url)
          : driveError('badRequest');
      }
      case 'POST resumable': {
        const id = randomUUID();
        sessions.set(id, JSON.parse(body.toString()));
        url.searchParams.set('upload_id', id);
        return new Response(null, { headers: { Location: url.href } });
      }
      case 'PUT resumable': {
        const id = url.searchParams.get('upload_id') ?? '';
        const meta = sessions.get(id);
        sessions.delete(id);
        return meta ? create(folder, meta, body, url) : driveError('notFound');
      }
      default:
        return driveError('badRequest');
    }
  };
}
