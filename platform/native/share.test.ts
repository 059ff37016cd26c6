import { writeFileSync } from 'node:fs';
import { cacheDirectory, documentDirectory } from '../../test/nativeFileSystem';
import { nativeModules, setOperatingSystem } from '../../test/nativeModules';
import { share } from './share';

const { open } = nativeModules.RNShare;

const shareFiles = (...paths) => share.shareFiles({ paths, mimeType: 'text/csv' });

function createFile(name, directory = cacheDirectory) {
  const path = `${directory}/${name}`;
  writeFileSync(path, 'name');
  return path;
}

beforeEach(() => {
  setOperatingSystem('android');
  open.mockResolvedValue({ success: true, message: 'OK' });
});

test('sends one file as url', async () => {
  const path = createFile('paints.csv');
  await shareFiles(path);
  expect(open).toHaveBeenCalledWith({
    url: `file://${path}`,
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('sends several files as urls', async () => {
  const paths = [createFile('paints.csv'), createFile('layers.csv')];
  await shareFiles(...paths);
  expect(open).toHaveBeenCalledWith({
    urls: paths.map(path => `file://${path}`),
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('resolves when the sheet is dismissed', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(shareFiles(createFile('paints.csv'))).resolves.toBeUndefined();
});

test('refuses an empty list', async () => {
  await expect(shareFiles()).rejects.toThrow('must not be empty');
});

test('refuses a missing file', async () => {
  await expect(shareFiles(`${cacheDirectory}/paints.csv`)).rejects.toThrow('does not exist');
});

test('refuses a file outside the cache, which Android cannot serve', async () => {
  const path = createFile('paints.csv', documentDirectory);
  await expect(shareFiles(path)).rejects.toThrow('outside cacheDirectory');
});
