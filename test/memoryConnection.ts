import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';
import type { SqlConnection, SqlRow, SqlValue } from '../storage/sqlConnection';

/** Compiled into sql.js, but not into the SQLite that ships in the app. */
const UNSUPPORTED_FEATURE = /\b(ceil|floor|sqrt|power|exp|log|log10)\s*\(|\busing\s+fts\d/i;

let engine: Promise<SqlJsStatic> | undefined;

interface MemoryConnectionOptions {
  /** The database file to start from. */
  bytes?: Uint8Array;
  /** Receives the database file as it is at `close`. */
  onClose?: (bytes: Uint8Array) => void;
}

/** Opens an in-memory database that rejects whatever the native driver rejects or ignores. */
export async function openMemoryConnection({
  bytes,
  onClose,
}: MemoryConnectionOptions = {}): Promise<SqlConnection> {
  engine ??= initSqlJs();
  const database = new (await engine).Database(bytes && Uint8Array.from(bytes));
  let isOpen = true;

  function assertOpen() {
    if (!isOpen) throw new Error('The database connection is closed');
  }

  return {
    async execute(sql, parameters) {
      assertOpen();
      return executeStatement(database, sql, parameters);
    },
    async close() {
      assertOpen();
      isOpen = false;
      onClose?.(bytes && !isReadable(database) ? bytes : exportCommittedBytes(database));
      database.close();
    },
  };
}

function executeStatement(database: Database, sql: string, parameters: readonly SqlValue[]) {
  parameters.forEach(assertBindable);
  if (sql.trim() === '') throw new Error('The SQL statement is empty');
  if (UNSUPPORTED_FEATURE.test(sql)) throw new Error(`The native SQLite cannot run: ${sql}`);

  const statement = database.prepare(sql);
  try {
    const remainingSql = sql.slice(statement.getSQL().length).trim();
    if (remainingSql !== '') throw new Error(`Expected one statement, found more: ${remainingSql}`);

    statement.bind([...parameters]);
    const rows: SqlRow[] = [];
    while (statement.step()) {
      // The native driver does not return keys in SELECT order.
      rows.push(Object.fromEntries(Object.entries(statement.getAsObject()).reverse()) as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function assertBindable(value: unknown, index: number) {
  if (value !== null && typeof value !== 'string' && typeof value !== 'number') {
    throw new TypeError(`Parameter ${index} must be a string, number or null: ${String(value)}`);
  }
}

/** sql.js cannot export a file that SQLite cannot read. */
function isReadable(database: Database) {
  try {
    database.run('SELECT count(*) FROM sqlite_schema');
    return true;
  } catch {
    return false;
  }
}

function exportCommittedBytes(database: Database) {
  // The savepoint makes ROLLBACK valid whether or not a transaction is open.
  database.run('SAVEPOINT closing; ROLLBACK');
  return database.export();
}
