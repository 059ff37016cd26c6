import { unzipSync } from 'fflate';
import { MAX_CONTENT_BYTES } from '../../documents/backup/archiveEntries';
import { ROWS_PER_BATCH } from '../../domain/library';
import { createArchive, restoreArchive } from '../../test/backups';
import { buildBottle } from '../../test/builders';
import { createFilledContext } from '../../test/filledLibrary';
import { readStoredData } from '../../test/storedData';
import { createTestContext, readRows, writeRows } from '../../test/testContext';
import { getPhotoPath } from '../photos/photoFiles';
import { getSettings } from '../settings/settings';
import { saveBackup } from './saveBackup';

let context, files, filePicker;

beforeEach(async () => {
  context = await createFilledContext();
  ({ files, filePicker } = context.platform);
});

async function removeFirstPhotoFile() {
  const [photo] = await readRows(context, 'photos');
  await files.removePath(getPhotoPath(files, photo.fileUri));
}

describe('a backup restores identically on another phone', () => {
  async function expectRoundTrip(source) {
    const target = await createTestContext();
    await restoreArchive(target, await createArchive(source));
    expect(await readStoredData(target)).toEqual(await readStoredData(source));
  }

  test('for a filled library', () => expectRoundTrip(context));

  test('for an empty library', async () => expectRoundTrip(await createTestContext()));

  test('when the file of a photo is missing', async () => {
    await removeFirstPhotoFile();
    await expectRoundTrip(context);
  });

  test('when a table spans several record files', async () => {
    const bottles = Array.from({ length: 2 * ROWS_PER_BATCH }, () => buildBottle());
    await writeRows(context, 'bottles', bottles);
    await expectRoundTrip(context);
  });
});

test('saves one ZIP that is named for its date', async () => {
  await saveBackup(context);
  expect(filePicker.savedFiles).toMatchObject([
    {
      name: expect.stringMatching(/^ferrule-backup-\d{4}-\d\d-\d\d\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
});

test('never reads a photo into JavaScript', async () => {
  const readBase64 = jest.spyOn(files, 'readBase64');
  await saveBackup(context);
  expect(readBase64).not.toHaveBeenCalled();
});

test('leaves out a photo file that no row refers to', async () => {
  await files.writeText(getPhotoPath(files, 'photos/orphan.jpg'), 'deleted photo');
  expect(Object.keys(unzipSync(await createArchive(context)))).not.toContain('orphan.jpg');
});

test('counts the photos whose files are missing', async () => {
  await removeFirstPhotoFile();
  expect(await saveBackup(context)).toEqual({ outcome: 'saved', missingPhotoCount: 1 });
});

test('records the date of a saved backup', async () => {
  await saveBackup(context);
  expect((await getSettings(context)).lastBackupAt).toEqual(expect.any(String));
});

test('records no date when saving is cancelled', async () => {
  filePicker.nextSave = 'cancelled';
  await saveBackup(context);
  expect((await getSettings(context)).lastBackupAt).toBeNull();
});

test('leaves no temporary file', async () => {
  await saveBackup(context);
  expect(files.listAllFiles(files.cacheDirectory)).toEqual([]);
});

describe('saves no backup that a restore would refuse', () => {
  afterEach(() => expect(filePicker.savedFiles).toEqual([]));

  test('when the library exceeds the size limit', async () => {
    jest.spyOn(files, 'getFileSize').mockResolvedValue(MAX_CONTENT_BYTES);
    await expect(saveBackup(context)).rejects.toMatchObject({ problem: 'tooLarge' });
  });

  test('when a stored row is invalid', async () => {
    await writeRows(context, 'bottles', [buildBottle({ createdAt: 'yesterday' })]);
    await expect(saveBackup(context)).rejects.toMatchObject({ problem: 'invalidRecords' });
  });

  test('when the ZIP library skips a file', async () => {
    const { createZip } = context.platform.zip;
    jest
      .spyOn(context.platform.zip, 'createZip')
      .mockImplementation(options =>
        createZip({ ...options, sourcePaths: options.sourcePaths.slice(0, -1) }),
      );
    await expect(saveBackup(context)).rejects.toThrow('differ from the source files');
  });
});
