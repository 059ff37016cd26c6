import fc from 'fast-check';
import Papa from 'papaparse';
import { LAYER_TYPES } from '../domain/layer';
import { buildBottle, buildRecipe } from '../test/builders';
import {
  encodeLines,
  formatExport,
  nameArbitrary,
  paintArbitrary,
  parseRows,
  resaveInSpreadsheet,
  resaveOptionsArbitrary,
  textArbitrary,
} from '../test/csvFiles';
import { createSchemeExport } from './schemeExport';
import { readScheme } from './schemeImport';

const partsArbitrary = fc.integer({ min: 1, max: 99_900 }).map(hundredths => hundredths / 100);
const additiveArbitrary = fc
  .record({
    bottle: fc.option(paintArbitrary),
    label: textArbitrary,
    parts: fc.option(partsArbitrary),
  })
  .filter(({ bottle, label }) => bottle !== null || label !== '');
const recipeArbitrary = fc.record({
  type: fc.constantFrom(...LAYER_TYPES),
  title: textArbitrary,
  area: textArbitrary,
  brush: textArbitrary,
  technique: textArbitrary,
  dilution: textArbitrary,
  coats: fc.integer({ min: 1, max: 99 }),
  targetDrops: fc.option(fc.integer({ min: 1, max: 500 })),
  lossPercent: fc.option(fc.nat(10_000).map(hundredths => hundredths / 100)),
  ingredients: fc.array(fc.record({ bottle: paintArbitrary, parts: partsArbitrary }), {
    maxLength: 3,
  }),
  additives: fc.array(additiveArbitrary, { maxLength: 2 }),
});
const schemeArbitrary = fc.record({
  name: nameArbitrary,
  description: textArbitrary,
  recipes: fc.array(recipeArbitrary, { minLength: 1, maxLength: 4 }),
});

function formatScheme(scheme) {
  const layers = scheme.recipes.map(recipe => buildRecipe([], recipe));
  return formatExport(createSchemeExport(scheme, layers, 'drops'));
}

const red = buildBottle({ name: 'Red', isNameAmbiguous: true });
const bone = buildBottle({ name: 'Bone' });
const EXAMPLE_CSV = formatScheme({
  name: 'Cloaks',
  description: '',
  recipes: [
    buildRecipe([[red, 1]]),
    buildRecipe([
      [red, 1.5],
      [bone, 3],
    ]),
  ],
});

/** Reads the example with `cells` replaced in its second layer, which is on line 3. */
function readEdited(cells) {
  const [first, second] = parseRows(EXAMPLE_CSV);
  return readScheme(encodeLines(Papa.unparse([first, { ...second, ...cells }])));
}

describe('readScheme', () => {
  it('reads an export back without loss', () => {
    fc.assert(
      fc.property(schemeArbitrary, scheme => {
        expect(readScheme(encodeLines(formatScheme(scheme)))).toEqual({
          ...scheme,
          mixConflictLines: [],
        });
      }),
    );
  });

  it('reads an export back without loss after a spreadsheet has sorted and saved it', () => {
    fc.assert(
      fc.property(schemeArbitrary, resaveOptionsArbitrary, (scheme, options) => {
        const text = resaveInSpreadsheet(formatScheme(scheme), options);

        expect(readScheme(encodeLines(text))).toEqual({ ...scheme, mixConflictLines: [] });
      }),
    );
  });

  it('reads a layer with twelve paints', () => {
    const paints = Array.from({ length: 12 }, (_, index) => [buildBottle(), index + 1]);
    const text = formatScheme({ name: 'Mud', description: '', recipes: [buildRecipe(paints)] });

    expect(readScheme(encodeLines(text)).recipes[0].ingredients.at(-1).parts).toBe(12);
  });

  it('reads a loss with a percent sign', () => {
    expect(readEdited({ 'Loss percent': '12,5 %' }).recipes[1].lossPercent).toBe(12.5);
  });

  it('finds no conflict in a Mix cell that qualifies an ambiguous name', () => {
    expect(readEdited({}).mixConflictLines).toEqual([]);
  });

  it('reports a Mix cell that was edited without its numbered columns', () => {
    expect(readEdited({ Mix: '2 Red + 3 Bone' }).mixConflictLines).toEqual([3]);
  });

  it.each([
    [{ 'Paint 1 parts': '01. Mai' }, 'Line 3: Paint 1 parts is “01. Mai”'],
    [{ 'Paint 1 parts': '46143' }, 'Line 3: Paint 1 parts is “46143”'],
    [{ 'Paint 1 parts': '1.500' }, 'Line 3: Paint 1 parts is “1.500”'],
    [{ 'Paint 2 parts': '' }, 'Line 3: Paint 2 parts is empty'],
    [{ 'Paint 2 name': '' }, 'Line 3: Paint 2 name is empty'],
    [{ 'Paint 2 swatch': '0' }, 'Line 3: Paint 2 swatch is “0”'],
    [{ Type: 'Stipple' }, 'Line 3: Type is “Stipple”'],
    [{ Position: '1' }, 'Lines 2 and 3 both have position 1'],
    [{ Scheme: 'Boots' }, 'Lines 2 and 3 name different schemes'],
  ])('refuses the whole file for %j', (cells, cause) => {
    expect(() => readEdited(cells)).toThrow(cause);
  });

  it.each([
    ['an inventory', 'Name,Brand\nMoss,Acme', 'not a Layer CSV'],
    ['a header alone', EXAMPLE_CSV.split('\r\n')[0], 'no layers'],
    [
      'a missing column',
      EXAMPLE_CSV.replace('Paint 2 parts', 'Other'),
      'no “Paint 2 parts” column',
    ],
    ['a truncated row', EXAMPLE_CSV.slice(0, EXAMPLE_CSV.indexOf(',Bone')), 'Line 3: The row ends'],
    [
      'a thirteenth paint',
      EXAMPLE_CSV.replace('Paint 2 name', 'Paint 13 name'),
      'at most 12 paints',
    ],
    ['201 layers', EXAMPLE_CSV + '3\n'.repeat(199), 'at most 200 layers'],
  ])('refuses %s', (_, text, cause) => {
    expect(() => readScheme(encodeLines(text))).toThrow(cause);
  });
});
