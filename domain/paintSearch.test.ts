import fc from 'fast-check';
import { createPaintSearch, createPaintSearchInSlices } from './paintSearch';
import { PaintIndex } from './search/paintIndex';

const buildPaint = (name, fields = {}) => ({
  brand: '',
  name,
  range: '',
  code: '',
  swatchHex: null,
  ...fields,
});

const PAINTS = [
  buildPaint('Mephiston Red', { brand: 'Citadel', range: 'Base', swatchHex: '#9A2020' }),
  buildPaint("Bugman's Glow", { brand: 'Citadel', range: 'Base' }),
  buildPaint('Retributor Armour', { brand: 'Citadel', range: 'Base' }),
  buildPaint('Eshin Grey', { brand: 'Citadel', range: 'Layer' }),
  buildPaint('Caledor Sky', { brand: 'Citadel', range: 'Base', swatchHex: '#366699' }),
  buildPaint('Nuln Oil', { brand: 'Citadel', range: 'Shade', paintType: 'wash' }),
  buildPaint('Black', { brand: 'Vallejo', range: 'Model Color', code: '70.950' }),
  buildPaint('White', { brand: 'Vallejo', range: 'Model Color', code: '70951' }),
  buildPaint('Bonewhite', { brand: 'Vallejo', range: 'Game Color' }),
  buildPaint('Flat Black', { brand: 'Tamiya', code: 'XF-1' }),
  buildPaint('Gun Metal', { brand: 'Army Painter' }),
  buildPaint('Elven Armor', { brand: 'Army Painter' }),
  buildPaint('Olivgrün', { brand: 'AK Interactive', code: 'AK11310' }),
  buildPaint('Gozreh Gray', { brand: 'Reaper', code: '09037' }),
  buildPaint('Weiß'),
  buildPaint('Красный лак'),
];

const search = createPaintSearch(PAINTS);
const getNames = paints => paints.map(paint => paint.name);
const rankNames = (names, query) =>
  getNames(createPaintSearch(names.map(name => buildPaint(name)))(query));

describe('matching', () => {
  it.each([
    ['words in any order', 'red mephiston', 'Mephiston Red'],
    ['prefixes', 'meph r', 'Mephiston Red'],
    ['any case', 'NULN', 'Nuln Oil'],
    ['a brand word', 'tamiya black', 'Flat Black'],
    ['an abbreviated brand', 'gw nuln', 'Nuln Oil'],
    ['the name of the manufacturer', 'games workshop nuln', 'Nuln Oil'],
    ['a brand with its article', 'the army painter elven', 'Elven Armor'],
    ['its type', 'citadel wash', 'Nuln Oil'],
    ['a range word', 'citadel shade', 'Nuln Oil'],
    ['the color of the swatch', 'blue', 'Caledor Sky'],
    ['a missing accent', 'olivgrun', 'Olivgrün'],
    ['an extra accent', 'méphiston', 'Mephiston Red'],
    ['ss in place of ß', 'weiss', 'Weiß'],
    ['a straight apostrophe', "bugman's", "Bugman's Glow"],
    ['a curly apostrophe', 'bugman’s', "Bugman's Glow"],
    ['a missing apostrophe', 'bugmans glow', "Bugman's Glow"],
    ['a code without its period', '70950', 'Black'],
    ['a code with an added period', '70.951', 'White'],
    ['the end of a code', '950', 'Black'],
    ['a code without its hyphen', 'XF1', 'Flat Black'],
    ['a code with its hyphen', 'xf-1', 'Flat Black'],
    ['the digits of a code', '11310', 'Olivgrün'],
    ['a code without its leading zero', '9037', 'Gozreh Gray'],
    ['a compound written apart', 'bone white', 'Bonewhite'],
    ['two words written together', 'gunmetal', 'Gun Metal'],
    ['a typo in each word', 'mephistom rde', 'Mephiston Red'],
    ['another script', 'красн', 'Красный лак'],
  ])('finds a paint by %s', (_, query, expectedName) => {
    expect(getNames(search(query))).toEqual([expectedName]);
  });

  it('tolerates any single edit of a word', () => {
    const word = 'retributor';
    const editedWords = fc
      .tuple(fc.nat(word.length - 2), fc.constantFrom(...'aeksz'))
      .chain(([index, letter]) => {
        const [start, end] = [word.slice(0, index), word.slice(index)];
        return fc.constantFrom(
          start + letter + end,
          start + end.slice(1),
          start + letter + end.slice(1),
          start + end[1] + end[0] + end.slice(2),
        );
      });

    fc.assert(
      fc.property(editedWords, query => {
        expect(getNames(search(query))).toEqual(['Retributor Armour']);
      }),
    );
  });

  it.each([
    ['two typos in a word', 'mefiston'],
    ['a word that the paint lacks', 'vallejo nuln'],
    ['one word of a brand alias', 'color nuln'],
    ['a code that differs by a digit', '70952'],
  ])('finds nothing for %s', (_, query) => {
    expect(search(query)).toEqual([]);
  });

  it.each(['', '  ', '(*'])('returns every paint for the wordless query %j', query => {
    expect(search(query)).toEqual(PAINTS);
  });

  it('finds any name by its own text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), name => {
        expect(rankNames([name], name)).toEqual([name]);
      }),
    );
  });
});

describe('ranking', () => {
  it('orders exact hits before prefixes and typos', () => {
    expect(rankNames(['Cold Steel', 'Golden Sand', 'Old Gold', 'Gold'], 'gold')).toEqual([
      'Gold',
      'Old Gold',
      'Golden Sand',
      'Cold Steel',
    ]);
  });

  it.each([
    ['gray', 'Eshin Grey', 'Fray'],
    ['grey', 'Gozreh Gray', 'Prey'],
    ['armor', 'Retributor Armour', 'Arbor'],
    ['armour', 'Elven Armor', 'Amour'],
  ])('counts %s as an exact hit in %s', (query, name, typoName) => {
    expect(rankNames([typoName, name], query)).toEqual([name, typoName]);
  });

  it('prefers the word order of the query', () => {
    expect(rankNames(['Grey Green', 'Green Grey'], 'green grey')[0]).toBe('Green Grey');
  });

  it('orders a name before a color word', () => {
    const paints = [buildPaint('Gore', { swatchHex: '#C02020' }), buildPaint('Wild Rider Red')];

    expect(getNames(createPaintSearch(paints)('red'))).toEqual(['Wild Rider Red', 'Gore']);
  });
});

describe('a shared index', () => {
  let index;

  beforeEach(() => {
    index = new PaintIndex();
    createPaintSearch(PAINTS, index);
  });

  it('does not return a removed paint', () => {
    expect(createPaintSearch(PAINTS.slice(1), index)('mephiston')).toEqual([]);
  });

  it('finds an added paint', () => {
    const paint = buildPaint('Moot Green');

    expect(createPaintSearch([...PAINTS, paint], index)('moot')).toEqual([paint]);
  });

  it('returns the current version of a record', () => {
    const paint = { ...PAINTS[0], status: 'low' };

    expect(createPaintSearch([paint], index)('mephiston')[0]).toBe(paint);
  });
});

it('gives the same results when it is built in slices', async () => {
  expect((await createPaintSearchInSlices(PAINTS))('black')).toEqual(search('black'));
});
