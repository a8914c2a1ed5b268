import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { amountText, rupees } from '@/domain/money';
import type { Payment } from '@/domain/records';
import { paidMonthOf, type Statement } from '@/domain/statement';
import { METHODS, PAYMENT_TYPES, type Method } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { deletePayment, savePayment } from '@/ledger/commands/payments';
import { lastMethodQuery } from '@/ledger/queries/accounts';
import { statementQuery } from '@/ledger/queries/statements';
import { Choice } from '@/ui/choices';
import { MonthField } from '@/ui/month-picker';
import { useToday } from '@/ui/today';
import { FormAmount, FormChoice, FormDate, FormText, useField } from '../shared/form-fields';
import { FormScreen } from '../shared/form-screen';
import { useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';
import { GoneScreen } from './gone-screen';
import { paymentFormSchema, RECOVERIES } from './payment-schema';
import { useLastFound } from './use-last-found';

type Props = { statement: Statement; payment?: Payment; type: Payment['type']; method: Method };

function PaymentForm({ statement, payment, ...initial }: Props) {
  const words = useWords();
  const { t } = words;
  const run = useCommand();
  const today = useToday();
  const { helper, balance } = statement;
  const suggested = (type: Payment['type']) =>
    type === 'SALARY' && balance > 0 ? amountText(balance) : '';
  const form = useForm({
    resolver: zodResolver(paymentFormSchema),
    defaultValues: {
      amountPaise: payment ? amountText(payment.amountPaise) : suggested(initial.type),
      type: payment?.type ?? initial.type,
      method: payment?.method ?? initial.method,
      date: payment?.date ?? today,
      month: payment?.type === 'SALARY' ? paidMonthOf(payment) : statement.month,
      recovery: payment?.instalmentPaise ? ('INSTALMENTS' as const) : ('LATER' as const),
      instalment: payment?.instalmentPaise ? amountText(payment.instalmentPaise) : '',
      note: payment?.note ?? '',
    },
  });
  const { control } = form;
  const type = useField(control, 'type');
  const month = useField(control, 'month');
  const recovery = useWatch({ control, name: 'recovery' });
  const isAdvance = type.value === 'ADVANCE';

  function changeType(next: Payment['type']) {
    if (!payment && form.getValues('amountPaise') === suggested(type.value))
      form.setValue('amountPaise', suggested(next));
    type.onChange(next);
  }

  return (
    <FormScreen
      form={form}
      title={t(payment ? 'payments.edit' : 'payments.add')}
      subtitle={`${helper.name} · ${words.month(month.value)}`}
      onSave={(values) =>
        run(
          savePayment,
          { ...values, helperId: helper.id, id: payment?.id },
          { done: t('payments.saved', { amount: rupees(values.amountPaise) }) },
        )
      }
      onDelete={
        payment &&
        (() =>
          run(deletePayment, payment, {
            done: t('payments.deleted', { amount: rupees(payment.amountPaise) }),
          }))
      }
    >
      <FormAmount control={control} name="amountPaise" label={t('payments.amount')} />
      <Choice
        value={type.value}
        onChange={changeType}
        label={t('payments.type')}
        options={PAYMENT_TYPES.map((value) => ({ value, label: t(`paymentType.${value}`) }))}
      />
      {isAdvance ? (
        <FormChoice
          control={control}
          name="recovery"
          label={t('payments.recover')}
          options={RECOVERIES.filter((value) => !payment || value !== 'NOW').map((value) => ({
            value,
            label: t(`payments.recovery.${value}`),
          }))}
        />
      ) : (
        <MonthField {...month} label={t('payments.month')} />
      )}
      {isAdvance && recovery === 'INSTALMENTS' && (
        <FormAmount control={control} name="instalment" label={t('payments.instalment')} />
      )}
      <FormChoice
        control={control}
        name="method"
        label={t('payments.method')}
        options={METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
      />
      <FormDate control={control} name="date" label={t('payments.date')} max={today} />
      <FormText control={control} name="note" label={t('payments.note')} />
    </FormScreen>
  );
}

export function PaymentScreen() {
  const { t } = useWords();
  const { helperId, month } = useHelperParams();
  const params = useLocalSearchParams<{ type?: string; payment?: string }>();
  const statement = useLedgerQuery(statementQuery(helperId, month));
  const method = useLedgerQuery(lastMethodQuery(helperId));
  const payment = useLastFound(
    statement &&
      [...statement.payments, ...statement.paidForOtherMonths, ...statement.advances].find(
        ({ id }) => id === params.payment,
      ),
  );
  if (!statement || !method) return null;
  if (params.payment !== undefined && !payment) return <GoneScreen title={t('payments.edit')} />;
  const type = params.type === 'ADVANCE' ? 'ADVANCE' : 'SALARY';
  return <PaymentForm statement={statement} payment={payment} type={type} method={method} />;
}
