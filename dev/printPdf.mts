import { chromium } from '@playwright/test';
import { findChromium } from './chromium.mts';
import type { PdfRequest } from './pdfEndpoint.mts';

const POINTS_PER_INCH = 72;

/** Prints `html` in the local Chromium, with JavaScript and the network turned off. */
export async function printPdf({ html, page: layout }: PdfRequest): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**/*', route => route.abort());
    await page.setContent(html);
    const margin = formatInches(layout.margin);
    return await page.pdf({
      width: formatInches(layout.width),
      height: formatInches(layout.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await browser.close();
  }
}

function formatInches(points: number) {
  return `${points / POINTS_PER_INCH}in`;
}
