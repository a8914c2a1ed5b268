import type { ReactNode } from 'react';
import { addMonths } from '@/domain/calendar';
import { roundUpChoices, rupees, type Paise } from '@/domain/money';
import type { Settlement, SettlementChoices } from '@/domain/settlement';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Chip, Choice } from '@/ui/choices';
import { Card, Column, layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { Override } from './use-override';

type Props = {
  plan: Settlement;
  paying: Override;
  onRoundUp: (paise: Paise) => void;
  onChoose: (change: SettlementChoices) => void;
  children: ReactNode;
};

function Figure({ plan, paying }: Pick<Props, 'plan' | 'paying'>) {
  const { t } = useWords();
  if (paying.text !== null) {
    return (
      <TextField
        large
        autoFocus
        label={t('settle.paying')}
        inputMode="decimal"
        placeholder={rupees(plan.paying)}
        value={paying.text}
        onChangeText={paying.setText}
        error={paying.error}
      />
    );
  }
  return (
    <Column>
      <Text variant="caption" tone="muted">
        {t('settle.paying')}
      </Text>
      <Row wrap style={layout.spread}>
        <Text variant="display" testID="settle-paying">
          {rupees(plan.paying)}
        </Text>
        <Button
          kind="text"
          label={t('settle.change')}
          aria-label={t('settle.changePaying')}
          onPress={() => paying.setText('')}
        />
      </Row>
    </Column>
  );
}

/** What is handed over, and what becomes of any difference from what is due. */
export function PayingCard({ plan, paying, onRoundUp, onChoose, children }: Props) {
  const { t, monthName } = useWords();
  const amounts = roundUpChoices(plan.due);
  const excess = { amount: rupees(plan.excess) };
  const next = { month: monthName(addMonths(plan.statement.month, 1)) };
  return (
    <Card>
      <Figure plan={plan} paying={paying} />
      {(amounts.length > 1 || paying.typed) && (
        <Row wrap role="radiogroup" aria-label={t('settle.roundUp')}>
          {amounts.map((paise) => (
            <Chip
              key={paise}
              role="radio"
              label={rupees(paise)}
              checked={paise === plan.paying}
              onPress={() => onRoundUp(paise)}
            />
          ))}
        </Row>
      )}
      {plan.shortfall > 0 && (
        <Text tone="muted">{t('settle.shortfall', { amount: rupees(plan.shortfall) })}</Text>
      )}
      {plan.excess > 0 &&
        (plan.excessAs ? (
          <Choice
            label={t('settle.excess', excess)}
            options={plan.excessChoices.map((value) => ({
              value,
              label: t(`settle.${value}`, next),
            }))}
            value={plan.excessAs}
            onChange={(excessAs) => onChoose({ excessAs })}
          />
        ) : (
          <Text tone="muted">{t('settle.staysOverpaid', excess)}</Text>
        ))}
      {children}
    </Card>
  );
}
