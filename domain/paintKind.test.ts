import { buildBottle } from '../test/builders';
import { getPaintKind } from './paintKind';

test.each([
  [{ name: 'Mephiston Red' }, 'color'],
  [{ name: 'Cadmium Red Medium', swatchHex: null }, 'color'],
  [{ name: 'Varnish Brown' }, 'color'],
  [{ name: 'Black', paintType: 'primer' }, 'primer'],
  [{ name: 'Dark Green', range: 'Aircraft Spray' }, 'spray'],
  [{ name: 'Stirland Mud', paintType: 'technical' }, 'technical'],
  [{ name: 'Lahmian Medium', paintType: 'technical', swatchHex: '#FFFFFF' }, 'medium'],
  [{ name: 'Airbrush Thinner', swatchHex: null }, 'medium'],
  [{ name: "'Ardcoat", swatchHex: null }, 'varnish'],
  [{ name: 'Brush Cleaner', swatchHex: null }, 'solvent'],
  [{ name: 'Odorless Thinner', swatchHex: null }, 'solvent'],
  [{ name: 'Crackle Medium', swatchHex: null }, 'effectMedium'],
])('%j is of kind %s', (fields, expected) => {
  expect(getPaintKind(buildBottle(fields))).toBe(expected);
});
