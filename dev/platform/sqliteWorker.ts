import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '../../storage/sqlConnection';

/** After a reload, the previous page's worker holds the lock for a moment. */
const BLOCKED_NOTICE_DELAY_MS = 1000;
/** The pool holds a fixed number of files; each database also needs room for its journals. */
const SPARE_FILE_COUNT = 4;

let pool: SAHPoolUtil;
let lastConnectionId = 0;
const connections = new Map<number, { name: string; database: Database }>();

const sqliteWorker = {
  async openStorage(onBlocked: () => void) {
    const noticeTimer = setTimeout(() => onBlocked(), BLOCKED_NOTICE_DELAY_MS);
    await acquireStorageLock();
    clearTimeout(noticeTimer);
    pool = await (await initSqlite()).installOpfsSAHPoolVfs({ directory: '/databases' });
  },

  async openConnection(name: string) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
    // A connection left over from before a hot reload is closed first, as on a phone.
    const staleConnectionId = findConnectionId(name);
    if (staleConnectionId !== undefined) closeConnection(staleConnectionId);

    lastConnectionId += 1;
    connections.set(lastConnectionId, { name, database: new pool.OpfsSAHPoolDb(`/${name}`) });
    return lastConnectionId;
  },

  execute(connectionId: number, sql: string, parameters: readonly SqlValue[]) {
    return getDatabase(connectionId).selectObjects(sql, [...parameters]) as SqlRow[];
  },

  closeConnection,
  listDatabases,

  async renameDatabase(sourceName: string, targetName: string) {
    assertClosed(sourceName);
    if (listDatabases().includes(targetName)) {
      throw new Error(`Database already exists: ${targetName}`);
    }
    const bytes = await pool.exportFile(`/${sourceName}`);
    // `importDb` rejects the empty file of a database that was never written to.
    if (bytes.length === 0) new pool.OpfsSAHPoolDb(`/${targetName}`).close();
    else await pool.importDb(`/${targetName}`, bytes);
    removeDatabase(sourceName);
  },

  removeDatabase,
};

/**
 * Holds the lock until this worker ends. A pool that is in use by another tab fails to open,
 * and the library then tries to delete it.
 */
function acquireStorageLock() {
  return new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('ferrule-storage', () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

function getDatabase(connectionId: number) {
  const connection = connections.get(connectionId);
  if (!connection) throw new Error('The database connection is closed');
  return connection.database;
}

function findConnectionId(name: string) {
  return [...connections].find(([, connection]) => connection.name === name)?.[0];
}

function assertClosed(name: string) {
  if (findConnectionId(name) !== undefined) throw new Error(`Database is open: ${name}`);
}

function closeConnection(connectionId: number) {
  getDatabase(connectionId).close();
  connections.delete(connectionId);
}

function listDatabases() {
  return pool
    .getFileNames()
    .filter(path => !path.endsWith('-journal'))
    .map(path => path.slice(1));
}

function removeDatabase(name: string) {
  assertClosed(name);
  pool.unlink(`/${name}`);
  pool.unlink(`/${name}-journal`);
}

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
