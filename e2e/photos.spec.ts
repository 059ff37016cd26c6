import { expectNoModal, getButton, goBack } from './steps/controls';
import {
  addPhoto,
  getAddPhotoButton,
  getPhotoTiles,
  listPhotoFiles,
  pickPhoto,
  removePhotoFiles,
  savePhotoForm,
} from './steps/photos';
import { addMiniature, createProject, openProject } from './steps/projects';
import { expect, test } from './support/fixtures';
import { openApp, pickFile, setPhotoAccessDenied } from './support/preview';

const getViewer = page => page.getByRole('dialog', { name: 'Photo viewer' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Crimson Watch');
});

test('AC12 denied photo access shows a toast and saves nothing', async ({ page }) => {
  await addMiniature(page, 'Captain');
  await setPhotoAccessDenied(page, true);

  await getAddPhotoButton(page).click();

  await expect(page.getByRole('alert')).toHaveText(
    'Photo access is denied. Allow it in Settings to add photos.',
  );
  await expect(getButton(page, 'Open Settings')).toBeInViewport();
  await expect(getPhotoTiles(page)).toHaveCount(0);
  expect(await listPhotoFiles(page)).toEqual([]);
});

test('a cancelled picker shows a toast and saves nothing', async ({ page }) => {
  await pickFile(page, () => getAddPhotoButton(page).click(), null);

  await expect(page.getByRole('alert')).toHaveText(
    'No photo added. If photos were missing, allow access in Settings.',
  );
  expect(await listPhotoFiles(page)).toEqual([]);
});

test('closing the sheet after a pick saves nothing', async ({ page }) => {
  await pickPhoto(page);

  await getButton(page, 'Close').click();

  await expectNoModal(page);
  expect(await listPhotoFiles(page)).toEqual([]);
});

test('a slot adds a photo of its kind', async ({ page }) => {
  await pickPhoto(page, getButton(page, 'Add finished photo'));
  await savePhotoForm(page);

  await expect(getPhotoTiles(page)).toHaveAccessibleName('Finished photo');
  await expect(getButton(page, 'Add finished photo')).toBeHidden();
});

test('the viewer changes a photo’s kind and caption', async ({ page }) => {
  await addPhoto(page, { kind: 'Before', caption: 'Primed' });

  await getPhotoTiles(page).click();
  await getButton(page, 'Edit photo').click();
  await savePhotoForm(page, { kind: 'Test', caption: 'Two coats over gray' });
  await getButton(page, 'Close photo').click();

  await expect(getPhotoTiles(page)).toHaveAccessibleName('Test photo: Two coats over gray');
});

test('the viewer zooms on a double tap', async ({ page }) => {
  await addPhoto(page);
  await getPhotoTiles(page).click();
  const image = getViewer(page).getByRole('img');
  const getWidth = async () => (await image.boundingBox()).width;
  const initialWidth = await getWidth();

  await image.dblclick();

  await expect.poll(getWidth).toBeCloseTo(initialWidth * 2.5);
});

test('removing a photo deletes its file', async ({ page }) => {
  await addPhoto(page);

  await getPhotoTiles(page).click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Remove').click();

  await expect(getViewer(page)).toBeHidden();
  await expect(getPhotoTiles(page)).toHaveCount(0);
  await expect.poll(() => listPhotoFiles(page)).toEqual([]);
});

test('a missing file shows a placeholder tile with Remove', async ({ page }) => {
  await addPhoto(page, { kind: 'Test' });
  await removePhotoFiles(page);
  await openApp(page);
  await openProject(page, 'Crimson Watch');
  // The photo is also the project's cover.
  await expect(page.getByRole('img', { name: 'Test photo, file missing' })).toHaveCount(2);

  await getButton(page, 'Remove missing test photo').click();

  await expect(getButton(page, 'Add test photo')).toBeVisible();
});

test.describe('with two photos', () => {
  test.beforeEach(async ({ page }) => {
    await addPhoto(page, { kind: 'Finished', caption: 'Parade' });
    await addPhoto(page, { kind: 'Before', caption: 'Primed' });
    await getButton(page, 'Before photo: Primed').click();
  });

  test('the viewer’s Next button follows the order of kinds', async ({ page }) => {
    await getButton(page, 'Next photo').click();

    await expect(getViewer(page).getByRole('heading')).toHaveText('2 of 2');
    await expect(getViewer(page).getByRole('img')).toHaveAccessibleName('Finished photo: Parade');
  });

  test('a swipe shows the next photo', async ({ page }) => {
    await getViewer(page).getByRole('img').hover();
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 10 });
    await page.mouse.up();

    await expect(getViewer(page).getByRole('img')).toHaveAccessibleName('Finished photo: Parade');
  });

  test('a chosen cover replaces the finished photo on the board', async ({ page }) => {
    await getButton(page, 'Set as cover').click();
    await expect(getButton(page, 'Stop using as cover')).toBeVisible();
    await getButton(page, 'Close photo').click();
    await goBack(page);

    await expect(getButton(page, 'New project')).toBeVisible();
    await expect(page.getByRole('img', { name: /photo/ })).toHaveAccessibleName(
      'Before photo: Primed',
    );
  });
});
