import { PNG_BYTES } from '../../test/photoBuilders';
import { JPEG_BYTES } from '../../test/scriptedPickers';
import { createTestContext } from '../../test/testContext';
import { discardPickedPhoto, pickPhoto } from './pickedPhotos';

let context, files, photoPicker;

beforeEach(async () => {
  context = await createTestContext();
  ({ files, photoPicker } = context.platform);
});

it.each([
  ['jpg', JPEG_BYTES],
  ['png', PNG_BYTES],
])('detects %s from the first bytes, whatever the file’s name', async (extension, content) => {
  photoPicker.nextPick = { content };

  expect(await pickPhoto(context)).toMatchObject({ pickedPhoto: { extension } });
});

it.each([
  ['a GIF', 'GIF89a\x01\0\x01\0'],
  ['an HEIC', '\0\0\0\x18ftypheic'],
  ['an empty', ''],
])('refuses %s file and removes it', async (_format, content) => {
  photoPicker.nextPick = { content: Buffer.from(content) };

  await expect(pickPhoto(context)).rejects.toThrow('Choose a JPEG or PNG');

  expect(files.listAllFiles()).toEqual([]);
});

it.each(['cancelled', 'denied'])('reports a %s pick', async outcome => {
  photoPicker.nextPick = outcome;

  expect(await pickPhoto(context)).toEqual({ outcome });
});

it('leaves no file after a pick is discarded', async () => {
  await pickPhoto(context);

  await discardPickedPhoto(context);

  expect(files.listAllFiles()).toEqual([]);
});
