import { duesBefore, type Account, type MonthBalance } from './account';
import { allocatedTo, totalLeft, type Advance } from './advances';
import type { Book } from './book';
import { addMonths, lastDayOf, monthOf, type Day, type Month } from './calendar';
import { worksIn } from './contract';
import { coveredByLeave } from './leave';
import { sumOf } from './lists';
import { withMarkings, type Marking } from './marking';
import { spread, type Paise } from './money';
import { slotsOf, statementOf, type Statement } from './statement';

/** What the user may change while settling. Whatever is left out takes its proposed value. */
export type SettlementChoices = {
  /** Turn unpaid shifts into the paid leave that she has not used. */
  useLeave?: boolean;
  /** How much of her advances to take from this month; 0 skips the instalment. */
  recover?: Paise;
  /** Whether to pay what is still due from earlier months too. */
  includeEarlier?: boolean;
  paying?: Paise;
  excessAs?: 'GIFT' | 'NEXT_MONTH';
};

/** A month settled and locked has had its say on the instalment: what is left of it is a shortfall. */
const isSettled = ({ finalised, settledOn }: MonthBalance) => finalised && settledOn !== null;

/** The least of each instalment, what is left and what is due, oldest advance first. */
function proposeInstalments(advances: Advance[], month: Month, due: Paise) {
  // An advance taken after the month's end starts with its own month.
  const running = advances.filter((advance) => advance.date <= lastDayOf(month));
  return spread(due, running, (advance) =>
    Math.min((advance.instalmentPaise ?? 0) - allocatedTo(advance, month), advance.left),
  );
}

/** A chosen total goes to the proposed instalments first, and the rest to the oldest advances. */
function recoveriesOf({ advances, month, balance }: Statement, chosen: Paise | undefined) {
  const proposed = proposeInstalments(advances, month, balance);
  if (chosen === undefined) return proposed;
  const first = spread(chosen, proposed, ({ paise }) => paise);
  const instalment = (advance: Advance) =>
    first.find(({ source }) => source.source === advance)?.paise ?? 0;
  const rest = chosen - sumOf(advances, instalment);
  const more = spread(rest, advances, (advance) => advance.left - instalment(advance));
  return advances
    .map((source) => ({
      source,
      paise: instalment(source) + (more.find((part) => part.source === source)?.paise ?? 0),
    }))
    .filter(({ paise }) => paise > 0);
}

/** The unpaid shifts that her allowance could still cover, and the month with them covered. */
export function unusedLeaveIn(book: Book, month: Month, today: Day) {
  const asMarked = statementOf(book, month, today);
  const days = asMarked.finalised ? [] : asMarked.days;
  const unpaid = slotsOf(days).filter(({ state }) => state === 'ABSENT_UNPAID');
  const markings = coveredByLeave(days, unpaid).map((shift): Marking => ({
    ...shift,
    status: 'PAID_LEAVE',
  }));
  const withLeave =
    markings.length === 0 ? asMarked : statementOf(withMarkings(book, markings), month, today);
  const worth = withLeave.figures.payable - asMarked.figures.payable;
  return { markings, worth, asMarked, withLeave };
}

/** Whether the next month has any pay for an excess to count toward. */
export const worksAfter = ({ helper }: Pick<Book, 'helper'>, month: Month) =>
  worksIn(helper, addMonths(month, 1));

/** More than this may be a slip of the finger, which a gift would lock into the month's pay. */
export const LARGEST_ROUND_UP = 100_00;

export type Settlement = ReturnType<typeof settlementOf>;

/** What settling a month would do. The screen shows it, and the command carries it out. */
export function settlementOf(
  { book, account }: { book: Book; account: Account },
  month: Month,
  choices: SettlementChoices,
  today: Day,
) {
  const leave = unusedLeaveIn(book, month, today);
  const statement = choices.useLeave ? leave.withLeave : leave.asMarked;

  const settled = account.months.some((entry) => entry.month === month && isSettled(entry));
  const mostRecoverable = Math.max(0, Math.min(totalLeft(statement.advances), statement.balance));
  const chosen = choices.recover ?? (settled ? 0 : undefined);
  const recoveries = recoveriesOf(statement, chosen && Math.min(chosen, mostRecoverable));
  const recovered = sumOf(recoveries, ({ paise }) => paise);
  const earlierDues = duesBefore(account, month);
  const dues = [
    ...(choices.includeEarlier === false ? [] : earlierDues),
    { month, balance: Math.max(0, statement.balance - recovered) },
  ];
  const due = sumOf(dues, ({ balance }) => balance);
  const paying = choices.paying ?? due;
  const excess = Math.max(0, paying - due);

  const excessChoices = [
    ...(statement.finalised ? [] : ['GIFT' as const]),
    ...(worksAfter(book, month) ? ['NEXT_MONTH' as const] : []),
  ];
  // With neither choice open, an excess stays on the month as an overpayment.
  const wanted = choices.excessAs ?? (excess <= LARGEST_ROUND_UP ? 'GIFT' : 'NEXT_MONTH');
  const excessAs = excessChoices.find((choice) => choice === wanted) ?? excessChoices[0];
  const payments = new Map(
    spread(paying, dues, ({ balance }) => balance).map(({ source, paise }) => [
      source.month,
      paise,
    ]),
  );
  const excessMonth = excessAs === 'NEXT_MONTH' ? addMonths(month, 1) : month;
  if (excess > 0) payments.set(excessMonth, (payments.get(excessMonth) ?? 0) + excess);

  return {
    statement,
    unusedLeave: leave.markings,
    unusedLeaveWorth: leave.worth,
    recoveries,
    recovered,
    mostRecoverable,
    advanceLeftAfter: statement.advanceLeft - recovered,
    earlierDues,
    due,
    paying,
    shortfall: Math.max(0, due - paying),
    excess,
    excessChoices,
    excessAs,
    /** What is handed over, split by the month that each part pays for. */
    payments: [...payments].map(([paidMonth, paise]) => ({ month: paidMonth, paise })),
  };
}

/**
 * The month that Home offers to settle, and what that would come to: the oldest month that was
 * never settled, or else the latest one with a shortfall.
 */
export function nextToSettle(account: Account, today: Day) {
  const dues = duesBefore(account, monthOf(today));
  const next = dues.find((entry) => !isSettled(entry)) ?? dues.at(-1);
  if (!next) return null;
  const instalments = isSettled(next)
    ? []
    : proposeInstalments(account.advances, next.month, next.balance);
  const recovered = sumOf(instalments, ({ paise }) => paise);
  const included = dues.filter(({ month }) => month <= next.month);
  const rest = dues.filter(({ month }) => month > next.month);
  return {
    month: next.month,
    due: sumOf(included, ({ balance }) => balance) - recovered,
    recovered,
    includesEarlier: included.length > 1,
    /** What is due for the finished months after it. */
    laterDue: sumOf(rest, ({ balance }) => balance),
  };
}
