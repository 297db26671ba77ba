import { basename } from 'node:path';
import { describe, expect, test } from 'vitest';
import { addNote, addPhoto } from '../support/attachments';
import { addClient, addEntry, addJob, addProject } from '../support/records';
import {
  addCharges,
  DECEMBER,
  ENTRIES_HEADER,
  JANUARY,
  parseCsv,
  parseCsvZip,
} from '../support/sharing';
import { createSharingFixture } from './support';

async function createLedgerWithJob(options) {
  const fixture = await createSharingFixture(options);
  const { ledger } = fixture;
  const clientId = await addClient(ledger, { address: 'Via Roma 1', phone: '+39 02 1234' });
  const projectId = await addProject(ledger, { clientId });
  const jobId = await addJob(ledger, { clientId, projectId, siteAddress: 'Via Po 2' });
  await addEntry(ledger, { jobId, type: 'payment', amount: '60', date: '2027-01-31' });
  await addEntry(ledger, {
    jobId,
    type: 'income',
    amount: '100',
    date: '2026-12-31',
    reference: 'INV-1',
  });
  await addEntry(ledger, {
    jobId,
    type: 'income',
    amount: '10',
    date: '2027-01-01',
    isRefund: true,
  });
  return { ...fixture, clientId, projectId, jobId };
}

test('entries are exported oldest first, with both ends of the range included', async () => {
  const { exportRows } = await createLedgerWithJob();

  const rows = await exportRows({ range: JANUARY });

  expect(rows.map((row) => row.date)).toEqual(['2027-01-01', '2027-01-31']);
});

test('the jobs file has the jobs that are scheduled in the range or have entries in it', async () => {
  const { ledger, exportRows } = await createLedgerWithJob();
  await addJob(ledger, { title: 'In range', startDate: '2026-12-10' });
  await addJob(ledger, { title: 'Out of range', startDate: '2026-11-10' });

  const rows = await exportRows({ dataset: 'jobs', range: DECEMBER });

  expect(rows.map((row) => row.title)).toEqual(['In range', 'Boiler repair']);
});

test('the clients file has ids and all-time totals, whatever the range', async () => {
  const { exportRows, clientId } = await createLedgerWithJob();

  const rows = await exportRows({
    dataset: 'clients',
    range: { from: '2001-01-01', to: '2001-01-31' },
  });

  expect(rows).toMatchObject([
    { id: clientId, job_count: '1', income: '90.00', payments: '60.00', balance: '30.00' },
  ]);
});

test.each([
  [{ range: JANUARY }, 'entries_2027-01-01_2027-01-31.csv'],
  [{ range: { from: null, to: '2026-12-31' } }, 'entries_until-2026-12-31.csv'],
  [{ dataset: 'jobs', range: { from: '2027-01-01', to: null } }, 'jobs_from-2027-01-01.csv'],
  [{ dataset: 'clients', range: JANUARY }, 'clients_all-time.csv'],
  [{ dataset: 'all' }, 'all-records_all-time.zip'],
])('%j is named %s', async (request, expectedName) => {
  const { exportFile } = await createLedgerWithJob();

  expect(basename((await exportFile(request)).path)).toBe(expectedName);
});

test.each(['entries', 'jobs', 'all'])('an empty range of %s gives no file', async (dataset) => {
  const { exportFile } = await createLedgerWithJob();

  expect(await exportFile({ dataset, range: { from: null, to: '2020-01-01' } })).toBeNull();
});

describe('the zip', () => {
  test('keeps the eleven columns of the entries file', async () => {
    const { exportFile } = await createLedgerWithJob();

    const files = parseCsvZip((await exportFile({ dataset: 'all' })).path);

    expect(Object.keys(files['entries.csv'][0]).join(',')).toBe(ENTRIES_HEADER);
  });

  test('holds every kind of record, linked by id', async () => {
    const { ledger, exportFile, clientId, projectId, jobId } = await createLedgerWithJob();
    await addNote(ledger, { jobId, body: 'Valve replaced' });
    await addPhoto(ledger, { jobId, caption: 'Before' });

    const files = parseCsvZip((await exportFile({ dataset: 'all', range: DECEMBER })).path);

    expect(files).toMatchObject({
      'entry-details.csv': [{ reference: 'INV-1', refund: 'false', job_id: jobId }],
      'jobs.csv': [
        { id: jobId, site_address: 'Via Po 2', balance: '30.00', project_id: projectId },
      ],
      'clients.csv': [{ id: clientId, address: 'Via Roma 1', phone: "'+39 02 1234" }],
      'projects.csv': [{ id: projectId, name: 'Renovation', client_id: clientId }],
      'notes.csv': [{ body: 'Valve replaced', job_id: jobId }],
      'photos.csv': [{ caption: 'Before', job_id: jobId }],
    });
  });

  test('holds totals by month and type, with refunds subtracted', async () => {
    const { exportFile } = await createLedgerWithJob();

    const files = parseCsvZip((await exportFile({ dataset: 'all' })).path);

    expect(files['monthly-totals.csv']).toMatchObject([
      { month: '2026-12', income: '100.00', expenses: '0.00', materials: '0.00', payments: '0.00' },
      {
        month: '2027-01',
        income: '-10.00',
        expenses: '0.00',
        materials: '0.00',
        payments: '60.00',
      },
    ]);
  });
});

describe('the free plan', () => {
  test('exports the entries of the current month', async () => {
    const { exportRows } = await createLedgerWithJob({ isPro: false });

    expect(await exportRows({ range: JANUARY })).toHaveLength(2);
  });

  test.each([
    { range: { ...JANUARY, from: '2026-12-31' } },
    { range: { ...JANUARY, to: null } },
    { dataset: 'jobs', range: JANUARY },
    { dataset: 'clients', range: JANUARY },
    { dataset: 'all', range: JANUARY },
  ])('refuses %j', async (request) => {
    const { exportFile } = await createSharingFixture({ isPro: false });

    await expect(exportFile(request)).rejects.toMatchObject({ code: 'proRequired' });
  });
});

describe('an export of several chunks', () => {
  const ENTRY_COUNT = 2500;

  async function createLargeLedger() {
    const fixture = await createSharingFixture();
    const jobId = await addJob(fixture.ledger);
    await addCharges(fixture.ledger, jobId, ENTRY_COUNT);
    return { ...fixture, jobId };
  }

  test('has every row once, in order', async () => {
    const { exportRows } = await createLargeLedger();

    expect((await exportRows()).map((row) => row.description)).toEqual(
      Array.from({ length: ENTRY_COUNT }, (_, index) => `Visit ${index + 1}`),
    );
  });

  test('reports its progress', async () => {
    const { exportFile } = await createLargeLedger();
    const fractions = [];

    await exportFile({}, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([0, 0.4, 0.8, 1]);
  });

  test('excludes entries that are saved while it runs', async () => {
    const { ledger, ports, exportFile, jobId } = await createLargeLedger();
    const writes = [];

    const { path } = await exportFile(
      {},
      { onProgress: () => writes.push(addEntry(ledger, { jobId })) },
    );
    await Promise.all(writes);

    expect(parseCsv(await ports.files.readBytes(path))).toHaveLength(ENTRY_COUNT);
  });

  test('leaves no file when it is cancelled', async () => {
    const { ports, exportFile } = await createLargeLedger();
    const controller = new AbortController();
    const abortAfterFirstChunk = (fraction) => fraction > 0 && controller.abort();

    const result = exportFile({}, { signal: controller.signal, onProgress: abortAfterFirstChunk });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(await ports.files.listDirectory(ports.files.cacheDirectory)).toEqual([]);
  });
});
