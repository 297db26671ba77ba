import { expect, test } from 'vitest';
import { getOwedSummary } from '../../src/ledger/reports/whoOwes';
import { createReportLedger } from '../reports/reportLedger';
import cases from './owed.json';

test.each(cases)('case %#: $owed is owed as of $asOf', async ({ asOf, entries, ...expected }) => {
  const { ledger } = await createReportLedger(entries);

  expect(await ledger.read(getOwedSummary, asOf)).toEqual(expected);
});
