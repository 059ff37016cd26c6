import type { Finish, Paint } from '../bottle';
import { foldText } from '../text';
import { ADDITIVE_RULES, METALLIC_RULES, PAINT_TYPE_RULES, type TraitRule } from './traitRules';

type PaintLabel = Pick<Paint, 'brand' | 'range' | 'name'>;

interface PaintTraits extends Pick<Paint, 'paintType' | 'finish'> {
  /** A medium, thinner or varnish, which has no color of its own. */
  isAdditive: boolean;
}

/** As in "Gun Metal -88-". */
const TRAILING_NUMBER = / -\d+-$/;

function isRuleMet(rule: TraitRule, { brand, range, name }: PaintLabel): boolean {
  return (
    (rule.brand?.test(brand) ?? true) &&
    (rule.range?.test(range) ?? true) &&
    (rule.name?.test(name) ?? true) &&
    !rule.exceptName?.test(name)
  );
}

function deriveSheen({ range, name }: PaintLabel): Finish {
  const text = `${range} ${name}`;
  if (/\b(satin|semi.gloss|semi.matt|color silk)\b/.test(text)) {
    return 'satin';
  }
  return /\b(gloss|ardcoat)\b|^shiny/.test(text) ? 'gloss' : 'matte';
}

/** Infers what a paint is from its label. `brand` must come from `normalizeBrandName`. */
export function derivePaintTraits({ brand, range, name }: PaintLabel): PaintTraits {
  const label = {
    brand: foldText(brand),
    range: foldText(range),
    name: foldText(name).replace(TRAILING_NUMBER, ''),
  };
  const isMet = (rule: TraitRule) => isRuleMet(rule, label);

  if (ADDITIVE_RULES.some(isMet)) {
    return { paintType: 'technical', finish: deriveSheen(label), isAdditive: true };
  }
  const isMetallic = METALLIC_RULES.some(isMet);
  return {
    paintType: PAINT_TYPE_RULES.find(isMet)?.paintType ?? (isMetallic ? 'metallic' : 'acrylic'),
    finish: isMetallic ? 'metallic' : deriveSheen(label),
    isAdditive: false,
  };
}
