import { type Entities, TABLE_NAMES, type TableName } from '../domain/entities';
import {
  type Library,
  type LibraryCounts,
  type RowBatch,
  appendBatch,
  createEmptyLibrary,
  splitIntoBatches,
} from '../domain/library';
import type { Store, StoreReader, Table } from '../storage/repository';
import type { ServiceContext } from './context';
import { SILENT_MONITOR, mapWithProgress } from './progress';

export async function readLibrary(store: StoreReader, monitor = SILENT_MONITOR): Promise<Library> {
  const library = createEmptyLibrary();
  await mapWithProgress(TABLE_NAMES, monitor, async tableName =>
    appendBatch(library, { tableName, rows: await store[tableName].findMany() }),
  );
  return library;
}

function insertBatch<Name extends TableName>(
  tables: { [Key in TableName]: Table<Entities[Key]> },
  { tableName, rows }: RowBatch<Name>,
): Promise<void> {
  return tables[tableName].upsertMany(rows);
}

export async function replaceLibrary(
  store: Store,
  library: Library,
  monitor = SILENT_MONITOR,
): Promise<void> {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    await store[tableName].deleteMany({});
  }
  await mapWithProgress(splitIntoBatches(library), monitor, batch => insertBatch(store, batch));
}

export function countLibrary({ repository }: ServiceContext): Promise<LibraryCounts> {
  return repository.runQuery(async store => ({
    projects: await store.projects.countRows(),
    miniatures: await store.miniatures.countRows(),
    schemes: await store.schemes.countRows(),
    bottles: await store.bottles.countRows(),
    photos: await store.photos.countRows(),
  }));
}
