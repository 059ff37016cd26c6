import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import RNFS from 'react-native-fs';
import type { FileSystemPort } from '../ports';
import { encodeFileUri } from './fileUri';

/** Android would overwrite the target, where iOS rejects. */
async function assertTargetAbsent(targetPath: string): Promise<void> {
  if (await RNFS.exists(targetPath)) {
    throw new Error(`targetPath already exists: ${targetPath}`);
  }
}

export const fileSystem: FileSystemPort = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,

  async getFileSize(path) {
    if (!(await RNFS.exists(path))) {
      return null;
    }
    const entry = await RNFS.stat(path);
    return entry.isFile() ? entry.size : null;
  },

  async listDirectory(path) {
    return (await RNFS.exists(path)) ? RNFS.readdir(path) : [];
  },

  makeDirectory: path => RNFS.mkdir(path),

  readBase64: path => RNFS.readFile(path, 'base64'),

  // The library's 'utf8' mode builds an array of all code points, and throws on a lone surrogate.
  async readText(path) {
    return utf8toString(fromBase64(await RNFS.readFile(path, 'base64')));
  },

  async writeText(path, text) {
    await RNFS.writeFile(path, toBase64(utf8fromStringLoose(text)), 'base64');
  },

  async copyFile(sourcePath, targetPath) {
    await assertTargetAbsent(targetPath);
    await RNFS.copyFile(sourcePath, targetPath);
  },

  async moveFile(sourcePath, targetPath) {
    await assertTargetAbsent(targetPath);
    await RNFS.moveFile(sourcePath, targetPath);
  },

  async removePath(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },

  hashFile: path => RNFS.hash(path, 'sha256'),

  getImageUri: path => Promise.resolve(encodeFileUri(path)),
};

/** Sweeps the directory that native libraries write to: the cache on Android, tmp on iOS. */
export async function removeTemporaryFilesMatching(namePattern: RegExp): Promise<void> {
  for (const entry of await RNFS.readDir(RNFS.TemporaryDirectoryPath)) {
    if (namePattern.test(entry.name)) {
      await fileSystem.removePath(entry.path);
    }
  }
}
