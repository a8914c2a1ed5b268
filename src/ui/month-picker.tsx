import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, isMonth, monthsFrom, yearOf, type Month } from '@/domain/calendar';
import { useWords } from '@/i18n/use-words';
import { Field, useBoxStyles, type FieldProps } from './field';
import { PickerCell } from './picker-cell';
import { Sheet } from './sheet';
import { Stepper } from './stepper';

type Props = { value: Month; onChange: (month: Month) => void; min?: Month; max?: Month };

const allows = ({ min, max }: Props, month: Month) =>
  isMonth(month) && month >= (min ?? month) && month <= (max ?? month);

function MonthsOfYear(props: Props) {
  const { t, month: monthText, monthShort } = useWords();
  const [year, setYear] = useState(yearOf(props.value));
  const step = (to: number, nearest: string) => ({
    disabled: !allows(
      { ...props, ...(to < year ? { max: undefined } : { min: undefined }) },
      `${to}-${nearest}`,
    ),
    onPress: () => setYear(to),
  });
  return (
    <>
      <Stepper
        label={String(year)}
        previous={{ label: t('common.previousYear'), ...step(year - 1, '12') }}
        next={{ label: t('common.nextYear'), ...step(year + 1, '01') }}
      />
      <View style={styles.months}>
        {monthsFrom(`${year}-01`, `${year}-12`).map((month) => (
          <View key={month} style={styles.month}>
            <PickerCell
              text={monthShort(month)}
              label={monthText(month)}
              chosen={month === props.value}
              disabled={!allows(props, month)}
              onPress={() => props.onChange(month)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

/** Steps a month at a time. A tap on its name jumps to any month. */
export function MonthSelector(props: Props) {
  const { t, month: monthText } = useWords();
  const [jumping, setJumping] = useState(false);
  const step = (by: number) => {
    const month = addMonths(props.value, by);
    // A value already out of range can still step back toward it.
    const limits = by < 0 ? { ...props, max: undefined } : { ...props, min: undefined };
    return { disabled: !allows(limits, month), onPress: () => props.onChange(month) };
  };
  return (
    <>
      <Stepper
        label={monthText(props.value)}
        previous={{ label: t('common.previousMonth'), ...step(-1) }}
        next={{ label: t('common.nextMonth'), ...step(1) }}
        onPressLabel={() => setJumping(true)}
      />
      {jumping && (
        <Sheet title={t('common.chooseMonth')} onClose={() => setJumping(false)}>
          <MonthsOfYear
            {...props}
            onChange={(month) => {
              setJumping(false);
              props.onChange(month);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function MonthField({ label, error, hint, ...selector }: FieldProps & Props) {
  const { box } = useBoxStyles();
  return (
    <Field label={label} error={error} hint={hint}>
      <View role="group" aria-label={label} style={[box, styles.box]}>
        <MonthSelector {...selector} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%' },
  box: { paddingHorizontal: 0, paddingVertical: 0 },
});
