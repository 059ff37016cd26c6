import { formatPaintOrigin } from '../domain/bottle';
import { addCatalogPaints, sampleCatalogPaints } from './steps/catalog';
import { getBottleRow } from './steps/paints';
import { createScheme, getLayerCards } from './steps/schemes';
import { countTaps } from './steps/taps';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const AREAS = ['Armor', 'Trim', 'Skin', 'Leather', 'Cloth', 'Trousers', 'Fur', 'Blade'];

/** Text goes to whatever has the focus, so every tap that a painter needs is counted. */
async function enterRecipe(page, paints) {
  await createScheme(page, 'Five infantry');
  await page.getByRole('button', { name: 'Add several layers' }).click();
  for (const [areaIndex, area] of AREAS.entries()) {
    const areaField = page.getByRole('textbox', { name: 'Area' });
    await areaField.click();
    await areaField.fill(area);
    await page.getByRole('searchbox').click();
    for (const paint of paints.slice(2 * areaIndex, 2 * areaIndex + 2)) {
      await page.keyboard.insertText(paint.name);
      await getBottleRow(page, paint.name)
        .filter({ hasText: formatPaintOrigin(paint) })
        .first()
        .click();
    }
  }
  await page.getByRole('button', { name: 'Add 16 layers' }).click();
}

test('150 bottles take under 200 taps, and a 16-layer recipe from them under 60', async ({
  page,
}) => {
  test.slow();
  const paints = await sampleCatalogPaints();
  const recipePaints = paints.filter((_, index) => index % 9 === 0).slice(0, 16);
  await openApp(page);

  const inventoryTapCount = await countTaps(page, () => addCatalogPaints(page, paints));
  await expect(page.getByRole('radio', { name: 'All 150' })).toBeVisible();
  const recipeTapCount = await countTaps(page, () => enterRecipe(page, recipePaints));

  console.log(`Taps: ${inventoryTapCount} for the bottles, ${recipeTapCount} for the recipe`);
  await expect(getLayerCards(page)).toContainText(
    recipePaints.map((paint, index) => AREAS[Math.floor(index / 2)] + paint.name),
  );
  expect(inventoryTapCount).toBeLessThan(200);
  expect(recipeTapCount).toBeLessThan(60);
});

test.describe('picking paints for several layers', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await createScheme(page, 'Forest');
    await page.getByRole('button', { name: 'Add several layers' }).click();
  });

  test('the first result fits above the keyboard of a small phone', async ({ page }) => {
    // A 375 x 667 screen, less its status bar and keyboard.
    await page.setViewportSize({ width: 375, height: 387 });
    await page.getByRole('searchbox').fill('wyldwood');

    await expect(getBottleRow(page, 'Wyldwood')).toBeInViewport({ ratio: 1 });
  });

  test('a paint picked without a search does not focus the search field', async ({ page }) => {
    await page.getByRole('searchbox').blur();
    await page
      .getByRole('button')
      .filter({ has: page.getByRole('img') })
      .first()
      .click();

    await expect(page.getByRole('button', { name: 'Add 1 layer' })).toBeVisible();
    await expect(page.getByRole('searchbox')).not.toBeFocused();
  });
});
