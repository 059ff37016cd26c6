import { unzipSync, zipSync } from 'fflate';
import type { ZipEntry, ZipPort } from '../platform/ports';

interface BinaryFileSystem {
  readBytes(path: string): Uint8Array | Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): void | Promise<void>;
  makeDirectory(path: string): Promise<void>;
}

/** Serves the tests and the browser preview. Holds the whole archive in memory. */
export function createFflateZip(files: BinaryFileSystem): ZipPort {
  return {
    async createZip({ sourcePaths, targetPath, onProgress }) {
      const entries: Record<string, Uint8Array> = {};
      for (const [index, path] of sourcePaths.entries()) {
        entries[path.slice(path.lastIndexOf('/') + 1)] = await files.readBytes(path);
        onProgress((index + 1) / sourcePaths.length);
      }
      await files.writeBytes(targetPath, zipSync(entries, { level: 0 }));
    },

    async listEntries(path) {
      const entries: ZipEntry[] = [];
      unzipSync(await files.readBytes(path), {
        filter({ name, originalSize }) {
          entries.push({ name, size: originalSize });
          return false;
        },
      });
      return entries;
    },

    async extractZip({ path, targetDirectory, onProgress }) {
      const entries = Object.entries(unzipSync(await files.readBytes(path)));
      for (const [index, [name, bytes]] of entries.entries()) {
        if (name.split('/').includes('..')) throw new Error(`Unsafe ZIP entry name: ${name}`);
        const entryPath = `${targetDirectory}/${name}`;
        await files.makeDirectory(entryPath.slice(0, entryPath.lastIndexOf('/')));
        if (!name.endsWith('/')) await files.writeBytes(entryPath, bytes);
        onProgress((index + 1) / entries.length);
      }
    },
  };
}
