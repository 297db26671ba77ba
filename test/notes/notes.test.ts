import { expect, test } from 'vitest';
import { deleteNote, saveNote } from '../../src/ledger/notes/commands';
import { getNote, listNotes } from '../../src/ledger/notes/queries';
import { addNote } from '../support/attachments';
import { createLedgerWithJob } from '../support/ledgerWithJob';
import { addJob, FIRST_PAGE } from '../support/records';

const EDIT_TIME = '2027-02-01T09:00:00.000Z';

test('lists the notes of one job, newest first', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  await addNote(ledger, { jobId, body: 'First' });
  await addNote(ledger, { jobId, body: 'Second' });
  await addNote(ledger, { jobId: await addJob(ledger), body: 'Other job' });

  const notes = await ledger.read(listNotes, { jobId, ...FIRST_PAGE });

  expect(notes.map((note) => note.body)).toEqual(['Second', 'First']);
});

test('trims a note and keeps its line breaks', async () => {
  const { ledger, jobId } = await createLedgerWithJob();

  const noteId = await addNote(ledger, { jobId, body: ' Code 1234\n\nDog in yard\n' });

  expect((await ledger.read(getNote, noteId)).body).toBe('Code 1234\n\nDog in yard');
});

test('an edit updates the text, search text and updatedAt only', async () => {
  const { ledger, ports, jobId } = await createLedgerWithJob();
  const noteId = await addNote(ledger, { jobId });
  const originalNote = await ledger.read(getNote, noteId);
  ports.device.setCurrentTime(EDIT_TIME);

  await ledger.write(saveNote, { noteId, form: { jobId, body: 'Caffè' } });

  expect(await ledger.read(getNote, noteId)).toEqual({
    ...originalNote,
    body: 'Caffè',
    searchText: 'caffe',
    updatedAt: expect.stringMatching(/^2027-02-01T09:00/),
  });
});

test('saving an untouched note keeps updatedAt', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const noteId = await addNote(ledger, { jobId, body: 'Same' });
  const originalNote = await ledger.read(getNote, noteId);

  await ledger.write(saveNote, { noteId, form: { jobId, body: 'Same' } });

  expect(await ledger.read(getNote, noteId)).toEqual(originalNote);
});

test('the length limit counts code points', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const body = '🔧'.repeat(10_000);

  const noteId = await addNote(ledger, { jobId, body });

  expect((await ledger.read(getNote, noteId)).body).toBe(body);
});

test.each([
  ['required', { body: ' \n ' }],
  ['tooLong', { body: 'a'.repeat(10_001) }],
  ['notFound', { jobId: 'deleted-job' }],
])('refuses a note with the error %s', async (errorCode, fields) => {
  const { ledger, jobId } = await createLedgerWithJob();

  await expect(addNote(ledger, { jobId, ...fields })).rejects.toThrow(errorCode);
});

test('deletes one note', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const keptNoteId = await addNote(ledger, { jobId });

  await ledger.write(deleteNote, await addNote(ledger, { jobId }));

  expect(await ledger.read(listNotes, { jobId, ...FIRST_PAGE })).toMatchObject([
    { id: keptNoteId },
  ]);
});
