import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayNumberOf, firstDayOf, type Day } from '@/domain/calendar';
import { rupees } from '@/domain/money';
import { dayIn, type Statement, type StatementDay } from '@/domain/statement';
import { STATUSES } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { BelowTheFold } from '@/ui/below-the-fold';
import { Button } from '@/ui/button';
import { Card, Column, layout, Row, useRoomForText } from '@/ui/layout';
import { GRID_TEXT_SCALE, MonthGrid } from '@/ui/month-grid';
import { LinkRow } from '@/ui/rows';
import { ScreenScroll } from '@/ui/screen';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { useToday } from '@/ui/today';
import { helperHref, open } from '../shared/routes';
import { slotLabel, stateText, StatusMark } from '../shared/status-mark';
import { ShiftEditor } from './shift-editor';
import { TodayTiles } from './today-tiles';

function DayCell({ day, onOpen }: { day: StatementDay; onOpen: (date: Day) => void }) {
  const words = useWords();
  const today = useToday();
  const { date, employed, AM, PM } = day;
  const evening = `${words.t('shiftInSentence.PM')}, ${stateText(words, PM).toLowerCase()}`;
  const faint = date > today && !AM.planned && !PM.planned;
  return (
    <Tappable
      aria-label={`${slotLabel(words, AM)}; ${evening}`}
      disabled={!employed}
      onPress={() => onOpen(date)}
      style={[styles.day, !employed && styles.greyed]}
    >
      <Text
        variant="caption"
        tone={date === today ? 'primary' : date > today ? 'muted' : 'normal'}
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        style={[layout.centredText, date === today && styles.today]}
      >
        {dayNumberOf(date)}
      </Text>
      <View style={[styles.halves, faint && styles.greyed]}>
        <StatusMark state={AM.state} planned={AM.planned} style={[styles.half, styles.morning]} />
        <StatusMark state={PM.state} planned={PM.planned} style={[styles.half, styles.evening]} />
      </View>
    </Tappable>
  );
}

function Legend() {
  const { t } = useWords();
  return (
    <Row wrap gap="md" style={styles.legend}>
      {[...STATUSES, 'DAY_OFF' as const].map((state) => (
        <Row key={state} gap="xs">
          <StatusMark small state={state} />
          <Text variant="caption" tone="muted">
            {t(`status.${state}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function CalendarTab({ statement }: { statement: Statement }) {
  const { t, monthName } = useWords();
  const today = useToday();
  const room = useRoomForText(150);
  const [editing, setEditing] = useState<Day | null>(null);
  const { helper, month, finalised, figures } = statement;
  const todays = dayIn(statement, today);
  return (
    <ScreenScroll>
      {todays?.employed && (
        <Row>
          <TodayTiles
            helper={helper}
            day={todays}
            locked={finalised}
            onEdit={() => setEditing(today)}
          />
        </Row>
      )}
      <Card style={styles.calendar}>
        <MonthGrid
          month={month}
          renderDay={(date) => {
            const day = dayIn(statement, date);
            return day && <DayCell day={day} onOpen={setEditing} />;
          }}
        />
      </Card>
      <BelowTheFold>
        <Legend />
        {!finalised && (
          <Card style={styles.away}>
            <LinkRow
              icon={CalendarRange}
              label={t('range.title')}
              detail={t('range.examples')}
              onPress={() => open(helperHref(helper.id, 'range', { near: firstDayOf(month) }))}
            />
          </Card>
        )}
        <Card>
          <Row wrap>
            <Column style={room}>
              <Text variant="caption" tone="muted">
                {t('calendar.payable', { month: monthName(month) })}
              </Text>
              <Text variant="title">{rupees(figures.payable)}</Text>
            </Column>
            <Button
              kind="text"
              label={t('calendar.seeWhy')}
              onPress={() => open(helperHref(helper.id, 'salary', { month }))}
            />
          </Row>
        </Card>
      </BelowTheFold>
      {editing && (
        <ShiftEditor statement={statement} date={editing} onClose={() => setEditing(null)} />
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  away: { paddingVertical: SPACE.xs },
  day: { paddingHorizontal: 2 },
  today: { fontWeight: '700', textDecorationLine: 'underline' },
  greyed: { opacity: 0.4 },
  halves: { flexDirection: 'row', gap: 1 },
  half: { flex: 1, width: 'auto' },
  morning: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  evening: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  legend: { rowGap: SPACE.xs, paddingHorizontal: SPACE.xs },
});
