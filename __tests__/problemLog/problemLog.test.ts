import { createStore } from 'jotai/vanilla';
import { MAX_LOG_LINES } from '@/rules/problemLog';
import { launcherOf } from '@/services/launch';
import { shareProblemLog, startProblemLog } from '@/services/problemLog';
import { pause, withTimeout } from '@/utils/async';
import { errorCode, ExplainedError } from '@/utils/errors';
import { logError } from '@/utils/log';
import { createNodeDevice } from '../../dev/node/device';

let stop = () => {};
afterEach(() => stop());

function start(device = createNodeDevice()) {
  const host = { device, store: createStore() };
  stop();
  stop = startProblemLog(host);
  return host;
}

async function exported({ device, store }) {
  const share = jest.spyOn(device.documents, 'share');
  await pause(0);
  await shareProblemLog({ device, store });
  return device.files.readText(share.mock.lastCall[0]);
}

test('the log names the step, the cause and the spot, and keeps no text or position', async () => {
  const host = start();
  const cause = Object.assign(
    new TypeError('Bifana at 38.7107\n    at Tasca (Lisboa.ts:38:7107)'),
    { code: 'Bifana' },
  );
  logError('entry.save', new ExplainedError('Bifana', { cause }), {
    status: 429,
    lat: 38.7107,
  });
  logError('entry.save', 'Bifana');
  const text = await exported(host);
  expect(text).toContain('entry.save  refused < bug TypeError  status=429');
  expect(text).toContain('problemLog.test.ts:');
  expect(text).not.toMatch(/Bifana|Tasca|Lisboa|7107/);
});

test('it counts repeats, rolls, and outlasts a restart', async () => {
  const { device } = start();
  for (let step = 0; step < MAX_LOG_LINES + 20; step++) {
    logError('test.step', 'failed', { step });
    logError('test.again', 'failed');
  }
  await pause(0);
  const text = await exported(start(device));
  expect(text.match(/test\./g)).toHaveLength(MAX_LOG_LINES);
  expect(text).toContain('x120  test.again');
  expect(text).toContain('step=119');
  expect(text).not.toContain('step=0');
});

test('it works when the database will not open', async () => {
  const device = createNodeDevice({
    openDatabase: () => Promise.reject(new Error('database or disk is full')),
  });
  const { store, open } = launcherOf(device);
  await expect(open()).rejects.toThrow();
  expect(await exported({ device, store })).toContain('launch.open  diskFull');
});

test('errors have the same code on every host', async () => {
  const late = await withTimeout(new Promise(() => {}), 1).catch(e => e);
  expect(
    [
      late,
      new Error('[SqlExecutionError] database disk image is malformed'),
      new Error('SQLITE_NOTADB: sqlite3 result code 26'),
      new TypeError('Network request failed'),
      new TypeError('undefined is not a function'),
    ].map(errorCode),
  ).toEqual([
    'timeout',
    'databaseDamaged',
    'databaseDamaged',
    'network',
    'bug',
  ]);
});
