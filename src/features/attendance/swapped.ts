import { slotsOf, type Statement } from '@/domain/statement';

/**
 * Whether the month's visits outside the schedule are all made up for, by an extra on their day or
 * by a weekly off taken on a working day, as after a swap.
 */
export function areVisitsMadeUp({ days, extras }: Statement) {
  const paidDays = extras.flatMap(({ kind, date }) => (kind === 'EXTRA_WORK' ? date : []));
  const slots = slotsOf(days);
  const visits = slots.filter(
    ({ scheduled, state, date }) => !scheduled && state === 'PRESENT' && !paidDays.includes(date),
  );
  const rests = slots.filter(
    ({ scheduled, state, planned }) => scheduled && (planned ?? state) === 'WEEKLY_OFF',
  );
  return visits.length <= rests.length;
}
