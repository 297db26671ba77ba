import { expect, test } from 'vitest';
import { saveClient } from '../../src/ledger/clients/commands';
import { toClientForm } from '../../src/ledger/clients/form';
import { listClients } from '../../src/ledger/clients/queries';
import { saveEntry } from '../../src/ledger/entries/commands';
import { addClient, addJob, buildEntryForm, FIRST_PAGE } from '../support/records';
import { createTestLedger, dumpRecords } from '../support/testLedger';

async function saveClientThenThrow(context) {
  await saveClient(context, { form: toClientForm({ name: 'Rolled back' }) });
  throw new Error('Injected failure');
}

test('a write that throws midway leaves no row and no total changed', async () => {
  const { ledger } = await createTestLedger();
  const jobId = await addJob(ledger);
  const recordsBefore = await dumpRecords(ledger);

  const failingWrite = ledger.write(async (context) => {
    await saveEntry(context, { form: buildEntryForm({ jobId }), decimalMark: '.' });
    await saveClientThenThrow(context);
  });

  await expect(failingWrite).rejects.toThrow('Injected failure');
  expect(await dumpRecords(ledger)).toEqual(recordsBefore);
});

test('a write started during a failing write is kept', async () => {
  const { ledger } = await createTestLedger();
  await Promise.allSettled([
    ledger.write(saveClientThenThrow),
    addClient(ledger, { name: 'Kept' }),
  ]);
  expect(await ledger.read(listClients, FIRST_PAGE)).toMatchObject([{ name: 'Kept' }]);
});

test('a read started during a write does not see its uncommitted rows', async () => {
  const { ledger } = await createTestLedger();
  let concurrentRead;

  const failingWrite = ledger.write(async (context) => {
    await saveClient(context, { form: toClientForm({ name: 'Uncommitted' }) });
    concurrentRead = ledger.read(listClients, FIRST_PAGE);
    await saveClientThenThrow(context);
  });

  await expect(failingWrite).rejects.toThrow('Injected failure');
  expect(await concurrentRead).toEqual([]);
});
