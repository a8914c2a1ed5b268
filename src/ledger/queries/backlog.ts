import { lt } from 'drizzle-orm';
import { contractDays } from '../../domain/contract';
import { monthOf } from '../../domain/calendar';
import type { Helper, Plan } from '../../domain/records';
import { shiftKey, type ShiftRef } from '../../domain/statement';
import { SHIFTS } from '../../domain/vocabulary';
import { plans } from '../../storage/schema';
import type { Change } from '../change';
import type { Query } from '../command';
import { loadStandings, loadShiftKeys } from '../load-accounts';

export type PastShift = ShiftRef & { planned: Plan['status'] | null };

/** A helper's scheduled or planned shifts before today that have no mark, oldest first. */
export type Backlog = { helper: Helper; shifts: PastShift[] };

const isOnOrAfter = (today: string) => (change: Change) =>
  (change.table === 'attendance' || change.table === 'plans') &&
  ((change.after ?? change.before)?.date ?? '') >= today;

export const backlogQuery: Query<Backlog[]> = {
  key: ['backlog'],
  fetch: async (db, today) => {
    const helpers = await loadStandings(db, today);
    const markedShiftsOf = await loadShiftKeys(db, helpers, 'marked');
    const pastPlans = await db.select().from(plans).where(lt(plans.date, today));
    const planned = new Map(pastPlans.map((plan) => [plan.helperId + shiftKey(plan), plan.status]));
    const backlogs = helpers.map(({ contract, openMonths }) => {
      const { helper } = contract;
      const marked = markedShiftsOf(helper.id);
      const shifts: PastShift[] = [];
      for (const month of openMonths.filter((open) => open <= monthOf(today))) {
        for (const { date, employed, shifts: scheduled } of contractDays(contract, month)) {
          for (const shift of employed && date < today ? SHIFTS : []) {
            const key = shiftKey({ date, shift });
            if (marked.has(key)) continue;
            const plan = planned.get(helper.id + key) ?? null;
            if (plan || scheduled.includes(shift)) shifts.push({ date, shift, planned: plan });
          }
        }
      }
      return { helper, shifts };
    });
    return backlogs.filter(({ shifts }) => shifts.length > 0);
  },
  isAffected: ({ changes, today }) => !changes.every(isOnOrAfter(today)),
};
