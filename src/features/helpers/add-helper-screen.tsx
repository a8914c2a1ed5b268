import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { firstDayOf, later, monthOf } from '@/domain/calendar';
import { day, name } from '@/domain/fields';
import { rupees } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { addHelper } from '@/ledger/commands/helpers';
import { Choice } from '@/ui/choices';
import { FigureRow } from '@/ui/rows';
import { useToday } from '@/ui/today';
import { FormAmount, FormDate, FormText } from '../shared/form-fields';
import { FormScreen } from '../shared/form-screen';
import { useCommand } from '../shared/use-command';
import { TermsFields } from './terms-fields';
import { previewOf, termsForm, termsOf } from './terms-form';

const schema = termsForm.extend({ name: z.string().trim().pipe(name), endDate: day.nullable() });

export function AddHelperScreen() {
  const { t, monthName } = useWords();
  const today = useToday();
  const run = useCommand();
  const firstOfMonth = firstDayOf(monthOf(today));
  const [already, setAlready] = useState(true);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: '',
      salary: '',
      effectiveFrom: firstOfMonth,
      endDate: null,
      weekdays: [1, 2, 3, 4, 5, 6],
      shifts: 'BOTH',
      dayBasis: 'SCHEDULED',
      paidLeaveDays: 0,
    },
  });
  const { control } = form;
  const typed = useWatch({ control });
  const preview = previewOf(typed, later(today, typed.effectiveFrom ?? today), typed.endDate);

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t('helper.add')}
        summary={
          preview && (
            <FigureRow
              strong
              label={t('helper.payFor', { month: monthName(preview.month) })}
              value={rupees(preview.pay)}
            />
          )
        }
        onSave={(values) =>
          run(
            addHelper,
            {
              ...termsOf(values),
              name: values.name,
              joinDate: values.effectiveFrom,
              endDate: values.endDate,
            },
            { done: t('helper.added', { name: values.name }) },
          )
        }
      >
        <FormText control={control} name="name" label={t('helper.name')} autoCapitalize="words" />
        <FormAmount control={control} name="salary" label={t('helper.salary')} />
        <Choice
          label={t('helper.start')}
          options={[
            { value: true, label: t('helper.already') },
            { value: false, label: t('helper.startsOn') },
          ]}
          value={already}
          onChange={(value) => {
            setAlready(value);
            form.setValue('effectiveFrom', value ? firstOfMonth : today);
          }}
        />
        <FormDate
          control={control}
          name="effectiveFrom"
          label={t(already ? 'helper.countFrom' : 'helper.firstDay')}
        />
        <TermsFields>
          <FormDate
            optional
            control={control}
            name="endDate"
            label={t('helper.lastDay')}
            min={typed.effectiveFrom}
          />
        </TermsFields>
      </FormScreen>
    </FormProvider>
  );
}
