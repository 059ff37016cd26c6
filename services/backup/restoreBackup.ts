import { getPhotoEntryName } from '../../documents/backup/archiveEntries';
import { createId } from '../../domain/ids';
import { PHOTO_DIRECTORY, type Photo } from '../../domain/photo';
import { type TimeSliceOptions, createStage, mapInTimeSlices } from '../../domain/timeSlicing';
import type { FileSystemPort, Platform } from '../../platform/ports';
import type { ServiceContext } from '../context';
import { replaceUnreadableDatabase } from '../databaseFiles';
import { replaceLibrary } from '../library';
import { removeUnreferencedPhotoFiles } from '../orphanedFiles';
import { getPhotoPath } from '../photos/photoFiles';
import { type VerifiedBackup, discardBackup } from './pickBackup';

/**
 * Moves the photo's file into app storage, and returns its `fileUri`. Never overwrites: an
 * identical file is reused, and a different file of the same name forces a new name.
 */
async function installPhotoFile(
  files: FileSystemPort,
  backup: VerifiedBackup,
  photo: Photo,
): Promise<string> {
  const entryName = getPhotoEntryName(photo);
  const expectedHash = backup.hashesByName.get(entryName);
  if (expectedHash === undefined) {
    return photo.fileUri;
  }
  const path = getPhotoPath(files, photo.fileUri);
  const isNameTaken = (await files.getFileSize(path)) !== null;
  if (isNameTaken && (await files.hashFile(path)) === expectedHash) {
    return photo.fileUri;
  }
  const extension = entryName.slice(entryName.lastIndexOf('.'));
  const fileUri = isNameTaken ? `${PHOTO_DIRECTORY}/${createId()}${extension}` : photo.fileUri;
  await files.moveFile(`${backup.directory}/${entryName}`, getPhotoPath(files, fileUri));
  return fileUri;
}

/** Replaces every record and photo, or none. Consumes `backup` in either case. */
export async function restoreBackup(
  context: ServiceContext,
  backup: VerifiedBackup,
  options: TimeSliceOptions = {},
): Promise<void> {
  const { repository, platform } = context;
  const { files } = platform;
  const affectedUris: string[] = [];
  try {
    // Files are installed under the transaction's lock, which keeps the start-up sweep off them.
    await repository.runTransaction(async store => {
      for (const { fileUri } of await store.photos.findMany()) {
        affectedUris.push(fileUri);
      }
      await files.makeDirectory(getPhotoPath(files, PHOTO_DIRECTORY));
      const photos = await mapInTimeSlices(
        backup.library.photos,
        async photo => {
          const fileUri = await installPhotoFile(files, backup, photo);
          affectedUris.push(fileUri);
          return { ...photo, fileUri };
        },
        createStage(options, 0, 0.4),
      );
      await replaceLibrary(store, { ...backup.library, photos }, createStage(options, 0.4, 1));
    });
  } finally {
    // Removes the replaced photos after a commit, and the installed ones after a rollback.
    // If it fails, the start-up sweep does the same.
    await removeUnreferencedPhotoFiles(context, affectedUris).catch(() => {});
    await discardBackup(platform, backup);
  }
}

/** Restores into a new database, and keeps the unreadable one and its photos. */
export function restoreOverUnreadableDatabase(
  platform: Platform,
  backup: VerifiedBackup,
  options: TimeSliceOptions = {},
): Promise<void> {
  return replaceUnreadableDatabase(platform.databases, repository =>
    restoreBackup({ repository, platform }, backup, options),
  );
}
