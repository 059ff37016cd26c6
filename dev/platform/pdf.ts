import type { PdfPort } from '../../platform/ports';
import { PDF_ENDPOINT, type PdfRequest } from '../pdfEndpoint.mts';
import { writeFile } from './opfs';

export const pdf: PdfPort = {
  async renderPdf({ html, page, targetPath }) {
    const body = JSON.stringify({ html, page } satisfies PdfRequest);
    const response = await fetch(PDF_ENDPOINT, { method: 'POST', body });
    if (!response.ok) throw new Error(`${PDF_ENDPOINT} returned status ${response.status}`);
    await writeFile(targetPath, await response.blob());
  },

  // Every file is written directly to its `targetPath`.
  removeTemporaryFiles: () => Promise.resolve(),
};
