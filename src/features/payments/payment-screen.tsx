import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { amountText, rupees } from '@/domain/money';
import type { Payment } from '@/domain/records';
import { paidMonthOf, type Statement } from '@/domain/statement';
import { METHODS, PAYMENT_TYPES, type Method } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { deletePayment, savePayment } from '@/ledger/commands/payments';
import { lastMethodQuery } from '@/ledger/queries/accounts';
import { statementQuery } from '@/ledger/queries/statements';
import { MonthField } from '@/ui/month-picker';
import { useToday } from '@/ui/today';
import { FormAmount, FormChoice, FormDate, FormText, useField } from '../shared/form-fields';
import { FormScreen } from '../shared/form-screen';
import { useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';
import { GoneScreen } from './gone-screen';
import { paymentFormSchema, RECOVERIES } from './payment-schema';
import { SalaryNotices } from './salary-notices';
import { useLastFound } from './use-last-found';

type Props = { statement: Statement; payment?: Payment; type: Payment['type']; method: Method };

const suggestionFor = (type: Payment['type'], { balance }: Statement) =>
  type === 'SALARY' && balance > 0 ? amountText(balance) : '';

function PaymentForm({ statement, payment, ...initial }: Props) {
  const words = useWords();
  const { t } = words;
  const run = useCommand();
  const today = useToday();
  const { helper } = statement;
  const form = useForm({
    resolver: zodResolver(paymentFormSchema),
    defaultValues: {
      amountPaise: payment
        ? amountText(payment.amountPaise)
        : suggestionFor(initial.type, statement),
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
  const type = useWatch({ control, name: 'type' });
  const month = useField(control, 'month');
  const recovery = useWatch({ control, name: 'recovery' });
  const isAdvance = type === 'ADVANCE';

  // The suggested amount follows the type and the month, until the user types over it.
  const chosen = useLedgerQuery(statementQuery(helper.id, month.value));
  const suggested = useRef(suggestionFor(initial.type, statement));
  const suggest = useEffectEvent(() => {
    if (payment || !chosen || form.getValues('amountPaise') !== suggested.current) return;
    suggested.current = suggestionFor(type, chosen);
    form.setValue('amountPaise', suggested.current);
  });
  useEffect(() => suggest(), [type, chosen?.month]);

  return (
    <FormScreen
      form={form}
      title={t(payment ? 'payments.edit' : isAdvance ? 'marking.giveAdvance' : 'payments.add')}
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
      <FormAmount
        control={control}
        name="amountPaise"
        label={t('payments.amount')}
        large
        autoFocus={!payment && initial.type === 'ADVANCE'}
      />
      <FormChoice
        control={control}
        name="type"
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
      {!payment && !isAdvance && (
        <SalaryNotices
          helperId={helper.id}
          month={month.value}
          onMonth={(to) => form.setValue('month', to)}
        />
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
