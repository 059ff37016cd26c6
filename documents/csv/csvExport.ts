import type { CsvCell } from './formatCsv';

export interface CsvExport {
  fileName: string;
  header: string[];
  /** Each row is built on demand, so that a large export can be formatted in time slices. */
  rowBuilders: (() => CsvCell[])[];
}
