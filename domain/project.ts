import * as z from 'zod/mini';
import { formatCount, joinDetails } from './text';
import {
  idSchema,
  nameSchema,
  notesSchema,
  nullableLineSchema,
  timestampsShape,
} from './validation';

export const PROJECT_STATUSES = ['planning', 'in_progress', 'paused', 'done'] as const;

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const projectFieldsSchema = z.object({
  name: nameSchema,
  status: z.enum(PROJECT_STATUSES),
  notes: notesSchema,
  nextAction: nullableLineSchema,
});

export const projectSchema = z.extend(projectFieldsSchema, {
  id: idSchema,
  coverPhotoId: z.nullable(idSchema),
  ...timestampsShape,
});

export type ProjectFields = z.output<typeof projectFieldsSchema>;
export type Project = z.output<typeof projectSchema>;

export interface ProjectProgress {
  /** Entries of the kind `miniature`, so not counting units. */
  miniatureCount: number;
  unitCount: number;
  modelCount: number;
  /** The models of every miniature and unit whose status is done. */
  doneModelCount: number;
}

/** "3 miniatures · 2 units · 9 of 23 models done". */
export function formatProjectProgress(progress: ProjectProgress): string {
  const { miniatureCount, unitCount, modelCount, doneModelCount } = progress;
  if (modelCount === 0) {
    return 'No miniatures yet';
  }
  return joinDetails(
    miniatureCount > 0 && formatCount(miniatureCount, 'miniature'),
    unitCount > 0 && formatCount(unitCount, 'unit'),
    `${doneModelCount} of ${formatCount(modelCount, 'model')} done`,
  );
}
