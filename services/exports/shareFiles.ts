import { getPageLayout } from '../../documents/pageLayout';
import type { Platform } from '../../platform/ports';
import { createTemporaryDirectory, tryRemovePath } from '../temporaryFiles';

interface FileWriter {
  fileName: string;
  writeTo(path: string): Promise<void>;
}

/** Shares only once every file is whole. The files then stay, as the receiver may read them late. */
async function writeAndShare(
  { files, share }: Platform,
  writers: FileWriter[],
  mimeType: string,
): Promise<void> {
  const directory = await createTemporaryDirectory(files);
  const getPath = (writer: FileWriter) => `${directory}/${writer.fileName}`;
  try {
    for (const writer of writers) {
      await writer.writeTo(getPath(writer));
    }
    await share.shareFiles({ paths: writers.map(getPath), mimeType });
  } catch (error) {
    await tryRemovePath(files, directory);
    throw error;
  }
}

export function shareTextFiles(
  platform: Platform,
  textFiles: { fileName: string; text: string }[],
  mimeType: 'text/csv' | 'text/plain',
): Promise<void> {
  const writers = textFiles.map(({ fileName, text }) => ({
    fileName,
    writeTo: (path: string) => platform.files.writeText(path, text),
  }));
  return writeAndShare(platform, writers, mimeType);
}

export function sharePdf(
  platform: Platform,
  { fileName, html }: { fileName: string; html: string },
): Promise<void> {
  const page = getPageLayout(new Intl.DateTimeFormat().resolvedOptions().locale);
  const writeTo = (targetPath: string) => platform.pdf.renderPdf({ html, page, targetPath });
  return writeAndShare(platform, [{ fileName, writeTo }], 'application/pdf');
}
