/** Positions are whole numbers of steps, each about a metre. */
export const STEPS_PER_DEGREE = 100_000;

/** The columns of each kind of pack file. Every tile begins with the same three. */
export const TILE_COLUMNS = { lat: 0, lng: 1, name: 2 };
export const VENUE_COLUMNS = {
  ...TILE_COLUMNS,
  id: 3,
  category: 4,
  address: 5,
  town: 6,
  district: 7,
  cuisine: 8,
  latinName: 9,
  spellings: 10,
  sounds: 11,
  website: 12,
  phone: 13,
  sieve: 14,
};
export const CITY_COLUMNS = {
  ...TILE_COLUMNS,
  region: 3,
  population: 4,
  partOf: 5,
  borough: 6,
  metro: 7,
};
export const CITY_NAME_COLUMNS = { ...CITY_COLUMNS, key: 8 };
export const INDEX_COLUMNS = {
  south: 0,
  west: 1,
  north: 2,
  east: 3,
  checksum: 4,
};

export const INDEX_FILE = 'index.bin';
export const tileFile = (tile: number): string => `${tile}.bin`;

export const CITY_NAME_FILES = 128;

/** Which file of the name index holds a `cityKey`. */
export function cityNameFile(key: string): number {
  let hash = 0;
  for (let at = 0; at < key.length; at++) {
    hash = (hash * 31 + key.charCodeAt(at)) % 65_521;
  }
  return hash % CITY_NAME_FILES;
}

/** OpenStreetMap's nodes, ways and relations, and the starter list. */
export const ID_KINDS = 'nwrs';

export const packedId = (kind: string, id: number): number =>
  id * ID_KINDS.length + ID_KINDS.indexOf(kind);

/** `osm:n123` or `starter:45`. Saved places keep it, so its spelling must never change. */
export function externalIdOf(packed: number): string {
  const kind = ID_KINDS[packed % ID_KINDS.length];
  const id = Math.floor(packed / ID_KINDS.length);
  return kind === 's' ? `starter:${id}` : `osm:${kind}${id}`;
}
