// Reads a spreadsheet's attendance. What it would change in the ledger is for plan.ts.
import { weekdayOf } from '../../domain/calendar';
import type { Words } from '../../i18n/words';
import { entriesOf, type Entry, type Skip } from './cells';
import { dateOrderOf, readDate, type DatedRow, type DateOrder } from './dates';
import { readSheet, type FileProblem, type SheetRow } from './sheet';
import { keyOf, vocabularyOf, type Heading } from './vocabulary';

export const MOST_CSV_BYTES = 10 * 1024 * 1024;

export type Reading = {
  entries: Entry[];
  skips: Skip[];
  /** The headings of columns that hold something, but nothing that the app knows. */
  unread: string[];
  /** A date that reads two ways. While `order` is missing too, nothing else has been read. */
  doubt?: DatedRow;
  order?: DateOrder;
};

const textIn = ({ cells }: SheetRow, field: Heading['field']) =>
  cells.find((cell) => cell.field === field)?.text;

function secondHelperIn(rows: SheetRow[]): FileProblem | undefined {
  let first: string | undefined;
  for (const row of rows) {
    const text = textIn(row, 'helper');
    if (text === undefined) continue;
    first ??= keyOf(text);
    if (keyOf(text) !== first) return { code: 'severalHelpers', row: row.row, text };
  }
  return undefined;
}

/** `languages` are those that the file may be in, and `chosen` is the user's answer to a `doubt`. */
export function readAttendance(
  file: string,
  languages: Words[],
  chosen?: DateOrder,
): Reading | { problem: FileProblem } {
  const vocabulary = vocabularyOf(languages);
  const sheet = readSheet(file, vocabulary);
  if ('problem' in sheet) return sheet;
  const problem = secondHelperIn(sheet.rows);
  if (problem) return { problem };

  const rows = sheet.rows.map((source) => {
    const text = textIn(source, 'date') ?? '';
    const weekday = vocabulary.weekday(textIn(source, 'weekday') ?? '');
    return { source, row: source.row, text, weekday, ...readDate(text, vocabulary) };
  });
  const { mixed, doubt, order: likely } = dateOrderOf(rows);
  if (mixed) return { problem: { code: 'mixedDates', row: mixed.row, text: mixed.text } };
  const order = (doubt && chosen) ?? likely;
  const reading: Reading = { entries: [], skips: [], unread: sheet.unread, doubt, order };
  if (!order) return reading;

  for (const { source, row, text, weekday, [order]: date } of rows) {
    if (!date) {
      reading.skips.push({ row, code: text === '' ? 'noDate' : 'badDate', text });
    } else if (weekday !== undefined && weekday !== weekdayOf(date)) {
      reading.skips.push({ row, code: 'wrongWeekday', date, text: textIn(source, 'weekday') });
    } else if (source.surplus !== undefined) {
      reading.skips.push({ row, code: 'extraCells', text: source.surplus });
    } else {
      const { entries, skips } = entriesOf(source, date, vocabulary);
      reading.entries.push(...entries);
      reading.skips.push(...skips);
    }
  }
  return reading;
}
