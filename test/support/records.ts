import { entitlementCache } from '../../src/db/schema';
import { saveClient } from '../../src/ledger/clients/commands';
import { toClientForm } from '../../src/ledger/clients/form';
import { saveEntry } from '../../src/ledger/entries/commands';
import { toEntryForm } from '../../src/ledger/entries/form';
import { saveJob } from '../../src/ledger/jobs/commands';
import { toJobForm } from '../../src/ledger/jobs/form';
import { saveProject } from '../../src/ledger/projects/commands';
import { toProjectForm } from '../../src/ledger/projects/form';
import { TEST_TODAY } from './nodeDevice';

// Each helper takes form fields as typed, saves through the screens' command, and returns the id.

export const EUR_FORMAT = { currencyCode: 'EUR', minorDigits: 2, decimalMark: '.' };
export const FIRST_PAGE = { offset: 0, limit: 1000 };

export function buildJobForm(fields) {
  return { ...toJobForm({ title: 'Boiler repair' }, EUR_FORMAT), ...fields };
}

export function buildEntryForm(fields) {
  return {
    ...toEntryForm({ type: 'expense', date: TEST_TODAY }, EUR_FORMAT),
    amount: '10',
    ...fields,
  };
}

export function addClient(ledger, fields = {}) {
  return ledger.write(saveClient, { form: toClientForm({ name: 'Anna Rossi', ...fields }) });
}

export function addProject(ledger, fields) {
  return ledger.write(saveProject, { form: toProjectForm({ name: 'Renovation', ...fields }) });
}

/** Adds a client too, unless `fields.clientId` is set. */
export async function addJob(ledger, fields = {}) {
  const clientId = fields.clientId ?? (await addClient(ledger));
  return ledger.write(saveJob, { form: buildJobForm({ ...fields, clientId }), decimalMark: '.' });
}

/** For a material, `fields.amount` is the unit cost. */
export function addEntry(ledger, fields) {
  return ledger.write(saveEntry, { form: buildEntryForm(fields), decimalMark: '.' });
}

export function setPro(ledger, isPro) {
  return ledger.writeMetadata(({ db }) =>
    db.update(entitlementCache).set({ isPro, productId: isPro ? 'lifetime' : null }),
  );
}
