import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { Query } from '@/ledger/command';
import type { Ledger } from '@/ledger/ledger';

export const LedgerContext = createContext<Ledger | null>(null);

export function useLedger() {
  const ledger = use(LedgerContext);
  if (!ledger) throw new Error('The ledger is used before it has opened');
  return ledger;
}

export const queryOptionsOf = <Result>(ledger: Ledger, query: Query<Result>) => ({
  queryKey: query.key,
  queryFn: () => ledger.read(query),
  meta: { isAffected: query.isAffected },
});

/**
 * A query's result, kept current, or undefined for the moment that it first loads. A failed read
 * goes to the screen's error boundary. `keepPrevious` holds the last result while another loads,
 * so the result must name what it is for, as a statement names its month.
 */
export function useLedgerQuery<Result>(query: Query<Result>, { keepPrevious = false } = {}) {
  return useQuery({
    ...queryOptionsOf(useLedger(), query),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

const READ_AHEAD_MS = 200;

/** Reads a query that the user is likely to want next, a moment after each change of `shown`. */
export function useReadAhead(query: Query<unknown>, shown: unknown) {
  const ledger = useLedger();
  const client = useQueryClient();
  const read = useEffectEvent(() => void client.prefetchQuery(queryOptionsOf(ledger, query)));
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(read, READ_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [shown]);
}
