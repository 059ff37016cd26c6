import { PHOTO_KINDS, type PhotoFields } from './photo';
import { formatEnumLabel } from './text';

/** In the order of PHOTO_KINDS. Photos of the same kind keep their order. */
export function sortPhotosByKind<Item extends PhotoFields>(photos: readonly Item[]): Item[] {
  return PHOTO_KINDS.flatMap(kind => photos.filter(photo => photo.kind === kind));
}

/** "Test photo", or with a caption, "Test photo: Two coats over gray". */
export function describePhoto({ kind, caption }: PhotoFields): string {
  const name = `${formatEnumLabel(kind)} photo`;
  return caption ? `${name}: ${caption}` : name;
}
