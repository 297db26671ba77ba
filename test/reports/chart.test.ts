import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getChart } from '../../src/ledger/reports/chart';
import { createBarScale } from '../../src/ui/charts/scale';
import { UNBOUNDED_RANGE } from '../../src/values/period';
import { createReportLedger } from './reportLedger';

async function readChart(range, dates = []) {
  const { ledger } = await createReportLedger(
    dates.map((date) => ({ type: 'income', minor: 100, date })),
  );
  return ledger.read(getChart, range);
}

test.each([
  ['this month', '2027-01-01', '2027-01-31', '2026-02-01', '2027-01-31'],
  ['this quarter', '2027-01-01', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['a week in a past year', '2024-02-05', '2024-02-11', '2024-01-01', '2024-12-31'],
  ['this year', '2027-01-01', '2027-12-31', '2027-01-01', '2027-12-31'],
  ['all time without entries', null, null, '2026-02-01', '2027-01-31'],
])('%s is shown as twelve months', async (_name, from, to, expectedFrom, expectedTo) => {
  const { buckets } = await readChart({ from, to });

  expect(buckets).toHaveLength(12);
  expect([buckets[0].range.from, buckets[11].range.to]).toEqual([expectedFrom, expectedTo]);
});

test('a financial year from 6 April starts and ends with a partial month', async () => {
  const dates = ['2025-04-05', '2025-04-06', '2026-04-05', '2026-04-06'];

  const { buckets } = await readChart({ from: '2025-04-06', to: '2026-04-05' }, dates);

  expect([buckets[0], buckets[12]]).toMatchObject([
    { range: { from: '2025-04-06', to: '2025-04-30' }, income: 100 },
    { range: { from: '2026-04-01', to: '2026-04-05' }, income: 100 },
  ]);
});

test('a long period is shown as the years that have entries', async () => {
  const chart = await readChart(UNBOUNDED_RANGE, ['1926-05-01', '2026-02-01', '2026-11-30']);

  expect(chart).toMatchObject({
    unit: 'year',
    buckets: [
      { range: { from: '1926-01-01', to: '1926-12-31' }, income: 100 },
      { range: { from: '2026-01-01', to: '2026-12-31' }, income: 200 },
    ],
  });
});

test('a negative bar ends where a positive bar starts', () => {
  const scale = createBarScale([-25, 75], 100, 0);

  expect([scale(-25), scale(75)]).toEqual([
    { offset: 0, length: 25 },
    { offset: 25, length: 75 },
  ]);
});

test('every bar stays on the axis, also beside an inexact total', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.integer(), fc.constantFrom(0, 1, -1, NaN))), (values) => {
      for (const { offset, length } of values.map(createBarScale(values, 72, 3))) {
        expect(offset).toBeGreaterThanOrEqual(0);
        expect(offset + length).toBeLessThan(72.001);
      }
    }),
  );
});
