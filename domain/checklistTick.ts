import * as z from 'zod/mini';
import { idSchema } from './validation';

export const checklistTickSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  handbookItemId: idSchema,
  /** Stable within its article, so reordering an article's checks moves no tick. */
  checkKey: idSchema,
  done: z.boolean(),
});

export type ChecklistTick = z.output<typeof checklistTickSchema>;
