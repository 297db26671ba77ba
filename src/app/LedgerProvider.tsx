import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import {
  EntitlementContext,
  LedgerContext,
  SettingsContext,
  TodayContext,
} from '../hooks/contexts';
import { LEDGER_QUERY_KEY, refreshLedgerQueries } from '../hooks/queryCache';
import type { ReadContext } from '../ledger/context';
import type { Ledger } from '../ledger/Ledger';
import { getEntitlement } from '../ledger/plan/rules';
import { getSettings } from '../ledger/settings/queries';
import { LocalizationProvider } from './LocalizationProvider';
import { useCurrentDay } from './useCurrentDay';

async function getGlobalState(context: ReadContext) {
  return { settings: await getSettings(context), entitlement: await getEntitlement(context) };
}

/** Provides the open ledger and the state that every screen depends on. */
export function LedgerProvider({ ledger, children }: { ledger: Ledger; children: ReactNode }) {
  const queryClient = useQueryClient();
  const today = useCurrentDay();
  const { data } = useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'globalState'],
    queryFn: () => ledger.read(getGlobalState),
    // A failed refetch must not unmount an open form.
    throwOnError: (_error, query) => query.state.data === undefined,
  });

  useEffect(
    () => ledger.addListener('commit', () => void refreshLedgerQueries(queryClient)),
    [ledger, queryClient],
  );

  if (!data) return null;
  return (
    <LedgerContext value={ledger}>
      <SettingsContext value={data.settings}>
        <EntitlementContext value={data.entitlement}>
          <TodayContext value={today}>
            <LocalizationProvider settings={data.settings}>{children}</LocalizationProvider>
          </TodayContext>
        </EntitlementContext>
      </SettingsContext>
    </LedgerContext>
  );
}
