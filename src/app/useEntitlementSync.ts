import { useCallback, useEffect } from 'react';
import { useLedger, usePorts } from '../hooks/contexts';
import { useAppForeground } from '../hooks/useAppForeground';
import { refreshEntitlement, subscribeToStore } from '../ledger/plan/store';

/** Listens to the store, and queries it at launch and on each return to the app. */
export function useEntitlementSync(): void {
  const ledger = useLedger();
  const { purchases } = usePorts();

  useEffect(() => {
    const unsubscribe = subscribeToStore(ledger, purchases);
    void refreshEntitlement(purchases);
    return unsubscribe;
  }, [ledger, purchases]);

  useAppForeground(useCallback(() => void refreshEntitlement(purchases), [purchases]));
}
