import { eq } from 'drizzle-orm';
import { advancesIn, type Advance } from '../../domain/advances';
import { payments } from '../../storage/schema';
import type { Query } from '../command';
import { PARTS } from '../load';

/** An advance with its history, or null once it is deleted or has become a salary payment. */
export const advanceQuery = (paymentId: string): Query<Advance | null> => ({
  key: ['advance', paymentId],
  fetch: async (db) => {
    const rows = await db.query.payments.findMany({
      where: eq(payments.id, paymentId),
      with: PARTS,
    });
    return advancesIn(rows)[0] ?? null;
  },
});
