import { StyleSheet, View, type ViewProps } from 'react-native';
import { monthsOfYear, type YearMonth } from '@/documents/year';
import { sumOf } from '@/domain/lists';
import { useWords } from '@/i18n/use-words';
import { Column, layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

/** These differ in pattern and lightness, so that the chart reads without colour. */
type Pattern = 'solid' | 'pale' | 'striped' | 'dashed';
export type Series = { label: string; pattern: Pattern; valueOf: (month: YearMonth) => number };
type Props = {
  title: string;
  year: number;
  months: YearMonth[];
  /** From the foot of a column to its top. */
  series: Series[];
  format: (value: number) => string;
};

const HEIGHT = 88;
/** One shift in a household's month must still be seen. */
const LEAST_HEIGHT = 3;
const STRIPE_LEFTS = ['20%', '45%', '70%'] as const;

function Fill({ pattern, style }: { pattern: Pattern } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  return (
    <View style={[styles[pattern], style]}>
      {pattern === 'striped' &&
        STRIPE_LEFTS.map((left) => <View key={left} style={[styles.stripe, { left }]} />)}
    </View>
  );
}

/** A stacked column for each month. A screen reader is told every figure that it draws. */
export function ColumnChart({ title, year, months, series, format }: Props) {
  const { monthName, monthShort } = useWords();
  const styles = useStyles();
  const heightOf = (month: YearMonth) => sumOf(series, ({ valueOf }) => valueOf(month));
  const most = Math.max(0, ...months.map(heightOf));
  if (most === 0) return null;

  const partsOf = (month?: YearMonth) =>
    series.flatMap((one) => {
      const value = month ? one.valueOf(month) : 0;
      return value > 0 ? { ...one, value } : [];
    });
  const spoken = months
    .filter((month) => heightOf(month) > 0)
    .map((month) => {
      const parts = partsOf(month).map(({ label, value }) => `${label} ${format(value)}`);
      return `${monthName(month.month)}: ${parts.join(', ')}`;
    });
  return (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      <View accessible role="img" aria-label={[title, ...spoken].join('. ')}>
        <Text variant="caption" tone="muted">
          {format(most)}
        </Text>
        <View style={styles.plot}>
          {monthsOfYear(year).map((month) => (
            <View key={month} style={styles.column}>
              {partsOf(months.find((one) => one.month === month)).map(({ pattern, value }) => (
                <Fill
                  key={pattern}
                  pattern={pattern}
                  style={[styles.part, { height: (value / most) * HEIGHT }]}
                />
              ))}
            </View>
          ))}
        </View>
        <View style={styles.months}>
          {monthsOfYear(year)
            .filter((_, index) => index % 2 === 0)
            .map((month) => (
              <Text key={month} tone="muted" maxFontSizeMultiplier={1.2} style={styles.month}>
                {monthShort(month)}
              </Text>
            ))}
        </View>
      </View>
      <Row wrap gap="md" style={styles.legend}>
        {series.map(({ label, pattern }) => (
          <Row key={pattern} gap="xs" style={layout.shrink}>
            <Fill pattern={pattern} style={styles.swatch} />
            <Text variant="caption" tone="muted" style={layout.shrink}>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: {
    flexDirection: 'row',
    height: HEIGHT + 2,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  column: { flex: 1, flexDirection: 'column-reverse', paddingHorizontal: 3 },
  part: { flexShrink: 1, minHeight: LEAST_HEIGHT },
  solid: { backgroundColor: colors.primary },
  pale: {
    backgroundColor: colors.tints.blue.fill,
    borderWidth: 1,
    borderColor: colors.tints.blue.ink,
  },
  striped: { backgroundColor: colors.tints.red.ink },
  stripe: {
    ...StyleSheet.absoluteFill,
    right: 'auto',
    width: '12%',
    backgroundColor: colors.surface,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  // Every other month is named, in the room of two. Half a column to the left centres each name.
  months: { flexDirection: 'row', left: `${-100 / 24}%` },
  month: { flex: 1, fontSize: 12, lineHeight: 20, textAlign: 'center' },
  legend: { rowGap: 0 },
  swatch: { width: 16, height: 12 },
}));
