import { type BottleFields, type BottleStatus, MAX_QUANTITY } from '../../domain/bottle';
import {
  type Cell,
  createCellError,
  isPlaceholder,
  parseCellNumber,
  readKeyword,
} from '../csv/cellValues';
import { STATUS_KEYWORDS } from '../csv/keywords';
import { removeTextMarker } from '../csv/textMarker';

const QUANTITY_AFFIX_PATTERN = /^[x×] ?| ?([x×]|bottles?|pots?)$/i;
/** "1/2" or "1 1/2". A numerator or denominator above 4 is more likely a date. */
const FRACTION_PATTERN = /^(?:(\d+) +)?([1-3])[/⁄]([2-4])$/;
const PERCENTAGE_PATTERN = /^(\d{1,3}) ?%$/;
const CHECK_MARK_PATTERN = /^[x✓✔☑✅]\uFE0F?$/i;
const YES_PATTERN = /^(y|yes|true|[1-9])$/i;
const NO_PATTERN = /^(n|no|false|0)$/i;

/** In bottles. */
const MAX_LOW_AMOUNT = 0.5;

/** Reads "2", "x2", "0,5", "1 1/2", "½", "half" and "50%". Returns NaN for anything else. */
export function parseQuantity(text: string): number {
  const amount = removeTextMarker(text)
    .replace(QUANTITY_AFFIX_PATTERN, '')
    .replace(/^half$/i, '1/2')
    .replace(/[¼½¾]/, fraction => ` ${fraction.normalize('NFKD')}`)
    .trim();
  const percentage = PERCENTAGE_PATTERN.exec(amount)?.[1];
  if (percentage) {
    return Number(percentage) / 100;
  }
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(amount) ?? [];
  return numerator
    ? Number(whole) + Number(numerator) / Number(denominator)
    : parseCellNumber(amount);
}

function readAmount(cell: Cell): number | null {
  if (isPlaceholder(cell.text)) {
    return null;
  }
  const amount = parseQuantity(cell.text);
  if (Number.isNaN(amount) || amount < 0 || amount > MAX_QUANTITY) {
    throw createCellError(cell, `Enter a number of bottles from 0 to ${MAX_QUANTITY}.`);
  }
  return amount;
}

function readStatus(cell: Cell): BottleStatus | null {
  if (CHECK_MARK_PATTERN.test(cell.text)) {
    return 'owned';
  }
  return isPlaceholder(cell.text) ? null : readKeyword(cell, STATUS_KEYWORDS);
}

/** A checklist cell holds a check mark, a yes or no, a number of bottles, or nothing. */
function readOwnership(cell: Cell): { status?: BottleStatus | null; amount?: number | null } {
  if (!Number.isNaN(parseQuantity(cell.text))) {
    return { amount: readAmount(cell) };
  }
  const status = readStatus(cell) ?? 'wishlist';
  // For an owned paint, the quantity decides between owned, low and empty.
  return status === 'owned' ? {} : { status };
}

function getStatusForAmount(amount: number): BottleStatus {
  if (amount === 0) {
    return 'empty';
  }
  return amount <= MAX_LOW_AMOUNT ? 'low' : 'owned';
}

function readCheckMark(cell: Cell): boolean {
  if (isPlaceholder(cell.text) || NO_PATTERN.test(cell.text)) {
    return false;
  }
  if (CHECK_MARK_PATTERN.test(cell.text) || YES_PATTERN.test(cell.text)) {
    return true;
  }
  throw createCellError(cell, 'Use x, yes or no, or leave it blank.');
}

interface StockCells extends Record<
  'quantity' | 'status' | 'isLow' | 'isEmpty' | 'isWishlisted',
  Cell
> {
  /** Null if the table has no such column. */
  isOwned: Cell | null;
}

/** A wishlist mark on a paint that is stated as owned asks for another bottle, so it is ignored. */
function readMarkedStatus(cells: StockCells, isStatedAsOwned: boolean): BottleStatus | null {
  if (readCheckMark(cells.isEmpty)) {
    return 'empty';
  }
  if (readCheckMark(cells.isLow)) {
    return 'low';
  }
  return readCheckMark(cells.isWishlisted) && !isStatedAsOwned ? 'wishlist' : null;
}

/** A partial bottle counts as one. A stated status overrides the one derived from the amount. */
export function readStock(cells: StockCells): Pick<BottleFields, 'status' | 'quantity'> {
  const ownership = cells.isOwned && readOwnership(cells.isOwned);
  const statedAmount = readAmount(cells.quantity) ?? ownership?.amount ?? null;
  const isStatedAsOwned =
    statedAmount === null ? ownership !== null && !ownership.status : statedAmount > 0;
  const status =
    readStatus(cells.status) ?? readMarkedStatus(cells, isStatedAsOwned) ?? ownership?.status;
  const amount = statedAmount ?? (status === 'empty' || status === 'wishlist' ? 0 : 1);
  return { status: status ?? getStatusForAmount(amount), quantity: Math.ceil(amount) };
}
