import { type Page, expect } from '@playwright/test';
import { getButton, getButtonByTitle, getField, openTab, selectOption } from './controls';

/** Starts on any tab, and ends on the new project's screen. */
export async function createProject(
  page: Page,
  name: string,
  { status = '', notes = '', nextAction = '' } = {},
) {
  await openTab(page, 'Projects');
  await getButton(page, 'New project').click();
  const form = page.getByRole('dialog');
  await getField(form, 'Name').fill(name);
  if (status) await selectOption(form, status);
  await getField(form, 'Next action').fill(nextAction);
  await getField(form, 'Notes').fill(notes);
  await getButton(form, 'Create project').click();
  await expect(getButton(page, 'Project actions')).toBeVisible();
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
  await getField(page, 'Name').fill(name);
  await getField(page, 'Model count').fill(String(modelCount));
  await getButton(page, 'Add to project').click();
  await expect(getButton(page, 'Miniature actions')).toBeVisible();
  if (schemeName) await pickScheme(page, schemeName);
}

export async function pickScheme(page: Page, name: string) {
  await getButton(page, 'Pick a scheme').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: `Open scheme ${name}` })).toBeVisible();
}

/** The card of a project or a miniature. */
export function getCard(page: Page, name: string) {
  return getButtonByTitle(page, name).filter({ hasNotText: 'Next action' });
}

export async function openCard(page: Page, name: string) {
  await getCard(page, name).click();
}

export async function openProject(page: Page, name: string) {
  await openTab(page, 'Projects');
  await openCard(page, name);
}

export async function addTypedStep(page: Page, text: string) {
  await getButton(page, 'Add a step').click();
  await getField(page, 'What to do').fill(text);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: text })).toBeVisible();
}

/** Desk mode shows a tap before it is written. The bottle list is read after every earlier write. */
export async function waitForDeskWrites(page: Page) {
  await getButton(page, 'Bottles to pull').click();
  await expect(page.getByRole('dialog').getByText('Owned').first()).toBeVisible();
  await getButton(page, 'Close').click();
}
