import { useQuery, useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { usePorts } from '../hooks/contexts';
import { openLedger } from '../ledger/storage/openLedger';
import { ignoreCleanupError } from '../ledger/storage/storageErrors';
import { LedgerSession } from './LedgerSession';
import { Recovery } from './Recovery';

const STARTUP_QUERY_KEY = ['startup'];

/** Opens the ledger. Shows the recovery screen if that fails, or anything above a screen throws. */
export function Startup() {
  const ports = usePorts();
  const queryClient = useQueryClient();
  const { data: ledger, error: openError } = useQuery({
    queryKey: STARTUP_QUERY_KEY,
    queryFn: () => openLedger(ports),
  });
  const reopenLedger = () => void queryClient.resetQueries({ queryKey: STARTUP_QUERY_KEY });

  if (openError) return <Recovery error={openError} onReopen={reopenLedger} />;
  if (!ledger) return null;
  return (
    <ErrorBoundary
      resetKeys={[ledger]}
      onError={() => void ledger.close().catch(ignoreCleanupError)}
      fallbackRender={({ error }) => <Recovery error={error} onReopen={reopenLedger} />}
    >
      <LedgerSession ledger={ledger} />
    </ErrorBoundary>
  );
}
