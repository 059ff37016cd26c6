import type { Locator, Page } from '@playwright/test';
import { getButton, getField, goBack } from './steps/controls';
import { getAddPhotoButton, getPhotoTiles, listPhotoFiles, pickPhoto } from './steps/photos';
import { createProject } from './steps/projects';
import { createScheme, draftLayer, getLayerCards } from './steps/schemes';
import { openSettings } from './steps/settings';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

/** Long enough for a second action to have finished, had one started. */
const SETTLE_TIMEOUT_MS = 1500;

/** Both taps arrive before the app can render the first, as on a busy phone. */
async function tapTwice(control: Locator) {
  await control.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
  await control.page().waitForTimeout(SETTLE_TIMEOUT_MS);
}

function recordDownloadNames(page: Page) {
  const names: string[] = [];
  page.on('download', download => names.push(download.suggestedFilename()));
  return names;
}

test.beforeEach(({ page }) => openApp(page));

test('a double tap on Save adds one layer and leaves one screen', async ({ page }) => {
  await createScheme(page, 'Crimson cloaks');
  await draftLayer(page, { fields: { Area: 'Cloak' } });
  await tapTwice(getButton(page, 'Save'));
  await expect(getLayerCards(page)).toHaveCount(1);
});

test('a double tap on Create makes one project', async ({ page }) => {
  await getButton(page, 'New project').click();
  await getField(page, 'Name').fill('Crimson Watch');
  await tapTwice(getButton(page, 'Create project'));
  await goBack(page);
  await expect(page.getByRole('button', { name: 'Crimson Watch' })).toHaveCount(1);
});

for (const name of ['Export all data as CSV', 'Back up now']) {
  test(`a double tap on ${name} writes each file once`, async ({ page }) => {
    const fileNames = recordDownloadNames(page);
    await openSettings(page);
    await tapTwice(page.getByRole('button', { name }));
    await expect.poll(() => fileNames).not.toHaveLength(0);
    await expect(page.getByText(/Exporting|Backing up/)).toBeHidden();
    expect(fileNames).toEqual([...new Set(fileNames)]);
  });
}

test('a double tap on Add photo opens one picker', async ({ page }) => {
  let pickerCount = 0;
  page.on('filechooser', () => (pickerCount += 1));
  await createProject(page, 'Crimson Watch');
  await tapTwice(getAddPhotoButton(page));
  await expect.poll(() => pickerCount).toBe(1);
  await expect(page.locator('input[type=file]')).toHaveCount(1);
});

test('a double tap on Save photo stores one photo', async ({ page }) => {
  await createProject(page, 'Crimson Watch');
  await pickPhoto(page);
  await tapTwice(getButton(page, 'Save photo'));
  await expect(getPhotoTiles(page)).toHaveCount(1);
  expect(await listPhotoFiles(page)).toHaveLength(1);
});
