import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { rupees } from '@/domain/money';
import { DAY_BASES, LIMITS, WEEKDAYS } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { MultiChoice } from '@/ui/choices';
import { Disclosure } from '@/ui/rows';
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
      <MultiChoice
        {...weekdays}
        label={t('helper.weekdays')}
        options={WEEKDAYS.map((value) => ({
          value,
          label: words.weekdayShort(value),
          spokenLabel: words.weekday(value),
        }))}
      />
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
