import { useState } from 'react';
import { rupees, type Paise } from '@/domain/money';
import { settlementOf, type SettlementChoices } from '@/domain/settlement';
import { useWords } from '@/i18n/use-words';
import { settleMonth } from '@/ledger/commands/settle';
import { settlingQuery } from '@/ledger/queries/accounts';
import { Screen } from '@/ui/screen';
import { useToday } from '@/ui/today';
import { useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';
import { DueCard } from './due-card';
import { PayingCard } from './paying-card';
import { RecordFooter } from './record-footer';
import { UnmarkedWarning } from './unmarked-warning';
import { useMethod } from './use-method';
import { useOverride } from './use-override';

export function SettleScreen() {
  const { t, monthName } = useWords();
  const today = useToday();
  const run = useCommand();
  const { helperId, month } = useHelperParams();
  const standing = useLedgerQuery(settlingQuery(helperId, month));
  const { method, methodChoice } = useMethod(helperId);
  const [options, setOptions] = useState<SettlementChoices>({});
  const [roundUp, setRoundUp] = useState<{ from: Paise; to: Paise }>();
  const [paying, recover] = [useOverride(), useOverride()];
  const finish = useFinish({ unsaved: paying.typed || recover.typed });
  if (!standing || !method) return null;

  const planOf = (some: SettlementChoices) => settlementOf(standing, month, some, today);
  const { due, mostRecoverable } = planOf({ ...options, recover: recover.paise });
  // A round-up belongs to the amount that it rounded, and lapses when that changes.
  const rounded = roundUp?.from === due ? roundUp.to : undefined;
  const choices = { ...options, recover: recover.paise, paying: paying.paise ?? rounded };
  const plan = planOf(choices);
  const { helper, figures, canFinalise, finalised } = plan.statement;

  const recoverError =
    (recover.paise ?? 0) > mostRecoverable
      ? t('refusals.recoveryTooLarge', { most: rupees(mostRecoverable) })
      : recover.error;
  const doesNothing = plan.paying + plan.recovered === 0 && !canFinalise && !options.useLeave;
  const onlyLocks = plan.paying === 0 && canFinalise;
  const texts = { month: monthName(month), amount: rupees(plan.paying) };
  const choose = (change: SettlementChoices) => setOptions({ ...options, ...change });
  const record = () =>
    run(
      settleMonth,
      { helperId, month, choices, method, expectedDue: due },
      { done: t(onlyLocks ? 'salary.finalised' : 'settle.recorded', texts) },
    );

  return (
    <Screen
      leave="close"
      title={t('salary.settle', texts)}
      subtitle={
        figures.counts.NOT_MARKED === 0 ? `${helper.name} · ${t('settle.allMarked')}` : helper.name
      }
      footer={
        <RecordFooter
          note={
            finalised ? undefined : t(canFinalise ? 'settle.willLock' : 'settle.staysOpen', texts)
          }
          label={t(
            `settle.${onlyLocks ? 'finalise' : canFinalise ? 'recordAndFinalise' : 'record'}`,
            texts,
          )}
          disabled={doesNothing || (paying.error ?? recoverError) !== undefined}
          onPress={() => void finish(record)}
        />
      }
    >
      <UnmarkedWarning helperId={helperId} statements={[plan.statement]} />
      <DueCard
        plan={plan}
        recover={{ ...recover, error: recoverError }}
        choices={options}
        onChoose={choose}
      />
      <PayingCard
        plan={plan}
        paying={paying}
        onChoose={choose}
        onRoundUp={(to) => {
          paying.setText(null);
          setRoundUp({ from: due, to });
        }}
      >
        {plan.paying > 0 && methodChoice}
      </PayingCard>
    </Screen>
  );
}
