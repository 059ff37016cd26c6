import type { CsvExport } from '../../documents/csv/csvExport';
import { formatCsv, formatCsvLine } from '../../documents/csv/formatCsv';
import { createFullExport } from '../../documents/fullExport';
import { createInventoryExport } from '../../documents/inventoryExport';
import { createSchemeExport } from '../../documents/schemeExport';
import { sumBy } from '../../domain/collections';
import { SETTINGS_ID } from '../../domain/settings';
import { mapInTimeSlices } from '../../domain/timeSlicing';
import type { Platform, ProgressListener } from '../../platform/ports';
import type { ServiceContext } from '../context';
import { readLibrary } from '../library';
import { readLayerRecipes } from '../schemes/layerRecipes';
import { shareTextFiles } from './shareFiles';

async function shareCsvExports(
  platform: Platform,
  csvExports: CsvExport[],
  onProgress?: ProgressListener,
): Promise<void> {
  const totalRowCount = sumBy(csvExports, ({ rowBuilders }) => rowBuilders.length);
  const textFiles = [];
  let formattedRowCount = 0;
  for (const { fileName, header, rowBuilders } of csvExports) {
    const lines = await mapInTimeSlices(rowBuilders, buildRow => formatCsvLine(buildRow()), {
      onProgress: fraction =>
        onProgress?.((formattedRowCount + fraction * rowBuilders.length) / totalRowCount),
    });
    formattedRowCount += lines.length;
    textFiles.push({ fileName, text: formatCsv(header, []) + lines.join('') });
  }
  await shareTextFiles(platform, textFiles, 'text/csv');
}

export async function exportInventory(
  { repository, platform }: ServiceContext,
  onProgress?: ProgressListener,
): Promise<void> {
  const bottles = await repository.runQuery(store => store.bottles.findMany());
  await shareCsvExports(platform, [createInventoryExport(bottles)], onProgress);
}

export async function exportLayers(
  { repository, platform }: ServiceContext,
  schemeId: string,
): Promise<void> {
  const { scheme, layers, settings } = await repository.runQuery(async store => ({
    scheme: await store.schemes.getById(schemeId),
    layers: await readLayerRecipes(store, { schemeId }),
    settings: await store.settings.getById(SETTINGS_ID),
  }));
  await shareCsvExports(platform, [createSchemeExport(scheme, layers, settings.dropLabel)]);
}

export async function exportAllData(
  { repository, platform }: ServiceContext,
  onProgress?: ProgressListener,
): Promise<void> {
  const library = await repository.runQuery(store => readLibrary(store));
  await shareCsvExports(platform, createFullExport(library), onProgress);
}
