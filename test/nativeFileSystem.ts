// Stands in for react-native-fs's native module, over a temporary directory, so that the library's
// own JavaScript runs. Import it before any adapter.
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, promises as fs, existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NativeModules } from 'react-native';

const REGULAR_FILE = 0;
const DIRECTORY = 1;

const rootDirectory = mkdtempSync(join(tmpdir(), 'ferrule-'));
export const documentDirectory = `${rootDirectory}/Documents`;
export const cacheDirectory = `${rootDirectory}/Caches`;
export const temporaryDirectory = `${rootDirectory}/tmp`;

async function getAttributes(path: string) {
  const stats = await fs.stat(path);
  return { size: stats.size, type: stats.isDirectory() ? DIRECTORY : REGULAR_FILE };
}

NativeModules.RNFSManager = {
  RNFSDocumentDirectoryPath: documentDirectory,
  RNFSCachesDirectoryPath: cacheDirectory,
  // iOS reports this directory with a trailing slash.
  RNFSTemporaryDirectoryPath: `${temporaryDirectory}/`,
  RNFSFileTypeRegular: REGULAR_FILE,
  RNFSFileTypeDirectory: DIRECTORY,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  exists: async (path: string) => existsSync(path),
  stat: getAttributes,
  readDir: async (directory: string) =>
    Promise.all(
      (await fs.readdir(directory)).map(async name => {
        const path = join(directory, name);
        return { name, path, ...(await getAttributes(path)) };
      }),
    ),
  mkdir: (path: string) => fs.mkdir(path, { recursive: true }),
  readFile: (path: string) => fs.readFile(path, 'base64'),
  writeFile: (path: string, base64: string) => fs.writeFile(path, base64, 'base64'),
  // Both overwrite their target, as on Android.
  copyFile: (sourcePath: string, targetPath: string) => fs.copyFile(sourcePath, targetPath),
  moveFile: (sourcePath: string, targetPath: string) => fs.rename(sourcePath, targetPath),
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm)
      .update(await fs.readFile(path))
      .digest('hex'),
};

beforeEach(() => {
  for (const directory of [documentDirectory, cacheDirectory, temporaryDirectory]) {
    mkdirSync(directory, { recursive: true });
  }
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));
