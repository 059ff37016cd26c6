import fc from 'fast-check';
import { createFileName } from './fileName';

it.each([
  ['Crimson cloaks', 'crimson-cloaks-layers.csv'],
  ['Légion d’Été', 'legion-dete-layers.csv'],
  ['../2nd/3rd Company', '2nd-3rd-company-layers.csv'],
  ['赤いマント', 'ferrule-layers.csv'],
  ['x'.repeat(80), `${'x'.repeat(40)}-layers.csv`],
])('converts the title %j to %s', (title, expectedName) => {
  expect(createFileName(title, 'layers.csv')).toBe(expectedName);
});

it('keeps only ASCII letters, digits and single hyphens from any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80 }), title => {
      expect(createFileName(title, 'brief.pdf')).toMatch(/^([a-z0-9]+-)+brief\.pdf$/);
    }),
  );
});
