import type { FilePickerPort, PhotoPickerPort } from '../platform/ports';
import type { MemoryFileSystem } from './memoryFileSystem';
import { recordFile, type RecordedFile } from './recordedFile';

/** The start and end markers of a JPEG file, around a JFIF header. */
export const JPEG_BYTES = new Uint8Array(
  Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex'),
);

export interface ScriptedPhotoPicker extends PhotoPickerPort {
  /** What `pickPhoto` does until this is set again. Starts as a pick of `JPEG_BYTES`. */
  nextPick: { content: Uint8Array } | 'cancelled' | 'denied';
  settingsOpenCount: number;
}

export function createScriptedPhotoPicker(files: MemoryFileSystem): ScriptedPhotoPicker {
  const directory = `${files.cacheDirectory}/photo-picker`;
  let pickCount = 0;

  const picker: ScriptedPhotoPicker = {
    nextPick: { content: JPEG_BYTES },
    settingsOpenCount: 0,
    async pickPhoto() {
      const pick = picker.nextPick;
      if (typeof pick === 'string') return { outcome: pick };
      pickCount += 1;
      const path = `${directory}/photo-${pickCount}.jpg`;
      await files.makeDirectory(directory);
      files.writeBytes(path, pick.content);
      return { outcome: 'picked', path };
    },
    removeTemporaryFiles: () => files.removePath(directory),
    async openAccessSettings() {
      picker.settingsOpenCount += 1;
    },
  };
  return picker;
}

export interface ScriptedFilePicker extends FilePickerPort {
  /** What `pickFile` does until this is set again. Starts as 'cancelled'. */
  nextPick: { name: string; content: string | Uint8Array } | 'cancelled';
  /** What `saveFile` does until this is set again. Starts as 'saved'. */
  nextSave: 'saved' | 'cancelled';
  savedFiles: RecordedFile[];
}

export function createScriptedFilePicker(files: MemoryFileSystem): ScriptedFilePicker {
  const picker: ScriptedFilePicker = {
    nextPick: 'cancelled',
    nextSave: 'saved',
    savedFiles: [],
    async pickFile({ targetPath, maxBytes }) {
      const pick = picker.nextPick;
      if (pick === 'cancelled') return { outcome: 'cancelled' };
      const bytes = Buffer.from(pick.content);
      if (bytes.length > maxBytes) return { outcome: 'tooLarge' };
      files.writeBytes(targetPath, bytes);
      return { outcome: 'picked', name: pick.name };
    },
    async saveFile({ path, mimeType }) {
      const file = recordFile(files, path, mimeType);
      if (picker.nextSave === 'saved') picker.savedFiles.push(file);
      return picker.nextSave;
    },

    removeTemporaryFiles: () => Promise.resolve(),
  };
  return picker;
}
