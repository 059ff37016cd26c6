import { utf8toString } from '@exodus/bytes/utf8.js';
import { UserFacingError } from '../../domain/errors';

export const MAX_CSV_BYTES = 5 * 1024 * 1024;
export const TOO_LARGE_MESSAGE =
  'This is larger than 5 MB. Split it into smaller CSV files and import them one at a time.';

const WORKBOOK_MESSAGE =
  'This is a workbook or a ZIP archive, not a CSV file. In your spreadsheet app, save the sheet as “CSV UTF-8”.';
const ENCODING_MESSAGE =
  'This file is not UTF-8 text. In your spreadsheet app, save it as “CSV UTF-8”.';

const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04], // ZIP: .xlsx, .ods, .numbers
  [0xd0, 0xcf, 0x11, 0xe0], // Compound File: .xls
];

/** Throws a UserFacingError unless `bytes` is UTF-8 text of at most MAX_CSV_BYTES. */
export function decodeCsv(bytes: Uint8Array): string {
  if (bytes.length > MAX_CSV_BYTES) {
    throw new UserFacingError(TOO_LARGE_MESSAGE);
  }
  const hasSignature = (signature: number[]) =>
    signature.every((byte, index) => bytes[index] === byte);
  if (WORKBOOK_SIGNATURES.some(hasSignature)) {
    throw new UserFacingError(WORKBOOK_MESSAGE);
  }
  try {
    return utf8toString(bytes);
  } catch {
    throw new UserFacingError(ENCODING_MESSAGE);
  }
}
