import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { TABLE_NAMES } from '../domain/entities';
import { getButton } from './steps/controls';
import { executeSql, openSettings, pickBackup, saveBackup } from './steps/settings';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const RELEASED_BACKUP_PATH = 'test/fixtures/released/backup-v1.zip';

/** Reads storage directly, so that the comparison does not rely on the code under test. */
async function readStorage(page: Page) {
  const tables = {};
  for (const name of TABLE_NAMES) {
    tables[name] = await executeSql(page, `SELECT * FROM ${name} ORDER BY id`);
  }
  const photoHashes = await page.evaluate(async () => {
    const { files } = window.ferrulePreview.platform;
    const directory = `${files.documentDirectory}/photos`;
    const names = (await files.listDirectory(directory)).sort();
    return Promise.all(
      names.map(async name => [name, await files.hashFile(`${directory}/${name}`)]),
    );
  });
  return { tables, photoHashes };
}

async function openWithDatabaseVersion(page: Page, version: number) {
  await openApp(page);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await executeSql(page, `PRAGMA user_version = ${version}`);
  await openApp(page);
}

test('new phone: a backup restores every record and photo in a fresh profile', async ({
  page: oldPhone,
  secondPhone: newPhone,
}) => {
  await openApp(oldPhone, { hasSampleData: true });
  await openSettings(oldPhone);
  const backupFile = await saveBackup(oldPhone);
  const expected = await readStorage(oldPhone);
  expect(expected.photoHashes).not.toHaveLength(0);

  await pickBackup(newPhone, backupFile);
  await expect(
    newPhone.getByLabel(`Photos: 0 now, ${expected.photoHashes.length} in the backup`),
  ).toBeVisible();
  await getButton(newPhone, 'Restore').click();

  await expect(newPhone.getByText('Backup restored.')).toBeVisible();
  await expect(newPhone.getByText('No projects yet')).toBeHidden();
  expect(await readStorage(newPhone)).toEqual(expected);
});

test('a restore from Settings replaces the settings too', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openSettings(page);
  await pickBackup(page, RELEASED_BACKUP_PATH);
  await getButton(page, 'Replace and restore').click();
  await expect(getButton(page, 'Drop label dabs')).toBeVisible();
});

test('closing the review restores nothing', async ({ page }) => {
  await openApp(page);
  await pickBackup(page, RELEASED_BACKUP_PATH);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await getButton(page, 'Close').click();
  await page.reload();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a truncated backup is refused with the cause', async ({ page }) => {
  const buffer = readFileSync(RELEASED_BACKUP_PATH).subarray(0, 2000);
  await openApp(page);
  await pickBackup(page, { name: 'backup.zip', mimeType: 'application/zip', buffer });
  await expect(page.getByText(/cut short.*Nothing was changed/)).toBeInViewport();
});

test('an unreadable database can be replaced with a backup', async ({ page }) => {
  await openWithDatabaseVersion(page, 0);
  await expect(page.getByText('Your data can’t be opened')).toBeVisible();
  await pickBackup(page, RELEASED_BACKUP_PATH);
  await getButton(page, 'Replace and restore').click();
  await expect(page.getByText('Crimson Watch')).toBeVisible();
});

test('an unreadable database can be replaced with an empty one', async ({ page }) => {
  await openWithDatabaseVersion(page, 0);
  await getButton(page, 'I have no backup').click();
  await getButton(page, 'Start empty').click();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a newer database asks for an update and offers nothing that writes', async ({ page }) => {
  await openWithDatabaseVersion(page, 999);
  await expect(page.getByText('Update Ferrule to continue')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});
