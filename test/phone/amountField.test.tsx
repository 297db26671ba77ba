import { fireEvent, screen } from '@testing-library/react-native';
import { addEntry, addJob } from '../support/records';
import { launchWithLedger } from './support/launchApp';

// On Android, selectTextOnFocus also applies to a later layout pass, such as an error appearing.
test('a prefilled quantity stops selecting its text once the user types', async () => {
  await launchWithLedger(async (ledger) =>
    addEntry(ledger, { jobId: await addJob(ledger), type: 'material' }),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Quick add' }));
  const quantityInput = await screen.findByLabelText('Quantity');
  expect(quantityInput).toHaveProp('selectTextOnFocus', true);

  fireEvent.changeText(quantityInput, '2');

  expect(await screen.findByDisplayValue('2')).toHaveProp('selectTextOnFocus', false);
});
