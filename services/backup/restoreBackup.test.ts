import { createArchive, pickArchive, restoreArchive } from '../../test/backups';
import { createFilledContext } from '../../test/filledLibrary';
import { UNREADABLE_BYTES, corruptDatabase, readStoredData } from '../../test/storedData';
import { createTestContext } from '../../test/testContext';
import { isUnreadableDatabase } from '../databaseFiles';
import { sweepOrphanedFiles } from '../orphanedFiles';
import { getPhotoPath } from '../photos/photoFiles';
import { restoreOverUnreadableDatabase } from './restoreBackup';

let source, archive, expected;

const listPhotoPaths = ({ platform }) =>
  expected.photos.map(photo => getPhotoPath(platform.files, photo.fileUri));

beforeEach(async () => {
  source = await createFilledContext();
  archive = await createArchive(source);
  expected = await readStoredData(source);
});

describe('over another library', () => {
  let target;

  beforeEach(async () => {
    target = await createFilledContext();
    await restoreArchive(target, archive);
  });

  it('replaces every record', async () => {
    expect(await readStoredData(target)).toEqual(expected);
  });

  it('leaves only the photo files of the backup', () => {
    expect(target.platform.files.listAllFiles()).toEqual(listPhotoPaths(target));
  });
});

describe('over the library that it was made from', () => {
  it('changes nothing', async () => {
    await restoreArchive(source, archive);
    expect(await readStoredData(source)).toEqual(expected);
  });

  it('recreates a missing photo file', async () => {
    await source.platform.files.removePath(listPhotoPaths(source)[0]);
    await restoreArchive(source, archive);
    expect(await readStoredData(source)).toEqual(expected);
  });

  it('replaces a damaged photo file', async () => {
    await source.platform.files.writeText(listPhotoPaths(source)[0], 'damaged');
    await restoreArchive(source, archive);
    expect((await readStoredData(source)).photoContents).toEqual(expected.photoContents);
  });
});

describe('over an unreadable database', () => {
  let platform, previousPhotoPaths, context;

  beforeEach(async () => {
    ({ platform } = await createFilledContext());
    previousPhotoPaths = platform.files.listAllFiles();
    await corruptDatabase(platform);
    await restoreOverUnreadableDatabase(platform, await pickArchive(platform, archive));
    context = await createTestContext(platform);
  });

  it('opens with the data of the backup', async () => {
    expect(await readStoredData(context)).toEqual(expected);
  });

  it('keeps the unreadable file through the start-up sweep', async () => {
    await sweepOrphanedFiles(context);
    const names = (await platform.databases.listDatabases()).filter(isUnreadableDatabase);
    expect(names.map(platform.databases.readBytes)).toEqual([UNREADABLE_BYTES]);
  });

  it('keeps the photos of the unreadable database through the start-up sweep', async () => {
    await sweepOrphanedFiles(context);
    expect(platform.files.listAllFiles()).toEqual(expect.arrayContaining(previousPhotoPaths));
  });
});
