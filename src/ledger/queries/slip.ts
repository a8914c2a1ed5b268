import { and, eq } from 'drizzle-orm';
import type { SlipSource } from '../../documents/slip';
import { advancesIn } from '../../domain/advances';
import type { Month } from '../../domain/calendar';
import { payments } from '../../storage/schema';
import type { Query } from '../command';
import { statementQuery } from './statements';

export const slipQuery = (helperId: string, month: Month): Query<SlipSource> => ({
  key: ['slip', helperId, month],
  fetch: async (db, today) => ({
    today,
    statement: await statementQuery(helperId, month).fetch(db, today),
    // A statement leaves out an advance that ran through its month untouched and was cleared later.
    advances: advancesIn(
      await db.query.payments.findMany({
        where: and(eq(payments.helperId, helperId), eq(payments.type, 'ADVANCE')),
        with: { allocations: true, repayments: true },
      }),
    ),
  }),
});
