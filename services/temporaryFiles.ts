import { createId } from '../domain/ids';
import type { FileSystemPort, Platform } from '../platform/ports';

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

/** Removes what the pickers and the PDF renderer keep outside the temporary root. */
export async function removeAdapterTemporaryFiles(platform: Platform): Promise<void> {
  await platform.photoPicker.removeTemporaryFiles();
  await platform.filePicker.removeTemporaryFiles();
  await platform.pdf.removeTemporaryFiles();
}
