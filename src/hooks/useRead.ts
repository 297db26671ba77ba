import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useId, useMemo } from 'react';
import type { PageRequest, Query } from '../ledger/context';
import type { Ledger } from '../ledger/Ledger';
import { throwIfAborted } from '../values/task';
import { useLedger, useToday } from './contexts';
import { LEDGER_QUERY_KEY, refetchStaleQueries } from './queryCache';

const PAGE_SIZE = 50;

// Function names are not unique after minification, so cache keys use an index instead.
const indexByQuery = new Map<unknown, number>();

function useQueryOptions(query: unknown, input: unknown, mode: 'single' | 'paged') {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useEffect(
    () => navigation.addListener('focus', () => void refetchStaleQueries(queryClient)),
    [navigation, queryClient],
  );

  if (!indexByQuery.has(query)) indexByQuery.set(query, indexByQuery.size);
  return {
    queryKey: [LEDGER_QUERY_KEY, mode, indexByQuery.get(query), input, useToday()],
    // A hidden screen keeps its data and refetches when it regains focus. This is a callback
    // because useIsFocused would re-render the whole screen on every navigation.
    enabled: () => navigation.isFocused(),
    placeholderData: keepPreviousData,
  };
}

/** Skips a read that became obsolete in the ledger's queue, as when its screen has closed. */
function readUnlessAborted<Input, Data>(
  ledger: Ledger,
  query: Query<Input, Data>,
  input: Input,
  signal: AbortSignal,
): Promise<Data> {
  return ledger.read((context) => {
    throwIfAborted(signal);
    return query(context, input);
  });
}

export interface ReadResult<Data> {
  /** Undefined until the first load. After `input` changes, the previous result until the next. */
  data: Data | undefined;
  error: Error | null;
  reload: () => void;
}

/** Runs a module-level ledger query, and again after each commit. It must not return undefined. */
export function useRead<Input, Data>(
  query: Query<Input, Data>,
  input: NoInfer<Input>,
): ReadResult<Data> {
  const ledger = useLedger();
  const { data, error, refetch } = useQuery({
    ...useQueryOptions(query, input, 'single'),
    queryFn: ({ signal }) => readUnlessAborted(ledger, query, input, signal),
  });
  return { data, error, reload: () => void refetch() };
}

/** Like `useRead`, but never refetches, so a later commit or failure cannot unmount an open form. */
export function useReadOnce<Input, Data>(
  query: Query<Input, Data>,
  input: NoInfer<Input>,
): ReadResult<Data> {
  const ledger = useLedger();
  const { data, error, refetch } = useQuery({
    queryKey: ['once', useId()],
    queryFn: () => ledger.read(query, input),
  });
  return { data, error, reload: () => void refetch() };
}

export interface PagedReadResult<Row> extends ReadResult<Row[]> {
  /** Changes when `input` changes. */
  inputKey: string;
  loadNextPage: () => void;
}

/** Like `useRead`, for a query that takes `offset` and `limit`. */
export function usePagedRead<Input extends PageRequest, Row>(
  query: Query<Input, Row[]>,
  input: NoInfer<Omit<Input, keyof PageRequest>>,
): PagedReadResult<Row> {
  const ledger = useLedger();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useQueryOptions(query, input, 'paged'),
    queryFn: ({ pageParam, signal }) => {
      const pageInput = { ...input, offset: pageParam, limit: PAGE_SIZE } as Input;
      return readUnlessAborted(ledger, query, pageInput, signal);
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : undefined,
  });
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    inputKey: JSON.stringify(input),
    reload: () => void refetch(),
    loadNextPage: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
