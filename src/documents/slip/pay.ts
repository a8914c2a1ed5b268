// The slip's lines for what she earned. They add up to the statement's `payable`.
import type { Day } from '../../domain/calendar';
import { groupedBy, totalPaise } from '../../domain/lists';
import { rupees, type Paise } from '../../domain/money';
import { slotsOf, type Statement } from '../../domain/statement';
import { SHIFTS, type Status } from '../../domain/vocabulary';
import type { Words } from '../../i18n/words';
import { signed, sumText } from '../sum-text';

export type SlipLine = {
  label: string;
  paise: Paise;
  notes?: string[];
  /** The calendar's mark that this line is about. */
  status?: Status;
};

const NOT_CUT: Status[] = ['PAID_LEAVE', 'WEEKLY_OFF', 'HOUSEHOLD_CANCELLED', 'NOT_MARKED'];

function salaryLine({ t, dayList }: Words, { days, figures }: Statement): SlipLine {
  const { base, baseLines, baseAdjustment } = figures;
  const employed = days.filter((day) => day.employed);
  const salaries = [...groupedBy(employed, ({ term }) => term.monthlyAmountPaise)];
  const isPlainMonth =
    employed.length === days.length && salaries.length === 1 && salaries[0]?.[0] === base;
  const notes = [
    ...salaries.map(([monthly, its]) =>
      t('slip.perMonth', { dates: dayList(its.map(({ date }) => date)), amount: rupees(monthly) }),
    ),
    ...baseLines.map(sumText),
    ...(baseAdjustment ? [t('salary.baseAdjustment', { amount: signed(baseAdjustment) })] : []),
  ];
  return { label: t('slip.salary'), paise: base, notes: isPlainMonth ? [] : notes };
}

/** `3, 10–12 June; 4 June evening`, or nothing if no scheduled shift has this status. */
function datesOf({ t, dayList }: Words, { days }: Statement, status: Status, today: Day) {
  const slots = slotsOf(days).filter(
    ({ scheduled, state, date }) =>
      scheduled && state === status && (status !== 'NOT_MARKED' || date <= today),
  );
  const whole = days
    .filter((day) => day.shifts.length > 0 && day.shifts.every((one) => slots.includes(day[one])))
    .map(({ date }) => date);
  const halves = SHIFTS.map((shift) => {
    const dates = slots.filter((slot) => slot.shift === shift && !whole.includes(slot.date));
    const list = dayList(dates.map(({ date }) => date));
    return list && `${list} ${t(`shiftInSentence.${shift}`)}`;
  });
  return [dayList(whole), ...halves].filter(Boolean).join('; ');
}

function shiftLines(words: Words, statement: Statement, today: Day): SlipLine[] {
  const { t } = words;
  const { deduction, deductionLines, deductionAdjustment } = statement.figures;
  const line = (status: Status, paise: Paise, notes: string[] = []) => {
    const dates = datesOf(words, statement, status, today);
    const label = t(`status.${status}`) + (dates && `: ${dates}`);
    return dates || paise !== 0 ? [{ label, paise, notes, status }] : [];
  };
  const adjustment = t('salary.deductionAdjustment', { amount: signed(deductionAdjustment) });
  return [
    ...line('ABSENT_UNPAID', -deduction, [
      ...deductionLines.map(sumText),
      ...(deductionAdjustment ? [adjustment] : []),
    ]),
    ...NOT_CUT.flatMap((status) => line(status, 0)),
  ];
}

/** What an extra was for is the household's own note, so only its kind is told. */
function extraLines({ t, day }: Words, { extras, figures }: Statement): SlipLine[] {
  // A restored snapshot stands even where the file's extras don't match it.
  if (totalPaise(extras) !== figures.extras) {
    return [{ label: t('salary.extras'), paise: figures.extras }];
  }
  return extras.map(({ kind, date, amountPaise }) => ({
    label: t(`extraKind.${kind}`) + (kind === 'BONUS' ? '' : `: ${day(date)}`),
    paise: amountPaise,
  }));
}

export const earningLinesOf = (words: Words, statement: Statement, today: Day) => [
  salaryLine(words, statement),
  ...shiftLines(words, statement, today),
  ...extraLines(words, statement),
];
