import Papa from 'papaparse';
import { UserFacingError } from '../../domain/errors';

export interface CsvRecord {
  /** The line of the text on which the record starts, from 1. */
  line: number;
  /** Trimmed, with any text marker still in place. */
  cells: string[];
}

export interface CsvTable {
  /** Excludes blank rows, title rows above the header, and repetitions of the header. */
  records: CsvRecord[];
  /** Whether the first record was recognized as a header. */
  hasHeader: boolean;
  columnCount: number;
}

/** Returns how many of `cells` are known column names. Zero means that they are not a header. */
type HeaderScorer = (cells: readonly string[]) => number;

const MAX_ROW_COUNT = 20_000;
const MAX_BLANK_ROW_COUNT = 2 * MAX_ROW_COUNT;
const MAX_COLUMN_COUNT = 1024;
const MAX_HEADER_INDEX = 20;
const DELIMITERS = [',', ';', '\t', '|'];
/** A blank row, or the code fence or header rule of a Markdown table. */
const BLANK_ROW_PATTERN = /^(```\w*|[-:\s]*)$/;

/** Papa Parse reads a quote as content unless it directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedField = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.includes(' "') ? text.replace(quotedField, '$1$2') : text;
}

function countLineBreaks(cell: string): number {
  return cell.includes('\n') ? cell.split('\n').length - 1 : 0;
}

/** Stops after `maxCount` records. `malformedLine` is the first line with unbalanced quotes. */
function parseRecords(text: string, delimiter: string, maxCount: number) {
  const records: CsvRecord[] = [];
  let malformedLine: number | undefined;
  let line = 1;
  let blankRowCount = 0;
  const isAtLimit = () => records.length >= maxCount || blankRowCount > MAX_BLANK_ROW_COUNT;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before its first step.
    fastMode: false,
    step({ data, errors }, parser) {
      const content = data.join('');
      if (errors.length > 0) {
        malformedLine ??= line;
      }
      if (BLANK_ROW_PATTERN.test(content)) {
        blankRowCount += 1;
      } else {
        records.push({ line, cells: data.slice(0, MAX_COLUMN_COUNT).map(cell => cell.trim()) });
      }
      line += 1 + countLineBreaks(content);
      if (isAtLimit()) {
        parser.abort();
      }
    },
  });
  return { records, malformedLine, isAtLimit: isAtLimit() };
}

function getMedianCellCount(records: readonly CsvRecord[]): number {
  const counts = records.map(({ cells }) => cells.length).sort((first, second) => first - second);
  return counts[Math.floor((counts.length - 1) / 2)] ?? 0;
}

/** Prefers the delimiter that reveals the best header, then the one that gives the most columns. */
function detectDialect(text: string, scoreHeader: HeaderScorer) {
  const dialects = DELIMITERS.map(delimiter => {
    const { records } = parseRecords(text, delimiter, MAX_HEADER_INDEX + 1);
    const scores = records.map(({ cells }) => scoreHeader(cells));
    const headerScore = Math.max(0, ...scores);
    // A title such as "Paints" can score as much as the one-column header below it.
    const headerIndex = scores.findIndex(
      (score, index) => score === headerScore && (score === 0 || scores[index + 1] !== score),
    );
    const cellCount = getMedianCellCount(records.slice(headerIndex));
    return { delimiter, headerScore, headerIndex, cellCount };
  });
  return dialects.reduce((best, dialect) =>
    (dialect.headerScore - best.headerScore || dialect.cellCount - best.cellCount) > 0
      ? dialect
      : best,
  );
}

/** A sheet with one block for each brand repeats its header above every block. */
function removeRepeatedHeaders(records: CsvRecord[], header: CsvRecord): CsvRecord[] {
  return records.filter(
    record => record === header || header.cells.some((name, index) => record.cells[index] !== name),
  );
}

/** Throws a UserFacingError if `text` is empty, has unbalanced quotes or exceeds MAX_ROW_COUNT. */
export function parseCsvTable(text: string, scoreHeader: HeaderScorer): CsvTable {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const { delimiter, headerScore, headerIndex, cellCount } = detectDialect(
    normalizedText,
    scoreHeader,
  );
  const hasHeader = headerScore > 0;
  const maxRecordCount = MAX_ROW_COUNT + (hasHeader ? headerIndex + 1 : 0);
  const { records, malformedLine, isAtLimit } = parseRecords(
    removeSpacesBeforeQuotes(normalizedText, delimiter),
    delimiter,
    maxRecordCount + 1,
  );
  const firstRecord = records[headerIndex];
  if (malformedLine !== undefined) {
    throw new UserFacingError(
      `Line ${malformedLine} has a quotation mark that does not enclose a whole cell. Remove it and try again.`,
    );
  }
  if (isAtLimit) {
    throw new UserFacingError(
      'This has more than 20,000 rows. Delete any blank rows, or split it into smaller CSV files.',
    );
  }
  if (!firstRecord) {
    throw new UserFacingError('This file is empty. Export it again, or choose another.');
  }
  return {
    records: hasHeader ? removeRepeatedHeaders(records.slice(headerIndex), firstRecord) : records,
    hasHeader,
    columnCount: Math.max(cellCount, hasHeader ? firstRecord.cells.length : 0),
  };
}

/** A value past the last column means that an unquoted delimiter has shifted the record's cells. */
export function assertNoExtraCells({ cells }: CsvRecord, columnCount: number): void {
  if (cells.slice(columnCount).some(Boolean)) {
    throw new UserFacingError(
      'This row has more cells than there are columns. Put quotation marks around text that contains the separator.',
    );
  }
}
