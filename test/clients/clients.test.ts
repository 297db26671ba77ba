import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteClient, saveClient } from '../../src/ledger/clients/commands';
import { toClientForm } from '../../src/ledger/clients/form';
import { getClient, listClients } from '../../src/ledger/clients/queries';
import { setCollationLocale } from '../../src/ledger/nameOrder';
import { addClient, addJob, addProject, FIRST_PAGE } from '../support/records';
import { createTestLedger, dumpRecords } from '../support/testLedger';

async function listNames(ledger, search) {
  return (await ledger.read(listClients, { search, ...FIRST_PAGE })).map((client) => client.name);
}

test.each([
  ['en', ['Ábalos', 'bianchi', 'Öberg', 'Zeta']],
  ['sv', ['Ábalos', 'bianchi', 'Zeta', 'Öberg']],
])('names sort as the language "%s" sorts them', async (locale, expectedNames) => {
  const { ledger } = await createTestLedger();
  for (const name of ['Zeta', 'Öberg', 'Ábalos', 'bianchi']) await addClient(ledger, { name });
  await ledger.writeMetadata(setCollationLocale, locale);
  expect(await listNames(ledger)).toEqual(expectedNames);
});

test('names stay sorted through any sequence of additions and renames', async () => {
  const nameArbitrary = fc.string({
    unit: fc.constantFrom(...'aÁbZöł'),
    minLength: 1,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(nameArbitrary, fc.nat(20)), { minLength: 5, maxLength: 25 }),
      async (steps) => {
        const { ledger } = await createTestLedger();
        const namesById = new Map();
        for (const [name, index] of steps) {
          const clientId = [...namesById.keys()][index];
          namesById.set(
            await ledger.write(saveClient, { clientId, form: toClientForm({ name }) }),
            name,
          );
        }
        expect(await listNames(ledger)).toEqual(
          [...namesById.values()].sort(new Intl.Collator('en').compare),
        );
      },
    ),
    { numRuns: 15 },
  );
});

test.each(['LUCJA', 'acme', '3331234567', 'elm grove', 'example.com'])(
  'the query "%s" finds a client',
  async (search) => {
    const { ledger } = await createTestLedger();
    await addClient(ledger, { name: 'Other' });
    await addClient(ledger, {
      name: 'Łucja',
      company: 'Acme',
      phone: '333 123-4567',
      email: 'l@example.com',
      address: '1 Elm Grove',
    });
    expect(await listNames(ledger, search)).toEqual(['Łucja']);
  },
);

test('the open job count includes only open and in-progress jobs', async () => {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger);
  for (const status of ['open', 'in_progress', 'completed', 'paid', 'cancelled'])
    await addJob(ledger, { clientId, status });
  expect(await ledger.read(listClients, FIRST_PAGE)).toMatchObject([{ openJobCount: 2 }]);
});

test('the name limit counts characters, not UTF-16 units', async () => {
  const { ledger } = await createTestLedger();
  await addClient(ledger, { name: '🔧'.repeat(120) });
  await expect(addClient(ledger, { name: '🔧'.repeat(121) })).rejects.toMatchObject({
    issues: [{ path: ['name'] }],
  });
});

test('SQL syntax in a name is stored as text', async () => {
  const { ledger } = await createTestLedger();
  const name = "Robert'); DROP TABLE clients;--";
  await addClient(ledger, { name });
  expect(await listNames(ledger, name)).toEqual([name]);
});

test('saving an untouched client changes nothing', async () => {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger, { notes: 'Two\nlines' });
  const client = await ledger.read(getClient, clientId);
  await ledger.write(saveClient, { clientId, form: toClientForm(client) });
  expect(await ledger.read(getClient, clientId)).toEqual(client);
});

test('a client with a cancelled job cannot be deleted', async () => {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger);
  await addJob(ledger, { clientId, status: 'cancelled' });
  await expect(ledger.write(deleteClient, clientId)).rejects.toMatchObject({
    code: 'clientHasJobs',
  });
});

test('deleting a client deletes its projects', async () => {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger);
  await addProject(ledger, { clientId });
  await ledger.write(deleteClient, clientId);
  expect(await dumpRecords(ledger)).toMatchObject({ clients: [], projects: [] });
});

test('undo restores a deleted client and its projects exactly', async () => {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger, { phone: '0123', notes: '["a"] \\ 🔧' });
  await addProject(ledger, { clientId });
  const recordsBefore = await dumpRecords(ledger);
  await ledger.write(deleteClient, clientId);
  await ledger.undoLastWrite();
  expect(await dumpRecords(ledger)).toEqual(recordsBefore);
});
