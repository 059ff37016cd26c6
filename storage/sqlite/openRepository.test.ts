import { buildBottle } from '../../test/builders';
import { openMemoryConnection } from '../../test/memoryConnection';
import { createTimestamps } from '../../domain/time';
import { openRepository } from './openRepository';

let connection, repository;

beforeEach(async () => {
  connection = await openMemoryConnection();
  repository = await openRepository(connection);
});

const insertBottle = store => store.bottles.upsertMany([buildBottle()]);
const countRows = tableName => repository.runQuery(store => store[tableName].countRows());

/** Inserts a bottle, calls `beforeFailure`, then expects its own error back from the repository. */
async function failTransaction(beforeFailure?) {
  const error = new RangeError('Action failed');
  const transaction = repository.runTransaction(async store => {
    await insertBottle(store);
    await beforeFailure?.();
    throw error;
  });
  await expect(transaction).rejects.toBe(error);
}

test('a failed action is rolled back', async () => {
  await failTransaction();
  expect(await countRows('bottles')).toBe(0);
});

test('a failed COMMIT is rolled back', async () => {
  const project = { id: 'id', name: 'Name', status: 'done', notes: '', nextAction: null };
  const transaction = repository.runTransaction(store =>
    store.projects.upsertMany([{ ...project, coverPhotoId: 'missing', ...createTimestamps() }]),
  );
  await expect(transaction).rejects.toThrow('FOREIGN KEY');
  expect(await countRows('projects')).toBe(0);
});

test('a failed ROLLBACK is repeated before the next statement', async () => {
  await failTransaction(() =>
    jest.spyOn(connection, 'execute').mockRejectedValueOnce(new Error('disk I/O error')),
  );
  expect(await countRows('bottles')).toBe(0);
});

test('the next transaction works after SQLite has rolled back by itself', async () => {
  await failTransaction(() => connection.execute('ROLLBACK', []));
  await repository.runTransaction(insertBottle);
  expect(await countRows('bottles')).toBe(1);
});

test('a concurrent query sees no uncommitted row', async () => {
  let rowCount;
  await failTransaction(() => {
    rowCount = countRows('bottles');
    return new Promise(setImmediate);
  });
  expect(await rowCount).toBe(0);
});

test('commit listeners receive the changed tables of committed transactions only', async () => {
  const listener = jest.fn();
  repository.addCommitListener(listener);
  await failTransaction();
  await repository.runTransaction(insertBottle);
  expect(listener.mock.calls).toEqual([[new Set(['bottles'])]]);
});

test('close waits for the running transaction', async () => {
  let closing;
  const transaction = repository.runTransaction(async store => {
    closing = repository.close();
    await new Promise(setImmediate);
    await insertBottle(store);
  });
  await expect(transaction).resolves.toBeUndefined();
  await closing;
});
