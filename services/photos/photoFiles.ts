import type { Photo } from '../../domain/photo';
import type { FileSystemPort } from '../../platform/ports';
import type { Store } from '../../storage/repository';
import { tryRemovePath } from '../temporaryFiles';

export function getPhotoPath(files: FileSystemPort, fileUri: string): string {
  return `${files.documentDirectory}/${fileUri}`;
}

/** Deletes and returns the owners' photo rows. Pass them to `removePhotoFiles` after the commit. */
export async function deleteOwnedPhotoRows(
  store: Store,
  ownerIds: readonly string[],
): Promise<Photo[]> {
  const photos = await store.photos.findMany({ ownerId: ownerIds });
  await store.photos.deleteMany({ ownerId: ownerIds });
  return photos;
}

export async function removePhotoFiles(
  files: FileSystemPort,
  photos: readonly Pick<Photo, 'fileUri'>[],
): Promise<void> {
  for (const { fileUri } of photos) {
    await tryRemovePath(files, getPhotoPath(files, fileUri));
  }
}
