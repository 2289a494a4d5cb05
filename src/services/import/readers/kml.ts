import type { Cells, ImportSource, SourceRow } from '@/types/imports';
import { mapPaced, stretch } from '@/utils/pace';
import { googleRow, isGooglePlace } from './googlePlaces';
import { htmlToText } from './html';
import type { JsonObject } from './jsonValues';
import { createPropertyTable, flattened } from './properties';
import { sheetPart, sourceOf } from './source';
import type { TextFile } from './text';
import {
  childOf,
  descendants,
  eachElement,
  textAt,
  type XmlElement,
} from './xml';

const SHAPES = ['linestring', 'linearring', 'polygon', 'track', 'model'];
const STOCK_LIST_NAME =
  /^(?:untitled (?:layer|map|folder|project)|my places|temporary places|bookmarks|waypoints)$|\.km[lz]$/i;
const LINK_NOTICE =
  'It links to an online map, which Spoonmark never opens. Export the map without “Keep data up to date”.';

/** The map and the layers that hold a placemark, outermost first. */
function listNames(innermost: XmlElement | undefined): string[] {
  const names: string[] = [];
  for (let list = innermost; list; list = list.parent) {
    if (list.text) {
      names.unshift(list.text);
    }
  }
  return names;
}

/** Converters from GeoJSON write a nested property as JSON text. */
function dataValue(text: string): unknown {
  try {
    return text.startsWith('{') ? JSON.parse(text) : htmlToText(text);
  } catch {
    return text;
  }
}

const extendedData = (placemark: XmlElement): JsonObject =>
  Object.fromEntries(
    descendants(childOf(placemark, 'extendeddata'), ['data', 'simpledata']).map(
      item => [
        item.attributes.name ?? '',
        dataValue(textAt(item, 'value') || textAt(item)),
      ],
    ),
  );

function positionOf(text: string): Cells {
  const [lng, lat, ...height] = text.split(',');
  // Four whole numbers mean decimal commas, where no split can be trusted.
  return height.length > 1 && !text.includes('.')
    ? { position: text }
    : { lat, lng };
}

/** Organic Maps keeps a place's real name and kind in the extended data. */
function placemarkFacts(placemark: XmlElement) {
  const extras = childOf(placemark, 'extendeddata');
  const [point] = descendants(placemark, ['point']);
  const coordinates = textAt(point, 'coordinates');
  return {
    label: textAt(placemark, 'name'),
    realName: textAt(
      childOf(extras, 'name')?.children.find(
        name => name.attributes.code === 'default',
      ),
    ),
    description: htmlToText(textAt(placemark, 'description')),
    address: textAt(placemark, 'address'),
    kind: textAt(extras, 'featuretypes', 'value'),
    savedDate:
      textAt(placemark, 'timestamp', 'when') ||
      textAt(placemark, 'timespan', 'begin'),
    coordinates,
    isShape: !coordinates && descendants(placemark, SHAPES).length > 0,
    list: placemark.parent,
  };
}

type Placemark = ReturnType<typeof placemarkFacts>;

/** Fills out the row that a placemark's extended data gave. */
function addPlacemark(row: SourceRow, placemark: Placemark): SourceRow {
  const { realName, description, coordinates } = placemark;
  const { cells } = row;
  const label = placemark.label || cells.name;
  const notes = [
    description,
    !description.includes(cells.notes ?? '') && cells.notes,
    label && realName !== label && realName,
  ];
  Object.assign(cells, coordinates && positionOf(coordinates), {
    name: label || realName,
    address: placemark.address || cells.address,
    category:
      placemark.kind.replace(/^(?:amenity|shop)-/, '') || cells.category,
    savedDate: cells.savedDate || placemark.savedDate,
    notes: notes.filter(Boolean).join('\n'),
  });
  row.tags = listNames(placemark.list).concat(row.tags);
  if (placemark.isShape) {
    row.skipped = 'A route or an area, not a place';
  }
  return row;
}

export async function readKml(file: TextFile): Promise<ImportSource> {
  const placemarks: Placemark[] = [];
  const fromGoogle = new Map<number, SourceRow>();
  const table = createPropertyTable(file);
  const notices = new Set<string>();
  await eachElement(
    file,
    {
      placemark(placemark) {
        const data = extendedData(placemark);
        const isGoogle = isGooglePlace(data);
        if (isGoogle) {
          fromGoogle.set(placemarks.length, googleRow(data));
        }
        table.add(flattened(isGoogle ? {} : data));
        placemarks.push(placemarkFacts(placemark));
      },
      // Outside a placemark, a name is its map's or layer's.
      name({ parent, text }) {
        if (parent && !STOCK_LIST_NAME.test(text.trim())) {
          parent.text ||= text.trim().replace(/\.(?:csv|xlsx)$/i, '');
        }
      },
      href({ parent, text }) {
        if (parent?.parent?.name === 'networklink' && text.includes('://')) {
          notices.add(LINK_NOTICE);
        }
      },
    },
    SHAPES,
  );
  const pace = stretch(file.pace, 1, 1);
  const data = await table.finish();
  const fromData = sheetPart(data.sheet).rows;
  const rows = await mapPaced(placemarks, pace, (placemark, index) => {
    const given = fromGoogle.get(index) ?? fromData.at(index);
    const row = addPlacemark(given ?? { cells: {}, tags: [] }, placemark);
    listNames(placemark.list).forEach(name => file.tally(name.length, 0));
    return row;
  });
  return sourceOf('KML', {
    parts: [{ name: file.name, rows }],
    notices: [...data.notices, ...notices],
  });
}
