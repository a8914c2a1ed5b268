import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  useForm,
  useFormState,
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { Advance } from '@/domain/advances';
import type { Month } from '@/domain/calendar';
import { allocationEntry, repaymentEntry } from '@/domain/entries';
import { typedAmount } from '@/domain/fields';
import { amountText, parseAmount, rupees } from '@/domain/money';
import { Refusal } from '@/domain/refusal';
import { REPAYMENT_KINDS } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { allocateAdvance, repayAdvance } from '@/ledger/commands/advances';
import { Button } from '@/ui/button';
import { MonthField } from '@/ui/month-picker';
import { Sheet } from '@/ui/sheet';
import { useToday } from '@/ui/today';
import { FormAmount, FormChoice, FormDate, useField } from '../shared/form-fields';
import { useCommand } from '../shared/use-command';
import { useConfirmDiscard } from '../shared/use-confirm-discard';

export const REPAYMENT_LABELS = {
  REPAID: 'payments.advance.repaid',
  WRITTEN_OFF: 'payments.advance.writtenOff',
} as const;

const allocationSchema = allocationEntry.extend({ amountPaise: typedAmount });
const repaymentSchema = repaymentEntry.extend({ amountPaise: typedAmount });

type Props = { advance: Advance; onClose: () => void };

type SheetProps<Typed extends FieldValues, Parsed> = Props & {
  title: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  onSave: (values: Parsed) => Promise<unknown>;
  children: ReactNode;
};

/** Says at the field, while it is typed, that an amount is more than the advance has left. */
function useOverLeft(typed: string, left: number) {
  const { t } = useWords();
  const read = parseAmount(typed);
  const isOver = 'paise' in read && read.paise > left;
  return {
    error: isOver ? t('refusals.overAllocated', { left: rupees(left) }) : undefined,
    onFailure: (error: unknown) => isOver && error instanceof Refusal,
  };
}

function AdvanceSheet<Typed extends FieldValues, Parsed>(props: SheetProps<Typed, Parsed>) {
  const { advance, title, form, onSave, onClose, children } = props;
  const { t } = useWords();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  const save = form.handleSubmit(async (values) => {
    if (await onSave(values)) onClose();
  });
  return (
    <Sheet
      title={title}
      subtitle={t('payments.advance.left', { amount: rupees(advance.left) })}
      onClose={() => void close()}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      {children}
    </Sheet>
  );
}

export function AllocateSheet({ month, ...props }: Props & { month: Month }) {
  const { t } = useWords();
  const run = useCommand();
  const { id: paymentId, left, instalmentPaise } = props.advance;
  const form = useForm({
    resolver: zodResolver(allocationSchema),
    defaultValues: { month, amountPaise: amountText(Math.min(left, instalmentPaise ?? left)) },
  });
  const { control } = form;
  const monthField = useField(control, 'month');
  const { error, onFailure } = useOverLeft(useWatch({ control, name: 'amountPaise' }), left);
  return (
    <AdvanceSheet
      {...props}
      title={t('payments.advance.allocate')}
      form={form}
      onSave={(values) =>
        run(
          allocateAdvance,
          { ...values, paymentId },
          { done: t('payments.saved', { amount: rupees(values.amountPaise) }), onFailure },
        )
      }
    >
      <FormAmount control={control} name="amountPaise" label={t('payments.amount')} error={error} />
      <MonthField {...monthField} label={t('payments.month')} />
    </AdvanceSheet>
  );
}

export function RepaySheet(props: Props) {
  const { t } = useWords();
  const run = useCommand();
  const today = useToday();
  const { id: paymentId, left, date } = props.advance;
  const form = useForm({
    resolver: zodResolver(repaymentSchema),
    defaultValues: { date: today, kind: 'REPAID' as const, amountPaise: amountText(left) },
  });
  const { control } = form;
  const { error, onFailure } = useOverLeft(useWatch({ control, name: 'amountPaise' }), left);
  return (
    <AdvanceSheet
      {...props}
      title={t('payments.advance.repay')}
      form={form}
      onSave={(values) =>
        run(
          repayAdvance,
          { ...values, paymentId },
          { done: t('payments.saved', { amount: rupees(values.amountPaise) }), onFailure },
        )
      }
    >
      <FormAmount control={control} name="amountPaise" label={t('payments.amount')} error={error} />
      <FormChoice
        control={control}
        name="kind"
        label={t('payments.advance.how')}
        options={REPAYMENT_KINDS.map((value) => ({ value, label: t(REPAYMENT_LABELS[value]) }))}
      />
      <FormDate control={control} name="date" label={t('payments.date')} min={date} max={today} />
    </AdvanceSheet>
  );
}
