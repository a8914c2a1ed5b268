import { z } from 'zod';
import { earlier, monthOf, type Month } from '../../domain/calendar';
import { checked, paymentEntry } from '../../domain/entries';
import { paise } from '../../domain/fields';
import { closingDayOf } from '../../domain/locks';
import type { Paise } from '../../domain/money';
import { Refusal } from '../../domain/refusal';
import { LARGEST_ROUND_UP, settlementOf, type SettlementChoices } from '../../domain/settlement';
import type { Method } from '../../domain/vocabulary';
import { added } from '../change';
import type { Command } from '../command';
import { settlingQuery } from '../queries/accounts';
import { writeMarkings } from './mark-shifts';
import { newPayment } from './payments';
import { finaliseIfOver } from './periods';

type Settle = {
  helperId: string;
  month: Month;
  choices: SettlementChoices;
  method: Method;
  /** What the screen showed as due. If the ledger has moved on since, nothing is recorded. */
  expectedDue: Paise;
};

const amountOrNone = paise.or(z.literal(0)).optional();
const settleEntry = z.object({
  method: paymentEntry.shape.method,
  choices: z.object({ paying: amountOrNone, recover: amountOrNone }),
});

/** Takes the instalment, records the payment and, once the month is over, finalises it. */
export const settleMonth: Command<Settle> = async (context, input) => {
  const { db, today, newId } = context;
  const { helperId, month, choices, method } = input;
  checked(settleEntry, input);
  if (month > monthOf(today)) throw new Refusal({ code: 'monthNotStarted', month });
  const standing = await settlingQuery(helperId, month).fetch(db, today);
  const plan = settlementOf(standing, month, choices, today);
  if ((choices.recover ?? 0) > plan.mostRecoverable) {
    throw new Refusal({ code: 'recoveryTooLarge', most: plan.mostRecoverable });
  }
  if (plan.due !== input.expectedDue) throw new Refusal({ code: 'changedSince' });
  const salary = plan.statement.days[0]?.term.monthlyAmountPaise ?? 0;
  if (plan.excess > 0 && plan.paying > Math.max(salary * 2, plan.due + LARGEST_ROUND_UP)) {
    context.confirm({ code: 'overTwiceSalary', amount: plan.paying, salary });
  }

  if (choices.useLeave) await writeMarkings(context, helperId, plan.unusedLeave);
  const gift = {
    id: newId(),
    helperId,
    date: earlier(today, closingDayOf(standing.book.helper, month)),
    kind: 'BONUS' as const,
    amountPaise: plan.excess,
    description: '',
  };
  await context.write([
    ...(plan.excess > 0 && plan.excessAs === 'GIFT' ? [added('extras', gift)] : []),
    ...plan.recoveries.map(({ source, paise: amountPaise }) =>
      added('allocations', { id: newId(), paymentId: source.id, periodMonth: month, amountPaise }),
    ),
    ...plan.payments.map(({ month: periodMonth, paise: amountPaise }) =>
      added(
        'payments',
        newPayment(context, {
          helperId,
          date: today,
          amountPaise,
          method,
          periodMonth,
          settledWith: month,
        }),
      ),
    ),
  ]);
  await finaliseIfOver(context, { helperId, month });
};
