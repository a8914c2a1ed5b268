import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { toggled, useChipStyles } from './choices';
import { Field, type FieldProps } from './field';
import { layout } from './layout';
import { WEEKDAY_TEXT_SCALE } from './month-grid';
import { Tappable } from './tappable';
import { Text } from './text';
import { TARGET } from './theme';

type Props = FieldProps & { value: number[]; onChange: (weekdays: number[]) => void };

/** Days of the week, on one line so that the day off is seen at a glance. */
export function WeekdayChoice({ value, onChange, ...field }: Props) {
  const words = useWords();
  const chips = useChipStyles();
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.week}>
        {WEEKDAYS.map((weekday) => {
          const checked = value.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              aria-checked={checked}
              aria-label={words.weekday(weekday)}
              onPress={() => onChange(toggled(value, weekday))}
              style={layout.fill}
            >
              <View style={[styles.day, chips.outline, checked && chips.checked]}>
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={WEEKDAY_TEXT_SCALE}
                  style={checked && styles.chosen}
                >
                  {words.weekdayShort(weekday)}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

// The gaps are inside the targets, which need the whole width.
const HALF_GAP = 2.5;

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
  day: {
    minHeight: TARGET,
    marginHorizontal: HALF_GAP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { fontWeight: '600' },
});
