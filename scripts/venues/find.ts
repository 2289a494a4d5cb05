import { parseArgs } from 'node:util';
import { createGazetteer } from '@/services/venues/gazetteer';
import { createVenueSearch } from '@/services/venues/venueSearch';
import { createNodeBundle } from '../../dev/node/files';
import { packRoot, runCommand } from './command';
import { ensureVenues } from './pack/ensureVenues';
import { ensureGazetteer } from './pack/writeGazetteer';

const USAGE =
  'Usage: npm run -s venues:find -- --near=LAT,LNG [TEXT] [--pack FOLDER]';

function readNear(text: string) {
  const [lat = NaN, lng = NaN, ...rest] = text
    .split(',')
    .map(part => Number(part.trim() || NaN));
  if (rest.length || !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new Error(`"${text}" is not a latitude and a longitude.\n${USAGE}`);
  }
  return { lat, lng };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { near: { type: 'string' }, pack: { type: 'string' } },
    allowPositionals: true,
  });
  const text = positionals.join(' ').trim();
  const near = values.near === undefined ? null : readNear(values.near);
  if (!near && !text) {
    throw new Error(USAGE);
  }
  const root = packRoot(values.pack);
  if (!values.pack) {
    await ensureVenues(root);
    ensureGazetteer(root);
  }
  const bundled = createNodeBundle(root);
  const search = createVenueSearch(bundled, createGazetteer(bundled));
  const answer =
    near && !text ? search.nearby(near.lat, near.lng) : search.text(text, near);
  const venues = await answer.catch((cause: Error) => {
    throw new Error(`Cannot search the pack in ${root}: ${cause.message}.`);
  });
  console.log(JSON.stringify(venues, null, 2));
});
