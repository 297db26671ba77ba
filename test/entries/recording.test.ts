import { expect, test } from 'vitest';
import { parsePricing } from '../../src/ledger/entries/form';
import { listEntries } from '../../src/ledger/entries/list';
import { getJobDetail } from '../../src/ledger/jobs/queries';
import { createLedgerWithJob, editEntry } from '../support/ledgerWithJob';
import { addEntry, FIRST_PAGE } from '../support/records';

test('"Paid now" adds a payment of the line total on the same day', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const pricing = { isHourly: true, quantity: '2.5', amount: '55' };

  await addEntry(ledger, {
    jobId,
    type: 'income',
    date: '2027-01-04',
    isPaidNow: true,
    ...pricing,
  });

  expect(await ledger.read(listEntries, FIRST_PAGE)).toMatchObject([
    { type: 'payment', signedMinor: 13_750, date: '2027-01-04', quantityMilli: null },
    { type: 'income', signedMinor: 13_750, date: '2027-01-04', quantityMilli: 2500 },
  ]);
});

test.each([{ type: 'expense' }, { type: 'income', isRefund: true }])(
  '"Paid now" is ignored for %o',
  async (fields) => {
    const { ledger, jobId } = await createLedgerWithJob();

    await addEntry(ledger, { jobId, isPaidNow: true, ...fields });

    expect(await ledger.read(listEntries, FIRST_PAGE)).toHaveLength(1);
  },
);

test('a job totals its hours by type, with refunds subtracted', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  await addEntry(ledger, { jobId, type: 'income', isHourly: true, quantity: '3.5' });
  await addEntry(ledger, { jobId, type: 'income', isHourly: true, quantity: '1', isRefund: true });
  await addEntry(ledger, { jobId, type: 'expense', isHourly: true, quantity: '4' });
  await addEntry(ledger, { jobId, type: 'material', quantity: '9' });

  expect((await ledger.read(getJobDetail, jobId)).hoursMilli).toEqual({
    income: 2500,
    expense: 4000,
  });
});

test('a material changed to a payment loses its quantity', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const entryId = await addEntry(ledger, { jobId, type: 'material', quantity: '3' });

  await editEntry(ledger, entryId, { type: 'payment', amount: '30' });

  expect(await ledger.read(listEntries, FIRST_PAGE)).toMatchObject([
    { signedMinor: 3000, quantityMilli: null, unitCostMinor: null },
  ]);
});

test.each([
  ['keeps its stored amount if quantity and unit cost are unchanged', '0.333', 3330],
  ['is recomputed if its quantity changes', '0.334', 3343],
])('a line priced before a currency change %s', (_name, quantity, expectedAmount) => {
  const format = { currencyCode: 'KWD', minorDigits: 3, decimalMark: '.' };
  const storedPricing = { quantityMilli: 333, unitCostMinor: 10_010, amountMinor: 3330 };

  const pricing = parsePricing(
    { type: 'material', quantity, amount: '10.010' },
    format,
    storedPricing,
  );

  expect(pricing.value.amountMinor).toBe(expectedAmount);
});
