import type { Entities, TableName } from '../domain/entities';
import type { BottleQueries } from './bottleQueries';
import type { ProjectQueries } from './projectQueries';
import type { SchemeQueries } from './schemeQueries';

/** Each entry must hold: a value means "equals", a list "is one of", and null "is null". */
export type Filter<Row> = {
  [Column in keyof Row]?:
    | Extract<Row[Column], string | number | boolean | null>
    | readonly Extract<Row[Column], string>[];
};

export interface TableReader<Row> {
  /** Throws if there is no such row. */
  getById(id: string): Promise<Row>;
  findById(id: string): Promise<Row | null>;
  /** Returns rows in the table's natural order: by position, name or date. */
  findMany(filter?: Filter<Row>): Promise<Row[]>;
  countRows(filter?: Filter<Row>): Promise<number>;
}

export interface Table<Row> extends TableReader<Row> {
  /** Inserts each row, or updates the one with its id. */
  upsertMany(rows: readonly Row[]): Promise<void>;
  deleteMany(filter: Filter<Row>): Promise<void>;
}

/** Reads that aggregate or use derived columns, which a Filter cannot express. */
export interface Queries {
  bottleQueries: BottleQueries;
  projectQueries: ProjectQueries;
  schemeQueries: SchemeQueries;
}

export type StoreReader = { [Name in TableName]: TableReader<Entities[Name]> } & Queries;
export type Store = { [Name in TableName]: Table<Entities[Name]> } & Queries;

/** Receives the tables that a transaction wrote to, not counting foreign-key cascades. */
export type CommitListener = (changedTables: ReadonlySet<TableName>) => void;

/** Runs one callback at a time. Calling the repository from inside a callback deadlocks. */
export interface Repository {
  runQuery<Result>(query: (store: StoreReader) => Promise<Result>): Promise<Result>;
  /** Commits if `action` resolves, and rolls back if anything fails. */
  runTransaction<Result>(action: (store: Store) => Promise<Result>): Promise<Result>;
  /** Returns a function that removes the listener. */
  addCommitListener(listener: CommitListener): () => void;
  close(): Promise<void>;
}

/** The database was written by a later release, and has been left untouched. */
export class NewerDatabaseError extends Error {}
