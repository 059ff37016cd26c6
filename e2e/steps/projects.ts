import { type Page, expect } from '@playwright/test';

/** Starts on any tab, and ends on the new project's screen. */
export async function createProject(
  page: Page,
  name: string,
  { status = '', notes = '', nextAction = '' } = {},
) {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: 'New project' }).click();
  const form = page.getByRole('dialog');
  await form.getByRole('textbox', { name: 'Name' }).fill(name);
  if (status) await form.getByRole('radio', { name: status }).click();
  await form.getByRole('textbox', { name: 'Next action' }).fill(nextAction);
  await form.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await form.getByRole('button', { name: 'Create project' }).click();
  await expect(page.getByRole('button', { name: 'Project actions' })).toBeVisible();
}

/** Starts on a project's screen, and ends on the miniature's. More than one model makes a unit. */
export async function addMiniature(
  page: Page,
  name: string,
  { modelCount = 1, schemeName = '' } = {},
) {
  await page
    .getByRole('button', { name: modelCount > 1 ? 'Add a unit' : 'Add a miniature' })
    .click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Model count' }).fill(String(modelCount));
  await page.getByRole('button', { name: 'Add to project' }).click();
  await expect(page.getByRole('button', { name: 'Miniature actions' })).toBeVisible();
  if (schemeName) await pickScheme(page, schemeName);
}

export async function pickScheme(page: Page, name: string) {
  await page.getByRole('button', { name: 'Pick a scheme' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: `Open scheme ${name}` })).toBeVisible();
}

/** The card of a project or a miniature. */
export function getCard(page: Page, name: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }), hasNotText: 'Next action' });
}

export async function openCard(page: Page, name: string) {
  await getCard(page, name).click();
}

export async function openProject(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await openCard(page, name);
}

export async function chooseMenuItem(page: Page, menuName: string, itemName: string) {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
}

export async function addTypedStep(page: Page, text: string) {
  await page.getByRole('button', { name: 'Add a step' }).click();
  await page.getByRole('textbox', { name: 'What to do' }).fill(text);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('checkbox', { name: text })).toBeVisible();
}

export async function goBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index += 1) {
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
}

export const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

/** Covered screens stay in the page, so their text has to be filtered out. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Desk mode shows a tap before it is written. The bottle list is read after every earlier write. */
export async function waitForDeskWrites(page: Page) {
  await getButton(page, 'Bottles to pull').click();
  await expect(page.getByRole('dialog').getByText('Owned').first()).toBeVisible();
  await getButton(page, 'Close').click();
}
