import { randomBytes } from 'node:crypto';
import { readFileSync, renameSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import sharp from 'sharp';
import { findEntry } from '@/db/entries';
import { wallClock } from '@/rules/meals/mealTime';
import { photoUri, thumbnailUri } from '@/services/photos/photoFiles';
import { takeInPhoto } from '@/services/photos/takeIn';
import { createNodeFiles } from '../../dev/node/files';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { LISBON, logDish, openTestCore } from '../support/core';
import { fileCounts, picked } from '../roll/support';

const TAKEN = '2026:04:03 16:25:00';

let core;
beforeEach(async () => {
  core = await openTestCore();
});

const takeIn = async photo =>
  takeInPhoto(core.device, await picked(core, photo));
const stored = ({ photo }, uriOf = photoUri) =>
  sharp(uriOf(core.device, photo.id));

test('only a copy in the cache is removed once it is stored', async () => {
  const own = `${dirname(core.device.files.cacheFolder)}/holiday.jpg`;
  await core.device.files.writeBytes(own, await makeTestPhoto());
  expect(await takeInPhoto(core.device, own)).not.toBeNull();
  expect(await core.device.files.stat(own)).not.toBeNull();
});

describe('the stored picture', () => {
  // For each orientation, where the sensor holds the upright picture's top left corner.
  test.each([
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
  ])('is upright from orientation %i', async (orientation, gravity) => {
    const [width, height] = orientation < 5 ? [96, 64] : [64, 96];
    const mark = { width: 16, height: 16, channels: 3, background: 'white' };
    const original = sharp({
      create: { ...mark, width, height, background: 'black' },
    })
      .composite([{ input: { create: mark }, gravity }])
      .withMetadata({ orientation });
    const taken = await takeIn(await original.jpeg().toBuffer());
    const { data, info } = await stored(taken)
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 96, height: 64 });
    expect(data[0]).toBeGreaterThan(240);
  });

  test.each([
    [
      { width: 4032, height: 3024, orientation: 6 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
    [
      { width: 9000, height: 2 },
      { width: 2048, height: 1 },
    ],
  ])('of %j is %j', async (original, size) => {
    const taken = await takeIn(original);
    expect(taken.photo).toMatchObject(size);
    expect(await stored(taken).metadata()).toMatchObject(size);
  });

  test('carries no EXIF, nor does its thumbnail, and the original’s copy is gone', async () => {
    const taken = await takeIn({ taken: TAKEN, position: LISBON });
    expect(taken.origin.position).toEqual(LISBON);
    for (const uriOf of [photoUri, thumbnailUri]) {
      const { format, exif, xmp } = await stored(taken, uriOf).metadata();
      expect({ format, exif, xmp }).toEqual({ format: 'jpeg' });
    }
    expect(await fileCounts(core)).toEqual({ photos: 1, cached: 0 });
  });

  test('is found after the app’s folder moves, and no path is in the journal', async () => {
    const { photo } = await takeIn({});
    const { id } = await logDish(core, { photos: [photo] });
    const bytes = readFileSync(photoUri(core.device, photo.id));
    const root = dirname(core.device.files.photoFolder);
    renameSync(root, `${root}-moved`);
    const moved = { ...core.device, files: createNodeFiles(`${root}-moved`) };

    const [saved] = (await findEntry(core.journal, id)).photos;
    expect(readFileSync(photoUri(moved, saved.id))).toEqual(bytes);
    const tables = await core.journal.column(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const table of tables) {
      const rows = await core.journal.all(`SELECT * FROM ${table}`);
      expect(JSON.stringify(rows)).not.toContain(basename(root));
    }
  });
});

describe('other bytes in a file called .jpg', () => {
  // AVIF is HEIC's container with a codec that sharp has. Noise pushes WebP's EXIF far into the file.
  test.each([
    ['avif', 64],
    ['png', 64],
    ['webp', 1000],
  ])(
    '%s is stored as a real JPEG, with its time and position read',
    async (format, side) => {
      const noise = {
        input: randomBytes(side * side * 3),
        raw: { width: side, height: side, channels: 3 },
      };
      const jpeg = await makeTestPhoto({
        width: side,
        height: side,
        taken: TAKEN,
        position: LISBON,
      });
      const taken = await takeIn(
        await sharp(jpeg)
          .composite([noise])
          .keepExif()
          .toFormat(format)
          .toBuffer(),
      );
      expect((await stored(taken).metadata()).format).toBe('jpeg');
      expect(wallClock(taken.origin.time)).toBe('2026-04-03T16:25');
      expect(taken.origin.position).toEqual(LISBON);
    },
  );

  test.each([
    [
      'HEIC that the host cannot decode',
      () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    ],
    ['nothing', () => Buffer.alloc(0)],
    ['half a JPEG', async () => (await makeTestPhoto()).subarray(0, 1500)],
  ])('%s is reported as unreadable, and leaves no file', async (_, bytes) => {
    expect(await takeIn(await bytes())).toBeNull();
    expect(await fileCounts(core)).toEqual({ photos: 0, cached: 0 });
  });
});

describe('what a photo says', () => {
  test.each([
    [undefined, null],
    [{ lat: 0, lng: 0 }, null],
    [{ lat: 95, lng: 10 }, null],
    [
      { lat: -33.87, lng: -70.65 },
      { lat: -33.87, lng: -70.65 },
    ],
    [
      { lat: 51.4779, lng: 0 },
      { lat: 51.4779, lng: 0 },
    ],
  ])('GPS %j is the position %j', async (position, expected) => {
    expect((await takeIn({ position })).origin.position).toEqual(expected);
  });

  test.each([
    [{ offsetTimeOriginal: '+02:00', offsetTime: '+01:00' }, 120],
    [{ offsetTimeOriginal: '-03:30' }, -210],
    [{ offsetTime: '+01:00' }, 540],
    [{ offsetTimeOriginal: '   :  ' }, 540],
  ])(
    '16:25 with %j, on a phone in Tokyo, is 16:25 at %i minutes east',
    async (offsets, east) => {
      core.device.clock.utcOffset = 540;
      const { time } = (await takeIn({ taken: TAKEN, ...offsets })).origin;
      expect([wallClock(time), time.utcOffset]).toEqual([
        '2026-04-03T16:25',
        east,
      ]);
    },
  );

  test.each([
    undefined,
    '0000:00:00 00:00:00',
    '2026:02:30 12:00:00',
    '2026:04:03 25:00:00',
  ])('a time of %s is no time', async taken => {
    expect((await takeIn({ taken })).origin.time).toBeNull();
  });
});
