import type { TableName } from '../../domain/entities';
import type { CommitListener, Repository } from '../repository';
import type { SqlConnection } from '../sqlConnection';
import { createDatabase } from './database';
import { MIGRATIONS, migrateDatabase } from './migrate';
import { createStore } from './store';

/** Takes ownership of `connection`, and closes it if the database cannot be opened. */
export async function openRepository(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Repository> {
  const database = createDatabase(connection);
  try {
    await migrateDatabase(database, migrations);
  } catch (error) {
    // A failure to close must not hide the cause.
    await connection.close().catch(() => {});
    throw error;
  }
  const listeners = new Set<CommitListener>();

  return {
    runQuery: query => database.connection().execute(reader => query(createStore(reader))),

    async runTransaction(action) {
      const changedTables = new Set<TableName>();
      const result = await database
        .transaction()
        .execute(transaction => action(createStore(transaction, changedTables)));
      listeners.forEach(listener => listener(changedTables));
      return result;
    },

    addCommitListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => database.destroy(),
  };
}
