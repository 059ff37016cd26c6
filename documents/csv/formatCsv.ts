import { addTextMarker } from './textMarker';

export type CsvCell = string | number | boolean | null | undefined;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Includes the other separators on which a spreadsheet may split, exposing a formula. */
const QUOTED_PATTERN = /[",;\t\r\n]|^ | $/;

function formatCell(cell: CsvCell): string {
  if (typeof cell !== 'string' || cell === '') {
    return String(cell ?? '');
  }
  const text = addTextMarker(cell);
  return QUOTED_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export function formatCsvLine(cells: readonly CsvCell[]): string {
  return cells.map(formatCell).join(',') + LINE_END;
}

/** RFC 4180 text in which every string stays text when a spreadsheet opens it. */
export function formatCsv(
  header: readonly string[],
  rows: readonly (readonly CsvCell[])[],
): string {
  return BYTE_ORDER_MARK + [header, ...rows].map(formatCsvLine).join('');
}
