import type { Book } from './book';
import { monthOf, monthsFrom, type Day } from './calendar';
import { coveredByLeave } from './leave';
import { sumOf } from './lists';
import { withMarkings, type Marking } from './marking';
import { shiftKey, slotsOf, statementOf } from './statement';
import type { Status } from './vocabulary';

/** `AWAY` is paid leave for as long as the allowance lasts, and unpaid after that. */
export type RangeStatus = Exclude<Status, 'WEEKLY_OFF'> | 'AWAY';
export type Range = { from: Day; to: Day; status: RangeStatus };

/** What marking a range would do to its scheduled shifts, and to her pay. */
export function previewRange(book: Book, { from, to, status }: Range, today: Day) {
  const months = monthsFrom(monthOf(from), monthOf(to));
  const statements = months.map((month) => statementOf(book, month, today));
  const markings: Marking[] = [];
  let replaced = 0;
  for (const { days } of statements) {
    const slots = slotsOf(days).filter(({ date, scheduled, state, planned }) => {
      if (!scheduled || date < from || date > to) return false;
      // Present in bulk only fills gaps: it never overwrites a mark or a plan.
      if (status === 'PRESENT') return state === 'NOT_MARKED' && !planned && date <= today;
      return status !== 'NOT_MARKED' || state !== 'NOT_MARKED' || planned !== null;
    });
    const onLeave = new Set(status === 'AWAY' ? coveredByLeave(days, slots).map(shiftKey) : []);
    for (const slot of slots) {
      const away = onLeave.has(shiftKey(slot)) ? 'PAID_LEAVE' : 'ABSENT_UNPAID';
      const marking = {
        date: slot.date,
        shift: slot.shift,
        status: status === 'AWAY' ? away : status,
      } as const;
      markings.push(marking);
      if (slot.state !== 'NOT_MARKED' && slot.state !== marking.status) replaced++;
    }
  }
  const payableWith = (some: Marking[]) => {
    const marked = withMarkings(book, some);
    return sumOf(months, (month) => statementOf(marked, month, today).figures.payable);
  };
  const past = markings.filter(({ date }) => date <= today);
  const afterPast = payableWith(past);
  return {
    markings,
    /** How many shifts already have another status. */
    replaced,
    planned: markings.length - past.length,
    lockedMonth: statements.find(
      ({ month, finalised }) => finalised && markings.some(({ date }) => monthOf(date) === month),
    )?.month,
    effectNow: afterPast - sumOf(statements, ({ figures }) => figures.payable),
    effectOnceConfirmed: payableWith(markings) - afterPast,
  };
}
