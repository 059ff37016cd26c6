import { createId } from '../domain/ids';
import { PHOTO_DIRECTORY } from '../domain/photo';
import type { ServiceContext } from './context';
import { isAbandonedDatabase, isUnreadableDatabase } from './databaseFiles';
import { getPhotoPath, removePhotoFiles } from './photos/photoFiles';
import { getTemporaryRoot, removeAdapterTemporaryFiles, tryRemovePath } from './temporaryFiles';

/** Holds the repository's lock throughout, so that no restore can start to use one of the files. */
export function removeUnreferencedPhotoFiles(
  { repository, platform }: ServiceContext,
  fileUris: readonly string[],
): Promise<void> {
  return repository.runQuery(async store => {
    const photos = await store.photos.findMany({ fileUri: fileUris });
    const referencedUris = new Set(photos.map(photo => photo.fileUri));
    await removePhotoFiles(
      platform.files,
      fileUris.filter(fileUri => !referencedUris.has(fileUri)).map(fileUri => ({ fileUri })),
    );
  });
}

/**
 * Removes the files that earlier launches left. Start it before any action. Actions may then run
 * concurrently: they name new files with `createId`, so those sort after `launchId` and are skipped.
 */
export async function sweepOrphanedFiles(context: ServiceContext): Promise<void> {
  const { databases, files } = context.platform;
  const launchId = createId();
  const listEarlierNames = async (directory: string) =>
    (await files.listDirectory(directory)).filter(name => name < launchId);

  // Adapters name their own files, so this comes first, before an action can have created one.
  await removeAdapterTemporaryFiles(context.platform);

  const temporaryRoot = getTemporaryRoot(files);
  for (const name of await listEarlierNames(temporaryRoot)) {
    await tryRemovePath(files, `${temporaryRoot}/${name}`);
  }

  const databaseNames = await databases.listDatabases();
  for (const name of databaseNames.filter(name => isAbandonedDatabase(name, launchId))) {
    await databases.removeDatabase(name);
  }

  // The rows of an unreadable database may refer to any photo.
  if (!databaseNames.some(isUnreadableDatabase)) {
    const photoNames = await listEarlierNames(getPhotoPath(files, PHOTO_DIRECTORY));
    await removeUnreferencedPhotoFiles(
      context,
      photoNames.map(name => `${PHOTO_DIRECTORY}/${name}`),
    );
  }
}
