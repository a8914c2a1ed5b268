import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { monthOf } from '../../domain/calendar';
import { checked, extraEntry } from '../../domain/entries';
import { payments } from '../../storage/schema';
import { changed, removed } from '../change';
import { refuseFuture, type Command, type Context } from '../command';
import { loadRow } from '../load';
import { confirmLargeAmount, confirmRepeatedAmount, newPayment } from './payments';

async function paymentFor({ db }: Context, extraId: string) {
  const [payment] = await db.select().from(payments).where(eq(payments.extraId, extraId));
  return payment;
}

/** Adds an extra, or edits the one with `id`. If it was handed over, its payment follows it. */
export const saveExtra: Command<
  { helperId: string; id?: string } & z.input<typeof extraEntry>
> = async (context, { helperId, id, ...input }) => {
  const { handedOverBy: method, ...entry } = checked(extraEntry, input);
  const { date, amountPaise } = entry;
  const before = id === undefined ? null : await loadRow(context.db, 'extras', id);
  if (date !== before?.date) refuseFuture(context, date);
  if (amountPaise !== before?.amountPaise)
    await confirmLargeAmount(context, helperId, date, amountPaise);

  const extra = { ...(before ?? { id: context.newId(), helperId }), ...entry };
  const paidBefore = before && (await paymentFor(context, before.id));
  const paid = method && {
    ...(paidBefore ??
      newPayment(context, { helperId, date, amountPaise, method, extraId: extra.id })),
    date,
    amountPaise,
    method,
    periodMonth: monthOf(date),
  };
  await context.write([
    changed('extras', before, extra),
    ...(paid || paidBefore ? [changed('payments', paidBefore, paid)] : []),
  ]);
  if (paid && !paidBefore) await confirmRepeatedAmount(context, paid);
};

/** Deletes an extra, with the payment that was recorded for it. */
export const deleteExtra: Command<{ id: string }> = async (context, { id }) => {
  const extra = await loadRow(context.db, 'extras', id);
  const payment = await paymentFor(context, id);
  await context.write([
    removed('extras', extra),
    ...(payment ? [removed('payments', payment)] : []),
  ]);
};
