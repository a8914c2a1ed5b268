// Random lives of a household, for property tests: `await play(steps)` gives a filled ledger.
import fc from 'fast-check';
import { addDays } from '@/domain/calendar';
import { Refusal } from '@/domain/refusal';
import { undo } from '@/ledger/commands/undo';
import { movesFor } from './arbitrary-commands';
import { backupQuery } from './backups';
import { testLedger, YES_TO_ALL } from './ledger';

/** How often each kind of step comes up. All but `undo` and `wait` are keys of `movesFor`. */
export const WEIGHTS = {
  ...{ wait: 5, undo: 4, hire: 1, settings: 1, mark: 3, details: 2, range: 3, swap: 2 },
  ...{ confirmPlans: 2, terms: 2, deleteVersion: 1, profile: 2, archive: 1, unarchive: 2 },
  ...{ rejoin: 4, removeGap: 2, salary: 3, advance: 4, editPayment: 2, deletePayment: 1 },
  ...{ allocate: 3, repay: 2, deleteAdvanceUse: 1, extra: 3, editExtra: 2, deleteExtra: 1 },
  ...{ finalise: 2, reopen: 2, settle: 5, settleFinally: 4, carry: 4 },
};

const arbitraryStep = fc.record({
  kind: fc.noBias(
    fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([kind, n]) => Array(n).fill(kind))),
  ),
  dice: fc.noBias(fc.array(fc.nat(9999), { minLength: 8, maxLength: 8 })),
  amountPaise: fc.integer({ min: 1, max: 9000_00 }),
});

export const arbitrarySteps = (maxLength = 60) =>
  fc.array(arbitraryStep, { minLength: Math.ceil(maxLength / 2), maxLength, size: 'max' });

/**
 * Plays steps on a new test ledger that starts with one helper, and returns it with its `rows` and
 * `today`. A refusal is fine, and any other error is thrown. After each command, `watch` gets its
 * `kind`, `input` and `refusal`, and all the rows `before` and `after` it. Close `app.ledger` after.
 */
export async function play(steps, watch = async (_step) => {}) {
  const app = await testLedger('2026-05-01');
  await app.hire({ joinDate: '2026-04-10', paidLeaveDays: 1 });
  let today = '2026-06-20';
  app.goTo(today);
  let rows = await app.read(backupQuery);
  // As on screen, only the latest command can be undone, and only once.
  let undoable = null;

  for (const step of steps) {
    const { kind } = step;
    if (kind === 'wait') {
      app.goTo((today = addDays(today, 1 + (step.dice[0] % 20))));
      continue;
    }
    const move =
      kind === 'undo'
        ? undoable && [undo, undoable]
        : await movesFor({ app, rows, today }, step)[kind]();
    if (!move) continue;
    const [command, input] = move;
    let refusal = null;
    try {
      const { steps: made } = await app.ledger.run(command, input, YES_TO_ALL);
      undoable = kind === 'undo' || made.length === 0 ? null : made;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal = error.reason;
    }
    const before = rows;
    rows = await app.read(backupQuery);
    await watch({ app, today, kind, input, refusal, before, after: rows });
  }
  return { app, rows, today };
}
