import { Platform } from 'react-native';
import type * as HtmlToPdf from 'react-native-html-to-pdf';
import type { PageLayout, PdfPort } from '../ports';
import { fileSystem, removeTemporaryFilesMatching } from './fileSystem';

/** Android gives up by itself after 30 seconds. iOS never does. */
const TIMEOUT_MS = 45_000;
const TEMPORARY_NAME_PREFIX = 'ferrule-pdf-';
/** How a file that starts with `%PDF-` starts in base64. */
const PDF_SIGNATURE_BASE64 = 'JVBERi';

/** Android takes margins only from CSS, and iOS only from `padding`. */
function buildOptions(html: string, page: PageLayout): HtmlToPdf.PDFOptions {
  const commonOptions = {
    fileName: `${TEMPORARY_NAME_PREFIX}${Date.now()}`,
    width: Math.round(page.width),
    height: Math.round(page.height),
  };
  return Platform.OS === 'android'
    ? { ...commonOptions, html: `${html}<style>@page { margin: ${page.margin}pt; }</style>` }
    : { ...commonOptions, html, padding: page.margin, bgColor: '#FFFFFF' };
}

async function generateWithTimeout(options: HtmlToPdf.PDFOptions): Promise<HtmlToPdf.PDFResult> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it creates a web view on iOS.
  const { generatePDF } = require('react-native-html-to-pdf') as typeof HtmlToPdf;

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`PDF generation timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([generatePDF(options), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

function removeTemporaryFiles(): Promise<void> {
  return removeTemporaryFilesMatching(new RegExp(`^${TEMPORARY_NAME_PREFIX}`));
}

async function writePdf(html: string, page: PageLayout, targetPath: string): Promise<void> {
  try {
    const { filePath } = await generateWithTimeout(buildOptions(html, page));
    // iOS resolves even when it failed to write the file.
    const content = await fileSystem.readBase64(filePath);
    if (!content.startsWith(PDF_SIGNATURE_BASE64)) {
      throw new Error(`Generated file has no PDF signature: ${filePath}`);
    }
    await fileSystem.moveFile(filePath, targetPath);
  } catch (error) {
    await removeTemporaryFiles();
    throw error;
  }
}

/** Renders run one at a time: a concurrent one is rejected on Android and can crash iOS. */
let queueTail: Promise<unknown> = Promise.resolve();

export const pdf: PdfPort = {
  renderPdf({ html, page, targetPath }) {
    const render = queueTail.then(() => writePdf(html, page, targetPath));
    queueTail = render.catch(() => undefined);
    return render;
  },

  removeTemporaryFiles,
};
