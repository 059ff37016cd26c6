import type * as z from 'zod/mini';
import { type Paint, paintSchema } from '../../domain/bottle';
import { normalizeBrandName } from '../../domain/catalog/brands';
import { UserFacingError } from '../../domain/errors';
import { parseHex } from '../../domain/hex';
import { getComparisonKey } from '../../domain/imports/comparisonKey';
import { parseDecimal } from '../../domain/numbers';
import { removeTextMarker } from './textMarker';

// Each reader throws a UserFacingError that names the column, the value and the remedy.

export interface Cell {
  columnName: string;
  /** As in the file: a text marker is still in place. */
  text: string;
}

const MAX_EXCERPT_LENGTH = 40;
const PLACEHOLDER_PATTERN = /^([-–—?]*|#?n\/?a|none|tbd|unknown)$/i;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]?\d+$/i;
/** What a spreadsheet makes of 000000, 008000 or 0012E4: 0, 8000 and 1.20E+05. */
const CONVERTED_HEX_PATTERN = /^(0|[1-9]\d{0,4}|\d{7,}|[\d.,]+e[+-]\d+)$/i;
const CONVERTED_CODE_PATTERN = /^\d([.,]\d+)?e[+-]\d+$/i;
const VALLEJO_CODE_PATTERN = /^(\d{2})[.,](\d{1,3})$/;

export function createExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function createCellError({ columnName, text }: Cell, remedy: string): UserFacingError {
  return new UserFacingError(
    `${columnName} is ${text ? `“${createExcerpt(text)}”` : 'empty'}. ${remedy}`,
  );
}

/** Whether `text` is empty, or a filler such as "-" or "n/a". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

function parseCell<Value>(cell: Cell, schema: z.ZodMiniType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createCellError(cell, result.error.issues[0]?.message ?? '');
  }
  return result.data;
}

export function readText(cell: Cell, schema: z.ZodMiniType<string>): string {
  return parseCell(cell, schema, removeTextMarker(cell.text));
}

/** Accepts a decimal comma and exponent notation. Returns NaN for anything but a number. */
export function parseCellNumber(text: string): number {
  return EXPONENT_PATTERN.test(text) ? Number(text.replace(',', '.')) : parseDecimal(text);
}

export function readNumber(cell: Cell, schema: z.ZodMiniType<number>): number {
  return parseCell(cell, schema, parseCellNumber(removeTextMarker(cell.text)));
}

export function readOptionalNumber(cell: Cell, schema: z.ZodMiniType<number>): number | null {
  return cell.text === '' ? null : readNumber(cell, schema);
}

/** `keywords` maps comparison keys to values. */
export function readKeyword<Value extends string>(
  cell: Cell,
  keywords: ReadonlyMap<string, Value>,
): Value {
  const value = keywords.get(getComparisonKey(cell.text));
  if (!value) {
    throw createCellError(cell, `Use one of: ${[...new Set(keywords.values())].join(', ')}.`);
  }
  return value;
}

function readSwatch(cell: Cell): string | null {
  if (isPlaceholder(cell.text)) {
    return null;
  }
  if (CONVERTED_HEX_PATTERN.test(cell.text)) {
    throw createCellError(
      cell,
      'A spreadsheet may have turned it into a number. Enter “#” and all six digits.',
    );
  }
  const hex = parseHex(removeTextMarker(cell.text));
  if (!hex) {
    throw createCellError(cell, 'Enter a hex color such as #9A1115.');
  }
  return hex;
}

function readCode(cell: Cell, brand: string): string {
  if (CONVERTED_CODE_PATTERN.test(cell.text)) {
    throw createCellError(
      cell,
      'A spreadsheet has turned it into a number. Format the column as text and enter it again.',
    );
  }
  // Vallejo's codes have three decimals, so 70.95 is a spreadsheet's spelling of 70.950.
  const [, series, decimals] = VALLEJO_CODE_PATTERN.exec(cell.text) ?? [];
  return decimals && normalizeBrandName(brand) === 'Vallejo'
    ? `${series}.${decimals.padEnd(3, '0')}`
    : readText(cell, paintSchema.shape.code);
}

type PaintLabel = Omit<Paint, 'paintType' | 'finish'>;

export function readPaintLabel(getCell: (field: keyof PaintLabel) => Cell): PaintLabel {
  const brand = readText(getCell('brand'), paintSchema.shape.brand);
  return {
    brand,
    name: readText(getCell('name'), paintSchema.shape.name),
    range: readText(getCell('range'), paintSchema.shape.range),
    code: readCode(getCell('code'), brand),
    swatchHex: readSwatch(getCell('swatchHex')),
  };
}
