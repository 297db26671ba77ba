import { expect, test } from 'vitest';
import {
  completeOnboarding,
  saveBusinessDetails,
  updatePreferences,
} from '../../src/ledger/settings/commands';
import { getSettings } from '../../src/ledger/settings/queries';
import { listMonthDays, MONTHS } from '../../src/values/monthDay';
import { createTestLedger } from '../support/testLedger';

test('a preference update leaves the other settings unchanged', async () => {
  const { ledger } = await createTestLedger();
  const initialSettings = await ledger.read(getSettings);

  await ledger.write(updatePreferences, { financialYearStart: '04-06' });

  expect(await ledger.read(getSettings)).toEqual({
    ...initialSettings,
    financialYearStart: '04-06',
  });
});

test('the financial year cannot start on 29 February', async () => {
  const { ledger } = await createTestLedger();

  await expect(ledger.write(updatePreferences, { financialYearStart: '02-29' })).rejects.toThrow(
    /financial_year_start/,
  );
});

test('every day except 29 February is offered as the financial year start', () => {
  const monthDays = MONTHS.flatMap(listMonthDays);

  expect(monthDays).toHaveLength(365);
  expect(monthDays).not.toContain('02-29');
});

test('business details are trimmed, and a blank one is stored as null', async () => {
  const { ledger } = await createTestLedger();

  await ledger.write(saveBusinessDetails, {
    businessName: ' Rossi Plumbing ',
    businessContact: 'Via Roma 1\nMilano',
    paymentDetails: ' ',
  });

  expect(await ledger.read(getSettings)).toMatchObject({
    businessName: 'Rossi Plumbing',
    businessContact: 'Via Roma 1\nMilano',
    paymentDetails: null,
  });
});

test('completing onboarding again does not change the currency', async () => {
  const { ledger } = await createTestLedger();

  await ledger.write(completeOnboarding, { currencyCode: 'JPY', dateFormat: 'YMD' });

  expect(await ledger.read(getSettings)).toMatchObject({ currencyCode: 'EUR', minorDigits: 2 });
});
