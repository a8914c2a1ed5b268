// The two ways of taking an advance back: from a month's pay, or outside it.
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useForm, useWatch, type FieldPath, type UseFormReturn } from 'react-hook-form';
import type { Advance } from '@/domain/advances';
import { allocationEntry, repaymentEntry } from '@/domain/entries';
import { typedAmount } from '@/domain/fields';
import { amountText, parseAmount, rupees, type Paise } from '@/domain/money';
import { Refusal } from '@/domain/refusal';
import { REPAYMENT_KINDS } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import type { Command } from '@/ledger/command';
import { allocateAdvance, repayAdvance } from '@/ledger/commands/advances';
import { advanceQuery } from '@/ledger/queries/advance';
import { MonthField } from '@/ui/month-picker';
import { useToday } from '@/ui/today';
import { FormAmount, FormChoice, FormDate, useField } from '../shared/form-fields';
import { FormScreen } from '../shared/form-screen';
import { useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';
import { REPAYMENT_LABELS } from './advance-history';
import { GoneScreen } from './gone-screen';

const allocationSchema = allocationEntry.extend({ amountPaise: typedAmount });
const repaymentSchema = repaymentEntry.extend({ amountPaise: typedAmount });

type Props = { advance: Advance };

type FormProps<Typed extends { amountPaise: string }, Parsed> = Props & {
  title: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  command: Command<NoInfer<Parsed> & { paymentId: string }, unknown>;
  children: ReactNode;
};

function RecoveryForm<Typed extends { amountPaise: string }, Parsed extends { amountPaise: Paise }>(
  props: FormProps<Typed, Parsed>,
) {
  const { advance, title, form, command, children } = props;
  const { t } = useWords();
  const run = useCommand();
  const amount = { control: form.control, name: 'amountPaise' as FieldPath<Typed> };
  const typed = parseAmount(String(useWatch(amount)));
  const left = rupees(advance.left);
  // Said at the field while it is typed, so the command's refusal needn't be shown as well.
  const isOver = 'paise' in typed && typed.paise > advance.left;
  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={t('payments.advance.left', { amount: left })}
      onSave={(values) =>
        run(
          command,
          { ...values, paymentId: advance.id },
          {
            done: t('payments.saved', { amount: rupees(values.amountPaise) }),
            onFailure: (error) => isOver && error instanceof Refusal,
          },
        )
      }
    >
      <FormAmount
        {...amount}
        large
        label={t('payments.amount')}
        error={isOver ? t('refusals.overAllocated', { left }) : undefined}
      />
      {children}
    </FormScreen>
  );
}

function AllocateForm({ advance }: Props) {
  const { t } = useWords();
  const { month } = useHelperParams();
  const { left, instalmentPaise } = advance;
  const form = useForm({
    resolver: zodResolver(allocationSchema),
    defaultValues: { month, amountPaise: amountText(Math.min(left, instalmentPaise ?? left)) },
  });
  const monthField = useField(form.control, 'month');
  const title = t('payments.advance.allocate');
  return (
    <RecoveryForm {...{ advance, title, form }} command={allocateAdvance}>
      <MonthField {...monthField} label={t('payments.month')} />
    </RecoveryForm>
  );
}

function RepayForm({ advance }: Props) {
  const { t } = useWords();
  const today = useToday();
  const { left, date } = advance;
  const form = useForm({
    resolver: zodResolver(repaymentSchema),
    defaultValues: { date: today, kind: 'REPAID' as const, amountPaise: amountText(left) },
  });
  const { control } = form;
  const title = t('payments.advance.repay');
  return (
    <RecoveryForm {...{ advance, title, form }} command={repayAdvance}>
      <FormChoice
        control={control}
        name="kind"
        label={t('payments.advance.how')}
        options={REPAYMENT_KINDS.map((value) => ({ value, label: t(REPAYMENT_LABELS[value]) }))}
      />
      <FormDate control={control} name="date" label={t('payments.date')} min={date} max={today} />
    </RecoveryForm>
  );
}

function WithAdvance({ Form }: { Form: ComponentType<Props> }) {
  const { t } = useWords();
  const { id, payment = '' } = useLocalSearchParams<{ id: string; payment?: string }>();
  const advance = useLedgerQuery(advanceQuery(payment));
  if (advance === undefined) return null;
  if (advance?.helperId !== id) return <GoneScreen title={t('paymentType.ADVANCE')} />;
  return <Form advance={advance} />;
}

export const AllocateScreen = () => <WithAdvance Form={AllocateForm} />;
export const RepayScreen = () => <WithAdvance Form={RepayForm} />;
