import type { Platform } from '../../platform/ports';
import { createFflateZip } from '../../test/fflateZip';
import { createWorkerDatabases } from './databases';
import { downloadFile } from './fileDialogs';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import Gradient from './Gradient';
import { makeDirectory, readBytes, readFile, writeFile } from './opfs';
import { pdf } from './pdf';
import { createPhotoPicker, type PhotoPickerOptions } from './photoPicker';

interface BrowserPlatformOptions extends PhotoPickerOptions {
  onKeepAwakeChange: (isEnabled: boolean) => void;
  /** Called if another tab holds the storage. The platform is ready once that tab closes. */
  onStorageBlocked: () => void;
}

export async function createBrowserPlatform(options: BrowserPlatformOptions): Promise<Platform> {
  const databases = await createWorkerDatabases(options.onStorageBlocked);
  await makeDirectory(fileSystem.documentDirectory);
  await makeDirectory(fileSystem.cacheDirectory);

  return {
    databases,
    files: fileSystem,
    photoPicker: createPhotoPicker(options),
    filePicker,
    pdf,
    share: {
      async shareFiles({ paths }) {
        for (const path of paths) await downloadFile(await readFile(path));
      },
    },
    zip: createFflateZip({ readBytes, writeBytes: writeFile, makeDirectory }),
    display: { hideSplash: () => Promise.resolve(), setKeepAwake: options.onKeepAwakeChange },
    Gradient,
  };
}
