import { BOTTLE_STATUSES, type BottleFields, MAX_QUANTITY } from '../bottle';
import { MAX_NOTES_LENGTH } from '../validation';
import { areInConflict } from './comparisonKey';
import type { ImportProblem } from './importRow';
import type { ImportCandidate, ReviewedRow } from './rowReview';

export interface InventoryReview {
  rows: ReviewedRow[];
  problems: ImportProblem[];
}

/** The candidates that the painter has picked, by line. */
export type ImportChoices = ReadonlyMap<number, ImportCandidate>;

export interface ImportPlan {
  /** By paint key. */
  additions: Map<string, ImportCandidate>;
  existing: ImportCandidate[];
  problems: ImportProblem[];
}

/**
 * No suggestion adds a bottle until the painter accepts it. One that is already in the inventory
 * starts out accepted, so that importing a file again adds nothing.
 */
export function getChosenCandidate(
  { original, suggestions }: ReviewedRow,
  choices: ImportChoices,
): ImportCandidate {
  return (
    choices.get(original.line) ??
    suggestions.find(suggestion => suggestion.existingBottle) ??
    original
  );
}

/** The best suggestion of each row about which the painter has not decided. */
export function listOpenSuggestions(
  rows: readonly ReviewedRow[],
  choices: ImportChoices,
): ImportCandidate[] {
  return rows
    .filter(row => !choices.has(row.original.line))
    .filter(row => getChosenCandidate(row, choices) === row.original)
    .flatMap(row => row.suggestions.slice(0, 1));
}

/** Combines two rows of one paint. Returns null if one bottle cannot hold both. */
function mergeBottles(first: BottleFields, second: BottleFields): BottleFields | null {
  const quantity = first.quantity + second.quantity;
  const notes = [...new Set([first.notes, second.notes])].filter(Boolean).join('\n');
  if (
    areInConflict(first.code, second.code) ||
    areInConflict(first.swatchHex, second.swatchHex) ||
    quantity > MAX_QUANTITY ||
    notes.length > MAX_NOTES_LENGTH
  ) {
    return null;
  }
  const hasSecondMoreStock =
    BOTTLE_STATUSES.indexOf(second.status) < BOTTLE_STATUSES.indexOf(first.status);
  return {
    ...first,
    code: first.code || second.code,
    swatchHex: first.swatchHex ?? second.swatchHex,
    status: hasSecondMoreStock ? second.status : first.status,
    quantity,
    notes,
  };
}

export function planImport(review: InventoryReview, choices: ImportChoices): ImportPlan {
  const plan: ImportPlan = { additions: new Map(), existing: [], problems: [...review.problems] };
  for (const row of review.rows) {
    const candidate = getChosenCandidate(row, choices);
    const earlier = plan.additions.get(candidate.paintKey);
    const mergedFields = earlier && mergeBottles(earlier.fields, candidate.fields);
    if (candidate.existingBottle) {
      plan.existing.push(candidate);
    } else if (!earlier) {
      plan.additions.set(candidate.paintKey, candidate);
    } else if (mergedFields) {
      plan.additions.set(candidate.paintKey, { ...earlier, fields: mergedFields });
    } else {
      plan.problems.push({
        line: candidate.line,
        message: `“${candidate.fields.name}” is also on line ${earlier.line}, with details that can’t be combined. If it is another paint, give it its own range or name.`,
      });
    }
  }
  plan.problems.sort((first, second) => first.line - second.line);
  return plan;
}
