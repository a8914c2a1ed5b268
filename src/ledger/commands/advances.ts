import type { z } from 'zod';
import { allocationEntry, checked, repaymentEntry } from '../../domain/entries';
import { statementOf } from '../../domain/statement';
import { added, removed } from '../change';
import { refuseFuture, type Command } from '../command';
import { loadBook, loadRow } from '../load';

/** Takes part of an advance from a month's pay. */
export const allocateAdvance: Command<
  { paymentId: string } & z.input<typeof allocationEntry>
> = async ({ db, write, confirm, newId, today }, { paymentId, ...input }) => {
  const { month, amountPaise } = checked(allocationEntry, input);
  const { helperId } = await loadRow(db, 'payments', paymentId);
  await write([added('allocations', { id: newId(), paymentId, periodMonth: month, amountPaise })]);
  const { balance } = statementOf(await loadBook(db, helperId, month), month, today);
  if (balance < 0) confirm({ code: 'overpays', amount: -balance, month });
};

/** Records that she paid part of an advance back, or that it is written off. */
export const repayAdvance: Command<{ paymentId: string } & z.input<typeof repaymentEntry>> = async (
  context,
  { paymentId, ...input },
) => {
  const entry = checked(repaymentEntry, input);
  refuseFuture(context, entry.date);
  await loadRow(context.db, 'payments', paymentId);
  await context.write([added('repayments', { id: context.newId(), paymentId, ...entry })]);
};

/** Removes an allocation or a repayment, which gives its amount back to the advance. */
export const deleteAdvanceUse: Command<{
  table: 'allocations' | 'repayments';
  id: string;
}> = async ({ db, write }, { table, id }) => write([removed(table, await loadRow(db, table, id))]);
