import { netOf } from '../../domain/account';
import { monthOf } from '../../domain/calendar';
import { sumOf } from '../../domain/lists';
import { spread, type Paise } from '../../domain/money';
import type { Repayment } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import type { Method } from '../../domain/vocabulary';
import { added, type Change } from '../change';
import type { Command } from '../command';
import { loadAccount } from '../load-accounts';
import { carryOverpayment } from './overpayment';
import { newPayment } from './payments';
import { finaliseIfOver } from './periods';

type FinalSettlement = {
  helperId: string;
  method: Method;
  /** What becomes of the rest if she owes it. `LATER` leaves it standing as an advance. */
  debt: Repayment['kind'] | 'LATER';
  /** The `netOf` her account that the screen showed. */
  expectedNet: Paise;
};

/** Sets all her dues against all her advances, squares the rest and locks the months she worked. */
export const settleFinally: Command<FinalSettlement> = async (context, input) => {
  const { db, today, newId } = context;
  const { helperId, method, debt } = input;
  const opening = await loadAccount(db, today, helperId);
  const { endDate } = opening.helper;
  if (endDate === null || endDate > today) throw new Refusal({ code: 'notLeftYet' });
  if (netOf(opening) !== input.expectedNet) throw new Refusal({ code: 'changedSince' });

  for (const { month } of opening.months.filter(({ balance }) => balance < 0)) {
    await carryOverpayment(context, { helperId, month, to: 'ADVANCE' });
  }
  const account = await loadAccount(db, today, helperId);
  const advances = account.advances.map(({ id, left }) => ({ paymentId: id, left }));
  const changes: Change[] = [];
  // The opening months, since one that counted only for its payment may just have lost it.
  for (const { month: periodMonth, balance } of opening.months) {
    const parts = spread(balance, advances, ({ left }) => left);
    for (const { source, paise: amountPaise } of parts) {
      source.left -= amountPaise;
      changes.push(
        added('allocations', {
          id: newId(),
          paymentId: source.paymentId,
          periodMonth,
          amountPaise,
        }),
      );
    }
    const amountPaise = balance - sumOf(parts, ({ paise }) => paise);
    if (amountPaise <= 0) continue;
    const payment = { helperId, date: today, amountPaise, method, periodMonth };
    changes.push(
      added('payments', newPayment(context, { ...payment, settledWith: monthOf(endDate) })),
    );
  }
  for (const { paymentId, left: amountPaise } of advances) {
    if (amountPaise === 0 || debt === 'LATER') continue;
    changes.push(
      added('repayments', { id: newId(), paymentId, date: today, amountPaise, kind: debt }),
    );
  }
  await context.write(changes);

  for (const { month, finalised, payable } of opening.months) {
    if (!finalised && payable > 0) await finaliseIfOver(context, { helperId, month });
  }
};
