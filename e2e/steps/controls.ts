import { type Locator, type Page, expect } from '@playwright/test';

type Scope = Page | Locator;

export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

/** A pressable row or card, whose accessible name holds more than `title`. */
export const getButtonByTitle = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Covered screens stay in the DOM, so their text has to be filtered out. */
export const getVisibleText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

/** FlashList recycles its rows, so `rows.first()` is not always the highest on screen. */
export async function findTopRow(rows: Locator) {
  await expect(rows).not.toHaveCount(0);
  const topRowText = await rows.evaluateAll(elements => {
    elements.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
    return elements[0].textContent;
  });
  // An index would point at another row after recycling. The text stays with its row.
  const escapedText = topRowText.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return rows.filter({ hasText: new RegExp(`^${escapedText}$`) });
}

export async function selectOption(scope: Scope, name: string) {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export async function chooseMenuItem(page: Page, menuName: string, itemName: string) {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
}

export async function openTab(page: Page, name: 'Projects' | 'Schemes' | 'Paints' | 'Handbook') {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index += 1) {
    await getButton(page, 'Back').click();
  }
}

/** A Modal has no dialog role until it has faded in, so the role cannot show that it is closed. */
export async function expectNoModal(page: Page) {
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}
