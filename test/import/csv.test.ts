import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_BYTE_COUNT, MAX_ROW_COUNT } from '../../src/ledger/import/fileErrors';
import { readCsvRows } from '../../src/ledger/import/formats/csv';
import { createCheckpoint } from '../../src/values/task';
import { readClients, readEntries, readTables } from './support';

const LINES = ['date,description,amount', '2026-01-05,Café,12.50', '2026-01-20,Pipe,3.00'];
const TEXT = LINES.join('\n');

test.each([
  ['CRLF line ends', LINES.join('\r\n')],
  ['CR line ends', LINES.join('\r')],
  ['mixed line ends', TEXT.replace('\n', '\r\n')],
  ['tabs', TEXT.replaceAll(',', '\t')],
  ['semicolons and decimal commas', TEXT.replaceAll(',', ';').replaceAll('.', ',')],
  ['a sep= line', `sep=^\r\n${TEXT.replaceAll(',', '^')}`],
  ['a space before each quoted cell', LINES.map((line) => `"${line.replaceAll(',', '", "')}"`)],
  ['a UTF-8 byte-order mark', `\ufeff${TEXT}`],
  ['UTF-16 with a byte-order mark', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['title rows', ['My costs; all of them', 'Date,2026-02-01', '', ...LINES]],
  ['empty rows', LINES.join('\n\n,,\n')],
  ['a totals row', [...LINES, 'Total,,15.50']],
  ['a repeated header', [...LINES, LINES[0]]],
  ['a separator row', [...LINES, '-----']],
  ['other spellings of the headers', TEXT.replace(LINES[0], ' DATE ,*Description,Amount (EUR)')],
  ['reversed columns', LINES.map((line) => line.split(',').reverse().join())],
])('reads a file with %s like a clean one', async (_name, content) => {
  expect(await readEntries(content)).toMatchObject({
    records: [
      { date: '2026-01-05', description: 'Café', amountMinor: 1250 },
      { date: '2026-01-20', description: 'Pipe', amountMinor: 300 },
    ],
    problems: [],
  });
});

test('reads quoted cells exactly, also across chunk boundaries', async () => {
  const cellText = fc.string({
    unit: fc.constantFrom('a', '"', ',', ';', '\n', '\r\n', ' ', '🔧'),
  });
  const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;
  await fc.assert(
    fc.asyncProperty(cellText, cellText, async (first, second) => {
      const expectedRows = Array.from({ length: 3000 }, (_, index) => [`${index}`, first, second]);
      const text = expectedRows.map((cells) => cells.map(quoteCell).join()).join('\r\n');
      const rows = await readCsvRows(`sep=,\n${text}`, () => 0, createCheckpoint());
      expect(rows.map((row) => row.cells)).toEqual(expectedRows);
    }),
    { numRuns: 20 },
  );
});

test('numbers rows as a spreadsheet does', async () => {
  const { problems } = await readEntries(['Title', '', LINES[0], '2026-01-05,"a\nb",1', 'x,c,1']);
  expect(problems).toEqual([[5, 'date', 'invalidDate']]);
});

test('reports a row that an unquoted comma has shifted', async () => {
  const { problems } = await readEntries([...LINES, '2026-01-21,Tap,12,50']);
  expect(problems).toEqual([[4, null, 'extraCells']]);
});

test('keeps the commas of a file with one column', async () => {
  const { records } = await readClients(['Name', 'Rossi, Anna']);
  expect(records).toMatchObject([{ name: 'Rossi, Anna' }]);
});

test('finds the delimiter of a file whose headers are unknown', async () => {
  const [table] = await readTables('entries', ['Quand;Quoi', '2026-01-05;a, b, c', '2026-01-06;d']);
  expect(table.headers).toEqual(['Quand', 'Quoi']);
});

test('keeps the first row of a file without a header', async () => {
  const [table] = await readTables('entries', ['2026-01-05,expense,5', '2026-01-06,expense,6']);
  expect(table.rows).toHaveLength(2);
});

test.each([
  ['a legacy code page', () => Buffer.from(TEXT, 'latin1'), { code: 'unknownEncoding' }],
  [
    'UTF-16 without a byte-order mark',
    () => Buffer.from('a,b', 'utf16le'),
    { code: 'unknownEncoding' },
  ],
  ['an open quote', () => TEXT.replace('Café', '"Café'), { code: 'unbalancedQuote', rowNumber: 2 }],
  ['no content', () => '', { code: 'empty' }],
  ['only a header', () => LINES[0], { code: 'empty' }],
  ['one byte too many', () => new Uint8Array(MAX_BYTE_COUNT + 1), { code: 'tooLarge' }],
  ['one row too many', () => `amount${'\n1'.repeat(MAX_ROW_COUNT + 1)}`, { code: 'tooManyRows' }],
])('refuses a file with %s', async (_name, buildContent, expectedError) => {
  await expect(readTables('entries', buildContent())).rejects.toMatchObject(expectedError);
});
