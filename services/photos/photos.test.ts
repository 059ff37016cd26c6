import { addOwnedPhoto } from '../../test/photoBuilders';
import { addProject } from '../../test/projectBuilders';
import { JPEG_BYTES } from '../../test/scriptedPickers';
import { createTestContext } from '../../test/testContext';
import { getPhotoPath } from './photoFiles';
import {
  addPhoto,
  findCoverPhotoId,
  findPhotoUri,
  listPhotos,
  removePhoto,
  setCoverPhoto,
  updatePhoto,
} from './photos';
import { pickPhoto } from './pickedPhotos';

let context, files, project;

const addProjectPhoto = fields => addOwnedPhoto(context, 'project', project, fields);
const listStoredFiles = () => files.listAllFiles(files.documentDirectory);

function failNextCopy() {
  jest.spyOn(files, 'copyFile').mockImplementationOnce(async (_sourcePath, targetPath) => {
    files.writeBytes(targetPath, JPEG_BYTES.slice(0, 4));
    throw new Error('Disk full');
  });
}

beforeEach(async () => {
  context = await createTestContext();
  files = context.platform.files;
  project = await addProject(context);
});

describe('addPhoto', () => {
  it('copies the file to a path relative to the document directory', async () => {
    const { id, fileUri } = await addProjectPhoto();

    expect(fileUri).toBe(`photos/${id}.jpg`);
    expect(files.readBytes(getPhotoPath(files, fileUri))).toEqual(JPEG_BYTES);
  });

  it('removes the picker’s temporary file', async () => {
    await addProjectPhoto();

    expect(files.listAllFiles(files.cacheDirectory)).toEqual([]);
  });

  it('succeeds when the temporary file cannot be removed', async () => {
    jest
      .spyOn(context.platform.photoPicker, 'removeTemporaryFiles')
      .mockRejectedValue(new Error('Busy'));

    const photo = await addProjectPhoto();

    expect(await listPhotos(context, project.id)).toEqual([photo]);
  });

  it('stores no row and no partial file when the copy fails', async () => {
    failNextCopy();

    await expect(addProjectPhoto()).rejects.toThrow('Disk full');

    expect(await listPhotos(context, project.id)).toEqual([]);
    expect(listStoredFiles()).toEqual([]);
  });

  it('removes the copy when the row is refused', async () => {
    await expect(addOwnedPhoto(context, 'layer', { id: 'deleted' })).rejects.toThrow('FOREIGN KEY');

    expect(listStoredFiles()).toEqual([]);
  });

  it('can be retried with the same pick after a failure', async () => {
    const newPhoto = {
      owner: { ownerType: 'project', ownerId: project.id },
      pickedPhoto: (await pickPhoto(context)).pickedPhoto,
      fields: { kind: 'test', caption: '' },
    };
    failNextCopy();
    await expect(addPhoto(context, newPhoto)).rejects.toThrow('Disk full');

    const { fileUri } = await addPhoto(context, newPhoto);

    expect(files.listAllFiles()).toEqual([getPhotoPath(files, fileUri)]);
  });

  it('refuses a caption over the length limit', async () => {
    await expect(addProjectPhoto({ caption: 'x'.repeat(301) })).rejects.toThrow('at most 300');
  });
});

describe('listPhotos', () => {
  it('sorts by kind, then oldest first', async () => {
    await addProjectPhoto({ kind: 'finished', caption: 'Front' });
    await addProjectPhoto({ kind: 'before', caption: 'Primed' });
    await addProjectPhoto({ kind: 'finished', caption: 'Back' });

    const photos = await listPhotos(context, project.id);

    expect(photos.map(photo => photo.caption)).toEqual(['Primed', 'Front', 'Back']);
  });
});

describe('findPhotoUri', () => {
  it('returns null for a missing file', async () => {
    expect(await findPhotoUri(context, 'photos/missing.jpg')).toBeNull();
  });
});

describe('updatePhoto', () => {
  it('changes only the kind and the caption', async () => {
    const photo = await addProjectPhoto();
    const fields = { kind: 'finished', caption: 'Under the lamp' };

    await updatePhoto(context, { photoId: photo.id, fields });

    expect(await listPhotos(context, project.id)).toEqual([{ ...photo, ...fields }]);
  });
});

describe('setCoverPhoto', () => {
  it('stores the chosen cover', async () => {
    const photo = await addProjectPhoto();

    await setCoverPhoto(context, { projectId: project.id, photoId: photo.id });

    expect(await findCoverPhotoId(context, project.id)).toBe(photo.id);
  });
});

describe('removePhoto', () => {
  it('removes the row and the file of that photo only', async () => {
    const keptPhoto = await addProjectPhoto();
    const removedPhoto = await addProjectPhoto();

    await removePhoto(context, removedPhoto.id);

    expect(await listPhotos(context, project.id)).toEqual([keptPhoto]);
    expect(listStoredFiles()).toEqual([getPhotoPath(files, keptPhoto.fileUri)]);
  });

  it('removes a row whose file is missing', async () => {
    const photo = await addProjectPhoto();
    await files.removePath(getPhotoPath(files, photo.fileUri));

    await removePhoto(context, photo.id);

    expect(await listPhotos(context, project.id)).toEqual([]);
  });

  it('clears the project’s cover', async () => {
    const photo = await addProjectPhoto();
    await setCoverPhoto(context, { projectId: project.id, photoId: photo.id });

    await removePhoto(context, photo.id);

    expect(await findCoverPhotoId(context, project.id)).toBeNull();
  });
});
