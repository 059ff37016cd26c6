import { ESTIMATE_CAVEAT } from '../domain/mixing';
import { getButton, goBack } from './steps/controls';
import { getMixCards } from './steps/mixes';
import { addBottle, getBottleRow, openBottle } from './steps/paints';
import { createScheme, draftLayer, getEstimate, getPartsField } from './steps/schemes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const getTargetField = page => page.getByRole('textbox', { name: 'Target color' });
const openMixFinder = page => page.getByRole('button', { name: 'Find a mix' }).click();

async function openMixFinderFromBottle(page) {
  await openApp(page, { hasSampleData: true });
  await openBottle(page, 'Averland Sunset');
  await openMixFinder(page);
}

test('one tap puts a found mix in the layer and keeps its dilution', async ({ page }) => {
  await openApp(page);
  await addBottle(page, { name: 'Brick', swatchHex: '#B04038' });
  await addBottle(page, { name: 'Clay', swatchHex: '#C06040' });
  await createScheme(page, 'Roofs');
  await draftLayer(page, { paints: [['Brick', 1]], additives: [['Water', 1]] });

  await openMixFinder(page);
  await getTargetField(page).fill('#B84E3C');
  await expect(getMixCards(page).first()).toContainText('Estimate #B74B3C');
  await page.getByRole('button', { name: 'Use this mix' }).click();

  await expect(getPartsField(page, 'Brick')).toHaveValue('1');
  await expect(getPartsField(page, 'Clay')).toHaveValue('1');
  await expect(getPartsField(page, 'Water')).toHaveValue('2');
  await expect(getEstimate(page)).toContainText('#B74B3C');
});

test('each recipe shows the target, its estimate, the distance and the caveat', async ({
  page,
}) => {
  await openMixFinderFromBottle(page);

  await getTargetField(page).fill('#70503A');

  await expect(getMixCards(page).filter({ hasText: 'Target #70503A' })).toHaveCount(4);
  for (const card of await getMixCards(page).all()) {
    await expect(card).toContainText(/Estimate #[0-9A-F]{6}/);
    await expect(card).toContainText(/Very close|Fairly close|Slightly different/);
    await expect(card).toContainText(ESTIMATE_CAVEAT);
  }
  await expect(page.getByRole('dialog')).not.toContainText(/match|equivalent/i);
});

test('a bottle is mixed from other bottles, with nothing to apply', async ({ page }) => {
  await openMixFinderFromBottle(page);

  await expect(getMixCards(page).first()).toBeVisible();
  await expect(getMixCards(page).filter({ hasText: 'Averland Sunset' })).toHaveCount(0);
  await expect(getMixCards(page).getByRole('button')).toHaveCount(0);
});

test('the color picker sets the target', async ({ page }) => {
  await openMixFinderFromBottle(page);
  await getTargetField(page).fill('');

  await page.getByRole('dialog').getByRole('button', { name: 'Show color picker' }).click();
  await page.getByLabel('Saturation and brightness').click({ delay: 50 });

  await expect(getTargetField(page)).toHaveValue(/^#[0-9A-F]{6}$/);
  const targetHex = await getTargetField(page).inputValue();
  await expect(getMixCards(page).first()).toContainText(`Target ${targetHex}`);
});

test('a catalog paint sets the target and coverage without adding a bottle', async ({ page }) => {
  await openMixFinderFromBottle(page);

  await page.getByRole('button', { name: 'Aim for a catalog paint' }).click();
  await page.getByRole('searchbox', { name: 'Search the catalog' }).fill('auric');
  await getBottleRow(page, 'Auric Armour Gold').click();

  await expect(page.getByRole('dialog').getByRole('radio', { name: 'Metallic' })).toBeChecked();
  await expect(getMixCards(page).first()).toContainText('Retributor Armour');
  await getButton(page, 'Close').click();
  await goBack(page);
  await expect(getBottleRow(page, 'Averland Sunset')).toBeVisible();
  await expect(getBottleRow(page, 'Auric Armour Gold')).toHaveCount(0);
});

test('a target out of reach is reported beside the nearest answer', async ({ page }) => {
  await openMixFinderFromBottle(page);

  await getTargetField(page).fill('#20FF40');

  await expect(getMixCards(page).first()).toContainText('Very different');
  await expect(page.getByText('Your shelf can’t reach this color')).toBeVisible();
});

test('an invalid target shows an error and no recipes', async ({ page }) => {
  await openMixFinderFromBottle(page);

  await getTargetField(page).fill('mauve');

  await expect(page.getByRole('alert')).toContainText('Enter a hex color');
  await expect(getMixCards(page)).toHaveCount(0);
});

test('an empty inventory explains what a mix needs', async ({ page }) => {
  await openApp(page);
  await createScheme(page, 'Roofs');
  await draftLayer(page, {});
  await openMixFinder(page);

  await getTargetField(page).fill('#B84E3C');

  await expect(page.getByRole('heading', { name: 'Nothing to mix with' })).toBeVisible();
});
