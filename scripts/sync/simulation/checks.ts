import { isDeepStrictEqual } from 'node:util';
import { isBatchName } from '@/rules/sync/fileNames';
import { canonicalJson, hasContent, keyOf, travelForm } from '@/rules/versions';
import { photoUri } from '@/services/photos/photoFiles';
import type { AnyRecord } from '@/types/records';
import { groupedBy } from '@/utils/collections';
import type { StoredFile } from '../../../dev/fakes/cloud';
import { photoBytes } from './edits';
import { checkFields, checkTypedText, noteEdits } from './fieldOracle';
import type { Phone } from './phone';
import type { FaultKind, World } from './world';

const SHOWN = [
  'SELECT id, placeId, rating FROM entries',
  'SELECT id, name, isFavorite, entryCount FROM places',
  'SELECT * FROM tags',
  'SELECT * FROM entry_tags',
  'SELECT * FROM photos',
];

/** Which version decides whether a record exists, stated apart from the code under test. */
const rank = (record?: AnyRecord) =>
  record ? record.updatedAt * 2 + Number(record.deleted) : -1;

const report = (world: World, kind: FaultKind, detail: string) =>
  world.faults.push({ kind, detail });

const parsed = new WeakMap<Uint8Array, AnyRecord[]>();

function recordsIn({ name, bytes }: StoredFile): AnyRecord[] {
  if (isBatchName(name) && !parsed.has(bytes)) {
    parsed.set(bytes, JSON.parse(Buffer.from(bytes).toString()).records);
  }
  return parsed.get(bytes) ?? [];
}

function checkInCloud(world: World, records: AnyRecord[], when: string) {
  const files = [...world.space.files.values(), ...world.takenBack];
  const inCloud = groupedBy(files.flatMap(recordsIn), record => record.id);
  for (const record of records) {
    if (!inCloud.get(record.id)?.some(held => rank(held) >= rank(record))) {
      report(world, 'lost write', `The cloud lacks ${keyOf(record)} ${when}`);
    }
  }
}

/** Every phone could be lost at any moment, so the cloud must never depend on one. */
export const checkRemoval = (world: World, file: StoredFile) =>
  checkInCloud(world, recordsIn(file), `now that ${file.name} is deleted`);

export const checkSynced = (world: World, phone: Phone) =>
  checkInCloud(world, phone.records(), 'although a phone says "Synced"');

/** Notes what `action` writes. Each version has to beat the one that it was made from. */
export async function observe(
  world: World,
  phone: Phone,
  action: () => Promise<void>,
) {
  const before = new Map(phone.records().map(record => [record.id, record]));
  await action().finally(() => {
    for (const record of phone.records()) {
      const previous = before.get(record.id);
      if (previous && hasContent(previous) && !hasContent(record)) {
        world.purged.add(record.id);
      }
      const sent = travelForm(record);
      if (!previous || !isDeepStrictEqual(sent, travelForm(previous))) {
        const isNewPlace =
          record.type === 'place' && !(previous && hasContent(previous));
        noteEdits(world, isNewPlace ? 'app' : 'person', record, previous);
        world.written.push(sent);
        if (rank(record) <= rank(previous)) {
          report(world, 'lost write', `${keyOf(record)} loses to its past`);
        }
      }
    }
  });
}

function checkExistence(world: World, phone: Phone) {
  const final = new Map(phone.records().map(record => [keyOf(record), record]));
  for (const [key, versions] of groupedBy(world.written, keyOf)) {
    const top = Math.max(...versions.map(rank));
    const winners = versions.filter(version => rank(version) === top);
    const record = final.get(key);
    const isRemadePlace =
      record?.type === 'place' &&
      !record.deleted &&
      rank(record) >= top &&
      versions.some(old => old.deleted && rank(old) + 1 === rank(record));
    if (!isRemadePlace && rank(record) !== top) {
      const kind = winners[0]?.deleted ? 'delete came back' : 'lost write';
      report(world, kind, `${key} is not in its newest version`);
    }
  }
}

/** At no moment may a live entry be hidden for want of its place. */
export function checkPlaces(world: World, phone: Phone) {
  const hidden = phone.database.query(
    `SELECT id FROM records
     WHERE type = 'entry' AND NOT deleted AND id NOT IN (SELECT id FROM entries)`,
  );
  for (const { id } of hidden) {
    report(world, 'lost write', `The place of entry/${id} has vanished`);
  }
}

function checkPhotos(world: World, phones: readonly [Phone, ...Phone[]]) {
  const photos = phones[0].database.query<{ id: string; entryId: string }>(
    'SELECT id, entryId FROM photos',
  );
  for (const { id, entryId } of photos) {
    const holders = phones.filter(
      ({ core, contents, database }) =>
        isDeepStrictEqual(
          contents.get(photoUri(core.device, id)),
          photoBytes(id),
        ) &&
        database.query('SELECT localUri FROM photo_files WHERE id = ?', [id])[0]
          ?.localUri,
    );
    // An edit can win after a purge has erased the only copy.
    const wasErased = world.purged.has(id) || world.purged.has(entryId);
    if (holders.length < phones.length && (holders.length || !wasErased)) {
      report(world, 'lost write', `${holders.length} phones have photo/${id}`);
    }
  }
}

/** Once the phones have settled. */
export async function checkOutcome(
  world: World,
  phones: readonly [Phone, ...Phone[]],
) {
  const rows = phones.flatMap(phone => [
    ...phone.records().map(travelForm),
    ...SHOWN.flatMap(query => phone.database.query(query)),
  ]);
  for (const [row, copies] of groupedBy(rows, canonicalJson)) {
    if (copies.length !== phones.length) {
      report(world, 'divergence', `Only some phones have ${row}`);
    }
  }
  checkExistence(world, phones[0]);
  checkFields(world, phones[0]);
  await checkTypedText(world, phones);
  checkPhotos(world, phones);
}
