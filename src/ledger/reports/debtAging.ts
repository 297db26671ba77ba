import { addDays, type Day } from '../../values/day';
import { subtractMinor, sumMinor, toMinor, ZERO_MINOR, type Minor } from '../../values/money';

export const MAX_BOUNDED_AGE = 90;

/** Ages in days, both ends included. */
export const AGE_BANDS = [
  { minAge: 0, maxAge: 30 },
  { minAge: 31, maxAge: 60 },
  { minAge: 61, maxAge: MAX_BOUNDED_AGE },
  { minAge: MAX_BOUNDED_AGE + 1, maxAge: null },
] as const;

export type AgeBand = (typeof AGE_BANDS)[number];

/** An entry that raises a job's balance: a charge, or a refunded payment. */
export interface Debit {
  date: Day;
  amount: Minor;
  type: 'income' | 'payment';
}

export function compareDays(first: Day, second: Day): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders charges before refunded payments, and each of them newest first. */
function compareDebits(first: Debit, second: Debit): number {
  if (first.type !== second.type) return first.type === 'income' ? -1 : 1;
  return compareDays(second.date, first.date);
}

/**
 * Returns the unpaid parts of a job's `debits`, which add up to a positive `balance`.
 *
 * Payments and write-offs settle the oldest charge first, so the balance consists of the newest
 * charges, and a refunded payment reopens the charge that it had settled. A refunded payment is a
 * debt with its own date only for the part of the balance that exceeds all charges.
 */
export function findUnpaidDebits(balance: Minor, debits: readonly Debit[]): Debit[] {
  const unpaidDebits: Debit[] = [];
  let remainder = balance;
  for (const { date, amount, type } of [...debits].sort(compareDebits)) {
    if (remainder <= 0) break;
    const unpaidAmount = toMinor(Math.min(amount, remainder));
    unpaidDebits.push({ date, amount: unpaidAmount, type });
    remainder = subtractMinor(remainder, unpaidAmount);
  }
  return unpaidDebits;
}

/**
 * Splits `owed` into one amount per AGE_BANDS item. A debit dated after `agingDate` is in the first
 * band. The last band is the remainder, so `unpaidDebits` may omit those older than MAX_BOUNDED_AGE.
 */
export function splitByAgeBand(
  owed: Minor,
  unpaidDebits: readonly Debit[],
  agingDate: Day,
): Minor[] {
  function sumUpToAge(maxAge: number): Minor {
    const earliestDate = addDays(agingDate, -maxAge);
    return sumMinor(
      unpaidDebits.filter(({ date }) => date >= earliestDate).map(({ amount }) => amount),
    );
  }
  const cumulativeSums = AGE_BANDS.map(({ maxAge }) =>
    maxAge === null ? owed : sumUpToAge(maxAge),
  );
  return cumulativeSums.map((sum, index) =>
    subtractMinor(sum, cumulativeSums[index - 1] ?? ZERO_MINOR),
  );
}
