import { guessLayerTypeFromLabel } from './additiveLabels';

test.each([
  ['Matte varnish', 'varnish'],
  ['2 mm static grass', 'basing'],
  ['Thinned PVA', 'basing'],
  ['Water', null],
  ['Thousand Sons mix', null],
])('the label "%s" implies the layer type %s', (label, expectedType) => {
  expect(guessLayerTypeFromLabel(label)).toBe(expectedType);
});
