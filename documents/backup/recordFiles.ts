import * as z from 'zod/mini';
import { bottleSchema } from '../../domain/bottle';
import { brushStepSchema } from '../../domain/brushStep';
import { checklistTickSchema } from '../../domain/checklistTick';
import { type Entities, TABLE_NAMES, type TableName } from '../../domain/entities';
import { additiveSchema, ingredientSchema, layerSchema } from '../../domain/layer';
import { miniatureSchema } from '../../domain/miniature';
import { photoSchema } from '../../domain/photo';
import { projectSchema } from '../../domain/project';
import { schemeSchema } from '../../domain/scheme';
import { settingsSchema } from '../../domain/settings';
import { parseJson } from './parseJson';

const ROW_SCHEMAS: { [Name in TableName]: z.ZodMiniType<Entities[Name]> } = {
  bottles: bottleSchema,
  schemes: schemeSchema,
  layers: layerSchema,
  ingredients: ingredientSchema,
  additives: additiveSchema,
  projects: projectSchema,
  miniatures: miniatureSchema,
  brushSteps: brushStepSchema,
  photos: photoSchema,
  checklistTicks: checklistTickSchema,
  settings: settingsSchema,
};

export function getRecordFileName(tableName: TableName, batchIndex: number): string {
  return `${tableName}-${batchIndex}.json`;
}

/** Returns undefined if `fileName` is not that of a record file. */
export function findTableName(fileName: string): TableName | undefined {
  const prefix = /^(\w+)-\d+\.json$/.exec(fileName)?.[1];
  return TABLE_NAMES.find(tableName => tableName === prefix);
}

export function parseRecordFile<Name extends TableName>(
  tableName: Name,
  text: string,
): Entities[Name][] {
  const rowSchema: z.ZodMiniType<Entities[Name]> = ROW_SCHEMAS[tableName];
  return parseJson(text, z.array(rowSchema), 'invalidRecords');
}
