import { expect, test } from 'vitest';
import { readClients, readTables } from './support';

function buildCard(...lines) {
  return ['BEGIN:VCARD', 'VERSION:2.1', ...lines, 'END:VCARD'];
}

test.each([
  [
    'quoted-printable with a soft line break',
    ['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Jos=C3=', '=A9 M=C3=BCller', 'TEL;CELL:555'],
    { name: 'José Müller', phone: '555' },
  ],
  ['spaces after a soft line break', ['FN;QUOTED-PRINTABLE:An=  ', 'na'], { name: 'Anna' }],
  ['a named code page', ['FN;CHARSET=Windows-1252;QUOTED-PRINTABLE:Zo=EB'], { name: 'Zoë' }],
  ['only a structured name', ['N:Rossi;Anna;Maria;;'], { name: 'Anna Maria Rossi' }],
  ['only a company', ['FN:', 'ORG:Quay Dental;Reception'], { name: 'Quay Dental' }],
  [
    'escapes and a folded line',
    ['FN:Rossi\\, Anna', 'NOTE:Gate\\ncode\\; 12', ' 34'],
    { name: 'Rossi, Anna', notes: 'Gate\ncode; 1234' },
  ],
  [
    'a grouped address',
    ['FN:Anna', 'item1.ADR;type=HOME:;Flat 2;4 Quay Road;Cork;;T12;Ireland'],
    { address: '4 Quay Road, Flat 2, Cork, T12, Ireland' },
  ],
  [
    'several numbers',
    ['FN:Anna', 'TEL;FAX:111', 'TEL;HOME:222', 'TEL;PREF=1;VALUE=uri:tel:333'],
    { phone: '333', notes: '222' },
  ],
  [
    'a valid and an invalid email',
    ['FN:Anna', 'EMAIL:none', 'EMAIL:a@example.com'],
    { email: 'a@example.com' },
  ],
])('reads a contact with %s', async (_name, lines, expectedClient) => {
  expect((await readClients(buildCard(...lines))).records).toMatchObject([expectedClient]);
});

test.each(['\r\n', '\r', '\r\r\n'])('reads the line end %j', async (lineEnd) => {
  const { records } = await readClients([...buildCard('FN:A'), ...buildCard('FN:B')].join(lineEnd));
  expect(records.map((client) => client.name)).toEqual(['A', 'B']);
});

test('reports each unusable contact by its position and keeps the others', async () => {
  const { records, problems } = await readClients([
    ...buildCard('TEL:555'),
    ...buildCard('FN;ENCODING=QUOTED-PRINTABLE:Zo=EB'),
    ...buildCard('FN:Anna'),
    'BEGIN:VCARD',
    'FN:Trunc',
  ]);
  expect(records).toMatchObject([{ name: 'Anna' }]);
  expect(problems).toEqual([
    [1, 'name', 'required'],
    [2, null, 'unreadableContact'],
    [4, null, 'unreadableContact'],
  ]);
});

test('refuses a contacts file as entries', async () => {
  await expect(readTables('entries', buildCard('FN:Anna'))).rejects.toMatchObject({
    code: 'contactsAsEntries',
  });
});
