import { sumOf } from '@/domain/lists';
import { useWords } from '@/i18n/use-words';
import { markShifts } from '@/ledger/commands/mark-shifts';
import { backlogQuery, type Backlog } from '@/ledger/queries/backlog';
import { Banner } from '@/ui/notices';
import { open } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';

function PlansToConfirm({ helper, shifts }: Backlog) {
  const words = useWords();
  const { t } = words;
  const run = useCommand();
  const markings = shifts.flatMap(({ date, shift, planned }) =>
    planned ? { helperId: helper.id, date, shift, status: planned } : [],
  );
  if (markings.length === 0) return null;
  const confirm = () =>
    void run(
      markShifts,
      { markings, onlyUnmarked: true },
      { done: (count) => t('home.plansConfirmed', { count }) },
    );
  return (
    <Banner
      tint="blue"
      title={t('home.awayAsPlanned', { name: helper.name })}
      detail={words.dayList(markings.map(({ date }) => date))}
      action={{ label: t('home.confirm'), onPress: confirm }}
    />
  );
}

/** Earlier shifts that still need a word: plans whose day has passed, and days forgotten. */
export function BacklogNotices() {
  const { t } = useWords();
  const backlogs = useLedgerQuery(backlogQuery) ?? [];
  const count = sumOf(backlogs, ({ shifts }) => shifts.filter(({ planned }) => !planned).length);
  return (
    <>
      {backlogs.map((backlog) => (
        <PlansToConfirm key={backlog.helper.id} {...backlog} />
      ))}
      {count > 0 && (
        <Banner
          tint="grey"
          title={t('home.unmarkedEarlier', { count })}
          action={{ label: t('home.catchUp'), onPress: () => open('/catch-up') }}
        />
      )}
    </>
  );
}
