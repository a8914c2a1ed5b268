import { sql } from 'drizzle-orm';
import { addDays, addMonths, monthOf, type Day } from '../../domain/calendar';
import { DAYS_AHEAD, type Roster } from '../../domain/reminders';
import type { Query } from '../command';
import { hers, loadContracts } from '../load';

type Loaded = Omit<Roster, 'accountedFor'> & Record<'marked' | 'away', string[]>;

/** What reminders depend on, from a date to the last day that they are planned for. */
export const rostersQuery = (from: Day): Query<Roster[]> => ({
  key: ['rosters', from],
  fetch: async (db, today) => {
    const inView = sql`date between ${from} and ${addDays(today, DAYS_AHEAD)}`;
    const shiftKey = sql`date || shift`;
    const isRecent = sql`month >= ${addMonths(monthOf(from), -1)}`;
    const rows = await loadContracts<Loaded>(db, undefined, {
      marked: hers('attendance', sql`${inView} and status <> 'NOT_MARKED'`, shiftKey),
      away: hers('plans', sql`${inView} and status <> 'PRESENT'`, shiftKey),
      finalised: hers('periods', sql`${isRecent} and status = 'FINALISED'`, sql`month`),
    });
    return rows.map(({ marked, away, ...roster }) => ({
      ...roster,
      accountedFor: new Set([...marked, ...away]),
    }));
  },
});
