import type { Recipe } from '../domain/recipe';
import type { SchemeFields } from '../domain/scheme';
import type { CsvExport } from './csv/csvExport';
import {
  type MixColumnGroups,
  getMixColumnGroups,
  getRecipeCells,
  getRecipeHeader,
} from './csv/recipeCells';
import { createFileName } from './fileName';

export function getSchemeHeader(groups: MixColumnGroups): string[] {
  return ['Position', ...getRecipeHeader(groups), 'Scheme description', 'Scheme'];
}

/** The ordered-layer CSV: one row for each of `layers`. */
export function createSchemeExport(
  scheme: SchemeFields,
  layers: readonly Recipe[],
  dropLabel: string,
): CsvExport {
  const groups = getMixColumnGroups(layers);
  return {
    fileName: createFileName(scheme.name, 'layers.csv'),
    header: getSchemeHeader(groups),
    rowBuilders: layers.map((layer, index) => () => [
      index + 1,
      ...getRecipeCells(layer, groups, dropLabel),
      index === 0 ? scheme.description : null,
      scheme.name,
    ]),
  };
}
