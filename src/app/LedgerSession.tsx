import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useLedger, usePorts, useSettings } from '../hooks/contexts';
import { LEDGER_QUERY_KEY } from '../hooks/queryCache';
import { useFeedback } from '../hooks/useFeedback';
import type { Ledger } from '../ledger/Ledger';
import { UnusableLedgerError } from '../ledger/storage/storageErrors';
import { sweepStorage } from '../ledger/storage/sweep';
import { LedgerProvider } from './LedgerProvider';
import { NavigationRoot } from './NavigationRoot';
import { StackNavigator } from './StackNavigator';
import { useCollationSync } from './useCollationSync';
import { useEntitlementSync } from './useEntitlementSync';

/** Mounted after the navigator, so the first screen's reads are queued ahead of the sweep. */
function StorageSweeper() {
  const ledger = useLedger();
  const ports = usePorts();
  useEffect(() => void sweepStorage(ledger, ports), [ledger, ports]);
  return null;
}

/** Mounted after the navigator, so that its writes are queued behind the first screen's reads. */
function MetadataSync() {
  useCollationSync();
  useEntitlementSync();
  return null;
}

function SwitchMessage() {
  const { t } = useTranslation();
  const { onboarded } = useSettings();
  const { showMessage } = useFeedback();
  const announceSwitch = useEffectEvent(() =>
    showMessage(onboarded ? t('restore.done') : t('deleteAll.done')),
  );
  useEffect(() => announceSwitch(), []);
  return null;
}

/** Runs the app on an open ledger, and remounts it after a restore or "Delete all data". */
export function LedgerSession({ ledger }: { ledger: Ledger }) {
  const queryClient = useQueryClient();
  const { showBoundary } = useErrorBoundary();
  const [switchCount, setSwitchCount] = useState(0);

  useEffect(
    () =>
      ledger.addListener('storageSwitch', () => {
        queryClient.removeQueries({ queryKey: [LEDGER_QUERY_KEY] });
        setSwitchCount((count) => count + 1);
      }),
    [ledger, queryClient],
  );
  useEffect(
    () =>
      ledger.addListener('corruption', () =>
        showBoundary(new UnusableLedgerError('damaged', 'SQLite reported corruption')),
      ),
    [ledger, showBoundary],
  );

  return (
    <LedgerProvider key={switchCount} ledger={ledger}>
      <NavigationRoot>
        <StackNavigator />
        <MetadataSync />
        {switchCount === 0 ? <StorageSweeper /> : <SwitchMessage />}
      </NavigationRoot>
    </LedgerProvider>
  );
}
