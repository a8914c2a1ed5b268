import type { Day } from '../../domain/calendar';
import type { Slot, SlotState, Statement, StatementDay } from '../../domain/statement';
import { STATUSES } from '../../domain/vocabulary';

type SlipMark = Pick<Slot, 'shift' | 'state'>;
export type SlipDay = { date: Day; marks: SlipMark[] };

/**
 * One mark for each shift that was due, and for each visit beyond those. Any other mark off the
 * schedule is left out: a cross that cost nothing would spoil her count. So is an empty shift that
 * is still to come.
 */
function marksOf({ date, employed, AM, PM }: StatementDay, today: Day): SlipMark[] {
  const shown = [AM, PM].filter(({ scheduled, state }) => scheduled || state === 'PRESENT');
  if (employed && shown.length === 0) return [{ shift: 'AM', state: 'DAY_OFF' }];
  return shown
    .filter(({ state }) => state !== 'NOT_MARKED' || date <= today)
    .map(({ shift, state }) => ({ shift, state }));
}

/** The month's marks, and how many of each kind she will find if she counts them. */
export function slipCalendarOf(statement: Statement, today: Day) {
  const days: SlipDay[] = statement.days.map((day) => ({
    date: day.date,
    marks: marksOf(day, today),
  }));
  const states = days.flatMap(({ marks }) => marks.map(({ state }) => state));
  const legend = [...STATUSES, 'DAY_OFF' as const]
    .map((state: SlotState) => ({ state, count: states.filter((one) => one === state).length }))
    .filter(({ count }) => count > 0);
  return { days, legend };
}
