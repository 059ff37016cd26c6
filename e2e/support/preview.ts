import { readFile } from 'node:fs/promises';
import type { FileChooser, Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { SAMPLE_DATA_QUERY } from '../../dev/previewApi';

/** Each journey has storage of its own, so the app starts empty unless `hasSampleData` is set. */
export async function openApp(page: Page, { hasSampleData = false } = {}) {
  await page.goto(hasSampleData ? `/${SAMPLE_DATA_QUERY}` : '/');
  await page.waitForFunction(() => 'ferrulePreview' in window);
}

export async function setPhotoAccessDenied(page: Page, isDenied: boolean) {
  await page.evaluate(value => window.ferrulePreview.setPhotoAccessDenied(value), isDenied);
}

/** Answers the photo or file picker that `openPicker` opens. A null `file` cancels it. */
export async function pickFile(
  page: Page,
  openPicker: () => Promise<unknown>,
  file: Parameters<FileChooser['setFiles']>[0] | null,
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  if (file === null) await chooser.element().dispatchEvent('cancel');
  else await chooser.setFiles(file);
}

/** Returns the file that `startExport` shares or saves. */
export async function captureDownload(page: Page, startExport: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startExport()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, content: await readFile(path) };
}

/** The text of every page, with one space between words. */
export async function readPdfText(content: Buffer) {
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
