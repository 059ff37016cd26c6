import { addOwnedPhoto, buildJpegBytes, PNG_BYTES } from '../../test/photoBuilders';
import { addProject } from '../../test/projectBuilders';
import { getRenderedHtml, getRenderedText } from '../../test/renderedPdf';
import { createTestContext } from '../../test/testContext';
import { getPhotoPath } from '../photos/photoFiles';
import { exportProjectBrief } from './pdfExports';
import { MAX_HTML_BYTES, renderWithinBudget } from './photoBudget';

/** Two files of this size exceed the budget once they are encoded. */
const LARGE_JPEG_BYTES = buildJpegBytes(MAX_HTML_BYTES * 0.4);

let context, files, project;

const addProjectPhoto = fields => addOwnedPhoto(context, 'project', project, fields);

beforeEach(async () => {
  context = await createTestContext();
  files = context.platform.files;
  project = await addProject(context);
});

describe('with photos over the budget', () => {
  let excessPhoto, readBase64;

  beforeEach(async () => {
    await addProjectPhoto({ kind: 'finished', caption: 'Front', content: LARGE_JPEG_BYTES });
    excessPhoto = await addProjectPhoto({ caption: 'Box art', content: LARGE_JPEG_BYTES });
    await addProjectPhoto({ kind: 'before', content: PNG_BYTES });
    readBase64 = jest.spyOn(files, 'readBase64');
    await exportProjectBrief(context, project.id);
  });

  it('stays within the budget', () => {
    expect(Buffer.byteLength(getRenderedHtml(context))).toBeLessThanOrEqual(MAX_HTML_BYTES);
  });

  it('prefers the finished photo, and names the one left out', () => {
    expect(getRenderedText(context)).toContain(
      '1 photo left out to keep this PDF small. Reference photo: Box art',
    );
  });

  it('still embeds a smaller photo of lower priority', () => {
    expect(getRenderedHtml(context).match(/data:image\/\w+/g)).toEqual([
      'data:image/png',
      'data:image/jpeg',
    ]);
  });

  it('does not read the file that it leaves out', () => {
    expect(readBase64).not.toHaveBeenCalledWith(getPhotoPath(files, excessPhoto.fileUri));
  });
});

it('names a photo whose file is missing', async () => {
  const photo = await addProjectPhoto({ caption: 'Box art' });
  await files.removePath(getPhotoPath(files, photo.fileUri));

  await exportProjectBrief(context, project.id);

  expect(getRenderedText(context)).toContain(
    '1 photo left out because no file was found. Reference photo: Box art',
  );
});

it('refuses a document whose text alone exceeds the budget in bytes', async () => {
  const renderHtml = () => 'é'.repeat(MAX_HTML_BYTES / 2 + 1);

  await expect(renderWithinBudget(files, [], renderHtml)).rejects.toThrow('too long for one PDF');
});
