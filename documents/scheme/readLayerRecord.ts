import type { Paint } from '../../domain/bottle';
import { haveEqualKeys } from '../../domain/imports/comparisonKey';
import {
  layerFieldsSchema,
  lossPercentSchema,
  partsSchema,
  targetDropsSchema,
} from '../../domain/layer';
import {
  type MixAdditive,
  type MixIngredient,
  type RecipeDraft,
  mapMixBottles,
} from '../../domain/recipe';
import { formatBottleName, formatMix, getMixLines } from '../../domain/recipeLines';
import { shortTextSchema } from '../../domain/validation';
import {
  type Cell,
  createCellError,
  readKeyword,
  readNumber,
  readOptionalNumber,
  readPaintLabel,
  readText,
} from '../csv/cellValues';
import { FINISH_KEYWORDS, LAYER_TYPE_KEYWORDS, PAINT_TYPE_KEYWORDS } from '../csv/keywords';
import { PAINT_COLUMN_NAMES, PAINT_HEADER } from '../csv/paintCells';
import type { MixColumnGroups } from '../csv/recipeCells';
import { removeTextMarker } from '../csv/textMarker';

export type CellGetter = (columnName: string) => Cell;

/** Narrows `getCell` to one group of numbered columns: "Name" becomes "Paint 2 name". */
function selectGroup(getCell: CellGetter, prefix: string): CellGetter {
  return columnName => getCell(`${prefix} ${columnName.toLowerCase()}`);
}

function hasPaint(getCell: CellGetter): boolean {
  return PAINT_HEADER.some(columnName => getCell(columnName).text !== '');
}

function readPaint(getCell: CellGetter): Paint {
  return {
    ...readPaintLabel(field => getCell(PAINT_COLUMN_NAMES[field])),
    paintType: readKeyword(getCell(PAINT_COLUMN_NAMES.paintType), PAINT_TYPE_KEYWORDS),
    finish: readKeyword(getCell(PAINT_COLUMN_NAMES.finish), FINISH_KEYWORDS),
  };
}

/** Returns null for a group of empty cells. */
function readIngredient(getCell: CellGetter): MixIngredient<Paint> | null {
  if (!hasPaint(getCell) && getCell('Parts').text === '') {
    return null;
  }
  return { bottle: readPaint(getCell), parts: readNumber(getCell('Parts'), partsSchema) };
}

/** Returns null for a group of empty cells. */
function readAdditive(getCell: CellGetter): MixAdditive<Paint> | null {
  const bottle = hasPaint(getCell) ? readPaint(getCell) : null;
  const label = readText(getCell('Label'), shortTextSchema);
  const parts = readOptionalNumber(getCell('Parts'), partsSchema);
  if (bottle || label) {
    return { bottle, label, parts };
  }
  if (parts !== null) {
    throw createCellError(getCell('Label'), 'Name the additive.');
  }
  return null;
}

function readLossPercent(cell: Cell): number | null {
  return readOptionalNumber({ ...cell, text: cell.text.replace(/\s?%$/, '') }, lossPercentSchema);
}

/** Whether only one of the Mix cell and the numbered columns has been edited. */
export function hasMixConflict(getCell: CellGetter, recipe: RecipeDraft<Paint>): boolean {
  const mix = mapMixBottles(recipe, paint => ({ ...paint, id: '' }));
  // The cell qualifies the names that were ambiguous in the sender's inventory.
  const removeQualifiers = (text: string) =>
    getMixLines(mix).reduce(
      (result, { name, bottle }) =>
        bottle
          ? result.split(formatBottleName({ ...bottle, isNameAmbiguous: true })).join(name)
          : result,
      text,
    );
  const cellText = removeTextMarker(getCell('Mix').text);
  return (
    cellText !== '' && !haveEqualKeys(removeQualifiers(cellText), removeQualifiers(formatMix(mix)))
  );
}

/** Ignores the computed columns: the mix, the estimate and the drop counts. */
export function readLayerRecord(getCell: CellGetter, groups: MixColumnGroups): RecipeDraft<Paint> {
  const { shape } = layerFieldsSchema;
  return {
    type: readKeyword(getCell('Type'), LAYER_TYPE_KEYWORDS),
    title: readText(getCell('Title'), shape.title),
    area: readText(getCell('Area'), shape.area),
    brush: readText(getCell('Brush'), shape.brush),
    technique: readText(getCell('Technique'), shape.technique),
    dilution: readText(getCell('Dilution'), shape.dilution),
    coats: readNumber(getCell('Coats'), shape.coats),
    targetDrops: readOptionalNumber(getCell('Target drops'), targetDropsSchema),
    lossPercent: readLossPercent(getCell('Loss percent')),
    ingredients: groups.paints.flatMap(
      prefix => readIngredient(selectGroup(getCell, prefix)) ?? [],
    ),
    additives: groups.additives.flatMap(prefix => readAdditive(selectGroup(getCell, prefix)) ?? []),
  };
}
