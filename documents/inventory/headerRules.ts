import { parseHex } from '../../domain/hex';
import { getComparisonKey } from '../../domain/imports/comparisonKey';
import { FINISH_KEYWORDS, PAINT_TYPE_KEYWORDS, STATUS_KEYWORDS } from '../csv/keywords';
import { type InventoryField, isTrueForMost } from './inventoryLayout';
import { parseQuantity } from './stockCells';

interface HeaderRule {
  field: InventoryField;
  /** Tested against the column name's comparison key. */
  pattern: RegExp;
  /** For a column name that has several meanings. Receives a sample of non-empty values. */
  acceptsValues?: (values: string[]) => boolean;
}

/** 70.950, XF-1, AK11001, 09037. */
const CODE_PATTERN = /^(\d+[.-]\d{2,}|[a-z]{1,4}[ -]?\d+|\d{4,})$/i;

export function hasCodeValues(values: string[]): boolean {
  return isTrueForMost(values, value => CODE_PATTERN.test(value));
}

/** Six-digit product codes are also valid hex, so some value must have a "#" or a letter. */
export function hasHexValues(values: string[]): boolean {
  return (
    isTrueForMost(values, value => parseHex(value) !== null || /^\d+$/.test(value)) &&
    values.some(value => /^#|^(?=.*[a-f])[\da-f]{6}$/i.test(value))
  );
}

export function hasQuantityValues(values: string[]): boolean {
  return isTrueForMost(values, value => !Number.isNaN(parseQuantity(value)));
}

function hasDistinctValues(values: string[]): boolean {
  return new Set(values).size > values.length / 2;
}

/** Unlike color families such as "red" or "red, orange", paint names are long and rarely repeat. */
function hasPaintNameValues(values: string[]): boolean {
  return (
    hasDistinctValues(values) &&
    isTrueForMost(values, value => value.includes(' ') && !value.includes(','))
  );
}

function createKeywordTest(keywords: ReadonlyMap<string, string>) {
  return (values: string[]) =>
    isTrueForMost(values, value => keywords.has(getComparisonKey(value)));
}

const TYPE_PATTERN = /^(paint)?(type|typ|tipo|kind|category)$/;
const COLOR_PATTERN = /^(paint)?(colors?|farbe|couleur|colore)$/;

/** In order of priority. A field takes one column, and a column one field. */
export const HEADER_RULES: readonly HeaderRule[] = [
  {
    field: 'swatchHex',
    pattern: /^(swatch|(swatch|color|rgb)?hex(code|color|colorcode|number|value)?)$/,
  },
  {
    field: 'swatchHex',
    pattern: COLOR_PATTERN,
    acceptsValues: values => isTrueForMost(values, value => /^#?[\da-f]+$/i.test(value)),
  },
  {
    field: 'swatchHex',
    pattern: /^(colorcode|colornumber|rgb|html)$/,
    acceptsValues: hasHexValues,
  },

  { field: 'name', pattern: /^(paint|color|product|item|bottle)name$|^nameofpaint$/ },
  { field: 'name', pattern: /^(name|nom|nombre|nome|naam|nazwa|farbname|bezeichnung)$/ },
  { field: 'name', pattern: /^paints?$/ },
  { field: 'name', pattern: /^(product|item|title)$/ },
  { field: 'name', pattern: COLOR_PATTERN, acceptsValues: hasPaintNameValues },
  { field: 'name', pattern: /^description$/ },
  { field: 'name', pattern: /^(color|farbe|couleur|colore)$/, acceptsValues: hasDistinctValues },

  { field: 'brand', pattern: /^(paint)?(brand|manufacturer|maker?|company|mfr|mfg)(name)?$/ },
  { field: 'brand', pattern: /^(vendor|marke|hersteller|marque|marca|merk)$/ },

  { field: 'range', pattern: /^(paint|product)?(range|line|class|series?|set|collection)(name)?$/ },
  { field: 'range', pattern: /^(reihe|gamme|gama|linea)$/ },
  // A "Type" column often holds ranges, such as Base and Layer.
  {
    field: 'paintType',
    pattern: TYPE_PATTERN,
    acceptsValues: values =>
      values.every(value => PAINT_TYPE_KEYWORDS.has(getComparisonKey(value))),
  },
  { field: 'range', pattern: TYPE_PATTERN },
  { field: 'paintType', pattern: TYPE_PATTERN },

  {
    field: 'code',
    pattern: /^(paint|product|color|item)?(code|sku|ref|reference)(number|no|id)?$/,
  },
  { field: 'code', pattern: /^(paint|product|color|item|part|catalog)(number|no|id)$/ },
  { field: 'code', pattern: /^(artikel)?(number|nummer|nr)$/, acceptsValues: hasCodeValues },

  { field: 'finish', pattern: /^(paint)?finish$/ },
  { field: 'finish', pattern: /^sheen$/, acceptsValues: createKeywordTest(FINISH_KEYWORDS) },

  { field: 'quantity', pattern: /^(quantity|qty|count)(owned|onhand|instock)?$/ },
  { field: 'quantity', pattern: /^((number|no)?of)?(bottles|pots)(owned)?$|^bottlecount$/ },
  { field: 'quantity', pattern: /^(anzahl|menge|quantite|cantidad|quantita|aantal)$/ },
  { field: 'quantity', pattern: /^(amount|stock|onhand)$/, acceptsValues: hasQuantityValues },

  { field: 'status', pattern: /^(stock|bottle|paint)?status$/ },
  {
    field: 'status',
    pattern: /^(state|stock|level|condition)$/,
    acceptsValues: createKeywordTest(STATUS_KEYWORDS),
  },
  { field: 'isOwned', pattern: /^(owned|own|have|got|instock)$/ },
  { field: 'isLow', pattern: /^(low|runninglow|lowstock|reorder)$/ },
  { field: 'isEmpty', pattern: /^(empty|outofstock|usedup)$/ },
  { field: 'isWishlisted', pattern: /^(wish(list)?|want(ed)?|need|(needto|to)?buy)$/ },

  { field: 'notes', pattern: /^(notes?|comments?|remarks?|memo|notizen|notas)$/ },
  { field: 'notes', pattern: /^description$/ },
];
