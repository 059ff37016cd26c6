import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { FileSystemPort } from '../platform/ports';

export interface MemoryFileSystem extends FileSystemPort {
  readBytes(path: string): Uint8Array;
  /** The parent directory must exist. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Returns the sorted absolute paths of all files, at any depth, under `directory`. */
  listAllFiles(directory?: string): string[];
}

/** Where Android and iOS differ, this file system behaves like the stricter one. */
export function createMemoryFileSystem(): MemoryFileSystem {
  const documentDirectory = '/documents';
  const cacheDirectory = '/cache';
  const directories = new Set(['/', documentDirectory, cacheDirectory]);
  const files = new Map<string, Uint8Array>();

  function readBytes(path: string) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return new Uint8Array(bytes);
  }

  function writeBytes(path: string, bytes: Uint8Array) {
    const parent = posix.dirname(path);
    if (!directories.has(parent)) throw new Error(`No such directory: ${parent}`);
    if (directories.has(path)) throw new Error(`Path is a directory: ${path}`);
    files.set(path, new Uint8Array(bytes));
  }

  function copyBytes(sourcePath: string, targetPath: string) {
    if (files.has(targetPath)) throw new Error(`File already exists: ${targetPath}`);
    writeBytes(targetPath, readBytes(sourcePath));
  }

  function listPaths() {
    return [...directories, ...files.keys()];
  }

  return {
    documentDirectory,
    cacheDirectory,
    async getFileSize(path) {
      return files.get(path)?.length ?? null;
    },
    async listDirectory(directory) {
      return listPaths()
        .filter(path => path !== directory && posix.dirname(path) === directory)
        .map(path => posix.basename(path));
    },
    async makeDirectory(directory) {
      if (!posix.isAbsolute(directory)) throw new Error(`Path is not absolute: ${directory}`);
      for (let path = directory; !directories.has(path); path = posix.dirname(path)) {
        if (files.has(path)) throw new Error(`Path is a file: ${path}`);
        directories.add(path);
      }
    },
    async readBase64(path) {
      return Buffer.from(readBytes(path)).toString('base64');
    },
    async readText(path) {
      return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(readBytes(path));
    },
    async writeText(path, text) {
      writeBytes(path, Buffer.from(text));
    },
    async copyFile(sourcePath, targetPath) {
      copyBytes(sourcePath, targetPath);
    },
    async moveFile(sourcePath, targetPath) {
      copyBytes(sourcePath, targetPath);
      files.delete(sourcePath);
    },
    async removePath(removedPath) {
      for (const path of listPaths()) {
        if (path === removedPath || path.startsWith(`${removedPath}/`)) {
          files.delete(path);
          directories.delete(path);
        }
      }
    },
    async hashFile(path) {
      return createHash('sha256').update(readBytes(path)).digest('hex');
    },
    async getImageUri(path) {
      return `file://${path}`;
    },
    readBytes,
    writeBytes,
    listAllFiles(directory = '') {
      return [...files.keys()].filter(path => path.startsWith(`${directory}/`)).sort();
    },
  };
}
