import { deleteAllData } from '../../../src/ledger/backup/deleteAllData';
import {
  deleteReplacedLedger,
  swapReplacedLedger,
} from '../../../src/ledger/backup/replacedLedger';
import { deleteClient, saveClient } from '../../../src/ledger/clients/commands';
import { toClientForm } from '../../../src/ledger/clients/form';
import { deleteEntry, saveEntry } from '../../../src/ledger/entries/commands';
import { saveJob, setJobStatus } from '../../../src/ledger/jobs/commands';
import { deleteJob } from '../../../src/ledger/jobs/deleteJob';
import { setCollationLocale } from '../../../src/ledger/nameOrder';
import { deleteNote, saveNote } from '../../../src/ledger/notes/commands';
import { deletePhoto, savePhoto } from '../../../src/ledger/photos/commands';
import { toPhotoForm } from '../../../src/ledger/photos/form';
import { savePurchaseStatus } from '../../../src/ledger/plan/entitlement';
import { deleteProject, saveProject } from '../../../src/ledger/projects/commands';
import { toProjectForm } from '../../../src/ledger/projects/form';
import {
  completeOnboarding,
  saveBusinessDetails,
  updatePreferences,
} from '../../../src/ledger/settings/commands';
import { changeCurrency } from '../../../src/ledger/settings/currencyChange';
import { importFile } from '../../import/support';
import { addNote, addPhoto, PICKED_IMAGE } from '../../support/attachments';
import {
  addClient,
  addEntry,
  addJob,
  addProject,
  buildEntryForm,
  buildJobForm,
} from '../../support/records';
import { createBackupFile, restoreBackupFile } from './backupFiles';

const CLIENTS_CSV = ['name,email', 'Mario Bianchi,mario@example.com'];
const ENTRIES_CSV = [
  'date,job,client,project,type,amount',
  '2027-01-10,Rewiring,Luca Verdi,Kitchen,income,250.00',
  '2027-01-11,Rewiring,Luca Verdi,Kitchen,payment,100.00',
];

/** `run` receives the ledger, the ports, the ids from `seedRecords` and `backupPath`. */
const defineStep = (name, run) => ({ name, run });

const defineWrite = (name, command, buildInput) =>
  defineStep(name, (scope) => scope.ledger.write(command, buildInput(scope)));

const addUndoStep = (step) => [
  step,
  { name: `undo: ${step.name}`, isUndo: true, run: ({ ledger }) => ledger.undoLastWrite() },
];

const restoreSeedBackup = ({ ledger, ports, backupPath }) =>
  restoreBackupFile(ledger, ports, backupPath);

/** Every kind of write. In this order they end in the seeded state, so they can run in a loop. */
export const WRITE_STEPS = [
  defineStep('activate Pro', ({ ledger }) =>
    ledger.writeMetadata(savePurchaseStatus, { status: 'active', productId: 'monthly' }),
  ),
  defineStep('add a client', ({ ledger }) => addClient(ledger, { name: 'Östen' })),
  defineWrite('edit a client', saveClient, ({ clientId }) => ({
    clientId,
    form: toClientForm({ name: 'Zeta' }),
  })),
  defineStep('change the collation', ({ ledger }) =>
    ledger.writeMetadata(setCollationLocale, 'sv'),
  ),
  defineStep('add a project', ({ ledger, clientId }) => addProject(ledger, { clientId })),
  defineStep('add a job', ({ ledger, clientId }) => addJob(ledger, { clientId })),
  defineWrite('edit a job', saveJob, ({ jobId, clientId, projectId }) => ({
    jobId,
    form: buildJobForm({ clientId, projectId, title: 'New boiler' }),
    decimalMark: '.',
  })),
  defineStep('add income that is paid now', ({ ledger, jobId }) =>
    addEntry(ledger, { jobId, type: 'income', isPaidNow: true }),
  ),
  defineStep('add an entry with a receipt', ({ ledger, jobId }) =>
    addEntry(ledger, { jobId, receipt: PICKED_IMAGE }),
  ),
  defineWrite('edit an entry and replace its receipt', saveEntry, ({ entryId, jobId }) => ({
    entryId,
    form: buildEntryForm({ jobId, amount: '9', date: '2026-12-31', receipt: PICKED_IMAGE }),
    decimalMark: '.',
  })),
  defineWrite('settle a job', setJobStatus, ({ jobId }) => ({
    jobId,
    status: 'paid',
    shouldSettle: true,
  })),
  defineStep('add a note', ({ ledger, jobId }) => addNote(ledger, { jobId })),
  defineWrite('edit a note', saveNote, ({ noteId, jobId }) => ({
    noteId,
    form: { jobId, body: 'Fixed' },
  })),
  defineStep('add a photo', ({ ledger, jobId }) => addPhoto(ledger, { jobId })),
  defineWrite('replace a photo', savePhoto, ({ photoId, jobId }) => ({
    photoId,
    form: { ...toPhotoForm({ jobId }), image: PICKED_IMAGE },
  })),
  ...addUndoStep(defineWrite('delete a photo', deletePhoto, ({ photoId }) => photoId)),
  ...addUndoStep(defineWrite('delete a note', deleteNote, ({ noteId }) => noteId)),
  ...addUndoStep(defineWrite('delete an entry', deleteEntry, ({ entryId }) => entryId)),
  ...addUndoStep(defineWrite('delete a job', deleteJob, ({ jobId }) => jobId)),
  ...addUndoStep(defineWrite('delete a project', deleteProject, ({ projectId }) => projectId)),
  ...addUndoStep(defineWrite('delete a client', deleteClient, (scope) => scope.joblessClientId)),
  defineStep('import clients', ({ ledger }) => importFile(ledger, 'clients', CLIENTS_CSV)),
  ...addUndoStep(
    defineStep('import entries', ({ ledger }) => importFile(ledger, 'entries', ENTRIES_CSV)),
  ),
  defineWrite('move a project', saveProject, ({ projectId, joblessClientId }) => ({
    projectId,
    form: toProjectForm({ name: 'Moved', clientId: joblessClientId }),
  })),
  defineWrite('change the currency', changeCurrency, () => 'KWD'),
  defineWrite('change preferences', updatePreferences, () => ({ dateFormat: 'YMD' })),
  defineWrite('save business details', saveBusinessDetails, () => ({
    businessName: 'Rossi Plumbing',
    businessContact: '',
    paymentDetails: '',
  })),
  defineStep('back up', ({ ledger, ports }) => createBackupFile(ledger, ports)),
  defineStep('restore', restoreSeedBackup),
  defineStep('bring back the replaced ledger', ({ ledger, ports }) =>
    swapReplacedLedger(ledger, ports),
  ),
  defineStep('delete all data', ({ ledger, ports }) => deleteAllData(ledger, ports)),
  defineWrite('complete onboarding', completeOnboarding, () => ({
    currencyCode: 'JPY',
    dateFormat: 'YMD',
  })),
  { name: 'restore again', isRepeat: true, run: restoreSeedBackup },
  defineStep('delete the replaced ledger', ({ ledger }) => ledger.read(deleteReplacedLedger)),
  defineStep('end Pro', ({ ledger }) =>
    ledger.writeMetadata(savePurchaseStatus, { status: 'inactive', productId: null }),
  ),
];
