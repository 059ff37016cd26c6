import { createId } from '../domain/ids';
import type { FileSystemPort } from '../platform/ports';

/** Holds every export, import and backup in progress. Safe to remove at start-up. */
export function getTemporaryRoot(files: FileSystemPort): string {
  return `${files.cacheDirectory}/ferrule`;
}

export async function createTemporaryDirectory(files: FileSystemPort): Promise<string> {
  const directory = `${getTemporaryRoot(files)}/${createId()}`;
  await files.makeDirectory(directory);
  return directory;
}

/** For clean-up that must not fail its action. The start-up sweep removes what it leaves. */
export async function tryRemovePath(files: FileSystemPort, path: string): Promise<void> {
  await files.removePath(path).catch(() => {});
}
