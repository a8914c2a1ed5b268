import { lt } from 'drizzle-orm';
import { monthOf, type Day, type Month } from '../../domain/calendar';
import { stretchesOf, type Contract } from '../../domain/contract';
import { datesIn, setOfDay, type ShiftSet } from '../../domain/day-set';
import { groupedBy } from '../../domain/lists';
import type { Helper, Plan } from '../../domain/records';
import type { ShiftRef } from '../../domain/statement';
import { SHIFTS } from '../../domain/vocabulary';
import { plans } from '../../storage/schema';
import type { Change } from '../change';
import type { Query } from '../command';
import { loadShiftSets, loadStandings } from '../load-accounts';

export type PastShift = ShiftRef & { planned: Plan['status'] | null };

/** A helper's scheduled or planned shifts before today that have no mark, oldest first. */
export type Backlog = { helper: Helper; shifts: PastShift[] };

function unmarkedIn(contract: Contract, month: Month, marked: ShiftSet, planned: Plan[]) {
  const shifts: PastShift[] = [];
  for (const { days, scheduled } of stretchesOf(contract, month)) {
    const expected = { ...scheduled };
    for (const { date, shift } of planned) expected[shift] |= days & setOfDay(date);
    const missing = { AM: expected.AM & ~marked.AM, PM: expected.PM & ~marked.PM };
    for (const date of datesIn(month, missing.AM | missing.PM)) {
      const day = setOfDay(date);
      for (const shift of SHIFTS) {
        if (!(missing[shift] & day)) continue;
        const plan = planned.find((one) => one.date === date && one.shift === shift);
        shifts.push({ date, shift, planned: plan?.status ?? null });
      }
    }
  }
  return shifts;
}

const isOnOrAfter = (today: Day) => (change: Change) =>
  (change.table === 'attendance' || change.table === 'plans') &&
  ((change.after ?? change.before)?.date ?? '') >= today;

export const backlogQuery: Query<Backlog[]> = {
  key: ['backlog'],
  fetch: async (db, today) => {
    const helpers = await loadStandings(db, today);
    const markedShiftsOf = await loadShiftSets(db, helpers, 'marked');
    const pastPlans = await db.select().from(plans).where(lt(plans.date, today));
    const planned = groupedBy(pastPlans, ({ helperId, date }) => helperId + monthOf(date));
    const backlogs = helpers.map(({ contract, openMonths }) => {
      const { helper } = contract;
      const markedIn = markedShiftsOf(helper.id);
      const shifts = openMonths.flatMap((month) =>
        unmarkedIn(contract, month, markedIn(month), planned.get(helper.id + month) ?? []),
      );
      return { helper, shifts: shifts.filter(({ date }) => date < today) };
    });
    return backlogs.filter(({ shifts }) => shifts.length > 0);
  },
  isAffected: ({ changes, today }) => !changes.every(isOnOrAfter(today)),
};
