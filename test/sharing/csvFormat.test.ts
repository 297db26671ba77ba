import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clients, entries, jobs } from '../../src/db/schema';
import { addEntry, addJob } from '../support/records';
import { ENTRIES_HEADER, parseCsv } from '../support/sharing';
import { createSharingFixture } from './support';

async function createLedgerWithEntry(entryFields, options) {
  const fixture = await createSharingFixture(options);
  await addEntry(fixture.ledger, { jobId: await addJob(fixture.ledger), ...entryFields });
  return fixture;
}

const MATERIAL = { type: 'material', quantity: '2.5', amount: '1200.50', description: 'Pipe' };

test('the default format is UTF-8 with a BOM, commas, decimal dots and CRLF', async () => {
  const { exportFile } = await createLedgerWithEntry(MATERIAL);

  const { path } = await exportFile();

  expect(readFileSync(path, 'utf8')).toBe(
    `\ufeff${ENTRIES_HEADER}\r\n` +
      '2027-01-15,Boiler repair,Anna Rossi,,material,Pipe,,2.5,1200.50,3001.25,EUR\r\n',
  );
});

test('the semicolon dialect writes decimal commas', async () => {
  const { exportFile } = await createLedgerWithEntry(MATERIAL);

  const { path } = await exportFile({ dialect: 'semicolon' });

  expect(readFileSync(path, 'utf8')).toContain(
    '\r\n2027-01-15;Boiler repair;Anna Rossi;;material;Pipe;;2,5;1200,50;3001,25;EUR\r\n',
  );
});

test('a refund is a negative amount without an apostrophe', async () => {
  const { exportRows } = await createLedgerWithEntry({ amount: '5', isRefund: true });

  expect(await exportRows()).toMatchObject([{ type: 'expense', amount: '-5.00' }]);
});

test.each([
  ['JPY', '1500'],
  ['KWD', '1500.000'],
])('an amount in %s is written as %s', async (currencyCode, expectedAmount) => {
  const { exportRows } = await createLedgerWithEntry({ amount: '1500' }, { currencyCode });

  expect(await exportRows()).toMatchObject([{ amount: expectedAmount, currency: currencyCode }]);
});

const FORMULA_STARTS = ['=', '+', '-', '@', '\t', '\r'];
const arbitraryText = fc.string({
  unit: fc.constantFrom(
    ...FORMULA_STARTS,
    '"',
    "'",
    ',',
    ';',
    '\n',
    '\r\n',
    ' ',
    'a',
    '1',
    'é',
    'ع',
    '水',
    '🔧',
  ),
  minLength: 1,
});

function prefixFormula(text) {
  return FORMULA_STARTS.includes(text[0]) ? `'${text}` : text;
}

test.each([
  ['comma', ','],
  ['semicolon', ';'],
])('csv-parse reads back any text in the %s dialect', async (dialect, delimiter) => {
  const { ledger, exportFile } = await createLedgerWithEntry({ amount: '10' });
  const arbitraryCells = fc.tuple(arbitraryText, arbitraryText, arbitraryText, arbitraryText);

  await fc.assert(
    fc.asyncProperty(arbitraryCells, async ([name, title, description, category]) => {
      // Written directly, because the forms trim leading tabs and line breaks.
      await ledger.write(async ({ db }) => {
        await db.update(clients).set({ name });
        await db.update(jobs).set({ title });
        await db.update(entries).set({ description, category });
      });

      const { path } = await exportFile({ dialect });

      expect(parseCsv(readFileSync(path), delimiter)).toMatchObject([
        {
          client: prefixFormula(name),
          job: prefixFormula(title),
          description: prefixFormula(description),
          category: prefixFormula(category),
        },
      ]);
    }),
  );
});
