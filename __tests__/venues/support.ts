import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createGazetteer } from '@/services/venues/gazetteer';
import { createVenueSearch } from '@/services/venues/venueSearch';
import { createNodeBundle } from '../../dev/node/files';
import { describeVenues } from '../../scripts/venues/pack/describeVenues';
import { writeVenues } from '../../scripts/venues/pack/writeVenues';
import { toVenueRow } from '../../scripts/venues/sources/venueRow';

const root = mkdtempSync(join(tmpdir(), 'spoonmark-venues-'));
afterAll(() => rmSync(root, { recursive: true }));

export const scratchFolder = () => mkdtempSync(join(root, 'case-'));

/** The real one, which `npm test` builds first. */
export const gazetteer = createGazetteer(createNodeBundle());

export const searchIn = folder =>
  createVenueSearch(createNodeBundle(folder), gazetteer);

export const northOf = ({ lat, lng }, metres) => ({
  lat: lat + metres / 111_195,
  lng,
});

export const namesOf = places => places.map(place => place.name);

export const rowsOf = venues =>
  venues.map((venue, at) =>
    toVenueRow({ id: `n${at + 1}`, category: 'cafe', address: '', ...venue }),
  );

/** Packs the venues into tiny tiles, so that every search crosses tile edges. */
export function packOf(venues, venuesPerTile = 4) {
  const folder = scratchFolder();
  writeVenues(folder, rowsOf(venues), { venuesPerTile });
  return { folder, search: searchIn(folder) };
}

/** A pack as `venues:build` makes it, with the real gazetteer reading that pack's addresses. */
export async function builtPackOf(venues) {
  const folder = scratchFolder();
  writeVenues(folder, await describeVenues(rowsOf(venues)), {
    venuesPerTile: 4,
  });
  const bundled = {
    read: path =>
      createNodeBundle(path.startsWith('venues') ? folder : undefined).read(
        path,
      ),
  };
  const towns = createGazetteer(bundled);
  return { gazetteer: towns, placeSearch: createVenueSearch(bundled, towns) };
}
