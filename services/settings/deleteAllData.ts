import { UserFacingError } from '../../domain/errors';
import { createEmptyLibrary } from '../../domain/library';
import { PHOTO_DIRECTORY } from '../../domain/photo';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import type { ServiceContext } from '../context';
import { removeSecondaryDatabases } from '../databaseFiles';
import { replaceLibrary } from '../library';
import { getPhotoPath } from '../photos/photoFiles';
import { getTemporaryRoot, removeAdapterTemporaryFiles } from '../temporaryFiles';

/** Deletes every row and resets the settings, then removes every file that the app has made. */
export async function deleteAllData({ repository, platform }: ServiceContext): Promise<void> {
  const { databases, files } = platform;
  await repository.runTransaction(store =>
    replaceLibrary(store, { ...createEmptyLibrary(), settings: [DEFAULT_SETTINGS] }),
  );
  const removals = await Promise.allSettled([
    files.removePath(getPhotoPath(files, PHOTO_DIRECTORY)),
    files.removePath(getTemporaryRoot(files)),
    removeAdapterTemporaryFiles(platform),
    removeSecondaryDatabases(databases),
  ]);
  if (removals.some(({ status }) => status === 'rejected')) {
    throw new UserFacingError('Your records were deleted, but some files remain. Try again.');
  }
}
