import { useQuery } from '@tanstack/react-query';
import { usePorts } from '../hooks/contexts';
import { openLedger } from '../ledger/storage/openLedger';
import { LedgerProvider } from './LedgerProvider';
import { NavigationRoot } from './NavigationRoot';
import { StackNavigator } from './StackNavigator';

export function Startup() {
  const ports = usePorts();
  const { data: ledger } = useQuery({
    queryKey: ['startup'],
    queryFn: () => openLedger(ports),
    throwOnError: true,
  });
  if (!ledger) return null;
  return (
    <LedgerProvider ledger={ledger}>
      <NavigationRoot>
        <StackNavigator />
      </NavigationRoot>
    </LedgerProvider>
  );
}
