import type { Localization } from '../i18n/localization';
import type { Ledger } from '../ledger/Ledger';
import type { Entitlement } from '../ledger/plan/rules';
import type { Settings } from '../ledger/settings/queries';
import type { Ports } from '../ports';
import type { Day } from '../values/day';
import { createRequiredContext } from './createRequiredContext';

export const [PortsContext, usePorts] = createRequiredContext<Ports>('Ports');
export const [LedgerContext, useLedger] = createRequiredContext<Ledger>('Ledger');
export const [SettingsContext, useSettings] = createRequiredContext<Settings>('Settings');
export const [TodayContext, useToday] = createRequiredContext<Day>('Today');
export const [EntitlementContext, useEntitlement] =
  createRequiredContext<Entitlement>('Entitlement');
export const [LocalizationContext, useLocalization] =
  createRequiredContext<Localization>('Localization');
