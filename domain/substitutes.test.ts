import { buildBottle } from '../test/builders';
import { getCoverage } from './bottle';
import { loadCatalog } from './catalog/catalog';
import { findCatalogSubstitutes, findStockMixes, findStockSubstitutes } from './substitutes';

const getNames = substitutes => substitutes.map(({ paint }) => paint.name);
const buildAdditive = (name, finish = 'matte') =>
  buildBottle({ name, finish, paintType: 'technical', swatchHex: null });

describe('findStockSubstitutes', () => {
  test('lists the nearest color first', () => {
    const bottles = [
      buildBottle({ name: 'Orange', swatchHex: '#D07020' }),
      buildBottle({ name: 'Crimson', swatchHex: '#952025' }),
    ];

    expect(getNames(findStockSubstitutes(buildBottle(), bottles))).toEqual(['Crimson', 'Orange']);
  });

  test('lists only other bottles that are in stock', () => {
    const original = buildBottle();
    const others = ['owned', 'low', 'empty', 'wishlist'].map(status =>
      buildBottle({ name: status, status }),
    );

    const substitutes = findStockSubstitutes(original, [original, ...others]);

    expect(getNames(substitutes)).toEqual(['owned', 'low']);
  });

  test.each([
    ['wash', 'contrast', 'metallic'],
    ['metallic', 'metallic', 'acrylic'],
    ['acrylic', 'acrylic', 'wash'],
    ['acrylic', 'acrylic', 'technical'],
    ['primer', 'primer', 'acrylic'],
  ])(
    'replaces %s with %s, never with %s of the same color',
    (originalType, likeType, unlikeType) => {
      const bottles = [
        buildBottle({ name: 'Unlike', paintType: unlikeType }),
        buildBottle({ name: 'Like', paintType: likeType, swatchHex: '#703030' }),
      ];

      const substitutes = findStockSubstitutes(buildBottle({ paintType: originalType }), bottles);

      expect(getNames(substitutes)).toEqual(['Like']);
    },
  );

  test('replaces a varnish with varnishes, the same finish first', () => {
    const bottles = [
      buildAdditive('Matt Varnish'),
      buildAdditive('Gloss Medium', 'gloss'),
      buildAdditive('Gloss Varnish', 'gloss'),
    ];

    const substitutes = findStockSubstitutes(buildAdditive('Ardcoat', 'gloss'), bottles);

    expect(getNames(substitutes)).toEqual(['Gloss Varnish', 'Matt Varnish']);
  });

  test('ignores the swatch of a medium', () => {
    const original = { ...buildAdditive('Lahmian Medium'), swatchHex: '#FFFFFF' };
    const snow = buildBottle({ name: 'Snow', paintType: 'technical', swatchHex: '#FFFFFF' });
    const medium = buildAdditive('Glaze Medium');

    expect(findStockSubstitutes(original, [snow, medium])).toEqual([
      { paint: medium, distance: null },
    ]);
  });

  test('replaces a paint without a swatch with paints that share a word of its name', () => {
    const original = buildBottle({ name: 'The Blood Red', swatchHex: null });
    const bottles = ['Flat Red', 'The Fang', 'Blood Red'].map(name => buildBottle({ name }));

    expect(getNames(findStockSubstitutes(original, bottles))).toEqual(['Blood Red', 'Flat Red']);
  });
});

describe('findCatalogSubstitutes', () => {
  let catalog;
  const findPaint = name => catalog.find(paint => paint.name === name);
  const findSubstitutes = (original, inventory = new Map()) =>
    findCatalogSubstitutes(original, catalog, inventory).map(({ paint }) => paint);

  beforeAll(async () => {
    catalog = await loadCatalog();
  });

  test.each([
    ['Nuln Oil', 'transparent'],
    ['Retributor Armour', 'metallic'],
    ['Mephiston Red', 'opaque'],
  ])('every substitute for %s is %s', (name, coverage) => {
    expect(new Set(findSubstitutes(findPaint(name)).map(getCoverage))).toEqual(new Set([coverage]));
  });

  test('lists each brand once', () => {
    const brands = findSubstitutes(findPaint('Mephiston Red')).map(paint => paint.brand);

    expect(brands).toContain('Vallejo');
    expect(brands).toEqual([...new Set(brands)]);
  });

  test('leaves out the brand of the original under any of its names', () => {
    const original = { ...findPaint('Mephiston Red'), brand: 'Games Workshop' };

    expect(findSubstitutes(original).map(paint => paint.brand)).not.toContain('Citadel');
  });

  test.each([
    ['owned', false],
    ['wishlist', true],
  ])('a paint with status %s is listed: %s', (status, isListed) => {
    const original = findPaint('Mephiston Red');
    const [nearest] = findSubstitutes(original);
    const inventory = new Map([[nearest.paintKey, { id: 'bottle', status }]]);

    expect(findSubstitutes(original, inventory).includes(nearest)).toBe(isListed);
  });

  test('offers a gloss varnish for a gloss varnish', () => {
    const [first] = findSubstitutes(buildAdditive('Ardcoat', 'gloss'));

    expect(first).toMatchObject({ isAdditive: true, finish: 'gloss' });
  });
});

describe('findStockMixes', () => {
  const request = { targetHex: '#9A2020', coverage: 'opaque', excludedBottleId: 'excluded' };

  test.each([
    { id: 'excluded' },
    { status: 'empty' },
    { status: 'wishlist' },
    { swatchHex: null },
    { paintType: 'wash' },
    { finish: 'metallic' },
    { paintType: 'primer' },
    { paintType: 'technical' },
    { range: 'Hobby Paint Spray' },
  ])('does not mix from a bottle with %j', fields => {
    expect(findStockMixes(request, [buildBottle(fields)])).toEqual([]);
  });

  test('leaves out mixes beyond reach when one is within it', () => {
    const red = buildBottle();

    const mixes = findStockMixes(request, [red, buildBottle({ swatchHex: '#203D7C' })]);

    expect(mixes).toEqual([
      { hex: '#9A2020', distance: 0, ingredients: [{ bottle: red, parts: 1 }] },
    ]);
  });

  test('keeps the nearest mixes when none is within reach', () => {
    const bottles = ['#652020', '#642020', '#207040'].map(swatchHex => buildBottle({ swatchHex }));

    const mixes = findStockMixes(request, bottles);

    expect(mixes.map(mix => mix.hex)).toEqual(['#652020', '#642020']);
  });
});
