import { withoutParts } from '../../domain/book';
import { addMonths, type Month } from '../../domain/calendar';
import { sortedBy, sumOf } from '../../domain/lists';
import { spread } from '../../domain/money';
import { Refusal } from '../../domain/refusal';
import { worksAfter } from '../../domain/settlement';
import { statementOf } from '../../domain/statement';
import { added, changed } from '../change';
import type { Command } from '../command';
import { loadBook } from '../load';
import { newPayment } from './payments';

type Carry = { helperId: string; month: Month; to: 'NEXT_MONTH' | 'ADVANCE' };

/**
 * Squares an overpaid month. The surplus is split off its latest payments, keeping their dates and
 * methods, so what was handed over stays true. Any surplus beyond those was taken from an advance,
 * and is taken from the next month instead or goes back to the advance.
 */
export const carryOverpayment: Command<Carry> = async (context, { helperId, month, to }) => {
  const statement = statementOf(await loadBook(context.db, helperId, month), month, context.today);
  if (statement.balance >= 0) throw new Refusal({ code: 'notOverpaid', month });
  if (to === 'NEXT_MONTH' && !worksAfter(statement, month))
    throw new Refusal({ code: 'noNextMonth' });

  const next = addMonths(month, 1);
  const amountOf = ({ amountPaise }: { amountPaise: number }) => amountPaise;
  // An extra that lost its payment would look as if it were still to be handed over.
  const latestFirst = sortedBy([...statement.payments].reverse(), ({ extraId }) =>
    extraId === null ? 'plain' : 'tied',
  );
  const fromPayments = spread(-statement.balance, latestFirst, amountOf);
  const fromAdvances = spread(
    -statement.balance - sumOf(fromPayments, ({ paise }) => paise),
    statement.advances
      .flatMap(({ allocations }) => allocations.filter((part) => part.periodMonth === month))
      .reverse(),
    amountOf,
  );
  const less = <Row extends { amountPaise: number }>(row: Row, paise: number) =>
    row.amountPaise === paise ? null : { ...row, amountPaise: row.amountPaise - paise };

  await context.write([
    ...fromPayments.flatMap(({ source, paise }) => {
      const before = withoutParts(source);
      // Parts that share a settling are shown as the one sum that she was handed.
      const settledWith = before.settledWith ?? (to === 'NEXT_MONTH' ? month : null);
      const unlinked = { ...before, settledWith, extraId: null };
      const destination =
        to === 'ADVANCE'
          ? {
              type: 'ADVANCE' as const,
              periodMonth: null,
              settledWith: null,
              instalmentPaise: paise,
            }
          : { periodMonth: next };
      return [
        changed('payments', before, less(unlinked, paise)),
        added('payments', newPayment(context, { ...unlinked, ...destination, amountPaise: paise })),
      ];
    }),
    ...fromAdvances.flatMap(({ source, paise }) => {
      const moved = { ...source, id: context.newId(), periodMonth: next, amountPaise: paise };
      return [
        changed('allocations', source, less(source, paise)),
        ...(to === 'NEXT_MONTH' ? [added('allocations', moved)] : []),
      ];
    }),
  ]);
};
