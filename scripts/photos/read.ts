import { tmpdir } from 'node:os';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { MINUTE } from '@/constants/time';
import { readOrigin } from '@/services/photos/takeIn';
import type { MealTime } from '@/types/records';
import { createNodeFiles } from '../../dev/node/files';
import { runCommand, typedPath } from '../venues/command';

const USAGE = 'Usage: npm run -s photos:read -- PHOTO...';

const host = {
  files: createNodeFiles(tmpdir()),
  clock: {
    now: Date.now,
    uptime: () => performance.now(),
    utcOffsetAt: (instant: number) => -new Date(instant).getTimezoneOffset(),
  },
};

const clockReading = ({ eatenAt, utcOffset }: MealTime) =>
  new Date(eatenAt + utcOffset * MINUTE)
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');

const printRow = (...cells: (string | null | undefined)[]) =>
  console.log(`| ${cells.map(cell => cell ?? 'none').join(' | ')} |`);

// Prints what the app reads from each photo, as a Markdown table.
runCommand(async () => {
  const paths = parseArgs({ allowPositionals: true }).positionals.map(
    typedPath,
  );
  if (!paths.length) {
    throw new Error(USAGE);
  }
  for (const path of paths) {
    if (!(await host.files.stat(path))) {
      throw new Error(`${path} is not a file.\n${USAGE}`);
    }
  }
  printRow('Photo', 'Latitude', 'Longitude', 'Taken');
  printRow('---', '---', '---', '---');
  for (const path of paths) {
    const { position, time } = await readOrigin(host, path);
    printRow(
      basename(path),
      position?.lat.toFixed(6),
      position?.lng.toFixed(6),
      time && clockReading(time),
    );
  }
});
