import type { Bottle } from '../../../domain/bottle';
import { createId } from '../../../domain/ids';
import { partsSchema } from '../../../domain/layer';
import { parseDecimal } from '../../../domain/numbers';
import type { Mix, MixAdditive } from '../../../domain/recipe';
import { getInputError } from '../../../domain/validation';

/** A paint or an additive while it is edited, with its parts as typed. */
export interface MixRow {
  key: string;
  bottle: Bottle | null;
  label: string;
  partsText: string;
  isAdditive: boolean;
}

export function createMixRow(
  { bottle = null, label = '', parts = null }: Partial<MixAdditive<Bottle>>,
  isAdditive: boolean,
): MixRow {
  return { key: createId(), bottle, label, partsText: String(parts ?? ''), isAdditive };
}

export function toMixRows(mix: Mix<Bottle>): MixRow[] {
  return [
    ...mix.ingredients.map(row => createMixRow(row, false)),
    ...mix.additives.map(row => createMixRow(row, true)),
  ];
}

function isUnmeasured(row: MixRow): boolean {
  return row.isAdditive && row.partsText.trim() === '';
}

/** Parts that are not a number become NaN, which the estimate ignores. */
export function toMix(rows: readonly MixRow[]): Mix<Bottle> {
  return {
    ingredients: rows.flatMap(({ bottle, partsText, isAdditive }) =>
      bottle && !isAdditive ? [{ bottle, parts: parseDecimal(partsText) }] : [],
    ),
    additives: rows
      .filter(row => row.isAdditive)
      .map(row => ({
        bottle: row.bottle,
        label: row.label,
        parts: isUnmeasured(row) ? null : parseDecimal(row.partsText),
      })),
  };
}

export function getRowName(row: MixRow): string {
  return row.bottle?.name ?? row.label;
}

export function getPartsError(row: MixRow): string | undefined {
  return isUnmeasured(row) ? undefined : getInputError(partsSchema, row.partsText);
}
