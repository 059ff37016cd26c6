import { createTestPlatform } from './testPlatform';

test('a database keeps its committed rows when it is opened again', async () => {
  const { databases } = createTestPlatform();
  const connection = await databases.openDatabase('main');
  await connection.execute('create table item (id integer)', []);
  await connection.execute('insert into item values (1)', []);
  await connection.execute('begin', []);
  await connection.execute('insert into item values (2)', []);

  const reopened = await databases.openDatabase('main');

  expect(await reopened.execute('select id from item', [])).toEqual([{ id: 1 }]);
});

test('an unreadable database is unchanged by a failed query', async () => {
  const { databases } = createTestPlatform();
  const bytes = new Uint8Array(4096).fill(7);
  databases.writeBytes('main', bytes);
  const connection = await databases.openDatabase('main');

  await expect(connection.execute('pragma user_version', [])).rejects.toThrow('not a database');
  await connection.close();

  expect(databases.readBytes('main')).toEqual(bytes);
});

test('an empty database can be renamed once it is closed', async () => {
  const { databases } = createTestPlatform();
  const connection = await databases.openDatabase('main');
  await expect(databases.renameDatabase('main', 'old')).rejects.toThrow('is open');

  await connection.close();
  await databases.renameDatabase('main', 'old');

  expect(await databases.listDatabases()).toEqual(['old']);
});

test('a write creates no parent directory', async () => {
  const { files } = createTestPlatform();
  await expect(files.writeText('/cache/new/a.txt', 'a')).rejects.toThrow('No such directory');
});

test.each(['copyFile', 'moveFile'])('%s rejects an existing target', async method => {
  const { files } = createTestPlatform();
  await files.writeText('/cache/a.txt', 'a');
  await files.writeText('/cache/b.txt', 'b');
  await expect(files[method]('/cache/a.txt', '/cache/b.txt')).rejects.toThrow('already exists');
});

test('a file survives a ZIP round trip', async () => {
  const { files, zip } = createTestPlatform();
  const onProgress = () => {};
  await files.writeText('/documents/a.txt', 'è');

  await zip.createZip({
    sourcePaths: ['/documents/a.txt'],
    targetPath: '/cache/a.zip',
    onProgress,
  });
  await zip.extractZip({ path: '/cache/a.zip', targetDirectory: '/cache/output', onProgress });

  expect(await files.readText('/cache/output/a.txt')).toBe('è');
});
