import { createHash } from 'node:crypto';
import { unzipSync, zipSync } from 'fflate';
import { pickBackup } from '../services/backup/pickBackup';
import { restoreBackup } from '../services/backup/restoreBackup';
import { saveBackup } from '../services/backup/saveBackup';

/** Returns the bytes of a new backup. */
export async function createArchive(context) {
  await saveBackup(context);
  return context.platform.filePicker.savedFiles.at(-1).bytes;
}

export function pickArchive(platform, archive, options?) {
  platform.filePicker.nextPick = { name: 'backup.zip', content: archive };
  return pickBackup(platform, options);
}

export async function restoreArchive(context, archive) {
  await restoreBackup(context, await pickArchive(context.platform, archive));
}

/** `editEntries` mutates an object of bytes by entry name. */
export function editArchive(archive, editEntries) {
  const entries = unzipSync(archive);
  editEntries(entries);
  return zipSync(entries, { level: 0 });
}

export function editJsonEntry(entries, name, editValue) {
  const value = JSON.parse(Buffer.from(entries[name]).toString());
  editValue(value);
  entries[name] = new Uint8Array(Buffer.from(JSON.stringify(value)));
}

/** Edits a table's first record file, and updates its hash so that only the rows are at fault. */
export function editArchiveRows(archive, tableName, editRows) {
  return editArchive(archive, entries => {
    const name = Object.keys(entries).find(entryName => entryName.startsWith(`${tableName}-`));
    editJsonEntry(entries, name, editRows);
    editJsonEntry(entries, 'manifest.json', ({ files }) => {
      const digest = files.find(file => file.name === name);
      digest.sha256 = createHash('sha256').update(entries[name]).digest('hex');
    });
  });
}
