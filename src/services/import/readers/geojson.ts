import type { ImportSource, SourceRow } from '@/types/imports';
import { ExplainedError } from '@/utils/errors';
import { mapPaced, type Pace } from '@/utils/pace';
import { checkRowCount, UnknownFileError } from '../refusals';
import { googleRow, isGooglePlace } from './googlePlaces';
import { arrayOf, type JsonObject, objectOf, textOf } from './json';
import { htmlToText } from './markup';
import { type Properties, rowsFromProperties } from './properties';

function featuresOf(text: string): JsonObject[] {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch {
    throw new ExplainedError(
      'This file isn’t valid JSON. It may have been cut short or edited, so export it again.',
    );
  }
  const { features } = objectOf(root);
  if (Array.isArray(features)) {
    return features.map(objectOf);
  }
  const bare = [root].flat().map(objectOf);
  if (!bare.length || !bare.every(item => 'geometry' in item)) {
    throw new UnknownFileError();
  }
  return bare;
}

/** A list becomes one cell, and an object lends its own properties, such as OpenStreetMap's tags. */
function flattened(properties: JsonObject): Properties {
  const flat: Properties = new Map();
  const add = (name: string, text: string) =>
    text && !flat.has(name) && flat.set(name, text);
  const entries = Object.entries(properties);
  for (const [name, value] of entries) {
    const items = [value].flat().map(item => {
      const { name: label, value: html } = objectOf(item);
      return textOf(Array.isArray(value) ? (label ?? item) : (html ?? item));
    });
    const text =
      items.join(';') +
      (/^tags$/i.test(name) && Array.isArray(value) ? ';' : '');
    add(name, /^description$/i.test(name) ? htmlToText(text) : text);
  }
  entries
    .filter(([, value]) => !Array.isArray(value))
    .flatMap(([, value]) => Object.entries(objectOf(value)))
    .forEach(([name, value]) => add(name, textOf(value)));
  return flat;
}

/** Going by the shape of the coordinates forgives a misspelt `type`. */
function withGeometry(row: SourceRow, feature?: JsonObject): SourceRow {
  const geometry = objectOf(feature?.geometry);
  const shapes = [geometry, ...arrayOf(geometry.geometries)]
    .map(part => arrayOf(objectOf(part).coordinates))
    .map(shape => (shape.length === 1 ? arrayOf(shape[0]) : shape))
    .filter(shape => shape.length);
  const [lng, lat] = shapes.find(([first]) => !Array.isArray(first)) ?? [];
  if (lng === undefined && shapes.length) {
    return { ...row, skipped: 'A route or an area, not a place' };
  }
  return lat || lng
    ? { ...row, cells: { ...row.cells, lat: textOf(lat), lng: textOf(lng) } }
    : row;
}

async function readProperties(
  all: JsonObject[],
  pace: Pace,
): Promise<ImportSource> {
  if (all.some(isGooglePlace)) {
    const rows = await mapPaced(all, pace, googleRow);
    const isRated = rows.some(row => row.cells.rating);
    const format = isRated ? 'Google reviews' : 'Google saved places';
    return { format, rows, notices: [] };
  }
  if (all.some(place => 'wantToTry' in place && 'entries' in place)) {
    const records = await mapPaced(all, pace, place =>
      flattened({ ...place, rating: null }),
    );
    return {
      format: 'Spoonmark places',
      rows: rowsFromProperties(records).rows,
      notices: [
        'Its ratings are averages, so they are left out. Import entries.csv for the meals.',
      ],
    };
  }
  const isMapstr = all.some(place => 'userComment' in place);
  return {
    format: isMapstr ? 'Mapstr' : 'GeoJSON',
    ...rowsFromProperties(await mapPaced(all, pace, flattened)),
  };
}

export async function readGeoJson(
  text: string,
  pace: Pace,
): Promise<ImportSource> {
  const features = featuresOf(text);
  checkRowCount(features.length);
  const source = await readProperties(
    features.map(feature => objectOf(feature.properties)),
    pace,
  );
  return {
    ...source,
    rows: source.rows.map((row, index) => withGeometry(row, features[index])),
  };
}
