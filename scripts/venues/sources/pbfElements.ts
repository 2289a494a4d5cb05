import type { Point } from '@/types/geo';
import { readMessage } from './pbfBlocks';

// The field numbers here are those of OpenStreetMap's osmformat.proto.
const MEMBER_TYPES = { node: 0, way: 1 };

/** An element's tags, decoded only when asked for. */
export type TagLookup = (key: string) => string | undefined;

export interface Members {
  nodes: number[];
  ways: number[];
}

/** Kinds of element that have no handler are not decoded. */
export interface ElementHandlers {
  node?(id: number, tag: TagLookup, point: Point): void;
  way?(id: number, tag: TagLookup, members: Members): void;
  relation?(id: number, tag: TagLookup, members: Members): void;
}

interface Block extends ElementHandlers {
  tags(keys: number[], values: number[]): TagLookup;
  point(lat: number, lng: number): Point;
}

function summed(steps: number[]): number[] {
  let value = 0;
  return steps.map(step => (value += step));
}

function readNode(bytes: Uint8Array, block: Block) {
  const keys: number[] = [];
  const values: number[] = [];
  let [id, lat, lng] = [0, 0, 0];
  readMessage(bytes, {
    1: pbf => (id = pbf.readSVarint()),
    2: pbf => pbf.readPackedVarint(keys),
    3: pbf => pbf.readPackedVarint(values),
    8: pbf => (lat = pbf.readSVarint()),
    9: pbf => (lng = pbf.readSVarint()),
  });
  block.node?.(id, block.tags(keys, values), block.point(lat, lng));
}

function readDenseNodes(bytes: Uint8Array, block: Block) {
  const steps: Record<'id' | 'lat' | 'lng', number[]> = {
    id: [],
    lat: [],
    lng: [],
  };
  // Key, value, key, value, with a 0 after each node's last pair.
  const pairs: number[] = [];
  readMessage(bytes, {
    1: pbf => pbf.readPackedSVarint(steps.id),
    8: pbf => pbf.readPackedSVarint(steps.lat),
    9: pbf => pbf.readPackedSVarint(steps.lng),
    10: pbf => pbf.readPackedVarint(pairs),
  });
  const lats = summed(steps.lat);
  const lngs = summed(steps.lng);
  let at = 0;
  summed(steps.id).forEach((id, node) => {
    const keys: number[] = [];
    const values: number[] = [];
    for (let key = pairs[at++]; key; key = pairs[at++]) {
      keys.push(key);
      values.push(pairs[at++] ?? 0);
    }
    const point = block.point(lats[node] ?? NaN, lngs[node] ?? NaN);
    block.node?.(id, block.tags(keys, values), point);
  });
}

function readShape(bytes: Uint8Array, block: Block, kind: 'way' | 'relation') {
  const keys: number[] = [];
  const values: number[] = [];
  const steps: number[] = [];
  const types: number[] = [];
  let id = 0;
  readMessage(bytes, {
    1: pbf => (id = pbf.readVarint(true)),
    2: pbf => pbf.readPackedVarint(keys),
    3: pbf => pbf.readPackedVarint(values),
    8: pbf => kind === 'way' && pbf.readPackedSVarint(steps),
    9: pbf => kind === 'relation' && pbf.readPackedSVarint(steps),
    10: pbf => kind === 'relation' && pbf.readPackedVarint(types),
  });
  const members = summed(steps);
  const ofType = (type: number) =>
    members.filter((_, at) => (types[at] ?? MEMBER_TYPES.node) === type);
  block[kind]?.(id, block.tags(keys, values), {
    nodes: ofType(MEMBER_TYPES.node),
    ways: ofType(MEMBER_TYPES.way),
  });
}

export function readElements(bytes: Uint8Array, handlers: ElementHandlers) {
  const strings: string[] = [];
  const groups: Uint8Array[] = [];
  let [granularity, latOffset, lngOffset] = [100, 0, 0];
  readMessage(bytes, {
    1: table =>
      readMessage(table.readBytes(), {
        1: pbf => strings.push(pbf.readString()),
      }),
    2: pbf => groups.push(pbf.readBytes()),
    17: pbf => (granularity = pbf.readVarint()),
    19: pbf => (latOffset = pbf.readVarint(true)),
    20: pbf => (lngOffset = pbf.readVarint(true)),
  });
  const block: Block = {
    ...handlers,
    tags: (keys, values) => key => {
      const at = keys.findIndex(index => strings[index] === key);
      return at < 0 ? undefined : strings[values[at] ?? 0];
    },
    point: (lat, lng) => ({
      lat: (latOffset + granularity * lat) / 1e9,
      lng: (lngOffset + granularity * lng) / 1e9,
    }),
  };
  for (const group of groups) {
    readMessage(group, {
      1: pbf => block.node && readNode(pbf.readBytes(), block),
      2: pbf => block.node && readDenseNodes(pbf.readBytes(), block),
      3: pbf => block.way && readShape(pbf.readBytes(), block, 'way'),
      4: pbf => block.relation && readShape(pbf.readBytes(), block, 'relation'),
    });
  }
}
