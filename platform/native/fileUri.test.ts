import { decodeFileUri, encodeFileUri } from './fileUri';

test('escapes the characters that have a meaning in a URI', () => {
  expect(encodeFileUri('/cache/50% #1?.pdf')).toBe('file:///cache/50%25%20%231%3F.pdf');
});

test('decodes percent escapes', () => {
  expect(decodeFileUri('file:///cache/Cr%C3%A8me%20%231.csv')).toBe('/cache/Crème #1.csv');
});

test('refuses to decode another scheme', () => {
  expect(() => decodeFileUri('content://media/1')).toThrow('Expected a file:// URI');
});
