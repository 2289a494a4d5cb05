import { unitVector } from '@/rules/geo';
import { toGrid } from '@/rules/map/mercator';
import { PLACE } from '@/rules/records/place';
import { placeSearchText } from '@/rules/searchText';
import { fieldColumns } from '../recordColumns';
import { liveRecords } from '../records';
import { LIST, listOf, runForRows } from '../sql';
import { storedRedirects } from './redirects';
import type { View } from './stale';

export const PLACE_COLUMNS = fieldColumns('place', ['mergedInto']);

const OWN_COLUMNS = [
  ...PLACE_COLUMNS.names,
  ...['x', 'y', 'z', 'mapX', 'mapY', 'searchText', 'worthKeeping'],
];

const UPSERT = `
  INSERT INTO places (id, emptySince, ${OWN_COLUMNS}) VALUES ? ON CONFLICT DO UPDATE
  SET (${OWN_COLUMNS}) = (${OWN_COLUMNS.map(name => `excluded.${name}`)})`;

export const PLACES: View = {
  schema: [
    // x, y and z are a unit vector and mapX and mapY a Mercator position, because
    // SQLite on phones has no trigonometry. placeSummaries.ts fills the last six.
    `CREATE TABLE places (
      id TEXT PRIMARY KEY,
      ${PLACE_COLUMNS.declarations},
      x REAL NOT NULL,
      y REAL NOT NULL,
      z REAL NOT NULL,
      mapX INTEGER NOT NULL,
      mapY INTEGER NOT NULL,
      searchText TEXT NOT NULL,
      worthKeeping INTEGER NOT NULL,
      entryCount INTEGER NOT NULL DEFAULT 0,
      visitCount INTEGER NOT NULL DEFAULT 0,
      ratingSum INTEGER NOT NULL DEFAULT 0,
      bestRating INTEGER,
      lastEatenAt INTEGER,
      emptySince INTEGER
    ) STRICT`,
    // Holds all that clustering and the heat map read.
    `CREATE INDEX places_by_position
      ON places (lat, lng, mapX, mapY, entryCount, ratingSum, wantToTry)`,
    'CREATE INDEX places_by_venue ON places (externalId) WHERE externalId IS NOT NULL',
    'CREATE INDEX places_by_visits ON places (visitCount, lastEatenAt)',
  ],

  async refresh(db, { changed }, now) {
    if (!changed.place.size) {
      return;
    }
    const redirects = await storedRedirects(db);
    const unmerged = [...changed.place].filter(id => !redirects.has(id));
    const places = await liveRecords(db, 'place', 'id', unmerged);
    await runForRows(
      db,
      UPSERT,
      places.map(place => [
        place.id,
        now,
        ...PLACE_COLUMNS.toRow(place),
        ...unitVector(place),
        ...toGrid(place),
        placeSearchText(place),
        Number(PLACE.worthKeeping?.(place)),
      ]),
    );
    const gone = new Set(changed.place);
    places.forEach(place => gone.delete(place.id));
    if (gone.size) {
      await db.run(`DELETE FROM places WHERE id IN ${LIST}`, [listOf(gone)]);
    }
  },
};
