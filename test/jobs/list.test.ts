import { expect, test } from 'vitest';
import { listJobs } from '../../src/ledger/jobs/list';
import { addClient, addEntry, addJob, addProject, FIRST_PAGE } from '../support/records';
import { createTestLedger } from '../support/testLedger';

/** Today is 2027-01-15, which is therefore the date of the undated job "Eaves". */
async function createJobList() {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger);
  const projectId = await addProject(ledger, { clientId });
  const atticId = await addJob(ledger, {
    title: 'Attic',
    clientId,
    projectId,
    status: 'in_progress',
    startDate: '2026-12-20',
    dueDate: '2027-01-14',
  });
  const boilerId = await addJob(ledger, {
    title: 'Boiler',
    clientId,
    status: 'completed',
    dueDate: '2026-11-30',
  });
  const cellarId = await addJob(ledger, {
    title: 'Cellar',
    status: 'open',
    startDate: '2027-01-10',
    dueDate: '2027-01-15',
  });
  await addJob(ledger, { title: 'Drain', status: 'cancelled', startDate: '2027-02-01' });
  await addJob(ledger, { title: 'Eaves', status: 'paid' });
  await addEntry(ledger, { jobId: atticId, type: 'income', amount: '90' });
  await addEntry(ledger, { jobId: boilerId, type: 'income', amount: '200' });
  await addEntry(ledger, { jobId: cellarId, type: 'payment', amount: '50' });

  async function listTitles(options) {
    const jobs = await ledger.read(listJobs, { ...FIRST_PAGE, ...options });
    return jobs.map((job) => job.title);
  }
  return { listTitles, clientId, projectId };
}

test.each([
  ['dateDescending', ['Drain', 'Eaves', 'Cellar', 'Attic', 'Boiler']],
  ['dateAscending', ['Boiler', 'Attic', 'Cellar', 'Eaves', 'Drain']],
  ['amountDescending', ['Boiler', 'Attic', 'Eaves', 'Drain', 'Cellar']],
  ['amountAscending', ['Cellar', 'Drain', 'Eaves', 'Attic', 'Boiler']],
  ['status', ['Cellar', 'Attic', 'Boiler', 'Eaves', 'Drain']],
])('sorts by %s across pages', async (sort, expectedTitles) => {
  const { listTitles } = await createJobList();

  const firstPage = await listTitles({ sort, offset: 0, limit: 3 });
  const secondPage = await listTitles({ sort, offset: 3, limit: 3 });

  expect([...firstPage, ...secondPage]).toEqual(expectedTitles);
});

test.each([
  ['several statuses', { statuses: ['open', 'paid'] }, ['Eaves', 'Cellar']],
  ['money owed, which excludes a deposit', { hasMoneyOwed: true }, ['Attic', 'Boiler']],
  ['overdue, which excludes finished jobs and today', { isOverdue: true }, ['Attic']],
  ['a range inside a span', { range: { from: '2027-01-01', to: '2027-01-02' } }, ['Attic']],
  [
    'a range with both ends included',
    { range: { from: '2026-11-30', to: '2026-12-20' } },
    ['Attic', 'Boiler'],
  ],
  [
    'the creation day of an undated job',
    { range: { from: '2027-01-15', to: '2027-01-15' } },
    ['Eaves', 'Cellar'],
  ],
  ['a range without an end', { range: { from: '2027-01-16', to: null } }, ['Drain']],
  ['two conditions at once', { hasMoneyOwed: true, statuses: ['completed'] }, ['Boiler']],
])('filters by %s', async (_name, filter, expectedTitles) => {
  const { listTitles } = await createJobList();

  expect(await listTitles(filter)).toEqual(expectedTitles);
});

test('filters by client', async () => {
  const { listTitles, clientId } = await createJobList();

  expect(await listTitles({ clientId })).toEqual(['Attic', 'Boiler']);
});

test('filters by project', async () => {
  const { listTitles, projectId } = await createJobList();

  expect(await listTitles({ projectId })).toEqual(['Attic']);
});
