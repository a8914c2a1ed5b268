import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { rupees } from '@/domain/money';
import { DAY_BASES, LIMITS } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { Disclosure } from '@/ui/rows';
import { WeekdayChoice } from '@/ui/weekday-choice';
import { FormChoice, useField } from '../shared/form-fields';
import { previewOf, type TypedTerms } from './terms-form';

const LEAVE_CHOICES = [0, 1, 2, 3, 4, 5];

/** The schedule, with the rarer terms and `children` behind "More". */
export function TermsFields({ children }: { children?: ReactNode }) {
  const words = useWords();
  const { t } = words;
  const { control } = useFormContext<TypedTerms>();
  const weekdays = useField(control, 'weekdays');
  const typed = useWatch({ control });
  const preview = typed.effectiveFrom ? previewOf(typed, typed.effectiveFrom) : null;
  const offersBasis =
    weekdays.value.length >= LIMITS.weekdaysForCalendarBasis || typed.dayBasis !== 'SCHEDULED';
  return (
    <>
      <FormChoice
        control={control}
        name="shifts"
        label={t('helper.shifts')}
        options={[
          { value: 'AM', label: t('shift.AM') },
          { value: 'PM', label: t('shift.PM') },
          { value: 'BOTH', label: t('helper.both') },
        ]}
      />
      <WeekdayChoice {...weekdays} label={t('helper.weekdays')} />
      <Disclosure label={t('common.more')}>
        <FormChoice
          control={control}
          name="paidLeaveDays"
          label={t('helper.leaveDays')}
          options={LEAVE_CHOICES.map((value) => ({ value, label: String(value) }))}
        />
        {offersBasis && (
          <FormChoice
            control={control}
            name="dayBasis"
            label={t('helper.basis')}
            hint={
              preview
                ? t('helper.dayCosts', {
                    month: words.monthName(preview.month),
                    amount: rupees(preview.dayCosts),
                  })
                : undefined
            }
            options={DAY_BASES.map((value) => ({ value, label: t(`helper.bases.${value}`) }))}
          />
        )}
        {children}
      </Disclosure>
    </>
  );
}
