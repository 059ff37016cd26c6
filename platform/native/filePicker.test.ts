import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { cacheDirectory, temporaryDirectory } from '../../test/nativeFileSystem';
import { createNativeError, nativeModules, setOperatingSystem } from '../../test/nativeModules';
import { filePicker } from './filePicker';

const native = nativeModules.RNDocumentPicker;

describe('pickFile', () => {
  const targetPath = `${cacheDirectory}/import.csv`;
  const pickFile = () => filePicker.pickFile({ targetPath, maxBytes: 10 });

  function setPickedFile(content, metadata = {}) {
    native.pick.mockResolvedValue([
      { uri: 'content://documents/1', name: 'Paints.csv', size: content.length, ...metadata },
    ]);
    native.keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
      const directory = `${cacheDirectory}/unique directory`;
      mkdirSync(directory);
      writeFileSync(`${directory}/${fileName}`, content);
      const localUri = encodeURI(`file://${directory}/${fileName}`);
      return [{ status: 'success', sourceUri: uri, localUri }];
    });
  }

  beforeEach(() => setOperatingSystem('android'));

  test('copies a file of exactly maxBytes to targetPath', async () => {
    setPickedFile('brand,name');
    expect(await pickFile()).toEqual({ outcome: 'picked', name: 'Paints.csv' });
    expect(readFileSync(targetPath, 'utf8')).toBe('brand,name');
  });

  test("removes the library's directory", async () => {
    setPickedFile('name');
    await pickFile();
    expect(readdirSync(cacheDirectory)).toEqual(['import.csv']);
  });

  test('uses import mode, which leaves the original in place', async () => {
    setPickedFile('name');
    await pickFile();
    expect(native.pick.mock.calls[0][0].mode).toBe('import');
  });

  test('names a file whose provider gives no name', async () => {
    setPickedFile('name', { name: null });
    expect(await pickFile()).toEqual({ outcome: 'picked', name: 'Unnamed file' });
  });

  test('refuses an oversized file without copying it', async () => {
    setPickedFile('brand,name,');
    expect(await pickFile()).toEqual({ outcome: 'tooLarge' });
    expect(native.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses an oversized file whose provider gives no size', async () => {
    setPickedFile('brand,name,', { size: null });
    expect(await pickFile()).toEqual({ outcome: 'tooLarge' });
    expect(readdirSync(cacheDirectory)).toEqual([]);
  });

  test('removes the copy that iOS made of an oversized file', async () => {
    setOperatingSystem('ios');
    const inboxPath = `${temporaryDirectory}/Paints.csv`;
    writeFileSync(inboxPath, 'brand,name,');
    setPickedFile('brand,name,', { uri: `file://${inboxPath}` });
    await pickFile();
    expect(existsSync(inboxPath)).toBe(false);
  });

  test('reports a cancel', async () => {
    native.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await pickFile()).toEqual({ outcome: 'cancelled' });
  });

  test('rejects on any other error code', async () => {
    native.pick.mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS'));
    await expect(pickFile()).rejects.toThrow('ASYNC_OP_IN_PROGRESS');
  });

  test('rejects when the copy resolves with an error status', async () => {
    setPickedFile('name');
    native.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    await expect(pickFile()).rejects.toThrow('No space left');
  });
});

describe('removeTemporaryFiles', () => {
  function writeFile(directory, name) {
    mkdirSync(directory, { recursive: true });
    writeFileSync(`${directory}/${name}`, 'content');
  }

  test("removes the library's copy", async () => {
    writeFile(`${cacheDirectory}/unique directory`, 'picked-file');
    await filePicker.removeTemporaryFiles();
    expect(readdirSync(cacheDirectory)).toEqual([]);
  });

  test('removes the copy that iOS made', async () => {
    writeFile(`${temporaryDirectory}/app.ferrule.studio-Inbox`, 'backup.zip');
    await filePicker.removeTemporaryFiles();
    expect(readdirSync(temporaryDirectory)).toEqual([]);
  });

  test('keeps the other entries of cacheDirectory', async () => {
    writeFile(`${cacheDirectory}/ferrule`, 'export.csv');
    writeFile(cacheDirectory, 'photo.jpg');
    await filePicker.removeTemporaryFiles();
    expect(readdirSync(cacheDirectory)).toEqual(['ferrule', 'photo.jpg']);
  });
});

describe.each([
  { system: 'android', openDialog: native.saveDocument },
  { system: 'ios', openDialog: native.writeDocuments },
])('saveFile on $system', ({ system, openDialog }) => {
  const saveFile = () =>
    filePicker.saveFile({ path: '/app cache/backup.zip', mimeType: 'application/zip' });

  beforeEach(() => {
    setOperatingSystem(system);
    native.saveDocument.mockResolvedValue({ uri: 'content://documents/2' });
    native.writeDocuments.mockResolvedValue([{ name: 'backup.zip', error: null }]);
  });

  test('saves a copy under the same name', async () => {
    expect(await saveFile()).toBe('saved');
    expect(openDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///app%20cache/backup.zip'],
      fileName: 'backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('reports a cancel', async () => {
    openDialog.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await saveFile()).toBe('cancelled');
  });

  test('rejects when the write resolves with an error', async () => {
    native.writeDocuments.mockResolvedValue([{ name: null, error: 'No space left' }]);
    await expect(saveFile()).rejects.toThrow('No space left');
  });
});
