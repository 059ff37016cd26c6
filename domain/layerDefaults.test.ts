import { buildBottle } from '../test/builders';
import { createSinglePaintRecipe, guessLayerType } from './layerDefaults';

const buildArmorLayers = types => types.map(type => ({ type, area: 'Armor' }));

describe('guessLayerType', () => {
  it.each([
    [[], 'basecoat'],
    [['primer'], 'basecoat'],
    [['basecoat', 'wash'], 'layer'],
    [['basecoat', 'layer'], 'highlight'],
    [['basecoat', 'layer', 'highlight'], 'highlight'],
  ])('follows %j with a %s', (previousTypes, expected) => {
    expect(guessLayerType(buildBottle(), 'armor', buildArmorLayers(previousTypes))).toBe(expected);
  });

  it('starts a new area with a basecoat', () => {
    expect(guessLayerType(buildBottle(), 'Trim', buildArmorLayers(['basecoat']))).toBe('basecoat');
  });

  it.each([
    [{ paintType: 'wash' }, 'Armor', 'wash'],
    [{ paintType: 'primer' }, 'Armor', 'primer'],
    [{ paintType: 'contrast' }, 'Armor', 'glaze'],
    [{ range: 'Dry' }, 'Armor', 'drybrush'],
    [{ name: 'Satin Varnish' }, 'Armor', 'varnish'],
    [{ paintType: 'technical' }, 'Base', 'basing'],
  ])('takes a paint with %j on the %s as %s', (fields, area, expected) => {
    expect(guessLayerType(buildBottle(fields), area, buildArmorLayers(['basecoat']))).toBe(
      expected,
    );
  });
});

describe('createSinglePaintRecipe', () => {
  it.each([null, '#FFFFFF'])('makes a varnish with the swatch %j an additive', swatchHex => {
    const bottle = buildBottle({ name: 'Matt Varnish', paintType: 'technical', swatchHex });

    expect(createSinglePaintRecipe(bottle, '', [])).toMatchObject({
      ingredients: [],
      additives: [{ bottle }],
    });
  });
});
