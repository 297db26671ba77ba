import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { usePorts } from '../../hooks/contexts';
import { loadProducts } from '../../ledger/plan/store';

/** Loads the store's products. Products that arrive after the timeout are still shown. */
export function useProducts() {
  const { purchases } = usePorts();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { data: products = [], isPending } = useQuery({
    // A key per mount and attempt, so that a retry does not join a request that is hanging.
    queryKey: ['products', useId(), attemptIndex],
    queryFn: () => loadProducts({ purchases, onTimeout: () => setHasTimedOut(true) }),
  });

  function reloadProducts(): void {
    setHasTimedOut(false);
    setAttemptIndex(attemptIndex + 1);
  }

  const isLoading = isPending && !hasTimedOut;
  return {
    products,
    isLoading,
    isUnavailable: !isLoading && products.length === 0,
    reloadProducts,
  };
}
