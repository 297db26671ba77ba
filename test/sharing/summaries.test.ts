import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { getPeriodSummary } from '../../src/ledger/summaries/queries';
import { addEntry, addJob } from '../support/records';
import { addCharges, JANUARY } from '../support/sharing';
import { createSharingFixture } from './support';

async function createLedgerWithJob(options) {
  const fixture = await createSharingFixture(options);
  const jobId = await addJob(fixture.ledger);
  for (const fields of [
    { type: 'income', amount: '100', date: '2026-12-20', description: 'Service' },
    { type: 'material', amount: '12.50', quantity: '3', category: 'Valves' },
    { type: 'material', amount: '12.50', quantity: '1', category: 'Valves', isRefund: true },
    { type: 'payment', amount: '60' },
  ]) {
    await addEntry(fixture.ledger, { jobId, ...fields });
  }
  return { ...fixture, jobId };
}

describe('a job summary', () => {
  test('for the client has the status, charges, payments and balance', async () => {
    const { prepareJobSummary, jobId } = await createLedgerWithJob();

    const { text } = await prepareJobSummary({ jobId, form: 'client' });

    expect(text.split('\n\n')).toEqual([
      'Job: Boiler repair\nClient: Anna Rossi\nStatus: Open',
      'Charges: €100.00\nPayments: €60.00\nBalance due: €40.00',
      '20/12/2026 · Charge · €100.00\nService',
      '15/01/2027 · Payment · €60.00',
      'For record keeping only',
    ]);
  });

  test('as a free full record has every total and entry, but no margin or breakdown', async () => {
    const { prepareJobSummary, jobId } = await createLedgerWithJob({ isPro: false });

    const { text } = await prepareJobSummary({ jobId, form: 'full' });

    expect(text.split('\n\n')).toEqual([
      'Job: Boiler repair\nClient: Anna Rossi\nStatus: Open',
      'Income: €100.00\nExpenses: €0.00\nPayments received: €60.00\nMaterials: €25.00\nBalance: €40.00',
      '20/12/2026 · Income · €100.00\nService',
      '15/01/2027 · Material · €37.50\nValves · 3 × €12.50',
      '15/01/2027 · Material · Refund · -€12.50\nValves · 1 × €12.50',
      '15/01/2027 · Payment · €60.00',
      'For record keeping only',
    ]);
  });

  test('as a Pro full record adds the margin and the breakdown by category', async () => {
    const { prepareJobSummary, jobId } = await createLedgerWithJob();

    const { text } = await prepareJobSummary({ jobId, form: 'full' });

    expect(text).toContain(
      'Margin: €75.00\nMargin %: 75.0%\n\nMaterials · By category\nValves: €25.00',
    );
  });

  test('follows the chosen language and formats', async () => {
    const { prepareJobSummary, jobId } = await createLedgerWithJob({ language: 'it' });

    const { text } = await prepareJobSummary({ jobId, form: 'client' });

    expect(text).toContain('Saldo da pagare: 40,00\u00a0€');
  });
});

describe('a period summary', () => {
  test('covers the period, and carries earlier debts into the outstanding amount', async () => {
    const { preparePeriodSummary } = await createLedgerWithJob({ isPro: false });

    const { text } = await preparePeriodSummary(JANUARY);

    expect(text.split('\n\n')).toEqual([
      'Summary · 01/01/2027 – 31/01/2027',
      'Income: €0.00\nExpenses: €0.00\nPayments received: €60.00\nMaterials: €25.00',
      'Outstanding on 31/01/2027: €40.00',
      'Jobs in this period\nOpen jobs: 1',
      '15/01/2027 · Material · €37.50\nAnna Rossi · Boiler repair · Valves · 3 × €12.50',
      '15/01/2027 · Material · Refund · -€12.50\nAnna Rossi · Boiler repair · Valves · 1 × €12.50',
      '15/01/2027 · Payment · €60.00\nAnna Rossi · Boiler repair',
      'For record keeping only',
    ]);
  });

  test('shows debts apart from deposits', async () => {
    const { ledger, preparePeriodSummary } = await createLedgerWithJob();
    await addEntry(ledger, { jobId: await addJob(ledger), type: 'payment', amount: '40' });

    const { text } = await preparePeriodSummary(JANUARY);

    expect(text).toContain('31/01/2027: €0.00\nOwed to you: €40.00\nPaid in advance: €40.00');
  });

  test('for Pro shows a dash as the margin % of a period without income', async () => {
    const { preparePeriodSummary } = await createLedgerWithJob();

    expect((await preparePeriodSummary(JANUARY)).text).toContain('Margin: -€25.00\nMargin %: —');
  });
});

describe('a summary that is too long for a message', () => {
  test('loads only its first lines for the preview', async () => {
    const { ledger } = await createSharingFixture();
    await addCharges(ledger, await addJob(ledger), 2500);

    const { listing } = await ledger.read(getPeriodSummary, JANUARY);

    expect(listing.previewLines).toHaveLength(100);
    expect(listing.hasMoreLines).toBe(true);
  });

  test('is shared in full as a text file', async () => {
    const { ledger, preparePeriodSummary } = await createSharingFixture();
    await addCharges(ledger, await addJob(ledger), 2500);

    const { path } = await preparePeriodSummary(JANUARY);

    expect(path).toMatch(/\/Summary_2027-01-01_2027-01-31\.txt$/);
    expect(readFileSync(path, 'utf8').match(/Visit \d+/g)).toHaveLength(2500);
  });
});
