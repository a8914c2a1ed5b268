import { sumOf } from '@/domain/lists';
import type { Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { backlogQuery } from '@/ledger/queries/backlog';
import { Banner } from '@/ui/notices';
import { PlansToConfirm } from '../catch-up/plans-to-confirm';
import { useLedgerQuery } from '../shared/use-ledger';

type Props = { helperId: string; statements: Statement[] };

/** What is still unsaid about some months that are about to be paid, and perhaps locked. */
export function UnmarkedWarning({ helperId, statements }: Props) {
  const { t } = useWords();
  const backlog = useLedgerQuery(backlogQuery)?.find(({ helper }) => helper.id === helperId);
  const open = statements.filter(({ finalised }) => !finalised);
  const count = sumOf(open, ({ figures }) => figures.counts.NOT_MARKED);
  const upcoming = sumOf(open, ({ upcomingShifts }) => upcomingShifts);
  return (
    <>
      {backlog && (
        <PlansToConfirm
          helper={backlog.helper}
          shifts={backlog.shifts.filter(({ date }) =>
            open.some(({ month }) => date.startsWith(month)),
          )}
        />
      )}
      {count > 0 && (
        <Banner
          title={t('settle.unmarked', { shifts: t('salary.shifts', { count }) })}
          detail={upcoming > 0 ? t('settle.upcoming', { total: upcoming }) : undefined}
        />
      )}
    </>
  );
}
