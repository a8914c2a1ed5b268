import { sql } from 'drizzle-orm';
import type { SlipSource } from '../../documents/slip/slip';
import { duesBefore } from '../../domain/account';
import { advancesIn } from '../../domain/advances';
import type { Month } from '../../domain/calendar';
import { sumOf } from '../../domain/lists';
import type { Query } from '../command';
import { loadPayments } from '../load';
import { loadAccount } from '../load-accounts';
import { statementQuery } from './statements';

export const slipQuery = (helperId: string, month: Month): Query<SlipSource> => ({
  key: ['slip', helperId, month],
  fetch: async (db, today) => ({
    today,
    statement: await statementQuery(helperId, month).fetch(db, today),
    earlierDue: sumOf(
      duesBefore(await loadAccount(db, today, helperId), month),
      ({ balance }) => balance,
    ),
    // A statement leaves out an advance that ran through its month untouched and was cleared later.
    advances: advancesIn(await loadPayments(db, sql`helper_id = ${helperId} and type = 'ADVANCE'`)),
  }),
});
