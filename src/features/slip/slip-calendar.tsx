import { StyleSheet, View } from 'react-native';
import type { Slip } from '@/documents/slip/slip';
import type { SlipDay } from '@/documents/slip/calendar';
import { dayNumberOf } from '@/domain/calendar';
import { useWords } from '@/i18n/use-words';
import { Column, layout, Row } from '@/ui/layout';
import { GRID_TEXT_SCALE, MonthGrid } from '@/ui/month-grid';
import { RADIUS, SPACE } from '@/ui/theme';
import { slotLabel, StatusMark } from '../shared/status-mark';
import { SlipText } from './slip-text';

function DayCell({ date, marks }: SlipDay) {
  const words = useWords();
  const spoken = marks.map((mark) =>
    mark.state === 'DAY_OFF'
      ? `${words.day(date)}, ${words.t('status.DAY_OFF')}`
      : slotLabel(words, { ...mark, date }),
  );
  const access =
    marks.length > 0
      ? ({ accessible: true, role: 'img', 'aria-label': spoken.join('; ') } as const)
      : { 'aria-hidden': true };
  return (
    <View {...access} style={styles.day}>
      <SlipText
        variant="caption"
        tone={marks.length > 0 ? 'normal' : 'muted'}
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        style={layout.centredText}
      >
        {dayNumberOf(date)}
      </SlipText>
      <View style={styles.marks}>
        {marks.map(({ shift, state }) => (
          <StatusMark
            key={shift}
            small
            state={state}
            style={[styles.mark, marks.length > 1 && styles[shift]]}
          />
        ))}
      </View>
    </View>
  );
}

export function SlipCalendar({ slip: { month, calendar } }: { slip: Slip }) {
  const { t } = useWords();
  return (
    <Column gap="xs">
      <MonthGrid
        month={month}
        renderDay={(date) => {
          const day = calendar.days[dayNumberOf(date) - 1];
          return day && <DayCell {...day} />;
        }}
      />
      <Row wrap gap="md" style={styles.legend}>
        {calendar.legend.map(({ state, count }) => (
          <Row key={state} gap="xs" style={layout.shrink}>
            <StatusMark small state={state} />
            {/* The others count shifts, and a count of days among them would mislead. */}
            {state !== 'DAY_OFF' && <SlipText variant="label">{count}</SlipText>}
            <SlipText variant="caption" tone="muted" style={layout.shrink}>
              {t(`status.${state}`)}
            </SlipText>
          </Row>
        ))}
      </Row>
      {calendar.days.some(({ marks }) => marks.length > 1) && (
        <SlipText variant="caption" tone="muted">
          {t('slip.twoMarks')}
        </SlipText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: 3, paddingTop: 3 },
  marks: { flexDirection: 'row', gap: 1, height: 22, marginTop: -2 },
  mark: { flex: 1, width: 'auto', height: '100%', borderRadius: RADIUS.cell },
  AM: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  PM: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  legend: { rowGap: 2, marginTop: SPACE.xs },
});
