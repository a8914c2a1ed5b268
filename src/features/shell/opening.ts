import type { QueryClient } from '@tanstack/react-query';
import { localDayOf, monthOf } from '@/domain/calendar';
import type { Query } from '@/ledger/command';
import type { Ledger } from '@/ledger/ledger';
import { openLedger } from '@/ledger/open-ledger';
import { accountsQuery } from '@/ledger/queries/accounts';
import { settingsQuery } from '@/ledger/queries/settings';
import { statementsQuery } from '@/ledger/queries/statements';
import { now } from '@/platform/clock';
import { keepAppOffline } from '@/platform/offline-app';
import { openAlone } from '@/platform/storage-access';
import { queryOptionsOf } from '../shared/use-ledger';
import { createQueryClient } from './query-client';

type State = { ledger: Ledger; client: QueryClient } | { error: unknown } | 'waiting' | null;

/** Reads what Home shows without waiting for its components to ask, one after another. */
async function readAhead(ledger: Ledger) {
  const client = createQueryClient(ledger);
  const queries: Query<unknown>[] = [
    settingsQuery,
    statementsQuery(monthOf(localDayOf(now()))),
    accountsQuery,
  ];
  await Promise.all(queries.map((query) => client.prefetchQuery(queryOptionsOf(ledger, query))));
  return { ledger, client };
}

/** One attempt to open the ledger, as a store that React can follow. */
export function startOpening() {
  let state: State = null;
  let notify = () => {};
  const become = (next: State) => {
    state = next;
    notify();
  };
  openAlone(openLedger, () => become('waiting'))
    .finally(keepAppOffline)
    .then(readAhead)
    .then(become, (error: unknown) => become({ error }));
  return {
    current: () => state,
    subscribe(listener: () => void) {
      notify = listener;
      return () => void (notify = () => {});
    },
  };
}

let early: ReturnType<typeof startOpening> | undefined;

/** Lets the database open while the rest of the app is still being loaded. */
export function openEarly() {
  early = startOpening();
}

export const firstOpening = () => early ?? startOpening();
