import { metaHelper, tableFeatures, useTable, type Row } from '@tanstack/react-table';
import { createContext, use, useDeferredValue, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScaledSize } from 'react-native';
import { columnsOf, type ColumnMeaning } from '@/documents/table';
import type { Day } from '@/domain/calendar';
import { sumOf } from '@/domain/lists';
import type { Statement, StatementDay } from '@/domain/statement';
import { SHIFTS, type Shift } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { Text } from '@/ui/text';
import { SPACE, themedStyles } from '@/ui/theme';
import { useToday } from '@/ui/today';
import { ShiftEditor } from '../attendance/shift-editor';
import { helperHref, open } from '../shared/routes';
import { FrozenCell, FrozenGrid } from './frozen-grid';
import { TableCell } from './table-cell';

const features = tableFeatures({ columnMeta: metaHelper<ColumnMeaning>() });

/** At the usual size of text. */
const WIDTHS: Partial<Record<ColumnMeaning['field'], number>> = {
  date: 48,
  weekday: 66,
  status: 112,
  arrival: 78,
  notes: 260,
};

const ROW_HEIGHT = 49;
const AROUND_THE_ROWS = 190;

const WHOLE = { rows: Infinity, columns: Infinity };

/** How many rows and columns begin inside the window. */
function screenfulOf(meanings: ColumnMeaning[], window: ScaledSize) {
  const leftOf = (index: number) =>
    sumOf(meanings.slice(0, index), ({ field }) => WIDTHS[field] ?? 0);
  return {
    rows: Math.ceil((window.height - AROUND_THE_ROWS) / ROW_HEIGHT),
    columns: meanings.filter((_, index) => leftOf(index) < window.width).length,
  };
}

/** Read once for the table, where each cell would otherwise watch the window. */
const FontScaleContext = createContext(1);

type BoxProps = { field: ColumnMeaning['field']; isHeading?: boolean; children: ReactNode };

function Box({ field, isHeading, children }: BoxProps) {
  const styles = useStyles();
  const fontScale = use(FontScaleContext);
  const frozen = field === 'date';
  const Cell = frozen ? FrozenCell : View;
  return (
    <Cell
      role={isHeading ? 'columnheader' : frozen ? 'rowheader' : 'cell'}
      style={[
        styles.cell,
        frozen && styles.frozen,
        isHeading && styles.heading,
        { width: (WIDTHS[field] ?? 0) * Math.max(1, fontScale) },
      ]}
    >
      {children}
    </Cell>
  );
}

type RowProps = {
  row: Row<typeof features, StatementDay>;
  columns: number;
  onEdit: (day: StatementDay, meaning: ColumnMeaning) => void;
};

function DayRow({ row, columns, onEdit }: RowProps) {
  const styles = useStyles();
  return (
    <View role="row" style={styles.row}>
      {row
        .getAllCells()
        .slice(0, columns)
        .map((cell) => {
          const { meta, header } = cell.column.columnDef;
          return (
            meta && (
              <Box key={cell.id} field={meta.field}>
                <TableCell
                  day={row.original}
                  meaning={meta}
                  heading={String(header)}
                  value={cell.getValue<string>()}
                  onEdit={onEdit}
                />
              </Box>
            )
          );
        })}
    </View>
  );
}

/** The shift whose details a cell shows. A status, or both shifts' notes, belong to the day's sheet. */
function detailedShiftOf(day: StatementDay, { field, shift }: ColumnMeaning): Shift | undefined {
  if (field === 'status') return undefined;
  const noted = SHIFTS.filter((one) => day[one].mark?.notes);
  const [only, other] = shift ? [shift] : noted.length > 0 ? noted : day.shifts;
  return other ? undefined : only;
}

export function TableTab({ statement }: { statement: Statement }) {
  const words = useWords();
  const styles = useStyles();
  const today = useToday();
  const [editing, setEditing] = useState<Day | null>(null);
  const { helper, month, days, finalised } = statement;
  const columns = columnsOf(words);
  const table = useTable({ features, columns, data: days });
  const window = useWindowDimensions();
  // A screenful is drawn at once, and the rest of the month just after.
  const drawn = useDeferredValue(
    WHOLE,
    screenfulOf(
      columns.map(({ meta }) => meta),
      window,
    ),
  );

  const edit = (day: StatementDay, meaning: ColumnMeaning) => {
    const { date } = day;
    // The sheet says why a day can't be changed.
    const shift = !finalised && day.employed && date <= today && detailedShiftOf(day, meaning);
    if (shift) open(helperHref(helper.id, 'shift', { date, shift }));
    else setEditing(date);
  };
  const header = (
    <View role="row" style={styles.row}>
      {columns.map(({ id, header: heading, meta }) => (
        <Box key={id} field={meta.field} isHeading>
          <Text variant="caption" tone="muted">
            {heading}
          </Text>
        </Box>
      ))}
    </View>
  );
  return (
    <FontScaleContext value={window.fontScale}>
      <FrozenGrid label={`${words.t('reports.attendance')}, ${words.month(month)}`} header={header}>
        {table
          .getRowModel()
          .rows.slice(0, drawn.rows)
          .map((row) => (
            <DayRow key={row.id} row={row} columns={drawn.columns} onEdit={edit} />
          ))}
      </FrozenGrid>
      {editing && (
        <ShiftEditor statement={statement} date={editing} onClose={() => setEditing(null)} />
      )}
    </FontScaleContext>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  cell: { justifyContent: 'center' },
  frozen: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.border },
  heading: { backgroundColor: colors.background, padding: SPACE.sm, paddingRight: 0 },
}));
