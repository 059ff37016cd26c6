import type { LayerType } from './layer';

/** Additives that need no bottle. `parts` is null for a material that is not measured. */
export const COMMON_ADDITIVES = [
  { name: 'Water', parts: 1 },
  { name: 'Medium', parts: 1 },
  { name: 'PVA glue', parts: null },
  { name: 'Sand', parts: null },
  { name: 'Static grass', parts: null },
  { name: 'Tufts', parts: null },
];

const BASING_MATERIAL = /\b(pva|glue|sand|gravel|stones?|grass|tufts?|flock)\b/i;

/** Returns null if `label` implies no type, as for water or medium. */
export function guessLayerTypeFromLabel(label: string): LayerType | null {
  if (/varnish/i.test(label)) {
    return 'varnish';
  }
  return BASING_MATERIAL.test(label) ? 'basing' : null;
}
