import type { ImportSource, SourceRow } from '@/types/imports';
import { stretch } from '@/utils/pace';
import { UnknownFileError } from '../refusals';
import { googleRow, isGooglePlace } from './googlePlaces';
import { eachItem } from './jsonItems';
import { arrayOf, type JsonObject, objectOf, textOf } from './jsonValues';
import { createPropertyTable, flattened } from './properties';
import { mapRows, sheetPart, sourceOf } from './source';
import type { TextFile } from './text';

interface Collector {
  add(item: JsonObject): void;
  finish(): Promise<ImportSource>;
}

const OWN_PLACES = 'Spoonmark places';
const AVERAGES_NOTICE =
  'Its ratings are averages, so they are left out. Import entries.csv for the meals.';

/** Going by the shape of the coordinates forgives a misspelt `type`. */
function positionOf(feature: JsonObject) {
  const geometry = objectOf(feature.geometry);
  const shapes = [geometry, ...arrayOf(geometry.geometries)]
    .map(part => arrayOf(objectOf(part).coordinates))
    .map(shape => (shape.length === 1 ? arrayOf(shape[0]) : shape))
    .filter(shape => shape.length);
  const [lng, lat] = shapes.find(([first]) => !Array.isArray(first)) ?? [];
  if (lng === undefined && shapes.length) {
    return 'shape';
  }
  return lat || lng ? { lat: textOf(lat), lng: textOf(lng) } : null;
}

function formatOf(place: JsonObject): string | null {
  if ('wantToTry' in place && 'entries' in place) {
    return OWN_PLACES;
  }
  return 'userComment' in place ? 'Mapstr' : null;
}

function collectFeatures(file: TextFile): Collector {
  const table = createPropertyTable(file);
  const positions: ReturnType<typeof positionOf>[] = [];
  const fromGoogle = new Map<number, SourceRow>();
  let format = 'GeoJSON';
  let isRated = false;
  return {
    add(feature) {
      const place = objectOf(feature.properties);
      if (fromGoogle.size || isGooglePlace(place)) {
        const row = googleRow(place);
        fromGoogle.set(positions.length, row);
        isRated ||= !!row.cells.rating;
        format = isRated ? 'Google reviews' : 'Google saved places';
        table.add(new Map());
      } else {
        format = formatOf(place) ?? format;
        const isOwn = format === OWN_PLACES;
        table.add(flattened(isOwn ? { ...place, rating: null } : place));
      }
      positions.push(positionOf(feature));
    },

    async finish() {
      const pace = stretch(file.pace, 1, 1);
      const { sheet, notices } = await table.finish();
      const rows = await mapRows(sheetPart(sheet), pace, (given, index) => {
        const row = fromGoogle.get(index) ?? given;
        const position = positions[index];
        if (position === 'shape') {
          return { ...row, skipped: 'A route or an area, not a place' };
        }
        Object.assign(row.cells, position);
        return row;
      });
      return sourceOf(format, {
        parts: [{ name: file.name, rows }],
        notices: format === OWN_PLACES ? [AVERAGES_NOTICE] : notices,
      });
    },
  };
}

function collectRecords(file: TextFile): Collector {
  const table = createPropertyTable(file, { keepsAll: true });
  return {
    add(record) {
      const properties = flattened(record, { withParents: true });
      if (properties.size) {
        table.add(properties);
      }
    },
    async finish() {
      const { sheet, notices } = await table.finish();
      if (!sheet.headers.length) {
        throw new UnknownFileError();
      }
      return sourceOf('JSON', { sheets: [sheet], notices });
    },
  };
}

/** GeoJSON, Google's included, or a list of records, which is a table like any other. */
export async function readJson(file: TextFile): Promise<ImportSource> {
  let collector = file.opening.startsWith('[') ? null : collectFeatures(file);
  await eachItem(file, value => {
    const item = objectOf(value);
    const isFeature = 'geometry' in item && !('name' in item);
    collector ??= (isFeature ? collectFeatures : collectRecords)(file);
    collector.add(Array.isArray(item) ? {} : item);
  });
  return (collector ?? collectRecords(file)).finish();
}
