import * as z from 'zod/mini';
import { formatCount, formatEnumLabel, joinDetails } from './text';
import {
  createIntegerSchema,
  idSchema,
  nameSchema,
  nullableLineSchema,
  timestampsShape,
} from './validation';

export const MINIATURE_KINDS = ['miniature', 'unit'] as const;
export const MINIATURE_STATUSES = [
  'unprimed',
  'primed',
  'painting',
  'basing',
  'varnished',
  'done',
] as const;

export type MiniatureKind = (typeof MINIATURE_KINDS)[number];
export type MiniatureStatus = (typeof MINIATURE_STATUSES)[number];

export const MAX_MODEL_COUNT = 999;
const DEFAULT_UNIT_MODEL_COUNT = 5;

export const miniatureFieldsSchema = z.object({
  projectId: idSchema,
  name: nameSchema,
  kind: z.enum(MINIATURE_KINDS),
  modelCount: createIntegerSchema(1, MAX_MODEL_COUNT),
  status: z.enum(MINIATURE_STATUSES),
  nextAction: nullableLineSchema,
});

export const miniatureSchema = z.extend(miniatureFieldsSchema, {
  id: idSchema,
  schemeId: z.nullable(idSchema),
  /** The step at which desk mode resumes. Null means the first step that is not done. */
  deskStepId: z.nullable(idSchema),
  ...timestampsShape,
});

export type MiniatureFields = z.output<typeof miniatureFieldsSchema>;
export type Miniature = z.output<typeof miniatureSchema>;

export interface MiniatureProgress {
  stepCount: number;
  doneStepCount: number;
}

/** "Unit · 10 models". */
export function formatMiniatureKind({
  kind,
  modelCount,
}: Pick<Miniature, 'kind' | 'modelCount'>): string {
  return joinDetails(formatEnumLabel(kind), formatCount(modelCount, 'model'));
}

export function hasStepsToPaint(status: MiniatureStatus, progress: MiniatureProgress): boolean {
  return status !== 'done' && progress.doneStepCount < progress.stepCount;
}

export function createMiniatureFields(projectId: string, kind: MiniatureKind): MiniatureFields {
  const modelCount = kind === 'unit' ? DEFAULT_UNIT_MODEL_COUNT : 1;
  return { projectId, name: '', kind, modelCount, status: 'unprimed', nextAction: null };
}
