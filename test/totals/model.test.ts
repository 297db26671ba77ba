import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getClientDetail } from '../../src/ledger/clients/queries';
import { listEntries } from '../../src/ledger/entries/list';
import { getEntryTotals } from '../../src/ledger/entries/totals';
import { getJobDetail } from '../../src/ledger/jobs/queries';
import { getDashboard } from '../../src/ledger/reports/dashboard';
import { ENTRY_TYPES } from '../../src/values/enums';
import { addClient, FIRST_PAGE } from '../support/records';
import { createTestLedger } from '../support/testLedger';
import { applyStep, dayArbitrary, stepArbitrary } from './modelOperations';

const rangeArbitrary = fc.oneof(
  fc
    .tuple(dayArbitrary, dayArbitrary)
    .map((days) => ({ from: days.toSorted()[0], to: days.toSorted()[1] })),
  fc.record({ from: fc.constant(null), to: fc.option(dayArbitrary, { freq: 2 }) }),
);

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);
const isOpenJob = (job) => job.status === 'open' || job.status === 'in_progress';
const isInRange = (date, { from, to }) => (!from || date >= from) && (!to || date <= to);

function sumByType(entries) {
  const totals = { income: 0, expense: 0, payment: 0, material: 0 };
  for (const entry of entries) totals[entry.type] += entry.signedMinor;
  return totals;
}

function sumModel(model, predicate) {
  return sumByType(
    [...model.entries.values()].filter((entry) => predicate(entry, model.jobs.get(entry.jobId))),
  );
}

function assertAfterRandomSteps(checkLedger) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60 });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, rangeArbitrary, async (steps, range) => {
      const { ledger } = await createTestLedger();
      const model = {
        clientIds: [await addClient(ledger), await addClient(ledger)],
        jobs: new Map(),
        entries: new Map(),
      };
      for (const step of steps) await applyStep(ledger, model, step);
      await checkLedger(ledger, model, range);
    }),
    { numRuns: 25 },
  );
}

test('job and client totals equal the model', () =>
  assertAfterRandomSteps(async (ledger, model) => {
    for (const jobId of model.jobs.keys()) {
      const totals = sumModel(model, (entry) => entry.jobId === jobId);
      expect(await ledger.read(getJobDetail, jobId)).toMatchObject({
        totals,
        balanceMinor: totals.income - totals.payment,
      });
    }
    for (const clientId of model.clientIds) {
      const totals = sumModel(model, (entry, job) => job.clientId === clientId);
      expect(await ledger.read(getClientDetail, clientId)).toMatchObject({ totals });
    }
  }));

test('the six Dashboard cards equal the model', () =>
  assertAfterRandomSteps(async (ledger, model, range) => {
    const openJobs = [...model.jobs.values()].filter(isOpenJob);
    const balances = [...model.jobs.keys()]
      .map((jobId) =>
        sumModel(
          model,
          (entry) => entry.jobId === jobId && isInRange(entry.date, { to: range.to }),
        ),
      )
      .map((totals) => totals.income - totals.payment);

    expect(await ledger.read(getDashboard, range)).toMatchObject({
      totals: sumModel(model, (entry) => isInRange(entry.date, range)),
      openWork: {
        jobCount: openJobs.length,
        quoted: sumNumbers(openJobs.map((job) => job.quoted)),
      },
      balances: {
        outstanding: sumNumbers(balances),
        owed: sumNumbers(balances.filter((balance) => balance > 0)),
        paidInAdvance: sumNumbers(balances.filter((balance) => balance < 0).map(Math.abs)),
      },
    });
  }));

test('the list that each card opens, and its total, equal the model', () =>
  assertAfterRandomSteps(async (ledger, model, range) => {
    const filters = [
      ...ENTRY_TYPES.map((type) => ({ types: [type], range })),
      { types: ['income', 'payment'], range: { from: null, to: range.to } },
      { types: ENTRY_TYPES, range, isOpenWork: true },
      { types: ENTRY_TYPES, range, clientId: model.clientIds[0] },
    ];
    for (const filter of filters) {
      const expected = sumModel(
        model,
        (entry, job) =>
          filter.types.includes(entry.type) &&
          isInRange(entry.date, filter.range) &&
          (!filter.isOpenWork || isOpenJob(job)) &&
          (!filter.clientId || job.clientId === filter.clientId),
      );
      expect(await ledger.read(getEntryTotals, filter)).toEqual(expected);
      expect(sumByType(await ledger.read(listEntries, { ...filter, ...FIRST_PAGE }))).toEqual(
        expected,
      );
    }
  }));
