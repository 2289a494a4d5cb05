import { truncateSync } from 'node:fs';
import { inspectZip } from '@/rules/archive/zipContents';
import { ExplainedError } from '@/utils/errors';
import { logDish } from '../support/core';
import {
  exportOf,
  fileOf,
  newPhoto,
  openPhone,
  restore,
  stateOf,
  zipOf,
} from './support';

let backup;
let photoName;

beforeAll(async () => {
  const core = await openPhone();
  const photo = await newPhoto(core);
  await logDish(core, { photos: [photo], tagNames: ['spicy'] });
  backup = await exportOf(core);
  photoName = photo.localUri;
});

const jsonWith = changes =>
  fileOf(JSON.stringify({ ...backup.json, ...changes }));
const withRecords = change =>
  jsonWith({ records: change(backup.json.records) });
const withField = (type, changes) =>
  withRecords(all =>
    all.map(record =>
      record.type === type ? { ...record, ...changes } : record,
    ),
  );
const withName = name => zipOf({ ...backup.files, [name]: 'x' });

/** Changes a file's 46-byte listing in the zip's directory. */
function withListing(name, change) {
  const bytes = Buffer.from(backup.bytes);
  change(bytes.subarray(bytes.lastIndexOf(name) - 46));
  return fileOf(bytes);
}
const claiming = (name, size) =>
  withListing(name, listing => listing.writeUInt32LE(size, 24));

function withFlippedByte(name) {
  const bytes = Buffer.from(backup.bytes);
  bytes[bytes.indexOf(backup.files[name]) + 200] ^= 1;
  return fileOf(bytes);
}

function hugeJson() {
  const path = fileOf('{');
  truncateSync(path, 201e6);
  return path;
}

test.each([
  [
    'half a zip',
    () => fileOf(backup.bytes.subarray(0, backup.bytes.length / 2)),
    'damaged or incomplete',
  ],
  [
    'a zip one byte short',
    () => fileOf(backup.bytes.subarray(0, -1)),
    'damaged or incomplete',
  ],
  [
    'a changed byte in the journal',
    () => withFlippedByte('journal.json'),
    'damaged or incomplete',
  ],
  [
    'a changed byte in a photo',
    () => withFlippedByte(photoName),
    'damaged or incomplete',
  ],
  [
    'a file larger than its zip says',
    () => claiming('journal.json', 10),
    'damaged or incomplete',
  ],
  [
    'truncated JSON',
    () => fileOf(backup.text('journal.json').slice(0, -20)),
    'damaged or incomplete',
  ],
  ['an empty file', () => fileOf(''), 'damaged or incomplete'],
  [
    'a journal without records',
    () => jsonWith({ records: null }),
    'damaged or incomplete',
  ],
  [
    'a journal without a date',
    () => jsonWith({ exportedAt: 'soon' }),
    'damaged or incomplete',
  ],
  [
    'a picture',
    () => fileOf(backup.files[photoName]),
    'not a Spoonmark backup',
  ],
  [
    'GeoJSON',
    () => fileOf(backup.files['places.geojson']),
    'not a Spoonmark backup',
  ],
  [
    'another app’s zip',
    () => zipOf({ 'doc.kml': '<kml/>' }),
    'not a Spoonmark backup',
  ],
  [
    'another app’s journal.json',
    () => zipOf({ 'journal.json': 'null' }),
    'not a Spoonmark backup',
  ],
  [
    'a newer format',
    () => jsonWith({ version: 3, records: {} }),
    'newer Spoonmark',
  ],
  [
    'two journals',
    () => zipOf({ a: backup.files, b: backup.files }),
    'more than one journal',
  ],
  [
    'a password',
    () => withListing(photoName, listing => (listing[8] |= 1)),
    'has a password',
  ],
  [
    'a rating of 6',
    () => withField('entry', { rating: 6 }),
    'Record 1 (“Bifana”) of this backup is not valid: its rating',
  ],
  [
    'a latitude of 91',
    () => withField('place', { lat: 91 }),
    '(“Tasca”) of this backup is not valid: its lat',
  ],
  [
    'a stamp that no edit could outrank',
    () => withField('entry', { updatedAt: Number.MAX_SAFE_INTEGER }),
    '(“Bifana”) of this backup is not valid: its updatedAt',
  ],
  [
    'such a stamp on one field',
    () => withField('entry', { stamps: { notes: Number.MAX_SAFE_INTEGER } }),
    '(“Bifana”) of this backup is not valid: its stamps',
  ],
  [
    'a record that is null',
    () => withRecords(all => [...all, null]),
    'Record 6 of this backup is not valid',
  ],
  [
    'a repeated record',
    () => withRecords(all => [...all, all[0]]),
    'appears twice',
  ],
  [
    'an entry with no place',
    () => withField('entry', { placeId: 'nowhere' }),
    'its place is not in the backup',
  ],
  [
    'a photo id that is a path',
    () => withField('photo', { id: '../journal' }),
    'its id is missing or wrong',
  ],
  [
    'a name with ../',
    () => withName('a/../../x.jpg'),
    '“a/../../x.jpg” leads outside',
  ],
  ['a name with ..\\', () => withName('..\\x.jpg'), 'leads outside'],
  ['a name with a drive', () => withName('C:x.jpg'), 'leads outside'],
  ['an endless record', hugeJson, 'not a Spoonmark backup'],
  [
    'a photo past the limit',
    () => claiming(photoName, 21e6),
    'The limit is 20 MB',
  ],
])(
  '%s is refused by name and changes nothing',
  async (_case, makeFile, message) => {
    const core = await openPhone();
    await logDish(core, { photos: [await newPhoto(core)] });
    const before = await stateOf(core);

    const error = await restore(core, makeFile()).catch(thrown => thrown);
    expect(error).toBeInstanceOf(ExplainedError);
    expect(error.message).toContain(message);
    expect(await stateOf(core)).toEqual(before);
  },
);

test('a listing is refused for a path from the root, and never for its size', () => {
  const journal = { path: 'journal.json', size: 3e9 };
  expect(() => inspectZip([journal, { path: '/x.jpg', size: 1 }])).toThrow(
    'leads outside',
  );
  expect(inspectZip([journal, { path: 'entries.csv', size: 300e9 }]).size).toBe(
    303e9,
  );
});

test('a journal that would not fit is refused before it is unpacked', async () => {
  const core = await openPhone();
  core.device.files.freeBytes = async () => 1e9;
  const unpack = jest.spyOn(core.device.zip, 'unpack');

  await expect(restore(core, claiming('journal.json', 3e9))).rejects.toThrow(
    'Free about 2.1 GB',
  );
  expect(unpack).not.toHaveBeenCalled();
});
