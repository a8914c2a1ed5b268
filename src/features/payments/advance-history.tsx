import Trash from 'lucide-react-native/icons/trash';
import type { Advance } from '@/domain/advances';
import { lastDayOf } from '@/domain/calendar';
import { byDate } from '@/domain/lists';
import { rupees } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { deleteAdvanceUse } from '@/ledger/commands/advances';
import { IconButton } from '@/ui/button';
import { Card, layout, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { useCommand } from '../shared/use-command';

export const REPAYMENT_LABELS = {
  REPAID: 'payments.advance.repaid',
  WRITTEN_OFF: 'payments.advance.writtenOff',
} as const;

export function AdvanceHistory({ advance }: { advance: Advance }) {
  const words = useWords();
  const { t } = words;
  const run = useCommand();
  const uses = byDate([
    ...advance.allocations.map(({ id, amountPaise, periodMonth }) => ({
      id,
      table: 'allocations' as const,
      date: lastDayOf(periodMonth),
      amount: rupees(amountPaise),
      entry: t('payments.advance.allocated', { month: words.month(periodMonth) }),
    })),
    ...advance.repayments.map(({ id, amountPaise, date, kind }) => ({
      id,
      table: 'repayments' as const,
      date,
      amount: rupees(amountPaise),
      entry: `${t(REPAYMENT_LABELS[kind])} · ${words.dayWithYear(date)}`,
    })),
  ]);
  return (
    <Card gap="xs">
      <Heading>{t('payments.advance.history')}</Heading>
      {uses.length === 0 && <Text tone="muted">{t('payments.advance.noHistory')}</Text>}
      {uses.map(({ id, table, amount, entry }) => (
        <Row key={id}>
          <Text style={layout.grow}>{entry}</Text>
          <Text variant="label">{amount}</Text>
          <IconButton
            icon={Trash}
            label={t('payments.advance.remove', { amount, entry })}
            onPress={() =>
              void run(deleteAdvanceUse, { table, id }, { done: t('payments.deleted', { amount }) })
            }
          />
        </Row>
      ))}
    </Card>
  );
}
