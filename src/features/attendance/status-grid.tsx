import { View } from 'react-native';
import { GLYPHS } from '@/domain/glyphs';
import { leaveDaysLeft } from '@/domain/leave';
import { rupees } from '@/domain/money';
import { worthOfShifts } from '@/domain/pay';
import type { Statement, StatementDay } from '@/domain/statement';
import { SHIFTS, STATUSES, type Shift, type Status } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { Column, layout, Row } from '@/ui/layout';
import { GRID_TEXT_SCALE } from '@/ui/month-grid';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { RADIUS, themedStyles, useColors, useFills, useInks } from '@/ui/theme';
import { STATE_TINTS } from '../shared/status-mark';

type Props = {
  statement: Statement;
  day: StatementDay;
  onPick: (shifts: readonly Shift[], status: Status) => void;
};

/** Every status for the morning, the evening and the whole day, each one tap away. */
export function StatusGrid({ statement, day, onPick }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const colors = useColors();
  const [fills, inks] = [useFills(), useInks()];
  const columns = [
    ...SHIFTS.map((shift) => ({ name: t(`shift.${shift}`), shifts: [shift] as readonly Shift[] })),
    ...(day.shifts.length === 1 ? [] : [{ name: t('marking.wholeDay'), shifts: SHIFTS }]),
  ];
  const statusOf = (shift: Shift) => day[shift].mark?.status ?? 'NOT_MARKED';

  const working = day.shifts.length > 0;
  const leaveLeft = leaveDaysLeft(statement.days, day);
  const proposesLeave = working && leaveLeft >= 1 / day.shifts.length;
  const hints: Partial<Record<Status, string>> = working
    ? {
        ABSENT_UNPAID: t('marking.costs', { amount: rupees(-worthOfShifts(day, 1)) }),
        PAID_LEAVE:
          day.term.paidLeaveDays === 0
            ? t('marking.noCut')
            : t(proposesLeave ? 'marking.leaveProposed' : 'marking.leaveLeft', {
                count: leaveLeft,
              }),
        HOUSEHOLD_CANCELLED: t('marking.cancelledHint'),
      }
    : {};
  // While there is paid leave to use, it comes before the status that costs her money.
  const order: readonly Status[] = proposesLeave
    ? [...new Set<Status>(['PRESENT', 'PAID_LEAVE', ...STATUSES])]
    : STATUSES;

  return (
    <Column gap="xs">
      <Row gap="xs" aria-hidden style={styles.headings}>
        {columns.map(({ name }) => (
          <Text key={name} tone="muted" maxFontSizeMultiplier={1} style={styles.heading}>
            {name}
          </Text>
        ))}
      </Row>
      {order.map((status) => {
        const tintName = STATE_TINTS[status] ?? 'grey';
        const tint = colors.tints[tintName];
        const proposed = proposesLeave && status === 'PAID_LEAVE';
        return (
          <Row key={status} gap="xs">
            <Column style={layout.grow}>
              <Text variant="label" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
                {t(`status.${status}`)}
              </Text>
              {hints[status] !== undefined && (
                <Text
                  variant="caption"
                  tone={proposed ? 'primary' : 'muted'}
                  maxFontSizeMultiplier={GRID_TEXT_SCALE}
                >
                  {hints[status]}
                </Text>
              )}
            </Column>
            {columns.map(({ name, shifts }) => {
              const checked = shifts.every((shift) => statusOf(shift) === status);
              const blank = status === 'NOT_MARKED';
              // An absence beside her one real shift would cost nothing, and be taken for that shift's.
              const isSpare = working && shifts.every((shift) => !day[shift].scheduled);
              if (isSpare && !checked && !blank && status !== 'PRESENT') {
                return <View key={name} style={styles.cell} />;
              }
              return (
                <Tappable
                  key={name}
                  role="radio"
                  aria-checked={checked}
                  aria-label={`${name}: ${t(`status.${status}`)}`}
                  onPress={() => onPick(shifts, status)}
                  style={[
                    styles.cell,
                    blank
                      ? styles.blank
                      : checked
                        ? { backgroundColor: tint.ink }
                        : fills[tintName],
                    blank && checked && styles.blankChecked,
                  ]}
                >
                  {blank && checked && <View style={styles.dot} />}
                  {!blank && (
                    <Text
                      variant="heading"
                      style={checked ? { color: tint.fill } : inks[tintName]}
                      maxFontSizeMultiplier={GRID_TEXT_SCALE}
                    >
                      {GLYPHS[status]}
                    </Text>
                  )}
                </Tappable>
              );
            })}
          </Row>
        );
      })}
    </Column>
  );
}

const CELL_WIDTH = 56;

const useStyles = themedStyles((colors) => ({
  headings: { justifyContent: 'flex-end' },
  heading: { width: CELL_WIDTH, fontSize: 12, lineHeight: 18, textAlign: 'center' },
  cell: { width: CELL_WIDTH, alignItems: 'center', borderRadius: RADIUS.control },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  blankChecked: { borderStyle: 'solid' },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.outline },
}));
