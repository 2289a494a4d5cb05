import { basename } from 'node:path';
import { type Core, openCore } from '@/services/core';
import { readImportFile } from '@/services/import/readFile';
import { createGazetteer } from '@/services/venues/gazetteer';
import { createVenueSearch } from '@/services/venues/venueSearch';
import { createNodeDevice } from '../../dev/node/device';
import { createNodeBundle } from '../../dev/node/files';
import { zoneOffset } from '../../dev/zoneOffset';
import { packRoot } from '../venues/command';

export function openEmptyJournal(pack?: string): Promise<Core> {
  const bundled = createNodeBundle(packRoot(pack));
  const gazetteer = createGazetteer(bundled);
  return openCore(
    createNodeDevice({
      bundled,
      gazetteer,
      placeSearch: createVenueSearch(bundled, gazetteer),
      clock: {
        now: Date.now,
        uptime: () => performance.now(),
        utcOffsetAt: (instant, zone) =>
          zone
            ? zoneOffset(instant, zone)
            : 0 - new Date(instant).getTimezoneOffset(),
      },
      region: { currency: null, distanceUnit: 'km' },
    }),
  );
}

export async function readPath(core: Core, path: string) {
  const info = await core.device.files.stat(path);
  if (!info) {
    throw new Error(`There is no file at ${path}.`);
  }
  return readImportFile(core, {
    uri: path,
    name: basename(path),
    size: info.size,
  });
}
