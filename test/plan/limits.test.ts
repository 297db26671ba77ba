import { describe, expect, test } from 'vitest';
import { deleteEntry, saveEntry } from '../../src/ledger/entries/commands';
import { getEntry } from '../../src/ledger/entries/queries';
import { deleteJob } from '../../src/ledger/jobs/deleteJob';
import { deletePhoto } from '../../src/ledger/photos/commands';
import { isActionAllowed, listRecordUsage, PRO_FEATURES } from '../../src/ledger/plan/rules';
import { addPhoto } from '../support/attachments';
import { addEntry, addJob, buildEntryForm, setPro } from '../support/records';
import { createTestLedger } from '../support/testLedger';

const RECORD_FACTORIES = {
  // Cancelled jobs count against the limit too.
  job: (ledger) => addJob(ledger, { status: 'cancelled' }),
  entry: (ledger, jobId) => addEntry(ledger, { jobId }),
  photo: (ledger, jobId) => addPhoto(ledger, { jobId }),
};

/** Returns a free ledger whose `recordCount` records of `kind` were added under Pro. */
async function createFreeLedger(kind, recordCount) {
  const { ledger } = await createTestLedger();
  const jobId = kind === 'job' ? undefined : await addJob(ledger);
  const addRecord = () => RECORD_FACTORIES[kind](ledger, jobId);
  const recordIds = [];
  await setPro(ledger, true);
  while (recordIds.length < recordCount) recordIds.push(await addRecord());
  await setPro(ledger, false);
  return { ledger, jobId, recordIds, addRecord };
}

async function getUsage(ledger, kind) {
  return (await ledger.read(listRecordUsage)).find((usage) => usage.kind === kind);
}

describe.each([
  { kind: 'job', limit: 50, deleteRecord: deleteJob },
  { kind: 'entry', limit: 300, deleteRecord: deleteEntry },
  { kind: 'photo', limit: 30, deleteRecord: deletePhoto },
])('the $kind limit of $limit', ({ kind, limit, deleteRecord }) => {
  test('blocks the form once it is reached', async () => {
    const { ledger, addRecord } = await createFreeLedger(kind, limit - 1);
    expect(await ledger.read(isActionAllowed, kind)).toBe(true);

    await addRecord();

    expect(await ledger.read(isActionAllowed, kind)).toBe(false);
  });

  test('refuses the second of two concurrent writes for the last record', async () => {
    const { ledger, addRecord } = await createFreeLedger(kind, limit - 1);

    const [, secondWrite] = await Promise.allSettled([addRecord(), addRecord()]);

    expect(secondWrite.reason).toMatchObject({ code: `${kind}LimitReached`, params: { limit } });
    expect(await getUsage(ledger, kind)).toEqual({ kind, recordCount: limit, limit });
  });

  test('does not apply to Pro', async () => {
    const { ledger, addRecord } = await createFreeLedger(kind, limit);
    await setPro(ledger, true);

    await addRecord();

    expect(await getUsage(ledger, kind)).toEqual({ kind, recordCount: limit + 1, limit: null });
  });

  test('blocks neither a delete nor its undo after a lapse', async () => {
    const { ledger, recordIds } = await createFreeLedger(kind, limit + 2);

    await ledger.write(deleteRecord, recordIds[0]);
    await ledger.undoLastWrite();

    expect((await getUsage(ledger, kind)).recordCount).toBe(limit + 2);
  });
});

test('a lapse blocks new records above the limit', async () => {
  const { addRecord } = await createFreeLedger('job', 52);

  await expect(addRecord()).rejects.toMatchObject({ code: 'jobLimitReached' });
});

test('a record above the limit stays editable after a lapse', async () => {
  const { ledger, jobId, recordIds } = await createFreeLedger('entry', 301);
  const entryId = recordIds.at(-1);

  await ledger.write(saveEntry, {
    entryId,
    form: buildEntryForm({ jobId, amount: '42' }),
    decimalMark: '.',
  });

  expect((await ledger.read(getEntry, entryId)).amountMinor).toBe(4200);
});

test.each(PRO_FEATURES)('%s is allowed only with Pro', async (feature) => {
  const { ledger } = await createTestLedger();
  expect(await ledger.read(isActionAllowed, feature)).toBe(false);

  await setPro(ledger, true);

  expect(await ledger.read(isActionAllowed, feature)).toBe(true);
});
