import { screen } from '@testing-library/react-native';
import { emitNativeEvent, fillField, findByRole, pressButton } from '../support/actions';
import { launchWithLedger } from '../support/launchApp';

function pressBack() {
  return emitNativeEvent('hardwareBackPress');
}

beforeEach(async () => {
  await launchWithLedger();
  await pressButton('Add your first client');
  await findByRole('button', 'Save');
});

test('Back leaves an unchanged form', async () => {
  await pressBack();

  expect(await findByRole('heading', 'Dashboard')).toBeOnTheScreen();
});

test('Back asks before leaving a changed form', async () => {
  await fillField('Name', 'Anna Rossi');

  await pressBack();

  expect(await findByRole('heading', 'Discard changes?')).toBeOnTheScreen();
});

test('Back closes a dialog and keeps the form below it', async () => {
  await fillField('Name', 'Anna Rossi');
  await pressButton('Back');
  await findByRole('heading', 'Discard changes?');

  await pressBack();

  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna Rossi');
});
