import { proxy, wrap } from 'comlink';
import type { DatabasePort } from '../../platform/ports';
import type { SqliteWorker } from './sqliteWorker';

export async function createWorkerDatabases(onBlocked: () => void): Promise<DatabasePort> {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
  );
  await worker.openStorage(proxy(onBlocked));

  return {
    async openDatabase(name) {
      const connectionId = await worker.openConnection(name);
      return {
        execute: (sql, parameters) => worker.execute(connectionId, sql, parameters),
        close: () => worker.closeConnection(connectionId),
      };
    },
    listDatabases: () => worker.listDatabases(),
    renameDatabase: (sourceName, targetName) => worker.renameDatabase(sourceName, targetName),
    removeDatabase: name => worker.removeDatabase(name),
  };
}
