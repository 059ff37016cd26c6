import { posix } from 'node:path';
import { createTestPlatform } from '../testPlatform';

/** Closes the databases of `source`, and returns a platform with copies of all that it stores. */
export async function clonePlatform(source) {
  const clone = createTestPlatform();
  await source.databases.closeAll();
  for (const name of await source.databases.listDatabases()) {
    clone.databases.writeBytes(name, source.databases.readBytes(name));
  }
  for (const path of source.files.listAllFiles()) {
    await clone.files.makeDirectory(posix.dirname(path));
    clone.files.writeBytes(path, source.files.readBytes(path));
  }
  clone.filePicker.nextPick = source.filePicker.nextPick;
  return clone;
}
