import { readInventoryRecord } from './readInventoryRecord';

/** `cellsByField` is one row, keyed by the field that each column holds. */
function readCells(cellsByField) {
  const row = { name: 'Moss', ...cellsByField };
  return readInventoryRecord(
    { line: 2, cells: Object.values(row) },
    { hasHeader: true, fields: Object.keys(row) },
  );
}

describe('a swatch', () => {
  it.each([
    ['#1e5500', '#1E5500'],
    ['1E5500', '#1E5500'],
    ['000000', '#000000'],
    ['#123', '#112233'],
    ['n/a', null],
    ['#N/A', null],
  ])('written as %j is %j', (text, expected) => {
    expect(readCells({ swatchHex: text }).fields.swatchHex).toBe(expected);
  });

  it.each(['0', '123', '8000', '1.20E+05', '1,00E+55'])('converted to %j is a problem', text => {
    expect(readCells({ swatchHex: text }).message).toContain('turned it into a number');
  });

  it('that is a word is a problem', () => {
    expect(readCells({ swatchHex: 'green' }).message).toBe(
      'Swatch is “green”. Enter a hex color such as #9A1115.',
    );
  });
});

describe('a code', () => {
  it.each([
    ['Vallejo', '70.950', '70.950'],
    ['Vallejo', '70.95', '70.950'],
    ['Vallejo', '72,1', '72.100'],
    ['Vallejo', "'70.95", '70.95'],
    ['Acme', '70.95', '70.95'],
  ])('of %s written as %j is %j', (brand, code, expected) => {
    expect(readCells({ brand, code }).fields.code).toBe(expected);
  });

  it('converted to exponent notation is a problem', () => {
    expect(readCells({ code: '5.01192E+12' }).message).toContain('turned it into a number');
  });
});

describe('stock', () => {
  it.each([
    [{ quantity: '' }, 1, 'owned'],
    [{ quantity: '0' }, 0, 'empty'],
    [{ quantity: '0.5' }, 1, 'low'],
    [{ quantity: '0,5' }, 1, 'low'],
    [{ quantity: '½' }, 1, 'low'],
    [{ quantity: 'Half' }, 1, 'low'],
    [{ quantity: '50%' }, 1, 'low'],
    [{ quantity: '90%' }, 1, 'owned'],
    [{ quantity: '1.5' }, 2, 'owned'],
    [{ quantity: '1 1/2' }, 2, 'owned'],
    [{ quantity: '2½' }, 3, 'owned'],
    [{ quantity: 'x3' }, 3, 'owned'],
    [{ quantity: '1.2E+01' }, 12, 'owned'],
    [{ status: 'Running low' }, 1, 'low'],
    [{ status: 'Unopened' }, 1, 'owned'],
    [{ status: '✓' }, 1, 'owned'],
    [{ status: 'To buy' }, 0, 'wishlist'],
    [{ status: 'Owned', quantity: '0' }, 0, 'owned'],
    [{ isOwned: 'x' }, 1, 'owned'],
    [{ isOwned: '' }, 0, 'wishlist'],
    [{ isOwned: 'FALSE' }, 0, 'wishlist'],
    [{ isWishlisted: 'x' }, 0, 'wishlist'],
    [{ isWishlisted: 'FALSE' }, 1, 'owned'],
    [{ isWishlisted: 'yes', quantity: '2' }, 2, 'owned'],
    [{ isWishlisted: 'x', isOwned: 'x' }, 1, 'owned'],
    [{ isLow: 'TRUE', isOwned: 'TRUE' }, 1, 'low'],
    [{ isEmpty: '✓', isOwned: '' }, 0, 'empty'],
    [{ isOwned: '2' }, 2, 'owned'],
    [{ isOwned: 'Yes', quantity: '0.25' }, 1, 'low'],
  ])('%j is %i, %s', (cells, quantity, status) => {
    expect(readCells(cells).fields).toMatchObject({ quantity, status });
  });

  it.each(['-1', '1000', '1,000', '1.000', '2-Jan', '#DIV/0!'])('of %j is a problem', quantity => {
    expect(readCells({ quantity }).message).toContain(`Quantity is “${quantity}”`);
  });

  it('with an unknown status is a problem that lists the statuses', () => {
    expect(readCells({ status: 'lent' }).message).toContain('owned, low, empty, wishlist');
  });
});

describe('type and finish', () => {
  it('are inferred from the label', () => {
    expect(readCells({ name: 'Old Gold' }).fields).toMatchObject({
      paintType: 'metallic',
      finish: 'metallic',
    });
  });

  it('are taken from the row when it states them', () => {
    expect(readCells({ name: 'Old Gold', paintType: 'Ink', finish: 'Matt' }).fields).toMatchObject({
      paintType: 'ink',
      finish: 'matte',
    });
  });
});
