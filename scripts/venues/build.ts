import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { PACK_FOLDERS } from '@/constants/venues';
import { counted } from '@/utils/text';
import { packRoot, runCommand, typedPath } from './command';
import { describeVenues } from './pack/describeVenues';
import { withoutDuplicates } from './pack/duplicates';
import { folderBytes } from './pack/packFolder';
import { ensureGazetteer } from './pack/writeGazetteer';
import { writeVenues } from './pack/writeVenues';
import { readSources } from './sources/readSources';

const USAGE = `Usage: npm run venues:build -- PATH... [--out FOLDER]
Each PATH is an .osm.pbf extract, a .tsv.gz file, or a folder of them.`;

/** Prints a line at every tenth of the work. */
function progress(label: string) {
  let shown = -1;
  return (fraction: number, detail: string) => {
    const percent = Math.floor(fraction * 10) * 10;
    if (percent > shown) {
      shown = percent;
      console.error(`${label} ${String(percent).padStart(3)}%  ${detail}`);
    }
  };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { out: { type: 'string' } },
    allowPositionals: true,
  });
  if (!positionals.length) {
    throw new Error(USAGE);
  }
  const reading = progress('Reading');
  const { venues: found, skipped } = await readSources(
    positionals.map(typedPath),
    (fraction, count) => reading(fraction, counted(count, 'venue')),
  );
  if (!found.length) {
    throw new Error('No named venues were found, so the pack is unchanged.');
  }

  console.error('Removing duplicates');
  const venues = withoutDuplicates(found);
  console.error('Working out spellings and towns');
  await describeVenues(venues);
  const out = packRoot(values.out);
  const writing = progress('Writing');
  writeVenues(out, venues, {
    onTile: (done, total) => writing(done / total, counted(done, 'tile')),
  });
  ensureGazetteer(out);

  const folder = join(out, PACK_FOLDERS.venues);
  const megabytes = (folderBytes(folder) / 1e6).toFixed(1);
  const duplicates = counted(found.length - venues.length, 'duplicate');
  console.log(
    `Packed ${counted(venues.length, 'venue')} into ${folder} (${megabytes} MB).`,
    `Left out ${duplicates} and ${counted(skipped, 'unusable row')}.`,
  );
});
