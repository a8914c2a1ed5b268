import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { dayNumberOf, earlier, later, monthOf, type Day } from '@/domain/calendar';
import { useWords } from '@/i18n/use-words';
import { Button } from './button';
import type { FieldProps } from './field';
import { Column } from './layout';
import { MonthGrid } from './month-grid';
import { MonthSelector } from './month-picker';
import { PickerCell } from './picker-cell';
import { PickerField } from './picker-field';
import { Sheet } from './sheet';
import { useToday } from './today';

type DayLimits = { min?: Day; max?: Day; allows?: (date: Day) => boolean };

type Props = DayLimits & {
  /** The chosen day, or the first of a range that ends at `until`. */
  value: Day | null;
  until?: Day | null;
  /** A day of the month to open at, while nothing is chosen. */
  startAt?: Day;
  onPick: (date: Day) => void;
};

export function DatePicker({ value, until, startAt, min, max, allows, onPick }: Props) {
  const { dayWithYear } = useWords();
  const today = useToday();
  const wanted = value ?? startAt ?? today;
  const [month, setMonth] = useState(monthOf(earlier(later(wanted, min ?? wanted), max ?? '9')));
  return (
    <Column>
      <MonthSelector
        value={month}
        onChange={setMonth}
        min={min && monthOf(min)}
        max={max && monthOf(max)}
      />
      <MonthGrid
        month={month}
        renderDay={(date) => (
          <PickerCell
            text={String(dayNumberOf(date))}
            label={dayWithYear(date)}
            chosen={date === value || date === until}
            between={!!value && !!until && date > value && date < until}
            ringed={date === today}
            disabled={date < (min ?? date) || date > (max ?? date) || allows?.(date) === false}
            onPress={() => onPick(date)}
          />
        )}
      />
    </Column>
  );
}

export type DateFieldProps = FieldProps &
  DayLimits & {
    value: Day | null;
    onChange: (date: Day) => void;
    /** Makes the date optional. */
    onClear?: () => void;
  };

export function DateField({ label, error, hint, onChange, onClear, ...picker }: DateFieldProps) {
  const { t, dayWithYear } = useWords();
  return (
    <PickerField
      {...{ label, error, hint }}
      icon={CalendarDays}
      text={picker.value && dayWithYear(picker.value)}
      renderSheet={(close) => (
        <Sheet title={label} onClose={close}>
          <DatePicker
            {...picker}
            onPick={(date) => {
              close();
              onChange(date);
            }}
          />
          {onClear && picker.value && (
            <Button
              kind="text"
              label={t('common.clear')}
              onPress={() => {
                close();
                onClear();
              }}
            />
          )}
        </Sheet>
      )}
    />
  );
}
