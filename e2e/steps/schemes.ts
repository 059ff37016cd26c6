import { type Page, expect } from '@playwright/test';

interface LayerInput {
  /** `[name, parts]` of bottles in the inventory, or else in the catalog. */
  paints?: [string, number][];
  /** `[label, parts]` of additives without a bottle. */
  additives?: [string, number | null][];
  type?: string;
  /** Text by field label, such as `{ Area: 'Cloak' }`. */
  fields?: Record<string, string>;
}

export const getLayerCards = (page: Page) => page.getByTestId('layer-card');
export const getEstimate = (page: Page) => page.getByTestId('estimate');
export const getPartsField = (page: Page, name: string) =>
  page.getByRole('textbox', { name: `Parts of ${name}`, exact: true });

/** From a tab; ends in the new scheme's editor. */
export async function createScheme(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Schemes' }).click();
  await page.getByRole('button', { name: 'New scheme' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('button', { name: 'Create scheme' }).click();
  await expect(page.getByRole('button', { name: 'Add a layer' })).toBeVisible();
}

/** From a tab; ends in the scheme's editor. */
export async function openScheme(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Schemes' }).click();
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
}

/** In a paint chooser. */
export async function choosePaint(page: Page, name: string) {
  await page.getByRole('searchbox').last().fill(name);
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .first()
    .click();
}

/** From the scheme editor; ends in the layer editor, unsaved. */
export async function draftLayer(
  page: Page,
  { paints = [], additives = [], type, fields = {} }: LayerInput,
) {
  await page.getByRole('button', { name: 'Add a layer' }).click();
  for (const [label, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
  for (const [name, parts] of paints) {
    await page.getByRole('button', { name: 'Add paint' }).click();
    await choosePaint(page, name);
    await getPartsField(page, name).fill(String(parts));
  }
  for (const [label, parts] of additives) {
    await page.getByRole('button', { name: 'Add additive' }).click();
    await page.getByRole('searchbox').fill(label);
    await page.getByRole('dialog').getByRole('button', { name: label }).first().click();
    await getPartsField(page, label).fill(String(parts ?? ''));
  }
  if (type) {
    await page.getByRole('radio', { name: type, exact: true }).click();
  }
}

/** From the layer editor; ends in the scheme editor. */
export async function saveLayer(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Add a layer' })).toBeVisible();
}

/** Starts and ends in the scheme editor. */
export async function addLayer(page: Page, layer: LayerInput) {
  await draftLayer(page, layer);
  await saveLayer(page);
}
