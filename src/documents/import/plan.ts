// What a file's entries would do to a helper's attendance. The preview shows it, and the command
// carries it out.
import type { Book } from '../../domain/book';
import { earlier, later, monthOf, type Day } from '../../domain/calendar';
import { isEmployed, shiftsOf, versionOn } from '../../domain/contract';
import { groupedBy } from '../../domain/lists';
import type { Marking, ShiftDetails } from '../../domain/marking';
import type { Mark } from '../../domain/records';
import { byShift, shiftKey } from '../../domain/statement';
import { LIMITS, type Language, type Shift } from '../../domain/vocabulary';
import { namesIn, type Entry, type Skip } from './cells';
import { tidy } from '../shift-text';

export type ImportedShift = Marking & {
  row: number;
  before: Mark | undefined;
  /** Only those that differ from `before`. */
  details: Partial<ShiftDetails>;
};
export type ImportPlan = ReturnType<typeof planImport>;

type Placed = Entry & { shift: Shift };

/** The months that a book must hold to plan these entries. */
export function spanOf(entries: Entry[], today: Day) {
  const dates = entries.length > 0 ? entries.map(({ date }) => date) : [today];
  return { from: monthOf(dates.reduce(earlier)), to: monthOf(dates.reduce(later)) };
}

/** A status for the day is for each of her shifts, and a detail for the first of them. */
function placed(book: Book, entry: Entry): Placed[] {
  const hers = entry.shift ? [entry.shift] : shiftsOf(versionOn(book.schedules, entry.date));
  return (entry.field === 'status' ? hers : hers.slice(0, 1)).map((shift) => ({ ...entry, shift }));
}

const valueOf = (entry: Placed) =>
  entry.field === 'arrivalTime' && entry.shift === 'PM' ? entry.evening : entry.value;

/** Allows for what a trip through a spreadsheet does to a value. */
function isKept(entry: Entry, mark: Mark) {
  if (entry.field === 'workDone') {
    const names = namesIn(mark.workDone.join());
    const isAt = (name: string, index: number) =>
      name === entry.value[index] || name === entry.written[index];
    return names.length === entry.value.length && names.every(isAt);
  }
  const kept = mark[entry.field];
  return entry.value === (typeof kept === 'string' ? tidy(kept) : kept);
}

/** Saved in a Windows code page, Devanagari turns to "???" or "à¤", and other letters to U+FFFD. */
const GARBLED = /\uFFFD|à[¤¥]|(^|\s)\?{2}/;

function faultOf({ row, field, value }: Entry): Skip | undefined {
  if (field !== 'notes' && field !== 'foodPrepared' && field !== 'workDone') return undefined;
  const text = String(value);
  if (text.length > LIMITS.notes) return { row, code: 'tooLong', text };
  return GARBLED.test(text) ? { row, code: 'garbled', text } : undefined;
}

/** A file doesn't say what language a note is in, so its script and the household have to. */
function languageOf(notes: string, candidates: (Language | null | undefined)[]): Language {
  if (!/[\u0900-\u097F]/.test(notes)) return 'en';
  return candidates.find((language) => language && language !== 'en') ?? 'hi';
}

export function planImport(book: Book, entries: Entry[], today: Day, language: Language) {
  const marks = byShift(book.attendance);
  const finalised = new Set(
    book.periods.filter(({ status }) => status === 'FINALISED').map(({ month }) => month),
  );
  const barOf = (date: Day) =>
    !isEmployed(book.helper, date)
      ? 'notEmployed'
      : date > today
        ? 'future'
        : finalised.has(monthOf(date))
          ? 'finalised'
          : undefined;

  const shifts: ImportedShift[] = [];
  const skips: Skip[] = [];
  let unchanged = 0;
  const all = entries.flatMap((entry) => placed(book, entry));
  for (const [key, own] of groupedBy(all, shiftKey)) {
    const before = marks.get(key);
    const news = own.filter((entry) => !before || !isKept(entry, before));
    const [first] = news;
    if (!first) {
      unchanged++;
      continue;
    }
    const { row, date, shift } = first;
    const last = new Map(own.map((entry) => [entry.field, String(valueOf(entry))]));
    const conflicts = own.some((entry) => last.get(entry.field) !== String(valueOf(entry)));
    const code = barOf(date) ?? (conflicts ? 'conflict' : undefined);
    if (code) {
      const named = code === 'finalised' || code === 'conflict' ? date : undefined;
      for (const entry of own) skips.push({ row: entry.row, code, date: named });
      continue;
    }

    const values: Partial<ShiftDetails & Pick<Mark, 'status'>> = {};
    for (const entry of news) {
      const fault = faultOf(entry);
      if (fault) skips.push(fault);
      else Object.assign(values, { [entry.field]: valueOf(entry) });
    }
    if (Object.keys(values).length === 0) continue;
    const { status = before?.status ?? 'NOT_MARKED', ...details } = values;
    if (details.notes) {
      const candidates = [before?.notesLang, language, book.helper.language];
      details.notesLang = languageOf(details.notes, candidates);
    }
    shifts.push({ row, date, shift, status, details, before });
  }
  return { shifts, skips, unchanged };
}

export type SkippedRows = Skip & { lastRow: number };

/** In row order, each once, with neighbours that were skipped for one reason joined into a run. */
export function runsOf(skips: Skip[]): SkippedRows[] {
  const reasonOf = ({ code, text = '', date = '' }: Skip) =>
    code + text + (code === 'finalised' ? monthOf(date) : date);
  const runs: SkippedRows[] = [];
  const latest = new Map<string, SkippedRows>();
  for (const skip of [...skips].sort((a, b) => a.row - b.row)) {
    const run = latest.get(reasonOf(skip));
    if (run && skip.row <= run.lastRow + 1) {
      run.lastRow = skip.row;
    } else {
      const started = { ...skip, lastRow: skip.row };
      runs.push(started);
      latest.set(reasonOf(skip), started);
    }
  }
  return runs;
}
