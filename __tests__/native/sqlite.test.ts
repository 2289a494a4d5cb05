import { NitroModules } from 'react-native-nitro-modules';
import { openDatabase } from '@/native/sqlite';
import { isDiskFull } from '@/utils/errors';
import { createNodeDriver } from '../../dev/node/sqlite';
import { logDish, openTestCore } from '../support/core';

// The library's own JavaScript runs; only its C++ side is replaced, by real SQLite.
jest.mock('react-native-nitro-modules', () => {
  const native = { open: jest.fn(), close: jest.fn(), executeAsync: jest.fn() };
  return { NitroModules: { createHybridObject: () => native } };
});

const native = NitroModules.createHybridObject();

const failWith = (kind, message) => () => {
  throw new Error(`[NativeNitroSQLiteException][${kind}] ${message}`);
};

beforeEach(() => {
  jest.clearAllMocks();
  const sqlite = createNodeDriver();
  native.executeAsync.mockImplementation(async (_name, sql, params) => ({
    // A row is an unordered map there, so its columns come in any order.
    results: (await sqlite.execute(sql, params)).map(row =>
      Object.fromEntries(Object.entries(row).sort()),
    ),
  }));
});

test('the journal migrates, saves and reads through the phone’s driver', async () => {
  const core = await openTestCore({ openDatabase });
  const { id } = await logDish(core);
  expect(await core.journal.column('SELECT id FROM entries')).toEqual([id]);

  native.executeAsync.mockImplementationOnce(
    failWith('SqlExecutionError', 'database or disk is full'),
  );
  expect(await logDish(core).catch(isDiskFull)).toBe(true);
  await core.journal.close();
});

test('a connection left by a reload is replaced', async () => {
  native.open.mockImplementationOnce(
    failWith(
      'DatabaseCannotBeOpened',
      'Database journal.sqlite is already open. There is already a connection to the database.',
    ),
  );
  const driver = await openDatabase();
  expect(native.close).toHaveBeenCalledTimes(1);
  expect(await driver.execute('SELECT ? AS one', [1])).toEqual([{ one: 1 }]);
  await driver.close();
});

test('a connection that is in use is left alone', async () => {
  const driver = await openDatabase();
  await expect(openDatabase()).rejects.toThrow('already open');
  expect(native.close).not.toHaveBeenCalled();
  await driver.close();
});
