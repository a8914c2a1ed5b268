import { useState } from 'react';
import { isSquare, netOf } from '@/domain/account';
import { totalLeft } from '@/domain/advances';
import { rupees, rupeesExact } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { settleFinally } from '@/ledger/commands/settle-finally';
import { accountQuery } from '@/ledger/queries/accounts';
import { Choice } from '@/ui/choices';
import { Card, Column, Divider } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { FigureRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/today';
import { useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';
import { LastMonths } from './last-months';
import { RecordFooter } from './record-footer';
import { useMethod } from './use-method';

const DEBT_CHOICES = ['LATER', 'REPAID', 'WRITTEN_OFF'] as const;

export function FinalScreen() {
  const { t, month: monthText, dayWithYear } = useWords();
  const today = useToday();
  const run = useCommand();
  const finish = useFinish();
  const { helperId } = useHelperParams();
  const account = useLedgerQuery(accountQuery(helperId));
  const { method, methodChoice } = useMethod(helperId);
  const [debt, setDebt] = useState<(typeof DEBT_CHOICES)[number]>('LATER');
  if (!account || !method) return null;
  const { name, endDate } = account.helper;
  const hasLeft = endDate !== null && endDate <= today;
  const net = netOf(account);
  const advanceLeft = totalLeft(account.advances);
  const record = () =>
    run(settleFinally, { helperId, method, debt, expectedNet: net }, { done: t('final.recorded') });
  return (
    <Screen
      leave="close"
      title={t('final.title')}
      subtitle={hasLeft ? `${name} · ${t('home.left', { date: dayWithYear(endDate) })}` : name}
      footer={
        <RecordFooter
          note={t('final.willLock')}
          label={t('final.record')}
          disabled={!hasLeft || isSquare(account)}
          onPress={() => void finish(record)}
        />
      }
    >
      {hasLeft ? <LastMonths account={account} /> : <Banner title={t('refusals.notLeftYet')} />}
      <Card>
        <Column>
          <Text variant="caption" tone="muted">
            {t(net === 0 ? 'final.even' : net < 0 ? 'final.sheOwes' : 'final.youOwe', { name })}
          </Text>
          <Text variant="display" testID="final-net">
            {rupees(Math.abs(net))}
          </Text>
        </Column>
        {!isSquare(account) && <Divider />}
        {account.months
          .filter(({ balance }) => balance !== 0)
          .map(({ month, balance }) => (
            <FigureRow
              key={month}
              label={monthText(month)}
              value={rupeesExact(balance)}
              notes={balance < 0 ? [t('final.overpaid')] : []}
            />
          ))}
        {advanceLeft > 0 && (
          <FigureRow label={t('final.advances')} value={rupeesExact(-advanceLeft)} />
        )}
      </Card>
      {net > 0 && methodChoice}
      {net < 0 && (
        <Choice
          label={t('final.debt')}
          options={DEBT_CHOICES.map((value) => ({ value, label: t(`final.${value}`) }))}
          value={debt}
          onChange={setDebt}
        />
      )}
    </Screen>
  );
}
