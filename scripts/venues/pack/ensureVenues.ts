import { join } from 'node:path';
import { PACK_FOLDERS } from '@/constants/venues';
import { readFirstFormatPack } from '../sources/firstFormatPack';
import { readSources } from '../sources/readSources';
import { CHAIN_LIST } from '../spelling/addSpellings';
import { describeVenues } from './describeVenues';
import { fingerprintOf, readManifest } from './packFolder';
import { writeVenues } from './writeVenues';

export const STARTER_LIST = 'assets/venues/starter.tsv';

const REBUILD = 'Run `npm run venues:build -- PATH...`: see docs/venues.md.';

/**
 * Packs the starter list under `out` unless a pack is there and up to date, and says
 * whether it did. A pack that was built from OpenStreetMap keeps its venues.
 */
export async function ensureVenues(out: string, { store = false } = {}) {
  const folder = join(out, PACK_FOLDERS.venues);
  const present = readManifest(folder);
  if (present?.source === 'openstreetmap') {
    if (present.format === 1) {
      console.error(
        `Remaking the venue pack in today's format, which takes minutes for the whole world. It will have no cuisines until it is built afresh. ${REBUILD}`,
      );
      writeVenues(out, await describeVenues(readFirstFormatPack(folder)));
    } else if (!present.readable) {
      throw new Error(`The venue pack is in another format. ${REBUILD}`);
    }
    return false;
  }
  if (store) {
    throw new Error(
      `A store build needs real venues, not the starter list alone. ${REBUILD}`,
    );
  }
  const fingerprint = fingerprintOf(STARTER_LIST, CHAIN_LIST);
  if (present?.readable && present.fingerprint === fingerprint) {
    return false;
  }
  const { venues } = await readSources([STARTER_LIST]);
  writeVenues(out, await describeVenues(venues), { fingerprint });
  return true;
}
