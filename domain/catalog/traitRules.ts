import type { PaintType } from '../bottle';

/** Applies when each of its patterns is found in the folded field of the same name. */
export interface TraitRule {
  brand?: RegExp;
  range?: RegExp;
  name?: RegExp;
  exceptName?: RegExp;
}

export const ADDITIVE_RULES: readonly TraitRule[] = [
  { name: /\b(thinner|varnish|retarder|sealer|cleaner|reducer|improver|additive)\b/ },
  // In "Cadmium Red Medium" the last word is a tone.
  { name: /\bmedium$/, exceptName: /\b(red|orange|yellow|green|blue|violet|gr[ae]y) medium$/ },
  { name: /^((flat|gloss|semi.gloss|pearl) )?clear( acryl| base)?$/ },
  { name: /^('?ardcoat|stormshield|flat base)$/ },
];

export const METALLIC_RULES: readonly TraitRule[] = [
  { range: /\b(metal|metallics?|liquid gold|pearl|glitter)\b/ },
  { name: /\b(metallic|iridescent|mica|glitter|gun ?metal|adamanti(ne|um))\b/ },
  { name: /^pearl | pearl$/, exceptName: /gr[ae]y|toner/ },
  // A metal as the last word is a material. Earlier it is a hue, as in "Steel Legion Drab".
  {
    name: /\b(gold|silver|steel|brass|bronze|copper|iron|tin|metal)( leaf| barrel)?( light| shade)?$/,
    exceptName: /\bnmm\b|(green|azo|amber|chestnut|palomino) gold|wrought iron/,
  },
  { name: /\b(alloy|alumini?um|chainmail|chrome|mithril|pewter|platinum)$/ },
  { name: /^(leadbelcher|ironbreaker|iron warriors|retributor armou?r|screaming bell)$/ },
  { name: /^(brass scorpion|golden griffon|necron compound|sigmarite|tin bitz)$/ },
  { name: /^(aluminium chipping|bluish titanium|boiler black|brass balls|skeleton key)$/ },
  { brand: /^army painter$/, name: /^(azure magic|cursed blade|elven armou?r|fairy dust)$/ },
  {
    brand: /^army painter$/,
    name: /^(gemstone|night scales|royal purple|silver dragon|zephyr pink)$/,
  },
];

/** The first rule that applies decides. Glazes and clear colors count as inks: all are transparent. */
export const PAINT_TYPE_RULES: readonly (TraitRule & { paintType: PaintType })[] = [
  { paintType: 'contrast', range: /\b(contrast|speed ?paints?|instant|xpress)\b/ },

  { paintType: 'wash', range: /\b(shades?|quickshade|wash|washes)\b/ },
  { paintType: 'wash', name: /\b(wash|shader|nuln oil|(earth|flesh|camo|green)shade)\b/ },
  { paintType: 'wash', name: /^(strong|soft|dark|light|red|green|blue|purple) tone$/ },

  { paintType: 'ink', range: /\b(inks?|inktensity|glaze|glazing|transparent)\b/ },
  { paintType: 'ink', name: /^transparent |\b(ink|glaze|clear)$/, exceptName: /^honey glaze$/ },
  { paintType: 'ink', brand: /^(ak interactive|humbrol|revell|tamiya)$/, name: /^clear \w+$/ },
  { paintType: 'ink', brand: /^(tamiya|vallejo)$/, name: /^smoke$/ },
  { paintType: 'ink', brand: /^ammo by mig$/, name: /^crystal / },
  { paintType: 'ink', range: /^premium airbrush/, name: /^candy / },
  {
    paintType: 'ink',
    range: /^game color$/,
    name: /^(black green|blue|brown|green|red|sepia|violet|yellow)$/,
  },

  { paintType: 'primer', range: /\b(primers?|undercoat)\b/ },
  { paintType: 'primer', brand: /^citadel$/, range: /^spray$/ },
  // "Track Primer" and "German Grey-green Primer" are the colors of a real vehicle's primer.
  { paintType: 'primer', name: /\bprimer$/, exceptName: /german|track/ },

  { paintType: 'technical', range: /\b(technical|texture|effects|soil works|brushscape)\b/ },
  { paintType: 'technical', range: /^pigments?$/ },
  {
    paintType: 'technical',
    name: /^((glistening|fresh) blood|disgusting slime|dry rust|wet mud)$/,
  },
];
