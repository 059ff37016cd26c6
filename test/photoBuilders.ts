import { addPhoto } from '../services/photos/photos';
import { pickPhoto } from '../services/photos/pickedPhotos';
import { JPEG_BYTES } from './scriptedPickers';

export const PNG_BYTES = new Uint8Array(Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'));

/** A JPEG file padded to `byteCount`. */
export function buildJpegBytes(byteCount) {
  return Buffer.concat([JPEG_BYTES], byteCount);
}

/** Picks `content` and stores it as a photo of `owner`. */
export async function addOwnedPhoto(
  context,
  ownerType,
  owner,
  { content = JPEG_BYTES, ...fields } = {},
) {
  context.platform.photoPicker.nextPick = { content };
  const { pickedPhoto } = await pickPhoto(context);
  return addPhoto(context, {
    owner: { ownerType, ownerId: owner.id },
    pickedPhoto,
    fields: { kind: 'reference', caption: '', ...fields },
  });
}
