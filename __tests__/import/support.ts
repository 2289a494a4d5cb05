import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { findEntry } from '@/db/entries';
import { selectPlaces } from '@/db/places/places';
import { liveRecords, readRecord } from '@/db/records';
import { clause } from '@/db/sql';
import { listTags, tagsOfPlace } from '@/db/tags';
import { selectTips, tagsOfTips } from '@/db/tips';
import { readImportFile, readImportText } from '@/services/import/readFile';
import { runImport } from '@/services/import/runImport';
import { createGazetteer } from '@/services/venues/gazetteer';
import { createNodeBundle } from '../../dev/node/files';
import { planSource, previewSource } from '../../scripts/import/previewFile';
import { openTestCore } from '../support/core';

/** In place of a file's name, for text that is pasted. */
export const PASTED = 'Pasted list';

export const fixture = name => readFileSync(join(__dirname, 'fixtures', name));

/** A file as the picker hands it over. With no content it is the fixture of that name. */
export async function picked(core, name, content = fixture(name)) {
  const { files, newId } = core.device;
  const uri = `${files.cacheFolder}/${newId()}`;
  await files.writeBytes(uri, Buffer.from(content));
  return { uri, name: name.split('/').pop(), size: content.length };
}

export const read = async (core, name, content) =>
  name === PASTED
    ? readImportText(content)
    : readImportFile(core, await picked(core, name, content));

export const preview = async (core, name, content, answers) =>
  (await previewSource(core, await read(core, name, content), answers)).items;

export const plan = async (core, name, content, answers) =>
  (await planSource(core, await read(core, name, content), answers)).plan;

export const outcomes = async (...args) =>
  (await plan(...args)).map(row => row.outcome);

export const choicesOf = changes => ({
  ticks: new Map(),
  places: new Map(),
  dish: '',
  day: '2026-01-15',
  ...changes,
});

/** Imports a file as someone who accepts the review does, and gives the import's id. */
export async function importFile(core, name, content, answers, job) {
  core.device.clock.advance?.(1000);
  const rows = await plan(core, name, content, answers);
  return runImport(
    core,
    { fileName: name, plan: rows, choices: choicesOf(answers) },
    job,
  );
}

/** A person's edit, a second later. */
export async function edit(core, type, id, changes) {
  core.device.clock.advance(1000);
  const record = await readRecord(core.journal, type, id);
  await core.journal.write(writer =>
    writer.save(id, [{ ...record, ...changes }]),
  );
}

export const idOf = async ({ journal }, name) =>
  (
    await journal.column(
      `SELECT id FROM entries WHERE dishName = ? UNION ALL SELECT id FROM places WHERE name = ?
       UNION ALL SELECT id FROM tips WHERE name = ?`,
      [name, name, name],
    )
  )[0];

export const zipOf = files =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, text]) => [
        path,
        new Uint8Array(Buffer.from(text)),
      ]),
    ),
  );

/** All that the user can see of the journal, without ids or stamps. */
export async function contents({ journal }) {
  const ids = await journal.column(
    'SELECT id FROM entries ORDER BY dishName, eatenAt, id',
  );
  const entries = await Promise.all(ids.map(id => findEntry(journal, id)));
  const places = await selectPlaces(journal, clause('TRUE'));
  const names = tags => tags.map(tag => tag.name);
  return {
    entries: entries.map(entry => ({
      dish: entry.dishName,
      at: entry.place.name,
      rating: entry.rating,
      eatenAt: new Date(entry.eatenAt).toISOString(),
      utcOffset: entry.utcOffset,
      price: [entry.priceAmount, entry.currency],
      calories: entry.caloriesEstimate,
      notes: entry.notes,
      tags: names(entry.tags),
      people: names(entry.people),
    })),
    places: await Promise.all(
      places.map(async ({ id, name, lat, lng, notes, wantToTry }) => ({
        name,
        lat,
        lng,
        notes,
        wantToTry,
        tags: names(await tagsOfPlace(journal, id)),
      })),
    ),
    tips: await Promise.all(
      (await selectTips(journal, clause('TRUE')))
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(async ({ id, name, town, notes }) => ({
          name,
          town,
          notes,
          tags: names(await tagsOfTips(journal, [id])),
          meals: (await liveRecords(journal, 'waitingMeal', 'ownerId', [id]))
            .map(meal => meal.dishName)
            .sort(),
        })),
    ),
    tags: names(await listTags(journal)).sort(),
  };
}

export const NOTHING = { entries: [], places: [], tips: [], tags: [] };

const gazetteer = createGazetteer(createNodeBundle());

/** With the real towns of the world, and only these venues. */
export const openWithVenues = venues =>
  openTestCore({ gazetteer, placeSearch: { text: async () => venues } });
