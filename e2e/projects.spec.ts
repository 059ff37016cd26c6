import {
  chooseMenuItem,
  getButton,
  getField,
  getVisibleText,
  goBack,
  selectOption,
} from './steps/controls';
import { listPhotoFiles } from './steps/photos';
import { addMiniature, createProject, getCard, openCard } from './steps/projects';
import { addLayer } from './steps/schemes';
import { deleteAllData, openSettings } from './steps/settings';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

test('AC1 a fresh install shows the empty Projects board and its Create button', async ({
  page,
}) => {
  await openApp(page);

  await expect(page.getByRole('tab', { name: 'Projects', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  await expect(getButton(page, 'Create a project')).toBeVisible();
});

test('a project name must have 1 to 80 characters', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Create a project').click();

  await getButton(page, 'Create project').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');

  await getField(page, 'Name').fill('x'.repeat(81));
  await expect(page.getByRole('alert')).toHaveText('Use at most 80 characters.');
});

test('a project keeps its edits and its unit across a reload', async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Ash Legion', { notes: 'Gray bases', nextAction: 'Buy primer' });
  await addMiniature(page, 'Spearmen', { modelCount: 12 });
  await goBack(page);
  await chooseMenuItem(page, 'Project actions', 'Edit project');
  await getField(page, 'Name').fill('Ember Legion');
  await selectOption(page, 'Paused');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ember Legion' })).toBeVisible();

  await page.reload();

  await expect(getCard(page, 'Ember Legion')).toContainText(
    /Paused.*1 unit · 0 of 12 models done.*Buy primer/,
  );
  await openCard(page, 'Ember Legion');
  await expect(getVisibleText(page, 'Gray bases')).toBeVisible();
});

test('a scheme created from a miniature gives it steps', async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Ash Legion');
  await addMiniature(page, 'Captain');

  await chooseMenuItem(page, 'Pick a scheme', 'New scheme');
  await getField(page, 'Name').fill('Gray cloaks');
  await getButton(page, 'Create scheme').click();
  await addLayer(page, { fields: { Area: 'Cloak' } });
  await goBack(page);

  await expect(page.getByRole('checkbox', { name: 'Basecoat · Cloak' })).toBeVisible();
});

test.describe('with sample data', () => {
  test.beforeEach(({ page }) => openApp(page, { hasSampleData: true }));

  test('the board filters projects by status', async ({ page }) => {
    await selectOption(page, 'Paused');
    await expect(getCard(page, 'Marsh Goblins')).toBeVisible();
    await expect(getCard(page, 'Crimson Watch')).toBeHidden();

    await selectOption(page, 'Planning');
    await getButton(page, 'Show all').click();
    await expect(getCard(page, 'Crimson Watch')).toBeVisible();
  });

  test('a card’s cover is a finished photo, or else the project’s paints', async ({ page }) => {
    await expect(getCard(page, 'Marsh Goblins').getByRole('img')).toHaveAccessibleName(
      /Front, in daylight$/,
    );
    await expect(getCard(page, 'Crimson Watch').getByRole('img')).toHaveAccessibleName(/^Colors/);
  });

  test('the Units board groups units by status', async ({ page }) => {
    await selectOption(page, 'Units');

    await expect(page.getByRole('heading')).toHaveText(['Projects', 'Primed', 'Painting', 'Done']);
    await expect(getCard(page, 'Gate Wardens')).toContainText(
      'Crimson Watch · 10 models · 3 of 5 steps',
    );
    await expect(getCard(page, 'Captain Orla')).toBeHidden();
  });

  test('the Miniatures board adds a miniature to a chosen project', async ({ page }) => {
    await selectOption(page, 'Miniatures');
    await getButton(page, 'New miniature').click();
    await getField(page, 'Name').fill('Toad Rider');
    await getButton(page, 'Project: Crimson Watch').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Marsh Goblins' }).click();
    await getButton(page, 'Add to project').click();
    await goBack(page);

    await expect(getCard(page, 'Toad Rider')).toContainText('Marsh Goblins');
  });

  test('the first project after deleting all data is shown on the Projects board', async ({
    page,
  }) => {
    await selectOption(page, 'Units');
    await openSettings(page);
    await getButton(page, 'Delete all data').click();
    await deleteAllData(page);
    await goBack(page);

    await createProject(page, 'Ash Legion');
    await goBack(page);

    await expect(getCard(page, 'Ash Legion')).toBeVisible();
  });

  test('a unit moves to another project', async ({ page }) => {
    await openCard(page, 'Marsh Goblins');
    await openCard(page, 'Reed Stalkers');
    await chooseMenuItem(page, 'Miniature actions', 'Move to another project');
    await page.getByRole('dialog').getByRole('button', { name: 'Crimson Watch' }).click();
    await goBack(page, 2);

    await expect(getCard(page, 'Crimson Watch')).toContainText('4 units · 9 of 43 models done');
    await expect(getCard(page, 'Marsh Goblins')).toContainText('1 miniature · 1 of 1 model done');
  });

  test('deleting the last unfinished unit suggests marking the project done', async ({ page }) => {
    await openCard(page, 'Marsh Goblins');
    await openCard(page, 'Reed Stalkers');
    await chooseMenuItem(page, 'Miniature actions', 'Delete unit');
    await getButton(page, 'Delete unit').click();

    await expect(getButton(page, 'Status: Paused')).toBeVisible();
    await getButton(page, 'Mark done').click();
    await expect(getButton(page, 'Status: Done')).toBeVisible();
  });

  test('deleting a project says what goes, and removes its photo files', async ({ page }) => {
    await openCard(page, 'Marsh Goblins');
    await chooseMenuItem(page, 'Project actions', 'Delete project');
    await expect(page.getByRole('dialog')).toContainText(
      '1 miniature, 1 unit, 8 brush steps, 2 photos and its Handbook ticks',
    );
    expect(await listPhotoFiles(page)).toHaveLength(2);

    await getButton(page, 'Delete project').click();

    await expect(getCard(page, 'Crimson Watch')).toBeVisible();
    await expect(getCard(page, 'Marsh Goblins')).toBeHidden();
    await expect.poll(() => listPhotoFiles(page)).toEqual([]);
  });
});
