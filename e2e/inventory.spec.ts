import { goBack } from './steps/controls';
import { addBottle, getBottleRow } from './steps/paints';
import { expect, test } from './support/fixtures';
import { captureDownload, openApp } from './support/preview';

const getBottleRows = page => page.getByRole('button').filter({ has: page.getByRole('img') });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addBottle(page, { name: 'Black', brand: 'Vallejo', code: '70.950' });
  await addBottle(page, { name: 'Khorne Red', brand: 'Citadel', status: 'low' });
});

test('the inventory is grouped by brand', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Citadel' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Vallejo' })).toBeVisible();
});

test('the status filter narrows the list', async ({ page }) => {
  await page.getByRole('radio', { name: 'Low 1' }).click();

  await expect(getBottleRows(page)).toHaveText([/Khorne Red/]);
});

test('the brand filter narrows the list', async ({ page }) => {
  await page.getByRole('button', { name: 'Filter by brand' }).click();
  await page.getByRole('checkbox', { name: 'Vallejo' }).click();

  await expect(getBottleRows(page)).toHaveText([/Black/]);
});

test('a search finds a code without its punctuation', async ({ page }) => {
  await page.getByRole('searchbox').fill('70950');

  await expect(getBottleRows(page)).toHaveText([/Black/]);
});

test('a search without results continues in the catalog', async ({ page }) => {
  await page.getByRole('searchbox').fill('wyldwood');

  await page.getByRole('button', { name: 'Search the catalog' }).click();

  await expect(page.getByRole('checkbox', { name: 'Wyldwood' })).toBeVisible();
});

test('the inventory is exported as a CSV file', async ({ page }) => {
  const { content } = await captureDownload(page, () =>
    page.getByRole('button', { name: 'Export CSV' }).click(),
  );

  expect(content.toString()).toMatch(/Khorne Red.*Black/s);
});

test.describe('To buy', () => {
  test.beforeEach(({ page }) => page.getByRole('button', { name: 'To buy' }).click());

  test('"Bought" restocks the bottle in one tap', async ({ page }) => {
    await page.getByRole('button', { name: 'Bought Khorne Red' }).click();

    await expect(page.getByText('Nothing to buy')).toBeVisible();
    await goBack(page);
    await expect(getBottleRow(page, 'Khorne Red')).toContainText(/2 bottles\s*Owned/);
  });

  test('Undo restores the previous stock', async ({ page }) => {
    await page.getByRole('button', { name: 'Bought Khorne Red' }).click();

    await page.getByRole('button', { name: 'Undo' }).click();

    await goBack(page);
    await expect(getBottleRow(page, 'Khorne Red')).toContainText(/Acrylic\s*Low/);
  });

  test('the list is shared as a file', async ({ page }) => {
    const { content } = await captureDownload(page, () =>
      page.getByRole('button', { name: 'Share the list' }).click(),
    );

    expect(content.toString()).toContain('[ ] Khorne Red · Citadel · Low');
  });
});
