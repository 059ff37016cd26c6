import { buildBottle } from '../test/builders';
import { getPaintKey } from './bottle';
import {
  DUPLICATE_PAINT_MESSAGE,
  createBottleFormSchema,
  filterByBrand,
  groupByBrand,
} from './inventory';

describe('brands', () => {
  const bottles = ['', 'Citadel', 'citadel', 'Vallejo'].map(brand => buildBottle({ brand }));

  it('groups bottles without a brand last', () => {
    expect(groupByBrand(bottles).map(({ title }) => title)).toEqual([
      'Citadel',
      'Vallejo',
      'No brand',
    ]);
  });

  it('treats spellings that differ in case as one brand', () => {
    expect(filterByBrand(bottles, 'citadel')).toEqual(bottles.slice(1, 3));
  });
});

describe('createBottleFormSchema', () => {
  const bottle = buildBottle({ name: 'Khorne Red' });
  const inventory = new Map([[getPaintKey(bottle), bottle]]);

  it('reports a duplicate paint on the name', () => {
    const result = createBottleFormSchema('new', inventory).safeParse(bottle);

    expect(result.error.issues).toMatchObject([
      { path: ['name'], message: DUPLICATE_PAINT_MESSAGE },
    ]);
  });

  it('does not count a bottle as its own duplicate', () => {
    expect(createBottleFormSchema(bottle.id, inventory).safeParse(bottle).success).toBe(true);
  });
});
