import {
  type ArchiveEntry,
  getPhotoEntryName,
  hasExactNames,
  validateEntries,
} from '../../documents/backup/archiveEntries';
import { InvalidBackupError } from '../../documents/backup/backupProblems';
import { type FileDigest, MANIFEST_NAME, formatManifest } from '../../documents/backup/manifest';
import { getRecordFileName, parseRecordFile } from '../../documents/backup/recordFiles';
import { UserFacingError } from '../../domain/errors';
import { type Library, splitIntoBatches } from '../../domain/library';
import type { Photo } from '../../domain/photo';
import { getTimestamp } from '../../domain/time';
import {
  type TimeSliceOptions,
  createStage,
  mapInTimeSlices,
  readConcurrently,
} from '../../domain/timeSlicing';
import type { FileSystemPort, Platform, ProgressListener } from '../../platform/ports';
import type { ServiceContext } from '../context';
import { readLibrary } from '../library';
import { getPhotoPath } from '../photos/photoFiles';
import { updateSettings } from '../settings/settings';
import { createTemporaryDirectory, tryRemovePath } from '../temporaryFiles';

export type BackupResult =
  { outcome: 'saved'; missingPhotoCount: number } | { outcome: 'cancelled' };

type SourceFile = ArchiveEntry & FileDigest & { path: string };

/** "ferrule-backup-2027-01-08.zip", dated in the device's time zone. */
function getArchiveName(date: Date): string {
  const fields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `ferrule-backup-${fields.map(field => String(field).padStart(2, '0')).join('-')}.zip`;
}

async function writeSourceFile(
  files: FileSystemPort,
  directory: string,
  name: string,
  text: string,
): Promise<SourceFile> {
  const path = `${directory}/${name}`;
  await files.writeText(path, text);
  const sha256 = await files.hashFile(path);
  return { name, path, sha256, size: (await files.getFileSize(path)) ?? 0 };
}

/** Returns null if the photo's file is missing. */
async function findPhotoFile(files: FileSystemPort, photo: Photo): Promise<SourceFile | null> {
  const path = getPhotoPath(files, photo.fileUri);
  const size = await files.getFileSize(path);
  return size === null
    ? null
    : { name: getPhotoEntryName(photo), path, size, sha256: await files.hashFile(path) };
}

/** Applies the reader's checks as it writes, so that it never produces a file that is refused. */
async function writeArchive(
  { files, zip }: Platform,
  { library, directory, targetPath }: { library: Library; directory: string; targetPath: string },
  options: TimeSliceOptions,
): Promise<{ missingPhotoCount: number }> {
  const recordFiles = await mapInTimeSlices(
    [...splitIntoBatches(library).entries()],
    ([index, { tableName, rows }]) => {
      const text = JSON.stringify(rows);
      parseRecordFile(tableName, text);
      return writeSourceFile(files, directory, getRecordFileName(tableName, index), text);
    },
    createStage(options, 0, 0.3),
  );
  const photoLookups = await readConcurrently(
    library.photos,
    photo => findPhotoFile(files, photo),
    createStage(options, 0.3, 0.5),
  );
  const photoFiles = photoLookups.filter(file => file !== null);
  const contentFiles = [...recordFiles, ...photoFiles];
  const manifest = formatManifest(contentFiles.map(({ name, sha256 }) => ({ name, sha256 })));
  const sources = [
    await writeSourceFile(files, directory, MANIFEST_NAME, manifest),
    ...contentFiles,
  ];
  validateEntries(sources);

  await zip.createZip({
    sourcePaths: sources.map(source => source.path),
    targetPath,
    onProgress: createStage(options, 0.5, 1).onProgress,
  });
  const sourceNames = sources.map(source => source.name);
  if (!hasExactNames(await zip.listEntries(targetPath), sourceNames)) {
    throw new Error(`Archive entries differ from the source files: ${targetPath}`);
  }
  return { missingPhotoCount: library.photos.length - photoFiles.length };
}

/** Asks where to save a backup, and records its date only once it has been saved there. */
export async function saveBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  const { repository, platform } = context;
  const lastBackupAt = getTimestamp();
  const library = await repository.runQuery(store =>
    readLibrary(store, createStage({ onProgress }, 0, 0.05)),
  );
  library.settings = library.settings.map(settings => ({ ...settings, lastBackupAt }));

  const directory = await createTemporaryDirectory(platform.files);
  try {
    const path = `${directory}/${getArchiveName(new Date(lastBackupAt))}`;
    const { missingPhotoCount } = await writeArchive(
      platform,
      { library, directory, targetPath: path },
      createStage({ onProgress }, 0.05, 1),
    );
    const outcome = await platform.filePicker.saveFile({ path, mimeType: 'application/zip' });
    if (outcome === 'cancelled') {
      return { outcome };
    }
    await updateSettings(context, { lastBackupAt }).catch(() => {
      throw new UserFacingError('The backup was saved, but Ferrule couldn’t note its date.');
    });
    return { outcome, missingPhotoCount };
  } catch (error) {
    throw error instanceof InvalidBackupError
      ? new InvalidBackupError(error.problem, 'It was not saved.')
      : error;
  } finally {
    await tryRemovePath(platform.files, directory);
  }
}
