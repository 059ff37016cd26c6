import type { Page } from '@playwright/test';
import { TABLE_NAMES } from '../domain/entities';
import { listPhotoFiles } from './steps/photos';
import { openSettings, saveBackup } from './steps/settings';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

test('mixing defaults persist', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await pressButton(page, 'Default loss allowance');
  await page.getByRole('textbox', { name: 'Default loss allowance' }).fill('12,5');
  await page.getByRole('textbox', { name: 'Drop label' }).fill('dabs');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await openSettings(page);

  await expect(page.getByRole('button', { name: 'Default loss allowance 12.5%' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Drop label dabs' })).toBeVisible();
});

test('a loss allowance out of range gets an inline error', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await pressButton(page, 'Default loss allowance');
  await page.getByRole('textbox', { name: 'Default loss allowance' }).fill('101');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('from 0 to 100');
});

test('the full export has one CSV file for each kind of record', async ({ page }) => {
  const fileNames = new Set<string>();
  page.on('download', download => fileNames.add(download.suggestedFilename()));
  await openApp(page);
  await openSettings(page);
  await pressButton(page, 'Export all data as CSV');
  await expect.poll(() => fileNames.size).toBe(TABLE_NAMES.length);
});

test.describe('Delete all data', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { hasSampleData: true });
    await openSettings(page);
    await pressButton(page, 'Delete all data');
  });

  test('offers a backup first', async ({ page }) => {
    await saveBackup(page, 'Back up first');
    await expect(page.getByRole('dialog').getByText('Last backup:')).toBeVisible();
  });

  test('needs the whole confirmation word', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELET');
    await expect(page.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('leaves an empty app', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
    await pressButton(page, 'Delete everything');
    await expect(page.getByText('All data deleted.')).toBeVisible();
    await pressButton(page, /^Back$/);

    await expect(page.getByText('No projects yet')).toBeVisible();
    expect(await listPhotoFiles(page)).toEqual([]);
  });
});

test('About states the limits, the privacy promise and the licenses', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await pressButton(page, 'About Ferrule');
  await expect(page.getByText('does not identify paints from images')).toBeVisible();
  await expect(page.getByText('never uses the network')).toBeVisible();

  await pressButton(page, 'Fraunces');
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
});
