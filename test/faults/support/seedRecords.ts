import { completeOnboarding } from '../../../src/ledger/settings/commands';
import { openLedger } from '../../../src/ledger/storage/openLedger';
import { addNote, addPhoto, NO_IMAGE, PICKED_IMAGE } from '../../support/attachments';
import { addClient, addEntry, addJob, addProject } from '../../support/records';

/** For code that runs outside a test, where `createTestLedger` is not available. */
export async function openOnboardedLedger(ports) {
  const ledger = await openLedger(ports);
  await ledger.write(completeOnboarding, { currencyCode: 'EUR', dateFormat: 'DMY' });
  return ledger;
}

/** Adds a record of every kind, with every kind of link, and returns their ids. */
export async function seedRecords(ledger) {
  const clientId = await addClient(ledger, { name: 'Ábalos & Söhne' });
  const joblessClientId = await addClient(ledger, { name: '山田 花子' });
  await addProject(ledger, { clientId: joblessClientId, name: 'Garden' });
  const projectId = await addProject(ledger, { clientId });
  const jobId = await addJob(ledger, { clientId, projectId, title: 'Boiler repair' });
  await addEntry(ledger, { jobId, type: 'income', amount: '100' });
  await addEntry(ledger, { jobId, type: 'payment', amount: '60' });
  await addEntry(ledger, { jobId, type: 'material', amount: '12.50', quantity: '3' });
  const entryId = await addEntry(ledger, { jobId, amount: '8', receipt: PICKED_IMAGE });
  const noteId = await addNote(ledger, { jobId, body: 'Caldaia rotta' });
  const photoId = await addPhoto(ledger, { jobId, caption: 'Old valve' });
  await addPhoto(ledger, { jobId, referenceLabel: 'Drawer 4', image: NO_IMAGE });
  return { clientId, joblessClientId, projectId, jobId, entryId, noteId, photoId };
}
