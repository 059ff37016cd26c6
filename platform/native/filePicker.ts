import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePickerPort } from '../ports';
import { fileSystem, removeTemporaryFilesMatching } from './fileSystem';
import { decodeFileUri, encodeFileUri } from './fileUri';
import { waitForPickerDismissal } from './pickerDismissal';

const LOCAL_COPY_NAME = 'picked-file';
/** Where iOS puts its own copy of a picked file, until `keepLocalCopy` moves it. */
const INBOX_NAME_PATTERN = /-Inbox$/;

/** Resolves to null on a cancel, which the library reports as a rejection. */
async function catchCancel<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of the copy, inside a new directory that the caller must remove. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Picked file could not be copied: ${copy.copyError}`);
  }
  return decodeFileUri(copy.localUri);
}

export const filePicker: FilePickerPort = {
  async pickFile({ targetPath, maxBytes }) {
    const isTooLarge = (size: number | null) => size !== null && size > maxBytes;

    // Providers label CSV files inconsistently, so a type filter would disable valid files.
    const selection = await catchCancel(pick({ mode: 'import', type: types.allFiles }));
    if (!selection) {
      return { outcome: 'cancelled' };
    }
    await waitForPickerDismissal();
    const [{ uri, name, size }] = selection;
    if (isTooLarge(size)) {
      if (Platform.OS === 'ios') {
        // In import mode, `uri` is a copy that iOS has already made for the app.
        await fileSystem.removePath(decodeFileUri(uri));
      }
      return { outcome: 'tooLarge' };
    }

    const copyPath = await copyToCache(uri);
    try {
      // Some providers report no size.
      if (isTooLarge(await fileSystem.getFileSize(copyPath))) {
        return { outcome: 'tooLarge' };
      }
      await fileSystem.moveFile(copyPath, targetPath);
      return { outcome: 'picked', name: name ?? 'Unnamed file' };
    } finally {
      await fileSystem.removePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
    }
  },

  async saveFile({ path, mimeType }) {
    const results = await catchCancel(
      saveDocuments({
        sourceUris: [encodeFileUri(path)],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        copy: true,
      }),
    );
    if (!results) {
      return 'cancelled';
    }
    const [{ error }] = results;
    if (error) {
      throw new Error(`File could not be saved: ${error}`);
    }
    return 'saved';
  },

  async removeTemporaryFiles() {
    for (const name of await fileSystem.listDirectory(fileSystem.cacheDirectory)) {
      const directory = `${fileSystem.cacheDirectory}/${name}`;
      if ((await fileSystem.getFileSize(`${directory}/${LOCAL_COPY_NAME}`)) !== null) {
        await fileSystem.removePath(directory);
      }
    }
    await removeTemporaryFilesMatching(INBOX_NAME_PATTERN);
  },
};
