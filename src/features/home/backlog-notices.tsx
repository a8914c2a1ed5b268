import { sumOf } from '@/domain/lists';
import { useWords } from '@/i18n/use-words';
import { backlogQuery } from '@/ledger/queries/backlog';
import { Banner } from '@/ui/notices';
import { PlansToConfirm } from '../catch-up/plans-to-confirm';
import { open } from '../shared/routes';
import { useLedgerQuery } from '../shared/use-ledger';

const catchUp = () => open('/catch-up');

/** Earlier shifts that still need a word: plans whose day has passed, and days forgotten. */
export function BacklogNotices() {
  const { t } = useWords();
  const backlogs = useLedgerQuery(backlogQuery) ?? [];
  const count = sumOf(backlogs, ({ shifts }) => shifts.filter(({ planned }) => !planned).length);
  return (
    <>
      {backlogs.map((backlog) => (
        <PlansToConfirm key={backlog.helper.id} {...backlog} onChange={catchUp} />
      ))}
      {count > 0 && (
        <Banner
          tint="grey"
          title={t('home.unmarkedEarlier', { count })}
          action={{ label: t('home.catchUp'), onPress: catchUp }}
        />
      )}
    </>
  );
}
