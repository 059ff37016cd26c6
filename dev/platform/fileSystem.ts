import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import type { FileSystemPort } from '../../platform/ports';
import {
  getDirectory,
  ignoreNotFound,
  makeDirectory,
  readBytes,
  readFile,
  removeEntry,
  renameFile,
  writeFile,
} from './opfs';

/** Fails to load, as the URI of a missing file does on a phone. */
const MISSING_IMAGE_URI = 'data:image/jpeg;base64,';

/** One URL for each version of a file, so that asking again does not reload its image. */
const imageUrls = new Map<string, string>();

export const fileSystem: FileSystemPort = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
  getFileSize,
  async listDirectory(path) {
    const directory = await getDirectory(path).catch(ignoreNotFound);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  makeDirectory,
  async readBase64(path) {
    return toBase64(await readBytes(path));
  },
  async readText(path) {
    return (await readFile(path)).text();
  },
  writeText: writeFile,
  async copyFile(sourcePath, targetPath) {
    await assertAbsent(targetPath);
    await writeFile(targetPath, await readFile(sourcePath));
  },
  async moveFile(sourcePath, targetPath) {
    await assertAbsent(targetPath);
    await renameFile(sourcePath, targetPath);
  },
  async removePath(path) {
    await removeEntry(path).catch(ignoreNotFound);
  },
  async hashFile(path) {
    return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await readBytes(path))));
  },
  async getImageUri(path) {
    const file = await readFile(path).catch(ignoreNotFound);
    if (!file) return MISSING_IMAGE_URI;
    const version = `${path}@${file.lastModified}`;
    const url = imageUrls.get(version) ?? URL.createObjectURL(file);
    imageUrls.set(version, url);
    return url;
  },
};

async function getFileSize(path: string) {
  return (await readFile(path).catch(ignoreNotFound))?.size ?? null;
}

async function assertAbsent(path: string) {
  if ((await getFileSize(path)) !== null) {
    throw new Error(`File already exists: ${path}`);
  }
}
