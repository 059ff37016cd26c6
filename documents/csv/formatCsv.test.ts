import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsv, formatCsvLine } from './formatCsv';
import { removeTextMarker } from './textMarker';

const cellArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...`"',;=+-@ \t\r\n01.:Ea`) }),
);
const rowsArbitrary = fc.array(fc.tuple(cellArbitrary, cellArbitrary, cellArbitrary));

function parseRows(text) {
  return Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data.slice(1, -1);
}

describe('formatCsv', () => {
  it('writes a byte order mark, the header and CRLF line ends', () => {
    expect(formatCsv(['Name', 'Parts'], [['Écarlate', 1.5]])).toBe(
      '\uFEFFName,Parts\r\nÉcarlate,1.5\r\n',
    );
  });

  it('writes a missing value as an empty cell', () => {
    expect(formatCsvLine([null, undefined, '', 0, false])).toBe(',,,0,false\r\n');
  });

  it.each([
    ['thin, then dry', '"thin, then dry"'],
    ['thin;=1+1', '"thin;=1+1"'],
    ['a 1" base', '"a 1"" base"'],
    ['two\nlines', '"two\nlines"'],
  ])('quotes %j', (cell, expected) => {
    expect(formatCsvLine([cell])).toBe(`${expected}\r\n`);
  });

  it.each(['70.950', '021', '00', '1:1', '3/4', '1E5', '10%', 'Mar 1', 'true', '5011921026524'])(
    'marks %j as text, because a spreadsheet would convert it',
    cell => {
      expect(formatCsvLine([cell])).toBe(`'${cell}\r\n`);
    },
  );

  it.each(['2', 'XF-1', '#000000', "'Ardcoat", 'Maroon', '2027-01-03T10:00:00.000Z'])(
    'leaves %j unmarked',
    cell => {
      expect(formatCsvLine([cell])).toBe(`${cell}\r\n`);
    },
  );

  it('never starts a cell with a formula character', () => {
    fc.assert(
      fc.property(rowsArbitrary, rows => {
        const cells = parseRows(formatCsv(['a', 'b', 'c'], rows)).flat();

        expect(cells.filter(cell => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
      }),
    );
  });

  it('round-trips any text through an independent parser', () => {
    fc.assert(
      fc.property(rowsArbitrary, rows => {
        const parsedRows = parseRows(formatCsv(['a', 'b', 'c'], rows));

        expect(parsedRows.map(row => row.map(removeTextMarker))).toEqual(rows);
      }),
    );
  });
});
