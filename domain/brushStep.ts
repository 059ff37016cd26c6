import * as z from 'zod/mini';
import { createId } from './ids';
import { MAX_MODEL_COUNT } from './miniature';
import { recipeSchema } from './recipe';
import {
  createIntegerSchema,
  idSchema,
  lineSchema,
  positionSchema,
  timestampSchema,
} from './validation';

/**
 * A step is one of:
 * - typed: it has `text`, and neither a layer nor a recipe;
 * - linked: it has a `layerId` and shows that layer's current recipe;
 * - frozen: it has a `frozenRecipe`, and keeps its `layerId` for as long as that layer exists.
 */
export const brushStepSchema = z.object({
  id: idSchema,
  miniatureId: idSchema,
  layerId: z.nullable(idSchema),
  position: positionSchema,
  text: lineSchema,
  done: z.boolean(),
  modelsDone: createIntegerSchema(0, MAX_MODEL_COUNT),
  doneAt: z.nullable(timestampSchema),
  frozenRecipe: z.nullable(recipeSchema),
  frozenAt: z.nullable(timestampSchema),
});

export type BrushStep = z.output<typeof brushStepSchema>;

export function createBrushStep(
  fields: Pick<BrushStep, 'miniatureId' | 'layerId' | 'position' | 'text'>,
): BrushStep {
  return {
    id: createId(),
    done: false,
    modelsDone: 0,
    doneAt: null,
    frozenRecipe: null,
    frozenAt: null,
    ...fields,
  };
}

export function isLinkedStep(step: BrushStep): boolean {
  return step.layerId !== null && step.frozenRecipe === null;
}
