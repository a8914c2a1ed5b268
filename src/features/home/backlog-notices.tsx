import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet } from 'react-native';
import { sumOf } from '@/domain/lists';
import { useWords } from '@/i18n/use-words';
import { backlogQuery } from '@/ledger/queries/backlog';
import { Card } from '@/ui/layout';
import { LinkRow } from '@/ui/rows';
import { SPACE } from '@/ui/theme';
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
        // The whole row is the button, since the floating button may lie over its end.
        <Card style={styles.card}>
          <LinkRow
            icon={ListChecks}
            label={t('home.catchUp')}
            detail={t('home.unmarkedEarlier', { count })}
            onPress={catchUp}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
