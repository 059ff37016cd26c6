import { type Bottle, type BottleFields, type Paint, getPaintKey } from '../bottle';
import { normalizeBrandName } from '../catalog/brands';
import type { CatalogResult } from './catalogLookup';
import type { ImportRow } from './importRow';
import type { BottleIndex } from './bottleIndex';

/** One way to import a row. */
export interface ImportCandidate {
  line: number;
  fields: BottleFields;
  paintKey: string;
  /** The inventory's bottle of this paint, if it has one. */
  existingBottle: Bottle | null;
}

export interface ReviewedRow {
  /** The row as written, with the catalog's data if it names exactly one color. */
  original: ImportCandidate;
  suggestions: ImportCandidate[];
}

/** For a file that describes its bottles fully, such as the app's own export. */
export function reviewCompleteRow(
  { line, fields }: ImportRow,
  inventory: BottleIndex,
): ReviewedRow {
  const existingBottle = inventory.findByPaintKey(fields) ?? null;
  return {
    original: { line, fields, paintKey: getPaintKey(fields), existingBottle },
    suggestions: [],
  };
}

function applyCatalogPaint({ fields, statedTraits }: ImportRow, paint: Paint): BottleFields {
  return {
    ...fields,
    brand: paint.brand,
    name: paint.name,
    range: paint.range,
    swatchHex: paint.swatchHex,
    paintType: statedTraits.paintType ?? paint.paintType,
    finish: statedTraits.finish ?? paint.finish,
  };
}

/** `lookUpCatalog` is null for a file that has swatches of its own. */
export function reviewRow(
  row: ImportRow,
  inventory: BottleIndex,
  lookUpCatalog: ((paint: Paint) => CatalogResult) | null,
): ReviewedRow {
  const createCandidate = (fields: BottleFields): ImportCandidate => ({
    line: row.line,
    fields,
    paintKey: getPaintKey(fields),
    existingBottle:
      inventory.findByPaintKey(fields) ?? inventory.listCompatibleBottles(fields)[0] ?? null,
  });

  const original = createCandidate({ ...row.fields, brand: normalizeBrandName(row.fields.brand) });
  if (original.existingBottle || !lookUpCatalog) {
    return { original, suggestions: [] };
  }
  const { paint, suggestions } = lookUpCatalog(original.fields);
  return {
    original: paint ? createCandidate(applyCatalogPaint(row, paint)) : original,
    suggestions: suggestions.map(suggestion => createCandidate(applyCatalogPaint(row, suggestion))),
  };
}

/** A file that lists both "Game Ink, Black" and "Game Color, Black" means two different paints. */
export function removeListedSuggestions(rows: readonly ReviewedRow[]): ReviewedRow[] {
  const listedKeys = new Set(rows.map(row => row.original.paintKey));
  return rows.map(({ original, suggestions }) => ({
    original,
    suggestions: suggestions.filter(suggestion => !listedKeys.has(suggestion.paintKey)),
  }));
}
