import fc from 'fast-check';
import { deleteEntry, saveEntry } from '../../src/ledger/entries/commands';
import { saveJob } from '../../src/ledger/jobs/commands';
import { deleteJob } from '../../src/ledger/jobs/deleteJob';
import { addDays } from '../../src/values/day';
import { ENTRY_TYPES, JOB_STATUSES } from '../../src/values/enums';
import { buildEntryForm, buildJobForm } from '../support/records';

// Each operation is applied to a real ledger and to a model: { clientIds, jobs: Map, entries: Map }.

export const dayArbitrary = fc.nat(90).map((offset) => addDays('2026-11-15', offset));

const toAmountText = (minor) =>
  `${Math.floor(minor / 100)}.${String(minor % 100).padStart(2, '0')}`;
const pickKey = (map, index) => [...map.keys()][index % map.size];

async function writeJob(ledger, model, jobId, { parentIndex, status, minor }) {
  const clientId = model.clientIds[parentIndex % model.clientIds.length];
  const form = buildJobForm({ clientId, status, quotedAmount: toAmountText(minor) });
  const savedId = await ledger.write(saveJob, { jobId, form, decimalMark: '.' });
  model.jobs.set(savedId, { clientId, status, quoted: minor });
}

async function writeEntry(
  ledger,
  model,
  entryId,
  { parentIndex, type, minor, quantity, date, isRefund },
) {
  const jobId = pickKey(model.jobs, parentIndex);
  if (!jobId) return;
  const form = buildEntryForm({
    jobId,
    type,
    date,
    isRefund,
    amount: toAmountText(minor),
    quantity: String(quantity),
  });
  const savedId = await ledger.write(saveEntry, { entryId, form, decimalMark: '.' });
  const amount = type === 'material' ? minor * quantity : minor;
  model.entries.set(savedId, { jobId, type, date, signedMinor: isRefund ? -amount : amount });
}

async function removeEntry(ledger, model, { recordIndex, isUndone }) {
  const entryId = pickKey(model.entries, recordIndex);
  if (!entryId) return;
  await ledger.write(deleteEntry, entryId);
  if (isUndone) return ledger.undoLastWrite();
  model.entries.delete(entryId);
}

async function removeJob(ledger, model, { recordIndex, isUndone }) {
  const jobId = pickKey(model.jobs, recordIndex);
  if (!jobId) return;
  await ledger.write(deleteJob, jobId);
  if (isUndone) return ledger.undoLastWrite();
  model.jobs.delete(jobId);
  model.entries = new Map([...model.entries].filter(([, entry]) => entry.jobId !== jobId));
}

// An edit picks a new parent too, so it also moves the record.
const OPERATIONS = {
  createJob: (ledger, model, step) => writeJob(ledger, model, undefined, step),
  editJob: (ledger, model, step) =>
    writeJob(ledger, model, pickKey(model.jobs, step.recordIndex), step),
  createEntry: (ledger, model, step) => writeEntry(ledger, model, undefined, step),
  editEntry: (ledger, model, step) =>
    writeEntry(ledger, model, pickKey(model.entries, step.recordIndex), step),
  removeEntry,
  removeJob,
};

const OPERATION_WEIGHTS = {
  createJob: 3,
  editJob: 2,
  createEntry: 10,
  editEntry: 4,
  removeEntry: 2,
  removeJob: 1,
};

export const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  recordIndex: fc.nat(100),
  parentIndex: fc.nat(100),
  status: fc.constantFrom(...JOB_STATUSES),
  type: fc.constantFrom(...ENTRY_TYPES),
  minor: fc.integer({ min: 1, max: 1e12 }),
  quantity: fc.integer({ min: 1, max: 9 }),
  date: dayArbitrary,
  isRefund: fc.boolean(),
  isUndone: fc.boolean(),
});

export function applyStep(ledger, model, step) {
  return OPERATIONS[step.operation](ledger, model, step);
}
