import { writeFileSync } from 'node:fs';
import { buildWorkbook } from '../import/buildWorkbook';
import { findByRole, openTab, pressButton } from './support/actions';
import { launchWithLedger } from './support/launchApp';

const VCARD = 'BEGIN:VCARD\nVERSION:2.1\nFN;ENCODING=QUOTED-PRINTABLE:Zo=C3=AB\nEND:VCARD';
// Over 512 kB unpacked, the size from which fflate's asynchronous unzip would need Worker.
const LARGE_SHEET = {
  rows: [
    ['Name', 'Padding'],
    ['Zoë', 'x'.repeat(600_000)],
  ],
};

test.each([
  ['CSV', () => 'Name\nZoë'],
  ['vCard', () => VCARD],
  ['xlsx', () => buildWorkbook([LARGE_SHEET])],
])('imports a client from %s', async (_format, buildContent) => {
  const { documents, files } = await launchWithLedger();
  const path = `${files.dataDirectory}/../picked-file`;
  writeFileSync(path, buildContent());
  documents.queueDocument(path);

  await openTab('Clients');
  await pressButton('Import clients');
  await pressButton('Choose a file');
  await pressButton('Import 1 row');

  expect(await findByRole('button', /^Zoë/)).toBeOnTheScreen();
});
