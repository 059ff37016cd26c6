import { type Page, expect } from '@playwright/test';
import fc from 'fast-check';
import { type Paint, formatPaintOrigin } from '../../domain/bottle';
import { loadCatalog } from '../../domain/catalog/catalog';
import { getButton } from './controls';
import { startAddingPaints } from './paints';

type PaintLabel = Pick<Paint, 'brand' | 'range' | 'name'>;

/** The same 150 paints on every run: 50 each from three brands, scattered over their ranges. */
export async function sampleCatalogPaints() {
  const catalog = await loadCatalog();
  return ['Citadel', 'Vallejo', 'Army Painter'].flatMap(brand => {
    const paints = catalog.filter(paint => paint.brand === brand && !paint.isAdditive);
    const subsets = fc.shuffledSubarray(paints, { minLength: 50, maxLength: 50 });
    return fc.sample(subsets, { seed: 150, numRuns: 1 })[0];
  });
}

export async function openCatalog(page: Page) {
  await startAddingPaints(page, 'Pick from the catalog');
}

export function getCatalogRow(page: Page, paint: PaintLabel) {
  return page
    .getByRole('checkbox')
    .filter({ has: page.getByText(paint.name, { exact: true }) })
    .filter({ has: page.getByText(formatPaintOrigin({ ...paint, code: '' }), { exact: true }) });
}

/**
 * Starts on any tab and ends on the Paints tab. Text goes to whatever has the focus, so the step
 * fails if the search field would need another tap between picks.
 */
export async function addCatalogPaints(page: Page, paints: PaintLabel[]) {
  await openCatalog(page);
  await page.getByRole('searchbox', { name: 'Search the catalog' }).click();
  for (const paint of paints) {
    await page.keyboard.insertText(`${paint.name} ${paint.range}`);
    await getCatalogRow(page, paint).click();
  }
  await page.getByRole('button', { name: `Add ${paints.length} as owned` }).click();
  await expect(getButton(page, 'Add paints')).toBeVisible();
}
