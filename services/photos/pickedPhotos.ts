import { UserFacingError } from '../../domain/errors';
import type { FileSystemPort } from '../../platform/ports';
import type { ServiceContext } from '../context';

/** The first bytes of each accepted format, in base64. The picker's own type is unreliable. */
const IMAGE_FORMATS = [
  { extension: 'jpg', signature: '/9j/' },
  { extension: 'png', signature: 'iVBORw0KGg' },
] as const;

/** A temporary file, which lasts until `addPhoto` succeeds or `discardPickedPhoto` is called. */
export interface PickedPhoto {
  path: string;
  extension: (typeof IMAGE_FORMATS)[number]['extension'];
  previewUri: string;
}

type PhotoPick =
  { outcome: 'picked'; pickedPhoto: PickedPhoto } | { outcome: 'cancelled' | 'denied' };

async function inspectPickedFile(files: FileSystemPort, path: string): Promise<PickedPhoto> {
  const content = await files.readBase64(path);
  const format = IMAGE_FORMATS.find(({ signature }) => content.startsWith(signature));
  if (!format) {
    throw new UserFacingError('That image can’t be added. Choose a JPEG or PNG photo.');
  }
  return { path, extension: format.extension, previewUri: await files.getImageUri(path) };
}

/** Opens the system picker. Nothing is stored until the result is passed to `addPhoto`. */
export async function pickPhoto(context: ServiceContext): Promise<PhotoPick> {
  const { files, photoPicker } = context.platform;
  try {
    const result = await photoPicker.pickPhoto();
    return result.outcome === 'picked'
      ? { outcome: 'picked', pickedPhoto: await inspectPickedFile(files, result.path) }
      : result;
  } catch (error) {
    await discardPickedPhoto(context);
    throw error;
  }
}

/** Never rejects: the next call removes whatever this one leaves. */
export async function discardPickedPhoto({ platform }: ServiceContext): Promise<void> {
  await platform.photoPicker.removeTemporaryFiles().catch(() => {});
}

export function openPhotoAccessSettings({ platform }: ServiceContext): Promise<void> {
  return platform.photoPicker.openAccessSettings();
}
