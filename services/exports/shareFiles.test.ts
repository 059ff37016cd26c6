import { createTestPlatform } from '../../test/testPlatform';
import { sharePdf, shareTextFiles } from './shareFiles';

const TEXT_FILES = [
  { fileName: 'bottles.csv', text: 'name\r\nIvory\r\n' },
  { fileName: 'layers.csv', text: 'position\r\n1\r\n' },
];
const PDF_FILE = { fileName: 'card.pdf', html: '<p>Card</p>' };

let platform;

async function writePartialFile(path) {
  platform.files.writeBytes(path, new Uint8Array(1));
  throw new Error('Disk full');
}

beforeEach(() => {
  platform = createTestPlatform();
});

describe('shareTextFiles', () => {
  it('shares each file under its name', async () => {
    await shareTextFiles(platform, TEXT_FILES, 'text/csv');

    expect(platform.share.sharedFiles).toMatchObject(
      TEXT_FILES.map(({ fileName, text }) => ({ name: fileName, text, mimeType: 'text/csv' })),
    );
  });

  it('keeps an earlier export of the same name in the cache', async () => {
    await shareTextFiles(platform, TEXT_FILES, 'text/csv');
    await shareTextFiles(platform, TEXT_FILES, 'text/csv');

    expect(platform.files.listAllFiles(platform.files.cacheDirectory)).toHaveLength(4);
  });

  it('shares and leaves no file when the last write fails', async () => {
    const { writeText } = platform.files;
    jest
      .spyOn(platform.files, 'writeText')
      .mockImplementationOnce(writeText)
      .mockImplementationOnce(writePartialFile);

    await expect(shareTextFiles(platform, TEXT_FILES, 'text/csv')).rejects.toThrow('Disk full');

    expect(platform.share.sharedFiles).toEqual([]);
    expect(platform.files.listAllFiles()).toEqual([]);
  });
});

describe('sharePdf', () => {
  it('shares the rendered file as a PDF', async () => {
    await sharePdf(platform, PDF_FILE);

    expect(platform.share.sharedFiles).toMatchObject([
      { name: 'card.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('shares and leaves no file when rendering fails', async () => {
    jest
      .spyOn(platform.pdf, 'renderPdf')
      .mockImplementation(({ targetPath }) => writePartialFile(targetPath));

    await expect(sharePdf(platform, PDF_FILE)).rejects.toThrow('Disk full');

    expect(platform.share.sharedFiles).toEqual([]);
    expect(platform.files.listAllFiles()).toEqual([]);
  });

  it('leaves no file when the share sheet fails to open', async () => {
    jest.spyOn(platform.share, 'shareFiles').mockRejectedValue(new Error('No activity'));

    await expect(sharePdf(platform, PDF_FILE)).rejects.toThrow('No activity');

    expect(platform.files.listAllFiles()).toEqual([]);
  });
});
