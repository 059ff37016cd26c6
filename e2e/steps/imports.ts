import type { Page } from '@playwright/test';
import { captureDownload, pickFile } from '../support/preview';
import { getButton, openTab } from './controls';
import { startAddingPaints } from './paints';

/** From any tab. */
export async function openInventoryImport(page: Page) {
  await startAddingPaints(page, 'Import a CSV or list');
}

/** From any tab. */
export async function openSchemeImport(page: Page) {
  await openTab(page, 'Schemes');
  await page.getByRole('button', { name: 'Import a scheme' }).click();
}

/** On either import screen. */
export async function chooseCsvFile(page: Page, content: string | Buffer) {
  await pickFile(page, () => getButton(page, 'Choose a CSV file').click(), {
    name: 'import.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

/** On the Paints tab. Returns the file's text. */
export async function exportInventoryCsv(page: Page) {
  const file = await captureDownload(page, () =>
    page.getByRole('button', { name: 'Export CSV' }).click(),
  );
  return file.content.toString();
}

/** In the scheme editor. Returns the file's text. */
export async function exportLayerCsv(page: Page) {
  await getButton(page, 'Export').click();
  const file = await captureDownload(page, () =>
    page.getByRole('button', { name: 'Layer CSV' }).click(),
  );
  return file.content.toString();
}
