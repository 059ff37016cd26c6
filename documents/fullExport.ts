import { bottleSchema } from '../domain/bottle';
import { type BrushStep, brushStepSchema } from '../domain/brushStep';
import { checklistTickSchema } from '../domain/checklistTick';
import type { Entities, TableName } from '../domain/entities';
import { additiveSchema, ingredientSchema, layerSchema } from '../domain/layer';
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
export function createFullExport(tables: { [Name in TableName]: Entities[Name][] }): CsvExport[] {
  const { dropLabel } = tables.settings[0] ?? DEFAULT_SETTINGS;
  const { frozenRecipe, ...stepShape } = brushStepSchema.shape;
  const steps = tables.brushSteps.map(({ frozenRecipe, ...step }) => step);
  const caveatField = { caveat: ESTIMATE_CAVEAT };
  const layers = tables.layers.map(layer => ({ ...layer, ...caveatField }));
  return [
    createTableExport('bottles.csv', bottleSchema.shape, tables.bottles),
    createTableExport('schemes.csv', schemeSchema.shape, tables.schemes),
    createTableExport('layers.csv', { ...layerSchema.shape, ...caveatField }, layers),
    createTableExport('ingredients.csv', ingredientSchema.shape, tables.ingredients),
    createTableExport('additives.csv', additiveSchema.shape, tables.additives),
    createTableExport('projects.csv', projectSchema.shape, tables.projects),
    createTableExport('miniatures.csv', miniatureSchema.shape, tables.miniatures),
    createTableExport('brush-steps.csv', stepShape, steps),
    createFrozenRecipeExport(tables.brushSteps, dropLabel),
    createTableExport('photos.csv', photoSchema.shape, tables.photos),
    createTableExport('checklist-ticks.csv', checklistTickSchema.shape, tables.checklistTicks),
    createTableExport('settings.csv', settingsSchema.shape, tables.settings),
  ];
}
