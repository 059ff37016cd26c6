import type { BottleFields, Finish, PaintType } from '../bottle';

/** A bottle as a file describes it. */
export interface ImportRow {
  line: number;
  fields: BottleFields;
  /** Null where the file does not say, and `fields` holds a value inferred from the label. */
  statedTraits: { paintType: PaintType | null; finish: Finish | null };
}

export interface ImportProblem {
  line: number;
  /** The cause and the remedy, in words for the painter. */
  message: string;
}

export function partitionResults(results: readonly (ImportRow | ImportProblem)[]): {
  rows: ImportRow[];
  problems: ImportProblem[];
} {
  return {
    rows: results.filter(result => 'fields' in result),
    problems: results.filter(result => 'message' in result),
  };
}
