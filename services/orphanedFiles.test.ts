import { createId } from '../domain/ids';
import { createArchive, restoreArchive } from '../test/backups';
import { createFilledContext } from '../test/filledLibrary';
import { readStoredData } from '../test/storedData';
import { readRows } from '../test/testContext';
import { exportInventory } from './exports/csvExports';
import { sweepOrphanedFiles } from './orphanedFiles';
import { getPhotoPath } from './photos/photoFiles';
import { addPhoto } from './photos/photos';
import { pickPhoto } from './photos/pickedPhotos';

let context, files;

beforeEach(async () => {
  context = await createFilledContext();
  ({ files } = context.platform);
});

/** Starts a sweep that stalls at its first directory. Returns a function that completes it. */
function startStalledSweep() {
  const { listDirectory } = files;
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  jest
    .spyOn(files, 'listDirectory')
    .mockImplementation(path => resumed.then(() => listDirectory(path)));
  const sweep = sweepOrphanedFiles(context);
  return () => {
    resume();
    return sweep;
  };
}

function runAfterEachCall(methodName, callback) {
  const method = files[methodName];
  jest.spyOn(files, methodName).mockImplementation((...args) => method(...args).then(callback));
}

test('removes orphaned photos, old exports and picker files, and nothing else', async () => {
  const expectedPaths = files.listAllFiles();
  await files.writeText(getPhotoPath(files, `photos/${createId()}.jpg`), 'orphan');
  await exportInventory(context);
  await pickPhoto(context);

  await sweepOrphanedFiles(context);

  expect(files.listAllFiles()).toEqual(expectedPaths);
});

test('removes no photo when the rows cannot be read', async () => {
  const expectedPaths = files.listAllFiles();
  await context.platform.databases.closeAll();

  await expect(sweepOrphanedFiles(context)).rejects.toThrow();

  expect(files.listAllFiles()).toEqual(expectedPaths);
});

test('keeps a new photo whose row is not written yet', async () => {
  const [project] = await readRows(context, 'projects');
  runAfterEachCall('copyFile', startStalledSweep());

  await addPhoto(context, {
    owner: { ownerType: 'project', ownerId: project.id },
    pickedPhoto: (await pickPhoto(context)).pickedPhoto,
    fields: { kind: 'test', caption: '' },
  });

  expect((await readStoredData(context)).photoContents).not.toContain(null);
});

test('keeps an export that is not shared yet', async () => {
  runAfterEachCall('writeText', startStalledSweep());
  await exportInventory(context);
  expect(context.platform.share.sharedFiles).toHaveLength(1);
});

test('keeps the photos of a restore that has not committed yet', async () => {
  const source = await createFilledContext();
  const archive = await createArchive(source);
  const completeSweep = startStalledSweep();
  runAfterEachCall('moveFile', () => Promise.race([completeSweep(), new Promise(setImmediate)]));

  await restoreArchive(context, archive);
  await completeSweep();

  expect(await readStoredData(context)).toEqual(await readStoredData(source));
});
