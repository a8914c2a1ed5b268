import { arbitrarySteps, play, WEIGHTS } from '@test/arbitrary-ledger';
import { expectEveryRupeeCountedOnce, inOrder } from '@test/invariants';
import fc from 'fast-check';
import { totalLeft } from '../domain/advances';
import { totalPaise } from '../domain/lists';
import { statementOf } from '../domain/statement';
import { booksQuery } from './queries/statements';

function expectLocksHeld({ kind, input, before, after }) {
  const unlocks = (period) =>
    kind === 'undo'
      ? input.flat().some((change) => change.after?.id === period.id)
      : kind === 'reopen' && input.id === period.id;
  for (const period of before.periods.filter((row) => row.snapshot && !unlocks(row))) {
    expect(after.periods.find(({ id }) => id === period.id)).toEqual(period);
  }
}

function expectAdvancesCoverTheirUses({ payments, allocations, repayments }) {
  for (const use of [...allocations, ...repayments]) {
    const advance = payments.find(({ id }) => id === use.paymentId);
    const uses = [...allocations, ...repayments].filter((one) => one.paymentId === advance.id);
    expect(advance.type).toBe('ADVANCE');
    expect(totalPaise(uses)).toBeLessThanOrEqual(advance.amountPaise);
  }
}

/** Home's sums come from SQL and a month's from its statement, and a snapshot from neither. */
async function expectStatementsAgree({ app, today }, { helper, months }) {
  const span = { from: months[0].month, to: months.at(-1).month };
  const [book] = await app.read(booksQuery(span, helper.id));
  for (const { month, balance, finalised } of months) {
    const statement = statementOf(book, month, today);
    expect(statement.balance).toBe(balance);
    if (!finalised) continue;
    expect(statementOf({ ...book, periods: [] }, month, today).figures).toEqual(statement.figures);
  }
}

test('no sequence of commands disturbs a finalised month, overdraws an advance or loses a rupee', async () => {
  const done = [];
  const refused = [];
  async function check(steps) {
    let beforeLatest;
    const { app } = await play(steps, async (step) => {
      const { kind, input, refusal, before, after } = step;
      (refusal ? refused : done).push(kind);
      if (refusal) {
        expect(kind).not.toBe('undo');
        return expect(after).toEqual(before);
      }
      if (kind === 'undo') expect(inOrder(after)).toEqual(inOrder(beforeLatest));
      beforeLatest = before;
      expectLocksHeld(step);
      expectAdvancesCoverTheirUses(after);
      for (const { id } of after.helpers) {
        const account = await expectEveryRupeeCountedOnce(step.app, id, after);
        await expectStatementsAgree(step, account);
        if (kind !== 'settleFinally' || input.helperId !== id) continue;
        expect(account.months.filter(({ balance }) => balance !== 0)).toEqual([]);
        const owed = input.debt === 'LATER' ? Math.max(0, -input.expectedNet) : 0;
        expect(totalLeft(account.advances)).toBe(owed);
      }
    });
    await app.ledger.close();
  }
  const numRuns = Number(process.env.RUNS ?? 20);
  await fc.assert(fc.asyncProperty(arbitrarySteps(), check), { numRuns, endOnFailure: true });

  // A generator whose commands were mostly refused would prove nothing.
  expect(done.length).toBeGreaterThan(refused.length * 2);
  expect(new Set(done).size).toBeGreaterThan(Object.keys(WEIGHTS).length - 5);
});
