import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

test('a second tab waits until the first one closes', async ({ page, context }) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Ferrule is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondPage.getByRole('tab', { name: 'Paints' })).toBeVisible();
});

test('a wide window shows the app as a centered phone-width column', async ({ page }) => {
  await page.setViewportSize({ width: 1190, height: 800 });
  await openApp(page);

  expect(await page.locator('#app').boundingBox()).toMatchObject({ x: 400, width: 390 });
});

test('the PDF endpoint refuses a request that is not from the preview', async ({ request }) => {
  const data = { html: '<p>Card</p>', page: { width: 595, height: 842, margin: 36 } };

  const response = await request.post('/preview/pdf', { data });

  expect(response.status()).toBe(403);
});
