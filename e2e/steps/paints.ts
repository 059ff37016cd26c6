import { type Page, expect } from '@playwright/test';
import type { BottleFields } from '../../domain/bottle';
import { chooseMenuItem, getButton, getButtonByTitle, getField, openTab } from './controls';

const TEXT_FIELD_LABELS = {
  name: 'Name',
  brand: 'Brand',
  range: 'Range',
  code: 'Code',
  swatchHex: 'Swatch',
  quantity: 'Quantity',
  notes: 'Notes',
};
const CHOICE_FIELD_LABELS = { paintType: 'Type', finish: 'Finish', status: 'Status' };

export async function openPaintsTab(page: Page) {
  await openTab(page, 'Paints');
}

/** Starts on any tab. `title` is an entry of the "+" menu. */
export async function startAddingPaints(page: Page, title: string) {
  await openPaintsTab(page);
  await chooseMenuItem(page, 'Add paints', title);
}

/** A row of the Paints tab or of the paint chooser. */
export function getBottleRow(page: Page, name: string) {
  return getButtonByTitle(page, name);
}

export async function fillBottleForm(page: Page, fields: Partial<BottleFields>) {
  for (const [field, name] of Object.entries(TEXT_FIELD_LABELS)) {
    if (field in fields) {
      await getField(page, name).fill(String(fields[field] ?? ''));
    }
  }
  for (const [field, name] of Object.entries(CHOICE_FIELD_LABELS)) {
    if (field in fields) {
      const group = page.getByRole('radiogroup', { name, exact: true });
      await group.getByRole('radio', { name: fields[field] }).click();
    }
  }
}

export async function saveBottleForm(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Brand')).toBeHidden();
}

/** Starts on any tab and ends on the Paints tab. */
export async function addBottle(page: Page, fields: Partial<BottleFields>) {
  await startAddingPaints(page, 'Type one in');
  await fillBottleForm(page, fields);
  await saveBottleForm(page);
}

/** Starts on any tab and ends in the bottle's editor. */
export async function openBottle(page: Page, name: string) {
  await openPaintsTab(page);
  await getBottleRow(page, name).click();
}

/** Starts on any tab and ends on the Paints tab. */
export async function editBottle(page: Page, name: string, fields: Partial<BottleFields>) {
  await openBottle(page, name);
  await fillBottleForm(page, fields);
  await saveBottleForm(page);
}
