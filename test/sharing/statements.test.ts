import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { ENGLISH } from '../../src/i18n/languages';
import { loadLocalization } from '../../src/i18n/localization';
import { getPaperSize } from '../../src/ledger/statements/paperSize';
import { getStatement } from '../../src/ledger/statements/queries';
import { createStatementText } from '../../src/screens/sharing/documents/statementText';
import { addClient, addEntry, addJob } from '../support/records';
import { addCharges, JANUARY, setBusinessDetails } from '../support/sharing';
import { createSharingFixture } from './support';

describe('a text statement', () => {
  test('for a client runs from the opening balance through the period, across jobs', async () => {
    const { ledger, prepareStatement } = await createSharingFixture({ isPro: false });
    const clientId = await addClient(ledger);
    const boilerJobId = await addJob(ledger, { clientId, title: 'Boiler' });
    const roofJobId = await addJob(ledger, { clientId, title: 'Roof' });
    const otherClientJobId = await addJob(ledger);
    for (const fields of [
      { jobId: boilerJobId, type: 'income', amount: '100', date: '2026-12-31' },
      { jobId: roofJobId, type: 'income', amount: '50', date: '2027-01-31', reference: 'INV-2' },
      { jobId: boilerJobId, type: 'payment', amount: '120', date: '2027-01-01' },
      { jobId: boilerJobId, type: 'payment', amount: '20', date: '2027-01-02', isRefund: true },
      { jobId: roofJobId, type: 'payment', amount: '50', date: '2027-02-01' },
      { jobId: otherClientJobId, type: 'income', amount: '999' },
    ]) {
      await addEntry(ledger, fields);
    }

    const { text } = await prepareStatement({ clientId, range: JANUARY });

    expect(text.split('\n\n')).toEqual([
      'Statement · 15/01/2027',
      'Client: Anna Rossi\nPeriod: 01/01/2027 – 31/01/2027',
      'Opening balance: €100.00',
      '01/01/2027 · Payment · €120.00\nBoiler\nBalance: -€20.00',
      '02/01/2027 · Refund · -€20.00\nBoiler\nBalance: €0.00',
      '31/01/2027 · Charge · €50.00\nRoof · INV-2\nBalance: €50.00',
      'Charges: €50.00\nPayments: €100.00\nBalance due: €50.00',
      'For record keeping only',
    ]);
  });

  test('carries the business details', async () => {
    const { ledger, prepareStatement } = await createSharingFixture();
    await setBusinessDetails(ledger, {
      businessName: 'Neri Plumbing',
      businessContact: '02 1234',
      paymentDetails: 'IBAN IT00',
    });

    const { text } = await prepareStatement({ jobId: await addJob(ledger) });

    expect(text).toContain('Neri Plumbing\n02 1234');
    expect(text).toContain('How to pay\nIBAN IT00');
  });

  test('in a right-to-left language marks each line and isolates typed text', async () => {
    const { ledger } = await createSharingFixture();
    await setBusinessDetails(ledger, { businessContact: 'Cairo\n+20 2 1234' });
    const statement = await ledger.read(getStatement, { jobId: await addJob(ledger) });
    const localization = await loadLocalization(
      { language: { ...ENGLISH, direction: 'rtl' }, formatTag: 'en', deviceSeparators: null },
      { currencyCode: 'EUR', minorDigits: 2, numberStyle: 'system', dateFormat: 'DMY' },
    );

    const { header } = createStatementText(localization, statement);

    expect(header).toContain('\n\u200f\u2068Cairo\u2069\n\u200f\u2068+20 2 1234\u2069\n');
  });

  test('shows a negative balance as paid in advance', async () => {
    const { ledger, prepareStatement } = await createSharingFixture();
    const jobId = await addJob(ledger);
    await addEntry(ledger, { jobId, type: 'payment', amount: '200' });

    expect((await prepareStatement({ jobId })).text).toContain('Paid in advance: €200.00');
  });

  test('carries the running balance across chunks', async () => {
    const { ledger, prepareStatement } = await createSharingFixture();
    const jobId = await addJob(ledger);
    await addCharges(ledger, jobId, 2500);

    const { path } = await prepareStatement({ jobId });

    expect(readFileSync(path, 'utf8')).toContain('Visit 2500\nBalance: €2,500.00');
  });
});

describe('a PDF statement', () => {
  test('is refused on the free plan', async () => {
    const { ledger, renderStatement } = await createSharingFixture({ isPro: false });
    const jobId = await addJob(ledger);

    await expect(renderStatement({ jobId })).rejects.toMatchObject({ code: 'proRequired' });
  });

  test('has every line, also past the preview', async () => {
    const { ledger, renderStatement } = await createSharingFixture();
    const jobId = await addJob(ledger);
    await addCharges(ledger, jobId, 300);

    expect((await renderStatement({ jobId })).html.match(/Visit \d+/g)).toHaveLength(300);
  });

  test('of more than 2,000 lines is not made', async () => {
    const { ledger, renderStatement } = await createSharingFixture();
    const jobId = await addJob(ledger);
    await addCharges(ledger, jobId, 2001);

    expect(await renderStatement({ jobId })).toBeNull();
  });

  test('escapes the text of every field', async () => {
    const { ledger, renderStatement } = await createSharingFixture();
    const text = '<mark>';
    await setBusinessDetails(ledger, {
      businessName: text,
      businessContact: text,
      paymentDetails: text,
    });
    const clientId = await addClient(ledger, { name: text, company: text, address: text });
    const jobId = await addJob(ledger, { clientId, title: text, siteAddress: text });
    await addEntry(ledger, { jobId, type: 'income', description: text, reference: text });

    const { html } = await renderStatement({ jobId });

    expect(html).toContain('&#60;mark&#62;');
    expect(html).not.toContain(text);
  });

  test.each([
    ['../Smith & Sons #1?', 'Statement_Smith-Sons-1_2027-01-15'],
    ['山田 太郎', 'Statement_山田-太郎_2027-01-15'],
    ['🔧', 'Statement_2027-01-15'],
    ['x'.repeat(120), `Statement_${'x'.repeat(30)}_2027-01-15`],
  ])('for the client "%s" has a safe file name', async (name, expectedBaseName) => {
    const { ledger, renderStatement } = await createSharingFixture();
    const clientId = await addClient(ledger, { name });

    expect((await renderStatement({ clientId, range: JANUARY })).baseName).toBe(expectedBaseName);
  });

  test.each([
    ['en-US', 'Letter'],
    ['zh-Hans-CA', 'Letter'],
    ['en-GB', 'A4'],
    ['ca', 'A4'],
  ])('on a device set to %s uses %s paper', (languageTag, expectedSize) => {
    expect(getPaperSize(languageTag)).toBe(expectedSize);
  });
});
