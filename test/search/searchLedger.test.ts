import { expect, test } from 'vitest';
import { searchLedger } from '../../src/ledger/search/searchLedger';
import { addNote, addPhoto, NO_IMAGE } from '../support/attachments';
import { addClient, addEntry, addJob, addProject } from '../support/records';
import { createTestLedger } from '../support/testLedger';

async function createLedgerWithEveryKind() {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger, {
    name: 'Anna Rossi',
    company: 'Panetteria',
    phone: '(055) 123-4567',
    email: 'info@example.com',
    address: 'Via Dante 4',
  });
  await addProject(ledger, { clientId, name: 'Renovation' });
  const jobId = await addJob(ledger, {
    clientId,
    title: 'Boiler',
    description: 'No hot water',
    siteAddress: 'Corso Italia',
  });
  await addEntry(ledger, {
    jobId,
    description: 'Diesel',
    category: 'Travel',
    reference: 'INV-204',
  });
  await addNote(ledger, { jobId, body: 'Key is under the mat' });
  await addPhoto(ledger, { jobId, image: NO_IMAGE, caption: 'Valve', referenceLabel: 'Drawer 3' });
  return ledger;
}

async function createLedgerWithJobs(jobCount) {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger);
  for (let index = 1; index <= jobCount; index += 1)
    await addJob(ledger, { clientId, title: `Tap ${index}` });
  return ledger;
}

async function searchJobs(ledger, request) {
  const { groups } = await ledger.read(searchLedger, request);
  const { hits, hasMore } = groups.find((group) => group.kind === 'job');
  return { titles: hits.map((hit) => hit.jobTitle), hasMore };
}

test.each([
  ['client', ['rossi', 'panett', '0551234567', '@example', 'dante']],
  ['project', ['novat']],
  ['job', ['boiler', 'water hot', 'corso']],
  ['entry', ['diesel', 'travel', 'inv-204']],
  ['note', ['mat key']],
  ['photo', ['valve', 'drawer']],
])('every searched field finds its %s and no other record', async (kind, queries) => {
  const ledger = await createLedgerWithEveryKind();

  for (const query of queries) {
    const { groups } = await ledger.read(searchLedger, { query });
    expect(groups, query).toMatchObject([{ kind, hits: [{ kind }] }]);
  }
});

test('SQL and pattern characters match only themselves', async () => {
  const { ledger } = await createTestLedger();
  const titles = ['%', '_', '*', '?', '[a-z]', '\\', "'", '"', '^'];
  for (const title of titles) await addJob(ledger, { title });

  for (const query of titles) expect((await searchJobs(ledger, { query })).titles).toEqual([query]);
});

test("a word of the client's name narrows the matching jobs", async () => {
  const ledger = await createLedgerWithJobs(1);
  await addJob(ledger, {
    title: 'Garden tap',
    clientId: await addClient(ledger, { name: 'Bruno' }),
  });

  expect((await searchJobs(ledger, { query: 'bruno tap' })).titles).toEqual(['Garden tap']);
});

test('a group holds its five newest hits by default', async () => {
  const ledger = await createLedgerWithJobs(6);

  expect(await searchJobs(ledger, { query: 'tap' })).toEqual({
    titles: ['Tap 6', 'Tap 5', 'Tap 4', 'Tap 3', 'Tap 2'],
    hasMore: true,
  });
});

test('a raised limit returns the remaining hits', async () => {
  const ledger = await createLedgerWithJobs(6);

  const { titles, hasMore } = await searchJobs(ledger, { query: 'tap', limits: { job: 6 } });

  expect([titles.length, hasMore]).toEqual([6, false]);
});

test('a blank query returns the newest records', async () => {
  const ledger = await createLedgerWithJobs(4);

  expect((await searchJobs(ledger, { query: ' ' })).titles).toEqual(['Tap 4', 'Tap 3', 'Tap 2']);
});
