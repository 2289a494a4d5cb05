import {
  discardWaitingPlace,
  listImports,
  listWaitingPlaces,
} from '@/db/import/imports';
import { countPending } from '@/db/outbox';
import { readRecord, recordsWhere } from '@/db/records';
import { clause } from '@/db/sql';
import { isTickedAtFirst } from '@/rules/import/review';
import { pinChoice } from '@/rules/placeIdentity';
import { invalidField } from '@/rules/records/validation';
import { pinWaitingPlace } from '@/services/import/pinWaiting';
import { undoImport } from '@/services/import/undoImport';
import { saveWish } from '@/services/places/editPlace';
import { LISBON, logDish, openTestCore } from '../support/core';
import { contents, importFile, NOTHING, plan } from './support';

const HEADER = 'Name,Dish,Rating,Price,Date,Latitude,Longitude,Notes,Tags';
const AT_TASCA = `${LISBON.lat + 0.0001},${LISBON.lng}`;
const sheet = (...rows) => [HEADER, ...rows].join('\n');

const MIXED = sheet(
  'Ramiro,Prawns,5,24.50,2025-05-23 20:15,38.7202,-9.13571,Loud,Seafood',
  'Ramiro,,4,,,38.7202,-9.13571,,',
  'O Trevo,Bifana,,3.20,,38.7109,-9.14301,Stand at the bar,cheap;seafood',
  'Lost,Soup,3,,2025-05-24,,,,',
  'Lost,Stew,4,,2025-05-25,,,,',
  'City Museum,,,,,38.75,-9.15,,',
);

let core;
beforeEach(async () => {
  core = await openTestCore();
});

async function edit(type, id, changes) {
  core.device.clock.advance(1000);
  const record = await readRecord(core.journal, type, id);
  await core.journal.write(writer =>
    writer.save(id, [{ ...record, ...changes }]),
  );
}

async function pinFirst() {
  const [waiting] = await listWaitingPlaces(core.journal, 10);
  await pinWaitingPlace(core, waiting, pinChoice(LISBON));
}

describe('importing', () => {
  test('rated rows become entries, and the others places to try', async () => {
    await importFile(core, 'a.csv', MIXED);
    expect(await contents(core)).toMatchObject({
      entries: [
        { dish: 'Meal', at: 'Ramiro', eatenAt: '2026-01-15T12:00:00.000Z' },
        {
          dish: 'Prawns',
          eatenAt: '2025-05-23T20:15:00.000Z',
          price: [24.5, 'EUR'],
          notes: 'Loud',
          tags: ['Seafood'],
        },
      ],
      places: [
        {
          name: 'O Trevo',
          wantToTry: true,
          notes: 'Stand at the bar\nDish: Bifana\nPrice: €3.20',
          tags: ['cheap', 'Seafood'],
        },
        { name: 'Ramiro', wantToTry: false },
      ],
    });
    expect(await listImports(core.journal)).toMatchObject([
      { fileName: 'a.csv', entries: 2, wishes: 1, waiting: 1 },
    ]);
    expect(await countPending(core.journal)).toBe(3);
    const records = await recordsWhere(core.journal, clause('TRUE'));
    expect(records.map(invalidField).filter(Boolean)).toEqual([]);
  });

  test('twice adds nothing, even after a pin and in another order', async () => {
    await importFile(core, 'a.csv', MIXED);
    await pinFirst();
    const reversed = sheet(...MIXED.split('\n').slice(1).reverse());
    const rows = await plan(core, 'b.csv', reversed);
    expect(rows.filter(isTickedAtFirst)).toEqual([]);
  });

  test('adds nothing on a device that got the first import by sync', async () => {
    await importFile(core, 'a.csv', MIXED);
    await pinFirst();
    const other = await openTestCore();
    const records = await recordsWhere(core.journal, clause('TRUE'));
    await other.journal.write(writer => writer.store(records));
    const rows = await plan(other, 'a.csv', MIXED);
    expect(rows.filter(isTickedAtFirst)).toEqual([]);
  });

  test('identical meals are all kept, and a grown file adds only its new rows', async () => {
    const coffee = `Tasca,Coffee,4,,2025-05-23,${AT_TASCA},,`;
    await importFile(core, 'a.csv', sheet(coffee, coffee));
    await importFile(core, 'a.csv', sheet(coffee, coffee, coffee));
    expect((await contents(core)).entries).toHaveLength(3);
  });

  test('a saved place is reused only under its own name', async () => {
    await logDish(core);
    await importFile(
      core,
      'a.csv',
      sheet(`TASCA,Soup,3,,,${AT_TASCA},,`, `Next Door,Tart,3,,,${AT_TASCA},,`),
    );
    const { entries } = await contents(core);
    expect(entries.map(entry => entry.at)).toEqual([
      'Tasca',
      'Tasca',
      'Next Door',
    ]);
  });

  test('one list in two formats is one set of places', async () => {
    await importFile(core, 'mapstr.geojson');
    const rows = await plan(core, 'mapstr.csv');
    expect(rows.map(row => row.outcome)).toEqual(['duplicate', 'duplicate']);
  });

  test('notes that are full stay whole, and the place is reported', async () => {
    const notes = 'x'.repeat(2000);
    await saveWish(core, pinChoice(LISBON, 'Tasca'), {
      notes,
      tagNames: [],
    });
    const result = await importFile(
      core,
      'a.csv',
      sheet(`Tasca,,,,,${AT_TASCA},More,`),
    );
    expect(result.cutNotes).toEqual(['Tasca']);
    expect((await contents(core)).places).toMatchObject([{ notes }]);
  });
});

describe('a row that needs a pin', () => {
  beforeEach(() => importFile(core, 'a.csv', MIXED));

  test('is pinned once for all its visits, and for later ones', async () => {
    expect(await listWaitingPlaces(core.journal, 10)).toMatchObject([
      { row: { name: 'Lost' }, rowCount: 2 },
    ]);
    await pinFirst();
    await importFile(core, 'b.csv', sheet('Lost,Tart,5,,2025-06-01,,,,'));
    const { entries } = await contents(core);
    expect(entries.filter(entry => entry.at === 'Lost')).toHaveLength(3);
    expect(await listWaitingPlaces(core.journal, 10)).toEqual([]);
  });

  test('can be discarded', async () => {
    const [{ placeKey }] = await listWaitingPlaces(core.journal, 10);
    await discardWaitingPlace(core.journal, placeKey);
    expect(await listImports(core.journal)).toMatchObject([
      { entries: 2, waiting: 0 },
    ]);
  });
});

describe('undo', () => {
  test('takes back everything, pinned rows too, and allows importing again', async () => {
    const { importId } = await importFile(core, 'a.csv', MIXED);
    const imported = await contents(core);
    await pinFirst();
    await undoImport(core, importId);
    expect(await contents(core)).toEqual(NOTHING);
    expect(await listImports(core.journal)).toEqual([]);

    const again = await importFile(core, 'a.csv', MIXED);
    expect(await contents(core)).toEqual(imported);
    await undoImport(core, again.importId);
    expect(await contents(core)).toEqual(NOTHING);
  });

  test('leaves what was there before as it was', async () => {
    await saveWish(core, pinChoice(LISBON, 'Tasca'), {
      notes: 'Mine',
      tagNames: ['Old'],
    });
    await logDish(core, {
      place: pinChoice({ lat: 38.7202, lng: -9.13571 }, 'Ramiro'),
    });
    const before = await contents(core);
    const { importId } = await importFile(
      core,
      'a.csv',
      sheet(
        `Tasca,,,,,${AT_TASCA},"Mine\n\nTheirs",old;new`,
        'Ramiro,,,,,38.7202,-9.13571,Go back,',
      ),
    );
    expect((await contents(core)).places).toMatchObject([
      { notes: 'Go back' },
      { notes: 'Mine\n\nTheirs', tags: ['new', 'Old'] },
    ]);
    await undoImport(core, importId);
    expect(await contents(core)).toEqual(before);
  });

  test('spares what the user has changed since', async () => {
    const rows = await plan(core, 'a.csv', MIXED);
    const { importId } = await importFile(core, 'a.csv', MIXED);
    await edit('entry', rows[0].key, { rating: 2 });
    await edit('place', rows[2].place.id, { notes: 'Friday' });
    await undoImport(core, importId);
    expect(await contents(core)).toMatchObject({
      entries: [{ dish: 'Prawns', rating: 2, tags: ['Seafood'] }],
      places: [
        { name: 'O Trevo', notes: 'Friday', wantToTry: true },
        { name: 'Ramiro' },
      ],
    });
  });

  test('of one list keeps what another list shares with it', async () => {
    const first = await importFile(
      core,
      'a.csv',
      sheet(`Tasca,,,,,${AT_TASCA},"Both\n\nA",both;a`),
    );
    const second = await importFile(
      core,
      'b.csv',
      sheet(`Tasca,,,,,${AT_TASCA},"Both\n\nB",both;b`),
    );
    await undoImport(core, first.importId);
    expect((await contents(core)).places).toMatchObject([
      { wantToTry: true, notes: 'Both\n\nB', tags: ['b', 'both'] },
    ]);
    await undoImport(core, second.importId);
    expect(await contents(core)).toEqual(NOTHING);
  });
});
