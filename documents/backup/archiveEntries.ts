import { sumBy } from '../../domain/collections';
import { PHOTO_DIRECTORY, type Photo } from '../../domain/photo';
import { InvalidBackupError } from './backupProblems';
import { MANIFEST_NAME } from './manifest';

const MEGABYTE = 1_000_000;

export const MAX_ENTRY_COUNT = 50_000;
export const MAX_CONTENT_BYTES = 4000 * MEGABYTE;
/** Leaves room for the ZIP headers of a backup that is at the other limits. */
export const MAX_ARCHIVE_BYTES = MAX_CONTENT_BYTES + 100 * MEGABYTE;
/** JSON is held in memory, unlike photos. */
export const MAX_JSON_BYTES = 200 * MEGABYTE;
export const MAX_JSON_FILE_BYTES = 32 * MEGABYTE;

const SAFE_NAME_PATTERN = /^[\w-]{1,100}\.\w{1,10}$/;

export interface ArchiveEntry {
  name: string;
  /** Uncompressed size in bytes. */
  size: number;
}

/** Checks what can be known without extracting. Writer and reader both apply it. */
export function validateEntries(entries: readonly ArchiveEntry[]): void {
  if (!entries.some(({ name }) => name === MANIFEST_NAME)) {
    throw new InvalidBackupError('notBackup');
  }
  if (!entries.every(({ name }) => SAFE_NAME_PATTERN.test(name))) {
    throw new InvalidBackupError('unsafeName');
  }
  const jsonEntries = entries.filter(({ name }) => name.endsWith('.json'));
  if (
    entries.length > MAX_ENTRY_COUNT ||
    sumBy(entries, ({ size }) => size) > MAX_CONTENT_BYTES ||
    sumBy(jsonEntries, ({ size }) => size) > MAX_JSON_BYTES
  ) {
    throw new InvalidBackupError('tooLarge');
  }
  if (jsonEntries.some(({ size }) => size > MAX_JSON_FILE_BYTES)) {
    throw new InvalidBackupError('invalidRecords');
  }
}

/** True if `entries` has each of `expectedNames` exactly once, and no other name. */
export function hasExactNames(
  entries: readonly ArchiveEntry[],
  expectedNames: readonly string[],
): boolean {
  const unmatchedNames = new Set(expectedNames);
  return (
    entries.length === expectedNames.length &&
    entries.every(({ name }) => unmatchedNames.delete(name))
  );
}

/** A backup stores each photo at its root, under the name of its file. */
export function getPhotoEntryName({ fileUri }: Pick<Photo, 'fileUri'>): string {
  return fileUri.slice(`${PHOTO_DIRECTORY}/`.length);
}
