import { fromBase64 } from '@exodus/bytes/base64.js';
import { MAX_CSV_BYTES, TOO_LARGE_MESSAGE } from '../../documents/csv/decodeCsv';
import { UserFacingError } from '../../domain/errors';
import type { Platform } from '../../platform/ports';
import { createTemporaryDirectory, tryRemovePath } from '../temporaryFiles';

/** Returns null if the picker is cancelled. Leaves no copy of the file behind. */
export async function pickCsvFile({
  files,
  filePicker,
}: Platform): Promise<{ fileName: string; bytes: Uint8Array } | null> {
  const directory = await createTemporaryDirectory(files);
  const targetPath = `${directory}/import.csv`;
  try {
    const result = await filePicker.pickFile({ targetPath, maxBytes: MAX_CSV_BYTES });
    if (result.outcome === 'cancelled') {
      return null;
    }
    if (result.outcome === 'tooLarge') {
      throw new UserFacingError(TOO_LARGE_MESSAGE);
    }
    return { fileName: result.name, bytes: fromBase64(await files.readBase64(targetPath)) };
  } finally {
    await tryRemovePath(files, directory);
  }
}
