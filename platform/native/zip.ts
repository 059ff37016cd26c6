import * as ZipArchive from 'react-native-zip-archive';
import type { ProgressListener, ZipPort } from '../ports';

async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = ZipArchive.subscribe(({ progress }) => {
    // The library divides by the total size, which can be zero.
    onProgress(Number.isNaN(progress) ? 0 : progress);
  });
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const zip: ZipPort = {
  // Archives consist mostly of photos, which a higher level would not shrink.
  createZip: ({ sourcePaths, targetPath, onProgress }) =>
    runWithProgress(
      () => ZipArchive.zip(sourcePaths, targetPath, ZipArchive.BEST_SPEED),
      onProgress,
    ),

  async listEntries(path) {
    const entries = await ZipArchive.listContents(path);
    return entries.map(({ path: name, size }) => ({ name, size }));
  },

  extractZip: ({ path, targetDirectory, onProgress }) =>
    runWithProgress(() => ZipArchive.unzip(path, targetDirectory), onProgress),
};
