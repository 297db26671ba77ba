import Big from 'big.js';
import { formatDecimal, parseDecimal, type DecimalMark } from './decimal';
import { failParse, type ParseResult } from './fieldError';
import { MAX_AMOUNT_MINOR, toMinor, type Minor } from './money';

// A quantity is stored as an integer count of thousandths, named quantityMilli.
export const QUANTITY_SCALE = 3;
const MAX_QUANTITY_MILLI = 1_000_000_000_000;
export const MILLI_PER_UNIT = 1000;

export function parseQuantity(typedText: string, decimalMark: DecimalMark): ParseResult<number> {
  const result = parseDecimal(
    typedText,
    { scale: QUANTITY_SCALE, decimalMark },
    MAX_QUANTITY_MILLI,
  );
  return result.ok && result.value === 0 ? failParse('notPositive') : result;
}

/** Formats without grouping or trailing zeros: 2500 gives "2.5". */
export function formatQuantityInput(quantityMilli: number, decimalMark: DecimalMark = '.'): string {
  return formatDecimal(quantityMilli, QUANTITY_SCALE, decimalMark).replace(/[.,]?0{1,3}$/, '');
}

/** Returns quantity × unit cost, rounded half-up to minor units. */
export function calculateLineTotal(quantityMilli: number, unitCost: Minor): ParseResult<Minor> {
  const total = new Big(quantityMilli)
    .times(unitCost)
    .div(MILLI_PER_UNIT)
    .round(0, Big.roundHalfUp);
  if (total.eq(0)) return failParse('lineRoundsToZero');
  if (total.gt(MAX_AMOUNT_MINOR)) return failParse('lineTooLarge');
  return { ok: true, value: toMinor(total.toNumber()) };
}
