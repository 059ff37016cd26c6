import { type Entities, TABLE_NAMES, type TableName } from '../domain/entities';
import {
  type Library,
  type LibraryCounts,
  type RowBatch,
  appendBatch,
  createEmptyLibrary,
  splitIntoBatches,
} from '../domain/library';
import { type TimeSliceOptions, mapInTimeSlices } from '../domain/timeSlicing';
import type { Store, StoreReader, Table } from '../storage/repository';
import type { ServiceContext } from './context';

export async function readLibrary(
  store: StoreReader,
  options: TimeSliceOptions = {},
): Promise<Library> {
  const library = createEmptyLibrary();
  await mapInTimeSlices(
    TABLE_NAMES,
    async tableName => appendBatch(library, { tableName, rows: await store[tableName].findMany() }),
    options,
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
  options: TimeSliceOptions = {},
): Promise<void> {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    await store[tableName].deleteMany({});
  }
  await mapInTimeSlices(splitIntoBatches(library), batch => insertBatch(store, batch), options);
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
