import { openMemoryConnection } from './memoryConnection';

let connection;

beforeEach(async () => {
  connection = await openMemoryConnection();
});

afterEach(() => connection.close());

test('binds strings, numbers and null', async () => {
  const rows = await connection.execute('select ? as a, ? as b, ? as c;', ['è', 1.5, null]);
  expect(rows).toEqual([{ a: 'è', b: 1.5, c: null }]);
});

test('does not return row keys in SELECT order', async () => {
  const [row] = await connection.execute('select 1 as a, 2 as b', []);
  expect(Object.keys(row)).toEqual(['b', 'a']);
});

test('opens with foreign keys off', async () => {
  expect(await connection.execute('pragma foreign_keys', [])).toEqual([{ foreign_keys: 0 }]);
});

test('rejects a second statement', async () => {
  await expect(connection.execute('select 1; select 2', [])).rejects.toThrow('one statement');
});

test('rejects a function that the native SQLite lacks', async () => {
  await expect(connection.execute('select ceil(1.5)', [])).rejects.toThrow('cannot run');
});

test.each([undefined, true, new Date(0)])('rejects the parameter %p', async value => {
  await expect(connection.execute('select ?', [value])).rejects.toThrow('Parameter 0');
});
