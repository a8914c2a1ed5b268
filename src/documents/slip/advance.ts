import type { Advance } from '../../domain/advances';
import { addMonths, firstDayOf, lastDayOf, monthOf, type Day } from '../../domain/calendar';
import { byDate, groupedBy, sumOf, totalPaise } from '../../domain/lists';
import type { Statement } from '../../domain/statement';
import type { Words } from '../../i18n/words';
import type { SlipLine } from './pay';

/**
 * What she owed before the month, what has changed it and what is left, or null if there is nothing
 * to tell. A slip still being settled, or her last one, runs to today. An older one stops at its
 * month's end, so that it reads the same whenever it is shown. `advances` is all that she ever had.
 */
export function slipAdvanceOf(
  { t, day, dayWithYear }: Words,
  statement: Statement,
  advances: Advance[],
  today: Day,
) {
  const { month, helper } = statement;
  const hasLeft = helper.endDate !== null && monthOf(helper.endDate) <= month;
  const runsToToday = addMonths(month, 1) >= monthOf(today) || hasLeft;
  const isPast = (date: string) => runsToToday || monthOf(date) <= month;
  const isNew = ({ date }: { date: Day }) => date >= firstDayOf(month);

  const told = advances.filter(
    ({ date, allocations }) => isPast(date) || allocations.some((part) => isPast(part.periodMonth)),
  );
  // A cut or a repayment can be dated before its advance, and still belongs after it.
  const parts = told.flatMap((advance) => {
    const isOld = (date: string) => !isNew(advance) && monthOf(date) < month;
    return [
      ...advance.allocations.map((part) => ({ ...part, date: part.periodMonth, kind: null })),
      ...advance.repayments,
    ]
      .filter(({ date }) => isPast(date))
      .map((part) => ({ ...part, old: isOld(part.date) }));
  });
  const recent = byDate(parts.filter(({ old }) => !old));
  const cuts = recent.filter(({ kind }) => kind === null);
  const fromThisPay = totalPaise(cuts.filter(({ date }) => date === month));
  const before =
    totalPaise(told.filter((advance) => !isNew(advance))) -
    totalPaise(parts.filter(({ old }) => old));

  const lines: SlipLine[] = [
    { label: t('slip.advance.before'), paise: before },
    ...told.filter(isNew).map(({ date, amountPaise }) => ({
      label: t('slip.advance.given', { date: day(date) }),
      paise: amountPaise,
    })),
    { label: t('slip.advance.fromThisPay'), paise: -fromThisPay },
    { label: t('slip.advance.fromOtherPay'), paise: fromThisPay - totalPaise(cuts) },
    ...[...groupedBy(recent, ({ kind, date }) => kind + date).values()].flatMap((same) => {
      const [{ kind, date }] = same as [(typeof same)[number]];
      return kind
        ? { label: t(`slip.advance.${kind}`, { date: day(date) }), paise: -totalPaise(same) }
        : [];
    }),
  ].filter(({ paise }) => paise !== 0);
  if (lines.length === 0) return null;
  return {
    title: t('slip.advance.title', { date: dayWithYear(runsToToday ? today : lastDayOf(month)) }),
    // A sum of one unchanged figure would only say it twice.
    lines: lines.length === 1 && before !== 0 ? [] : lines,
    left: { label: t('slip.advance.left'), paise: sumOf(lines, ({ paise }) => paise) },
  };
}
