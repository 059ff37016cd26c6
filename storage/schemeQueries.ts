import type { SchemeSummary } from '../domain/scheme';

export interface SchemeQueries {
  /** Most recently edited first. */
  listSummaries(): Promise<SchemeSummary[]>;
  /** Distinct non-empty values of a layer field, most used first. */
  listLayerValues(field: 'area' | 'brush'): Promise<string[]>;
}
