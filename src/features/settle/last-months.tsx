import type { Account } from '@/domain/account';
import type { Book } from '@/domain/book';
import { monthOf, type Month } from '@/domain/calendar';
import { unusedLeaveIn } from '@/domain/settlement';
import { rupees } from '@/domain/money';
import { statementOf } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { markShifts } from '@/ledger/commands/mark-shifts';
import { booksQuery } from '@/ledger/queries/statements';
import { Banner } from '@/ui/notices';
import { useToday } from '@/ui/today';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';
import { UnmarkedWarning } from './unmarked-warning';

function LeaveOffer({ book, month }: { book: Book; month: Month }) {
  const { t, monthName } = useWords();
  const run = useCommand();
  const leave = unusedLeaveIn(book, month, useToday());
  if (leave.markings.length === 0) return null;
  const markings = leave.markings.map((marking) => ({ ...marking, helperId: book.helper.id }));
  return (
    <Banner
      tint="blue"
      title={t('settle.unusedLeave', { month: monthName(month), amount: rupees(leave.worth) })}
      action={{
        label: t('settle.use'),
        onPress: () => void run(markShifts, { markings }, { done: t('settle.leaveUsed') }),
      }}
    />
  );
}

/** What to put right in her open months before a final settlement locks them. */
export function LastMonths({ account: { helper, months } }: { account: Account }) {
  const today = useToday();
  const open = months.flatMap(({ month, finalised }) => (finalised ? [] : month));
  const span = { from: open[0] ?? monthOf(today), to: open.at(-1) ?? monthOf(today) };
  const [book] = useLedgerQuery(booksQuery(span, helper.id)) ?? [];
  if (!book) return null;
  return (
    <>
      <UnmarkedWarning
        helperId={helper.id}
        statements={open.map((month) => statementOf(book, month, today))}
      />
      {months
        .filter(({ finalised, balance }) => !finalised && balance !== 0)
        .map(({ month }) => (
          <LeaveOffer key={month} book={book} month={month} />
        ))}
    </>
  );
}
