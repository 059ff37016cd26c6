import fc from 'fast-check';
import { CitadelColour } from 'miniature-paints';
import { getCoverage, paintSchema } from '../bottle';
import { toRgb } from '../hex';
import { CATALOG_BRANDS } from './brands';
import { loadCatalog, loadCatalogSearch } from './catalog';
import { listCatalogRanges } from './catalogFilter';

let catalog;

const findPaints = (brand, name) =>
  catalog.filter(paint => paint.brand === brand && paint.name.startsWith(name));

beforeAll(async () => {
  catalog = await loadCatalog();
});

it('is built once', async () => {
  expect(await loadCatalog()).toBe(catalog);
});

it('lists the brands in order, without Pantone and RAL', () => {
  expect([...new Set(catalog.map(paint => paint.brand))]).toEqual(CATALOG_BRANDS);
});

it('has one paint for each brand, range and name', () => {
  expect(new Set(catalog.map(paint => paint.paintKey)).size).toBe(catalog.length);
});

it('has only paints that are valid as bottles', () => {
  expect(catalog.filter(paint => !paintSchema.safeParse(paint).success)).toEqual([]);
});

it('raises every swatch channel to at least 0x20', () => {
  const channels = catalog.flatMap(paint => (paint.swatchHex ? toRgb(paint.swatchHex) : []));

  expect(Math.min(...channels)).toBe(0x20);
});

it('omits the swatch of additives and of nothing else', () => {
  expect(catalog.filter(paint => paint.isAdditive !== (paint.swatchHex === null))).toEqual([]);
});

it.each([
  ['Army Painter', 'Strong Tone'],
  ['Citadel', 'Gryph-Hound Orange'],
  ['Pro Acryl', 'Coal Black'],
  ['Pro Acryl', 'Transparent Red'],
])('merges the repeated entries for %s %s', (brand, name) => {
  expect(findPaints(brand, name)).toHaveLength(1);
});

it('keeps two products that share a name apart', () => {
  const paints = findPaints('Vallejo', 'Green Grey').filter(({ range }) => range === 'Model Color');

  expect(paints.map(paint => paint.name)).toEqual(['Green Grey (darker)', 'Green Grey (lighter)']);
});

it('names ranges as their labels do', () => {
  expect(listCatalogRanges(catalog, 'Army Painter')).toEqual(
    expect.arrayContaining(['Quickshade Washes', 'Speedpaint', 'Warpaints', 'Warpaints Metallics']),
  );
});

it('derives the same Citadel metallics as the source data marks', () => {
  const expectedNames = CitadelColour.filter(({ type }) => type === 'metallic').map(
    entry => entry.name,
  );
  const metallics = findPaints('Citadel', '').filter(
    paint => paint.range !== 'Classic' && getCoverage(paint) === 'metallic',
  );

  expect(new Set(metallics.map(paint => paint.name))).toEqual(new Set(expectedNames));
});

describe('search', () => {
  it('ranks a brush paint before its airbrush and spray versions', async () => {
    const search = await loadCatalogSearch();

    expect(search('mephiston').map(paint => paint.range)).toEqual(['Base', 'Air', 'Spray']);
  });

  it('ranks a name typed in full first', async () => {
    const search = await loadCatalogSearch();

    fc.assert(
      fc.property(fc.constantFrom(...catalog), ({ name }) => {
        expect(search(name)[0].name.toLowerCase()).toBe(name.toLowerCase());
      }),
    );
  });
});
