const TEXT_MARKER = "'";

const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Text that a spreadsheet converts to a value and saves in another spelling. */
const CONVERTED_PATTERN = new RegExp(
  [
    // 70.950, 021, 1:1, 3/4, 10%, 1E5
    /^[($€£.,]*\d[\d\s.,:/%)$€£-]*(e[+-]?\d+|[ap]m)?$/,
    // Mar 1, 2-Dec
    /^(?=.*\d)[\d ./-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d ,./-]*$/,
    /^(true|false)$/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'i',
);
/** A spreadsheet saves these as it read them. Longer integers become exponent notation. */
const STABLE_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;

/** Ignores leading markers, so that text which already starts with one survives a round trip. */
function needsTextMarker(text: string): boolean {
  const content = text.startsWith(TEXT_MARKER) ? text.replace(/^'+/, '') : text;
  return (
    FORMULA_PATTERN.test(content) ||
    (CONVERTED_PATTERN.test(content) && !STABLE_INTEGER_PATTERN.test(content))
  );
}

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula or convert. */
export function addTextMarker(text: string): string {
  return needsTextMarker(text) ? TEXT_MARKER + text : text;
}

/** The inverse of `addTextMarker`. Any other leading apostrophe, as in 'Ardcoat, is content. */
export function removeTextMarker(cell: string): string {
  return cell.startsWith(TEXT_MARKER) && needsTextMarker(cell) ? cell.slice(1) : cell;
}
