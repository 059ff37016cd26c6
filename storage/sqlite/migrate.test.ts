import { buildBottle } from '../../test/builders';
import { createMemoryDatabases } from '../../test/memoryDatabases';
import { NewerDatabaseError } from '../repository';
import { MIGRATIONS } from './migrate';
import { openRepository } from './openRepository';

const NAME = 'test.db';
const PAGE_BYTES = 4096;
const ADD_COLUMN = "ALTER TABLE bottles ADD COLUMN location TEXT NOT NULL DEFAULT 'rack'";

let databases;

beforeEach(() => {
  databases = createMemoryDatabases();
});

async function migrateTo(migrations, bottles = []) {
  const repository = await openRepository(await databases.openDatabase(NAME), migrations);
  await repository.runTransaction(store => store.bottles.upsertMany(bottles));
  await repository.close();
}

async function executeSql(sql) {
  const connection = await databases.openDatabase(NAME);
  return connection.execute(sql, []).finally(connection.close);
}

async function expectRefusalWithoutWrite(expectedError, migrations = MIGRATIONS) {
  const bytes = databases.readBytes(NAME);
  await expect(migrateTo(migrations)).rejects.toThrow(expectedError);
  expect(Buffer.compare(databases.readBytes(NAME), bytes)).toBe(0);
}

test('a new database gets the latest version', async () => {
  await migrateTo(MIGRATIONS);
  expect(await executeSql('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('a pending migration runs once, on the existing rows', async () => {
  await migrateTo(MIGRATIONS, [buildBottle()]);
  await migrateTo([...MIGRATIONS, [ADD_COLUMN]]);
  await migrateTo([...MIGRATIONS, [ADD_COLUMN]]);
  expect(await executeSql('SELECT location FROM bottles')).toEqual([{ location: 'rack' }]);
});

describe('the file is left byte-identical', () => {
  test('when a migration fails after its first statement', async () => {
    await migrateTo(MIGRATIONS, [buildBottle()]);
    const migrations = [...MIGRATIONS, [ADD_COLUMN, 'DROP TABLE missing']];
    await expectRefusalWithoutWrite('no such table', migrations);
  });

  test('when it is newer', async () => {
    await migrateTo([...MIGRATIONS, [ADD_COLUMN]]);
    await expectRefusalWithoutWrite(NewerDatabaseError);
  });

  test('when it is not a database', async () => {
    databases.writeBytes(NAME, Buffer.alloc(PAGE_BYTES, 'text'));
    await expectRefusalWithoutWrite('not a database');
  });

  test('when one of its pages is damaged', async () => {
    await migrateTo(MIGRATIONS, [buildBottle()]);
    databases.writeBytes(NAME, databases.readBytes(NAME).fill(7, PAGE_BYTES, 2 * PAGE_BYTES));
    await expectRefusalWithoutWrite(/quick_check|malformed/);
  });

  test('when it has tables but no version', async () => {
    await executeSql('CREATE TABLE other (id INTEGER)');
    await expectRefusalWithoutWrite('does not agree');
  });
});
