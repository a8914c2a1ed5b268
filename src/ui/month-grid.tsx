import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { weeksOf, type Day, type Month } from '@/domain/calendar';
import { WEEKDAYS } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { Text } from './text';

/** Seven columns can't widen, so text in them grows only this far. */
export const GRID_TEXT_SCALE = 1.3;
export const WEEKDAY_TEXT_SCALE = 1.15;

/** A month laid out from Monday to Sunday. */
export function MonthGrid({
  month,
  renderDay,
}: {
  month: Month;
  renderDay: (date: Day) => ReactNode;
}) {
  const { weekdayShort } = useWords();
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={WEEKDAY_TEXT_SCALE}
            style={styles.heading}
          >
            {weekdayShort(weekday)}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => (
            <View key={column} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  heading: { flex: 1, textAlign: 'center' },
  cell: { flex: 1 },
});
