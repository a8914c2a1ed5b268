import type { PaymentWithParts } from './book';
import type { Month } from './calendar';
import { byDate, sortedBy, sumOf, totalPaise } from './lists';
import type { Paise } from './money';

export type Advance = PaymentWithParts & { left: Paise };

export const leftOf = (advance: PaymentWithParts): Paise =>
  advance.amountPaise - totalPaise(advance.allocations) - totalPaise(advance.repayments);

/** The advances among some payments, oldest first, each with its history in order. */
export const advancesIn = (payments: PaymentWithParts[]): Advance[] =>
  byDate(payments.filter((payment) => payment.type === 'ADVANCE')).map((advance) => ({
    ...advance,
    allocations: sortedBy(advance.allocations, (part) => part.periodMonth + part.id),
    repayments: byDate(advance.repayments),
    left: leftOf(advance),
  }));

export const totalLeft = (advances: Advance[]) => sumOf(advances, (advance) => advance.left);

export const allocatedTo = (advance: PaymentWithParts, month: Month) =>
  totalPaise(advance.allocations.filter((part) => part.periodMonth === month));
