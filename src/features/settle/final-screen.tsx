import { useState } from 'react';
import { netOf } from '@/domain/account';
import { totalLeft } from '@/domain/advances';
import { rupees, rupeesExact } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { settleFinally } from '@/ledger/commands/settle-finally';
import { accountQuery } from '@/ledger/queries/accounts';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choices';
import { Card, Divider } from '@/ui/layout';
import { FigureRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useHelperParams } from '../shared/routes';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';
import { useMethod } from './use-method';

const DEBT_CHOICES = ['LATER', 'REPAID', 'WRITTEN_OFF'] as const;

export function FinalScreen() {
  const { t, month: monthText } = useWords();
  const finish = useFinish();
  const { helperId } = useHelperParams();
  const account = useLedgerQuery(accountQuery(helperId));
  const { method, methodChoice } = useMethod(helperId);
  const [debt, setDebt] = useState<(typeof DEBT_CHOICES)[number]>('LATER');
  if (!account || !method) return null;
  const { name } = account.helper;
  const net = netOf(account);
  const record = () =>
    void finish(
      settleFinally,
      { helperId, method, debt, expectedNet: net },
      { done: t('final.recorded') },
    );
  return (
    <Screen
      leave="close"
      title={t('final.title')}
      subtitle={name}
      footer={<Button label={t('final.record')} onPress={record} />}
    >
      <Card>
        <Text variant="title">
          {t(net < 0 ? 'home.owesYou' : 'home.finalDue', { name, amount: rupees(Math.abs(net)) })}
        </Text>
        <Divider />
        {account.months
          .filter(({ balance }) => balance !== 0)
          .map(({ month, balance }) => (
            <FigureRow key={month} label={monthText(month)} value={rupeesExact(balance)} />
          ))}
        <FigureRow label={t('final.advances')} value={rupeesExact(-totalLeft(account.advances))} />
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
