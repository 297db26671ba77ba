import { sql, type SQL } from 'drizzle-orm';
import { isWithinRange } from '../../db/expressions';
import { entries } from '../../db/schema';
import { compareDays, type Day } from '../../values/day';
import { toMinor, type Minor } from '../../values/money';
import type { DayRange } from '../../values/period';
import type { ReadContext } from '../context';
import { IS_BALANCE_ENTRY, selectJobBalances } from './balances';

// A debit is an entry that raises a job's balance: a charge, or a refunded payment.
//
// Payments and write-offs settle the oldest charge first, so the balance consists of the newest
// charges, and a refunded payment reopens the charge that it had settled. A refunded payment is a
// debt with its own date only for the part of the balance that exceeds all charges.

export interface JobDebt {
  jobSequence: number;
  clientId: string;
  balance: Minor;
  /** The date of the oldest unpaid debit. */
  owedSince: Day;
}

/** `signedMinor` is positive for a charge and negative for a refunded payment. */
type Debit = [date: Day, signedMinor: number];

type JobDebtRow = [jobSequence: number, clientId: string, balance: number, debitsJson: string];

/** Matches a job's debits within `range`. `jobId` is a column of the enclosing query. */
export function isDebitOfJob(range: DayRange, jobId = sql`job_balances.id`): SQL {
  return sql`job_id = ${jobId} and ${IS_BALANCE_ENTRY}
    and type = iif(signed_minor > 0, 'income', 'payment')
    and ${isWithinRange(entries.date, range) ?? sql`true`}`;
}

/** Orders charges before refunded payments, and each of them newest first. */
function compareDebits([firstDate, firstMinor]: Debit, [secondDate, secondMinor]: Debit): number {
  return Math.sign(secondMinor) - Math.sign(firstMinor) || compareDays(secondDate, firstDate);
}

function findOldestUnpaidDate(balance: number, debits: Debit[]): Day {
  let oldestDate: Day | undefined;
  let remainder = balance;
  for (const [date, signedMinor] of debits.sort(compareDebits)) {
    if (remainder <= 0) break;
    if (oldestDate === undefined || date < oldestDate) oldestDate = date;
    remainder -= Math.abs(signedMinor);
  }
  if (oldestDate === undefined) throw new Error(`Owing job has no debit: balance=${balance}`);
  return oldestDate;
}

/** Returns the jobs that match `jobCondition` and have a positive balance as of `asOf`. */
export async function listJobDebts(
  { db }: ReadContext,
  asOf: Day | null,
  jobCondition: SQL,
): Promise<JobDebt[]> {
  const rows = await db.values<JobDebtRow>(sql`
    select sequence, client_id, balance,
      (select json_group_array(json_array(date, signed_minor))
        from entries where ${isDebitOfJob({ from: null, to: asOf })})
    from ${selectJobBalances(asOf, jobCondition)} where balance > 0`);
  return rows.map(([jobSequence, clientId, balance, debitsJson]) => ({
    jobSequence,
    clientId,
    balance: toMinor(balance),
    owedSince: findOldestUnpaidDate(balance, JSON.parse(debitsJson) as Debit[]),
  }));
}
