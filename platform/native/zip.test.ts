import { DeviceEventEmitter } from 'react-native';
import { createNativeError, nativeModules } from '../../test/nativeModules';
import { zip } from './zip';

const native = nativeModules.RNZipArchive;
const onProgress = jest.fn();

const createZip = () =>
  zip.createZip({ sourcePaths: ['/data.json', '/a.jpg'], targetPath: '/backup.zip', onProgress });
const extractZip = () =>
  zip.extractZip({ path: '/backup.zip', targetDirectory: '/restore', onProgress });

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '/backup.zip' });
}

test('createZip stores the listed files at the fastest level', async () => {
  await createZip();
  expect(native.zipFiles).toHaveBeenCalledWith(['/data.json', '/a.jpg'], '/backup.zip', 1);
});

test('extractZip extracts every entry', async () => {
  await extractZip();
  expect(native.unzip).toHaveBeenCalledWith('/backup.zip', '/restore', 'UTF-8', null);
});

test('listEntries returns names and uncompressed sizes', async () => {
  native.listContents.mockResolvedValueOnce([
    { path: 'data.json', size: 900, compressedSize: 100, isDirectory: false, isEncrypted: false },
  ]);
  expect(await zip.listEntries('/backup.zip')).toEqual([{ name: 'data.json', size: 900 }]);
});

describe.each([
  { name: 'createZip', runOperation: createZip, nativeMethod: native.zipFiles },
  { name: 'extractZip', runOperation: extractZip, nativeMethod: native.unzip },
])('$name', ({ runOperation, nativeMethod }) => {
  test('reports progress', async () => {
    nativeMethod.mockImplementationOnce(async () => [0.5, 1].forEach(emitProgress));
    await runOperation();
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('reports NaN progress as 0', async () => {
    nativeMethod.mockImplementationOnce(async () => emitProgress(NaN));
    await runOperation();
    expect(onProgress.mock.calls).toEqual([[0]]);
  });

  test('stops reporting progress after a failure', async () => {
    nativeMethod.mockRejectedValueOnce(createNativeError('ERR_FILE_NOT_FOUND'));
    await expect(runOperation()).rejects.toThrow('ERR_FILE_NOT_FOUND');
    emitProgress(1);
    expect(onProgress).not.toHaveBeenCalled();
  });
});
