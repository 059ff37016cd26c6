import { BOTTLE_STATUSES, FINISHES, PAINT_TYPES } from '../../domain/bottle';
import { LAYER_TYPES } from '../../domain/layer';

/** Maps each of `values`, and the comparison key of each of its synonyms, to the value. */
function createKeywords<Value extends string>(
  values: readonly Value[],
  synonyms?: Partial<Record<Value, string[]>>,
): ReadonlyMap<string, Value> {
  return new Map(
    values.flatMap(value => [value, ...(synonyms?.[value] ?? [])].map(key => [key, value])),
  );
}

export const LAYER_TYPE_KEYWORDS = createKeywords(LAYER_TYPES);

export const PAINT_TYPE_KEYWORDS = createKeywords(PAINT_TYPES);

export const FINISH_KEYWORDS = createKeywords(FINISHES, {
  matte: ['matt', 'mat', 'flat', 'ultramatte', 'ultramatt'],
  satin: ['silk', 'semigloss', 'semimatte', 'semimatt', 'eggshell'],
  gloss: ['glossy', 'shiny'],
  metallic: ['metal', 'pearl'],
});

export const STATUS_KEYWORDS = createKeywords(BOTTLE_STATUSES, {
  owned: [
    'own',
    'have',
    'instock',
    'inuse',
    'full',
    'new',
    'open',
    'opened',
    'unopened',
    'sealed',
    'good',
    'ok',
    'yes',
    'y',
    'true',
  ],
  low: [
    'runninglow',
    'runningout',
    'lowstock',
    'almostempty',
    'almostout',
    'nearlyempty',
    'half',
    'halffull',
    'reorder',
  ],
  empty: ['out', 'outofstock', 'usedup', 'dried', 'driedout', 'driedup'],
  wishlist: [
    'wish',
    'want',
    'wanted',
    'need',
    'needtobuy',
    'buy',
    'tobuy',
    'ordered',
    'onorder',
    'notowned',
    'no',
    'n',
    'false',
  ],
});
