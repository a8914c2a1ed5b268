import { QueryObserver } from '@tanstack/react-query';
import { testLedger } from '@test/ledger';
import { statementQuery } from '@/ledger/queries/statements';
import { queryOptionsOf } from '../shared/use-ledger';
import { createQueryClient, refresh } from './query-client';

test('midnight during a screen’s first read doesn’t leave it on yesterday', async () => {
  const home = await testLedger('2026-06-30');
  const statement = statementQuery(await home.hire(), '2026-06');
  const client = createQueryClient(home.ledger);
  const observer = new QueryObserver(client, queryOptionsOf(home.ledger, statement));
  const shown = new Promise((resolve) => observer.subscribe(({ data }) => data && resolve(data)));

  home.goTo('2026-07-01');
  refresh(client);
  expect((await shown).canFinalise).toBe(true);
  observer.destroy();
  client.clear();
});
