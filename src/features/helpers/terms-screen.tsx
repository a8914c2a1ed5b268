import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { firstDayOf, later, monthOf, type Day } from '@/domain/calendar';
import { contractDay, type Contract } from '@/domain/contract';
import { amountText } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { changeTerms } from '@/ledger/commands/terms';
import { contractQuery } from '@/ledger/queries/contracts';
import { useToday } from '@/ui/today';
import { FormAmount, FormDate } from '../shared/form-fields';
import { FormScreen } from '../shared/form-screen';
import { useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';
import { TermsFields } from './terms-fields';
import { termsForm, termsOf, type TypedTerms } from './terms-form';

function typedTermsOn(contract: Contract, date: Day): Omit<TypedTerms, 'effectiveFrom'> {
  const { term, schedule } = contractDay(contract, date);
  return {
    salary: amountText(term.monthlyAmountPaise),
    weekdays: schedule.weekdays,
    shifts: schedule.morning && schedule.evening ? 'BOTH' : schedule.morning ? 'AM' : 'PM',
    dayBasis: term.dayBasis,
    paidLeaveDays: term.paidLeaveDays,
  };
}

function TermsForm({ contract }: { contract: Contract }) {
  const { t } = useWords();
  const today = useToday();
  const run = useCommand();
  const { helper } = contract;
  const { term, schedule } = contractDay(contract, today);
  // No earlier than today's terms, or saving would replace ones that have already ended.
  const effectiveFrom = [term.effectiveFrom, schedule.effectiveFrom].reduce(
    later,
    firstDayOf(monthOf(today)),
  );
  const form = useForm<TypedTerms, unknown, z.output<typeof termsForm>>({
    resolver: zodResolver(termsForm),
    defaultValues: { ...typedTermsOn(contract, today), effectiveFrom },
  });
  // What the user hasn't changed follows the date, or a back-dated day off would bring along a
  // later raise.
  const date = useWatch({ control: form.control, name: 'effectiveFrom' });
  const filledFor = useRef(date);
  const refill = useEffectEvent(() => {
    const [before, after] = [
      typedTermsOn(contract, filledFor.current),
      typedTermsOn(contract, date),
    ];
    for (const name of Object.keys(after) as (keyof typeof after)[]) {
      if (String(form.getValues(name)) === String(before[name])) form.setValue(name, after[name]);
    }
    filledFor.current = date;
  });
  useEffect(() => refill(), [date]);
  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t('helper.changeTerms')}
        subtitle={helper.name}
        onSave={(values) =>
          run(changeTerms, { ...termsOf(values), helperId: helper.id }, { done: t('helper.saved') })
        }
      >
        <FormDate
          control={form.control}
          name="effectiveFrom"
          label={t('helper.effectiveFrom')}
          min={helper.joinDate}
        />
        <FormAmount control={form.control} name="salary" label={t('helper.salary')} />
        <TermsFields />
      </FormScreen>
    </FormProvider>
  );
}

export function TermsScreen() {
  const contract = useLedgerQuery(contractQuery(useHelperParams().helperId));
  return contract && <TermsForm contract={contract} />;
}
