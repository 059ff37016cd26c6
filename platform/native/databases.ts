import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlRow } from '../../storage/sqlConnection';
import type { DatabasePort } from '../ports';
import { fileSystem } from './fileSystem';

const openNames = new Set<string>();

/** The library's default location is the document directory on both platforms. */
function getDatabasePath(name: string): string {
  return `${fileSystem.documentDirectory}/${name}`;
}

function getJournalPath(name: string): string {
  return `${getDatabasePath(name)}-journal`;
}

function openConnection(name: string): NitroSQLiteConnection {
  try {
    return open({ name });
  } catch (error) {
    const isAlreadyOpen = error instanceof Error && error.message.includes('is already open');
    if (!isAlreadyOpen || openNames.has(name)) {
      throw error;
    }
    // Native connections outlive a JavaScript reload, so this one has no owner.
    NitroSQLite.native.close(name);
    return open({ name });
  }
}

export const databases: DatabasePort = {
  async openDatabase(name) {
    const connection = openConnection(name);
    openNames.add(name);
    return {
      async execute(sql, parameters) {
        const result = await connection.executeAsync<SqlRow>(sql, [...parameters]);
        return result.rows._array;
      },
      async close() {
        connection.close();
        openNames.delete(name);
      },
    };
  },

  async listDatabases() {
    const names = await fileSystem.listDirectory(fileSystem.documentDirectory);
    return names.filter(name => name.endsWith('.db'));
  },

  async renameDatabase(sourceName, targetName) {
    // SQLite replays whichever journal has the database's name, so a stale one must go first.
    if ((await fileSystem.getFileSize(getDatabasePath(targetName))) === null) {
      await fileSystem.removePath(getJournalPath(targetName));
    }
    await fileSystem.moveFile(getDatabasePath(sourceName), getDatabasePath(targetName));
    if ((await fileSystem.getFileSize(getJournalPath(sourceName))) !== null) {
      await fileSystem.moveFile(getJournalPath(sourceName), getJournalPath(targetName));
    }
  },

  async removeDatabase(name) {
    await fileSystem.removePath(getJournalPath(name));
    await fileSystem.removePath(getDatabasePath(name));
  },
};
