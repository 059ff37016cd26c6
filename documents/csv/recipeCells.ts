import { ESTIMATE_CAVEAT } from '../../domain/mixing';
import type { Recipe } from '../../domain/recipe';
import { type RecipeLine, formatMix, getRecipeLines } from '../../domain/recipeLines';
import { formatEnumLabel } from '../../domain/text';
import type { CsvCell } from './formatCsv';
import { PAINT_HEADER, getPaintCells } from './paintCells';

/** The header prefix of each group of numbered columns: "Paint 1", "Additive 1". */
export interface MixColumnGroups {
  paints: string[];
  additives: string[];
}

const LAYER_HEADER = [
  'Type',
  'Title',
  'Area',
  'Mix',
  'Estimate',
  'Caveat',
  'Coats',
  'Brush',
  'Technique',
  'Dilution',
  'Target drops',
  'Loss percent',
  'Total drops',
  'Drop label',
];
const PAINT_SUFFIXES = [...PAINT_HEADER.map(name => name.toLowerCase()), 'parts', 'drops'];
const ADDITIVE_SUFFIXES = ['label', ...PAINT_SUFFIXES];

export function createMixColumnGroups(paintCount: number, additiveCount: number): MixColumnGroups {
  const createPrefixes = (noun: string, length: number) =>
    Array.from({ length }, (_, index) => `${noun} ${index + 1}`);
  return {
    paints: createPrefixes('Paint', Math.max(1, paintCount)),
    additives: createPrefixes('Additive', additiveCount),
  };
}

/** Enough groups for the largest of `recipes`. */
export function getMixColumnGroups(recipes: readonly Recipe[]): MixColumnGroups {
  const getMaxCount = (field: 'ingredients' | 'additives') =>
    recipes.reduce((maxCount, recipe) => Math.max(maxCount, recipe[field].length), 0);
  return createMixColumnGroups(getMaxCount('ingredients'), getMaxCount('additives'));
}

export function getRecipeHeader({ paints, additives }: MixColumnGroups): string[] {
  return [
    ...LAYER_HEADER,
    ...paints.flatMap(prefix => PAINT_SUFFIXES.map(suffix => `${prefix} ${suffix}`)),
    ...additives.flatMap(prefix => ADDITIVE_SUFFIXES.map(suffix => `${prefix} ${suffix}`)),
  ];
}

function getLineCells(line: RecipeLine | undefined): CsvCell[] {
  return [...getPaintCells(line?.bottle), line?.parts, line?.drops];
}

/** In the order of `getRecipeHeader`. */
export function getRecipeCells(
  recipe: Recipe,
  { paints, additives }: MixColumnGroups,
  dropLabel: string,
): CsvCell[] {
  const lines = getRecipeLines(recipe);
  const paintLines = lines.filter(line => !line.isAdditive);
  const additiveLines = lines.filter(line => line.isAdditive);
  return [
    formatEnumLabel(recipe.type),
    recipe.title,
    recipe.area,
    formatMix(recipe),
    recipe.predictedHex,
    ESTIMATE_CAVEAT,
    recipe.coats,
    recipe.brush,
    recipe.technique,
    recipe.dilution,
    recipe.targetDrops,
    recipe.lossPercent,
    recipe.scaledTotalDrops,
    recipe.scaledTotalDrops === null ? null : dropLabel,
    ...paints.flatMap((_, index) => getLineCells(paintLines[index])),
    ...additives.flatMap((_, index) => [
      recipe.additives[index]?.label,
      ...getLineCells(additiveLines[index]),
    ]),
  ];
}
