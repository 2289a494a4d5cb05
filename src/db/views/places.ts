import { unitVector } from '@/rules/geo';
import { toGrid } from '@/rules/map/mercator';
import { areaOf } from '@/rules/places/placeArea';
import { FAVOURITE_MEAN } from '@/rules/rating';
import { PLACE } from '@/rules/records/place';
import { placeSearchText } from '@/rules/search/searchText';
import { tipKey } from '@/rules/tips/tips';
import { areaNames } from '@/rules/venues/areaNames';
import type { JournalRecord } from '@/types/records';
import type { Spot } from '@/types/venues';
import { overlaid } from '@/utils/collections';
import { foldText } from '@/utils/fold';
import { fieldColumns } from '../recordColumns';
import { liveRecords } from '../records';
import { LIST, listOf, runForRows } from '../sql';
import { storedRedirects } from './redirects';
import { countWords, type StaleSet, type View } from './stale';

export const PLACE_COLUMNS = fieldColumns('place', ['mergedInto']);

export const STANDING = { offTheMap: 0, wish: 1, been: 2 };

/** SQL for a place's `STANDING`. `row` is what goes before its columns' names. */
export const standingSql = (row = '') =>
  `iif(${row}entryCount, ${STANDING.been}, ${row}wantToTry)`;

/** Hearted, or with a mean that shows as the favourite's or more. */
export const FAVOURITE = `isFavorite OR entryCount > 0 AND 20 * ratingSum >= ${20 * FAVOURITE_MEAN - 1} * entryCount`;

export const ON_WATCH = `NOT closed AND NOT isHome AND (${FAVOURITE})`;

export const LATEST = 'coalesce(lastEatenAt, createdAt)';

const OWN_COLUMNS = [
  ...PLACE_COLUMNS.names,
  ...['x', 'y', 'z', 'mapX', 'mapY', 'nameKey', 'searchText', 'worthKeeping'],
  ...[
    'metro',
    'district',
    'borough',
    'areaText',
    'foundTown',
    'townBasis',
    'townEdition',
  ],
];

const UPSERT = `
  INSERT INTO places (id, emptySince, ${OWN_COLUMNS}) VALUES ? ON CONFLICT DO UPDATE
  SET (${OWN_COLUMNS}) = (${OWN_COLUMNS.map(name => `excluded.${name}`)})`;

/** All that a town is worked out from. While it stays the same, so does the town that db/towns.ts put in the row. */
const townBasis = ({ lat, lng, externalId, address }: Spot): string =>
  JSON.stringify([lat, lng, externalId, address]);

interface TownColumns {
  id: string;
  areaText: string;
  foundTown: string | null;
  townBasis: string;
  townEdition: string;
}

function rowOf(
  place: JournalRecord<'place'>,
  before: TownColumns | undefined,
  stale: StaleSet,
) {
  const basis = townBasis(place);
  const { foundTown = null, townEdition = '' } =
    before?.townBasis === basis ? before : {};
  const area = areaOf(place, JSON.parse(foundTown ?? 'null'));
  const names = areaNames(area);
  const areaText = foldText(names.join('\n'));
  if (before?.areaText !== areaText) {
    countWords(stale, 'place', place.id, before?.areaText, -1);
    countWords(stale, 'place', place.id, areaText, 1);
    if (before) {
      stale.reworded.place.add(place.id);
    }
  }
  return [
    ...PLACE_COLUMNS.toRow(overlaid(place, area)),
    ...unitVector(place),
    ...toGrid(place),
    tipKey(place.name),
    placeSearchText(place, names),
    Number(PLACE.worthKeeping?.(place)),
    ...[area.metro, area.district, area.borough, areaText],
    ...[foundTown, basis, townEdition],
  ];
}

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
      nameKey TEXT NOT NULL,
      searchText TEXT NOT NULL,
      worthKeeping INTEGER NOT NULL,
      metro TEXT,
      district TEXT,
      borough TEXT,
      areaText TEXT NOT NULL,
      foundTown TEXT,
      townBasis TEXT NOT NULL,
      townEdition TEXT NOT NULL,
      entryCount INTEGER NOT NULL DEFAULT 0,
      visitCount INTEGER NOT NULL DEFAULT 0,
      ratingSum INTEGER NOT NULL DEFAULT 0,
      bestRating INTEGER,
      lastEatenAt INTEGER,
      emptySince INTEGER
    ) STRICT`,
    // Holds all that clustering and the heat map read.
    `CREATE INDEX places_by_position
      ON places (lat, lng, mapX, mapY, entryCount, visitCount, ratingSum, wantToTry, isFavorite)`,
    // Holds all that the lists count, sort and search by.
    `CREATE INDEX places_by_city ON places (${standingSql()}, metro, countryCode, round(lat), round(lng),
      ${LATEST} DESC, lat, lng, mapX, mapY, entryCount, wantToTry, isFavorite, closed, ratingSum,
      lastEatenAt, createdAt, searchText, id)`,
    `CREATE INDEX watch_places ON places (x, y, z, id) WHERE ${ON_WATCH}`,
    `CREATE INDEX unvisited_places ON places (visitCount, name, entryCount, worthKeeping, searchText, id)
      WHERE visitCount = 0`,
    'CREATE INDEX private_places ON places (id, isHome) WHERE isHome OR externalId IS NULL',
    `CREATE INDEX places_by_cuisine ON places (cuisine, entryCount, ratingSum, wantToTry)
      WHERE cuisine IS NOT NULL`,
    'CREATE INDEX places_by_name ON places (nameKey)',
    'CREATE INDEX places_by_venue ON places (externalId) WHERE externalId IS NOT NULL',
    'CREATE INDEX places_by_town_edition ON places (townEdition)',
    'CREATE INDEX places_by_visits ON places (visitCount, lastEatenAt)',
  ],

  async refresh(db, stale, now) {
    const { changed } = stale;
    if (!changed.place.size) {
      return;
    }
    const redirects = await storedRedirects(db);
    const unmerged = [...changed.place].filter(id => !redirects.has(id));
    const places = await liveRecords(db, 'place', 'id', unmerged);
    const rows = await db.all<TownColumns>(
      `SELECT id, areaText, foundTown, townBasis, townEdition FROM places WHERE id IN ${LIST}`,
      [listOf(changed.place)],
    );
    const before = new Map(rows.map(row => [row.id, row]));
    await runForRows(
      db,
      UPSERT,
      places.map(place => [
        place.id,
        now,
        ...rowOf(place, before.get(place.id), stale),
      ]),
    );
    const gone = new Set(changed.place);
    places.forEach(place => gone.delete(place.id));
    gone.forEach(id =>
      countWords(stale, 'place', id, before.get(id)?.areaText, -1),
    );
    if (gone.size) {
      await db.run(`DELETE FROM places WHERE id IN ${LIST}`, [listOf(gone)]);
    }
  },
};
