import Papa from 'papaparse';
import { findEntry } from '@/db/entries';
import { readRecord } from '@/db/records';
import { guardedCell, unguardedCell } from '@/rules/archive/cellText';
import { pinChoice, savedChoice } from '@/rules/places/placeIdentity';
import { exportJournal } from '@/services/archive/exportJournal';
import { STAGES } from '@/services/archive/job';
import { clearArchiveFiles } from '@/services/archive/workspace';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { changePlace, saveWish } from '@/services/places/editPlace';
import { updatePreferences } from '@/services/preferences';
import { syncNow } from '@/services/sync/engine';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { LISBON, logDish } from '../support/core';
import { exportOf, filesUnder, newPhoto, openPhone, review } from './support';

test('export and restore count the same places', async () => {
  const core = await openPhone();
  const { id } = await logDish(core);
  const { place } = await findEntry(core.journal, id);
  await changePlace(core, place.id, { notes: 'Cash only' });
  await deleteEntry(core, id);
  const made = await exportOf(core);
  expect([made.places, (await review(core, made.uri)).places]).toEqual([1, 1]);
});

test('the zip holds the three files and each photo, and nothing of this device', async () => {
  const core = await openPhone();
  const photo = await newPhoto(core);
  await logDish(core, { photos: [photo] });

  const made = await exportOf(core);
  expect(Object.keys(made.files).sort()).toEqual(
    [photo.localUri, 'entries.csv', 'journal.json', 'places.geojson'].sort(),
  );
  expect(made).toMatchObject({
    name: 'Spoonmark-2026-04-03.zip',
    entries: 1,
    places: 1,
    photos: 1,
    photosLeftOut: 0,
  });
  expect(made.json).toMatchObject({
    format: 'spoonmark-journal',
    version: 2,
    exportedAt: '2026-04-03T12:00:00.000Z',
  });
  expect(made.bytes.toString()).not.toMatch(
    /spoonmark-archive|localUri|syncState|cloudAssetId/,
  );
});

test('deleted entries, their places, removed photos and draft photos stay out', async () => {
  const core = await openPhone();
  const photos = [
    await newPhoto(core),
    await newPhoto(core),
    await newPhoto(core),
  ];
  const gone = await logDish(core, {
    dishName: 'Secret dish',
    place: pinChoice(LISBON, 'Secret place'),
    photos: [photos[0]],
    tagNames: ['late'],
  });
  await deleteEntry(core, gone.id);
  const kept = await logDish(core, { photos: [photos[1]] });
  const { place } = await findEntry(core.journal, kept.id);
  await logDish(core, { ...kept, place: savedChoice(place), photos: [] });

  const traces = ['Secret', gone.id, ...photos.map(photo => photo.id)];
  expect((await exportOf(core)).bytes.toString()).not.toMatch(
    new RegExp(traces.join('|')),
  );
});

test('entries.csv keeps text as text, numbers as numbers, and the meal’s own time', async () => {
  const core = await openPhone();
  await logDish(core, {
    dishName: '=1+1',
    notes: '@home, "so" good\n豚骨 🍜',
    place: pinChoice({ lat: -33.87, lng: -70.65 }, '7-11'),
    tagNames: ['+1', 'late'],
    priceAmount: 0,
    currency: 'JPY',
    eatenAt: Date.parse('2026-04-03T07:30+09:00'),
    utcOffset: 540,
  });

  const { files, text } = await exportOf(core);
  expect([...files['entries.csv'].subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Papa.parse(text('entries.csv'), { header: true }).data).toEqual([
    expect.objectContaining({
      Date: '2026-04-03',
      Time: '07:30',
      'UTC offset': '9',
      Dish: "'=1+1",
      Place: "'7-11",
      Notes: '\'@home, "so" good\n豚骨 🍜',
      Tags: "'+1; late",
      Latitude: '-33.87',
      Longitude: '-70.65',
      Price: '0',
      'Estimated calories': '',
    }),
  ]);
});

test.each(['=A1', '\t=A1', '- a\n- b', "'=A1", '＝1', '007', '1/2'])(
  'the cell %j is guarded, and reads back unchanged',
  text => {
    expect(guardedCell(text)).toBe(`'${text}`);
    expect(unguardedCell(guardedCell(text))).toBe(text);
  },
);

test.each(["'Nduja", '4 cheeses', ''])('the cell %j is left alone', text => {
  expect([guardedCell(text), unguardedCell(text)]).toEqual([text, text]);
});

test('places.geojson has visited and want-to-try places, longitude first', async () => {
  const core = await openPhone();
  await logDish(core, { rating: 5, tagNames: ['late'] });
  await saveWish(core, pinChoice({ lat: 1, lng: 2 }, 'Zé'), {
    notes: 'Ask for clams',
    tagNames: ['fish'],
  });

  expect(
    JSON.parse((await exportOf(core)).text('places.geojson')),
  ).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        geometry: { type: 'Point', coordinates: [LISBON.lng, LISBON.lat] },
        properties: {
          name: 'Tasca',
          rating: 5,
          favourite: true,
          tags: ['late'],
        },
      },
      {
        properties: {
          name: 'Zé',
          wantToTry: true,
          notes: 'Ask for clams',
          tags: ['fish'],
        },
      },
    ],
  });
});

test('files longer than one page come out whole and in order', async () => {
  const core = await openPhone();
  const first = await readRecord(
    core.journal,
    'entry',
    (await logDish(core)).id,
  );
  const more = Array.from({ length: 2500 }, (_, index) => ({
    ...first,
    id: core.device.newId(),
    dishName: `Dish ${index}`,
    eatenAt: first.eatenAt + 1 + index,
  }));
  await core.journal.write(writer => writer.store(more));

  const { json, text } = await exportOf(core);
  expect(json.records).toHaveLength(2502);
  expect(
    Papa.parse(text('entries.csv'), { header: true }).data.map(row => row.Dish),
  ).toEqual([first, ...more].map(entry => entry.dishName));
});

describe('a photo that is only in the cloud', () => {
  async function secondPhone() {
    const space = createCloudSpace();
    const [first, second] = [
      await openPhone({ space }),
      await openPhone({ space }),
    ];
    await logDish(first, { photos: [await newPhoto(first)] });
    await syncNow(first);
    await updatePreferences(second, { photosOnWifiOnly: true });
    second.device.network.set({ online: true, wifi: false });
    await syncNow(second);
    expect(filesUnder(second.device.files.photoFolder)).toEqual([]);
    second.device.network.set({ online: true, wifi: true });
    return second;
  }

  test('is fetched first', async () => {
    expect(await exportJournal(await secondPhone())).toMatchObject({
      photos: 1,
      photosLeftOut: 0,
    });
  });

  test('is counted as left out when the cloud refuses', async () => {
    const core = await secondPhone();
    core.device.cloud.behaviour = 'refusing';
    expect(await exportJournal(core)).toMatchObject({
      entries: 1,
      photos: 0,
      photosLeftOut: 1,
    });
  });
});

test.each(['writing', 'packing'])(
  'cancelling while %s leaves no file',
  async stage => {
    const core = await openPhone();
    await logDish(core, { photos: [await newPhoto(core)] });
    const stop = new AbortController();
    const onProgress = (fraction, doing) =>
      doing === STAGES[stage] && fraction > 0 && stop.abort();

    await expect(
      exportJournal(core, { signal: stop.signal, onProgress }),
    ).rejects.toThrow(/cancelled/i);
    expect(filesUnder(core.device.files.cacheFolder)).toEqual([]);
  },
);

test('too little storage is named, and leaves no file', async () => {
  const core = await openPhone();
  await logDish(core);
  core.device.files.freeBytes = async () => 5e6;

  await expect(exportJournal(core)).rejects.toThrow(
    'out of storage. Free about 15.1 MB',
  );
  expect(filesUnder(core.device.files.cacheFolder)).toEqual([]);
});

test('a zip that silently lacks a file is never offered', async () => {
  const core = await openPhone();
  await logDish(core, { photos: [await newPhoto(core)] });
  const { pack } = core.device.zip;
  core.device.zip.pack = (uri, files, job) =>
    pack(uri, files.slice(0, -1), job);

  await expect(exportJournal(core)).rejects.toThrow('incomplete');
});

test('only the latest export is kept, until the next launch', async () => {
  const core = await openPhone();
  await exportJournal(core);
  core.device.clock.advance(864e5);
  await exportJournal(core);
  expect(filesUnder(core.device.files.cacheFolder)).toEqual([
    'Spoonmark-2026-04-04.zip',
  ]);

  await clearArchiveFiles(core.device);
  expect(filesUnder(core.device.files.cacheFolder)).toEqual([]);
});
