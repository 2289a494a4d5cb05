import type { Cells, ImportSource, SourceRow } from '@/types/imports';
import { mapPaced, type Pace, stretch } from '@/utils/pace';
import { checkRowCount } from '../refusals';
import {
  childOf,
  descendants,
  htmlToText,
  parseXml,
  textAt,
  type XmlElement,
} from './markup';
import { type Properties, rowsFromProperties } from './properties';

const SHAPES = ['linestring', 'linearring', 'polygon', 'track', 'model'];
const STOCK_LIST_NAME =
  /^(?:untitled (?:layer|map|folder|project)|my places|temporary places|bookmarks|waypoints)$|\.km[lz]$/i;

/** The map and the layers that hold a placemark, outermost first. */
function listNames(placemark: XmlElement): string[] {
  const names: string[] = [];
  for (let list = placemark.parent; list; list = list.parent) {
    names.unshift(textAt(list, 'name'));
  }
  return names
    .filter(name => !STOCK_LIST_NAME.test(name))
    .map(name => name.replace(/\.(?:csv|xlsx)$/i, ''));
}

function extendedData(placemark: XmlElement): Properties {
  const data = childOf(placemark, 'extendeddata');
  return new Map(
    descendants(data, 'data', 'simpledata').map(item => [
      item.attributes.name ?? '',
      htmlToText(textAt(item, 'value') || textAt(item)),
    ]),
  );
}

function positionOf(point: XmlElement | undefined): Cells {
  const text = textAt(point, 'coordinates');
  const [lng, lat, ...height] = text.split(',');
  // Four whole numbers mean decimal commas, where no split can be trusted.
  return height.length > 1 && !text.includes('.')
    ? { position: text }
    : { lat, lng };
}

/** `data` is what its extended data gave. Organic Maps keeps a place's real name and kind there. */
function placemarkRow(placemark: XmlElement, data?: SourceRow): SourceRow {
  const extras = childOf(placemark, 'extendeddata');
  const label = textAt(placemark, 'name') || data?.cells.name;
  const realName = textAt(
    childOf(extras, 'name')?.children.find(
      name => name.attributes.code === 'default',
    ),
  );
  const description = htmlToText(textAt(placemark, 'description'));
  const notes = data?.cells.notes ?? '';
  const [point] = descendants(placemark, 'point');
  const isShape =
    !textAt(point, 'coordinates') && descendants(placemark, ...SHAPES).length;
  return {
    cells: {
      ...data?.cells,
      ...(point && positionOf(point)),
      name: label || realName,
      address: textAt(placemark, 'address') || data?.cells.address,
      category:
        textAt(extras, 'featuretypes', 'value').replace(
          /^(?:amenity|shop)-/,
          '',
        ) || data?.cells.category,
      date:
        data?.cells.date ||
        textAt(placemark, 'timestamp', 'when') ||
        textAt(placemark, 'timespan', 'begin'),
      notes: [
        description,
        !description.includes(notes) && notes,
        label && realName !== label && realName,
      ]
        .filter(Boolean)
        .join('\n'),
    },
    tags: [...listNames(placemark), ...(data?.tags ?? [])],
    skipped: isShape ? 'A route or an area, not a place' : undefined,
  };
}

export async function readKml(text: string, pace: Pace): Promise<ImportSource> {
  const root = await parseXml(text, stretch(pace, 0, 0.6));
  const placemarks = descendants(root, 'placemark');
  checkRowCount(placemarks.length);
  const data = rowsFromProperties(
    await mapPaced(placemarks, stretch(pace, 0.6, 0.7), extendedData),
  );
  const linksOut = descendants(root, 'networklink')
    .flatMap(link => descendants(link, 'href'))
    .some(href => href.text.includes('://'));
  return {
    format: 'KML',
    rows: await mapPaced(
      placemarks,
      stretch(pace, 0.7, 1),
      (placemark, index) => placemarkRow(placemark, data.rows[index]),
    ),
    notices: [
      ...data.notices,
      ...(linksOut
        ? [
            'It links to an online map, which Spoonmark never opens. Export the map without “Keep data up to date”.',
          ]
        : []),
    ],
  };
}
