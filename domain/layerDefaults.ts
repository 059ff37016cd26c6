import type { Paint } from './bottle';
import type { LayerFields, LayerType } from './layer';
import { isColorless } from './paintKind';
import { EMPTY_RECIPE_DRAFT, type RecipeDraft } from './recipe';
import { foldText } from './text';

const COVERING_TYPES: readonly LayerType[] = ['basecoat', 'layer', 'highlight'];

function getTypeFromPaint({ name, range, paintType }: Paint, area: string): LayerType | null {
  if (paintType === 'primer') {
    return 'primer';
  }
  if (/varnish|ardcoat/i.test(`${range} ${name}`)) {
    return 'varnish';
  }
  if (/\bglaze\b/i.test(`${range} ${name}`)) {
    return 'glaze';
  }
  if (paintType === 'wash' || paintType === 'ink') {
    return 'wash';
  }
  if (/\bdry\b/i.test(range)) {
    return 'drybrush';
  }
  return paintType === 'technical' && /\bbas(es?|ing)\b/i.test(area) ? 'basing' : null;
}

/** Guesses from the paint, and otherwise from how many covering layers the area already has. */
export function guessLayerType(
  paint: Paint | null,
  area: string,
  previousLayers: readonly Pick<LayerFields, 'type' | 'area'>[],
): LayerType {
  const typeFromPaint = paint && getTypeFromPaint(paint, area);
  if (typeFromPaint) {
    return typeFromPaint;
  }
  const coveringCount = previousLayers.filter(
    layer => COVERING_TYPES.includes(layer.type) && foldText(layer.area) === foldText(area),
  ).length;
  if (paint?.paintType === 'contrast' && coveringCount > 0) {
    return 'glaze';
  }
  return COVERING_TYPES[coveringCount] ?? 'highlight';
}

/** A layer of one bottle. A medium or varnish becomes an additive, since it has no color. */
export function createSinglePaintRecipe<Source extends Paint>(
  bottle: Source,
  area: string,
  previousLayers: readonly Pick<LayerFields, 'type' | 'area'>[],
): RecipeDraft<Source> {
  const rows = isColorless(bottle)
    ? { additives: [{ bottle, label: '', parts: 1 }] }
    : { ingredients: [{ bottle, parts: 1 }] };
  return {
    ...EMPTY_RECIPE_DRAFT,
    ...rows,
    area,
    type: guessLayerType(bottle, area, previousLayers),
  };
}
