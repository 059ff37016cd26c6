import fc from 'fast-check';
import {
  bottleFieldsArbitrary,
  encodeLines,
  formatExport,
  resaveInSpreadsheet,
  resaveOptionsArbitrary,
} from '../test/csvFiles';
import { findShiftedLayout } from './inventory/detectLayout';
import { createInventoryExport } from './inventoryExport';
import { parseInventoryFile, parseInventoryList, readInventory } from './inventoryImport';

const readLines = (...lines) => readInventory(encodeLines(...lines));
const bottlesArbitrary = fc.array(bottleFieldsArbitrary, { minLength: 1 });

function expectRefusal(result, cause) {
  expect(result).toEqual({
    rows: [],
    problems: [{ line: null, message: expect.stringContaining(cause) }],
  });
}

describe('the inventory export', () => {
  it('is read back without loss', () => {
    fc.assert(
      fc.property(bottlesArbitrary, bottles => {
        const text = formatExport(createInventoryExport(bottles));

        expect(readLines(text)).toEqual({ rows: bottles, problems: [] });
      }),
    );
  });

  it('is read back without loss after a spreadsheet has saved it', () => {
    fc.assert(
      fc.property(bottlesArbitrary, resaveOptionsArbitrary, (bottles, options) => {
        const text = resaveInSpreadsheet(formatExport(createInventoryExport(bottles)), options);

        expect(readLines(text).rows).toEqual(
          options.areRowsReversed ? bottles.toReversed() : bottles,
        );
      }),
    );
  });

  it('reports a row that a spreadsheet has saved as one cell', () => {
    const header = createInventoryExport([]).header.join(',');

    expect(readLines(header, '"Ivory,Acme,,,,Ink,Matte,Low,1,""a, b"""')).toEqual({
      rows: [],
      problems: [{ line: 2, message: expect.stringContaining('fewer cells') }],
    });
  });
});

describe('a painter’s spreadsheet', () => {
  const expected = readLines('Name,Brand,Quantity', '"Red, dark",Acme,2');

  it('gets defaults for the columns that it lacks', () => {
    expect(expected).toEqual({
      rows: [
        {
          brand: 'Acme',
          name: 'Red, dark',
          range: '',
          code: '',
          paintType: 'acrylic',
          finish: 'matte',
          swatchHex: null,
          status: 'owned',
          quantity: 2,
          notes: '',
        },
      ],
      problems: [],
    });
  });

  it.each([
    ['semicolons', 'Name;Brand;Quantity\nRed, dark;Acme;2'],
    ['tabs', 'Name\tBrand\tQuantity\nRed, dark\tAcme\t2'],
    ['pipes', 'Name|Brand|Quantity\nRed, dark|Acme|2'],
    ['a separator line', 'sep=;\nName;Brand;Quantity\nRed, dark;Acme;2'],
    ['spaces after separators', 'Brand, Name, Quantity\nAcme, "Red, dark", 2'],
    ['a byte order mark before a quote', '\uFEFF"Name","Brand","Quantity"\n"Red, dark",Acme,2'],
    ['other wording', 'PAINT_NAME ,Manufacturer,Qty (pots)\n"Red, dark",Acme,2'],
    ['German wording', 'Bezeichnung;Hersteller;Anzahl\nRed, dark;Acme;2,0'],
    ['a title', 'Paints\nName:,Sam\n\nName,Brand,Quantity\n"Red, dark",Acme,2'],
    ['blank rows', 'Name,Brand,Quantity\n\n ,,\n"Red, dark",Acme,2\n,,\n\n'],
    ['mixed line ends', '\rName,Brand,Quantity\r\n"Red, dark",Acme,2\n'],
    ['an unknown column', 'Name,Drawer,Brand,Quantity,\n"Red, dark",7,Acme,2,'],
    ['a code fence', '```csv\nName,Brand,Quantity\n"Red, dark",Acme,2\n```'],
    ['Markdown syntax', '| Name | Brand | Quantity |\n|---|:-:|--:|\n| Red, dark | Acme | 2 |'],
    ['a repeated header', 'Name,Brand,Quantity\n"Red, dark",Acme,2\nName,Brand,Quantity'],
  ])('gives the same result with %s', (_, text) => {
    expect(readLines(text)).toEqual(expected);
  });

  it.each([
    [
      'Brand,SKU,Paint Name,Paint Class,Size,Count',
      'Acme,A-1,Moss,Air,17 ml,3',
      { code: 'A-1', name: 'Moss', range: 'Air', quantity: 3 },
    ],
    ['Name,Type', 'Moss,Layer', { range: 'Layer', paintType: 'acrylic' }],
    ['Name,Type', 'Moss,Ink', { range: '', paintType: 'ink' }],
    ['Name,Line,Type', 'Moss,Studio,Shade', { range: 'Studio', paintType: 'wash' }],
    ['Name,Colour', 'Moss,1e5500', { swatchHex: '#1E5500' }],
    ['Name,Colour', 'Moss,green', { swatchHex: null }],
    ['Name,Color code', 'Moss,110023', { code: '110023', swatchHex: null }],
    ['Brand,Colour', 'Acme,Moss Green', { name: 'Moss Green' }],
    ['Brand,Colour', 'Acme,Black', { name: 'Black' }],
    ['Paint #,Paint', 'XF-1,Black', { code: 'XF-1', name: 'Black' }],
    ['No.,Name', '70.950,Black', { code: '70.950' }],
    ['#,Name', '1,Black', { code: '' }],
    ['Name,Hex #', 'Moss,1e5500', { swatchHex: '#1E5500' }],
  ])('maps the columns %s by the values %s', (header, row, fields) => {
    expect(readLines(header, row).rows).toMatchObject([fields]);
  });

  it('counts blank lines and line breaks inside cells in a problem’s line', () => {
    const { problems } = readLines('Title', '', 'Name,Notes', 'Moss,"a', 'b"', '', ',unnamed');

    expect(problems).toEqual([{ line: 7, message: 'Name is empty. Enter a name.' }]);
  });

  it.each([
    ['Red, dark,1', 'more cells'],
    ['Total,1', 'row of totals'],
    ['Total paints,1', 'row of totals'],
    ['VALLEJO,', 'brand heading'],
    [`${'x'.repeat(161)},1`, 'at most 160 characters'],
  ])('skips only the unreadable row (%#)', (row, cause) => {
    expect(readLines('Name,Quantity', 'Moss,1', row)).toMatchObject({
      rows: [{ name: 'Moss' }],
      problems: [{ line: 3, message: expect.stringContaining(cause) }],
    });
  });
});

describe('a pasted list', () => {
  it.each(['[ ] Moss', '- [x] Moss', '☐ Moss'])('loses the checkbox of %j', text => {
    expect(parseInventoryList(text).table.records[0].cells[0]).toBe('Moss');
  });
});

describe('a shifted header', () => {
  const lines = ['Brand,Name', '*,Vallejo,Moss', '*,Reaper,Rust'];

  it('is refused with what looks wrong', () => {
    expectRefusal(readLines(...lines), 'holds brands such as “Vallejo”');
  });

  it('is refused when the brands are unknown', () => {
    expectRefusal(readLines('Brand,Name', '1,Acme,Moss'), 'only numbers or symbols');
  });

  it('has a corrected layout', () => {
    const { table } = parseInventoryFile(encodeLines(...lines));

    expect(findShiftedLayout(table).fields).toEqual([null, 'brand', 'name']);
  });
});

describe('a whole file', () => {
  it.each([
    ['in Latin-1', Buffer.from('Name\nCarmesí', 'latin1'), 'not UTF-8'],
    ['in UTF-16', Buffer.from('\uFEFFName\nMoss', 'utf16le'), 'not UTF-8'],
    ['in .xlsx format', Buffer.from('504b03041400', 'hex'), 'workbook'],
    ['in .xls format', Buffer.from('d0cf11e0a1b1', 'hex'), 'workbook'],
    ['over 5 MB', new Uint8Array(5 * 1024 * 1024 + 1), '5 MB'],
    ['over 20,000 rows', encodeLines('Name', 'a\n'.repeat(20_001)), '20,000 rows'],
    ['with a million blank rows', encodeLines('Name', 'a', '\n'.repeat(1e6)), 'blank rows'],
    ['that is empty', encodeLines(''), 'empty'],
    ['with only a header', encodeLines('Name,Brand'), 'no paints'],
    ['without a header', encodeLines('Acme,Moss'), 'no name column'],
    [
      'with color families but no names',
      encodeLines('Brand,Colours', 'Acme,red'),
      'no name column',
    ],
    ['with an unclosed quote', encodeLines('Name', 'Moss', '"Rust', 'Bone'), 'Line 3'],
  ])('%s is refused', (_, bytes, cause) => {
    expectRefusal(readInventory(bytes), cause);
  });

  it('may have 20,000 rows below a title and a header', () => {
    const { table } = parseInventoryFile(encodeLines('Title', 'Name', 'a\n'.repeat(20_000)));

    expect(table.records).toHaveLength(20_001);
  });

  it('of arbitrary bytes gives rows or problems, and never throws', () => {
    fc.assert(
      fc.property(fc.uint8Array(), fc.constantFrom('', 'Name,Hex,Qty\n'), (bytes, header) => {
        const { rows, problems } = readInventory(Buffer.concat([encodeLines(header), bytes]));

        expect(rows.length + problems.length).toBeGreaterThan(0);
      }),
    );
  });
});

it('reads a column of wishlist marks', () => {
  const { rows } = readInventory(Buffer.from('Paint,Wish list?\nIvory,\nBuff,x'));

  expect(rows.map(row => row.status)).toEqual(['owned', 'wishlist']);
});
