import { wrapLongitude } from '@/rules/geo';
import { VENUE_CATEGORIES } from '@/rules/venues/venueCategory';
import type { Point } from '@/types/geo';
import { dataBlocks } from './pbfBlocks';
import {
  type ElementHandlers,
  type Members,
  readElements,
  type TagLookup,
} from './pbfElements';
import type { SourceListener, SourceVenue } from './venueRow';

const PASSES = 3;

/** The best to show first. */
const OTHER_NAMES = [
  'name:en',
  'int_name',
  'brand:en',
  'name:ja-Latn',
  'name:ja_rm',
  'name:ko-Latn',
  'name:ko_rm',
  'name:zh-Latn-pinyin',
  'name:zh_pinyin',
  'name:sr-Latn',
  'name:th-Latn',
  'brand',
];

type Details = Omit<SourceVenue, keyof Point>;

const joined = (parts: (string | undefined)[], joint: string) =>
  parts.filter(Boolean).join(joint);

function venueDetails(kind: string, id: number, tag: TagLookup) {
  const name = tag('name');
  const category =
    name &&
    [tag('amenity'), tag('shop')].find(
      value => value && VENUE_CATEGORIES.includes(value),
    );
  if (!name || !category) {
    return null;
  }
  const street = tag('addr:street');
  const lines = [
    street && joined([tag('addr:housenumber'), street], ' '),
    joined([tag('addr:postcode'), tag('addr:city')], ' '),
  ];
  return {
    id: kind + id,
    name,
    category,
    address: joined(lines, ', '),
    town: tag('addr:city'),
    cuisine: tag('cuisine'),
    otherNames: OTHER_NAMES.flatMap(key => tag(key)?.split(';') ?? []),
    website: tag('website') ?? tag('contact:website'),
    phone: tag('phone') ?? tag('contact:phone'),
  };
}

/** The middle of the points' bounds. It is NaN, and so no real position, when there are none. */
function middleOf(points: Point[]): Point {
  const origin = points[0]?.lng ?? 0;
  const middle = (values: number[]) =>
    (Math.min(...values) + Math.max(...values)) / 2;
  return {
    lat: middle(points.map(point => point.lat)),
    lng: wrapLongitude(
      origin + middle(points.map(point => wrapLongitude(point.lng - origin))),
    ),
  };
}

/**
 * Streams an `.osm.pbf` extract. A venue drawn as a building names its corners, which came
 * earlier in the file, so further passes fetch just those rather than hold every node.
 */
export async function readOsm(path: string, listener: SourceListener) {
  const shapes: { details: Details; members: Members }[] = [];
  const wayNodes = new Map<number, number[]>();
  const corners = new Map<number, Point | null>();

  async function pass(number: number, handlers: ElementHandlers) {
    for await (const { block, fraction } of dataBlocks(path)) {
      readElements(block, handlers);
      listener.onProgress((number + fraction) / PASSES);
    }
  }

  const noteShape =
    (kind: string) => (id: number, tag: TagLookup, members: Members) => {
      const details = venueDetails(kind, id, tag);
      if (details) {
        shapes.push({ details, members });
        members.ways.forEach(way => wayNodes.set(way, []));
      }
    };
  const nodesOf = ({ nodes, ways }: Members) =>
    nodes.concat(ways.flatMap(way => wayNodes.get(way) ?? []));

  await pass(0, {
    node(id, tag, point) {
      const details = venueDetails('n', id, tag);
      if (details) {
        listener.onVenue({ ...details, ...point });
      }
    },
    way: noteShape('w'),
    relation: noteShape('r'),
  });
  if (wayNodes.size) {
    await pass(1, {
      way: (id, _, { nodes }) => wayNodes.has(id) && wayNodes.set(id, nodes),
    });
  }
  for (const { members } of shapes) {
    nodesOf(members).forEach(node => corners.set(node, null));
  }
  if (corners.size) {
    await pass(2, {
      node: (id, _, point) => corners.has(id) && corners.set(id, point),
    });
  }
  for (const { details, members } of shapes) {
    const points = nodesOf(members).flatMap(node => corners.get(node) ?? []);
    listener.onVenue({ ...details, ...middleOf(points) });
  }
}
