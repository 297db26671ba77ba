import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { usePorts } from '../hooks/contexts';
import type { Ledger } from '../ledger/Ledger';
import { openLedger } from '../ledger/storage/openLedger';
import { ignoreCleanupError } from '../ledger/storage/storageErrors';
import { LedgerSession } from './LedgerSession';
import { Recovery } from './Recovery';

// Module state, because Android can remount the whole app in the same JavaScript runtime.
let previousClose = Promise.resolve();

/** Keeps the ledger open while it is mounted. */
function LedgerLoader() {
  const ports = usePorts();
  const { showBoundary } = useErrorBoundary();
  const [ledger, setLedger] = useState<Ledger | null>(null);

  useEffect(() => {
    const pendingLedger = previousClose.then(() => openLedger(ports));
    pendingLedger.then(setLedger, showBoundary);
    return () => {
      previousClose = pendingLedger.then((opened) => opened.close()).catch(ignoreCleanupError);
    };
  }, [ports, showBoundary]);

  return ledger && <LedgerSession ledger={ledger} />;
}

/** Shows the recovery screen if the ledger does not open, or anything above a screen throws. */
export function Startup() {
  return (
    <ErrorBoundary FallbackComponent={Recovery}>
      <LedgerLoader />
    </ErrorBoundary>
  );
}
