import { saveBackup } from '../../src/ledger/backup/saveBackup';
import { buildWorkbook } from '../import/buildWorkbook';
import { readClients, readSignedAmounts } from '../import/support';
import { addJob } from '../support/records';
import { createOnboardedLedger } from './support/phoneLedger';

// These features depend on libraries that prefer TextDecoder, Buffer or Worker where they exist.

const encodeUtf8 = (text) => new TextEncoder().encode(text);

test.each([
  ['CSV', encodeUtf8('Name,Phone\nZoë Müller,0123')],
  ['vCard', encodeUtf8('BEGIN:VCARD\nVERSION:3.0\nFN:Zoë Müller\nEND:VCARD')],
  [
    'xlsx',
    buildWorkbook([
      {
        rows: [
          ['Name', 'Phone'],
          ['Zoë Müller', '0123'],
        ],
      },
    ]),
  ],
])('import reads a client from %s', async (_format, bytes) => {
  const { records } = await readClients(bytes);

  expect(records).toMatchObject([{ name: 'Zoë Müller' }]);
});

test('import reads the amount of an entry', async () => {
  const bytes = encodeUtf8('Date,Client,Job,Type,Amount\n15/01/2027,Anna,Boiler,Expense,€12.50');

  expect(await readSignedAmounts(bytes)).toEqual([['expense', 1250]]);
});

test('a backup is written, verified and saved', async () => {
  const { ledger, ports } = await createOnboardedLedger();
  await addJob(ledger);

  expect(await saveBackup(ledger, ports)).toBe('saved');
});
