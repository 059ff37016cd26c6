import * as z from 'zod/mini';
import { UserFacingError } from './errors';
import { formatCount } from './text';
import { MAX_NAME_LENGTH, idSchema, nameSchema, notesSchema, timestampsShape } from './validation';

export const MAX_LAYER_COUNT = 200;

export const schemeFieldsSchema = z.object({ name: nameSchema, description: notesSchema });
export const schemeSchema = z.extend(schemeFieldsSchema, { id: idSchema, ...timestampsShape });

export type SchemeFields = z.output<typeof schemeFieldsSchema>;
export type Scheme = z.output<typeof schemeSchema>;

export interface SchemeSummary extends Pick<Scheme, 'id' | 'name'> {
  /** Each layer's estimate, in order. */
  predictedHexes: (string | null)[];
  miniatureCount: number;
}

export function validateLayerCount(layerCount: number): void {
  if (layerCount > MAX_LAYER_COUNT) {
    throw new UserFacingError(`A scheme holds at most ${MAX_LAYER_COUNT} layers.`);
  }
}

/** Appends " (suffix)", truncating `name` so that the result is still a valid name. */
export function appendNameSuffix(name: string, suffix: string): string {
  const ending = ` (${suffix})`;
  return [...name].slice(0, MAX_NAME_LENGTH - ending.length).join('') + ending;
}

export function formatSchemeUsage(miniatureCount: number): string | null {
  return miniatureCount > 0 ? `used by ${formatCount(miniatureCount, 'miniature')}` : null;
}
