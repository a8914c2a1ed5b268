import { StyleSheet } from 'react-native';
import type { ColumnMeaning } from '@/documents/table';
import { dayNumberOf } from '@/domain/calendar';
import type { StatementDay } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { useToday } from '@/ui/today';
import { slotLabel, stateText, StatusMark } from '../shared/status-mark';

type Props = {
  day: StatementDay;
  meaning: ColumnMeaning;
  heading: string;
  /** The cell as the CSV file has it. */
  value: string;
  onEdit: (day: StatementDay, meaning: ColumnMeaning) => void;
};

/** What a cell of the table shows. Dates and times are worded for reading, not for a spreadsheet. */
export function TableCell({ day, meaning, heading, value, onEdit }: Props) {
  const words = useWords();
  const today = useToday();
  const { date } = day;

  if (meaning.field === 'date' || meaning.field === 'weekday') {
    const isDate = meaning.field === 'date';
    return (
      <Text
        variant={isDate ? 'label' : 'caption'}
        tone={date === today ? 'primary' : isDate && day.employed ? 'normal' : 'muted'}
        style={[styles.padded, isDate && date === today && styles.today]}
      >
        {isDate ? dayNumberOf(date) : value}
      </Text>
    );
  }

  const edit = () => onEdit(day, meaning);
  if (meaning.field === 'status') {
    const slot = day[meaning.shift];
    const isMarked =
      slot.mark !== null && slot.state === slot.mark.status && slot.state !== 'NOT_MARKED';
    return (
      <Tappable
        aria-label={slotLabel(words, slot)}
        onPress={edit}
        style={[styles.target, styles.status]}
      >
        {day.employed && <StatusMark small state={slot.state} planned={slot.planned} />}
        <Text variant="caption" tone={isMarked ? 'normal' : 'muted'} style={layout.shrink}>
          {stateText(words, slot)}
        </Text>
      </Tappable>
    );
  }

  const shown = meaning.field === 'arrival' && value ? words.time(value) : value;
  return (
    <Tappable
      aria-label={`${heading}, ${words.day(date)}: ${shown || words.t('common.notSet')}`}
      onPress={edit}
      style={styles.target}
    >
      {shown !== '' && (
        <Text variant="caption" numberOfLines={4}>
          {shown}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  padded: { paddingLeft: SPACE.sm },
  today: { textDecorationLine: 'underline' },
  target: { flexGrow: 1, paddingLeft: SPACE.sm, paddingRight: 2, paddingVertical: 2 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 6 },
});
