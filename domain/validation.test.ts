import { partsSchema } from './layer';
import { appendNameSuffix } from './scheme';
import { getInputError, hexSchema, nameSchema, notesSchema, parseInput } from './validation';

describe('text schemas', () => {
  it('refuse a blank name', () => {
    expect(getInputError(nameSchema, '  ')).toBe('Enter a name.');
  });

  it('count a character outside the Basic Multilingual Plane once', () => {
    expect(getInputError(nameSchema, '𠮷'.repeat(80))).toBeUndefined();
  });

  it('state the limit that was exceeded', () => {
    expect(getInputError(nameSchema, 'a'.repeat(81))).toBe('Use at most 80 characters.');
  });

  it('remove control characters and keep line breaks', () => {
    expect(parseInput(notesSchema, 'one\u0000\r\ntwo')).toBe('one\ntwo');
  });

  it('accept the name of a copy of a scheme with the longest name', () => {
    expect(getInputError(nameSchema, appendNameSuffix('𠮷'.repeat(80), 'copy'))).toBeUndefined();
  });
});

describe('partsSchema', () => {
  it.each([
    ['1,5', 1.5],
    [' .25 ', 0.25],
    ['1.1', 1.1],
    ['3.', 3],
    [0.07, 0.07],
  ])('reads %j as %d', (input, expected) => {
    expect(parseInput(partsSchema, input)).toBe(expected);
  });

  it.each(['', '0', '-1', '0.001', '1,000', '1e2', '0x10', '1000', 'two'])('refuses %j', input => {
    expect(getInputError(partsSchema, input)).toContain('from 0.01 to 999');
  });
});

describe('hexSchema', () => {
  it.each([
    ['9a1115', '#9A1115'],
    [' #fff ', '#FFFFFF'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseInput(hexSchema, input)).toBe(expected);
  });

  it.each(['', '#12345', 'red', '#11223344'])('refuses %j', input => {
    expect(getInputError(hexSchema, input)).toContain('hex color');
  });
});
