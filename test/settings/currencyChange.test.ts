import Big from 'big.js';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dumpSchema, findViolatedRule } from '../../src/db/integrity';
import { deleteEntry, saveEntry } from '../../src/ledger/entries/commands';
import { toEntryForm } from '../../src/ledger/entries/form';
import { getEntry } from '../../src/ledger/entries/queries';
import { getJob } from '../../src/ledger/jobs/queries';
import { changeCurrency, previewCurrencyChange } from '../../src/ledger/settings/currencyChange';
import { getAmountFormat, getSettings } from '../../src/ledger/settings/queries';
import { getCurrencyDigits } from '../../src/values/currency';
import { MAX_AMOUNT_MINOR } from '../../src/values/money';
import { addEntry, addJob } from '../support/records';
import { createTestLedger, dumpRecords } from '../support/testLedger';

const CAPPED_COLUMNS = ['amount_minor', 'unit_cost_minor', 'quoted_amount_minor'];

/** Returns every non-null *_minor cell of every table, in major units. */
async function listStoredAmounts(ledger) {
  const rowsByTable = await dumpRecords(ledger);
  const minorPerUnit = 10 ** rowsByTable.settings[0].minor_digits;
  return Object.values(rowsByTable)
    .flat()
    .flatMap(Object.entries)
    .filter(([column, value]) => column.endsWith('_minor') && value !== null)
    .map(([column, value]) => ({ column, units: new Big(value).div(minorPerUnit) }));
}

function canStoreWithDigits({ column, units }, minorDigits) {
  const minor = units.times(10 ** minorDigits);
  return minor.mod(1).eq(0) && (!CAPPED_COLUMNS.includes(column) || minor.lte(MAX_AMOUNT_MINOR));
}

async function getMinorDigits(ledger) {
  return (await ledger.read(getSettings)).minorDigits;
}

test('any series of changes keeps every amount, and takes the new digits whenever possible', async () => {
  const amount = fc
    .tuple(fc.integer({ min: 1, max: 9999 }), fc.constantFrom('', '', '', '.5', '.01', '000000'))
    .map((parts) => parts.join(''));
  const entry = fc.record({
    amount,
    type: fc.constantFrom('income', 'expense', 'payment', 'material'),
    quantity: fc.constantFrom('1', '2', '0.333'),
    isRefund: fc.boolean(),
    date: fc.constantFrom('2026-12-31', '2027-01-01'),
  });
  const scenario = fc.record({
    quotedAmount: amount,
    entries: fc.array(entry, { maxLength: 4 }),
    currencyCodes: fc.array(fc.constantFrom('JPY', 'USD', 'KWD'), { minLength: 2, maxLength: 4 }),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async ({ quotedAmount, entries, currencyCodes }) => {
      const { ledger } = await createTestLedger();
      const jobId = await addJob(ledger, { quotedAmount });
      for (const fields of entries) await addEntry(ledger, { jobId, ...fields });
      const expectedAmounts = await listStoredAmounts(ledger);

      for (const code of currencyCodes) {
        const digits = getCurrencyDigits(code);
        const canRescale = expectedAmounts.every((cell) => canStoreWithDigits(cell, digits));
        const expectedDigits = canRescale ? digits : await getMinorDigits(ledger);

        await ledger.write(changeCurrency, code);

        expect(await getMinorDigits(ledger)).toBe(expectedDigits);
        expect(await listStoredAmounts(ledger)).toEqual(expectedAmounts);
      }
    }),
    { numRuns: 40 },
  );
});

test.each([
  { cause: 'a quote has cents', code: 'JPY', job: { quotedAmount: '10.50' } },
  {
    cause: 'a unit cost has cents',
    code: 'JPY',
    entry: { type: 'material', amount: '0.50', quantity: '2' },
  },
  { cause: 'an amount would exceed the cap', code: 'KWD', entry: { amount: '10000000000.01' } },
])('keeps its digits when $cause', async ({ code, job, entry }) => {
  const { ledger } = await createTestLedger();
  await addEntry(ledger, { jobId: await addJob(ledger, job), ...entry });

  await ledger.write(changeCurrency, code);

  expect(await ledger.read(getSettings)).toMatchObject({ currencyCode: code, minorDigits: 2 });
});

test('rescales an amount that lands exactly on the cap', async () => {
  const { ledger } = await createTestLedger();
  const entryId = await addEntry(ledger, { jobId: await addJob(ledger), amount: '10000000000' });

  await ledger.write(changeCurrency, 'KWD');

  expect((await ledger.read(getEntry, entryId)).amountMinor).toBe(MAX_AMOUNT_MINOR);
});

test.each([{}, { description: 'Copper pipe' }])(
  'a line total that was rounded in the old digits survives a save with %o',
  async (changedFields) => {
    const { ledger } = await createTestLedger();
    const jobId = await addJob(ledger);
    const entryId = await addEntry(ledger, {
      jobId,
      type: 'material',
      amount: '10.01',
      quantity: '0.333',
    });
    await ledger.write(changeCurrency, 'KWD');
    const form = toEntryForm(
      await ledger.read(getEntry, entryId),
      await ledger.read(getAmountFormat, '.'),
    );

    await ledger.write(saveEntry, {
      entryId,
      form: { ...form, ...changedFields },
      decimalMark: '.',
    });

    expect((await ledger.read(getEntry, entryId)).amountMinor).toBe(3330);
  },
);

test('stored totals follow entries that are added after a change', async () => {
  const { ledger } = await createTestLedger();
  const jobId = await addJob(ledger);
  await addEntry(ledger, { jobId, amount: '100' });

  await ledger.write(changeCurrency, 'JPY');
  await addEntry(ledger, { jobId, amount: '50' });

  expect((await ledger.read(getJob, jobId)).expenseMinor).toBe(150);
});

test('a failure while rescaling leaves the records and the triggers unchanged', async () => {
  const { ledger } = await createTestLedger();
  await addEntry(ledger, { jobId: await addJob(ledger, { quotedAmount: '500' }) });
  await ledger.write(({ db }) =>
    db.run(sql`create trigger fail_update after update on daily_totals
      begin select raise(abort, 'injected failure'); end`),
  );
  const dumpDatabase = async () => ({
    records: await dumpRecords(ledger),
    schema: await ledger.read(({ db }) => db.all(sql`select sql from sqlite_schema`)),
  });
  const expected = await dumpDatabase();

  await expect(ledger.write(changeCurrency, 'KWD')).rejects.toThrow(/daily_totals/);

  expect(await dumpDatabase()).toEqual(expected);
});

test('a row deleted before the change cannot be restored in the old digits', async () => {
  const { ledger } = await createTestLedger();
  await ledger.write(deleteEntry, await addEntry(ledger, { jobId: await addJob(ledger) }));

  await ledger.write(changeCurrency, 'JPY');

  await expect(ledger.undoLastWrite()).rejects.toMatchObject({ code: 'undoExpired' });
});

test.each([
  { code: 'KWD', expected: { amountBefore: 3750, amountAfter: 37_500, minorDigits: 3 } },
  { code: 'JPY', expected: { amountBefore: 3750, amountAfter: 3750, minorDigits: 2 } },
])('the preview for $code uses the newest entry', async ({ code, expected }) => {
  const { ledger } = await createTestLedger();
  const jobId = await addJob(ledger);
  await addEntry(ledger, { jobId, amount: '5' });
  await addEntry(ledger, { jobId, amount: '37.50' });

  expect(await ledger.read(previewCurrencyChange, code)).toEqual(expected);
});

test('the preview of an empty ledger uses 100', async () => {
  const { ledger } = await createTestLedger();

  const preview = await ledger.read(previewCurrencyChange, 'JPY');

  expect(preview).toEqual({ amountBefore: 10_000, amountAfter: 100, minorDigits: 0 });
});

test('a rescaled ledger passes the schema and integrity checks of a restore', async () => {
  const { ledger } = await createTestLedger();
  const jobId = await addJob(ledger);
  await addEntry(ledger, { jobId, type: 'material', amount: '10.01', quantity: '0.333' });
  const expectedSchema = await ledger.read(({ db }) => dumpSchema(db));

  await ledger.write(changeCurrency, 'KWD');

  expect(await ledger.read(({ db }) => dumpSchema(db))).toBe(expectedSchema);
  expect(await ledger.read(({ db }) => findViolatedRule(db))).toBeNull();
});
