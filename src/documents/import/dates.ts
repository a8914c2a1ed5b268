import {
  addDays,
  daysBetween,
  earlier,
  isDay,
  later,
  twoDigits,
  weekdayOf,
  type Day,
} from '../../domain/calendar';
import { plainDigits, type Vocabulary } from './vocabulary';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A cell's date under each order, or null where it isn't one. */
export type Readings = Record<DateOrder, Day | null>;
export type DatedRow = Readings & { row: number; text: string; weekday?: number };

/** The day from which spreadsheets count, when a date has lost its format. */
const SERIAL_ZERO = '1899-12-30';
/** A time in another zone may be another day here, so only midnight may carry one. */
const TIME =
  /(?:[ t]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s?(?:[ap]m)?|t00:00:00(?:\.0+)?(?:z|[+-][\d:]+))$/;

const either = (day: Day | null): Readings => ({ dayFirst: day, monthFirst: day });

function dayOf(year = '', month: string | number = '', day = '') {
  const date = `${year.length === 2 ? '20' : ''}${year}-${twoDigits(Number(month))}-${twoDigits(Number(day))}`;
  return isDay(date) ? date : null;
}

export function readDate(cell: string, vocabulary: Vocabulary): Readings {
  if (isDay(cell)) return either(cell);
  const text = plainDigits(cell).toLowerCase().replace(TIME, '');
  if (/^[3-7]\d{4}(\.0+)?$/.test(text)) return either(addDays(SERIAL_ZERO, Number(text)));
  if (/^20\d{6}$/.test(text))
    return either(dayOf(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const numbers: string[] = [];
  const names: string[] = [];
  for (const part of text.replace(/(\d)(st|nd|rd|th)\b/, '$1').split(/[\s,./'"()–-]+/)) {
    if (/^\d+$/.test(part)) numbers.push(part);
    else if (part !== '' && !vocabulary.weekday(part)) names.push(part);
  }
  const [first = '', second, third] = numbers;
  if (numbers.length + names.length !== 3 || names.length > 1) return either(null);
  if (names[0] !== undefined) {
    const month = vocabulary.month(names[0]);
    return either(first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first));
  }
  if (first.length === 4) return either(dayOf(first, second, third));
  return { dayFirst: dayOf(third, second, first), monthFirst: dayOf(third, first, second) };
}

/**
 * Whether a file has the day or the month first. People here type the day first, but a spreadsheet
 * set to American English saves it second. `doubt` is a date to ask about; `order` is then a
 * default, or missing where the file hints that the month may come first.
 */
export function dateOrderOf(rows: DatedRow[]): {
  order?: DateOrder;
  doubt?: DatedRow;
  mixed?: DatedRow;
} {
  const dayProof = rows.find((row) => row.dayFirst && !row.monthFirst);
  const monthProof = rows.find((row) => row.monthFirst && !row.dayFirst);
  if (dayProof) return monthProof ? { mixed: monthProof } : { order: 'dayFirst' };

  const open = rows.filter(
    (row) => row.dayFirst && row.monthFirst && row.dayFirst !== row.monthFirst,
  );
  const [doubt] = open;
  if (!doubt) return { order: monthProof ? 'monthFirst' : 'dayFirst' };

  const named = open.filter((row) => row.weekday !== undefined);
  const fitting = DATE_ORDERS.filter((order) =>
    named.every((row) => weekdayOf(row[order] ?? '') === row.weekday),
  );
  if (fitting.length === 1) return { order: fitting[0] };

  // A register's days lie close together: 1/6, 2/6 and 3/6 are hardly the 6th of three months.
  const spanOf = (order: DateOrder) => {
    const days = open.flatMap((row) => row[order] ?? []);
    return daysBetween(days.reduce(earlier), days.reduce(later));
  };
  const lead = spanOf('monthFirst') - spanOf('dayFirst');
  if (monthProof) return lead <= 0 ? { order: 'monthFirst' } : { doubt };
  return { order: lead >= 0 ? 'dayFirst' : undefined, doubt };
}
