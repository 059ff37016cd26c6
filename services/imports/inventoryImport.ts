import { getDataRecords, isCompleteLayout } from '../../documents/inventory/inventoryLayout';
import { readInventoryRecord } from '../../documents/inventory/readInventoryRecord';
import { type InventoryDocument, parseInventoryFile } from '../../documents/inventoryImport';
import { splitIntoChunks, sumBy } from '../../domain/collections';
import { createCatalogLookup } from '../../domain/imports/catalogLookup';
import type { ImportPlan, InventoryReview } from '../../domain/imports/importPlan';
import { partitionResults } from '../../domain/imports/importRow';
import { createBottleIndex } from '../../domain/imports/bottleIndex';
import {
  removeListedSuggestions,
  reviewCompleteRow,
  reviewRow,
} from '../../domain/imports/rowReview';
import { ROWS_PER_BATCH } from '../../domain/library';
import { type TimeSliceOptions, createStage, mapInTimeSlices } from '../../domain/timeSlicing';
import type { ProgressListener } from '../../platform/ports';
import { listBottles } from '../bottles/bottles';
import { ensureBottles } from '../bottles/bottleWrites';
import type { ServiceContext } from '../context';
import { pickCsvFile } from './pickCsvFile';

export interface InventorySource extends InventoryDocument {
  /** The file's name, or a label for pasted text. */
  title: string;
}

/** The share of a review's progress that reading the rows takes. */
const READING_FRACTION = 0.3;

/** Returns null if the picker is cancelled. */
export async function pickInventoryFile({
  platform,
}: ServiceContext): Promise<InventorySource | null> {
  const file = await pickCsvFile(platform);
  return file && { ...parseInventoryFile(file.bytes), title: file.fileName };
}

/** Reads the rows and compares them with the inventory and the catalog. Writes nothing. */
export async function reviewInventory(
  context: ServiceContext,
  { table, layout }: InventoryDocument,
  options: TimeSliceOptions = {},
): Promise<InventoryReview> {
  const { rows, problems } = partitionResults(
    await mapInTimeSlices(
      getDataRecords(table, layout),
      record => readInventoryRecord(record, layout),
      createStage(options, 0, READING_FRACTION),
    ),
  );
  const inventory = createBottleIndex(await listBottles(context));
  const isComplete = isCompleteLayout(layout);
  const lookUpCatalog =
    isComplete || rows.some(row => row.fields.swatchHex !== null)
      ? null
      : await createCatalogLookup();
  const reviewedRows = await mapInTimeSlices(
    rows,
    row =>
      isComplete ? reviewCompleteRow(row, inventory) : reviewRow(row, inventory, lookUpCatalog),
    createStage(options, READING_FRACTION, 1),
  );
  return { rows: removeListedSuggestions(reviewedRows), problems };
}

/** Changes and deletes no existing bottle. Returns the number added. Aborting rolls back. */
export function importInventory(
  { repository }: ServiceContext,
  onProgress: ProgressListener,
  additions: ImportPlan['additions'],
  signal?: AbortSignal,
): Promise<number> {
  const bottles = [...additions.values()].map(candidate => candidate.fields);
  const batches = splitIntoChunks(bottles, ROWS_PER_BATCH);
  return repository.runTransaction(async store => {
    const results = await mapInTimeSlices(batches, batch => ensureBottles(store, batch), {
      onProgress,
      signal,
    });
    return sumBy(results, result => result.addedBottles.length);
  });
}
