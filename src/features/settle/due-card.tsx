import { StyleSheet } from 'react-native';
import { sumOf } from '@/domain/lists';
import { rupees, rupeesExact } from '@/domain/money';
import type { Settlement, SettlementChoices } from '@/domain/settlement';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { FigureRow } from '@/ui/rows';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { Toggle } from '@/ui/toggle';
import type { Override } from './use-override';

type InstalmentProps = { plan: Settlement; recover: Override };

function Instalment({ plan, recover }: InstalmentProps) {
  const { t } = useWords();
  const label = t('settle.instalment');
  const leftAfter = t('settle.leftAfter', { amount: rupees(plan.advanceLeftAfter) });
  if (recover.text !== null) {
    return (
      <Column>
        <TextField
          autoFocus
          label={label}
          inputMode="decimal"
          placeholder={rupees(plan.recovered)}
          value={recover.text}
          onChangeText={recover.setText}
          hint={leftAfter}
          error={recover.error}
        />
        <Row>
          <Button kind="text" label={t('settle.skip')} onPress={() => recover.setText('0')} />
        </Row>
      </Column>
    );
  }
  return (
    <Column>
      <FigureRow label={label} value={rupeesExact(-plan.recovered)} />
      <Row gap="xs" style={styles.note}>
        <Text variant="caption" tone="muted" style={styles.noteText}>
          {leftAfter}
        </Text>
        <Button
          kind="text"
          label={t('settle.change')}
          aria-label={t('settle.changeInstalment')}
          onPress={() => recover.setText('')}
        />
      </Row>
    </Column>
  );
}

type Props = InstalmentProps & {
  choices: SettlementChoices;
  onChoose: (change: SettlementChoices) => void;
};

/** The sum that ends in what is due, with the choices that change it. */
export function DueCard({ plan, recover, choices, onChoose }: Props) {
  const { t } = useWords();
  const { figures, salaryPaid, advanceAllocated } = plan.statement;
  const earlier = sumOf(plan.earlierDues, (entry) => entry.balance);
  return (
    <Card>
      <FigureRow label={t('salary.payable')} value={rupeesExact(figures.payable)} />
      {plan.unusedLeave.length > 0 && (
        <Toggle
          label={t('settle.useLeave', { amount: rupees(plan.unusedLeaveWorth) })}
          value={!!choices.useLeave}
          onChange={(useLeave) => onChoose({ useLeave })}
        />
      )}
      {salaryPaid > 0 && <FigureRow label={t('settle.paid')} value={rupeesExact(-salaryPaid)} />}
      {advanceAllocated > 0 && (
        <FigureRow label={t('settle.taken')} value={rupeesExact(-advanceAllocated)} />
      )}
      {(plan.mostRecoverable > 0 || recover.typed) && <Instalment plan={plan} recover={recover} />}
      {earlier > 0 && (
        <Toggle
          label={t('settle.earlier', { amount: rupees(earlier) })}
          value={choices.includeEarlier !== false}
          onChange={(includeEarlier) => onChoose({ includeEarlier })}
        />
      )}
      <Divider />
      <FigureRow strong label={t('settle.due')} value={rupeesExact(plan.due)} testID="settle-due" />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's target is taller than the note, and reaches into the space round it.
  note: { marginVertical: -10 },
  noteText: { flexShrink: 1, paddingVertical: 10 },
});
