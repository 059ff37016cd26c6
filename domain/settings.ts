import * as z from 'zod/mini';
import { lossPercentSchema } from './layer';
import { createRequiredTextSchema, idSchema, timestampSchema } from './validation';

/** The settings table has exactly this row. */
export const SETTINGS_ID = 'settings';

const MAX_DROP_LABEL_LENGTH = 24;

export const settingsSchema = z.object({
  id: z.literal(SETTINGS_ID),
  defaultLossPercent: lossPercentSchema,
  dropLabel: createRequiredTextSchema(MAX_DROP_LABEL_LENGTH, 'Enter a label, such as drops.'),
  /** The project whose ticks the Handbook shows. */
  handbookProjectId: z.nullable(idSchema),
  lastBackupAt: z.nullable(timestampSchema),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  defaultLossPercent: 10,
  dropLabel: 'drops',
  handbookProjectId: null,
  lastBackupAt: null,
};
