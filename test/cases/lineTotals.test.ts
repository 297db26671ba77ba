import { expect, test } from 'vitest';
import { getEntry } from '../../src/ledger/entries/queries';
import { formatAmountInput } from '../../src/values/money';
import { addEntry, addJob, EUR_FORMAT } from '../support/records';
import { createTestLedger } from '../support/testLedger';
import cases from './line-totals.json';

async function saveMaterial({ quantity, unitCostMinor }) {
  const { ledger } = await createTestLedger();
  const amount = formatAmountInput(unitCostMinor, EUR_FORMAT);
  const entryId = await addEntry(ledger, {
    jobId: await addJob(ledger),
    type: 'material',
    quantity,
    amount,
  });
  return ledger.read(getEntry, entryId);
}

test.each(cases.filter((row) => row.minor !== null))(
  '$quantity × $unitCostMinor saves $minor',
  async (row) => {
    expect((await saveMaterial(row)).amountMinor).toBe(row.minor);
  },
);

test.each(cases.filter((row) => row.minor === null))(
  '$quantity × $unitCostMinor is a field error',
  async (row) => {
    await expect(saveMaterial(row)).rejects.toMatchObject({ issues: [{ path: ['quantity'] }] });
  },
);
