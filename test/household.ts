import { netOf } from '@/domain/account';
import { nextToSettle, settlementOf } from '@/domain/settlement';
import { markRange } from '@/ledger/commands/mark-range';
import { markShifts } from '@/ledger/commands/mark-shifts';
import { savePayment } from '@/ledger/commands/payments';
import { settleMonth } from '@/ledger/commands/settle';
import { settleFinally } from '@/ledger/commands/settle-finally';
import { undo } from '@/ledger/commands/undo';
import { settlingQuery } from '@/ledger/queries/accounts';
import { backlogQuery } from '@/ledger/queries/backlog';
import { expectEveryRupeeCountedOnce } from './invariants';
import { testLedger, YES_TO_ALL } from './ledger';

/**
 * A test ledger with one helper, hired on `today`, and verbs that do what her screens do. Every
 * step checks that each rupee still counts once.
 */
export async function household(terms = {}, today = '2026-06-01') {
  const app = await testLedger(today);
  const helperId = await app.hire(terms);
  let latest = [];
  async function step(command, input) {
    const { result, steps } = await app.ledger.run(command, input, YES_TO_ALL);
    latest = steps;
    await expectEveryRupeeCountedOnce(app, helperId);
    return result;
  }
  const act = (command, input = {}) => step(command, { helperId, ...input });
  const account = () => app.account(helperId);
  const planFor = async (month, choices = {}) =>
    settlementOf(await app.read(settlingQuery(helperId, month)), month, choices, today);
  const payment = (fields) => act(savePayment, { date: today, method: 'CASH', ...fields });
  const backlog = async () => (await app.read(backlogQuery))[0]?.shifts ?? [];

  return {
    app,
    helperId,
    act,
    account,
    planFor,
    backlog,
    goTo: (day) => app.goTo((today = day)),
    undo: () => step(undo, latest),
    statement: (month) => app.statement(helperId, month),
    mark: (status, ...shifts) => app.mark(helperId, status, ...shifts),
    away: (from, to, status = 'AWAY') => act(markRange, { from, to, status }),
    pay: (amountPaise, month, more = {}) =>
      payment({ type: 'SALARY', amountPaise, month, ...more }),
    lend: (amountPaise, instalmentPaise = null, more = {}) =>
      payment({ type: 'ADVANCE', amountPaise, instalmentPaise, month: null, ...more }),
    offeredOnHome: async () => nextToSettle(await account(), today),
    async confirmPlans() {
      const markings = (await backlog()).flatMap(({ planned, ...shift }) =>
        planned ? { ...shift, helperId, status: planned } : [],
      );
      return act(markShifts, { markings, onlyUnmarked: true });
    },
    /** Returns what was due. */
    async settle(month, choices = {}) {
      const { due } = await planFor(month, choices);
      await act(settleMonth, { month, choices, method: 'CASH', expectedDue: due });
      return due;
    },
    /** Returns the one figure: what she was owed or, below zero, what she owed. */
    async settleFinally(debt = 'LATER') {
      const expectedNet = netOf(await account());
      await act(settleFinally, { method: 'UPI', debt, expectedNet });
      return expectedNet;
    },
  };
}
