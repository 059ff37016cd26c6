import { TABLE_NAMES } from '../domain/entities';
import { openServiceContext } from '../services/startup';
import { createTestPlatform } from './testPlatform';

/** The real repository on an in-memory database, with in-memory ports. */
export async function createTestContext(platform = createTestPlatform()) {
  return { ...(await openServiceContext(platform)), platform };
}

export function readRows(context, tableName, filter = {}) {
  return context.repository.runQuery(store => store[tableName].findMany(filter));
}

export function writeRows(context, tableName, rows) {
  return context.repository.runTransaction(store => store[tableName].upsertMany(rows));
}

/** Every row of every table, by table name. */
export async function readAllTables(context) {
  const entries = await Promise.all(
    TABLE_NAMES.map(async name => [name, await readRows(context, name)]),
  );
  return Object.fromEntries(entries);
}
