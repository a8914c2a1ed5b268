// The slip that a helper is given for a month. It holds nothing that the household typed but her name.
import type { Advance } from '../../domain/advances';
import { yearOf, type Day, type Month } from '../../domain/calendar';
import { groupedBy, sumOf, totalPaise } from '../../domain/lists';
import { rupeesExact, type Paise } from '../../domain/money';
import type { Payment } from '../../domain/records';
import { paidMonthOf, type Statement } from '../../domain/statement';
import type { Words } from '../../i18n/words';
import { handoversOf } from '../handovers';
import { slipAdvanceOf } from './advance';
import { slipCalendarOf } from './calendar';
import { earningLinesOf, type SlipLine } from './pay';

export type SlipSource = {
  statement: Statement;
  /** Every advance that she ever had. */
  advances: Advance[];
  /** What is still unpaid of the months before this one. */
  earlierDue: Paise;
  today: Day;
};
export type Slip = ReturnType<typeof slipOf>;

/**
 * What came ahead with an earlier month's pay is taken off in the sum, so that the headline is what
 * was put in her hand this time. Where it leaves nothing to hand over, it is what she received.
 */
function paidAheadOf({ month, payments, figures, advanceAllocated }: Statement) {
  const ahead = payments.filter(({ settledWith }) => settledWith !== null && settledWith < month);
  return totalPaise(ahead) < figures.payable - advanceAllocated ? ahead : [];
}

function moneyOf(words: Words, statement: Statement) {
  const { t, day } = words;
  const { month, payments, paidForOtherMonths, advanceAllocated } = statement;
  const nameOf = (other: Month) => ({
    month: yearOf(other) === yearOf(month) ? words.monthName(other) : words.month(other),
  });
  const settledWith = (payment: Payment) => payment.settledWith ?? month;
  const ahead = paidAheadOf(statement);

  const lines: SlipLine[] = [
    ...(advanceAllocated > 0 ? [{ label: t('slip.instalment'), paise: -advanceAllocated }] : []),
    ...[...groupedBy(ahead, settledWith)].map(([other, parts]) => ({
      label: t('slip.paidWith', nameOf(other)),
      paise: -totalPaise(parts),
    })),
    ...[...groupedBy(paidForOtherMonths, paidMonthOf)]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([other, parts]) => ({
        label: t(other < month ? 'slip.earlierDues' : 'slip.toward', nameOf(other)),
        paise: totalPaise(parts),
      })),
  ];
  const inHand = [...payments.filter((one) => !ahead.includes(one)), ...paidForOtherMonths];
  const receipts: SlipLine[] = handoversOf(inHand).map(({ first, paise }) => ({
    label: `${day(first.date)} · ${t(`method.${first.method}`)}`,
    paise,
    notes: settledWith(first) === month ? [] : [t('slip.paidWith', nameOf(settledWith(first)))],
  }));
  return { lines, receipts };
}

export function slipOf(words: Words, { statement, advances, earlierDue, today }: SlipSource) {
  const { t } = words;
  const { helper, month, figures, balance, earlierPayable, finalised, canFinalise } = statement;
  const { lines: moneyLines, receipts } = moneyOf(words, statement);
  const lines = [...earningLinesOf(words, statement, today), ...moneyLines];
  const received = sumOf(receipts, ({ paise }) => paise);
  const corrected = (before: number) =>
    t('slip.corrected', { before: rupeesExact(before), now: rupeesExact(figures.payable) });
  const remains = balance < 0 || (balance > 0 && received > 0);

  return {
    name: helper.name,
    month,
    isBlank:
      !statement.days.some((day) => day.employed) &&
      lines.length + receipts.length === 1 &&
      balance === 0,
    headline:
      received > 0
        ? { label: t('slip.received'), paise: received }
        : { label: t(balance > 0 ? 'slip.toGet' : 'slip.nothingDue'), paise: Math.max(0, balance) },
    receipts,
    /** How far the total is from what she received, where the headline doesn't say. */
    rest: remains
      ? { label: t(balance > 0 ? 'slip.stillToGet' : 'slip.overpaid'), paise: Math.abs(balance) }
      : null,
    notices: [
      ...(finalised || canFinalise ? [] : [t('slip.notOver')]),
      ...(earlierPayable === null ? [] : [corrected(earlierPayable)]),
      ...(earlierDue > 0 ? [t('slip.earlierUnpaid', { amount: rupeesExact(earlierDue) })] : []),
    ],
    calendar: slipCalendarOf(statement, today),
    lines,
    total: { label: t('slip.total'), paise: received + balance },
    advance: slipAdvanceOf(words, statement, advances, today),
  };
}
