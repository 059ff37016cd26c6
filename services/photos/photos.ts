import { createId } from '../../domain/ids';
import {
  PHOTO_DIRECTORY,
  type Photo,
  type PhotoFields,
  type PhotoOwner,
  photoFieldsSchema,
} from '../../domain/photo';
import { sortPhotosByKind } from '../../domain/photoDisplay';
import { getTimestamp } from '../../domain/time';
import { parseInput } from '../../domain/validation';
import type { ServiceContext } from '../context';
import { getPhotoPath, removePhotoFiles } from './photoFiles';
import { type PickedPhoto, discardPickedPhoto } from './pickedPhotos';

/** Sorted by kind, then oldest first. */
export function listPhotos({ repository }: ServiceContext, ownerId: string): Promise<Photo[]> {
  return repository.runQuery(async store =>
    sortPhotosByKind(await store.photos.findMany({ ownerId })),
  );
}

/** Returns a URI that an `Image` can display, or null if the file is missing. */
export async function findPhotoUri(
  { platform: { files } }: ServiceContext,
  fileUri: string,
): Promise<string | null> {
  const path = getPhotoPath(files, fileUri);
  return (await files.getFileSize(path)) ? files.getImageUri(path) : null;
}

interface NewPhoto {
  owner: PhotoOwner;
  pickedPhoto: PickedPhoto;
  fields: PhotoFields;
}

/** Copies the file before writing its row. After a failure, `pickedPhoto` is valid for a retry. */
export async function addPhoto(
  context: ServiceContext,
  { owner, pickedPhoto, fields }: NewPhoto,
): Promise<Photo> {
  const { files } = context.platform;
  const id = createId();
  const photo = {
    ...parseInput(photoFieldsSchema, fields),
    ...owner,
    id,
    fileUri: `${PHOTO_DIRECTORY}/${id}.${pickedPhoto.extension}`,
    takenAt: getTimestamp(),
  };
  try {
    await files.makeDirectory(getPhotoPath(files, PHOTO_DIRECTORY));
    await files.copyFile(pickedPhoto.path, getPhotoPath(files, photo.fileUri));
    await context.repository.runTransaction(store => store.photos.upsertMany([photo]));
  } catch (error) {
    await removePhotoFiles(files, [photo]);
    throw error;
  }
  await discardPickedPhoto(context);
  return photo;
}

export function updatePhoto(
  { repository }: ServiceContext,
  { photoId, fields }: { photoId: string; fields: PhotoFields },
): Promise<void> {
  return repository.runTransaction(async store => {
    const photo = await store.photos.getById(photoId);
    await store.photos.upsertMany([{ ...photo, ...parseInput(photoFieldsSchema, fields) }]);
  });
}

export async function removePhoto(
  { repository, platform }: ServiceContext,
  photoId: string,
): Promise<void> {
  const deletedPhotos = await repository.runTransaction(async store => {
    const photos = await store.photos.findMany({ id: photoId });
    await store.photos.deleteMany({ id: photoId });
    return photos;
  });
  await removePhotoFiles(platform.files, deletedPhotos);
}

/** The cover that the painter chose, or null if the project's cover is automatic. */
export function findCoverPhotoId(
  { repository }: ServiceContext,
  projectId: string,
): Promise<string | null> {
  return repository.runQuery(
    async store => (await store.projects.findById(projectId))?.coverPhotoId ?? null,
  );
}

/** A null `photoId` makes the cover automatic again. */
export function setCoverPhoto(
  { repository }: ServiceContext,
  { projectId, photoId }: { projectId: string; photoId: string | null },
): Promise<void> {
  return repository.runTransaction(async store => {
    const project = await store.projects.getById(projectId);
    await store.projects.upsertMany([
      { ...project, coverPhotoId: photoId, updatedAt: getTimestamp() },
    ]);
  });
}
