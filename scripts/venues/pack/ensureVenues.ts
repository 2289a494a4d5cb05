import { join } from 'node:path';
import { PACK_FOLDERS } from '@/constants/venues';
import { readSources } from '../sources/readSources';
import { fingerprintOf, readManifest } from './packFolder';
import { writeVenues } from './writeVenues';

export const STARTER_LIST = 'assets/venues/starter.tsv';

const REBUILD = 'Run `npm run venues:build -- PATH...`: see docs/venues.md.';

/**
 * Packs the starter list under `out` unless a pack is there and up to date, and says
 * whether it did. It never replaces a pack that was built from OpenStreetMap.
 */
export async function ensureVenues(out: string, { store = false } = {}) {
  const present = readManifest(join(out, PACK_FOLDERS.venues));
  if (present?.source === 'openstreetmap') {
    if (!present.readable) {
      throw new Error(`The venue pack is in an older format. ${REBUILD}`);
    }
    return false;
  }
  if (store) {
    throw new Error(
      `A store build needs real venues, not the starter list alone. ${REBUILD}`,
    );
  }
  const fingerprint = fingerprintOf(STARTER_LIST);
  if (present?.readable && present.fingerprint === fingerprint) {
    return false;
  }
  const { venues } = await readSources([STARTER_LIST]);
  writeVenues(out, venues, { fingerprint });
  return true;
}
