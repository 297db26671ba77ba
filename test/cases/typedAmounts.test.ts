import { expect, test } from 'vitest';
import { getEntry } from '../../src/ledger/entries/queries';
import { saveEntry } from '../../src/ledger/entries/commands';
import { loadTestLocalization } from '../support/localization';
import { addJob, buildEntryForm } from '../support/records';
import { createTestLedger } from '../support/testLedger';
import cases from './typed-amounts.json';

async function saveTypedAmount({ typed, currency: currencyCode, numberStyle }) {
  const { ledger } = await createTestLedger({ currencyCode });
  const { amountFormat } = await loadTestLocalization({ currencyCode, numberStyle });
  const form = buildEntryForm({ jobId: await addJob(ledger), amount: typed });
  const entryId = await ledger.write(saveEntry, { form, decimalMark: amountFormat.decimalMark });
  return ledger.read(getEntry, entryId);
}

test.each(cases.filter((row) => row.minor !== null))(
  '$typed in $currency, $numberStyle saves $minor',
  async (row) => {
    expect((await saveTypedAmount(row)).amountMinor).toBe(row.minor);
  },
);

test.each(cases.filter((row) => row.minor === null))(
  '$typed in $currency, $numberStyle is a field error',
  async (row) => {
    await expect(saveTypedAmount(row)).rejects.toMatchObject({ issues: [{ path: ['amount'] }] });
  },
);
