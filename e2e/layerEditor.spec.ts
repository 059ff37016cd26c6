import { getButton, getField, goBack } from './steps/controls';
import { addBottle, getBottleRow } from './steps/paints';
import {
  addLayer,
  choosePaint,
  createScheme,
  draftLayer,
  getEstimate,
  getLayerCards,
  getPartsField,
  openScheme,
  saveLayer,
} from './steps/schemes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const getStripSteps = page => page.getByTestId('test-strip-step');

function draftGrayLayer(page, blackParts, whiteParts, layer = {}) {
  return draftLayer(page, {
    paints: [
      ['Test Black', blackParts],
      ['Test White', whiteParts],
    ],
    ...layer,
  });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addBottle(page, { name: 'Test Black', swatchHex: '#000000' });
  await addBottle(page, { name: 'Test White', swatchHex: '#FFFFFF' });
  await createScheme(page, 'Grays');
});

test('AC2 a layer with one white bottle predicts #FFFFFF', async ({ page }) => {
  await draftLayer(page, { paints: [['Test White', 1]] });

  await expect(getEstimate(page)).toHaveText('#FFFFFF');
  await expect(page.getByText('Confirm on primed plastic').last()).toBeVisible();
});

test('AC3 black and white at 1:1 predict a gray darker than #808080', async ({ page }) => {
  await draftGrayLayer(page, 1, 1);

  await expect(getEstimate(page)).toHaveText('#070707');
});

test('AC4 the swatch lightens as the parts change to 1:3', async ({ page }) => {
  await draftGrayLayer(page, 1, 1);
  const swatch = page.getByRole('img').first();
  await expect(swatch).toHaveCSS('background-color', 'rgb(7, 7, 7)');

  await getPartsField(page, 'Test White').fill('3');

  await expect(swatch).toHaveCSS('background-color', 'rgb(13, 13, 13)');
});

test('AC5 2:1 scaled to 30 drops with 10% loss is 22 and 11', async ({ page }) => {
  await draftGrayLayer(page, 2, 1);

  await getButton(page, 'Scale mix').click();
  await getField(page, 'Target drops').fill('30');
  await getField(page, 'Loss allowance %').fill('10');

  await expect(page.getByTestId('drop-count')).toHaveText(['22', '11']);
  await expect(page.getByText('33 drops')).toBeVisible();
});

test('AC6 a target of 0 drops shows an error and disables Save', async ({ page }) => {
  await draftGrayLayer(page, 2, 1);

  await getButton(page, 'Scale mix').click();
  await getField(page, 'Target drops').fill('0');

  await expect(page.getByText('Enter a whole number from 1 to 500.')).toBeVisible();
  await expect(getButton(page, 'Save to layer')).toBeDisabled();
});

test('AC7 the test strip has 11 steps from A to B', async ({ page }) => {
  await draftLayer(page, {});

  await getButton(page, 'Test strip').click();
  await page.getByRole('button', { name: 'Paint A' }).click();
  await choosePaint(page, 'Test Black');
  await page.getByRole('button', { name: 'Paint B' }).click();
  await choosePaint(page, 'Test White');

  await expect(getStripSteps(page)).toHaveCount(11);
  await expect(getStripSteps(page).first()).toContainText('#000000');
  await expect(getStripSteps(page).last()).toContainText('#FFFFFF');
});

test('a strip step sets the parts and keeps the dilution', async ({ page }) => {
  await draftGrayLayer(page, 1, 1, { additives: [['Water', 1]] });

  await getButton(page, 'Test strip').click();
  await getStripSteps(page).nth(7).click();

  await expect(getPartsField(page, 'Test Black')).toHaveValue('3');
  await expect(getPartsField(page, 'Test White')).toHaveValue('7');
  await expect(getPartsField(page, 'Water')).toHaveValue('5');
});

test('a strip step asks before it removes a third paint', async ({ page }) => {
  await draftLayer(page, {
    paints: [
      ['Test Black', 1],
      ['Test White', 1],
      ['Mephiston Red', 1],
    ],
  });

  await getButton(page, 'Test strip').click();
  await getStripSteps(page).last().click();
  await expect(page.getByText('This removes Mephiston Red')).toBeVisible();
  await getButton(page, 'Replace paints').click();

  await expect(getEstimate(page)).toHaveText('#FFFFFF');
});

test('the strip marks the step nearest to a target color', async ({ page }) => {
  await draftGrayLayer(page, 1, 1);

  await getButton(page, 'Test strip').click();
  await getButton(page, 'Compare with a target color').click();
  await getField(page, 'Target color').fill('#1A1A1A');

  await expect(getStripSteps(page).filter({ hasText: 'Nearest' })).toContainText('90% B');
});

test('saved scaling reopens without adding the loss twice', async ({ page }) => {
  await draftGrayLayer(page, 1, 4);
  await getButton(page, 'Scale mix').click();
  await getButton(page, 'Use 31').click();
  await getButton(page, 'Save to layer').click();
  await expect(page.getByText('Saved batch: 35 drops (7 + 28)')).toBeVisible();

  await page.reload();
  await openScheme(page, 'Grays');
  await getLayerCards(page).click();
  await getButton(page, 'Scale mix').click();

  await expect(getField(page, 'Target drops')).toHaveValue('31');
});

test('invalid parts show an error, and a correction saves the whole layer', async ({ page }) => {
  await draftGrayLayer(page, 0, 1, { fields: { Area: 'Helmet' } });

  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a number from 0.01 to 999')).toBeVisible();
  await getPartsField(page, 'Test Black').fill('1,5');
  await saveLayer(page);

  await expect(getLayerCards(page)).toContainText('Helmet1.5 Test Black + 1 Test White');
});

test('a row cannot be given a bottle that the mix already has', async ({ page }) => {
  await draftGrayLayer(page, 1, 1);
  await getBottleRow(page, 'Test Black').click();
  await getButton(page, 'Use another bottle').click();

  await expect(page.getByRole('heading', { name: 'Catalog' })).toBeVisible();
  await expect(page.getByRole('dialog')).not.toContainText('Test White');
});

test('a medium picked as a paint becomes an additive and keeps the estimate', async ({ page }) => {
  await draftLayer(page, {
    paints: [
      ['Test White', 1],
      ['Lahmian Medium', 1],
    ],
  });

  await expect(getBottleRow(page, 'Lahmian Medium')).toContainText('Not in the estimate');
  await expect(getEstimate(page)).toHaveText('#FFFFFF');
});

test.describe('a bottle created without a swatch', () => {
  test.beforeEach(async ({ page }) => {
    await draftLayer(page, {});
    await getButton(page, 'Add paint').click();
    await page.getByRole('searchbox').fill('House ochre');
    await getButton(page, 'New bottle').click();
    await getButton(page, 'Save and use').click();
  });

  test('gives no estimate until one is set', async ({ page }) => {
    await expect(getEstimate(page)).toHaveText('No estimate');
    await expect(page.getByText('House ochre has no swatch.')).toBeVisible();

    await getButton(page, 'Set a swatch').click();
    await getField(page, 'Swatch').fill('c69825');
    await getButton(page, 'Save swatch').click();

    await expect(getEstimate(page)).toHaveText('#C69825');
  });

  test('is offered the raised value of a very dark swatch', async ({ page }) => {
    await getButton(page, 'Set a swatch').click();
    await getField(page, 'Swatch').fill('#C69800');
    await getButton(page, 'Use #C69820').click();

    await expect(getField(page, 'Swatch')).toHaveValue('#C69820');
  });
});

test.describe('the type of a new layer', () => {
  const getSelectedType = page => page.getByRole('radio', { checked: true });

  test('follows an area that is entered after the paint', async ({ page }) => {
    await addLayer(page, { paints: [['Test Black', 1]], fields: { Area: 'Helmet' } });
    await draftLayer(page, { paints: [['Test White', 1]] });
    await expect(getSelectedType(page)).toHaveText('Layer');

    await getField(page, 'Area').fill('Cloak');

    await expect(getSelectedType(page)).toHaveText('Basecoat');
  });

  test('is basing for a basing material', async ({ page }) => {
    await draftLayer(page, { additives: [['Tufts', null]] });

    await expect(getSelectedType(page)).toHaveText('Basing');
  });

  test('is not guessed once it has been chosen', async ({ page }) => {
    await draftLayer(page, { type: 'Glaze' });
    await getButton(page, 'Add additive').click();
    await getButton(page, 'Sand').click();
    await saveLayer(page);

    await expect(getLayerCards(page)).toContainText('Glaze');
  });
});

test('leaving with unsaved edits asks first', async ({ page }) => {
  await draftLayer(page, { fields: { Title: 'Edge' } });

  await goBack(page);
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Title')).toHaveValue('Edge');

  await goBack(page);
  await getButton(page, 'Discard').click();
  await expect(page.getByText('No layers yet')).toBeVisible();
});
