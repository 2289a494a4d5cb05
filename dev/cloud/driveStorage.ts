import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';

export interface DriveItem {
  id: string;
  name: string;
  mimeType: string;
  bytes: Buffer;
}

function loadItems(folder: string): DriveItem[] {
  fs.mkdirSync(folder, { recursive: true });
  return fs
    .readdirSync(folder)
    .filter(name => name.endsWith('.meta'))
    .map(name => JSON.parse(fs.readFileSync(join(folder, name), 'utf8')))
    .map(meta => ({ ...meta, bytes: fs.readFileSync(join(folder, meta.id)) }));
}

function openAppFolder(folder?: string) {
  const stored = folder ? loadItems(folder) : [];
  const items = new Map(stored.map(item => [item.id, item]));
  return {
    items: items as ReadonlyMap<string, DriveItem>,
    add({ bytes, name, mimeType }: Omit<DriveItem, 'id'>): DriveItem {
      const meta = { id: randomUUID(), name, mimeType };
      if (folder) {
        fs.writeFileSync(join(folder, meta.id), bytes);
        fs.writeFileSync(join(folder, `${meta.id}.meta`), JSON.stringify(meta));
      }
      items.set(meta.id, { ...meta, bytes });
      return { ...meta, bytes };
    },
    remove({ id }: DriveItem) {
      items.delete(id);
      if (folder) {
        fs.rmSync(join(folder, `${id}.meta`), { force: true });
        fs.rmSync(join(folder, id), { force: true });
      }
    },
  };
}

export type AppFolder = ReturnType<typeof openAppFolder>;

/** Gives each account its own app folder, kept under `root` if there is one, else only in memory. */
export function createDriveStorage(root?: string) {
  const folders = new Map<string, AppFolder>();
  return (account: string): AppFolder => {
    const name = createHash('sha256').update(account).digest('hex');
    const folder = folders.get(name) ?? openAppFolder(root && join(root, name));
    folders.set(name, folder);
    return folder;
  };
}
