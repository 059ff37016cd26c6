import type { Recipe } from '../domain/recipe';
import type { SchemeFields } from '../domain/scheme';
import type { CsvExport } from './csv/csvExport';
import { getMixColumnGroups, getRecipeCells, getRecipeHeader } from './csv/recipeCells';
import { createFileName } from './fileName';

/** The ordered-layer CSV: one row for each of `layers`. */
export function createSchemeExport(
  scheme: SchemeFields,
  layers: readonly Recipe[],
  dropLabel: string,
): CsvExport {
  const groups = getMixColumnGroups(layers);
  return {
    fileName: createFileName(scheme.name, 'layers.csv'),
    // A required column comes last, so that the importer can tell when a row has been truncated.
    header: ['Position', ...getRecipeHeader(groups), 'Scheme description', 'Scheme'],
    rowBuilders: layers.map((layer, index) => () => [
      index + 1,
      ...getRecipeCells(layer, groups, dropLabel),
      index === 0 ? scheme.description : null,
      scheme.name,
    ]),
  };
}
