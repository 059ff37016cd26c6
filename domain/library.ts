import { splitIntoChunks } from './collections';
import { type Entities, TABLE_NAMES, type TableName } from './entities';

/** Every stored record, by table name. */
export type Library = { [Name in TableName]: Entities[Name][] };

/** The tables whose sizes describe a library to the painter. */
export const COUNTED_TABLES = ['projects', 'miniatures', 'schemes', 'bottles', 'photos'] as const;

export type LibraryCounts = Record<(typeof COUNTED_TABLES)[number], number>;

export function createEmptyLibrary(): Library {
  return {
    bottles: [],
    schemes: [],
    layers: [],
    ingredients: [],
    additives: [],
    projects: [],
    miniatures: [],
    brushSteps: [],
    photos: [],
    checklistTicks: [],
    settings: [],
  };
}

export interface RowBatch<Name extends TableName = TableName> {
  tableName: Name;
  rows: Entities[Name][];
}

/** Small enough that processing one batch does not stall the interface. */
export const ROWS_PER_BATCH = 200;

/** Parents come before their children. */
export function splitIntoBatches(library: Library): RowBatch[] {
  return TABLE_NAMES.flatMap(tableName =>
    splitIntoChunks<Entities[TableName]>(library[tableName], ROWS_PER_BATCH).map(rows => ({
      tableName,
      rows,
    })),
  );
}

export function appendBatch<Name extends TableName>(
  library: Library,
  { tableName, rows }: RowBatch<Name>,
): void {
  for (const row of rows) {
    library[tableName].push(row);
  }
}
