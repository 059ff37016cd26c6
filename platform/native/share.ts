import Share from 'react-native-share';
import type { SharePort } from '../ports';
import { fileSystem } from './fileSystem';
import { encodeFileUri } from './fileUri';

/** In either case the library would open a share sheet with nothing attached. */
async function assertShareable(path: string): Promise<void> {
  if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
    throw new Error(`Shared file is outside cacheDirectory: ${path}`);
  }
  if ((await fileSystem.getFileSize(path)) === null) {
    throw new Error(`Shared file does not exist: ${path}`);
  }
}

export const share: SharePort = {
  async shareFiles({ paths, mimeType }) {
    if (paths.length === 0) {
      throw new Error('paths must not be empty');
    }
    await Promise.all(paths.map(assertShareable));

    const urls = paths.map(encodeFileUri);
    // On Android `urls` always sends a multi-file intent, which fewer apps accept.
    const attachment = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...attachment, type: mimeType, failOnCancel: false });
  },
};
