import { describe, expect, test } from 'vitest';
import { loadEntryDraft } from '../../src/ledger/entries/draft';
import { getEntry } from '../../src/ledger/entries/queries';
import { listCategories, listDescriptionSuggestions } from '../../src/ledger/entries/suggestions';
import { listRecentJobs } from '../../src/ledger/jobs/choices';
import { createLedgerWithJob, editEntry } from '../support/ledgerWithJob';
import { addEntry, addJob } from '../support/records';

describe('a new entry', () => {
  test('defaults to the job of the last entry', async () => {
    const { ledger, jobId } = await createLedgerWithJob();
    await addJob(ledger);
    await addEntry(ledger, { jobId, date: '2020-01-01' });

    expect((await ledger.read(loadEntryDraft, {})).initialValues.jobId).toBe(jobId);
  });

  test('defaults to the last cost type, never to income or payment', async () => {
    const { ledger, jobId } = await createLedgerWithJob();
    for (const type of ['expense', 'material', 'income', 'payment'])
      await addEntry(ledger, { jobId, type });

    expect((await ledger.read(loadEntryDraft, {})).initialValues.type).toBe('material');
  });

  test('offers a job created since the last entry first', async () => {
    const { ledger, jobId } = await createLedgerWithJob();
    await addEntry(ledger, { jobId });
    const newJobId = await addJob(ledger);

    expect(await ledger.read(listRecentJobs)).toMatchObject([{ id: newJobId }, { id: jobId }]);
  });
});

describe('a description', () => {
  test('is offered once, with its latest category and unit cost', async () => {
    const { ledger, jobId } = await createLedgerWithJob();
    const fields = { jobId, type: 'material', description: 'Copper pipe' };
    await addEntry(ledger, { ...fields, amount: '7.50', category: 'Pipes' });
    await addEntry(ledger, { ...fields, amount: '6', category: 'Parts', date: '2026-01-01' });

    expect(
      await ledger.read(listDescriptionSuggestions, { type: 'material', search: 'PIPE cop' }),
    ).toEqual([{ description: 'Copper pipe', category: 'Pipes', unitCostMinor: 750 }]);
  });

  test.each([
    ['another type', { type: 'income', search: 'diesel' }],
    ['a match in its category', { type: 'expense', search: 'fuel' }],
    ['blank text', { type: 'expense', search: ' ' }],
  ])('is not offered for %s', async (_name, request) => {
    const { ledger, jobId } = await createLedgerWithJob();
    await addEntry(ledger, { jobId, description: 'Diesel', category: 'Fuel' });

    expect(await ledger.read(listDescriptionSuggestions, request)).toEqual([]);
  });
});

describe('a category', () => {
  test('used with the same type is offered first', async () => {
    const { ledger, jobId } = await createLedgerWithJob();
    await addEntry(ledger, { jobId, category: 'Fuel' });
    await addEntry(ledger, { jobId, category: 'Fuel' });
    await addEntry(ledger, { jobId, category: 'Labour', type: 'income' });

    expect(await ledger.read(listCategories, 'income')).toEqual(['Labour', 'Fuel']);
  });

  test.each([
    [' fuel ', 'Fuel', 'Fuel'],
    ['TOOL  HIRE', 'Tool hire', 'Tool hire'],
    ['électricité', 'Électricité', 'Électricité'],
    ['Cote', 'Côte', 'Cote'],
  ])('typed as "%s" beside "%s" is stored as "%s"', async (typedText, existing, expected) => {
    const { ledger, jobId } = await createLedgerWithJob();
    await addEntry(ledger, { jobId, category: existing });

    const entryId = await addEntry(ledger, { jobId, category: typedText });

    expect((await ledger.read(getEntry, entryId)).category).toBe(expected);
  });

  test('can have its letter case corrected by an edit', async () => {
    const { ledger, jobId } = await createLedgerWithJob();
    const entryId = await addEntry(ledger, { jobId, category: 'fUEL' });

    await editEntry(ledger, entryId, { category: 'Fuel' });

    expect((await ledger.read(getEntry, entryId)).category).toBe('Fuel');
  });
});
