import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findEntry } from '@/db/entries';
import { selectPlaces } from '@/db/places';
import { clause } from '@/db/sql';
import { listTags, tagsOfPlace } from '@/db/tags';
import { isTickedAtFirst } from '@/rules/import/review';
import { runImport } from '@/services/import/runImport';
import { planFile, previewFile } from '../../scripts/import/previewFile';

export const fixture = name => readFileSync(join(__dirname, 'fixtures', name));

/** A file as the picker hands it over. With no content it is the fixture of that name. */
export async function picked(core, name, content = fixture(name)) {
  const { files, newId } = core.device;
  const uri = `${files.cacheFolder}/${newId()}`;
  await files.writeBytes(uri, Buffer.from(content));
  return { uri, name, size: content.length };
}

export const preview = async (core, name, content, answers) =>
  (await previewFile(core, await picked(core, name, content), answers)).items;

export const plan = async (core, name, content, answers) =>
  (await planFile(core, await picked(core, name, content), answers)).plan;

/** Imports a file as someone who accepts the review does. */
export async function importFile(core, name, content, answers, job) {
  const rows = await plan(core, name, content, answers);
  return runImport(
    core,
    {
      fileName: name,
      rows: rows.filter(isTickedAtFirst),
      standIns: { dish: 'Meal', day: '2026-01-15' },
    },
    job,
  );
}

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
    tags: names(await listTags(journal)).sort(),
  };
}

export const NOTHING = { entries: [], places: [], tags: [] };
