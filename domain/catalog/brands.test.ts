import { normalizeBrandName } from './brands';

it.each([
  ['The Army Painter', 'Army Painter'],
  ['games workshop', 'Citadel'],
  ['Scale 75', 'Scale75'],
  ['Coat d’Arms', "Coat d'Arms"],
  ['Two Thin Coats', 'Two Thin Coats'],
  ['', ''],
])('normalizes %j to %j', (brand, expected) => {
  expect(normalizeBrandName(brand)).toBe(expected);
});
