import { describeColor, describeSwatch } from './colorName';

it.each([
  ['#000000', 'black'],
  ['#231F20', 'black'],
  ['#FFFFFF', 'white'],
  ['#808080', 'gray'],
  ['#4A5560', 'dark bluish gray'],
  ['#D14140', 'strong red'],
  ['#6A2020', 'dark red'],
  ['#5C3028', 'dark reddish brown'],
  ['#8B5A2B', 'brown'],
  ['#F07820', 'strong orange'],
  ['#FFD900', 'strong yellow'],
  ['#D9CFA3', 'light beige'],
  ['#6B6B2E', 'olive'],
  ['#20402A', 'dark green'],
  ['#208080', 'blue green'],
  ['#203D7C', 'dark blue'],
  ['#A0C8F0', 'light blue'],
  ['#5A2A70', 'dark purple'],
  ['#F4AFCD', 'light pink'],
])('describes %s as %s', (hex, expected) => {
  expect(describeColor(hex)).toBe(expected);
});

it('adds the coverage of a paint that is not opaque', () => {
  expect(describeSwatch('#6A2020', 'transparent')).toBe('Dark red, transparent');
});
