import { expect, test } from 'vitest';
import { loadEntryDraft } from '../../src/ledger/entries/draft';
import { addJob } from '../support/records';
import { createTestLedger } from '../support/testLedger';

/** Creates a job per status, in order, and returns the index of a new entry's default job. */
async function getDefaultJobIndex(statuses) {
  const { ledger } = await createTestLedger();
  const jobIds = [];
  for (const status of statuses) jobIds.push(await addJob(ledger, { status }));
  return jobIds.indexOf((await ledger.read(loadEntryDraft, {})).initialValues.jobId);
}

test('a new entry skips paid and cancelled jobs', async () => {
  expect(await getDefaultJobIndex(['open', 'completed', 'paid', 'cancelled'])).toBe(1);
});

test('a new entry finds an open job that is older than the recent jobs', async () => {
  expect(await getDefaultJobIndex(['open', 'open', ...Array(6).fill('paid')])).toBe(1);
});

test('a new entry takes the most recent job if all are paid or cancelled', async () => {
  expect(await getDefaultJobIndex(['paid', 'cancelled'])).toBe(1);
});
