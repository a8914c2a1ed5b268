import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { choreText } from '@/documents/table';
import { isDay, monthOf } from '@/domain/calendar';
import { shiftEntry } from '@/domain/entries';
import { blankOr, shortText } from '@/domain/fields';
import { withLatinDigits } from '@/domain/money';
import type { Helper } from '@/domain/records';
import { dayIn, type Slot } from '@/domain/statement';
import { CHORES, LANGUAGES, STATUSES } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { LANGUAGE_NAMES } from '@/i18n/words';
import { saveShift } from '@/ledger/commands/save-shift';
import { statementQuery } from '@/ledger/queries/statements';
import { MultiChoice } from '@/ui/choices';
import { spokenIn } from '@/ui/text';
import { TimeField } from '@/ui/time-picker';
import { useToday } from '@/ui/today';
import { FormChoice, FormText, useField } from '../shared/form-fields';
import { FormScreen } from '../shared/form-screen';
import { StatusMark } from '../shared/status-mark';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';

const typedMembers = z
  .string()
  .transform(withLatinDigits)
  .pipe(z.string().regex(/^\d+$/, 'badMembers'))
  .transform(Number)
  .pipe(shiftEntry.shape.memberCount.unwrap());

const schema = shiftEntry.extend({
  memberCount: blankOr(typedMembers),
  foodPrepared: blankOr(shortText),
  notes: blankOr(shortText),
});

function ShiftForm({ helper, slot }: { helper: Helper; slot: Slot }) {
  const words = useWords();
  const { t } = words;
  const run = useCommand();
  const { date, shift, mark } = slot;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      date,
      shift,
      status: mark?.status ?? 'NOT_MARKED',
      arrivalTime: mark?.arrivalTime ?? null,
      memberCount: String(mark?.memberCount ?? ''),
      workDone: mark?.workDone ?? [],
      foodPrepared: mark?.foodPrepared ?? '',
      notes: mark?.notes ?? '',
      notesLang: mark?.notes ? mark.notesLang : words.language,
    },
  });
  const { control } = form;
  const arrival = useField(control, 'arrivalTime');
  const work = useField(control, 'workDone');
  const notesLang = useWatch({ control, name: 'notesLang' });
  const chores = [...new Set([...CHORES, ...(mark?.workDone ?? [])])];

  return (
    <FormScreen
      form={form}
      title={t(`marking.details.${shift}`)}
      subtitle={`${helper.name} · ${words.dayWithWeekday(date)}`}
      onSave={(values) =>
        run(saveShift, { ...values, helperId: helper.id }, { done: t('marking.detailsSaved') })
      }
    >
      <FormChoice
        control={control}
        name="status"
        label={t('marking.status')}
        options={STATUSES.map((value) => ({
          value,
          label: t(`status.${value}`),
          mark: <StatusMark small state={value} />,
        }))}
      />
      <TimeField
        {...arrival}
        label={t('marking.arrival')}
        startAt={shift === 'AM' ? '08:00' : '18:00'}
        onClear={() => arrival.onChange(null)}
      />
      <MultiChoice
        {...work}
        label={t('marking.workDone')}
        options={chores.map((value) => ({ value, label: choreText(words, value) }))}
      />
      <FormText control={control} name="foodPrepared" label={t('marking.food')} />
      <FormText
        control={control}
        name="memberCount"
        label={t('marking.members')}
        inputMode="numeric"
      />
      <FormText
        control={control}
        name="notes"
        label={t('marking.notes')}
        multiline
        {...spokenIn(notesLang)}
      />
      <FormChoice
        control={control}
        name="notesLang"
        label={t('marking.notesLanguage')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
    </FormScreen>
  );
}

export function ShiftDetailsScreen() {
  const params = useLocalSearchParams<{ id: string; date?: string; shift?: string }>();
  const today = useToday();
  const date = params.date !== undefined && isDay(params.date) ? params.date : today;
  const statement = useLedgerQuery(statementQuery(params.id, monthOf(date)));
  const day = statement && dayIn(statement, date);
  return (
    day && <ShiftForm helper={statement.helper} slot={params.shift === 'PM' ? day.PM : day.AM} />
  );
}
