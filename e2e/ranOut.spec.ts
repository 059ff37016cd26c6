import { ESTIMATE_CAVEAT } from '../domain/mixing';
import { expectNoModal, getButton, goBack, selectOption } from './steps/controls';
import {
  chooseSubstitute,
  getSubstituteRows,
  getWarningChips,
  openSubstitutes,
} from './steps/mixes';
import { addBottle, getBottleRow, openPaintsTab } from './steps/paints';
import { openCard, openProject } from './steps/projects';
import {
  addLayer,
  choosePaint,
  createScheme,
  draftLayer,
  getLayerCards,
  getPartsField,
  openScheme,
} from './steps/schemes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

test.describe('a scheme whose third layer uses an empty bottle', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { hasSampleData: true });
    await openScheme(page, 'Crimson cloaks');
  });

  test('a bottle in stock replaces it in one layer', async ({ page }) => {
    await addLayer(page, { paints: [['Mephiston Red', 1]] });

    await openSubstitutes(page, 'Mephiston Red');
    await expect(page.getByRole('dialog')).toContainText(ESTIMATE_CAVEAT);
    await chooseSubstitute(page, 'Evil Sunz Scarlet');

    await expect(getLayerCards(page).nth(2)).toContainText('Evil Sunz Scarlet');
    await expect(getLayerCards(page).last()).toContainText('Mephiston Red');
  });

  test('a mix replaces it in the whole scheme', async ({ page }) => {
    await addLayer(page, { paints: [['Mephiston Red', 1]], additives: [['Water', 1]] });

    await openSubstitutes(page, 'Mephiston Red');
    await getButton(page, 'Try a mix').click();
    await selectOption(page, 'Whole scheme');
    const recipe = '2 Evil Sunz Scarlet + 1 Khorne Red';
    await getButton(page, `Use this mix: ${recipe}`).click();

    await expect(getLayerCards(page).nth(2)).toContainText(recipe);
    await expect(getLayerCards(page).last()).toContainText(`${recipe} + 3 Water`);
  });

  test('frozen steps keep the original', async ({ page }) => {
    await openSubstitutes(page, 'Mephiston Red');
    await selectOption(page, 'Whole scheme');
    await chooseSubstitute(page, 'Evil Sunz Scarlet');
    await expect(getWarningChips(page, 'Mephiston Red')).toHaveCount(0);

    await goBack(page);
    await openProject(page, 'Crimson Watch');
    await openCard(page, 'Captain Orla');

    await expect(page.getByText('Mephiston Red').filter({ visible: true })).toBeVisible();
  });

  test('a paint from another brand goes on the wishlist', async ({ page }) => {
    await openSubstitutes(page, 'Mephiston Red');
    await selectOption(page, 'Other brands');

    await getButton(page, 'Add Reaper Heraldic Red to wishlist').click();

    await expect(page.getByText('Heraldic Red is on your wishlist.')).toBeVisible();
    await getButton(page, 'Close').click();
    await goBack(page);
    await openPaintsTab(page);
    await page.getByRole('radio', { name: 'Wishlist' }).click();
    await expect(getBottleRow(page, 'Heraldic Red')).toBeVisible();
  });

  test('any bottle can be picked by hand', async ({ page }) => {
    await openSubstitutes(page, 'Mephiston Red');

    await getButton(page, 'Pick any bottle').click();
    await choosePaint(page, 'Leadbelcher');

    await expect(getLayerCards(page).nth(2)).toContainText('Leadbelcher');
    await expectNoModal(page);
  });
});

test.describe('a layer being edited', () => {
  test.beforeEach(({ page }) => openApp(page));

  test('a wash is offered a wash, not a silver of the same color', async ({ page }) => {
    await addBottle(page, { name: 'Soot', paintType: 'wash', swatchHex: '#808080', quantity: 0 });
    await addBottle(page, { name: 'Blade', paintType: 'metallic', swatchHex: '#808080' });
    await addBottle(page, { name: 'Grime', paintType: 'wash', swatchHex: '#605850' });
    await createScheme(page, 'Armor');
    await draftLayer(page, { paints: [['Soot', 1]] });

    await openSubstitutes(page, 'Soot');

    await expect(getSubstituteRows(page)).toHaveText([/Grime/]);
  });

  test('a medium is replaced with another medium', async ({ page }) => {
    await addBottle(page, { name: 'Studio Medium', quantity: 0 });
    await addBottle(page, { name: 'Studio Varnish' });
    await addBottle(page, { name: 'Home Thinner' });
    await createScheme(page, 'Glazes');
    await draftLayer(page, {});
    await getButton(page, 'Add additive').click();
    await choosePaint(page, 'Studio Medium');
    await getPartsField(page, 'Studio Medium').fill('3');

    await openSubstitutes(page, 'Studio Medium');
    await expect(getSubstituteRows(page)).toHaveText([/Home Thinner/]);
    await chooseSubstitute(page, 'Home Thinner');

    await expect(getPartsField(page, 'Home Thinner')).toHaveValue('3');
  });

  test('a bottle without a swatch is compared by name until it is given a color', async ({
    page,
  }) => {
    await addBottle(page, { name: 'Attic Red', quantity: 0 });
    await addBottle(page, { name: 'Signal Red', swatchHex: '#E03030' });
    await addBottle(page, { name: 'Oxblood', swatchHex: '#652020' });
    await createScheme(page, 'Cloaks');
    await draftLayer(page, { paints: [['Attic Red', 1]] });

    await openSubstitutes(page, 'Attic Red');
    await expect(getSubstituteRows(page)).toHaveText([/Signal Red/]);
    await page.getByRole('textbox', { name: 'Approximate color' }).fill('#702020');

    await expect(getSubstituteRows(page)).toHaveText([/Oxblood/, /Signal Red/]);
  });
});
