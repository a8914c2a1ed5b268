import type { Contract } from './contract';
import type { Allocation, Extra, Mark, Payment, Period, Plan, Repayment } from './records';

export type PaymentWithParts = Payment & { allocations: Allocation[]; repayments: Repayment[] };

/**
 * One helper's records. A book may hold only some months; it then also holds every advance that
 * has something left or was used in those months.
 */
export type Book = Contract & {
  attendance: Mark[];
  plans: Plan[];
  periods: Period[];
  extras: Extra[];
  payments: PaymentWithParts[];
};

export const withoutParts = ({ allocations, repayments, ...payment }: PaymentWithParts): Payment =>
  payment;

export const blankBook = (contract: Contract): Book => ({
  ...contract,
  attendance: [],
  plans: [],
  periods: [],
  extras: [],
  payments: [],
});
