import { readdirSync, writeFileSync } from 'node:fs';
import { Linking } from 'react-native';
import { temporaryDirectory } from '../../test/nativeFileSystem';
import { nativeModules, setOperatingSystem } from '../../test/nativeModules';
import { photoPicker } from './photoPicker';

const { launchImageLibrary } = nativeModules.ImagePicker;
const path = `${temporaryDirectory}/picked photo.jpg`;
const asset = { uri: `file://${encodeURI(path)}`, width: 1200, height: 1600, type: 'image/jpg' };

function setResponse(response) {
  launchImageLibrary.mockImplementation((_options, callback) => callback(response));
}

beforeEach(() => setOperatingSystem('android'));

test('asks for one resized, re-encoded photo, with no option that needs a permission', async () => {
  setResponse({ didCancel: true });
  await photoPicker.pickPhoto();
  expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 1,
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
    includeExtra: false,
  });
});

test('returns the decoded path of the picked photo', async () => {
  writeFileSync(path, 'pixels');
  setResponse({ assets: [asset] });
  expect(await photoPicker.pickPhoto()).toEqual({ outcome: 'picked', path });
});

test('reports a cancel', async () => {
  setResponse({ didCancel: true });
  expect(await photoPicker.pickPhoto()).toEqual({ outcome: 'cancelled' });
});

test('reports a denial', async () => {
  setResponse({ errorCode: 'permission' });
  expect(await photoPicker.pickPhoto()).toEqual({ outcome: 'denied' });
});

test.each([
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
  [{ errorCode: 'others' }, 'others'],
  [{ assets: [] }, 'no asset'],
])('rejects the response %j', async (response, message) => {
  setResponse(response);
  await expect(photoPicker.pickPhoto()).rejects.toThrow(message);
});

describe('rejects a reported success', () => {
  test('with no file', async () => {
    setResponse({ assets: [asset] });
    await expect(photoPicker.pickPhoto()).rejects.toThrow('missing or empty');
  });

  test('with an empty file', async () => {
    writeFileSync(path, '');
    setResponse({ assets: [asset] });
    await expect(photoPicker.pickPhoto()).rejects.toThrow('missing or empty');
  });

  test.each([0, -1])('with dimensions of %i', async size => {
    writeFileSync(path, 'pixels');
    setResponse({ assets: [{ ...asset, width: size, height: size }] });
    await expect(photoPicker.pickPhoto()).rejects.toThrow('could not be decoded');
  });

  test('with the full-size original, which may hold location data', async () => {
    writeFileSync(path, 'pixels');
    setResponse({ assets: [{ ...asset, width: 3024, height: 4032 }] });
    await expect(photoPicker.pickPhoto()).rejects.toThrow('not re-encoded');
  });
});

test('a second launch cancels an unanswered one', async () => {
  launchImageLibrary.mockImplementation(() => undefined);
  const firstPick = photoPicker.pickPhoto();
  setResponse({ errorCode: 'permission' });
  const secondPick = photoPicker.pickPhoto();
  expect(await Promise.all([firstPick, secondPick])).toEqual([
    { outcome: 'cancelled' },
    { outcome: 'denied' },
  ]);
});

test("removeTemporaryFiles removes only the picker's files", async () => {
  for (const name of [
    'rn_image_picker_lib_temp_0b9c1c0e-5d0e-4a53-9f0b-0c6a3a1f7e21.heic',
    '0B9C1C0E-5D0E-4A53-9F0B-0C6A3A1F7E21.jpg',
    'other.jpg',
  ]) {
    writeFileSync(`${temporaryDirectory}/${name}`, '');
  }
  await photoPicker.removeTemporaryFiles();
  expect(readdirSync(temporaryDirectory)).toEqual(['other.jpg']);
});

test("openAccessSettings opens the app's system settings", async () => {
  await photoPicker.openAccessSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
