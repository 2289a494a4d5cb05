import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { PACK_FORMAT } from '@/rules/venues/table';

const MANIFEST = 'pack.json';

/** For build scripts alone: the app never reads it. */
interface Manifest {
  source: 'starter' | 'openstreetmap' | 'geonames';
  credit: string;
  rows: number;
  /** Of the committed files that the folder was made from, to tell when it is stale. */
  fingerprint?: string;
}

export const fingerprintOf = (...files: string[]): string =>
  files
    .reduce(
      (hash, file) => hash.update(fs.readFileSync(file)),
      createHash('sha256'),
    )
    .digest('hex');

/** Null when there is no pack here. */
export function readManifest(folder: string) {
  try {
    const manifest: Manifest & { format: number } = JSON.parse(
      fs.readFileSync(join(folder, MANIFEST), 'utf8'),
    );
    return { ...manifest, readable: manifest.format === PACK_FORMAT };
  } catch {
    return null;
  }
}

/** Fills a new folder and then swaps it in, so that a failed build leaves the old pack whole. */
export function replacePack(
  folder: string,
  manifest: Manifest,
  fill: (draft: string) => void,
): void {
  if (fs.existsSync(folder) && !holdsOnlyPackFiles(folder)) {
    throw new Error(`${folder} holds other files, so it was not replaced.`);
  }
  const draft = join(dirname(folder), `.draft-${process.pid}`);
  try {
    fs.mkdirSync(draft, { recursive: true });
    fill(draft);
    fs.writeFileSync(
      join(draft, MANIFEST),
      JSON.stringify({ format: PACK_FORMAT, ...manifest }, null, 2),
    );
    fs.rmSync(folder, { recursive: true, force: true });
    fs.renameSync(draft, folder);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
}

const filesIn = (folder: string) =>
  fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile());

const holdsOnlyPackFiles = (folder: string) =>
  filesIn(folder).every(
    ({ name }) => name === MANIFEST || /^\.|^(index|\d+)\.bin$/.test(name),
  );

export const folderBytes = (folder: string): number =>
  filesIn(folder).reduce(
    (sum, file) => sum + fs.statSync(join(file.parentPath, file.name)).size,
    0,
  );
