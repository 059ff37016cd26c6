import { sql } from 'kysely';
import { NewerDatabaseError } from '../repository';
import type { Database } from './database';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';

/** Single statements: the phone's binding silently ignores all but the first in a string. */
type Migration = readonly string[];

/** Append only. `PRAGMA user_version` counts the migrations that a database has run. */
export const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA];

async function readScalar(database: Database, statement: string): Promise<unknown> {
  const { rows } = await sql.raw<Record<string, unknown>>(statement).execute(database);
  return Object.values(rows[0] ?? {})[0];
}

/** Throws, without writing, if the database is newer, damaged or not Ferrule's. */
async function readVerifiedVersion(database: Database, latestVersion: number): Promise<number> {
  const version = Number(await readScalar(database, 'PRAGMA user_version'));
  if (version > latestVersion) {
    throw new NewerDatabaseError(`user_version ${version} exceeds latest version ${latestVersion}`);
  }
  const integrity = await readScalar(database, 'PRAGMA quick_check(1)');
  if (integrity !== 'ok') {
    throw new Error(`quick_check failed: ${String(integrity)}`);
  }
  const hasSchema = (await readScalar(database, 'SELECT count(*) FROM sqlite_schema')) !== 0;
  if (hasSchema !== version > 0) {
    throw new Error(`user_version ${version} does not agree with sqlite_schema`);
  }
  return version;
}

/** Commits each pending migration together with its version number. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const currentVersion = await readVerifiedVersion(database, migrations.length);
  for (const [offset, statements] of migrations.slice(currentVersion).entries()) {
    await database.transaction().execute(async transaction => {
      for (const statement of [
        ...statements,
        `PRAGMA user_version = ${currentVersion + offset + 1}`,
      ]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
