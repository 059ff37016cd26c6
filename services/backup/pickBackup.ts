import {
  type ArchiveEntry,
  MAX_ARCHIVE_BYTES,
  MAX_JSON_FILE_BYTES,
  getPhotoEntryName,
  hasExactNames,
  validateEntries,
} from '../../documents/backup/archiveEntries';
import { InvalidBackupError } from '../../documents/backup/backupProblems';
import { type FileDigest, MANIFEST_NAME, parseManifest } from '../../documents/backup/manifest';
import { findTableName, parseRecordFile } from '../../documents/backup/recordFiles';
import { getIds } from '../../domain/collections';
import { type Library, appendBatch, createEmptyLibrary } from '../../domain/library';
import {
  type StageOptions,
  type TimeSliceOptions,
  createStage,
  mapInTimeSlices,
  readConcurrently,
} from '../../domain/timeSlicing';
import type { DatabasePort, FileSystemPort, Platform, ZipPort } from '../../platform/ports';
import { runOnScratchDatabase } from '../databaseFiles';
import { replaceLibrary } from '../library';
import { createTemporaryDirectory, tryRemovePath } from '../temporaryFiles';

/** No entry of a valid archive can have this name. */
const PICKED_ARCHIVE_NAME = 'picked.backup.zip';

/** A backup that has passed every check. Restore it or discard it. */
export interface VerifiedBackup {
  /** Holds the extracted entries. */
  directory: string;
  createdAt: string;
  library: Library;
  hashesByName: ReadonlyMap<string, string>;
  /** Photos whose files were already missing when the backup was made. */
  missingPhotoCount: number;
}

async function extractArchive(
  zip: ZipPort,
  { path, targetDirectory }: { path: string; targetDirectory: string },
  { onProgress }: StageOptions,
): Promise<ArchiveEntry[]> {
  const entries = await zip.listEntries(path).catch(() => {
    throw new InvalidBackupError('notZip');
  });
  validateEntries(entries);
  await zip.extractZip({ path, targetDirectory, onProgress }).catch(() => {
    throw new InvalidBackupError('notExtracted');
  });
  return entries;
}

/** Checks the actual size, because an archive's headers can understate it. */
async function readJsonText(files: FileSystemPort, path: string): Promise<string> {
  const size = await files.getFileSize(path);
  if (size === null || size > MAX_JSON_FILE_BYTES) {
    throw new InvalidBackupError('damaged');
  }
  return files.readText(path).catch(() => {
    throw new InvalidBackupError('damaged');
  });
}

async function readVerifiedFiles(
  files: FileSystemPort,
  { directory, digests }: { directory: string; digests: FileDigest[] },
  options: TimeSliceOptions,
): Promise<Library> {
  await readConcurrently(
    digests,
    async ({ name, sha256 }) => {
      if ((await files.hashFile(`${directory}/${name}`)) !== sha256) {
        throw new InvalidBackupError('damaged');
      }
    },
    createStage(options, 0, 0.4),
  );

  const library = createEmptyLibrary();
  const recordFiles = digests.flatMap(({ name }) => {
    const tableName = findTableName(name);
    return tableName ? [{ tableName, path: `${directory}/${name}` }] : [];
  });
  await mapInTimeSlices(
    recordFiles,
    async ({ tableName, path }) => {
      const rows = parseRecordFile(tableName, await readJsonText(files, path));
      appendBatch(library, { tableName, rows });
    },
    createStage(options, 0.4, 1),
  );
  return library;
}

/** Lets SQLite check references and uniqueness, by restoring the rows into a scratch database. */
async function verifyConstraints(
  databases: DatabasePort,
  library: Library,
  options: TimeSliceOptions,
) {
  // An upsert would merge rows that share an id.
  if (Object.values(library).some(rows => new Set(getIds(rows)).size < rows.length)) {
    throw new InvalidBackupError('invalidRecords');
  }
  try {
    await runOnScratchDatabase(databases, repository =>
      repository.runTransaction(store => replaceLibrary(store, library, options)),
    );
  } catch (error) {
    const isViolation = String(error).includes('constraint failed');
    throw isViolation ? new InvalidBackupError('invalidRecords') : error;
  }
}

async function verifyArchive(
  { databases, files, zip }: Platform,
  { path, directory }: { path: string; directory: string },
  options: TimeSliceOptions,
): Promise<VerifiedBackup> {
  options.onProgress?.(0);
  const entries = await extractArchive(
    zip,
    { path, targetDirectory: directory },
    createStage(options, 0, 0.3),
  );
  await tryRemovePath(files, path);

  const digests = parseManifest(await readJsonText(files, `${directory}/${MANIFEST_NAME}`));
  if (!hasExactNames(entries, [MANIFEST_NAME, ...digests.map(digest => digest.name)])) {
    throw new InvalidBackupError('damaged');
  }
  const library = await readVerifiedFiles(
    files,
    { directory, digests },
    createStage(options, 0.3, 0.8),
  );
  const createdAt = library.settings[0]?.lastBackupAt;
  if (!createdAt) {
    throw new InvalidBackupError('invalidRecords');
  }
  await verifyConstraints(databases, library, createStage(options, 0.8, 1));

  const hashesByName = new Map(digests.map(({ name, sha256 }) => [name, sha256]));
  const missingPhotos = library.photos.filter(photo => !hashesByName.has(getPhotoEntryName(photo)));
  return { directory, createdAt, library, hashesByName, missingPhotoCount: missingPhotos.length };
}

/**
 * Asks for a backup and checks all of it, without using the main database.
 * Returns null if the picker is cancelled. Progress starts once a file has been picked.
 */
export async function pickBackup(
  platform: Platform,
  options: TimeSliceOptions = {},
): Promise<VerifiedBackup | null> {
  const directory = await createTemporaryDirectory(platform.files);
  const path = `${directory}/${PICKED_ARCHIVE_NAME}`;
  let backup: VerifiedBackup | null = null;
  try {
    const { outcome } = await platform.filePicker.pickFile({
      targetPath: path,
      maxBytes: MAX_ARCHIVE_BYTES,
    });
    if (outcome === 'tooLarge') {
      throw new InvalidBackupError('tooLarge');
    }
    if (outcome === 'picked') {
      backup = await verifyArchive(platform, { path, directory }, options);
    }
    return backup;
  } finally {
    if (!backup) {
      await tryRemovePath(platform.files, directory);
    }
  }
}

export function discardBackup({ files }: Platform, { directory }: VerifiedBackup): Promise<void> {
  return tryRemovePath(files, directory);
}
