import { describe, expect, test } from 'vitest';
import { insertRows } from '../../src/db/insertRows';
import { entries as entriesTable } from '../../src/db/schema';
import { createRecordIdentity } from '../../src/ledger/records';
import { getOwedSummary, listUnsettledJobs } from '../../src/ledger/reports/whoOwes';
import { addDays } from '../../src/values/day';
import { MAX_AMOUNT_MINOR } from '../../src/values/money';
import { TEST_TODAY } from '../support/nodePorts';
import { FIRST_PAGE } from '../support/records';
import { createReportLedger } from './reportLedger';

const buildCharge = (minor, age, fields = {}) => ({
  type: 'income',
  minor,
  date: addDays(TEST_TODAY, -age),
  ...fields,
});
const buildPayment = (minor, age, fields = {}) =>
  buildCharge(minor, age, { type: 'payment', ...fields });

async function getAgeBands(entries, asOf = null) {
  const { ledger } = await createReportLedger(entries);
  return (await ledger.read(getOwedSummary, asOf)).owedByAge;
}

async function listRows(entries, asOf = null) {
  const { ledger } = await createReportLedger(entries);
  return ledger.read(listUnsettledJobs, { asOf, ...FIRST_PAGE });
}

describe('age bands', () => {
  test('each band includes both of its ends', async () => {
    const entries = [0, 30, 31, 60, 61, 90, 91].map((age, index) => buildCharge(2 ** index, age));

    expect(await getAgeBands(entries)).toEqual([1 + 2, 4 + 8, 16 + 32, 64]);
  });

  test('debts do not age beyond today', async () => {
    expect(await getAgeBands([buildCharge(100, 30)], '2027-12-31')).toEqual([100, 0, 0, 0]);
  });

  test('a charge dated in the future is in the first band', async () => {
    expect(await getAgeBands([buildCharge(100, -200)])).toEqual([100, 0, 0, 0]);
  });

  test('a write-off settles the oldest charge', async () => {
    const entries = [
      buildCharge(100, 120),
      buildCharge(50, 10),
      buildCharge(40, 1, { refund: true }),
    ];

    expect(await getAgeBands(entries)).toEqual([50, 0, 0, 60]);
  });

  test('a refunded payment reopens the charge that it had settled', async () => {
    const entries = [
      buildCharge(100, 120),
      buildPayment(100, 100),
      buildPayment(30, 1, { refund: true }),
    ];

    expect(await getAgeBands(entries)).toEqual([0, 0, 0, 30]);
  });

  test('a refund above the payments ages from its own date', async () => {
    const entries = [buildCharge(100, 120), buildPayment(30, 40, { refund: true })];

    expect(await getAgeBands(entries)).toEqual([0, 30, 0, 100]);
  });
});

describe('unsettled jobs', () => {
  test("a client's jobs stay together, at the position of the oldest debt", async () => {
    const rows = await listRows([
      buildCharge(900, 50, { client: 'Bruno', job: 'Roof' }),
      buildCharge(20, 5, { client: 'Zoe', job: 'Tap' }),
      buildCharge(10, 100, { client: 'Zoe', job: 'Sink' }),
    ]);

    expect(rows).toMatchObject([
      { title: 'Sink', amount: 10, clientAmount: 30 },
      { title: 'Tap', amount: 20, clientAmount: 30 },
      { title: 'Roof', amount: 900, clientAmount: 900 },
    ]);
  });

  test("a deposit is listed after the same client's debt and does not reduce it", async () => {
    const rows = await listRows([buildPayment(70, 9, { job: 'Kitchen' }), buildCharge(100, 0)]);

    expect(rows).toMatchObject([
      { title: 'Boiler', clientAmount: 100, owedSince: TEST_TODAY },
      { title: 'Kitchen', clientAmount: 70, owedSince: null },
    ]);
  });

  test('a debt that was paid after asOf has a current balance of zero', async () => {
    const rows = await listRows([buildCharge(100, 30), buildPayment(100, 0)], '2026-12-31');

    expect(rows).toMatchObject([{ amount: 100, currentBalance: 0 }]);
  });
});

test('a balance above 2^53 is reported as inexact, and its job stays listed', async () => {
  const { ledger, jobIds } = await createReportLedger([buildCharge(1, 0)]);
  const values = {
    jobId: jobIds.Boiler,
    type: 'income',
    amountMinor: MAX_AMOUNT_MINOR,
    isRefund: false,
    date: TEST_TODAY,
    searchText: '',
  };
  await ledger.write((context) => {
    const rows = Array.from({ length: 1000 }, () => ({
      ...createRecordIdentity(context),
      ...values,
    }));
    return insertRows(context.db, entriesTable, rows);
  });

  expect((await ledger.read(getOwedSummary, null)).owed).toBeNaN();
  expect(await ledger.read(listUnsettledJobs, { asOf: null, ...FIRST_PAGE })).toMatchObject([
    { title: 'Boiler', amount: NaN },
  ]);
});

test('the oldest debt is first although many clients have older, settled charges', async () => {
  // More clients than rankDebts reads in one batch.
  const recentDebts = Array.from({ length: 55 }, (_, index) => {
    const names = { client: `Client ${index}`, job: `Job ${index}` };
    return [
      buildCharge(100, 900, names),
      buildPayment(100, 890, names),
      buildCharge(100, 5, names),
    ];
  });
  const oldestDebt = buildCharge(100, 400, { job: 'Roof' });
  const { ledger } = await createReportLedger([...recentDebts.flat(), oldestDebt]);

  const rows = await ledger.read(listUnsettledJobs, { asOf: null, offset: 0, limit: 2 });

  expect(rows.map((row) => row.title)).toEqual(['Roof', 'Job 0']);
});
