import { createDriveFiles } from '@/services/sync/drive/driveFiles';
import type { FileSystem } from '@/types/files';
import type { Phone } from './phone';
import type { World } from './world';

/** Far quicker than a real `Response`, and it never leaves the microtask queue. */
function reply(bytes?: Uint8Array) {
  const text = async () => new TextDecoder().decode(bytes);
  return {
    status: bytes ? 200 : 404,
    ok: !!bytes,
    text,
    json: async () => JSON.parse(await text()),
    arrayBuffer: async () => bytes?.slice().buffer,
  } as Response;
}

/** Downloads through the real Drive client, over a connection that drops without saying so. */
export function createCutDownloads(
  world: World,
  files: FileSystem,
  goesWrong: () => boolean,
) {
  async function fetch(url: string) {
    const [, id = '', query] = /([^/]+)\?(.+)$/.exec(url) ?? [];
    const file = world.space.files.get(id);
    if (!file) {
      return reply();
    }
    const body =
      query === 'alt=media'
        ? file.bytes
        : new TextEncoder().encode(`{"size":"${file.size}"}`);
    return reply(
      goesWrong() ? body.slice(0, world.random.below(body.length)) : body,
    );
  }
  const nothing = async () => {};
  return createDriveFiles(
    {
      baseUrl: '',
      fetch,
      token: async () => '',
      dropToken: nothing,
      pause: nothing,
    },
    files,
  );
}

/** No file in this cloud is ever damaged. */
export function checkNothingDamaged(world: World, phone: Phone) {
  const damaged = "SELECT name FROM sync_batches WHERE state = 'damaged'";
  for (const { name } of phone.database.query(damaged)) {
    world.faults.push({
      kind: 'false alarm',
      detail: `${name} is called damaged`,
    });
  }
}
