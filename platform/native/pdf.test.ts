import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { cacheDirectory, temporaryDirectory } from '../../test/nativeFileSystem';
import { createNativeError, nativeModules, setOperatingSystem } from '../../test/nativeModules';
import { pdf } from './pdf';

const { convert } = nativeModules.HtmlToPdf;
const html = '<p>Crimson cloaks</p>';
const targetPath = `${cacheDirectory}/card.pdf`;

function renderPdf(path = targetPath) {
  return pdf.renderPdf({
    html,
    page: { width: 595.28, height: 841.89, margin: 36 },
    targetPath: path,
  });
}

/** Android appends digits to the requested name. */
function writeOutput({ fileName }, content = '%PDF-1.4') {
  const filePath = `${temporaryDirectory}/${fileName}123.pdf`;
  writeFileSync(filePath, content);
  return { filePath, numberOfPages: '1', base64: '' };
}

beforeEach(() => {
  jest.useFakeTimers();
  convert.mockImplementation(async options => writeOutput(options));
});

afterEach(() => jest.useRealTimers());

test('does not load the library on import', () => {
  const loadLibrary = jest.fn();
  jest.doMock('react-native-html-to-pdf', loadLibrary);
  jest.doMock('react-native-fs', () => ({}));
  jest.isolateModules(() => jest.requireActual('./pdf'));
  jest.dontMock('react-native-html-to-pdf').dontMock('react-native-fs');
  expect(loadLibrary).not.toHaveBeenCalled();
});

test('moves the generated file to targetPath', async () => {
  await renderPdf();
  expect(readFileSync(targetPath, 'utf8')).toBe('%PDF-1.4');
  expect(readdirSync(temporaryDirectory)).toEqual([]);
});

test('sets margins with padding on a white page on iOS', async () => {
  setOperatingSystem('ios');
  await renderPdf();
  expect(convert).toHaveBeenCalledWith({
    html,
    fileName: expect.stringMatching(/^[\w-]{3,}$/),
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
  });
});

test('sets margins with a page rule on Android', async () => {
  setOperatingSystem('android');
  await renderPdf();
  expect(convert).toHaveBeenCalledWith({
    html: `${html}<style>@page { margin: 36pt; }</style>`,
    fileName: expect.stringMatching(/^[\w-]{3,}$/),
    width: 595,
    height: 842,
  });
});

test('rejects when the library resolves without writing a file', async () => {
  convert.mockResolvedValue({ filePath: `${temporaryDirectory}/missing.pdf`, numberOfPages: '1' });
  await expect(renderPdf()).rejects.toMatchObject({ code: 'ENOENT' });
});

test.each(['', '<html>'])('rejects a file whose content is %j', async content => {
  convert.mockImplementation(async options => writeOutput(options, content));
  await expect(renderPdf()).rejects.toThrow('no PDF signature');
  expect(existsSync(targetPath)).toBe(false);
});

test('removes the partial file of a failed render', async () => {
  convert.mockImplementation(async options => {
    writeOutput(options);
    throw createNativeError('PDF_WRITE_FAILED');
  });
  await expect(renderPdf()).rejects.toThrow('PDF_WRITE_FAILED');
  expect(readdirSync(temporaryDirectory)).toEqual([]);
});

test('removeTemporaryFiles removes the file of an interrupted render', async () => {
  writeOutput({ fileName: 'ferrule-pdf-1' });
  await pdf.removeTemporaryFiles();
  expect(readdirSync(temporaryDirectory)).toEqual([]);
});

describe('when the library never answers', () => {
  beforeEach(() => {
    convert.mockReturnValueOnce(new Promise(() => undefined));
  });

  test('rejects after 45 seconds', async () => {
    const failure = renderPdf().catch(error => error);
    await jest.advanceTimersByTimeAsync(45_000);
    expect((await failure).message).toContain('timed out');
  });

  test('starts the next render only after the timeout', async () => {
    const renders = Promise.allSettled([renderPdf(), renderPdf(`${cacheDirectory}/brief.pdf`)]);
    await jest.advanceTimersByTimeAsync(44_999);
    expect(convert).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1);
    expect((await renders).map(render => render.status)).toEqual(['rejected', 'fulfilled']);
  });
});
