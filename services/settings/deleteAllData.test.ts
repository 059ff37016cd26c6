import { createEmptyLibrary } from '../../domain/library';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { buildBottle } from '../../test/builders';
import { createFilledContext } from '../../test/filledLibrary';
import { corruptDatabase } from '../../test/storedData';
import { createTestContext, readAllTables, writeRows } from '../../test/testContext';
import { DATABASE_NAME } from '../databaseFiles';
import { exportAllData } from '../exports/csvExports';
import { pickPhoto } from '../photos/pickedPhotos';
import { resetUnreadableDatabase } from '../startup';
import { deleteAllData } from './deleteAllData';

let context, platform;

beforeEach(async () => {
  context = await createFilledContext();
  ({ platform } = context);
});

test('deletes every row and resets the settings', async () => {
  await deleteAllData(context);
  expect(await readAllTables(context)).toEqual({
    ...createEmptyLibrary(),
    settings: [DEFAULT_SETTINGS],
  });
});

test('removes photos, cached exports and picker files', async () => {
  await exportAllData(context);
  await pickPhoto(context);
  await deleteAllData(context);
  expect(platform.files.listAllFiles()).toEqual([]);
});

test.each(['filePicker', 'pdf'])('removes the temporary files of the %s port', async portName => {
  const removeTemporaryFiles = jest.spyOn(platform[portName], 'removeTemporaryFiles');
  await deleteAllData(context);
  expect(removeTemporaryFiles).toHaveBeenCalled();
});

test('removes an unreadable database that was kept', async () => {
  await corruptDatabase(platform);
  await resetUnreadableDatabase(platform);
  await deleteAllData(await createTestContext(platform));
  expect(await platform.databases.listDatabases()).toEqual([DATABASE_NAME]);
});

test('leaves no deleted or overwritten text in the database file', async () => {
  const bottles = Array.from({ length: 1000 }, (_, index) =>
    buildBottle({ name: `secret ${(index * 7919) % 1000}`, notes: 'secret '.repeat(index) }),
  );
  await writeRows(context, 'bottles', bottles);
  await writeRows(
    context,
    'bottles',
    bottles.map(bottle => ({ ...bottle, notes: 'secret' })),
  );

  await deleteAllData(context);

  await context.repository.close();
  const content = Buffer.from(platform.databases.readBytes(DATABASE_NAME)).toString('latin1');
  expect(content.match(/secret|khorne|crimson|tufts|dabs/gi)).toBeNull();
});

test('reports files that could not be removed', async () => {
  jest.spyOn(platform.files, 'removePath').mockRejectedValueOnce(new Error('I/O error'));
  await expect(deleteAllData(context)).rejects.toThrow('some files remain');
});
