import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Day, Month } from '../../domain/calendar';
import { versionOn, worksIn } from '../../domain/contract';
import { checked, paymentEntry } from '../../domain/entries';
import type { Paise } from '../../domain/money';
import type { Payment } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { payments } from '../../storage/schema';
import { changed, removed } from '../change';
import { refuseFuture, type Command, type Context } from '../command';
import { loadContract, loadRow } from '../load';
import { allocateAdvance } from './advances';

type NewPayment = Pick<Payment, 'helperId' | 'date' | 'amountPaise' | 'method'> & Partial<Payment>;

export const newPayment = ({ newId }: Context, fields: NewPayment): Payment => ({
  type: 'SALARY',
  periodMonth: null,
  note: null,
  instalmentPaise: null,
  settledWith: null,
  extraId: null,
  ...fields,
  id: newId(),
});

export async function confirmLargeAmount(
  context: Context,
  helperId: string,
  date: Day,
  amount: Paise,
) {
  const { salaryTerms } = await loadContract(context.db, helperId);
  const salary = versionOn(salaryTerms, date).monthlyAmountPaise;
  if (amount > salary * 2) context.confirm({ code: 'overTwiceSalary', amount, salary });
}

export async function confirmRepeatedAmount({ db, confirm }: Context, payment: Payment) {
  const { helperId, date, amountPaise: amount } = payment;
  const same = await db
    .select({ id: payments.id })
    .from(payments)
    .where(
      and(
        eq(payments.helperId, helperId),
        eq(payments.date, date),
        eq(payments.amountPaise, amount),
      ),
    );
  if (same.some(({ id }) => id !== payment.id)) confirm({ code: 'sameAmountTwice', amount, date });
}

async function confirmMonthWorked({ db, confirm }: Context, helperId: string, month: Month) {
  const helper = await loadRow(db, 'helpers', helperId);
  if (!worksIn(helper, month)) confirm({ code: 'noPayThatMonth', month });
}

/** Adds a payment, or edits the one with `id`. Returns its id. */
export const savePayment: Command<
  { helperId: string; id?: string } & z.input<typeof paymentEntry>,
  string
> = async (context, { helperId, id, ...input }) => {
  const { month, instalmentPaise, ...entry } = checked(paymentEntry, input);
  const isSalary = entry.type === 'SALARY';
  if (isSalary && month === null) {
    throw new Refusal({ code: 'invalid', field: 'month', problem: 'badMonth' });
  }
  const before = id === undefined ? null : await loadRow(context.db, 'payments', id);
  const moved = entry.date !== before?.date;
  const resized = entry.amountPaise !== before?.amountPaise;
  if (moved) refuseFuture(context, entry.date);

  const fields = {
    ...entry,
    periodMonth: isSalary ? month : null,
    instalmentPaise: isSalary ? null : instalmentPaise,
  };
  const refiled = !isSalary || month !== before?.periodMonth;
  const payment = before
    ? {
        ...before,
        ...fields,
        settledWith: refiled ? null : before.settledWith,
        // Once it differs from the extra that it paid, editing that extra must not overwrite it.
        extraId: refiled || moved || resized ? null : before.extraId,
      }
    : newPayment(context, { helperId, ...fields });
  if (!before) await loadRow(context.db, 'helpers', helperId);
  await context.write([changed('payments', before, payment)]);

  if (resized) await confirmLargeAmount(context, payment.helperId, entry.date, entry.amountPaise);
  if (resized || moved) await confirmRepeatedAmount(context, payment);
  if (refiled && payment.periodMonth) {
    await confirmMonthWorked(context, payment.helperId, payment.periodMonth);
  }
  if (!isSalary && !before && month !== null) {
    await allocateAdvance(context, {
      paymentId: payment.id,
      month,
      amountPaise: entry.amountPaise,
    });
  }
  return payment.id;
};

export const deletePayment: Command<{ id: string }> = async ({ db, write }, { id }) =>
  write([removed('payments', await loadRow(db, 'payments', id))]);
