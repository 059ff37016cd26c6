import type { Page } from '@playwright/test';

export const getMixCards = (page: Page) =>
  page.getByRole('list', { name: 'Mixes' }).getByRole('listitem');
export const getSubstituteRows = (page: Page) =>
  page.getByRole('list', { name: 'Substitutes' }).getByRole('listitem');
export const getWarningChips = (page: Page, bottleName: string) =>
  page.getByRole('button', { name: `: ${bottleName} Replace` });

/** Opens "Ran out?" from the scheme editor or the layer editor. */
export async function openSubstitutes(page: Page, bottleName: string) {
  await getWarningChips(page, bottleName).first().click();
}

/** In "Ran out?", chooses a bottle in stock. */
export async function chooseSubstitute(page: Page, bottleName: string) {
  await page.getByRole('button', { name: `Use ${bottleName}` }).click();
}
