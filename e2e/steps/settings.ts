import { type Page, expect } from '@playwright/test';
import { DATABASE_NAME } from '../../services/databaseFiles';
import { captureDownload, pickFile } from '../support/preview';
import { getButton, getField } from './controls';

/** Starts on any tab. */
export async function openSettings(page: Page) {
  await getButton(page, 'Settings').click();
}

/** Starts in Settings. Returns the saved file, in the form that `pickBackup` takes. */
export async function saveBackup(page: Page, buttonName = 'Back up now') {
  const { name, content } = await captureDownload(page, () =>
    page.getByRole('button', { name: buttonName }).click(),
  );
  await expect(page.getByText('Backup saved.')).toBeVisible();
  return { name, mimeType: 'application/zip', buffer: content };
}

export async function pickBackup(page: Page, file: Parameters<typeof pickFile>[2]) {
  await pickFile(page, () => page.getByRole('button', { name: 'Restore a backup' }).click(), file);
}

/** In the "Delete all data" sheet. */
export async function deleteAllData(page: Page) {
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('All data deleted.')).toBeVisible();
}

/** Closes the app's database connection, so the app needs a reload afterward. */
export function executeSql(page: Page, sql: string) {
  return page.evaluate(
    async ([databaseName, statement]) => {
      const connection = await window.ferrulePreview.platform.databases.openDatabase(databaseName);
      return connection.execute(statement, []).finally(connection.close);
    },
    [DATABASE_NAME, sql],
  );
}
