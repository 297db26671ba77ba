import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertRows } from '../../src/db/insertRows';
import { entries as entriesTable } from '../../src/db/schema';
import { listEntries } from '../../src/ledger/entries/list';
import { createRecordIdentity } from '../../src/ledger/records';
import { getAdvancedSummary } from '../../src/ledger/reports/advancedSummary';
import { getChart } from '../../src/ledger/reports/chart';
import { listMargins, MARGIN_GROUPINGS } from '../../src/ledger/reports/margins';
import { getOwedSummary, listUnsettledJobs } from '../../src/ledger/reports/whoOwes';
import { addDays } from '../../src/values/day';
import { COST_TYPES, ENTRY_TYPES } from '../../src/values/enums';
import { TEST_TODAY } from '../support/nodePorts';
import { addClient, addJob, FIRST_PAGE } from '../support/records';
import { createReportLedger } from './reportLedger';
import { filterByRange, listDebts, sumDebtsByAge, sumNumbers, sumTypes } from './reportModel';

const CLIENT_COUNT = 4;
const JOB_COUNT = 7;
const SMALL_PAGE_SIZE = 2;

const dayArbitrary = fc
  .oneof(fc.integer({ min: -120, max: 20 }), fc.integer({ min: -900, max: 60 }))
  .map((offset) => addDays(TEST_TODAY, offset));

const rangeArbitrary = fc
  .record({ from: fc.option(dayArbitrary), to: fc.option(dayArbitrary) })
  .filter(({ from, to }) => !from || !to || from <= to);

const valuesArbitrary = fc.record({
  jobIndex: fc.nat(JOB_COUNT - 1),
  type: fc.constantFrom('income', ...ENTRY_TYPES),
  amountMinor: fc.oneof(fc.constantFrom(100, 200), fc.integer({ min: 1, max: 10 ** 12 })),
  isRefund: fc.constantFrom(false, false, false, true),
  date: dayArbitrary,
  category: fc.constantFrom(null, 'Labour', 'Parts'),
});

/** An entry is inserted with `values`. It is then kept, deleted, or updated to other values. */
const historyArbitrary = fc.array(
  fc.record({
    values: valuesArbitrary,
    change: fc.oneof(fc.constantFrom('keep', 'keep', 'delete'), valuesArbitrary),
  }),
  { maxLength: 40, size: 'max' },
);

/** Replaces all entries by replaying `history`, and returns the rows that remain. */
async function replayHistory(context, jobs, history) {
  const { db } = context;
  const toColumns = ({ jobIndex, ...values }) => ({
    ...values,
    jobId: jobs[jobIndex].id,
    quantityMilli: values.type === 'material' ? 1000 : null,
    unitCostMinor: values.type === 'material' ? values.amountMinor : null,
  });
  const rows = history.map(({ values }) => ({
    ...createRecordIdentity(context),
    ...toColumns(values),
    searchText: '',
  }));
  await db.delete(entriesTable);
  await insertRows(db, entriesTable, rows);

  for (const [index, { change }] of history.entries()) {
    const isRow = eq(entriesTable.id, rows[index].id);
    if (change === 'delete') await db.delete(entriesTable).where(isRow);
    else if (change !== 'keep') await db.update(entriesTable).set(toColumns(change)).where(isRow);
  }
  return history
    .filter(({ change }) => change !== 'delete')
    .map(({ values, change }) => (change === 'keep' ? values : change))
    .map((values) => ({ ...toColumns(values), clientId: jobs[values.jobIndex].clientId }));
}

async function assertForRandomLedgers(checkLedger) {
  const { ledger } = await createReportLedger([]);
  const clientIds = [];
  const jobs = [];
  while (clientIds.length < CLIENT_COUNT)
    clientIds.push(await addClient(ledger, { name: `Client ${clientIds.length}` }));
  while (jobs.length < JOB_COUNT) {
    const clientId = clientIds[jobs.length % CLIENT_COUNT];
    jobs.push({ id: await addJob(ledger, { clientId }), clientId });
  }
  await fc.assert(
    fc.asyncProperty(historyArbitrary, rangeArbitrary, async (history, range) => {
      const entries = await ledger.write(replayHistory, jobs, history);
      await checkLedger({ ledger, clientIds, jobs, entries, range });
    }),
    { numRuns: 40 },
  );
}

async function readAllPages(ledger, query, input) {
  const rows = [];
  for (let offset = 0; offset === rows.length; offset += SMALL_PAGE_SIZE) {
    rows.push(...(await ledger.read(query, { ...input, offset, limit: SMALL_PAGE_SIZE })));
  }
  return rows;
}

function sumFigures(entries, getAmount) {
  const income = sumTypes(entries, ['income'], getAmount);
  const costs = sumTypes(entries, COST_TYPES, getAmount);
  const payment = sumTypes(entries, ['payment'], getAmount);
  return { income, costs, payment, margin: income - costs, balance: income - payment };
}

async function sumListedEntries(ledger, filter) {
  const listedEntries = await ledger.read(listEntries, { ...filter, ...FIRST_PAGE });
  return sumFigures(listedEntries, (entry) => entry.signedMinor);
}

function modelJobs(jobs, entries, asOf) {
  return jobs.map((job) => {
    const jobEntries = filterByRange(entries, { to: asOf }).filter(({ jobId }) => jobId === job.id);
    const debts = listDebts(jobEntries);
    const [owedSince = null] = debts.map(({ date }) => date).sort();
    return { ...job, debts, owedSince, balance: sumFigures(jobEntries).balance };
  });
}

function groupByClient(jobs, clientIds) {
  return [...new Set(clientIds)].flatMap((clientId) => {
    const clientJobs = jobs.filter((job) => job.clientId === clientId);
    const clientAmount = Math.abs(sumNumbers(clientJobs.map(({ balance }) => balance)));
    return clientJobs.map(({ id, owedSince, balance }) => ({
      id,
      owedSince,
      amount: Math.abs(balance),
      clientAmount,
    }));
  });
}

test('the owed summary equals the model, and its age bands add up to owed', () =>
  assertForRandomLedgers(async ({ ledger, jobs, entries, range: { to: asOf } }) => {
    const jobModels = modelJobs(jobs, entries, asOf);
    const agingDate = asOf && asOf < TEST_TODAY ? asOf : TEST_TODAY;
    const owedByAge = sumDebtsByAge(
      jobModels.flatMap((job) => job.debts),
      agingDate,
    );

    expect(await ledger.read(getOwedSummary, asOf)).toEqual({
      owedByAge,
      owed: sumNumbers(owedByAge),
      paidInAdvance: sumNumbers(jobModels.map(({ balance }) => Math.max(-balance, 0))),
      outstanding: (await sumListedEntries(ledger, { range: { from: null, to: asOf } })).balance,
    });
  }));

test('the pages of unsettled jobs equal the model, in order', () =>
  assertForRandomLedgers(async ({ ledger, clientIds, jobs, entries, range: { to: asOf } }) => {
    const jobModels = modelJobs(jobs, entries, asOf);
    const prepaidJobs = jobModels.filter(({ balance }) => balance < 0);
    const owingJobs = jobModels
      .filter(({ balance }) => balance > 0)
      .sort((first, second) => first.owedSince.localeCompare(second.owedSince));
    const owingClientIds = owingJobs.map((job) => job.clientId);

    const rows = await readAllPages(ledger, listUnsettledJobs, { asOf });

    expect(rows).toMatchObject([
      ...groupByClient(owingJobs, owingClientIds),
      ...groupByClient(prepaidJobs, clientIds),
    ]);
    for (const row of rows) {
      expect(row.currentBalance).toBe((await sumListedEntries(ledger, { jobId: row.id })).balance);
    }
  }));

test('each chart bucket equals the model and the list of its range', () =>
  assertForRandomLedgers(async ({ ledger, entries, range }) => {
    const { buckets } = await ledger.read(getChart, range);

    for (const { range: bucketRange, ...figures } of buckets) {
      expect(sumFigures(filterByRange(entries, bucketRange))).toMatchObject(figures);
      expect(await sumListedEntries(ledger, { range: bucketRange })).toMatchObject(figures);
    }
  }));

test('each entry of the period is in exactly one chart bucket', () =>
  assertForRandomLedgers(async ({ ledger, entries, range }) => {
    const { buckets } = await ledger.read(getChart, range);

    for (const entry of filterByRange(entries, range)) {
      expect(buckets.flatMap((bucket) => filterByRange([entry], bucket.range))).toHaveLength(1);
    }
  }));

test.each(MARGIN_GROUPINGS)(
  'margins by %s equal the model and the lists that they open',
  (grouping) =>
    assertForRandomLedgers(async ({ ledger, entries, range }) => {
      const key = { job: 'jobId', client: 'clientId', category: 'category' }[grouping];
      const periodEntries = filterByRange(entries, range);

      const rows = await readAllPages(ledger, listMargins, { range, grouping });
      const summary = await ledger.read(getAdvancedSummary, range);

      for (const { filter, income, costs, margin } of rows) {
        const rowEntries = periodEntries.filter((entry) => entry[key] === filter[key]);
        expect(sumFigures(rowEntries)).toMatchObject({ income, costs, margin });
        expect(await sumListedEntries(ledger, { ...filter, range })).toMatchObject({
          income,
          costs,
          margin,
        });
      }
      for (const figure of ['income', 'costs', 'margin']) {
        expect(summary[figure]).toBe(sumFigures(periodEntries)[figure]);
        expect(sumNumbers(rows.map((row) => row[figure]))).toBe(summary[figure]);
      }
    }),
);
