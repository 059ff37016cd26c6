import {
  type DatabaseConnection,
  type Driver,
  type Expression,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../sqlConnection';
import type { DatabaseSchema } from './tableMappings';

export type Database = Kysely<DatabaseSchema>;

/** Serializes all use of one connection, and owns its transactions. */
class SingleConnectionDriver implements Driver {
  private readonly connection: SqlConnection;
  private lockQueue = Promise.resolve();
  private releaseLock = () => {};
  private isRollbackPending = false;

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  async init(): Promise<void> {
    await this.connection.execute('PRAGMA foreign_keys = ON', []);
    // Overwrites deleted content, which would otherwise stay readable in the file's free pages.
    await this.connection.execute('PRAGMA secure_delete = ON', []);
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    this.releaseLock = await new Promise<() => void>(grantLock => {
      this.lockQueue = this.lockQueue.then(() => new Promise(release => grantLock(release)));
    });
    return {
      executeQuery: async <Row>(query: { sql: string; parameters: readonly unknown[] }) => ({
        rows: (await this.executeStatement(query.sql, query.parameters as SqlValue[])) as Row[],
      }),
      streamQuery: () => {
        throw new Error('SingleConnectionDriver does not support streamQuery');
      },
    };
  }

  async releaseConnection(): Promise<void> {
    this.releaseLock();
  }

  async beginTransaction(): Promise<void> {
    await this.executeStatement('BEGIN IMMEDIATE');
  }

  async commitTransaction(): Promise<void> {
    await this.executeStatement('COMMIT');
  }

  async rollbackTransaction(): Promise<void> {
    this.isRollbackPending = true;
    // Throwing would hide the error that caused the rollback. The next statement retries it.
    await this.finishRollback().catch(() => {});
  }

  async destroy(): Promise<void> {
    // The phone's binding refuses to close while a statement is pending.
    await this.acquireConnection();
    await this.connection.close().finally(this.releaseLock);
  }

  private async executeStatement(statement: string, parameters: SqlValue[] = []) {
    if (this.isRollbackPending) {
      await this.finishRollback();
    }
    return this.connection.execute(statement, parameters);
  }

  private async finishRollback(): Promise<void> {
    try {
      await this.connection.execute('ROLLBACK', []);
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk.
      if (!String(error).includes('no transaction is active')) {
        throw error;
      }
    }
    this.isRollbackPending = false;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  return new Kysely({
    dialect: {
      createDriver: () => new SingleConnectionDriver(connection),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: database => new SqliteIntrospector(database),
    },
  });
}

/** The right side of an IN, bound as one JSON parameter so that its length is unlimited. */
export function toSqlList(values: readonly unknown[]) {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Returns `columns` of the rows of `subquery`, in its order. SQLite sends them as one JSON text,
 * because a binding that builds an object for each row is several times slower than JSON.parse.
 */
export async function selectRows<Row>(
  database: Database,
  columns: readonly string[],
  subquery: Expression<unknown>,
): Promise<Row[]> {
  const entries = sql.raw(columns.map(column => `'${column}', "${column}"`).join(', '));
  const { rows } = await sql<{ json: string }>`
    SELECT json_group_array(json_object(${entries})) AS json FROM (${subquery})
  `.execute(database);
  return rows.flatMap(({ json }) => JSON.parse(json) as Row[]);
}
