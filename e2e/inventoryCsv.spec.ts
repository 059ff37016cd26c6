import { chooseCsvFile, exportInventoryCsv, openInventoryImport } from './steps/imports';
import { addBottle, getBottleRow } from './steps/paints';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

test.beforeEach(({ page }) => openApp(page));

test('an exported inventory imports without loss on another phone', async ({
  page,
  secondPhone,
}) => {
  await addBottle(page, {
    name: 'Négro, "matt"',
    brand: 'Vallejo',
    code: '70.950',
    swatchHex: '#000000',
    status: 'low',
    notes: '=1+1\nShake well',
  });
  await addBottle(page, { name: 'Glaze medium', quantity: 3 });
  const csv = await exportInventoryCsv(page);

  await openInventoryImport(secondPhone);
  await chooseCsvFile(secondPhone, csv);
  await secondPhone.getByRole('button', { name: 'Add 2 paints' }).click();

  expect(await exportInventoryCsv(secondPhone)).toBe(csv);
});

test('importing a file twice adds nothing', async ({ page }) => {
  const csv = 'Brand;Range;Paint\nCitadel;Base;Mephistn Red\nCitadel;Base;Zandri Dust';
  await openInventoryImport(page);
  await chooseCsvFile(page, csv);
  await page.getByRole('button', { name: 'Accept all' }).click();
  await page.getByRole('button', { name: 'Add 2 paints' }).click();
  await expect(getBottleRow(page, 'Mephiston Red')).toBeVisible();

  await openInventoryImport(page);
  await chooseCsvFile(page, csv);

  await expect(page.getByRole('radio', { name: 'Already there 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing new to add' })).toBeDisabled();
});

test('a pasted list takes only the suggestions that are accepted', async ({ page }) => {
  await openInventoryImport(page);
  await page
    .getByRole('textbox', { name: 'Paint list' })
    .fill('- 2x Mephistn Red\n- Vallejo Khaki\n- Zandri Dusk');
  await page.getByRole('button', { name: 'Review list' }).click();

  await page.getByRole('checkbox', { name: 'Mephiston Red' }).click();
  await page.getByRole('button', { name: 'Other suggestions for Vallejo Khaki' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Model Color' }).first().click();
  await page.getByRole('button', { name: 'Add 3 paints' }).click();

  await expect(getBottleRow(page, 'Mephiston Red')).toContainText('2 bottles');
  await expect(getBottleRow(page, 'Khaki')).toContainText('Model Color');
  await expect(
    getBottleRow(page, 'Zandri Dusk').getByRole('img', { name: 'No swatch' }),
  ).toBeVisible();
});

test.describe('a file with a shifted header', () => {
  test.beforeEach(async ({ page }) => {
    await openInventoryImport(page);
    await chooseCsvFile(page, 'Brand,Name\n*,Vallejo,Zinnia Pink\n*,Reaper,Zinnia Red');
    await expect(page.getByText('The name column holds brands such as “Vallejo”')).toBeVisible();
  });

  test('is corrected in one tap', async ({ page }) => {
    await page.getByRole('button', { name: 'Shift the header right' }).click();
    await page.getByRole('button', { name: 'Add 2 paints' }).click();

    await expect(getBottleRow(page, 'Zinnia Pink')).toBeVisible();
  });

  test('is remapped column by column', async ({ page }) => {
    await page.getByRole('button', { name: 'Choose columns' }).click();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('button', { name: 'Vallejo · Reaper' }).click();
    await sheet.getByRole('radio', { name: 'Brand' }).click();
    await expect(sheet.getByRole('button', { name: 'Apply' })).toBeDisabled();
    await sheet.getByRole('button', { name: 'Column 3' }).click();
    await sheet.getByRole('radio', { name: 'Name' }).click();
    await sheet.getByRole('button', { name: 'Apply' }).click();
    await page.getByRole('button', { name: 'Add 2 paints' }).click();

    await expect(page.getByRole('heading', { name: 'Reaper' })).toBeVisible();
    await expect(getBottleRow(page, 'Zinnia Red')).toBeVisible();
  });
});

test('an unreadable row shows its line and cause until its column is left out', async ({
  page,
}) => {
  await openInventoryImport(page);
  await chooseCsvFile(page, 'Name,Qty\nZinnia Pink,1\nZinnia Red,plenty');
  await expect(page.getByText('Line 3', { exact: true })).toBeVisible();
  await expect(page.getByText('Quantity is “plenty”')).toBeVisible();

  await page.getByRole('button', { name: 'Columns' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Qty' }).click();
  await page.getByRole('radio', { name: 'Not imported' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByRole('button', { name: 'Add 2 paints' })).toBeVisible();
});

test('a file that is not UTF-8 is refused with what to do', async ({ page }) => {
  await openInventoryImport(page);

  await chooseCsvFile(page, Buffer.from('Name\nCarmesí', 'latin1'));

  await expect(page.getByRole('alert')).toContainText('save it as “CSV UTF-8”');
});
