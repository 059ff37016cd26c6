import { addCatalogPaints, getCatalogRow, openCatalog } from './steps/catalog';
import { goBack } from './steps/controls';
import { getBottleRow, openPaintsTab } from './steps/paints';
import { choosePaint, createScheme, getPartsField } from './steps/schemes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const WYLDWOOD = { brand: 'Citadel', range: 'Contrast', name: 'Wyldwood' };

test.beforeEach(({ page }) => openApp(page));

test('a whole range is added to the wishlist', async ({ page }) => {
  await openCatalog(page);
  await page.getByRole('radio', { name: 'Citadel' }).click();
  await page.getByRole('radio', { name: 'Shade' }).click();

  await page.getByRole('button', { name: 'Tick all' }).click();
  await page.getByRole('button', { name: 'Add 23 to wishlist' }).click();

  await expect(page.getByRole('radio', { name: 'Wishlist 23' })).toBeVisible();
});

test('a paint in the inventory is marked and cannot be ticked', async ({ page }) => {
  await addCatalogPaints(page, [WYLDWOOD]);
  await openCatalog(page);

  await page.getByRole('searchbox').fill('wyldwood');

  await expect(page.getByText('Owned', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('leaving the catalog with ticked paints asks first', async ({ page }) => {
  await openCatalog(page);
  await page.getByRole('searchbox').fill('wyldwood');
  await getCatalogRow(page, WYLDWOOD).click();

  await goBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(getCatalogRow(page, WYLDWOOD)).toBeChecked();
});

test.describe('the paint chooser', () => {
  async function openChooser(page) {
    await createScheme(page, 'Forest');
    await page.getByRole('button', { name: 'Add a layer' }).click();
    await page.getByRole('button', { name: 'Add paint' }).click();
  }

  test('lists a paint of the inventory only once', async ({ page }) => {
    await addCatalogPaints(page, [WYLDWOOD]);
    await openChooser(page);

    await page.getByRole('searchbox').fill('wyldwood');

    await expect(getBottleRow(page, 'Wyldwood')).toHaveCount(1);
    await expect(page.getByRole('heading', { name: 'Your paints' })).toBeVisible();
  });

  test('adds a catalog pick to the wishlist', async ({ page }) => {
    await openChooser(page);

    await page.getByRole('radio', { name: 'Add to wishlist' }).click();
    await choosePaint(page, 'Wyldwood');

    await expect(getPartsField(page, 'Wyldwood')).toBeVisible();
    await page.reload();
    await openPaintsTab(page);
    await expect(getBottleRow(page, 'Wyldwood')).toContainText('Wishlist');
  });

  test('creates an unlisted bottle on the spot', async ({ page }) => {
    await openChooser(page);
    await page.getByRole('searchbox').fill('Homemade sludge');

    await page.getByRole('button', { name: 'Type in a new bottle' }).click();
    await page.getByRole('button', { name: 'Save and use' }).click();

    await expect(getPartsField(page, 'Homemade sludge')).toHaveValue('1');
  });
});
