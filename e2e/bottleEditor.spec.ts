import { getButton, getField, goBack } from './steps/controls';
import {
  addBottle,
  fillBottleForm,
  getBottleRow,
  openBottle,
  saveBottleForm,
  startAddingPaints,
} from './steps/paints';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

test.beforeEach(({ page }) => openApp(page));

test('a bottle keeps every field after a reload', async ({ page }) => {
  await addBottle(page, {
    name: 'Old Gold',
    brand: 'Vallejo',
    range: 'Model Color',
    code: '70.878',
    swatchHex: 'b08d3c',
    paintType: 'metallic',
    finish: 'satin',
    status: 'low',
    quantity: 2,
    notes: 'Shake well',
  });
  await page.reload();

  await openBottle(page, 'Old Gold');

  await expect(getField(page, 'Swatch')).toHaveValue('#B08D3C');
  await expect(getField(page, 'Notes')).toHaveValue('Shake well');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Low', 'Metallic', 'Satin']);
  await goBack(page);
  await expect(getBottleRow(page, 'Old Gold')).toContainText(
    'Model Color · 70.878 · Metallic · 2 bottles',
  );
});

test('a bottle with only a name has no swatch', async ({ page }) => {
  await addBottle(page, { name: 'Flow aid' });

  await expect(getBottleRow(page, 'Flow aid').getByRole('img')).toHaveAccessibleName('No swatch');
});

test('bad input gets inline errors and stays in the form', async ({ page }) => {
  await startAddingPaints(page, 'Type one in');
  await fillBottleForm(page, { swatchHex: '#12', quantity: -1 });

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText([/a name/, /hex color/, /whole number/]);
  await expect(getField(page, 'Swatch')).toHaveValue('#12');
});

test('a duplicate paint is an inline error until its range differs', async ({ page }) => {
  await addBottle(page, { name: 'Dawnstone', range: 'Layer' });
  await startAddingPaints(page, 'Type one in');
  await fillBottleForm(page, { name: 'dawnstone', range: 'Layer' });

  await getButton(page, 'Save').click();
  await expect(page.getByText('You already have a paint')).toBeVisible();
  await expect(getField(page, 'Name')).toBeFocused();

  await fillBottleForm(page, { range: 'Dry' });
  await expect(page.getByText('You already have a paint')).toBeHidden();
});

test('"Save and add another" keeps the brand and range', async ({ page }) => {
  await startAddingPaints(page, 'Type one in');
  await fillBottleForm(page, { name: 'Khorne Red', swatchHex: '#652020' });
  await page.getByRole('button', { name: 'Citadel' }).click();
  await page.getByRole('button', { name: 'Base' }).click();

  await page.getByRole('button', { name: 'Save and add another' }).click();
  await expect(getField(page, 'Swatch')).toHaveValue('');
  await page.keyboard.type('Kantor Blue');
  await saveBottleForm(page);

  await expect(getBottleRow(page, 'Khorne Red')).toContainText('Base');
  await expect(getBottleRow(page, 'Kantor Blue')).toContainText('Base');
  await expect(page.getByRole('heading')).toHaveText(['Paints', 'Citadel']);
});

test('a very dark swatch is raised in one tap', async ({ page }) => {
  await startAddingPaints(page, 'Type one in');
  await fillBottleForm(page, { swatchHex: '#9A1115' });

  await page.getByRole('button', { name: 'Use #9A2020' }).click();

  await expect(getField(page, 'Swatch')).toHaveValue('#9A2020');
});

test('the color picker fills in the hex', async ({ page }) => {
  await startAddingPaints(page, 'Type one in');
  await page.getByRole('button', { name: 'Show color picker' }).click();

  await page.getByLabel('Saturation and brightness').click();

  await expect(getField(page, 'Swatch')).toHaveValue(/^#[0-9A-F]{6}$/);
});

test('leaving with unsaved edits asks first', async ({ page }) => {
  await startAddingPaints(page, 'Type one in');
  await fillBottleForm(page, { name: 'Moot Green' });

  await goBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(getField(page, 'Name')).toHaveValue('Moot Green');
});

test('a status set after the quantity wins', async ({ page }) => {
  await addBottle(page, { name: 'Nuln Oil', quantity: 0, status: 'low' });

  await expect(getBottleRow(page, 'Nuln Oil')).toContainText('Low');
});

test('raising the quantity from 0 makes an empty bottle owned', async ({ page }) => {
  await addBottle(page, { name: 'Nuln Oil', quantity: 0 });
  await openBottle(page, 'Nuln Oil');

  await page.getByRole('button', { name: 'Increase Quantity' }).click();

  await expect(page.getByRole('radio', { name: 'Owned' })).toBeChecked();
});

test('"Find a mix" proposes the other bottles', async ({ page }) => {
  await addBottle(page, { name: 'Scarlet', swatchHex: '#C02020' });
  await addBottle(page, { name: 'Vermilion', swatchHex: '#C42824' });
  await openBottle(page, 'Scarlet');

  await page.getByRole('button', { name: 'Find a mix' }).click();

  await expect(page.getByRole('dialog')).toContainText('Vermilion');
  await expect(page.getByRole('dialog')).not.toContainText('Scarlet');
});
