import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { earlier } from '@/domain/calendar';
import { extraEntry } from '@/domain/entries';
import { day, entryPaise, typedAmount } from '@/domain/fields';
import { closingDayOf } from '@/domain/locks';
import { amountText, rupees } from '@/domain/money';
import type { Helper } from '@/domain/records';
import { EXTRA_KINDS, METHODS, type Method } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { deleteExtra, saveExtra } from '@/ledger/commands/extras';
import { lastMethodQuery } from '@/ledger/queries/accounts';
import { statementQuery } from '@/ledger/queries/statements';
import { useToday } from '@/ui/today';
import { Toggle } from '@/ui/toggle';
import { FormAmount, FormChoice, FormDate, FormText, useField } from '../shared/form-fields';
import { FormScreen } from '../shared/form-screen';
import { useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';
import { GoneScreen } from './gone-screen';
import { useLastFound } from './use-last-found';

const schema = extraEntry.extend({ amountPaise: typedAmount });

/** What the address may suggest for a new extra. Anything malformed is left out. */
const prefill = z.object({
  date: day.optional().catch(undefined),
  kind: extraEntry.shape.kind.catch('EXTRA_WORK'),
  paise: z.string().transform(Number).pipe(entryPaise).transform(amountText).catch(''),
});

type Props = {
  helper: Helper;
  saved?: { id: string; amountPaise: number };
  initial: z.input<typeof schema>;
  lastMethod: Method;
};

function ExtraForm({ helper, saved, initial, lastMethod }: Props) {
  const { t } = useWords();
  const run = useCommand();
  const today = useToday();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const { control } = form;
  const method = useField(control, 'handedOverBy');
  return (
    <FormScreen
      form={form}
      title={t(saved ? 'payments.extra.edit' : 'payments.extra.add')}
      subtitle={helper.name}
      onSave={(values) =>
        run(
          saveExtra,
          { ...values, helperId: helper.id, id: saved?.id },
          { done: t('payments.saved', { amount: rupees(values.amountPaise) }) },
        )
      }
      onDelete={
        saved &&
        (() =>
          run(deleteExtra, saved, {
            done: t('payments.deleted', { amount: rupees(saved.amountPaise) }),
          }))
      }
    >
      <FormAmount control={control} name="amountPaise" label={t('payments.amount')} large />
      <FormChoice
        control={control}
        name="kind"
        label={t('payments.type')}
        options={EXTRA_KINDS.map((value) => ({ value, label: t(`extraKind.${value}`) }))}
      />
      <FormText control={control} name="description" label={t('payments.extra.description')} />
      <FormDate control={control} name="date" label={t('payments.date')} max={today} />
      <Toggle
        label={t('payments.extra.handedOver')}
        hint={t('payments.extra.handedOverHint')}
        value={Boolean(method.value)}
        onChange={(on) => method.onChange(on ? (initial.handedOverBy ?? lastMethod) : null)}
      />
      {method.value && (
        <FormChoice
          control={control}
          name="handedOverBy"
          label={t('payments.method')}
          options={METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
        />
      )}
    </FormScreen>
  );
}

export function ExtraScreen() {
  const { t } = useWords();
  const today = useToday();
  const { helperId, month } = useHelperParams();
  const params = useLocalSearchParams<{ extra?: string }>();
  const statement = useLedgerQuery(statementQuery(helperId, month));
  const lastMethod = useLedgerQuery(lastMethodQuery(helperId));
  const extra = useLastFound(statement?.extras.find(({ id }) => id === params.extra));
  if (!statement || !lastMethod) return null;
  if (params.extra !== undefined && !extra) return <GoneScreen title={t('payments.extra.edit')} />;

  const { helper } = statement;
  const suggested = prefill.parse(params);
  const payment = extra && statement.payments.find(({ extraId }) => extraId === extra.id);
  const latestDay = earlier(today, closingDayOf(helper, month));
  const initial = {
    date: extra?.date ?? suggested.date ?? latestDay,
    kind: extra?.kind ?? suggested.kind,
    amountPaise: extra ? amountText(extra.amountPaise) : suggested.paise,
    description: extra?.description ?? '',
    handedOverBy: payment?.method ?? null,
  };
  return <ExtraForm helper={helper} saved={extra} initial={initial} lastMethod={lastMethod} />;
}
