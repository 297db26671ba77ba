import { afterEach, expect, test, vi } from 'vitest';
import { getSettings } from '../../src/ledger/settings/queries';
import { resolvePeriod } from '../../src/values/period';
import { createTestLedger } from '../support/testLedger';
import cases from './periods.json';

afterEach(() => vi.unstubAllEnvs());

test.each(cases)('$period at $now in $timeZone', async ({ now, timeZone, period, ...expected }) => {
  vi.stubEnv('TZ', timeZone);
  const { ledger, ports } = await createTestLedger();
  ports.device.setCurrentTime(now);

  const today = await ledger.read(async (context) => context.today);
  const { financialYearStart } = await ledger.read(getSettings);

  expect({ today, ...resolvePeriod({ kind: period }, today, financialYearStart) }).toEqual(
    expected,
  );
});
