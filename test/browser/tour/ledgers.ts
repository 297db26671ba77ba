import { readFileSync } from 'node:fs';
import { addSampleRecords } from '../../../dev/sample/addSampleRecords';
import { createBackupFile } from '../../faults/support/backupFiles';
import { addNote, addPhoto, NO_IMAGE, PICKED_IMAGE } from '../../support/attachments';
import { addClient, addEntry, addJob, addProject } from '../../support/records';

/** The routes find these records by the start of their names. */
export const NAMES = {
  client: 'Abbey Hotel',
  project: 'East wing',
  job: 'Replace stop valves',
  entry: 'Brass valve',
  note: 'Water is off until noon',
  photo: 'Old valve',
};

const TYPICAL_VALUES = { nameSuffix: '', income: '1480', payment: '600', unitCost: '18.75' };
const LARGE_VALUES = {
  nameSuffix: ' Wohnungseigentümergemeinschaftsverwaltung, second floor and rear annexe',
  income: '9876543210.98',
  payment: '1234567890.12',
  unitCost: '2222222222.22',
};

async function addTourRecords(ledger, { nameSuffix, income, payment, unitCost }) {
  const clientId = await addClient(ledger, {
    name: NAMES.client + nameSuffix,
    company: 'مؤسسة النور (دبي)',
    phone: '+353 20 915 0100',
    email: 'abbey@example.com',
    address: '2 Abbey Street, Galway',
  });
  const projectId = await addProject(ledger, { clientId, name: NAMES.project + nameSuffix });
  const jobId = await addJob(ledger, {
    clientId,
    projectId,
    title: NAMES.job + nameSuffix,
    status: 'in_progress',
    quotedAmount: income,
    // The latest date makes this the first job in the list.
    startDate: '2027-01-28',
    dueDate: '2027-02-05',
    siteAddress: '2 Abbey Street, Galway',
  });
  await addEntry(ledger, { jobId, type: 'income', amount: income, date: '2027-01-08' });
  await addEntry(ledger, { jobId, type: 'payment', amount: payment, date: '2027-01-11' });
  await addEntry(ledger, { jobId, description: 'Diesel', amount: '24.60', date: '2027-01-14' });
  await addEntry(ledger, {
    jobId,
    type: 'material',
    isRefund: true,
    amount: unitCost,
    date: '2027-01-12',
  });
  await addEntry(ledger, {
    jobId,
    type: 'material',
    description: NAMES.entry + nameSuffix,
    quantity: '4',
    amount: unitCost,
    receipt: PICKED_IMAGE,
  });
  await addNote(ledger, { jobId, body: NAMES.note + nameSuffix });
  await addPhoto(ledger, { jobId, caption: NAMES.photo + nameSuffix });
  await addPhoto(ledger, { jobId, image: NO_IMAGE, referenceLabel: 'Drawer 4' });
}

/** Returns the bytes of a backup of the seeded ledger. */
async function seedLedger(ledger, ports, values) {
  await ledger.write(addSampleRecords);
  await addTourRecords(ledger, values);
  return readFileSync(await createBackupFile(ledger, ports));
}

export const seedTypicalLedger = (ledger, ports) => seedLedger(ledger, ports, TYPICAL_VALUES);

/** Has twelve-digit amounts and very long names. */
export const seedLargeValueLedger = (ledger, ports) => seedLedger(ledger, ports, LARGE_VALUES);
