import { screen } from '@testing-library/react-native';
import { findByRole, openTab, returnToForeground } from './support/actions';
import { launchWithLedger } from './support/launchApp';

test('returning to the app in a new month moves the Dashboard to that month', async () => {
  const { device } = await launchWithLedger();
  await findByRole('button', 'Outstanding on 31/01/2027');

  device.setCurrentTime('2027-02-01T08:00:00');
  await returnToForeground();

  expect(await findByRole('button', 'Outstanding on 28/02/2027')).toBeOnTheScreen();
});

test('returning to the app picks up a purchase that completed meanwhile', async () => {
  const { purchases } = await launchWithLedger();
  await openTab('Settings');
  await screen.findByText('Free plan');

  purchases.ownedProductId = 'lifetime';
  await returnToForeground();

  expect(await screen.findByText('Pro lifetime')).toBeOnTheScreen();
});
