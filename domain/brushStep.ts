import * as z from 'zod/mini';
import { createId } from './ids';
import { getLayerTitle } from './layer';
import { MAX_MODEL_COUNT } from './miniature';
import { type LayerRecipe, type Recipe, recipeSchema } from './recipe';
import {
  MAX_LINE_LENGTH,
  createIntegerSchema,
  createRequiredTextSchema,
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

export const stepTextSchema = createRequiredTextSchema(MAX_LINE_LENGTH, 'Describe the step.');

export type BrushStep = z.output<typeof brushStepSchema>;

export interface StepDetail extends BrushStep {
  /** The frozen recipe, or else that of `currentLayer`. Null for a typed step. */
  recipe: Recipe | null;
  /** The step's layer as it is today. Null unless it is in the miniature's present scheme. */
  currentLayer: LayerRecipe | null;
}

/** The part of a step that is needed to name it. */
export interface StepHeading extends Pick<BrushStep, 'id' | 'text'> {
  recipe: Pick<Recipe, 'title' | 'type' | 'area'> | null;
}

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

export function isFrozenStep(step: BrushStep): boolean {
  return step.frozenRecipe !== null;
}

export function isTypedStep(step: BrushStep): boolean {
  return step.text !== '';
}

export function createStepDetail(step: BrushStep, currentLayer: LayerRecipe | null): StepDetail {
  return { ...step, currentLayer, recipe: step.frozenRecipe ?? currentLayer };
}

export function getStepTitle({ text, recipe }: StepHeading): string {
  return recipe ? getLayerTitle(recipe) : text;
}
