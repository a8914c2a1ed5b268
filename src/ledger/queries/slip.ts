import { sql } from 'drizzle-orm';
import type { SlipSource } from '../../documents/slip/slip';
import { advancesIn } from '../../domain/advances';
import type { Month } from '../../domain/calendar';
import type { Query } from '../command';
import { loadPayments } from '../load';
import { statementQuery } from './statements';

export const slipQuery = (helperId: string, month: Month): Query<SlipSource> => ({
  key: ['slip', helperId, month],
  fetch: async (db, today) => ({
    today,
    statement: await statementQuery(helperId, month).fetch(db, today),
    // A statement leaves out an advance that ran through its month untouched and was cleared later.
    advances: advancesIn(await loadPayments(db, sql`helper_id = ${helperId} and type = 'ADVANCE'`)),
  }),
});
