import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDriveFiles } from '@/services/sync/drive/driveFiles';
import { problemOf } from '@/services/sync/syncError';
import {
  CLOUD_CONTRACT,
  CloudNotEmpty,
  runCheck,
} from '../../dev/cloud/contract';
import { createNodeFiles } from '../../dev/node/files';

const USAGE = `DRIVE_TOKEN=… npm run -s sync:check-drive -- ADDRESS
  DRIVE_TOKEN   an OAuth access token with the scope drive.appdata
  ADDRESS       https://www.googleapis.com, or that of a stand-in`;

function reasonOf(error: unknown): string {
  const { message, cause } = error as Error;
  return cause ? `${message}: ${reasonOf(cause)}` : message;
}

/** Gives the exit code. */
async function checkDrive(baseUrl: string, token: string): Promise<number> {
  const scratch = await fs.mkdtemp(join(tmpdir(), 'spoonmark-contract-'));
  const files = createNodeFiles(scratch);
  const drive = createDriveFiles(
    { baseUrl, fetch, token: async () => token, async dropToken() {} },
    files,
  );
  let code = 0;
  for (const [name, check] of Object.entries(CLOUD_CONTRACT)) {
    try {
      await runCheck(check, drive, files);
      console.log(`ok      ${name}`);
    } catch (error) {
      const isRefused = problemOf(error) === 'signedOut';
      if (error instanceof CloudNotEmpty || isRefused) {
        console.error(isRefused ? 'Drive refused the token.' : reasonOf(error));
        code = 2;
        break;
      }
      console.log(`FAILED  ${name}\n        ${reasonOf(error)}`);
      code = 1;
    }
  }
  await fs.rm(scratch, { recursive: true });
  return code;
}

const [address = '', ...extra] = process.argv.slice(2);
const token = process.env.DRIVE_TOKEN?.trim();
if (token && /^https?:\/\/./.test(address) && !extra.length) {
  checkDrive(address.replace(/\/$/, ''), token).then(
    code => (process.exitCode = code),
  );
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
