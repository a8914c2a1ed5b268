import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useDeferredValue } from 'react';
import { isSquare } from '@/domain/account';
import { monthOf } from '@/domain/calendar';
import type { Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { accountsQuery } from '@/ledger/queries/accounts';
import { statementsQuery } from '@/ledger/queries/statements';
import { BelowTheFold } from '@/ui/below-the-fold';
import { Button, FloatingButton, IconButton } from '@/ui/button';
import { Card } from '@/ui/layout';
import { EmptyState } from '@/ui/notices';
import { Disclosure, LinkRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { useToday } from '@/ui/today';
import { BackupOffer } from '../backup/backup-offer';
import { CopyFailure } from '../backup/copy-failure';
import { FirstRestore } from '../backup/first-restore';
import { helperHref, open } from '../shared/routes';
import { useLedgerQuery } from '../shared/use-ledger';
import { BacklogNotices } from './backlog-notices';
import { DuesBanner } from './dues-banner';
import { EveryoneCame } from './everyone-came';
import { HelperCard } from './helper-card';
import { PaidToday } from './paid-today';

const CARDS_IN_A_SCREENFUL = 5;

const addHelper = () => open('/helpers/new');

function FirstRun() {
  const { t } = useWords();
  return (
    <EmptyState icon={NotebookPen} title={t('home.empty.title')} message={t('home.empty.message')}>
      <Button icon={Plus} label={t('home.addHelper')} onPress={addHelper} />
      <FirstRestore />
    </EmptyState>
  );
}

function ArchivedHelpers({ statements }: { statements: Statement[] }) {
  const { t } = useWords();
  if (statements.length === 0) return null;
  return (
    <Disclosure label={t('home.archived', { total: statements.length })}>
      <Card>
        {statements.map(({ helper: { id, name, endDate } }) => (
          <LinkRow
            key={id}
            label={name}
            onPress={() =>
              open(helperHref(id, 'calendar', { month: endDate ? monthOf(endDate) : undefined }))
            }
          />
        ))}
      </Card>
    </Disclosure>
  );
}

export function HomeScreen() {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const statements = useLedgerQuery(statementsQuery(monthOf(today)));
  const accounts = useLedgerQuery(accountsQuery);
  const drawn = useDeferredValue(Infinity, CARDS_IN_A_SCREENFUL);

  const accountOf = ({ helper }: Statement) =>
    accounts?.find((account) => account.helper.id === helper.id);
  const isPutAway = (statement: Statement) => {
    const account = accountOf(statement);
    return statement.helper.archived && (!account || isSquare(account));
  };
  // Banners push the tiles down, so nothing is shown to tap until both have loaded.
  const loaded = statements && accounts;
  const inView = statements?.filter((statement) => !isPutAway(statement)) ?? [];

  return (
    <Screen
      leave="none"
      title={t('common.today')}
      subtitle={words.dayWithWeekday(today)}
      floating={
        !!statements?.length && (
          <FloatingButton icon={Plus} label={t('home.addHelper')} onPress={addHelper} />
        )
      }
      actions={
        <>
          {!!statements?.length && (
            <IconButton
              icon={FileText}
              label={t('reports.title')}
              onPress={() => open('/reports')}
            />
          )}
          <IconButton
            icon={Settings}
            label={t('home.settings')}
            onPress={() => open('/settings')}
          />
        </>
      }
    >
      {statements?.length === 0 && <FirstRun />}
      {loaded && statements.length > 0 && (
        <>
          {accounts.map((account) => (
            <DuesBanner key={account.helper.id} account={account} />
          ))}
          <PaidToday accounts={accounts} />
          {inView.slice(0, drawn).map((statement) => (
            <HelperCard
              key={statement.helper.id}
              statement={statement}
              account={accountOf(statement)}
            />
          ))}
          <BelowTheFold>
            <EveryoneCame statements={inView} />
            <BacklogNotices />
            {/* Below the tiles, so that coming and going never moves one under a finger. */}
            <CopyFailure />
            <BackupOffer />
            <ArchivedHelpers statements={statements.filter(isPutAway)} />
          </BelowTheFold>
        </>
      )}
    </Screen>
  );
}
