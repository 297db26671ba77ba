import { QueryClient } from '@tanstack/react-query';

export const LEDGER_QUERY_KEY = 'ledger';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Results go stale only on a commit. gcTime 0 keeps an editor from opening on a cached row.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

/** Cancels first, because invalidation alone does not restart a query that is on its first load. */
export async function refreshLedgerQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [LEDGER_QUERY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [LEDGER_QUERY_KEY] });
}

/** Fetches the visible queries that were invalidated, or given a new input, while hidden. */
export function refetchStaleQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    {
      queryKey: [LEDGER_QUERY_KEY],
      type: 'active',
      predicate: ({ state }) => state.isInvalidated || state.data === undefined,
    },
    { cancelRefetch: false },
  );
}
