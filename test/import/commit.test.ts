import { describe, expect, test } from 'vitest';
import { listClients } from '../../src/ledger/clients/queries';
import { assignColumn } from '../../src/ledger/import/columns/fields';
import { commitImport } from '../../src/ledger/import/commit';
import { listExceededLimits, previewImport } from '../../src/ledger/import/preview';
import { addClient, addEntry, addJob, FIRST_PAGE, setPro } from '../support/records';
import { createTestLedger, dumpRecords } from '../support/testLedger';
import { importFile, previewFile, readTables, summarizeProblems } from './support';

const HEADER = 'date,client,project,job,category,amount';
const PURCHASE = '2026-01-05,Anna Rossi,House,Boiler,Fuel,40';

describe('entries', () => {
  test('creates the client, project and job that a row names', async () => {
    const { ledger } = await createTestLedger();
    await importFile(ledger, 'entries', [HEADER, PURCHASE]);
    const { clients, projects, jobs } = await dumpRecords(ledger);
    expect(clients).toMatchObject([{ name: 'Anna Rossi' }]);
    expect(projects).toMatchObject([{ name: 'House', client_id: clients[0].id }]);
    expect(jobs).toMatchObject([
      { title: 'Boiler', project_id: projects[0].id, expense_minor: 4000 },
    ]);
  });

  test('keeps two identical purchases of one file', async () => {
    const { ledger } = await createTestLedger();
    await importFile(ledger, 'entries', [HEADER, PURCHASE, PURCHASE]);
    expect((await dumpRecords(ledger)).entries).toHaveLength(2);
  });

  test('adds nothing the second time', async () => {
    const { ledger } = await createTestLedger();
    const lines = [
      HEADER,
      '2026-01-05,,,,Fuel,40',
      '2026-01-05,Anna Rossi,,,Fuel,40',
      PURCHASE,
      PURCHASE,
      '2026-01-05,,,Boiler,Fuel,40',
    ];
    await importFile(ledger, 'entries', lines);
    const recordsBefore = await dumpRecords(ledger);
    const preview = await importFile(ledger, 'entries', lines);
    expect(preview.existingRows).toHaveLength(5);
    expect(await dumpRecords(ledger)).toEqual(recordsBefore);
  });

  test('adds only the further copy of a purchase that is stored once', async () => {
    const { ledger } = await createTestLedger();
    await importFile(ledger, 'entries', [HEADER, PURCHASE]);
    const preview = await previewFile(ledger, 'entries', [HEADER, PURCHASE, PURCHASE]);
    expect([preview.existingRows.length, preview.newRows.length]).toEqual([1, 1]);
  });

  test('joins stored names and categories whatever their case and spacing', async () => {
    const { ledger } = await createTestLedger();
    const jobId = await addJob(ledger, { title: 'Boiler repair' });
    await addEntry(ledger, { jobId, category: 'Fuel' });
    await importFile(ledger, 'entries', [
      HEADER,
      '2026-01-05,ANNA  ROSSI,,boiler repair, fuel ,40',
    ]);
    expect((await dumpRecords(ledger)).entries[1]).toMatchObject({
      job_id: jobId,
      category: 'Fuel',
    });
  });

  test('reports a title that fits two jobs, unless the client decides', async () => {
    const { ledger } = await createTestLedger();
    await addJob(ledger, { title: 'Boiler' });
    await addJob(ledger, { title: 'Boiler', clientId: await addClient(ledger, { name: 'Lee' }) });
    const preview = await previewFile(ledger, 'entries', [
      HEADER,
      '2026-01-05,,,Boiler,,1',
      '2026-01-05,Lee,,Boiler,,2',
    ]);
    expect(summarizeProblems(preview.problems)).toEqual([[2, 'job', 'ambiguousJob']]);
  });

  test('reports a name that fits two clients', async () => {
    const { ledger } = await createTestLedger();
    await addClient(ledger);
    await addClient(ledger);
    const preview = await previewFile(ledger, 'entries', [HEADER, PURCHASE]);
    expect(summarizeProblems(preview.problems)).toEqual([[2, 'client', 'ambiguousClient']]);
  });

  test('puts rows without a job into the chosen job', async () => {
    const { ledger } = await createTestLedger();
    const jobId = await addJob(ledger);
    await importFile(ledger, 'entries', ['date,amount', '2026-01-05,40'], { jobId });
    expect((await dumpRecords(ledger)).jobs).toMatchObject([{ id: jobId, expense_minor: 4000 }]);
  });

  test('reads the columns that the user assigns', async () => {
    const { ledger } = await createTestLedger();
    const [table] = await readTables('entries', ['When,Amount,Paid', '2026-01-05,1,2']);
    const mapping = assignColumn(assignColumn(table.mapping, 0, 'date'), 2, 'amount');
    const preview = await ledger.read(previewImport, { table: { ...table, mapping }, choices: {} });
    expect(preview.totals).toEqual({ expense: 200 });
  });
});

describe('clients', () => {
  test('lists imported clients in name order and finds them by search', async () => {
    const { ledger } = await createTestLedger();
    await importFile(ledger, 'clients', ['Name', 'Zeta', 'Ábalos', 'Lee']);
    const clients = await ledger.read(listClients, { search: 'a', ...FIRST_PAGE });
    expect(clients.map((client) => client.name)).toEqual(['Ábalos', 'Zeta']);
  });

  test.each([
    ['the same number in another format', 'anna rossi,+39 333 1234567', 0],
    ['no number', 'Anna Rossi,', 0],
    ['the same number in Arabic digits', 'Anna Rossi,٣٣٣ ١٢٣٤٥٦٧', 0],
    ['another number', 'Anna Rossi,333 7654321', 1],
  ])('compares a namesake with %s', async (_name, row, expectedNewCount) => {
    const { ledger } = await createTestLedger();
    await addClient(ledger, { phone: '333-123-4567' });
    const preview = await previewFile(ledger, 'clients', ['Name,Phone', row]);
    expect(preview.newRows).toHaveLength(expectedNewCount);
  });

  test('adds nothing the second time', async () => {
    const { ledger } = await createTestLedger();
    const lines = ['Name,Phone', 'Lee,1', 'Lee,2', 'Anna,'];
    await importFile(ledger, 'clients', lines);
    await importFile(ledger, 'clients', lines);
    expect((await dumpRecords(ledger)).clients).toHaveLength(3);
  });
});

describe('transaction', () => {
  const buildLines = (rowCount) => [HEADER, ...Array(rowCount).fill(PURCHASE)];

  test('writes nothing for a preview', async () => {
    const { ledger } = await createTestLedger();
    const recordsBefore = await dumpRecords(ledger);
    await previewFile(ledger, 'entries', buildLines(1));
    expect(await dumpRecords(ledger)).toEqual(recordsBefore);
  });

  test('restores the previous records on undo', async () => {
    const { ledger } = await createTestLedger();
    await addEntry(ledger, { jobId: await addJob(ledger) });
    const recordsBefore = await dumpRecords(ledger);
    await importFile(ledger, 'entries', [
      HEADER,
      PURCHASE,
      '2026-01-05,Lee,,Roof,,1',
      '2026-01-05,,,Boiler repair,,2',
    ]);
    await ledger.undoLastWrite();
    expect(await dumpRecords(ledger)).toEqual(recordsBefore);
  });

  test('rolls back when cancelled after some rows were inserted', async () => {
    const { ledger } = await createTestLedger();
    await setPro(ledger, true);
    const recordsBefore = await dumpRecords(ledger);
    const preview = await previewFile(ledger, 'entries', buildLines(1000));
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.5 && controller.abort();
    await expect(
      ledger.write(commitImport, preview, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(await dumpRecords(ledger)).toEqual(recordsBefore);
  });

  test('adds nothing when one preview is confirmed twice', async () => {
    const { ledger } = await createTestLedger();
    await ledger.write(commitImport, await importFile(ledger, 'entries', buildLines(1)));
    expect((await dumpRecords(ledger)).entries).toHaveLength(1);
  });

  test('names the free limit that an import would pass', async () => {
    const { ledger } = await createTestLedger();
    expect(await ledger.read(listExceededLimits, { job: 50, entry: 301 })).toEqual([
      { kind: 'entry', needed: 301, remaining: 300 },
    ]);
  });

  test('refuses to write past a free limit', async () => {
    const { ledger } = await createTestLedger();
    await expect(importFile(ledger, 'entries', buildLines(301))).rejects.toMatchObject({
      code: 'entryLimitReached',
    });
  });
});
