import { type Paint, getCoverage } from './bottle';
import { derivePaintTraits } from './catalog/paintTraits';

/** What a product is used for. Only a `color` is mixed by parts. */
type PaintKind =
  'color' | 'primer' | 'spray' | 'technical' | 'medium' | 'effectMedium' | 'varnish' | 'solvent';

/** The first pattern found in the name decides. Varnishes have trade names, so they are the rest. */
const COLORLESS_KINDS: readonly { kind: PaintKind; namePattern: RegExp }[] = [
  { kind: 'solvent', namePattern: /\b(cleaner|odou?rless|(enamel|lacquer) thinner)\b/i },
  { kind: 'effectMedium', namePattern: /\b(crackle|metal|metallic|pearl|textile) medium\b/i },
  {
    kind: 'medium',
    namePattern: /\b(medium|thinner|retarder|reducer|improver|additive|flat base)\b/i,
  },
];

const SPRAY_RANGE = /\bsprays?\b/i;

/** A medium, varnish or cleaner. Any swatch that it has says nothing about it. */
export function isColorless(paint: Paint): boolean {
  const { swatchHex, paintType } = paint;
  const isDeclaredColor = swatchHex !== null && paintType !== 'technical' && paintType !== 'other';
  return !isDeclaredColor && derivePaintTraits(paint).isAdditive;
}

export function getPaintKind(paint: Paint): PaintKind {
  if (isColorless(paint)) {
    return (
      COLORLESS_KINDS.find(({ namePattern }) => namePattern.test(paint.name))?.kind ?? 'varnish'
    );
  }
  if (paint.paintType === 'primer' || paint.paintType === 'technical') {
    return paint.paintType;
  }
  return SPRAY_RANGE.test(paint.range) ? 'spray' : 'color';
}

/** The paints of the same kind as `original` that also cover as it does. */
export function filterComparablePaints<Item extends Paint>(
  original: Paint,
  paints: readonly Item[],
): Item[] {
  const kind = getPaintKind(original);
  const coverage = isColorless(original) ? null : getCoverage(original);
  return paints.filter(
    paint => (coverage === null || getCoverage(paint) === coverage) && getPaintKind(paint) === kind,
  );
}

/** What `filterComparablePaints` keeps, in words: "metallic paints", "varnishes". */
export function describeComparablePaints(original: Paint): string {
  const coverage = getCoverage(original);
  const labelsByKind: Record<PaintKind, string> = {
    color: `${coverage} paints`,
    primer: `${coverage} primers`,
    spray: `${coverage} sprays`,
    technical: 'technical paints',
    medium: 'mediums or thinners',
    effectMedium: 'effect mediums',
    varnish: 'varnishes',
    solvent: 'cleaners or solvents',
  };
  return labelsByKind[getPaintKind(original)];
}
