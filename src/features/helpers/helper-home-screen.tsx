import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Lock from 'lucide-react-native/icons/lock';
import Table from 'lucide-react-native/icons/table';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { addMonths } from '@/domain/calendar';
import { useWords } from '@/i18n/use-words';
import { statementQuery } from '@/ledger/queries/statements';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { MonthSelector } from '@/ui/month-picker';
import { Badge } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { TabBar } from '@/ui/tab-bar';
import { SPACE } from '@/ui/theme';
import { CalendarTab } from '../attendance/calendar-tab';
import { ExtrasTab } from '../payments/extras-tab';
import { PaymentsTab } from '../payments/payments-tab';
import { TableTab } from '../reports/table-tab';
import { SalaryTab } from '../salary/salary-tab';
import { HELPER_TABS, helperHref, open } from '../shared/routes';
import { useLedgerQuery, useReadAhead } from '../shared/use-ledger';
import { NothingHere } from '../shell/failures';
import { usePlace } from './use-place';

const TABS = {
  calendar: { icon: CalendarDays, Content: CalendarTab },
  table: { icon: Table, Content: TableTab },
  salary: { icon: IndianRupee, Content: SalaryTab },
  payments: { icon: Wallet, Content: PaymentsTab },
  extras: { icon: Gift, Content: ExtrasTab },
};

/** The tabs share one route and one statement, so switching tab reads nothing. */
export function HelperHomeScreen() {
  const { t } = useWords();
  const { helperId, month, goTo, ...params } = usePlace();
  const statement = useLedgerQuery(statementQuery(helperId, month), { keepPrevious: true });
  useReadAhead(statementQuery(helperId, addMonths(month, -1)), statement);
  const tab = HELPER_TABS.find((known) => known === params.tab);
  if (!tab) return <NothingHere />;
  if (statement?.helper.id !== helperId) return null;

  const { Content } = TABS[tab];
  return (
    <Screen
      title={statement.helper.name}
      scrolls={false}
      actions={
        <Button
          kind="text"
          label={t('common.edit')}
          onPress={() => open(helperHref(helperId, 'edit'))}
        />
      }
      toolbar={
        <Row wrap style={styles.toolbar}>
          <MonthSelector value={month} onChange={(to) => goTo({ month: to })} />
          {statement.finalised ? (
            <Badge icon={Lock} tint="green" label={t('period.FINALISED')} />
          ) : (
            <Badge label={t('period.OPEN')} />
          )}
        </Row>
      }
      tabBar={
        <TabBar
          tabs={HELPER_TABS.map((key) => ({
            key,
            label: t(key === 'table' ? 'table.tab' : `tabs.${key}`),
            icon: TABS[key].icon,
          }))}
          current={tab}
          onChange={(to) => goTo({ tab: to })}
        />
      }
    >
      <Content statement={statement} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
    marginTop: -SPACE.sm,
  },
});
