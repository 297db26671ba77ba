import { saveEntry } from '../../src/ledger/entries/commands';
import { toEntryForm } from '../../src/ledger/entries/form';
import { getEntry } from '../../src/ledger/entries/queries';
import { addJob, EUR_FORMAT } from './records';
import { createTestLedger } from './testLedger';

export async function createLedgerWithJob(jobFields = {}) {
  const { ledger, ports } = await createTestLedger();
  return { ledger, ports, jobId: await addJob(ledger, jobFields) };
}

/** Loads the entry into a form, applies `fields` and saves it. */
export async function editEntry(ledger, entryId, fields) {
  const form = { ...toEntryForm(await ledger.read(getEntry, entryId), EUR_FORMAT), ...fields };
  return ledger.write(saveEntry, { entryId, form, decimalMark: '.' });
}
