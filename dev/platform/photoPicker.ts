import type { PhotoPickerPort } from '../../platform/ports';
import { chooseFile } from './fileDialogs';
import { fileSystem } from './fileSystem';
import { makeDirectory, writeFile } from './opfs';

const MAX_DIMENSION = 1600;
const JPEG_QUALITY = 0.8;
const TEMPORARY_DIRECTORY = `${fileSystem.cacheDirectory}/photo-picker`;

export interface PhotoPickerOptions {
  isPhotoAccessDenied: () => boolean;
  onOpenAccessSettings: () => void;
}

export function createPhotoPicker(options: PhotoPickerOptions): PhotoPickerPort {
  return {
    async pickPhoto() {
      if (options.isPhotoAccessDenied()) return { outcome: 'denied' };
      const file = await chooseFile('image/*');
      if (!file) return { outcome: 'cancelled' };

      const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}.jpg`;
      await makeDirectory(TEMPORARY_DIRECTORY);
      await writeFile(path, await resizeAsJpeg(file));
      return { outcome: 'picked', path };
    },
    removeTemporaryFiles: () => fileSystem.removePath(TEMPORARY_DIRECTORY),
    async openAccessSettings() {
      options.onOpenAccessSettings();
    },
  };
}

async function resizeAsJpeg(file: File) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_DIMENSION / Math.max(image.width, image.height));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaleLength(image.width), scaleLength(image.height));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
