import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addEntry, addJob } from '../support/records';
import { fillField, findByRole, openTab, pressButton, selectRadio } from './support/actions';
import { launchNewInstall, launchWithLedger } from './support/launchApp';

async function submitEntry(typeName, fields) {
  await pressButton('Add entry');
  await selectRadio(typeName);
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  await pressButton('Save');
}

async function expectCardAmount(label, amount) {
  const card = await findByRole('button', label);
  expect(await within(card).findByText(amount)).toBeOnTheScreen();
}

test('first launch leads to an empty Dashboard', async () => {
  launchNewInstall();

  await pressButton('Start');

  expect(await findByRole('button', 'Add your first client')).toBeOnTheScreen();
  await expectCardAmount('Income', '€0.00');
});

test('acceptance 2: job totals match the Dashboard', async () => {
  await launchWithLedger();
  await pressButton('Add your first client');
  await fillField('Name', 'Anna Rossi');
  await pressButton('Save');
  await pressButton('Add your first job');
  await fillField('Title', 'Boiler repair');
  await pressButton('Client: Choose');
  await pressButton('Anna Rossi');
  await pressButton('Save');

  await submitEntry('Income', { Amount: '100.00' });
  await submitEntry('Material', { 'Unit cost': '12.50', Quantity: '3' });
  await submitEntry('Payment', { Amount: '60.00' });

  const totalsCard = await screen.findByLabelText('Totals');
  expect(await within(totalsCard).findByText('€40.00')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Dashboard');
  await expectCardAmount('Income', '€100.00');
  await expectCardAmount('Materials', '€37.50');
  await expectCardAmount('Payments received', '€60.00');
  await expectCardAmount('Outstanding on 31/01/2027', '€40.00');
});

test('search ignores letter case and accents', async () => {
  await launchWithLedger(async (ledger) => {
    await addJob(ledger, { title: 'Café rewiring' });
    await addJob(ledger, { title: 'Boiler repair' });
  });
  await openTab('Search');

  fireEvent.changeText(await findByRole('searchbox'), 'CAFE');

  expect(await findByRole('button', /Café rewiring/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Boiler repair')).not.toBeOnTheScreen());
});

test("export shares this month's entries as a CSV file", async () => {
  const { share } = await launchWithLedger(async (ledger) => {
    await addEntry(ledger, { jobId: await addJob(ledger), description: 'Péage', amount: '12.50' });
  });

  await pressButton('Export');
  await pressButton('Share');

  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  const [, entryRow] = share.sharedFiles[0].bytes.toString().split('\r\n');
  expect(entryRow.split(',')).toEqual(expect.arrayContaining(['2027-01-15', 'Péage', '12.50']));
});

test('a date field opens the calendar', async () => {
  await launchWithLedger((ledger) => addJob(ledger));
  await openTab('Jobs');
  await pressButton('Boiler repair');
  await pressButton('Add entry');

  await pressButton(/^Date: /);

  expect(await findByRole('heading', 'Date')).toBeOnTheScreen();
});
