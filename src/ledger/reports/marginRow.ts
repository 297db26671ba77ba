import type { EntryType } from '../../values/enums';
import { ZERO_MINOR, type Minor } from '../../values/money';
import {
  calculateCosts,
  calculateMargin,
  calculateMarginPermille,
  type Totals,
} from '../../values/totals';
import type { EntryFilter } from '../entries/filter';

const MARGIN_TYPES: readonly EntryType[] = ['income', 'expense', 'material'];

export interface MarginFigures {
  income: Minor;
  costs: Minor;
  margin: Minor;
  marginPermille: number | null;
}

export interface MarginRow extends MarginFigures {
  id: string;
  /** A job title, client name or category; null for the entries without a category. */
  name: string | null;
  /** Set on the row of a job. */
  clientName?: string;
  /** Matches the entries that the row sums, together with the report's range. */
  filter: Omit<EntryFilter, 'range'>;
}

export function calculateMarginFigures(sums: Omit<Totals, 'payment'>): MarginFigures {
  const totals = { ...sums, payment: ZERO_MINOR };
  return {
    income: totals.income,
    costs: calculateCosts(totals),
    margin: calculateMargin(totals),
    marginPermille: calculateMarginPermille(totals),
  };
}

export function createMarginRow(
  row: Pick<MarginRow, 'name' | 'clientName'> & { totals: Omit<Totals, 'payment'> },
  filter: EntryFilter,
): MarginRow {
  return {
    id: JSON.stringify(filter),
    name: row.name,
    clientName: row.clientName,
    filter: { ...filter, types: MARGIN_TYPES },
    ...calculateMarginFigures(row.totals),
  };
}
