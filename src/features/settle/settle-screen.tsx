import { useState } from 'react';
import { sumOf } from '@/domain/lists';
import { parseAmount, roundUpChoices, rupees, rupeesExact } from '@/domain/money';
import { settlementOf, type SettlementChoices } from '@/domain/settlement';
import { useWords } from '@/i18n/use-words';
import { settleMonth } from '@/ledger/commands/settle';
import { settlingQuery } from '@/ledger/queries/accounts';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choices';
import { Card, Divider } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { Disclosure, FigureRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useToday } from '@/ui/today';
import { Toggle } from '@/ui/toggle';
import { useHelperParams } from '../shared/routes';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';
import { useMethod } from './use-method';

/** An amount that overrides a proposed one. Blank keeps the proposal, and zero is allowed. */
function useOverride() {
  const { t } = useWords();
  const [value, onChangeText] = useState('');
  const read = /^\s*[0०]+\s*$/.test(value)
    ? { paise: 0 }
    : value.trim() === ''
      ? null
      : parseAmount(value);
  const error = read && 'problem' in read ? t(`fields.${read.problem}`) : undefined;
  return {
    paise: read && 'paise' in read ? read.paise : undefined,
    field: { value, onChangeText, error },
  };
}

export function SettleScreen() {
  const { t, monthName } = useWords();
  const today = useToday();
  const finish = useFinish();
  const { helperId, month } = useHelperParams();
  const standing = useLedgerQuery(settlingQuery(helperId, month));
  const { method, methodChoice } = useMethod(helperId);
  const [options, setOptions] = useState<SettlementChoices>({});
  const [paying, recover] = [useOverride(), useOverride()];
  if (!standing || !method) return null;

  const choices = { ...options, paying: paying.paise, recover: recover.paise };
  const plan = settlementOf(standing, month, choices, today);
  const { helper, figures, balance, canFinalise, finalised } = plan.statement;
  const choose = (change: SettlementChoices) => setOptions({ ...options, ...change });
  const texts = { month: monthName(month), amount: rupees(plan.paying) };
  const earlier = sumOf(plan.earlierDues, (entry) => entry.balance);
  const invalid = !!(paying.field.error ?? recover.field.error);
  const record = () =>
    void finish(
      settleMonth,
      { helperId, month, choices, method, expectedDue: plan.due },
      { done: t('settle.recorded', texts) },
    );

  return (
    <Screen
      leave="close"
      title={t('salary.settle', texts)}
      subtitle={helper.name}
      footer={
        <Button
          label={t(canFinalise ? 'settle.recordAndFinalise' : 'settle.record', texts)}
          disabled={invalid}
          onPress={record}
        />
      }
    >
      {!finalised && figures.counts.NOT_MARKED > 0 && (
        <Banner
          title={t('settle.unmarked', {
            shifts: t('salary.shifts', { count: figures.counts.NOT_MARKED }),
          })}
        />
      )}
      <Card>
        <FigureRow label={t('salary.payable')} value={rupeesExact(figures.payable)} />
        {balance !== figures.payable && (
          <FigureRow label={t('salary.paid')} value={rupeesExact(balance - figures.payable)} />
        )}
        {plan.mostRecoverable > 0 && (
          <FigureRow
            label={t('settle.instalment')}
            value={rupeesExact(-plan.recovered)}
            notes={[t('settle.leftAfter', { amount: rupees(plan.advanceLeftAfter) })]}
          />
        )}
        {plan.unusedLeave.length > 0 && (
          <Toggle
            label={t('settle.useLeave', { amount: rupees(plan.unusedLeaveWorth) })}
            value={!!options.useLeave}
            onChange={(useLeave) => choose({ useLeave })}
          />
        )}
        {earlier > 0 && (
          <Toggle
            label={t('settle.earlier', { amount: rupees(earlier) })}
            value={options.includeEarlier !== false}
            onChange={(includeEarlier) => choose({ includeEarlier })}
          />
        )}
        <Divider />
        <FigureRow strong label={t('settle.due')} value={rupeesExact(plan.due)} />
      </Card>
      <Card gap="md">
        <Choice
          label={t('settle.paying')}
          hint={
            plan.shortfall > 0
              ? t('settle.shortfall', { amount: rupees(plan.shortfall) })
              : undefined
          }
          options={roundUpChoices(plan.due).map((value) => ({ value, label: rupees(value) }))}
          value={plan.paying}
          onChange={(paise) => paying.field.onChangeText(paise === plan.due ? '' : rupees(paise))}
        />
        {plan.excess > 0 && plan.excessAs && (
          <Choice
            label={t('settle.excess', { amount: rupees(plan.excess) })}
            options={plan.excessChoices.map((value) => ({ value, label: t(`settle.${value}`) }))}
            value={plan.excessAs}
            onChange={(excessAs) => choose({ excessAs })}
          />
        )}
        {methodChoice}
        <Disclosure label={t('settle.change')} forceOpen={invalid}>
          <TextField
            {...paying.field}
            label={t('settle.paying')}
            inputMode="decimal"
            placeholder={rupees(plan.due)}
          />
          {plan.mostRecoverable > 0 && (
            <TextField
              {...recover.field}
              label={t('settle.instalment')}
              inputMode="decimal"
              placeholder={rupees(plan.recovered)}
            />
          )}
        </Disclosure>
      </Card>
    </Screen>
  );
}
