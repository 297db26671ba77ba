import { expect, test } from 'vitest';
import { getAdvancedSummary } from '../../src/ledger/reports/advancedSummary';
import { listMargins } from '../../src/ledger/reports/margins';
import { UNBOUNDED_RANGE } from '../../src/values/period';
import { TEST_TODAY } from '../support/nodePorts';
import { FIRST_PAGE, setPro } from '../support/records';
import { createReportLedger } from './reportLedger';

const ENTRIES = [
  { job: 'Roof', type: 'income', minor: 10000, category: 'Labour' },
  { job: 'Roof', type: 'material', minor: 3750, category: 'Parts' },
  { job: 'Tap', type: 'income', minor: 2500, category: 'Labour' },
  { job: 'Sink', type: 'expense', minor: 1000 },
  { job: 'Kitchen', type: 'payment', minor: 99900, category: 'Deposit' },
].map((entry) => ({ ...entry, date: TEST_TODAY }));

const CATEGORY_REQUEST = { grouping: 'category', range: UNBOUNDED_RANGE, ...FIRST_PAGE };

test('margin is income minus costs, whatever was paid', async () => {
  const { ledger } = await createReportLedger(ENTRIES);

  expect(await ledger.read(getAdvancedSummary, UNBOUNDED_RANGE)).toMatchObject({
    income: 12500,
    costs: 4750,
    margin: 7750,
    marginPermille: 620,
  });
});

test('no job is among both the best and the worst', async () => {
  const { ledger } = await createReportLedger(ENTRIES);

  expect(await ledger.read(getAdvancedSummary, UNBOUNDED_RANGE)).toMatchObject({
    bestJobs: [{ name: 'Roof' }, { name: 'Tap' }],
    worstJobs: [{ name: 'Sink' }],
  });
});

test('categories are ordered by size, and those with payments only are omitted', async () => {
  const { ledger } = await createReportLedger(ENTRIES);

  expect(await ledger.read(listMargins, CATEGORY_REQUEST)).toMatchObject([
    { name: 'Labour', margin: 12500, marginPermille: 1000 },
    { name: 'Parts', margin: -3750, marginPermille: null },
    { name: null, margin: -1000, marginPermille: null },
  ]);
});

test.each([
  ['getAdvancedSummary', getAdvancedSummary, UNBOUNDED_RANGE],
  ['listMargins', listMargins, CATEGORY_REQUEST],
])('%s is refused on the free plan', async (_name, query, input) => {
  const { ledger } = await createReportLedger([]);
  await setPro(ledger, false);

  await expect(ledger.read(query, input)).rejects.toMatchObject({ code: 'proRequired' });
});
