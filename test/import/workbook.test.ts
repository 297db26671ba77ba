import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { MAX_BYTE_COUNT } from '../../src/ledger/import/fileErrors';
import { buildStyledCell, buildWorkbook } from './buildWorkbook';
import { readEntries, readTables } from './support';

const HEADER = ['Date', 'Description', 'Amount'];

function readRows(rows, options) {
  return readEntries(buildWorkbook([{ rows: [HEADER, ...rows] }], options));
}

test.each([
  ['a built-in date format', buildStyledCell(46027, 1), false],
  ['a custom date format and a time of day', buildStyledCell(46027.99, 2), false],
  ['the 1904 epoch', buildStyledCell(44565, 1), true],
  ['the ISO cell type', { attributes: 't="d"', xml: '<v>2026-01-05T00:00:00</v>' }, false],
])('reads a date with %s', async (_name, cell, uses1904Epoch) => {
  const { records } = await readRows([[cell, null, 5]], { uses1904Epoch });
  expect(records).toMatchObject([{ date: '2026-01-05', amountMinor: 500 }]);
});

test.each([
  ['floating-point error', 100.1 - 100, 10],
  ['a currency format', buildStyledCell(45000, 3), 4_500_000],
  ['a formula', { attributes: '', xml: '<f>A1*2</f><v>7.5</v>' }, 750],
])('reads an amount with %s', async (_name, cell, amountMinor) => {
  expect((await readRows([['2026-01-05', null, cell]])).records).toMatchObject([{ amountMinor }]);
});

test('reads a time cell as hours', async () => {
  const rows = [
    ['Date', 'Hours', 'Rate'],
    ['2026-01-05', buildStyledCell(0.25, 4), 40],
  ];
  const { records } = await readEntries(buildWorkbook([{ rows }]));
  expect(records).toMatchObject([{ quantityMilli: 6000, amountMinor: 24_000 }]);
});

test('never reads the decimals of a numeric cell as thousands', async () => {
  const { problems } = await readRows([[], ['2026-01-05', null, 1.234]]);
  expect(problems).toEqual([[3, 'amount', 'tooManyDecimals']]);
});

test.each([
  ['entities', 'A &amp;lt; B &#128295; &#xe9;', 'A &lt; B 🔧 é'],
  ['escaped control characters', 'a_x000D_\nb', 'a\r\nb'],
  [
    'rich text and a phonetic run',
    {
      attributes: 't="inlineStr"',
      xml: '<is><r><t>山</t></r><r><t> </t></r><r><t>田</t></r><rPh><t>ヤマダ</t></rPh></is>',
    },
    '山 田',
  ],
])('reads text with %s', async (_name, cell, description) => {
  expect((await readRows([['2026-01-05', cell, 5]])).records).toMatchObject([{ description }]);
});

test('lists the visible sheets, starting with one that has the required columns', async () => {
  const rows = [HEADER, ['2026-01-05', 'Pipe', 5]];
  const workbook = buildWorkbook([
    { name: 'Cover', rows: [['My business']] },
    { name: 'Old', state: 'hidden', rows },
    { name: 'In &amp; out', rows },
  ]);
  const tables = await readTables('entries', workbook);
  expect(tables.map((table) => table.sheetName)).toEqual(['In & out', 'Cover']);
});

test('refuses a workbook whose unpacked size is over the limit', async () => {
  const workbook = zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_BYTE_COUNT + 1) }, { level: 1 });
  await expect(readTables('entries', workbook)).rejects.toMatchObject({ code: 'tooLarge' });
});

test.each([
  ['a truncated workbook', buildWorkbook([{ rows: [HEADER] }]).slice(0, 300)],
  ['malformed XML', buildWorkbook([{ rows: [[{ attributes: '', xml: '<v>1' }]] }])],
  ['a zip that is not a workbook', zipSync({ 'a.txt': new Uint8Array(1) })],
  ['an xls file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
])('refuses %s', async (_name, bytes) => {
  await expect(readTables('entries', bytes)).rejects.toMatchObject({ code: 'unreadableWorkbook' });
});
