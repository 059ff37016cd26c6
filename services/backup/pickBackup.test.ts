import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { MAX_CONTENT_BYTES } from '../../documents/backup/archiveEntries';
import { InvalidBackupError } from '../../documents/backup/backupProblems';
import {
  createArchive,
  editArchive,
  editArchiveRows,
  editJsonEntry,
  pickArchive,
} from '../../test/backups';
import { createFilledContext } from '../../test/filledLibrary';
import { readAllTables } from '../../test/testContext';
import { createTestPlatform } from '../../test/testPlatform';
import { discardBackup, pickBackup } from './pickBackup';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

let archive, library, platform;

beforeAll(async () => {
  const source = await createFilledContext();
  archive = await createArchive(source);
  library = await readAllTables(source);
});

beforeEach(() => {
  platform = createTestPlatform();
});

afterEach(() => jest.restoreAllMocks());

const editManifest = editValue =>
  editArchive(archive, entries => editJsonEntry(entries, 'manifest.json', editValue));
const addEntry = name => editArchive(archive, entries => (entries[name] = strToU8('content')));
const removeEntry = pattern =>
  editArchive(
    archive,
    entries => delete entries[Object.keys(entries).find(name => pattern.test(name))],
  );
const editFirstRow = (tableName, fields) =>
  editArchiveRows(archive, tableName, rows => Object.assign(rows[0], fields));
const duplicateFirstRow = (tableName, fields) =>
  editArchiveRows(archive, tableName, rows => rows.push({ ...rows[0], ...fields }));

function flipBit(byteIndex, bitIndex = 0) {
  const bytes = Buffer.from(archive);
  bytes[byteIndex] ^= 1 << bitIndex;
  return bytes;
}

function declareLastEntrySize(size) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);
  return bytes;
}

/** Makes every item of a time-sliced loop end its slice. */
function simulateSlowDevice() {
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
}

async function expectNoFiles() {
  expect(platform.files.listAllFiles()).toEqual([]);
  expect(await platform.databases.listDatabases()).toEqual([]);
}

test.each([
  ['a CSV file', 'notZip', () => 'brand,name\nCitadel,Khorne Red\n'],
  ['an empty file', 'notZip', () => ''],
  ['a truncated backup', 'notZip', () => archive.slice(0, archive.length / 2)],
  ['a ZIP of other files', 'notBackup', () => zipSync({ 'holiday/1.jpg': strToU8('photo') })],
  ['the manifest of another app', 'notBackup', () => zipSync({ 'manifest.json': strToU8('{}') })],
  ['a newer version', 'newer', () => editManifest(manifest => (manifest.version += 1))],
  ['an entry in a parent directory', 'unsafeName', () => addEntry('../ferrule.db')],
  ['an entry with an absolute path', 'unsafeName', () => addEntry('/documents/ferrule.db')],
  ['an entry with backslashes', 'unsafeName', () => addEntry('..\\ferrule.db')],
  ['a directory entry', 'unsafeName', () => addEntry('photos/')],
  ['content past the size limit', 'tooLarge', () => declareLastEntrySize(MAX_CONTENT_BYTES)],
  ['a manifest that is not JSON', 'damaged', () => addEntry('manifest.json')],
  ['a changed bit in a record', 'damaged', () => flipBit(Buffer.from(archive).indexOf('Khorne'))],
  ['a changed bit in a photo', 'damaged', () => flipBit(Buffer.from(archive).indexOf('JFIF'))],
  ['a missing record file', 'damaged', () => removeEntry(/^layers-/)],
  ['a missing photo', 'damaged', () => removeEntry(/\.jpg$/)],
  ['an entry that the manifest omits', 'damaged', () => addEntry('extra.jpg')],
  ['a value out of range', 'invalidRecords', () => editFirstRow('ingredients', { parts: -1 })],
  ['a broken reference', 'invalidRecords', () => editFirstRow('layers', { schemeId: 'none' })],
  [
    'a broken deferred reference',
    'invalidRecords',
    () => editFirstRow('projects', { coverPhotoId: 'none' }),
  ],
  [
    'a photo outside its directory',
    'invalidRecords',
    () => editFirstRow('photos', { fileUri: 'photos/../ferrule.db' }),
  ],
  ['a repeated id', 'invalidRecords', () => duplicateFirstRow('schemes', { name: 'Other' })],
  ['a repeated paint', 'invalidRecords', () => duplicateFirstRow('bottles', { id: 'other' })],
  [
    'missing settings',
    'invalidRecords',
    () => editArchiveRows(archive, 'settings', rows => rows.pop()),
  ],
])('refuses %s as %s, and leaves no file', async (_description, problem, createFile) => {
  await expect(pickArchive(platform, createFile())).rejects.toMatchObject({ problem });
  await expectNoFiles();
});

test('refuses a file that the picker finds too large', async () => {
  jest.spyOn(platform.filePicker, 'pickFile').mockResolvedValue({ outcome: 'tooLarge' });
  await expect(pickBackup(platform)).rejects.toMatchObject({ problem: 'tooLarge' });
});

test('checks entry names before it extracts anything', async () => {
  const extractZip = jest.spyOn(platform.zip, 'extractZip');
  await expect(pickArchive(platform, addEntry('../ferrule.db'))).rejects.toThrow();
  expect(extractZip).not.toHaveBeenCalled();
});

test('any changed bit is either refused with a cause or has no effect on the records', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), fc.nat(7), async (byteIndex, bitIndex) => {
      await pickArchive(platform, flipBit(byteIndex, bitIndex)).then(
        backup => expect(backup.library).toEqual(library),
        error => expect(error).toBeInstanceOf(InvalidBackupError),
      );
    }),
  ));

test('returns the date of a valid backup', async () => {
  const backup = await pickArchive(platform, archive);
  expect(backup.createdAt).toBe(library.settings[0].lastBackupAt);
});

test('returns null when the picker is cancelled', async () => {
  expect(await pickBackup(platform)).toBeNull();
});

test('a discarded backup leaves no file', async () => {
  await discardBackup(platform, await pickArchive(platform, archive));
  await expectNoFiles();
});

test('progress rises from 0 to 1 in small steps', async () => {
  simulateSlowDevice();
  const fractions = [];
  await pickArchive(platform, archive, { onProgress: fraction => fractions.push(fraction) });

  const increments = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  expect(increments.filter(increment => increment < 0 || increment > 0.15)).toEqual([]);
});

test('an aborted check leaves no file', async () => {
  simulateSlowDevice();
  const check = pickArchive(platform, archive, { signal: AbortSignal.abort() });
  await expect(check).rejects.toThrow('aborted');
  await expectNoFiles();
});
