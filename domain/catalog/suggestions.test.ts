import { listBrandSuggestions, listRangeSuggestions } from './suggestions';

const INVENTORY = [
  { brand: 'Two Thin Coats', range: 'Wave 1' },
  { brand: 'citadel', range: 'Shade' },
  { brand: '', range: '' },
];
const CATALOG = [
  { brand: 'Citadel', range: 'Shade' },
  { brand: 'Citadel', range: 'Base' },
  { brand: 'Vallejo', range: 'Game Color' },
];

it('suggests each brand once, those of the inventory first', () => {
  expect(listBrandSuggestions(INVENTORY).slice(0, 3)).toEqual([
    'Two Thin Coats',
    'citadel',
    'Vallejo',
  ]);
});

it('suggests only the ranges of the brand', () => {
  expect(listRangeSuggestions(INVENTORY, CATALOG, 'CITADEL')).toEqual(['Shade', 'Base']);
});
