import { getLayerCards, openScheme } from './steps/schemes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

/** The band above the list follows the stored order, unlike a card that has just been dropped. */
const getSwatchBand = page => page.getByRole('img', { name: /^Colors:/ });

/** Sortables ignores a drag until it has measured the cards and positioned them absolutely. */
async function waitForSortableLayout(page) {
  const sortableItems = page
    .locator('[style*="position: absolute"]')
    .filter({ has: getLayerCards(page), hasNot: getSwatchBand(page) });
  await expect(sortableItems).not.toHaveCount(0);
}

async function chooseLayerOption(page, layerNumber, option) {
  await page.getByRole('button', { name: `Options for layer ${layerNumber}` }).click();
  await page.getByRole('button', { name: option }).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openScheme(page, 'Marsh skin');
  await expect(getLayerCards(page)).toContainText(['Basecoat', 'Layer', 'Highlight', 'Basing']);
});

test('a dragged layer keeps its new position after a reload', async ({ page }) => {
  const handles = page.getByTestId('layer-drag-handle');
  const labelBefore = await getSwatchBand(page).getAttribute('aria-label');
  await waitForSortableLayout(page);
  await handles.first().hover();
  const target = await handles.nth(2).boundingBox();

  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 40 });
  await page.mouse.up();
  await expect(getSwatchBand(page)).not.toHaveAttribute('aria-label', labelBefore);
  await page.reload();
  await openScheme(page, 'Marsh skin');

  await expect(getLayerCards(page)).toContainText(['Layer', 'Highlight', 'Basecoat', 'Basing']);
});

test('Move up reorders without dragging', async ({ page }) => {
  await chooseLayerOption(page, 4, 'Move up');

  await expect(getLayerCards(page)).toContainText(['Basecoat', 'Layer', 'Basing', 'Highlight']);
});

test('a layer is duplicated next to its original', async ({ page }) => {
  await chooseLayerOption(page, 1, 'Duplicate layer');

  await expect(getLayerCards(page)).toContainText([
    'Basecoat',
    'Basecoat',
    'Layer',
    'Highlight',
    'Basing',
  ]);
});

test('a layer is deleted after a confirmation', async ({ page }) => {
  await chooseLayerOption(page, 2, 'Delete layer');
  await page.getByRole('button', { name: 'Delete layer' }).click();

  await expect(getLayerCards(page)).toHaveText([/^Basecoat/, /^Highlight/, /^Basing/]);
});

test('a new layer keeps the area of the previous layer', async ({ page }) => {
  await page.getByRole('button', { name: 'Add a layer' }).click();

  await expect(page.getByRole('textbox', { name: 'Area' })).toHaveValue('Base');
});

test('an area is copied from another scheme', async ({ page }) => {
  await page.getByRole('button', { name: 'Copy an area' }).click();
  await page.getByRole('button', { name: 'Crimson cloaks' }).click();
  await page.getByRole('button', { name: 'Trim' }).click();

  await expect(getLayerCards(page).nth(4)).toContainText('Retributor Armour');
});

test('a duplicate of a scheme opens for editing', async ({ page }) => {
  await page.getByRole('button', { name: 'Scheme options' }).click();
  await page.getByRole('button', { name: 'Duplicate scheme' }).click();

  await expect(page.getByRole('heading', { name: 'Marsh skin (copy)' })).toBeVisible();
  await expect(getLayerCards(page)).toHaveCount(4);
});

test('a scheme is deleted after a confirmation that counts its miniatures', async ({ page }) => {
  await page.getByRole('button', { name: 'Scheme options' }).click();
  await page.getByRole('button', { name: 'Delete scheme' }).click();
  await expect(page.getByText('2 miniatures will have no scheme')).toBeVisible();
  await page.getByRole('button', { name: 'Delete scheme' }).click();

  await expect(page.getByRole('button', { name: /^Crimson cloaks/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Marsh skin/ })).toBeHidden();
});
