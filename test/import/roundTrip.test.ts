import { readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { exportRecords } from '../../src/ledger/export/exportRecords';
import { MAX_BYTE_COUNT } from '../../src/ledger/import/fileErrors';
import { changeCurrency } from '../../src/ledger/settings/currencyChange';
import { UNBOUNDED_RANGE } from '../../src/values/period';
import { addClient, addEntry, addJob, addProject, setPro } from '../support/records';
import { createTestLedger, dumpRecords } from '../support/testLedger';
import { importFile, readTables } from './support';

async function exportFile({ ledger, ports }, dataset, dialect) {
  await setPro(ledger, true);
  const { path } = await exportRecords(ledger, ports, { dataset, range: UNBOUNDED_RANGE, dialect });
  return readFileSync(path, 'utf8');
}

describe.each(['comma', 'semicolon'])('the %s export', (dialect) => {
  test.each([
    ['EUR', '1234.56'],
    ['KWD', '1.234'],
    ['JPY', '1234'],
  ])('of entries in %s is imported unchanged', async (currencyCode, amount) => {
    const source = await createTestLedger({ currencyCode });
    const clientId = await addClient(source.ledger, { name: '@Rossi; "Anna"' });
    const projectId = await addProject(source.ledger, { clientId });
    const jobId = await addJob(source.ledger, { clientId, projectId, title: 'Total' });
    const otherJobId = await addJob(source.ledger, { clientId, title: 'Total' });
    for (const fields of [
      { type: 'income', isHourly: true, quantity: '1.125', description: '=SUM(A1)\r\nline, 2 🔧' },
      { type: 'income', isRefund: true, description: "'quoted'" },
      { type: 'payment', isRefund: true, jobId: otherJobId },
      { type: 'expense', isRefund: true, category: '-Fuel' },
      { type: 'material', isRefund: true, quantity: '3' },
    ]) {
      await addEntry(source.ledger, { jobId, amount, ...fields });
    }
    const exportedText = await exportFile(source, 'entries', dialect);

    const target = await createTestLedger({ currencyCode });
    await importFile(target.ledger, 'entries', exportedText);

    expect(await exportFile(target, 'entries', dialect)).toBe(exportedText);
  });

  test('of entries adds nothing to its own ledger, even where two jobs share a title', async () => {
    const source = await createTestLedger();
    const clientId = await addClient(source.ledger);
    await addEntry(source.ledger, {
      jobId: await addJob(source.ledger, { clientId }),
      reference: 'R1',
    });
    await addEntry(source.ledger, { jobId: await addJob(source.ledger, { clientId }) });
    const preview = await importFile(
      source.ledger,
      'entries',
      await exportFile(source, 'entries', dialect),
    );
    expect(preview).toMatchObject({ newRows: [], problems: [] });
  });

  test('of clients is imported unchanged', async () => {
    const client = {
      name: 'Rossi, Anna',
      company: '=Rossi',
      phone: '+39 333 1234, 02 5678',
      email: 'anna@example.com',
      address: 'Via Roma 1\nMilano',
      notes: '- "side" door',
    };
    const source = await createTestLedger();
    await addClient(source.ledger, client);
    const target = await createTestLedger();
    await importFile(target.ledger, 'clients', await exportFile(source, 'clients', dialect));
    expect((await dumpRecords(target.ledger)).clients).toMatchObject([client]);
  });
});

describe('the detailed entries file of the zip export', () => {
  async function importNamesakes() {
    const { ledger, ports } = await createTestLedger();
    await setPro(ledger, true);
    const clientId = await addClient(ledger);
    await addEntry(ledger, {
      jobId: await addJob(ledger, { clientId }),
      type: 'income',
      amount: '90',
    });
    await addEntry(ledger, {
      jobId: await addJob(ledger, { clientId }),
      type: 'payment',
      amount: '90',
    });
    await addEntry(ledger, { jobId: await addJob(ledger), type: 'income', amount: '5' });
    const { path } = await exportRecords(ledger, ports, { dataset: 'all', range: UNBOUNDED_RANGE });
    const files = Object.entries(unzipSync(readFileSync(path)));
    const [, bytes] = files.find(([name]) => name.includes('entry-details'));

    const target = await createTestLedger();
    await importFile(target.ledger, 'entries', bytes);
    return { ledger: target.ledger, bytes };
  }

  test('keeps jobs with the same title apart', async () => {
    const { jobs } = await dumpRecords((await importNamesakes()).ledger);
    expect(jobs.map((job) => job.balance_minor)).toEqual([9000, -9000, 500]);
  });

  test('adds nothing the second time', async () => {
    const { ledger, bytes } = await importNamesakes();
    expect(await importFile(ledger, 'entries', bytes)).toMatchObject({ newRows: [], problems: [] });
  });
});

test('an amount that was rounded before a currency change is imported unchanged', async () => {
  const source = await createTestLedger({ currencyCode: 'JPY' });
  const jobId = await addJob(source.ledger, { clientId: await addClient(source.ledger) });
  await addEntry(source.ledger, { jobId, type: 'material', quantity: '1.5', amount: '333' });
  await source.ledger.write(changeCurrency, 'EUR');
  const target = await createTestLedger({ currencyCode: 'EUR' });

  await importFile(target.ledger, 'entries', await exportFile(source, 'entries', 'comma'));

  expect((await dumpRecords(target.ledger)).entries).toMatchObject([
    { quantity_milli: 1500, unit_cost_minor: 33_300, amount_minor: 50_000 },
  ]);
});

describe.each(['comma', 'semicolon'])('the whole %s zip export', (dialect) => {
  const client = { name: 'Rossi, Anna', phone: '+39 333 1234' };
  const entry = { type: 'income', reference: 'CN-7' };

  async function importZip(kind) {
    const { ledger, ports } = await createTestLedger();
    await setPro(ledger, true);
    const jobId = await addJob(ledger, { clientId: await addClient(ledger, client) });
    await addEntry(ledger, { jobId, amount: '12.50', isRefund: true, ...entry });
    const request = { dataset: 'all', range: UNBOUNDED_RANGE, dialect };
    const { path } = await exportRecords(ledger, ports, request);
    const target = await createTestLedger();
    await importFile(target.ledger, kind, readFileSync(path));
    return dumpRecords(target.ledger);
  }

  test('is imported as entries', async () => {
    expect((await importZip('entries')).entries).toMatchObject([{ ...entry, signed_minor: -1250 }]);
  });

  test('is imported as clients', async () => {
    expect((await importZip('clients')).clients).toMatchObject([client]);
  });
});

test('a zip export whose CSV file unpacks past the size limit is refused', async () => {
  const bytes = zipSync({ 'clients.csv': new Uint8Array(MAX_BYTE_COUNT + 1) }, { level: 1 });
  await expect(readTables('clients', bytes)).rejects.toMatchObject({ code: 'tooLarge' });
});
