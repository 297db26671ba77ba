import { screen } from '@testing-library/react-native';
import { loadTestLocalization } from '../support/localization';
import { addJob } from '../support/records';
import { launchWithLedger } from './support/launchApp';

// It needs a plural form that English lacks: without Intl.PluralRules, i18next uses English rules.
const LANGUAGE = { tag: 'pl', formByCount: { 1: 'one', 2: 'few', 5: 'many' } };

const JOB_COUNT_KEY = 'dashboard.quotedForJobs';

test.each(Object.entries(LANGUAGE.formByCount))(
  'a count of %s takes the form "%s"',
  async (count, form) => {
    const { t } = await loadTestLocalization({ language: LANGUAGE.tag });

    const { exactUsedKey } = t(JOB_COUNT_KEY, { count: Number(count), returnDetails: true });

    expect(exactUsedKey).toBe(`${JOB_COUNT_KEY}_${form}`);
  },
);

test("the Dashboard counts jobs in the device's language", async () => {
  const { t } = await loadTestLocalization({ language: LANGUAGE.tag });
  const expectedText = t(`${JOB_COUNT_KEY}_${LANGUAGE.formByCount[2]}`, { replace: { count: 2 } });

  await launchWithLedger(async (ledger, { device }) => {
    device.locale.languageTags = [LANGUAGE.tag];
    await addJob(ledger);
    await addJob(ledger);
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
