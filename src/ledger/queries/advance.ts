import { eq } from 'drizzle-orm';
import { advancesIn, type Advance } from '../../domain/advances';
import { payments } from '../../storage/schema';
import type { Query } from '../command';
import { loadPayments } from '../load';

/** An advance with its history, or null once it is deleted or has become a salary payment. */
export const advanceQuery = (paymentId: string): Query<Advance | null> => ({
  key: ['advance', paymentId],
  fetch: async (db) => {
    const rows = await loadPayments(db, eq(payments.id, paymentId));
    return advancesIn(rows)[0] ?? null;
  },
});
