import { goBack, openTab } from './steps/controls';
import { createProject } from './steps/projects';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const CHECK_TEXT = 'One model is finished, including its base and varnish';

const openHandbook = page => openTab(page, 'Handbook');
const openArticle = page => page.getByRole('button', { name: 'Paint a test model' }).click();
const getCheck = page => page.getByRole('checkbox', { name: CHECK_TEXT });

async function chooseProject(page, name) {
  await page.getByRole('button', { name: /Choose a project|kept for this project/ }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: `${name} Ticks are kept` })).toBeVisible();
}

test.beforeEach(({ page }) => openApp(page));

test('an article reads without a project', async ({ page }) => {
  await openHandbook(page);
  await openArticle(page);

  await expect(page.getByText('Take one ordinary trooper')).toBeVisible();
  await expect(page.getByText(CHECK_TEXT)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test.describe('after a check is ticked', () => {
  test.beforeEach(async ({ page }) => {
    for (const name of ['Crimson Watch', 'Marsh Goblins']) {
      await createProject(page, name);
      await goBack(page);
    }
    await openHandbook(page);
    await chooseProject(page, 'Crimson Watch');
    await openArticle(page);
    await getCheck(page).click();
    await expect(getCheck(page)).toBeChecked();
  });

  test('its stage shows the progress', async ({ page }) => {
    await goBack(page);

    await expect(page.getByText('1 of 10 checks')).toBeVisible();
  });

  test('the chosen project and its tick survive a restart', async ({ page }) => {
    await openApp(page);
    await openHandbook(page);
    await openArticle(page);

    await expect(getCheck(page)).toBeChecked();
  });

  test('another project does not have the tick', async ({ page }) => {
    await chooseProject(page, 'Marsh Goblins');

    await expect(getCheck(page)).not.toBeChecked();
  });
});
