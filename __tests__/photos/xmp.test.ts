import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { wallClock } from '@/rules/meals/mealTime';
import { readOrigin } from '@/services/photos/takeIn';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { picked } from '../roll/support';
import { LISBON, openTestCore } from '../support/core';

const near = ({ lat, lng }) => ({
  lat: expect.closeTo(lat, 4),
  lng: expect.closeTo(lng, 4),
});
const SANTIAGO = near({ lat: -33.45, lng: -70.65 });
const IN_SANTIAGO = { GPSLatitude: '33,27.0S', GPSLongitude: '70,39.0W' };

async function originOf(bytes) {
  const core = await openTestCore();
  return readOrigin(core.device, await picked(core, bytes));
}

async function withXmp(tags, { format = 'jpeg', ...exif } = {}) {
  const elements = Object.entries(tags).map(
    ([name, value]) => `<exif:${name}>${value}</exif:${name}>`,
  );
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/">${elements.join('')}</rdf:Description></rdf:RDF></x:xmpmeta>`;
  const photo = sharp(await makeTestPhoto({ width: 32, height: 24, ...exif }));
  return originOf(
    await photo.keepExif().withXmp(xmp).toFormat(format).toBuffer(),
  );
}

test('a position that is only in XMP is read, and gives the time its zone', async () => {
  const { position, time } = await originOf(
    readFileSync(`${__dirname}/xmp-position.jpg`),
  );
  expect(position).toEqual(SANTIAGO);
  expect([wallClock(time), time.utcOffset]).toEqual(['2025-03-02T19:30', -180]);
});

test.each([
  [{ GPSLatitude: '33,27,0S', GPSLongitude: '70,39,0W' }, SANTIAGO],
  [{ GPSLatitude: '-33.45', GPSLongitude: '-70.65' }, SANTIAGO],
  [
    {
      GPSLatitude: '33.45',
      GPSLatitudeRef: 'S',
      GPSLongitude: '70.65',
      GPSLongitudeRef: 'W',
    },
    SANTIAGO,
  ],
  [
    { GPSLatitude: '35,40.8N', GPSLongitude: '139,46.2E' },
    near({ lat: 35.68, lng: 139.77 }),
  ],
  [{ GPSLatitude: '0,0N', GPSLongitude: '0,0E' }, null],
  [{ GPSLatitude: '133,27S', GPSLongitude: '70,39W' }, null],
  [{ GPSLatitude: '33,27S' }, null],
])('XMP %j', async (tags, position) => {
  expect((await withXmp(tags)).position).toEqual(position);
});

test('XMP is read from the end of a WebP', async () => {
  expect((await withXmp(IN_SANTIAGO, { format: 'webp' })).position).toEqual(
    SANTIAGO,
  );
});

test.each([
  ['2025-03-02T19:30', -180],
  ['2025-03-02T19:30:00.25+09:00', 540],
  ['2025-03-02T22:30:00Z', -180],
])('a time that is only in XMP: %s', async (DateTimeOriginal, offset) => {
  const { time } = await withXmp({ ...IN_SANTIAGO, DateTimeOriginal });
  expect([wallClock(time), time.utcOffset]).toEqual([
    '2025-03-02T19:30',
    offset,
  ]);
});

test.each([IN_SANTIAGO, { GPSLatitude: '<broken' }])(
  'EXIF comes before XMP %j',
  async tags => {
    expect((await withXmp(tags, { position: LISBON })).position).toEqual(
      near(LISBON),
    );
  },
);
