import { getButton, goBack } from './steps/controls';
import { addBottle, editBottle, getBottleRow, openBottle, openPaintsTab } from './steps/paints';
import { addMiniature, createProject } from './steps/projects';
import { addLayer, choosePaint, createScheme, getLayerCards, openScheme } from './steps/schemes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

async function openDeleteWarning(page) {
  await openBottle(page, 'Cloak Red');
  await page.getByRole('button', { name: 'Delete bottle' }).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addBottle(page, { name: 'Cloak Red', swatchHex: '#C02020' });
  await addBottle(page, { name: 'Old Bone', swatchHex: '#F0E8D0' });
  await createScheme(page, 'Crimson cloaks');
  await addLayer(page, { fields: { Title: 'Cloak base' }, paints: [['Cloak Red', 1]] });
  await addLayer(page, {
    fields: { Title: 'Cloak edges' },
    paints: [
      ['Cloak Red', 1],
      ['Old Bone', 2],
    ],
  });
  await goBack(page);
});

test('AC8 deleting a bottle in use names both layers, then removes it from them', async ({
  page,
}) => {
  await openDeleteWarning(page);
  await expect(page.getByRole('dialog')).toContainText(/Cloak base\s*Crimson cloaks/);
  await expect(page.getByRole('dialog')).toContainText(/Cloak edges\s*Crimson cloaks/);

  await getButton(page, 'Delete').click();

  await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
  await openScheme(page, 'Crimson cloaks');
  await expect(getLayerCards(page).last()).toContainText('Old Bone');
  await expect(getLayerCards(page).filter({ hasText: 'Cloak Red' })).toHaveCount(0);
});

test('AC9 a quantity of 0 makes the bottle empty and its layer shows a warning chip', async ({
  page,
}) => {
  await editBottle(page, 'Old Bone', { quantity: 0 });

  await expect(getBottleRow(page, 'Old Bone')).toContainText('Empty');
  await openScheme(page, 'Crimson cloaks');
  await expect(page.getByRole('button', { name: 'Empty: Old Bone' })).toHaveCount(1);
});

test('"Mark empty" keeps the bottle in its layers', async ({ page }) => {
  await openDeleteWarning(page);

  await page.getByRole('button', { name: 'Mark empty' }).click();

  await expect(getBottleRow(page, 'Cloak Red')).toContainText('Empty');
  await openScheme(page, 'Crimson cloaks');
  await expect(getLayerCards(page)).toContainText(['Cloak Red', 'Cloak Red']);
});

test('"Replace with…" gives its parts to another paint', async ({ page }) => {
  await openDeleteWarning(page);

  await page.getByRole('button', { name: 'Replace with…' }).click();
  await choosePaint(page, 'Mephiston Red');
  await page.getByRole('button', { name: 'Replace and delete' }).click();

  await openScheme(page, 'Crimson cloaks');
  await expect(getLayerCards(page)).toContainText([
    'Mephiston Red',
    '1 Mephiston Red + 2 Old Bone',
  ]);
});

test('To buy names the project that needs a bottle', async ({ page }) => {
  await editBottle(page, 'Cloak Red', { status: 'low' });
  await createProject(page, 'Crimson Watch');
  await addMiniature(page, 'Captain', { schemeName: 'Crimson cloaks' });
  await page.reload();

  await openPaintsTab(page);
  await page.getByRole('button', { name: 'To buy' }).click();

  await expect(page.getByText('For Crimson Watch')).toBeVisible();
});
