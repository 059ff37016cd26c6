import { Linking } from 'react-native';
import {
  launchImageLibrary,
  type Asset,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPickerPort } from '../ports';
import { fileSystem, removeTemporaryFilesMatching } from './fileSystem';
import { decodeFileUri } from './fileUri';
import { waitForPickerDismissal } from './pickerDismissal';

const MAX_EDGE_PIXELS = 1600;

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  // Any value below 1 forces the re-encode that drops location data.
  quality: 0.8,
  // Makes iOS deliver HEIC photos as JPEG.
  assetRepresentationMode: 'compatible',
};

/** Android prefixes its copies. iOS names them with a UUID. */
const TEMPORARY_NAME_PATTERN = /^rn_image_picker_lib_temp_|^[0-9A-F-]{36}\.(jpg|png|gif)$/;

let resolveLatestLaunch: ((response: ImagePickerResponse) => void) | undefined;

/**
 * The native module keeps one callback, so a new launch cancels an unanswered one.
 * A lock would never be released after Android runs out of memory, when no answer comes.
 */
function launchPicker(): Promise<ImagePickerResponse> {
  resolveLatestLaunch?.({ didCancel: true });
  return new Promise((resolve, reject) => {
    resolveLatestLaunch = resolve;
    launchImageLibrary(PICKER_OPTIONS).then(resolve, reject);
  });
}

/** Both platforms report success even when they failed to load, copy or resize the photo. */
async function getVerifiedPath({ uri, width = 0, height = 0 }: Asset): Promise<string> {
  if (!uri || width <= 0 || height <= 0) {
    throw new Error(`Picked photo could not be decoded: width ${width}, height ${height}`);
  }
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    throw new Error(`Picked photo was not re-encoded: width ${width}, height ${height}`);
  }
  const path = decodeFileUri(uri);
  if (!(await fileSystem.getFileSize(path))) {
    throw new Error(`Picked photo is missing or empty: ${path}`);
  }
  return path;
}

export const photoPicker: PhotoPickerPort = {
  async pickPhoto() {
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker();
    if (didCancel) {
      return { outcome: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { outcome: 'denied' };
    }
    const asset = assets?.[0];
    if (!asset) {
      throw new Error(`Photo picker failed: ${errorMessage ?? errorCode ?? 'no asset'}`);
    }
    await waitForPickerDismissal();
    return { outcome: 'picked', path: await getVerifiedPath(asset) };
  },

  removeTemporaryFiles: () => removeTemporaryFilesMatching(TEMPORARY_NAME_PATTERN),

  openAccessSettings: () => Linking.openSettings(),
};
