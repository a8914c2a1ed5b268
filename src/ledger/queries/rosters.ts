import { and, between, eq, gte, ne, sql } from 'drizzle-orm';
import { addDays, addMonths, monthOf, type Day } from '../../domain/calendar';
import { DAYS_AHEAD, type Roster } from '../../domain/reminders';
import { shiftKey } from '../../domain/statement';
import { attendance, periods, plans } from '../../storage/schema';
import type { Query } from '../command';

const SHIFT_COLUMNS = { date: true, shift: true } as const;

/** What reminders depend on, from a date to the last day that they are planned for. */
export const rostersQuery = (from: Day): Query<Roster[]> => ({
  key: ['rosters', from],
  fetch: async (db, today) => {
    const to = addDays(today, DAYS_AHEAD);
    const rows = await db.query.helpers.findMany({
      orderBy: sql`rowid`,
      with: {
        salaryTerms: true,
        schedules: true,
        attendance: {
          columns: SHIFT_COLUMNS,
          where: and(between(attendance.date, from, to), ne(attendance.status, 'NOT_MARKED')),
        },
        plans: {
          columns: SHIFT_COLUMNS,
          where: and(between(plans.date, from, to), ne(plans.status, 'PRESENT')),
        },
        periods: {
          columns: { month: true },
          where: and(
            gte(periods.month, addMonths(monthOf(from), -1)),
            eq(periods.status, 'FINALISED'),
          ),
        },
      },
    });
    return rows.map(({ salaryTerms, schedules, attendance, plans, periods, ...helper }) => ({
      helper,
      salaryTerms,
      schedules,
      accountedFor: new Set([...attendance, ...plans].map(shiftKey)),
      finalised: periods.map(({ month }) => month),
    }));
  },
});
