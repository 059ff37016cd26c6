import type { DatabasePort } from '../platform/ports';
import type { SqlConnection } from '../storage/sqlConnection';
import { openMemoryConnection } from './memoryConnection';

export interface MemoryDatabases extends DatabasePort {
  /** The database must be closed. */
  readBytes(name: string): Uint8Array;
  /** The database must be closed. */
  writeBytes(name: string, bytes: Uint8Array): void;
  /** Closes every connection, as the end of the app's process does. */
  closeAll(): Promise<void>;
}

export function createMemoryDatabases(): MemoryDatabases {
  const files = new Map<string, Uint8Array>();
  const connections = new Map<string, SqlConnection>();

  function assertClosed(name: string) {
    if (connections.has(name)) throw new Error(`Database is open: ${name}`);
  }

  function readBytes(name: string) {
    assertClosed(name);
    const bytes = files.get(name);
    if (!bytes) throw new Error(`No such database: ${name}`);
    return Uint8Array.from(bytes);
  }

  return {
    async openDatabase(name) {
      // A connection left over from before a JavaScript reload is closed first, as on a phone.
      await connections.get(name)?.close();
      if (!files.has(name)) files.set(name, new Uint8Array());
      const connection = await openMemoryConnection({
        bytes: files.get(name),
        onClose(bytes) {
          files.set(name, bytes);
          connections.delete(name);
        },
      });
      connections.set(name, connection);
      return connection;
    },
    async listDatabases() {
      return [...files.keys()];
    },
    async renameDatabase(sourceName, targetName) {
      if (files.has(targetName)) throw new Error(`Database already exists: ${targetName}`);
      files.set(targetName, readBytes(sourceName));
      files.delete(sourceName);
    },
    async removeDatabase(name) {
      assertClosed(name);
      files.delete(name);
    },
    readBytes,
    writeBytes(name, bytes) {
      assertClosed(name);
      files.set(name, Uint8Array.from(bytes));
    },
    async closeAll() {
      await Promise.all([...connections.values()].map(connection => connection.close()));
    },
  };
}
