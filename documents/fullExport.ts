import { bottleSchema } from '../domain/bottle';
import { type BrushStep, brushStepSchema } from '../domain/brushStep';
import { checklistTickSchema } from '../domain/checklistTick';
import { additiveSchema, ingredientSchema, layerSchema } from '../domain/layer';
import type { Library } from '../domain/library';
import { miniatureSchema } from '../domain/miniature';
import { ESTIMATE_CAVEAT } from '../domain/mixing';
import { photoSchema } from '../domain/photo';
import { projectSchema } from '../domain/project';
import { schemeSchema } from '../domain/scheme';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import type { CsvExport } from './csv/csvExport';
import type { CsvCell } from './csv/formatCsv';
import { getMixColumnGroups, getRecipeCells, getRecipeHeader } from './csv/recipeCells';

/** One column for each field of `shape`, with the id first. */
function createTableExport(
  fileName: string,
  shape: object,
  rows: readonly Record<string, CsvCell>[],
): CsvExport {
  const header = [...new Set(['id', ...Object.keys(shape)])];
  return { fileName, header, rowBuilders: rows.map(row => () => header.map(field => row[field])) };
}

function createFrozenRecipeExport(steps: readonly BrushStep[], dropLabel: string): CsvExport {
  const frozenSteps = steps.flatMap(({ id, miniatureId, frozenRecipe }) =>
    frozenRecipe ? [{ id, miniatureId, frozenRecipe }] : [],
  );
  const groups = getMixColumnGroups(frozenSteps.map(step => step.frozenRecipe));
  return {
    fileName: 'frozen-recipes.csv',
    header: ['Brush step id', 'Miniature id', ...getRecipeHeader(groups)],
    rowBuilders: frozenSteps.map(step => () => [
      step.id,
      step.miniatureId,
      ...getRecipeCells(step.frozenRecipe, groups, dropLabel),
    ]),
  };
}

/** One file for each table, and one for the recipes that brush steps have frozen. */
export function createFullExport(library: Library): CsvExport[] {
  const { dropLabel } = library.settings[0] ?? DEFAULT_SETTINGS;
  const { frozenRecipe, ...stepShape } = brushStepSchema.shape;
  const steps = library.brushSteps.map(({ frozenRecipe, ...step }) => step);
  const caveatField = { caveat: ESTIMATE_CAVEAT };
  const layers = library.layers.map(layer => ({ ...layer, ...caveatField }));
  return [
    createTableExport('bottles.csv', bottleSchema.shape, library.bottles),
    createTableExport('schemes.csv', schemeSchema.shape, library.schemes),
    createTableExport('layers.csv', { ...layerSchema.shape, ...caveatField }, layers),
    createTableExport('ingredients.csv', ingredientSchema.shape, library.ingredients),
    createTableExport('additives.csv', additiveSchema.shape, library.additives),
    createTableExport('projects.csv', projectSchema.shape, library.projects),
    createTableExport('miniatures.csv', miniatureSchema.shape, library.miniatures),
    createTableExport('brush-steps.csv', stepShape, steps),
    createFrozenRecipeExport(library.brushSteps, dropLabel),
    createTableExport('photos.csv', photoSchema.shape, library.photos),
    createTableExport('checklist-ticks.csv', checklistTickSchema.shape, library.checklistTicks),
    createTableExport('settings.csv', settingsSchema.shape, library.settings),
  ];
}
