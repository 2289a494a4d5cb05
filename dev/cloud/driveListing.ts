import { driveError } from './driveErrors';
import type { AppFolder, DriveItem } from './driveStorage';

const DEFAULT_FIELDS = 'nextPageToken,files(kind,id,name,mimeType)';
const QUERY =
  /^mimeType = '([^']+)'(?: and \((name = '[^']+'(?: or name = '[^']+')*)\))?$/;

/** As in Drive, a field such as `size` comes only when it is asked for. */
function withFields(resource: object, params: URLSearchParams) {
  const wanted = (params.get('fields') ?? DEFAULT_FIELDS).split(/\W/);
  return Object.fromEntries(
    Object.entries(resource).filter(([field]) => wanted.includes(field)),
  );
}

export const fileResource = (
  { bytes, ...meta }: DriveItem,
  params: URLSearchParams,
) =>
  withFields(
    { kind: 'drive#file', ...meta, size: String(bytes.length) },
    params,
  );

/** `files.list`, in no useful order, and with pages a little short, as Drive's may be. */
export function listFiles(folder: AppFolder, params: URLSearchParams) {
  const [, mimeType, named] = QUERY.exec(params.get('q') ?? '') ?? [];
  const pageSize = Math.min(Number(params.get('pageSize') ?? 100), 1000);
  if (!mimeType || !(pageSize >= 1)) {
    return driveError('badRequest');
  }
  if (params.get('spaces') !== 'appDataFolder') {
    return driveError('insufficientPermissions');
  }
  const after = params.get('pageToken') ?? '';
  const matches = [...folder.items.values()]
    .filter(item => item.mimeType === mimeType && item.id > after)
    .filter(item => named?.includes(`'${item.name}'`) ?? true)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const page = matches.slice(0, Math.ceil(pageSize * 0.9));
  const reply = {
    nextPageToken: page.length < matches.length ? page.at(-1)?.id : undefined,
    files: page.map(item => fileResource(item, params)),
  };
  return Response.json(withFields(reply, params));
}
