import Big from 'big.js';
import type { EntryType } from './enums';
import { subtractMinor, sumMinor, type Minor } from './money';

/** Sums by entry type, with refunds subtracted. */
export type Totals = Record<EntryType, Minor>;

export function calculateBalance(totals: Totals): Minor {
  return subtractMinor(totals.income, totals.payment);
}

export function calculateCosts(totals: Totals): Minor {
  return sumMinor([totals.expense, totals.material]);
}

export function calculateMargin(totals: Totals): Minor {
  return subtractMinor(totals.income, calculateCosts(totals));
}

/** Returns margin ÷ income in tenths of a percent, or null without positive income. */
export function calculateMarginPermille(totals: Totals): number | null {
  const margin = calculateMargin(totals);
  if (totals.income <= 0 || Number.isNaN(margin)) return null;
  return new Big(margin).times(1000).div(totals.income).round(0, Big.roundHalfUp).toNumber();
}
