import { expect, test } from 'vitest';
import { getClientDetail } from '../../src/ledger/clients/queries';
import { getProjectDetail } from '../../src/ledger/projects/queries';
import { getStatement } from '../../src/ledger/statements/queries';
import { addClient, addEntry, addJob, addProject } from '../support/records';
import { createTestLedger } from '../support/testLedger';

/** A project has a debt of 5 and a later deposit of 8. Its client also owes 1, another client 70. */
async function createLedgerWithDeposit() {
  const { ledger } = await createTestLedger();
  const clientId = await addClient(ledger);
  const projectId = await addProject(ledger, { clientId });
  async function addJobWithEntry(jobFields, type, amount, date = '2026-11-01') {
    const jobId = await addJob(ledger, jobFields);
    await addEntry(ledger, { jobId, type, amount, date });
    return jobId;
  }
  const jobId = await addJobWithEntry({ clientId, projectId }, 'income', '5');
  await addJobWithEntry({ clientId, projectId }, 'payment', '8', '2027-01-10');
  await addJobWithEntry({ clientId }, 'income', '1');
  await addJobWithEntry({}, 'income', '70');
  return { ledger, clientId, projectId, jobId };
}

test("a deposit does not hide a client's debt", async () => {
  const { ledger, clientId } = await createLedgerWithDeposit();

  const { balances } = await ledger.read(getClientDetail, clientId);

  expect(balances).toEqual({ outstanding: -200, owed: 600, paidInAdvance: 800 });
});

test("a deposit does not hide a project's debt", async () => {
  const { ledger, projectId } = await createLedgerWithDeposit();

  const { balances } = await ledger.read(getProjectDetail, projectId);

  expect(balances).toEqual({ outstanding: -300, owed: 500, paidInAdvance: 800 });
});

test("a client statement's balances are as of the end of its range", async () => {
  const { ledger, clientId } = await createLedgerWithDeposit();
  const range = { from: '2026-12-01', to: '2026-12-31' };

  const { balances } = await ledger.read(getStatement, { clientId, range });

  expect(balances).toEqual({ outstanding: 600, owed: 600, paidInAdvance: 0 });
});

test("a job statement's balances cover that job only", async () => {
  const { ledger, jobId } = await createLedgerWithDeposit();

  const { balances } = await ledger.read(getStatement, { jobId });

  expect(balances).toEqual({ outstanding: 500, owed: 500, paidInAdvance: 0 });
});
