import { arbitrarySteps, play } from '@test/arbitrary-ledger';
import { testLedger } from '@test/ledger';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';
import fc from 'fast-check';
import { addDays } from '../../domain/calendar';
import { finaliseMonth } from '../commands/periods';
import { settleMonth } from '../commands/settle';
import { undo } from '../commands/undo';
import { markRange } from '../commands/mark-range';
import { accountQuery, accountsQuery, lastMethodQuery, settlingQuery } from './accounts';
import { backlogQuery } from './backlog';
import { backupOfferQuery } from './backup-status';
import { rostersQuery } from './rosters';
import { slipQuery } from './slip';
import { statementQuery, statementsQuery } from './statements';
import { yearQuery } from './year';

test('no everyday query or command reads marks beyond the dates that it is about', async () => {
  const app = await testLedger('2026-06-01');
  const helperId = await app.hire();
  app.goTo('2026-08-03');
  const steps = new Set();
  sqliteControl.beforeStatement = (source, params, database) => {
    if (!/attendance/.test(source)) return;
    for (const { detail } of database.prepare(`explain query plan ${source}`).all(...params)) {
      if (/ attendance\b/.test(detail)) steps.add(detail);
    }
  };

  const month = '2026-06';
  await app.mark(helperId, 'ABSENT_UNPAID', '2026-06-10');
  const range = { helperId, from: '2026-07-06', to: '2026-07-10', status: 'AWAY' };
  await app.run(undo, (await app.ledger.run(markRange, range)).steps);
  await app.run(settleMonth, {
    helperId,
    month,
    choices: {},
    method: 'CASH',
    expectedDue: 5769_23,
  });
  await app.run(finaliseMonth, { helperId, month: '2026-07' });
  for (const query of [
    ...[accountsQuery, backlogQuery, backupOfferQuery, statementsQuery(month)],
    ...[statementQuery, settlingQuery, slipQuery].map((of) => of(helperId, month)),
    ...[accountQuery, lastMethodQuery].map((of) => of(helperId)),
    ...[yearQuery(2026), rostersQuery('2026-08-03')],
  ]) {
    await app.read(query);
  }

  const byIdOrDates = /^SEARCH .*\((id=\?|helper_id=\? AND date>\? AND date<\?)\)$/;
  expect([...steps].filter((step) => !byIdOrDates.test(step))).toEqual([]);
  expect([...steps].join()).toMatch(/attendance_unpaid/);
  expect([...steps].join()).toMatch(/attendance_by_shift/);
});

test('Home leaves out only the months that are finalised, square and not settled today', async () => {
  let leftOut = 0;
  async function check(steps) {
    const { app, today } = await play(steps);
    for (const day of [today, addDays(today, 1)]) {
      for (const onHome of await app.read(accountsQuery, day)) {
        const whole = await app.read(accountQuery(onHome.helper.id), day);
        const months = whole.months.filter(
          ({ finalised, balance, settledOn }) => !finalised || balance !== 0 || settledOn === day,
        );
        expect(onHome).toEqual({ ...whole, months });
        leftOut += whole.months.length - months.length;
      }
    }
    await app.ledger.close();
  }
  await fc.assert(fc.asyncProperty(arbitrarySteps(), check), { numRuns: 10, endOnFailure: true });
  expect(leftOut).toBeGreaterThan(0);
});
