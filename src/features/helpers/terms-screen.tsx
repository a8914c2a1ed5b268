import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { firstDayOf, later, monthOf } from '@/domain/calendar';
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

function TermsForm({ contract }: { contract: Contract }) {
  const { t } = useWords();
  const today = useToday();
  const run = useCommand();
  const { helper } = contract;
  const { term, schedule } = contractDay(contract, today);
  const form = useForm<TypedTerms, unknown, z.output<typeof termsForm>>({
    resolver: zodResolver(termsForm),
    defaultValues: {
      // No earlier than the terms that fill the form, or saving would back-date them unasked.
      effectiveFrom: [term.effectiveFrom, schedule.effectiveFrom].reduce(
        later,
        firstDayOf(monthOf(today)),
      ),
      salary: amountText(term.monthlyAmountPaise),
      weekdays: schedule.weekdays,
      shifts: schedule.morning && schedule.evening ? 'BOTH' : schedule.morning ? 'AM' : 'PM',
      dayBasis: term.dayBasis,
      paidLeaveDays: term.paidLeaveDays,
    },
  });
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
