import Papa from 'papaparse';
import { goBack } from './steps/controls';
import { chooseCsvFile, exportLayerCsv, openSchemeImport } from './steps/imports';
import { addBottle, getBottleRow, openPaintsTab } from './steps/paints';
import { addLayer, createScheme, getLayerCards } from './steps/schemes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

test.beforeEach(({ page }) => openApp(page));

test('AC10 the layer CSV has a header and three rows, in position order', async ({ page }) => {
  await addBottle(page, { name: 'Scarlet', swatchHex: '#C02020' });
  await createScheme(page, 'Crimson cloaks');
  for (const type of ['Basecoat', 'Wash', 'Highlight']) {
    await addLayer(page, { type, paints: [['Scarlet', 1]] });
  }

  const { data: rows } = Papa.parse(await exportLayerCsv(page), { skipEmptyLines: true });

  expect(rows.map(row => row.slice(0, 2))).toEqual([
    ['Position', 'Type'],
    ['1', 'Basecoat'],
    ['2', 'Wash'],
    ['3', 'Highlight'],
  ]);
});

test('a friend’s scheme uses an owned bottle, a substitute and the wishlist', async ({
  page,
  secondPhone: friendPage,
}) => {
  await addBottle(friendPage, { name: 'Scarlet', swatchHex: '#C02020' });
  await addBottle(friendPage, { name: 'Old Bone', swatchHex: '#D9CFA3' });
  await addBottle(friendPage, { name: 'Night Sky', swatchHex: '#202060' });
  await createScheme(friendPage, 'Crimson cloaks');
  await addLayer(friendPage, {
    paints: [
      ['Scarlet', 1],
      ['Old Bone', 3],
      ['Night Sky', 0.5],
    ],
  });
  const csv = await exportLayerCsv(friendPage);
  await addBottle(page, { name: 'Scarlet', swatchHex: '#C02020' });
  await addBottle(page, { name: 'Parchment', swatchHex: '#DDD0A8' });

  await openSchemeImport(page);
  await chooseCsvFile(page, csv);
  await getBottleRow(page, 'Old Bone').click();
  await expect(page.getByRole('heading', { name: 'Nearest swatches' })).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Parchment' }).first().click();
  await page.getByRole('button', { name: 'Add scheme' }).click();

  await expect(getLayerCards(page)).toContainText(['1 Scarlet + 3 Parchment + 0.5 Night Sky']);
  await goBack(page);
  await openPaintsTab(page);
  await expect(getBottleRow(page, 'Night Sky')).toContainText('Wishlist');
  await expect(getBottleRow(page, 'Old Bone')).toHaveCount(0);
});

test('a file that is not a layer CSV is refused with what to ask for', async ({ page }) => {
  await openSchemeImport(page);

  await chooseCsvFile(page, 'Name,Brand\nMoss,Acme');

  await expect(page.getByRole('alert')).toContainText('This is not a Layer CSV');
});
