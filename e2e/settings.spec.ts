import { TABLE_NAMES } from '../domain/entities';
import { expectNoModal, getButton, getButtonByTitle, getField, goBack } from './steps/controls';
import { listPhotoFiles } from './steps/photos';
import { deleteAllData, openSettings, saveBackup } from './steps/settings';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

test('mixing defaults persist', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await getButtonByTitle(page, 'Default loss allowance').click();
  await page.getByRole('textbox', { name: 'Default loss allowance' }).fill('12,5');
  await getField(page, 'Drop label').fill('dabs');
  await getButton(page, 'Save').click();
  await expectNoModal(page);

  await page.reload();
  await openSettings(page);

  await expect(getButton(page, 'Default loss allowance 12.5%')).toBeVisible();
  await expect(getButton(page, 'Drop label dabs')).toBeVisible();
});

test('a loss allowance out of range gets an inline error', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await getButtonByTitle(page, 'Default loss allowance').click();
  await page.getByRole('textbox', { name: 'Default loss allowance' }).fill('101');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('from 0 to 100');
});

test('the full export has a CSV file for each table and for frozen recipes', async ({ page }) => {
  const fileNames = new Set<string>();
  page.on('download', download => fileNames.add(download.suggestedFilename()));
  await openApp(page);
  await openSettings(page);
  await getButtonByTitle(page, 'Export all data as CSV').click();
  await expect.poll(() => fileNames.size).toBe(TABLE_NAMES.length + 1);
});

test.describe('Delete all data', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { hasSampleData: true });
    await openSettings(page);
    await getButton(page, 'Delete all data').click();
  });

  test('offers a backup first', async ({ page }) => {
    await saveBackup(page, 'Back up first');
    await expect(page.getByRole('dialog').getByText('Last backup:')).toBeVisible();
  });

  test('needs the whole confirmation word', async ({ page }) => {
    await getField(page, 'Type DELETE to confirm').fill('DELET');
    await expect(getButton(page, 'Delete everything')).toBeDisabled();
  });

  test('leaves an empty app', async ({ page }) => {
    await deleteAllData(page);
    await goBack(page);

    await expect(page.getByText('No projects yet')).toBeVisible();
    expect(await listPhotoFiles(page)).toEqual([]);
  });
});

test('About states the limits, the privacy promise and the licenses', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await getButtonByTitle(page, 'About Ferrule').click();
  await expect(page.getByText('does not identify paints from images')).toBeVisible();
  await expect(page.getByText('never uses the network')).toBeVisible();

  await getButton(page, /Fraunces/).click();
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
});
