import { derivePaintTraits } from './paintTraits';

it.each([
  ['Citadel', 'Base', 'Leadbelcher', 'metallic', 'metallic'],
  ['Citadel', '', 'Retributor Armor', 'metallic', 'metallic'],
  ['Citadel', 'Base', 'Steel Legion Drab', 'acrylic', 'matte'],
  ['Citadel', 'Spray', 'Leadbelcher', 'primer', 'metallic'],
  ['Citadel', '', 'Nuln Oil', 'wash', 'matte'],
  ['Citadel', 'Shade', 'Agrax Earthshade Gloss', 'wash', 'gloss'],
  ['Citadel', 'Contrast', 'Wyldwood', 'contrast', 'matte'],
  ['Citadel', 'Technical', 'Stirland Mud', 'technical', 'matte'],
  ['Citadel', 'Classic', 'Orkhide Shade', 'acrylic', 'matte'],
  ['Army Painter', '', 'Strong Tone', 'wash', 'matte'],
  ['Vallejo', 'Model Color', 'Old Gold', 'metallic', 'metallic'],
  ['Vallejo', 'Model Color', 'Gold Brown', 'acrylic', 'matte'],
  ['Vallejo', 'Model Color', 'Basic Skin Tone', 'acrylic', 'matte'],
  ['Vallejo', 'Game Color', 'Sepia', 'ink', 'matte'],
  ['Vallejo', 'Game Color', 'Royal Purple', 'acrylic', 'matte'],
  ['Vallejo', 'Surface Primer', 'Grey', 'primer', 'matte'],
  ['Vallejo', 'Panzer Aces', 'Track Primer', 'acrylic', 'matte'],
  ['AK Interactive', 'Figures', 'Bronze -89-', 'metallic', 'metallic'],
  ['Reaper', 'MSP Core Colors', 'NMM Gold Base', 'acrylic', 'matte'],
  ['Golden', 'Heavy Body', 'Green Gold', 'acrylic', 'matte'],
  ['Tamiya', 'Spray', 'Semi gloss black', 'acrylic', 'satin'],
])('%s %s %s is %s with a %s finish', (brand, range, name, paintType, finish) => {
  expect(derivePaintTraits({ brand, range, name })).toEqual({
    paintType,
    finish,
    isAdditive: false,
  });
});

it.each([
  ['Lahmian Medium', true],
  ['Air Caste Thinner', true],
  ['Matt Varnish', true],
  ['’Ardcoat', true],
  ['Flat clear', true],
  ['Cadmium Red Medium', false],
  ['Medium Grey', false],
  ['Varnished Wood', false],
  ['Clear red', false],
])('%s is an additive: %s', (name, isAdditive) => {
  expect(derivePaintTraits({ brand: '', range: '', name }).isAdditive).toBe(isAdditive);
});
