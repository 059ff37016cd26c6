import type { Page } from '@playwright/test';
import { chooseMenuItem, getButton, getVisibleText, goBack, openTab } from './steps/controls';
import { addPhoto } from './steps/photos';
import { addMiniature, createProject, getCard, waitForDeskWrites } from './steps/projects';
import { addLayer, createScheme, getLayerCards, openScheme } from './steps/schemes';
import { countTaps } from './steps/taps';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const getStepNumber = (page: Page) => getVisibleText(page, /^Step \d+ of/);

test('desk mode finishes a 20-step scheme in 20 taps', async ({ page }) => {
  const stepCount = 20;
  await openApp(page);
  await createScheme(page, 'Twenty glazes');
  await addLayer(page, { fields: { Area: 'Cloak' } });
  for (let layerCount = 2; layerCount <= stepCount; layerCount += 1) {
    await chooseMenuItem(page, `Options for layer ${layerCount - 1}`, 'Duplicate layer');
    await expect(getLayerCards(page)).toHaveCount(layerCount);
  }
  await goBack(page);
  await createProject(page, 'Ash Legion');
  await addMiniature(page, 'Spearmen', { modelCount: 10, schemeName: 'Twenty glazes' });
  await getButton(page, 'Start painting').click();

  const tapCount = await countTaps(page, async () => {
    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
      await expect(getStepNumber(page)).toHaveText(`Step ${stepNumber} of ${stepCount}`);
      await getButton(page, 'Done').click();
    }
  });

  await expect(getVisibleText(page, '20 of 20 done')).toBeVisible();
  expect(tapCount).toBe(stepCount);
});

test('desk mode shows the test photo of the step’s layer', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openScheme(page, 'Crimson cloaks');
  await getLayerCards(page).nth(3).click();
  await addPhoto(page, { kind: 'Test', caption: 'On a spare cloak' });
  await goBack(page, 2);
  await openTab(page, 'Projects');

  await getButton(page, 'Paint Gate Wardens').click();

  await expect(page.getByRole('img', { name: /On a spare cloak$/ })).toBeVisible();
});

test.describe('desk mode opened from a project card', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { hasSampleData: true });
    await getButton(page, 'Paint Gate Wardens').click();
  });

  test('shows the whole recipe of the first unticked step', async ({ page }) => {
    const expectedTexts = [
      'Step 4 of 5',
      'Evil Sunz Scarlet',
      '3 parts',
      '21 drops',
      'Water',
      '1 coat · Size 0 round',
      'Upper folds and the hem only.',
      'Confirm on primed plastic',
      '0 of 10 models',
      'Next: Basecoat · Trim',
    ];

    await expect(page.getByRole('heading', { name: 'Cloak' })).toBeVisible();
    for (const text of expectedTexts) await expect(getVisibleText(page, text)).toBeInViewport();
  });

  test('completes one step for a double tap', async ({ page }) => {
    await getButton(page, 'Done').dblclick({ delay: 60 });

    await expect(getButton(page, 'Done')).toBeEnabled();
    await expect(getStepNumber(page)).toHaveText('Step 5 of 5');
  });

  test('returns to a skipped step after the last one', async ({ page }) => {
    await getButton(page, 'Skip').click();
    await expect(getStepNumber(page)).toHaveText('Step 5 of 5');

    await getButton(page, 'Done').click();

    await expect(getStepNumber(page)).toHaveText('Step 4 of 5');
  });

  test('goes back to a ticked step without unticking it', async ({ page }) => {
    await getButton(page, 'Back').click();

    await expect(getStepNumber(page)).toHaveText('Step 3 of 5');
    await expect(getVisibleText(page, '10 of 10 models')).toBeVisible();
  });

  test('resumes after a skip and a reload', async ({ page }) => {
    await getButton(page, 'Skip').click();
    await waitForDeskWrites(page);

    await page.reload();
    await getButton(page, 'Paint Gate Wardens').click();

    await expect(getStepNumber(page)).toHaveText('Step 5 of 5');
  });

  test('lists the bottles for the remaining steps', async ({ page }) => {
    await getButton(page, 'Bottles to pull').click();

    await expect(page.getByRole('dialog')).toContainText(
      /Evil Sunz Scarlet.*Bonewhite.*Retributor Armour/,
    );
    await expect(page.getByRole('dialog')).not.toContainText('Khorne Red');
  });

  test('keeps the screen awake only while it is in front', async ({ page }) => {
    const isKeptAwake = () => page.evaluate(() => window.ferrulePreview.isKeepAwakeEnabled());
    await expect.poll(isKeptAwake).toBe(true);

    await getButton(page, 'Close desk mode').click();

    await expect(getCard(page, 'Crimson Watch')).toBeVisible();
    await expect.poll(isKeptAwake).toBe(false);
  });
});
