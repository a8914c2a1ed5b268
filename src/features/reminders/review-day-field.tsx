import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet, View } from 'react-native';
import { reviewsLastMonth } from '@/domain/reminders';
import { useWords } from '@/i18n/use-words';
import { PickerCell } from '@/ui/picker-cell';
import { PickerField } from '@/ui/picker-field';
import { Sheet } from '@/ui/sheet';

/** The days that every month has. */
const DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

type Props = { value: number; onChange: (day: number) => void };

export function ReviewDayField({ value, onChange }: Props) {
  const { t } = useWords();
  const label = t('reminders.reviewDay');
  const renderSheet = (close: () => void) => (
    <Sheet title={label} onClose={close}>
      <View style={styles.grid}>
        {DAYS.map((day) => (
          <View key={day} style={styles.cell}>
            <PickerCell
              text={String(day)}
              label={t('reminders.dayOfMonth', { day })}
              chosen={day === value}
              onPress={() => {
                close();
                onChange(day);
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
  return (
    <PickerField
      label={label}
      hint={t(reviewsLastMonth(value) ? 'reminders.forLastMonth' : 'reminders.forThisMonth')}
      icon={CalendarDays}
      text={t('reminders.dayOfMonth', { day: value })}
      renderSheet={renderSheet}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
});
