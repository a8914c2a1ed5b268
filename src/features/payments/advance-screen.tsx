import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { monthOf } from '@/domain/calendar';
import { rupees } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { advanceQuery } from '@/ledger/queries/advance';
import { statementQuery } from '@/ledger/queries/statements';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { helperHref, open, useHelperParams } from '../shared/routes';
import { useLedgerQuery } from '../shared/use-ledger';
import { AdvanceHistory } from './advance-history';
import { GoneScreen } from './gone-screen';
import { useLastFound } from './use-last-found';

export function AdvanceScreen() {
  const words = useWords();
  const { t } = words;
  const { helperId, month } = useHelperParams();
  const { payment = '' } = useLocalSearchParams<{ payment?: string }>();
  const statement = useLedgerQuery(statementQuery(helperId, month));
  const stored = useLedgerQuery(advanceQuery(payment));
  const advance = useLastFound(stored ?? undefined);
  // Its edit form has just deleted it or made it a salary payment, so there is nothing to come back to.
  const leaves = useIsFocused() && stored === null && advance !== undefined;
  useEffect(() => {
    if (leaves) goBack();
  }, [leaves]);
  if (!statement || stored === undefined) return null;
  if (advance?.helperId !== helperId) return <GoneScreen title={t('paymentType.ADVANCE')} />;

  const { left, date, method, note, instalmentPaise } = advance;
  // The form finds it in a statement, and a cleared advance isn't in every month's.
  const editHref = helperHref(helperId, 'payment', {
    payment,
    month: left > 0 ? month : monthOf(date),
  });
  const given = t('payments.advance.given', {
    amount: rupees(advance.amountPaise),
    date: words.dayWithYear(date),
  });
  const goTo = (page: 'allocate' | 'repay') => () =>
    open(helperHref(helperId, page, { payment, month }));
  return (
    <Screen
      title={t('paymentType.ADVANCE')}
      subtitle={statement.helper.name}
      actions={<IconButton icon={Pencil} label={t('common.edit')} onPress={() => open(editHref)} />}
    >
      <Card gap="xs">
        <Text variant="display" testID="advance-left">
          {left > 0
            ? t('payments.advance.left', { amount: rupees(left) })
            : t('payments.advance.cleared')}
        </Text>
        <Text tone="muted">{`${given} · ${t(`method.${method}`)}`}</Text>
        {instalmentPaise !== null && (
          <Text tone="muted">
            {t('payments.advance.perMonth', { amount: rupees(instalmentPaise) })}
          </Text>
        )}
        {note ? <Text>{note}</Text> : null}
      </Card>
      {left > 0 && (
        <>
          <Button label={t('payments.advance.allocate')} onPress={goTo('allocate')} />
          <Button kind="outline" label={t('payments.advance.repay')} onPress={goTo('repay')} />
        </>
      )}
      <AdvanceHistory advance={advance} />
    </Screen>
  );
}
