import type { FilePickerPort } from '../../platform/ports';
import { chooseFile, downloadFile } from './fileDialogs';
import { readFile, writeFile } from './opfs';

export const filePicker: FilePickerPort = {
  async pickFile({ targetPath, maxBytes }) {
    const file = await chooseFile();
    if (!file) return { outcome: 'cancelled' };
    if (file.size > maxBytes) return { outcome: 'tooLarge' };
    await writeFile(targetPath, file);
    return { outcome: 'picked', name: file.name };
  },
  async saveFile({ path }) {
    await downloadFile(await readFile(path));
    return 'saved';
  },

  // Every file is written directly to its `targetPath`.
  removeTemporaryFiles: () => Promise.resolve(),
};
