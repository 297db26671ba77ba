import { expect, test } from 'vitest';
import { insertRows } from '../../src/db/insertRows';
import { entries } from '../../src/db/schema';
import { deleteEntry } from '../../src/ledger/entries/commands';
import { getEntry } from '../../src/ledger/entries/queries';
import { getJobDetail } from '../../src/ledger/jobs/queries';
import { getDashboard } from '../../src/ledger/reports/dashboard';
import { UNBOUNDED_RANGE } from '../../src/values/period';
import { loadTestLocalization } from '../support/localization';
import { addEntry, addJob } from '../support/records';
import { createTestLedger } from '../support/testLedger';

/** 901 entries at the cap total just over 2^53 minor units. */
async function createOverflowingLedger() {
  const { ledger } = await createTestLedger();
  const jobId = await addJob(ledger);
  const entryId = await addEntry(ledger, { jobId, type: 'income', amount: '100000000000' });
  const entry = await ledger.read(getEntry, entryId);
  await ledger.write(({ db, createId }) =>
    insertRows(
      db,
      entries,
      Array.from({ length: 900 }, () => ({ ...entry, id: createId(), sequence: null })),
    ),
  );
  return { ledger, jobId, entryId };
}

test('a total above 2^53 is shown as an error, not as a rounded figure', async () => {
  const { ledger } = await createOverflowingLedger();
  const { formatMoney } = await loadTestLocalization();
  const { totals, balances } = await ledger.read(getDashboard, UNBOUNDED_RANGE);
  expect([totals.income, balances.outstanding, totals.expense].map(formatMoney)).toEqual([
    'Too large to show',
    'Too large to show',
    '€0.00',
  ]);
});

test('an overflowing total becomes exact again after a delete', async () => {
  const { ledger, jobId, entryId } = await createOverflowingLedger();
  await ledger.write(deleteEntry, entryId);
  expect((await ledger.read(getJobDetail, jobId)).balanceMinor).toBe(9_000_000_000_000_000);
});
