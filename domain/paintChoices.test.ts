import { buildBottle } from '../test/builders';
import { selectPaintChoices } from './paintChoices';

const red = buildBottle({ paintKey: 'red', isAdditive: false });
const medium = buildBottle({ paintKey: 'medium', isAdditive: true, swatchHex: null });

const selectChoices = options =>
  selectPaintChoices(
    { bottles: [red, medium], catalogPaints: [red, medium] },
    {
      purpose: 'paint',
      isSearching: true,
      inventory: new Map(),
      excludedBottleIds: [],
      ...options,
    },
  );

it('omits catalog paints that the inventory has', () => {
  expect(selectChoices({ inventory: new Map([['red', red]]) }).catalogPaints).toEqual([medium]);
});

it('omits excluded bottles', () => {
  expect(selectChoices({ excludedBottleIds: [red.id] }).bottles).toEqual([medium]);
});

it('lists mediums first when an additive is chosen', () => {
  expect(selectChoices({ purpose: 'additive' }).bottles).toEqual([medium, red]);
});

it.each([
  ['paint', red],
  ['additive', medium],
])('browses only the catalog entries that suit the purpose %s', (purpose, expected) => {
  expect(selectChoices({ purpose, isSearching: false }).catalogPaints).toEqual([expected]);
});
