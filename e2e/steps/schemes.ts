import { type Page, expect } from '@playwright/test';
import {
  findTopRow,
  getButton,
  getButtonByTitle,
  getField,
  openTab,
  selectOption,
} from './controls';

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
export const getPartsField = (page: Page, name: string) => getField(page, `Parts of ${name}`);

/** From a tab; ends in the new scheme's editor. */
export async function createScheme(page: Page, name: string) {
  await openTab(page, 'Schemes');
  await getButton(page, 'New scheme').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Create scheme').click();
  await expect(getButton(page, 'Add a layer')).toBeVisible();
}

/** From a tab; ends in the scheme's editor. */
export async function openScheme(page: Page, name: string) {
  await openTab(page, 'Schemes');
  await getButtonByTitle(page, name).click();
}

/** In a paint chooser. Of several paints with this name, picks the one that is listed first. */
export async function choosePaint(page: Page, name: string) {
  await page.getByRole('searchbox').last().fill(name);
  const rows = page.getByRole('dialog').last().locator(getButtonByTitle(page, name));
  const topRow = await findTopRow(rows);
  await topRow.click();
}

/** From the scheme editor; ends in the layer editor, unsaved. */
export async function draftLayer(
  page: Page,
  { paints = [], additives = [], type, fields = {} }: LayerInput,
) {
  await getButton(page, 'Add a layer').click();
  for (const [label, text] of Object.entries(fields)) {
    await getField(page, label).fill(text);
  }
  for (const [name, parts] of paints) {
    await getButton(page, 'Add paint').click();
    await choosePaint(page, name);
    await getPartsField(page, name).fill(String(parts));
  }
  for (const [label, parts] of additives) {
    await getButton(page, 'Add additive').click();
    await page.getByRole('searchbox').fill(label);
    await page.getByRole('dialog').getByRole('button', { name: label }).first().click();
    await getPartsField(page, label).fill(String(parts ?? ''));
  }
  if (type) {
    await selectOption(page, type);
  }
}

/** From the layer editor; ends in the scheme editor. */
export async function saveLayer(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add a layer')).toBeVisible();
}

/** Starts and ends in the scheme editor. */
export async function addLayer(page: Page, layer: LayerInput) {
  await draftLayer(page, layer);
  await saveLayer(page);
}
