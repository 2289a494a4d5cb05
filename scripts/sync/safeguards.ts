import { spawnSync } from 'node:child_process';
import fs from 'node:fs/promises';
import { join, resolve } from 'node:path';

const COPIED = ['src', 'dev', 'scripts/sync', 'tsconfig.json'];

/** Each safeguard: its file under src, its code, and what takes its place. */
export const SAFEGUARDS: Record<string, [string, string, string]> = {
  'An edit outranks the version before it': [
    'rules/records/edits.ts',
    'const updatedAt = editStamp(now, previous);',
    'const updatedAt = now;',
  ],
  'Records merge field by field': [
    'rules/records/merge.ts',
    'const rank = compareGroups(',
    'const rank = existence * Number(!ours.deleted && !theirs.deleted) || compareGroups(',
  ],
  'Equal stamps are settled by content': [
    'rules/records/merge.ts',
    'byCodeUnit(canonicalJson(a), canonicalJson(b))',
    '0',
  ],
  'A merged record goes out again': [
    'services/sync/merge.ts',
    'if (gained && ahead)',
    'if (false)',
  ],
  'An edit beats a field of format 1': [
    'rules/records/stamps.ts',
    'record.updatedAt / 1000',
    'record.updatedAt',
  ],
  'Text replaced unseen is kept': [
    'services/sync/merge.ts',
    'keepReplacedTexts(writer, replaced,',
    'keepReplacedTexts(writer, [],',
  ],
  'Deletion markers are kept for ever': [
    'db/purge.ts',
    'const idsOf =',
    "await db.run('DELETE FROM records WHERE id IN' + LIST, [listOf(erased.map(key => key.id))]); const idsOf =",
  ],
  'A live entry makes its place again': [
    'services/sync/merge.ts',
    'if (!needed.length)',
    'if (true)',
  ],
  'An entry travels with its place': [
    'services/sync/push.ts',
    'add(record, place)',
    'add(record)',
  ],
  'An edit during a push stays queued': [
    'db/sync/outbox.ts',
    'SET id = excluded.id,',
    'SET',
  ],
  'A home never moves down': [
    'db/sync/cursor.ts',
    'max(batch, excluded.batch)',
    'excluded.batch',
  ],
  'Records whose home is gone go out again': [
    'services/sync/pull.ts',
    'homedIn(lost)',
    'homedIn([])',
  ],
  'Files are deleted only while every home is safe': [
    'services/sync/pull.ts',
    'allInCloud ? superseded : []',
    'superseded',
  ],
  'Synced means uploaded': [
    'rules/sync/listing.ts',
    "file?.upload ?? 'waiting'",
    "(file ? 'done' : 'waiting')",
  ],
  'A photo that goes missing is uploaded again': [
    'services/sync/photos/survey.ts',
    'await allPhotoStates(journal)',
    '(await allPhotoStates(journal)).filter(photo => !photo.cloudAssetId)',
  ],
  'A download is checked against its size': [
    'services/sync/drive/driveFiles.ts',
    'measure(body) !== size',
    'false',
  ],
  'A sign of erasure stops uploads': [
    'services/sync/pull.ts',
    'await stopAtSigns(core, files, since);',
    '',
  ],
  'A cloud that lost most records gets no uploads': [
    'services/sync/erasedCloud.ts',
    'gone <= (expectedRecords ?? expected) / 2',
    'true',
  ],
  'Erasing a device warns of unsent photos': [
    'rules/archive/eraseWarnings.ts',
    "photos && counted(photos, 'photo'),",
    '',
  ],
};

/** True when the simulation notices the loss of every one. */
export async function removeEachSafeguard(options: {
  seed: number;
  runs: number;
}): Promise<boolean> {
  await fs.mkdir('.cache', { recursive: true });
  const cwd = await fs.mkdtemp('.cache/safeguards-');
  const command = `--import tsx scripts/sync/simulate.ts --seed ${options.seed} --runs ${options.runs}`;
  let noticedAll = true;
  try {
    for (const path of COPIED) {
      await fs.cp(path, join(cwd, path), { recursive: true });
    }
    await fs.symlink(resolve('assets'), join(cwd, 'assets'), 'junction');
    for (const [name, [file, code, without]] of Object.entries(SAFEGUARDS)) {
      const path = join(cwd, 'src', file);
      const source = await fs.readFile(path, 'utf8');
      if (!source.includes(code)) {
        throw new Error(`src/${file} no longer has this code: ${code}`);
      }
      await fs.writeFile(path, source.replace(code, without));
      const { stdout } = spawnSync(process.execPath, command.split(' '), {
        cwd,
        encoding: 'utf8',
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      await fs.writeFile(path, source);
      const failure = stdout.match(/^Seed \d+: [^.]+/m)?.[0];
      console.log(`${name.padEnd(50)}${failure ?? 'NOT NOTICED'}`);
      noticedAll &&= !!failure;
    }
  } finally {
    await fs.rm(cwd, { recursive: true });
  }
  return noticedAll;
}
