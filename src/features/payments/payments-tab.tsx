import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { rupees } from '@/domain/money';
import type { Payment } from '@/domain/records';
import { worksAfter } from '@/domain/settlement';
import { paidMonthOf, type Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { carryOverpayment } from '@/ledger/commands/overpayment';
import { Button } from '@/ui/button';
import { Card, Column } from '@/ui/layout';
import { EmptyState } from '@/ui/notices';
import { FigureRow, LinkRow } from '@/ui/rows';
import { ScreenScroll } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { balanceText } from '../shared/balance-text';
import { helperHref, open } from '../shared/routes';
import { useCommand } from '../shared/use-command';

type Props = { statement: Statement };

function CarryButton({ statement, to }: Props & { to: 'NEXT_MONTH' | 'ADVANCE' }) {
  const { t } = useWords();
  const run = useCommand();
  const { helper, month, balance } = statement;
  const done = t(`payments.carried.${to}`, { amount: rupees(-balance) });
  return (
    <Button
      kind="outline"
      label={t(`payments.carry.${to}`)}
      onPress={() => void run(carryOverpayment, { helperId: helper.id, month, to }, { done })}
    />
  );
}

function BalanceCard({ statement }: Props) {
  const words = useWords();
  const { t } = words;
  const { balance, month, salaryPaid, advanceAllocated } = statement;
  return (
    <Card>
      <Column>
        <Text tone="muted">{t('payments.balance')}</Text>
        <Text variant={balance < 0 ? 'title' : 'display'} testID="payments-balance">
          {balanceText(words, balance)}
        </Text>
      </Column>
      {salaryPaid > 0 && <FigureRow label={t('payments.paid')} value={rupees(salaryPaid)} />}
      {advanceAllocated > 0 && (
        <FigureRow label={t('payments.fromAdvances')} value={rupees(advanceAllocated)} />
      )}
      {balance < 0 && worksAfter(statement, month) && (
        <CarryButton statement={statement} to="NEXT_MONTH" />
      )}
      {balance < 0 && <CarryButton statement={statement} to="ADVANCE" />}
    </Card>
  );
}

function PaymentList({
  title,
  month,
  payments,
}: {
  title: string;
  month: string;
  payments: Payment[];
}) {
  const words = useWords();
  if (payments.length === 0) return null;
  return (
    <Card gap="xs">
      <Heading>{title}</Heading>
      {payments.map((payment) => (
        <LinkRow
          key={payment.id}
          label={`${words.day(payment.date)} · ${words.t(`method.${payment.method}`)}`}
          detail={[
            paidMonthOf(payment) !== month && words.month(paidMonthOf(payment)),
            payment.note,
          ]
            .filter(Boolean)
            .join(' · ')}
          value={rupees(payment.amountPaise)}
          onPress={() =>
            open(helperHref(payment.helperId, 'payment', { month, payment: payment.id }))
          }
        />
      ))}
    </Card>
  );
}

export function PaymentsTab({ statement }: Props) {
  const words = useWords();
  const { t } = words;
  const { helper, month, payments, paidForOtherMonths, advances } = statement;
  return (
    <ScreenScroll>
      <BalanceCard statement={statement} />
      <Button
        icon={Plus}
        label={t('payments.add')}
        onPress={() => open(helperHref(helper.id, 'payment', { month }))}
      />
      <PaymentList title={t('payments.list')} month={month} payments={payments} />
      <PaymentList title={t('payments.otherMonths')} month={month} payments={paidForOtherMonths} />
      {advances.length > 0 && (
        <Card gap="xs">
          <Heading>{t('payments.advance.list')}</Heading>
          {advances.map(({ id, amountPaise, date, note, left }) => (
            <LinkRow
              key={id}
              label={t('payments.advance.given', {
                amount: rupees(amountPaise),
                date: words.day(date),
              })}
              detail={note ?? undefined}
              value={
                left > 0
                  ? t('payments.advance.left', { amount: rupees(left) })
                  : t('payments.advance.cleared')
              }
              onPress={() => open(helperHref(helper.id, 'advance', { month, payment: id }))}
            />
          ))}
        </Card>
      )}
      {payments.length + paidForOtherMonths.length + advances.length === 0 && (
        <EmptyState
          icon={Wallet}
          title={t('payments.empty', { month: words.month(month) })}
          message={t('payments.emptyHint')}
        />
      )}
    </ScreenScroll>
  );
}
