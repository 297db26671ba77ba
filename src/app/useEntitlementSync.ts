import { useCallback, useEffect } from 'react';
import { usePorts } from '../hooks/contexts';
import { useAppForeground } from '../hooks/useAppForeground';
import type { Ledger } from '../ledger/Ledger';
import { refreshEntitlement, subscribeToStore } from '../ledger/plan/store';

/** Listens to the store, and queries it at launch and on each return to the app. */
export function useEntitlementSync(ledger: Ledger): void {
  const { purchases } = usePorts();

  useEffect(() => {
    const unsubscribe = subscribeToStore(ledger, purchases);
    void refreshEntitlement(purchases);
    return unsubscribe;
  }, [ledger, purchases]);

  useAppForeground(useCallback(() => void refreshEntitlement(purchases), [purchases]));
}
