import { notifyManager, QueryClient, type Query as CachedQuery } from '@tanstack/react-query';
import { isStale } from '@/ledger/command';
import type { Ledger } from '@/ledger/ledger';

// By default results wait for a timer, and a tile would flash back before its new status arrives.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** Reads again what is on screen, and forgets the rest so that no old figure is ever shown. */
export function refresh(client: QueryClient, predicate?: (query: CachedQuery) => boolean) {
  client.removeQueries({ predicate, type: 'inactive' });
  // A first read that is still under way would otherwise be taken as the new one.
  void client.cancelQueries({ predicate });
  void client.invalidateQueries({ predicate });
}

export function createQueryClient(ledger: Ledger) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
    },
  });
  ledger.subscribe((commit) => refresh(client, ({ meta }) => isStale(meta ?? {}, commit)));
  return client;
}
