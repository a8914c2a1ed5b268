import { netOf } from '@/domain/account';
import { sumOf, totalPaise } from '@/domain/lists';
import { backupQuery } from './backups';

/** All the records in an order that doesn't depend on when they were written. */
export const inOrder = ({ settings, ...tables }) =>
  Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [
      name,
      [...rows].sort((a, b) => (a.id < b.id ? -1 : 1)),
    ]),
  );

export const recordsOf = async (app) => inOrder(await app.read(backupQuery));

/** Earned − handed over + repaid + written off = Σ balances − advances left. */
export async function expectEveryRupeeCountedOnce(app, helperId, rows) {
  const { payments, repayments } = rows ?? (await app.read(backupQuery));
  const hers = payments.filter((payment) => payment.helperId === helperId);
  const returned = repayments.filter(({ paymentId }) => hers.some(({ id }) => id === paymentId));
  const account = await app.account(helperId);
  const earned = sumOf(account.months, ({ payable }) => payable);
  expect(earned - totalPaise(hers) + totalPaise(returned)).toBe(netOf(account));
  return account;
}
