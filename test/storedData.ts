import { DATABASE_NAME } from '../services/databaseFiles';
import { getPhotoPath } from '../services/photos/photoFiles';
import { readAllTables } from './testContext';

export const UNREADABLE_BYTES = new Uint8Array(4096).fill(7);

/** Every row, and the content of each photo's file, which is null if the file is missing. */
export async function readStoredData(context) {
  const { files } = context.platform;
  const tables = await readAllTables(context);
  const photoContents = await Promise.all(
    tables.photos.map(({ fileUri }) =>
      files.readBase64(getPhotoPath(files, fileUri)).catch(() => null),
    ),
  );
  return { ...tables, photoContents };
}

/** Ends the app's process and overwrites its database. */
export async function corruptDatabase({ databases }) {
  await databases.closeAll();
  databases.writeBytes(DATABASE_NAME, UNREADABLE_BYTES);
}
