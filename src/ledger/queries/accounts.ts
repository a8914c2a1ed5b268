import { desc, eq, sql } from 'drizzle-orm';
import type { Account } from '../../domain/account';
import type { Book } from '../../domain/book';
import type { Month } from '../../domain/calendar';
import type { Method } from '../../domain/vocabulary';
import { payments } from '../../storage/schema';
import type { Change } from '../change';
import type { Commit, Query } from '../command';
import { loadBook } from '../load';
import { loadAccount, loadAccounts } from '../load-accounts';

const movesMoney = (change: Change) =>
  change.table === 'attendance'
    ? change.before?.status === 'ABSENT_UNPAID' || change.after?.status === 'ABSENT_UNPAID'
    : change.table !== 'plans';

const isAffected = ({ changes }: Commit) => changes.some(movesMoney);

export const accountsQuery: Query<Account[]> = {
  key: ['accounts'],
  fetch: (db, today) => loadAccounts(db, today),
  isAffected,
};

export const accountQuery = (helperId: string): Query<Account> => ({
  key: ['account', helperId],
  fetch: (db, today) => loadAccount(db, today, helperId),
  isAffected,
});

/** What `settlementOf` works from. */
export const settlingQuery = (
  helperId: string,
  month: Month,
): Query<{ book: Book; account: Account }> => ({
  key: ['settling', helperId, month],
  fetch: async (db, today) => ({
    book: await loadBook(db, helperId, month),
    account: await loadAccount(db, today, helperId),
  }),
});

/** How she was paid last time. */
export const lastMethodQuery = (helperId: string): Query<Method> => ({
  key: ['last-method', helperId],
  fetch: async (db) => {
    const [last] = await db
      .select({ method: payments.method })
      .from(payments)
      .where(eq(payments.helperId, helperId))
      .orderBy(desc(payments.date), sql`rowid desc`)
      .limit(1);
    return last?.method ?? 'CASH';
  },
  isAffected,
});
