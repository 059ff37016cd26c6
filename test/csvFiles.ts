import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsv } from '../documents/csv/formatCsv';
import { BOTTLE_STATUSES, FINISHES, PAINT_TYPES } from '../domain/bottle';
import { shortTextSchema } from '../domain/validation';
import { hexArbitrary } from './arbitraries';

export const encodeLines = (...lines) => new TextEncoder().encode(lines.join('\n'));

export function formatExport({ header, rowBuilders }) {
  return formatCsv(
    header,
    rowBuilders.map(buildRow => buildRow()),
  );
}

/** One object for each row, keyed by column name. */
export function parseRows(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

export const resaveOptionsArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  decimalSeparator: fc.constantFrom('.', ','),
  areRowsReversed: fc.boolean(),
  areColumnsReversed: fc.boolean(),
});

/** Models a spreadsheet that opens `text`, converts every numeric cell, and saves it again. */
export function resaveInSpreadsheet(
  text,
  { decimalSeparator, areRowsReversed, areColumnsReversed, ...format },
) {
  const convertCell = cell =>
    /^\d+(\.\d+)?(e\d)?$/i.test(cell) ? String(Number(cell)).replace('.', decimalSeparator) : cell;
  const [header, ...rows] = Papa.parse(text, {
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data.map(row => (areColumnsReversed ? row.reverse() : row).map(convertCell));
  return Papa.unparse([header, ...(areRowsReversed ? rows.reverse() : rows)], format);
}

/** Valid short text, biased toward what CSV syntax and spreadsheets treat specially. */
export const textArbitrary = fc
  .oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...`"',;|=+-@ \t\n01.Ea`) }),
    fc.constantFrom('70.950', '70.95', '021', '1E5', '1E+5', '1:1', 'n/a', 'Total', 'Vallejo'),
  )
  .map(text => shortTextSchema.parse(text));

export const nameArbitrary = textArbitrary.filter(text => text !== '');

const paintShape = {
  brand: textArbitrary,
  name: nameArbitrary,
  range: textArbitrary,
  code: textArbitrary,
  paintType: fc.constantFrom(...PAINT_TYPES),
  finish: fc.constantFrom(...FINISHES),
  swatchHex: fc.option(hexArbitrary),
};

export const paintArbitrary = fc.record(paintShape);

export const bottleFieldsArbitrary = fc.record({
  ...paintShape,
  status: fc.constantFrom(...BOTTLE_STATUSES),
  quantity: fc.nat(999),
  notes: textArbitrary,
});
