import { expect, test } from 'vitest';
import { listEntries } from '../../src/ledger/entries/list';
import { saveJob, setJobStatus } from '../../src/ledger/jobs/commands';
import { getJob } from '../../src/ledger/jobs/queries';
import { JOB_STATUSES } from '../../src/values/enums';
import { createLedgerWithJob } from '../support/ledgerWithJob';
import { TEST_TODAY } from '../support/nodePorts';
import { addEntry, addJob, buildJobForm, FIRST_PAGE } from '../support/records';
import { createTestLedger } from '../support/testLedger';

const CREATION_DAY = '2027-01-10';
const CHANGE_DAY = '2027-02-20';

// The day of completedAt after a change to open, in_progress, completed, paid and cancelled.
test.each([
  ['open', [null, null, CHANGE_DAY, CHANGE_DAY, null]],
  ['in_progress', [null, null, CHANGE_DAY, CHANGE_DAY, null]],
  ['completed', [null, null, CREATION_DAY, CREATION_DAY, CREATION_DAY]],
  ['paid', [null, null, CHANGE_DAY, CREATION_DAY, CREATION_DAY]],
  ['cancelled', [null, null, CHANGE_DAY, CHANGE_DAY, null]],
])('completedAt follows each change from %s', async (initialStatus, expectedDays) => {
  const { ledger, ports } = await createTestLedger();
  const completionDays = [];

  for (const status of JOB_STATUSES) {
    ports.device.setCurrentTime(`${CREATION_DAY}T12:00:00Z`);
    const jobId = await addJob(ledger, { status: initialStatus });
    ports.device.setCurrentTime(`${CHANGE_DAY}T12:00:00Z`);
    await ledger.write(setJobStatus, { jobId, status });
    completionDays.push((await ledger.read(getJob, jobId)).completedAt?.slice(0, 10) ?? null);
  }

  expect(completionDays).toEqual(expectedDays);
});

test.each(JOB_STATUSES)('a job with status %s accepts entries', async (status) => {
  const { ledger, jobId } = await createLedgerWithJob({ status });

  await addEntry(ledger, { jobId, type: 'income', amount: '80' });

  expect(await ledger.read(getJob, jobId)).toMatchObject({ status, incomeMinor: 8000 });
});

async function createBilledJob(paidAmount) {
  const { ledger, jobId } = await createLedgerWithJob();
  await addEntry(ledger, { jobId, type: 'income', amount: '100', date: '2027-01-02' });
  await addEntry(ledger, { jobId, type: 'payment', amount: paidAmount, date: '2027-01-02' });
  return { ledger, jobId };
}

test('marking a job paid without settling keeps its balance', async () => {
  const { ledger, jobId } = await createBilledJob('60');

  await ledger.write(setJobStatus, { jobId, status: 'paid' });

  expect(await ledger.read(getJob, jobId)).toMatchObject({ status: 'paid', balanceMinor: 4000 });
});

test('settling records the balance as a payment dated today', async () => {
  const { ledger, jobId } = await createBilledJob('60');

  await ledger.write(setJobStatus, { jobId, status: 'paid', shouldSettle: true });

  const [latestEntry] = await ledger.read(listEntries, FIRST_PAGE);
  expect(latestEntry).toMatchObject({ type: 'payment', signedMinor: 4000, date: TEST_TODAY });
});

test.each(['100', '120'])('settling adds nothing once %s of 100 is paid', async (paidAmount) => {
  const { ledger, jobId } = await createBilledJob(paidAmount);

  await ledger.write(setJobStatus, { jobId, status: 'paid', shouldSettle: true });

  expect((await ledger.read(getJob, jobId)).entryCount).toBe(2);
});

test('the job editor can settle too', async () => {
  const { ledger, jobId } = await createBilledJob('60');
  const { clientId } = await ledger.read(getJob, jobId);
  const form = buildJobForm({ clientId, status: 'paid' });

  await ledger.write(saveJob, { jobId, form, decimalMark: '.', shouldSettle: true });

  expect(await ledger.read(getJob, jobId)).toMatchObject({ status: 'paid', balanceMinor: 0 });
});

test('a refused settlement keeps the status', async () => {
  const { ledger, jobId } = await createBilledJob('60');
  await addEntry(ledger, { jobId, type: 'income', amount: '100000000000' });

  await expect(
    ledger.write(setJobStatus, { jobId, status: 'paid', shouldSettle: true }),
  ).rejects.toThrow('totalTooLarge');

  expect((await ledger.read(getJob, jobId)).status).toBe('open');
});
