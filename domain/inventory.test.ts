import { buildBottle } from '../test/builders';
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
  const parseBottle = isDuplicate =>
    createBottleFormSchema(async () => isDuplicate).safeParseAsync(buildBottle());

  it('reports a duplicate paint on the name', async () => {
    const { error } = await parseBottle(true);

    expect(error.issues).toMatchObject([{ path: ['name'], message: DUPLICATE_PAINT_MESSAGE }]);
  });

  it('accepts a paint that is not a duplicate', async () => {
    expect(await parseBottle(false)).toMatchObject({ success: true });
  });
});
