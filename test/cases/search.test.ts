import { expect, test } from 'vitest';
import { highlightMatches } from '../../src/ledger/search/highlight';
import { searchLedger } from '../../src/ledger/search/searchLedger';
import { splitSearchTerms } from '../../src/values/foldedText';
import { addNote } from '../support/attachments';
import { addJob } from '../support/records';
import { createTestLedger } from '../support/testLedger';
import cases from './search.json';

test.each(cases)('$query in $text matches: $matches', async ({ text, query, matches }) => {
  const { ledger } = await createTestLedger();
  await addNote(ledger, { jobId: await addJob(ledger), body: text });

  const { groups } = await ledger.read(searchLedger, { query });

  expect(groups.map((group) => group.kind)).toEqual(matches ? ['note'] : []);
});

test.each(cases.filter(({ matches }) => matches))(
  '$query is highlighted in $text',
  ({ text, query }) => {
    const segments = highlightMatches(text, splitSearchTerms(query));

    expect(segments.some((segment) => segment.isMatch)).toBe(true);
  },
);
