import * as z from 'zod/mini';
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
