import { NitroModules } from 'react-native-nitro-modules';
import { files, uriOf } from '@/native/files';
import { moveDatabase, openDatabase } from '@/native/sqlite';
import { errorCode, isDiskFull } from '@/utils/errors';
import { createNodeDriver } from '../../dev/node/sqlite';
import { logDish, openTestCore } from '../support/core';
import { removeRoot, root } from './phoneFiles';

// The library's own JavaScript runs; only its C++ side is replaced, by real SQLite.
jest.mock('react-native-nitro-modules', () => {
  const native = { open: jest.fn(), close: jest.fn(), executeAsync: jest.fn() };
  return { NitroModules: { createHybridObject: () => native } };
});

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./phoneFiles').reactNativeFs,
);
jest.mock('expo-file-system', () => require('./phoneFiles').expoFileSystem);
afterAll(removeRoot);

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

test('a damaged database is known by the library’s words, and moves out of Documents', async () => {
  const path = `${root}/Documents/journal.sqlite`;
  await files.writeText(uriOf(path), 'Damaged');
  const driver = await openDatabase();
  expect(native.open).toHaveBeenCalledWith('journal.sqlite', undefined);
  for (const words of [
    'database disk image is malformed',
    'file is not a database',
  ]) {
    native.executeAsync.mockImplementationOnce(
      failWith('SqlExecutionError', words),
    );
    expect(await driver.execute('SELECT 1', []).catch(errorCode)).toBe(
      'databaseDamaged',
    );
  }
  await driver.close();
  await moveDatabase(`${files.damagedFolder}/old`);
  expect(await files.readText(`${files.damagedFolder}/old`)).toBe('Damaged');
  expect(await files.stat(uriOf(path))).toBeNull();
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
