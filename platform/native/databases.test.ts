import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { NativeModules } from 'react-native';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { documentDirectory } from '../../test/nativeFileSystem';
import { databases } from './databases';

jest.mock('react-native-nitro-modules', () => {
  const openNames = new Set();
  const hybridObject = {
    open: jest.fn(name => {
      if (openNames.has(name)) {
        throw new Error(`Database ${name} is already open.`);
      }
      openNames.add(name);
    }),
    close: jest.fn(name => openNames.delete(name)),
    executeAsync: jest.fn(async () => ({ results: [], rowsAffected: 0 })),
  };
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

const native = jest.mocked(NitroSQLite.native);

/** Each file holds its own original name. */
function createFiles(...names) {
  names.forEach(name => writeFileSync(`${documentDirectory}/${name}`, name));
}

function readFiles() {
  return Object.fromEntries(
    readdirSync(documentDirectory).map(name => [
      name,
      readFileSync(`${documentDirectory}/${name}`, 'utf8'),
    ]),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('an open connection', () => {
  let connection;
  beforeEach(async () => {
    connection = await databases.openDatabase('ferrule.db');
  });
  afterEach(() => connection.close());

  test('sends only the given statement and parameters', async () => {
    await connection.execute('select ?, ?, ?', ['red', 1.5, null]);
    expect(native.executeAsync.mock.calls).toEqual([
      ['ferrule.db', 'select ?, ?, ?', ['red', 1.5, null]],
    ]);
  });

  test('returns the rows as an array', async () => {
    native.executeAsync.mockResolvedValueOnce({ results: [{ id: 'a' }], rowsAffected: 7 });
    expect(await connection.execute('select id from bottle', [])).toEqual([{ id: 'a' }]);
  });

  test("rejects with SQLite's message", async () => {
    native.executeAsync.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(connection.execute('commit', [])).rejects.toThrow('database or disk is full');
  });

  test('is not closed by a second open of its name', async () => {
    await expect(databases.openDatabase('ferrule.db')).rejects.toThrow('already open');
    expect(native.close).not.toHaveBeenCalled();
  });
});

describe('openDatabase', () => {
  test('replaces a native connection that outlived a JavaScript reload', async () => {
    native.open('reloaded.db');
    const connection = await databases.openDatabase('reloaded.db');
    expect(native.close).toHaveBeenCalledWith('reloaded.db');
    expect(await connection.execute('select 1', [])).toEqual([]);
  });

  test('does not retry any other failure', async () => {
    native.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(databases.openDatabase('ferrule.db')).rejects.toThrow('unable to open');
  });
});

test('listDatabases returns only database files', async () => {
  createFiles('a.db', 'a.db-journal', 'notes.txt');
  expect(await databases.listDatabases()).toEqual(['a.db']);
});

describe('renameDatabase', () => {
  test('moves the journal with the database', async () => {
    createFiles('a.db', 'a.db-journal');
    await databases.renameDatabase('a.db', 'b.db');
    expect(readFiles()).toEqual({ 'b.db': 'a.db', 'b.db-journal': 'a.db-journal' });
  });

  test('removes a stale journal that has the target name', async () => {
    createFiles('a.db', 'b.db-journal');
    await databases.renameDatabase('a.db', 'b.db');
    expect(readFiles()).toEqual({ 'b.db': 'a.db' });
  });

  test('does not move the database beside a stale journal that cannot be removed', async () => {
    createFiles('a.db', 'b.db-journal');
    jest.spyOn(NativeModules.RNFSManager, 'unlink').mockRejectedValueOnce(new Error('I/O error'));
    await expect(databases.renameDatabase('a.db', 'b.db')).rejects.toThrow('I/O error');
    expect(await databases.listDatabases()).toEqual(['a.db']);
  });

  test('changes nothing when the target exists', async () => {
    createFiles('a.db', 'b.db', 'b.db-journal');
    const originalFiles = readFiles();
    await expect(databases.renameDatabase('a.db', 'b.db')).rejects.toThrow('already exists');
    expect(readFiles()).toEqual(originalFiles);
  });
});

describe('removeDatabase', () => {
  test('removes the database and its journal', async () => {
    createFiles('a.db', 'a.db-journal', 'b.db');
    await databases.removeDatabase('a.db');
    expect(readFiles()).toEqual({ 'b.db': 'b.db' });
  });

  test('resolves for a missing database', async () => {
    await expect(databases.removeDatabase('a.db')).resolves.toBeUndefined();
  });
});
