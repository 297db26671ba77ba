import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addNote } from '../support/attachments';
import { addClient, addEntry, addJob, addProject } from '../support/records';
import { JANUARY } from '../support/sharing';
import { createSharingFixture } from './support';

const PRIVATE_TEXT = 'Confidential';

async function createLedgerWithPrivateText() {
  const { ledger, prepareJobSummary, prepareStatement, renderStatement } =
    await createSharingFixture();
  const clientId = await addClient(ledger, { notes: PRIVATE_TEXT });
  const projectId = await addProject(ledger, { clientId, notes: PRIVATE_TEXT });
  const jobId = await addJob(ledger, { clientId, projectId, description: PRIVATE_TEXT });
  await addNote(ledger, { jobId, body: PRIVATE_TEXT });
  await addEntry(ledger, { jobId, type: 'income', amount: '500', category: PRIVATE_TEXT });

  const renderClientDocuments = async () => [
    (await prepareJobSummary({ jobId, form: 'client' })).text,
    (await prepareStatement({ jobId })).text,
    (await prepareStatement({ clientId, range: JANUARY })).text,
    (await renderStatement({ jobId })).html,
    (await renderStatement({ clientId, range: JANUARY })).html,
  ];
  return { ledger, jobId, renderClientDocuments };
}

test('no document for a client holds notes or other private text', async () => {
  const { renderClientDocuments } = await createLedgerWithPrivateText();

  for (const document of await renderClientDocuments()) {
    expect(document).toContain('€500.00');
    expect(document).not.toContain(PRIVATE_TEXT);
  }
});

test('no document for a client changes when a cost, and so the margin, changes', async () => {
  const { ledger, jobId, renderClientDocuments } = await createLedgerWithPrivateText();
  const expectedDocuments = await renderClientDocuments();
  const arbitraryCost = fc.record({
    type: fc.constantFrom('expense', 'material'),
    amount: fc.integer({ min: 1, max: 100_000 }).map(String),
    date: fc.constantFrom('2026-12-31', '2027-01-10', '2027-02-01'),
    isRefund: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(arbitraryCost, async (cost) => {
      await addEntry(ledger, { jobId, ...cost });
      expect(await renderClientDocuments()).toEqual(expectedDocuments);
    }),
    { numRuns: 15 },
  );
});
