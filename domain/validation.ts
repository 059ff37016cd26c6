import * as z from 'zod/mini';
import { UserFacingError } from './errors';
import { parseHex } from './hex';
import { parseDecimal, roundToHundredths } from './numbers';

export const MAX_NAME_LENGTH = 80;
export const MAX_LINE_LENGTH = 300;
export const MAX_NOTES_LENGTH = 10_000;

// The phone's SQLite binding truncates text at NUL, and no other control character is printable.
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;

function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '').trim();
}

/** Trimmed text that may be empty. `maxLength` counts code points. */
function createTextSchema(maxLength: number) {
  return z.string().check(
    z.overwrite(cleanText),
    z.refine(
      text => text.length <= maxLength || [...text].length <= maxLength,
      `Use at most ${maxLength} characters.`,
    ),
  );
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createTextSchema(maxLength).check(z.minLength(1, emptyMessage));
}

/** Accepts a number, or its text as typed in a field. */
function createNumberSchema(isValid: (value: number) => boolean, message: string) {
  const toNumber = (value: number | string) =>
    typeof value === 'string' ? parseDecimal(value) : value;
  return z
    .pipe(z.union([z.number(), z.string()], message), z.transform(toNumber))
    .check(z.refine(isValid, message));
}

export function createIntegerSchema(min: number, max: number) {
  return createNumberSchema(
    value => Number.isInteger(value) && value >= min && value <= max,
    `Enter a whole number from ${min} to ${max}.`,
  );
}

export function createDecimalSchema(min: number, max: number) {
  return createNumberSchema(
    value => value === roundToHundredths(value) && value >= min && value <= max,
    `Enter a number from ${min} to ${max}, with at most two decimals.`,
  );
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.');
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const lineSchema = createTextSchema(MAX_LINE_LENGTH);
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

/** An empty line becomes null. */
export const nullableLineSchema = z.pipe(
  z.nullable(lineSchema),
  z.transform(text => (text === '' ? null : text)),
);

export const hexSchema = z.string().check(
  z.overwrite(text => parseHex(text) ?? text),
  z.regex(/^#[0-9A-F]{6}$/, 'Enter a hex color such as #9A1115.'),
);

export const idSchema = z.string().check(z.minLength(1));
export const positionSchema = z.int().check(z.nonnegative());
export const timestampSchema = z.iso.datetime();
export const timestampsShape = { createdAt: timestampSchema, updatedAt: timestampSchema };

/** Returns the parsed value, or throws the first issue as a UserFacingError. */
export function parseInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new UserFacingError(result.error.issues[0]?.message);
  }
  return result.data;
}

/** Returns the message to show beside a field, or undefined if `input` is valid. */
export function getInputError(schema: z.ZodMiniType, input: unknown): string | undefined {
  return schema.safeParse(input).error?.issues[0]?.message;
}
