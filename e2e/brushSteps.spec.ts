import type { Page } from '@playwright/test';
import {
  chooseMenuItem,
  getButton,
  getField,
  getVisibleText,
  goBack,
  selectOption,
} from './steps/controls';
import { addTypedStep, openCard } from './steps/projects';
import { addLayer, getLayerCards, saveLayer } from './steps/schemes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const getStep = (page: Page, name: string) => page.getByRole('checkbox', { name });
const getNextAction = (page: Page) => page.getByRole('button', { name: /^Next action/ });

async function setLayerArea(page: Page, layerIndex: number, area: string) {
  await getButton(page, 'Open scheme Crimson cloaks').click();
  await getLayerCards(page).nth(layerIndex).click();
  await getField(page, 'Area').fill(area);
  await saveLayer(page);
  await goBack(page);
}

// Gate Wardens has 10 models, and the first three of its five steps are ticked.
test.beforeEach(async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await selectOption(page, 'Units');
  await openCard(page, 'Gate Wardens');
});

test('the next action ticks one step for a double tap, and Undo takes it back', async ({
  page,
}) => {
  await getButton(page, 'Mark next action done').dblclick({ delay: 60 });
  await expect(getNextAction(page)).toContainText('Basecoat · Trim');

  await getButton(page, 'Undo').click();

  await expect(getNextAction(page)).toContainText('Highlight · Cloak');
  await expect(getVisibleText(page, '3 of 5')).toBeVisible();
});

test('a typed next action comes before the steps until it is done', async ({ page }) => {
  await getNextAction(page).click();
  await getField(page, 'Next action').fill('Repair a spear');
  await getButton(page, 'Save').click();
  await expect(getNextAction(page)).toContainText('Repair a spear');

  await getButton(page, 'Mark next action done').click();

  await expect(getNextAction(page)).toContainText('Highlight · Cloak');
});

test('unticking asks only when the recipe differs from today’s', async ({ page }) => {
  await setLayerArea(page, 1, 'Hood');

  await getStep(page, 'Layer · Cloak').click();
  await expect(getStep(page, 'Layer · Cloak')).not.toBeChecked();

  await getStep(page, 'Wash · Cloak').click();
  await getButton(page, 'Keep it').click();
  await expect(getStep(page, 'Wash · Cloak')).toBeChecked();

  await getStep(page, 'Wash · Cloak').click();
  await getButton(page, 'Untick and discard').click();
  await expect(getStep(page, 'Wash · Hood')).not.toBeChecked();
});

test('a typed step can be edited, moved and deleted', async ({ page }) => {
  await addTypedStep(page, 'Glue shields');

  await chooseMenuItem(page, 'Actions for Glue shields', 'Edit step');
  await getField(page, 'What to do').fill('Glue banners');
  await getButton(page, 'Save').click();
  await chooseMenuItem(page, 'Actions for Glue banners', 'Move step');
  await getButton(page, 'After Layer · Cloak').click();
  await expect(getNextAction(page)).toContainText('Glue banners');

  await chooseMenuItem(page, 'Actions for Glue banners', 'Delete step');
  await getButton(page, 'Delete step').click();
  await expect(getStep(page, 'Glue banners')).toBeHidden();
});

test('switching schemes asks first and keeps the painted steps', async ({ page }) => {
  await chooseMenuItem(page, 'Change scheme', 'Marsh skin');
  await getButton(page, 'Switch scheme').click();

  await expect(getNextAction(page)).toContainText('Basecoat · Skin');
  await expect(getVisibleText(page, '3 of 7')).toBeVisible();
  await expect(getStep(page, 'Wash · Cloak')).toBeChecked();
});

test('a unit marked done no longer follows its scheme', async ({ page }) => {
  await getButton(page, 'Status: Painting').click();
  await selectOption(page, 'Done');

  await setLayerArea(page, 3, 'Hood');
  await getButton(page, 'Open scheme Crimson cloaks').click();
  await addLayer(page, { type: 'Basecoat', fields: { Area: 'Boots' } });
  await goBack(page);

  await expect(getStep(page, 'Highlight · Cloak')).toBeVisible();
  await getButton(page, 'View as painted').click();
  await expect(
    getVisibleText(page, 'differs in 1 step. Not in this record: Basecoat · Boots'),
  ).toBeVisible();
  await expect(getVisibleText(page, '5 of 5 steps recorded')).toBeVisible();
});

test('adding models says that ticked steps reopen, and reopens them', async ({ page }) => {
  await chooseMenuItem(page, 'Miniature actions', 'Edit unit');
  await getField(page, 'Model count').fill('12');
  await expect(page.getByRole('dialog')).toContainText('will reopen at 10 of 12 models');

  await getButton(page, 'Save').click();

  await expect(getStep(page, 'Wash · Cloak')).toContainText('10 of 12 models');
});

test('ticking the last step suggests Done and leaves the choice to the painter', async ({
  page,
}) => {
  await getStep(page, 'Highlight · Cloak').click();
  await getStep(page, 'Basecoat · Trim').click();
  await expect(getVisibleText(page, '5 of 5')).toBeVisible();
  await expect(getButton(page, 'Status: Painting')).toBeVisible();

  await getButton(page, 'Mark done').click();

  await expect(getButton(page, 'Status: Done')).toBeVisible();
});
