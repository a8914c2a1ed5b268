// The attendance table's columns, for the Table tab and the CSV file alike. Each one is a TanStack
// Table column definition, whose value is the cell as the file has it.
import type { Mark } from '../domain/records';
import type { StatementDay } from '../domain/statement';
import { CHORES, SHIFTS, type Shift } from '../domain/vocabulary';
import type { Words } from '../i18n/words';
import { joinShifts } from './shift-text';

export type ColumnMeaning =
  | { field: 'date' | 'weekday' | 'notes' | 'work' | 'food'; shift?: undefined }
  | { field: 'status' | 'arrival' | 'members'; shift: Shift };

export type TableColumn = {
  id: string;
  header: string;
  meta: ColumnMeaning;
  accessorFn: (day: StatementDay) => string;
};

/** A restored or imported mark may name work that isn't on the checklist. It is shown as written. */
export function choreText({ t }: Words, work: string) {
  const chore = CHORES.find((known) => known === work);
  return chore ? t(`chore.${chore}`) : work;
}

/** `withDetails` adds the members, work and food after the spec's seven columns. */
export function columnsOf(words: Words, { withDetails = false } = {}): TableColumn[] {
  const { t } = words;
  const column = (meta: ColumnMeaning, accessorFn: TableColumn['accessorFn']) => ({
    id: meta.field + (meta.shift ?? ''),
    header: t(meta.shift ? `table.${meta.field}.${meta.shift}` : `table.${meta.field}`),
    meta,
    accessorFn,
  });
  const joined = (textOf: (mark: Mark) => string | null) => (day: StatementDay) =>
    joinShifts((shift) => day[shift].mark && textOf(day[shift].mark));

  const columns = [
    column({ field: 'date' }, (day) => day.date),
    column({ field: 'weekday' }, (day) => words.weekdayShort(day.weekday)),
    ...SHIFTS.flatMap((shift) => [
      column({ field: 'status', shift }, (day) => t(`status.${day[shift].state}`)),
      column({ field: 'arrival', shift }, (day) => day[shift].mark?.arrivalTime ?? ''),
    ]),
    column(
      { field: 'notes' },
      joined((mark) => mark.notes),
    ),
  ];
  if (!withDetails) return columns;
  return [
    ...columns,
    ...SHIFTS.map((shift) =>
      column({ field: 'members', shift }, (day) => String(day[shift].mark?.memberCount ?? '')),
    ),
    column(
      { field: 'work' },
      joined((mark) => mark.workDone.map((work) => choreText(words, work)).join(', ')),
    ),
    column(
      { field: 'food' },
      joined((mark) => mark.foodPrepared),
    ),
  ];
}
