import { parseArgs } from 'node:util';
import { packRoot, runCommand } from './command';
import { ensureVenues } from './pack/ensureVenues';
import { ensureGazetteer } from './pack/writeGazetteer';

runCommand(async () => {
  const { values } = parseArgs({
    options: { store: { type: 'boolean' }, out: { type: 'string' } },
  });
  const out = packRoot(values.out);
  if (await ensureVenues(out, values)) {
    console.error('Packed the starter list of venues.');
  }
  if (ensureGazetteer(out)) {
    console.error('Packed the gazetteer.');
  }
});
