// A statement's figures in words.
import { rupeesExact } from '../domain/money';
import type { Figures } from '../domain/snapshot';
import type { Statement } from '../domain/statement';
import { STATUSES } from '../domain/vocabulary';
import type { Words } from '../i18n/words';
import { signed, sumText } from './sum-text';

type Line = { key: string; label: string; value: string; notes: string[]; strong?: boolean };

function baseNotes({ t }: Words, figures: Figures) {
  const { rates, baseLines, baseAdjustment } = figures;
  const shifts = (count: number) => t('salary.shifts', { count });
  const rateLines = rates.map((rate) =>
    t('salary.atRate', { shifts: shifts(rate.shifts), rate: rupeesExact(rate.ratePaise) }),
  );
  const days = t('salary.workingDays', { count: figures.workingDays });
  const isPlainMonth = baseLines.length === 1 && baseLines[0]?.count === baseLines[0]?.divisor;
  return [
    ...(rates.length === 1
      ? [`${days}, ${rateLines.join()}`]
      : [`${days}, ${shifts(figures.scheduledShifts)}`, ...rateLines]),
    ...(isPlainMonth ? [] : baseLines.map(sumText)),
    ...(baseAdjustment === 0
      ? []
      : [t('salary.baseAdjustment', { amount: signed(baseAdjustment) })]),
  ];
}

function deductionNotes({ t, dayList }: Words, { deductionLines, deductionAdjustment }: Figures) {
  return [
    ...deductionLines.map(
      (line) => `${dayList(line.shifts.map(({ date }) => date))} · ${sumText(line)}`,
    ),
    ...(deductionAdjustment === 0
      ? []
      : [t('salary.deductionAdjustment', { amount: signed(deductionAdjustment) })]),
  ];
}

export function breakdownOf(
  words: Words,
  { figures, salaryPaid, advanceAllocated }: Statement,
): Line[] {
  const line = (
    key: 'base' | 'deduction' | 'extras' | 'payable' | 'paid' | 'fromAdvance',
    paise: number,
    notes: string[] = [],
  ) => ({ key, label: words.t(`salary.${key}`), value: rupeesExact(paise), notes });
  return [
    line('base', figures.base, baseNotes(words, figures)),
    line('deduction', -figures.deduction, deductionNotes(words, figures)),
    line('extras', figures.extras),
    { ...line('payable', figures.payable), strong: true },
    line('paid', -salaryPaid),
    line('fromAdvance', -advanceAllocated),
  ];
}

export const balanceLineOf = ({ t }: Words, { balance }: Statement) =>
  balance < 0
    ? {
        label: t('salary.balance'),
        value: t('common.overpaidBy', { amount: rupeesExact(-balance) }),
      }
    : { label: t('salary.stillToPay'), value: rupeesExact(balance) };

export function countsOf({ t }: Words, { figures, upcomingShifts }: Statement) {
  const upcoming = upcomingShifts > 0 ? ` ${t('salary.upcoming', { total: upcomingShifts })}` : '';
  const { counts, offScheduleMarks } = figures;
  return [
    ...STATUSES.map(
      (status) =>
        t(`salary.counts.${status}`, { total: counts[status] }) +
        (status === 'NOT_MARKED' ? upcoming : ''),
    ),
    ...(offScheduleMarks > 0 ? [t('salary.offSchedule', { total: offScheduleMarks })] : []),
  ];
}
