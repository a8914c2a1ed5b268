import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share-2';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { balanceLineOf, breakdownOf, countsOf } from '@/documents/breakdown';
import { monthOf } from '@/domain/calendar';
import { rupeesExact } from '@/domain/money';
import type { Statement } from '@/domain/statement';
import { STATUSES } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { finaliseMonth, reopenMonth } from '@/ledger/commands/periods';
import { Button } from '@/ui/button';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { FigureRow } from '@/ui/rows';
import { ScreenScroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useToday } from '@/ui/today';
import { helperHref, hrefOf, open } from '../shared/routes';
import { STATE_TINTS } from '../shared/status-mark';
import { useCommand } from '../shared/use-command';

type Props = { statement: Statement };

function Counts({ statement }: Props) {
  const words = useWords();
  const colors = useColors();
  return (
    <Card>
      <View aria-hidden style={styles.bar}>
        {STATUSES.map((status) => {
          const tint = STATE_TINTS[status];
          const backgroundColor = tint ? colors.tints[tint].ink : colors.border;
          return (
            <View
              key={status}
              style={{ flexGrow: statement.figures.counts[status], backgroundColor }}
            />
          );
        })}
      </View>
      <Row wrap gap="lg" style={styles.counts}>
        {countsOf(words, statement).map((count) => (
          <Text key={count} variant="caption" tone="muted">
            {count}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

function Actions({ statement }: Props) {
  const { t, monthName } = useWords();
  const run = useCommand();
  const today = useToday();
  const { helper, month, finalised, canFinalise, balance } = statement;
  const target = { helperId: helper.id, month };
  const name = { month: monthName(month) };
  return (
    <Column gap="xs">
      {balance > 0 && month <= monthOf(today) && (
        <Button
          label={t('salary.settle', name)}
          onPress={() => open(helperHref(helper.id, 'settle', { month }))}
        />
      )}
      <Row wrap style={styles.actions}>
        <Button
          kind="text"
          label={t('salary.recordPayment')}
          onPress={() => open(helperHref(helper.id, 'payment', { month, type: 'SALARY' }))}
        />
        {canFinalise && (
          <Button
            kind="text"
            label={t('salary.finalise')}
            onPress={() => void run(finaliseMonth, target, { done: t('salary.finalised', name) })}
          />
        )}
        {finalised && (
          <Button
            kind="text"
            label={t('salary.reopen')}
            onPress={() => void run(reopenMonth, target)}
          />
        )}
      </Row>
      <Row wrap style={styles.actions}>
        <Button
          kind="text"
          icon={FileText}
          label={t('reports.link')}
          onPress={() => open(hrefOf('/reports', { helper: helper.id, month }))}
        />
        <Button
          kind="text"
          icon={Share}
          label={t('reports.shareSlip')}
          onPress={() => open(helperHref(helper.id, 'slip', { month }))}
        />
      </Row>
    </Column>
  );
}

export function SalaryTab({ statement }: Props) {
  const words = useWords();
  const balance = balanceLineOf(words, statement);
  const { earlierPayable } = statement;
  return (
    <ScreenScroll>
      <Card>
        <Column>
          <Text variant="caption" tone="muted">
            {balance.label}
          </Text>
          <Text variant={statement.balance < 0 ? 'title' : 'display'} testID="amount-balance">
            {balance.value}
          </Text>
        </Column>
        {breakdownOf(words, statement).map(({ key, ...line }) => (
          <Fragment key={key}>
            {line.strong && <Divider />}
            <FigureRow {...line} testID={`amount-${key}`} />
          </Fragment>
        ))}
        {earlierPayable !== null && (
          <Text variant="caption" tone="muted">
            {words.t('salary.earlier', { amount: rupeesExact(earlierPayable) })}
          </Text>
        )}
      </Card>
      <Counts statement={statement} />
      <Actions statement={statement} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 10, borderRadius: 5, overflow: 'hidden' },
  counts: { rowGap: 0 },
  actions: { justifyContent: 'space-around', rowGap: 0 },
});
