// The values of an imported row's cells.
import { twoDigits, type Day } from '../../domain/calendar';
import { LIMITS, type Shift, type Status } from '../../domain/vocabulary';
import type { SheetRow } from './sheet';
import { keyOf, plainDigits, type Vocabulary } from './vocabulary';
import { splitShifts, tidy } from '../shift-text';

/** Something left out of an import. Each code is a key of `importing.skips`. */
export type Skip = {
  row: number;
  code:
    | ('noDate' | 'badDate' | 'wrongWeekday' | 'extraCells' | 'badShift' | 'badStatus')
    | ('badTime' | 'badMembers' | 'tooLong' | 'garbled')
    | ('conflict' | 'future' | 'notEmployed' | 'finalised');
  text?: string;
  date?: Day;
};

type Value =
  | { field: 'status'; value: Status }
  /** `evening` is the time as it reads for an evening shift, where "6:30" is half past six pm. */
  | { field: 'arrivalTime'; value: string; evening: string }
  | { field: 'memberCount'; value: number }
  /** `written` has the names as the cell does, before the checklist's are recognised. */
  | { field: 'workDone'; value: string[]; written: string[] }
  | { field: 'notes' | 'foodPrepared'; value: string };

/** One thing that a file says about a shift. Without a `shift`, it says it about the day. */
export type Entry = { row: number; date: Day; shift?: Shift } & Value;

const TIME = /^(\d{1,2})(?:(?::|(?<!^0+)\.)([0-5]\d)(?::[0-5]\d)?)?\s*(?:([ap])\.?\s?m\.?)?$/i;

function timeOf(text: string) {
  const [, hours, minutes, half] = TIME.exec(plainDigits(text)) ?? [];
  const hour = Number(hours);
  if (hours === undefined || !(minutes ?? half) || hour > (half ? 12 : 23)) return null;
  const at = (on: number) => `${twoDigits(on)}:${minutes ?? '00'}`;
  const value = at(half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour);
  const isLoose = !half && hours.length === 1 && hour > 0;
  return { value, evening: isLoose ? at(hour + 12) : value };
}

export const namesIn = (list: string) => list.split(/[,;]/).map(tidy).filter(Boolean);

function workOf(list: string, vocabulary: Vocabulary) {
  const written = namesIn(list);
  return { written, value: written.map((name) => vocabulary.chore(name) ?? name) };
}

function textsOf(cell: string, shift: Shift | undefined): { shift?: Shift; text: string }[] {
  if (shift) return [{ shift, text: cell }];
  const { unlabelled, AM, PM } = splitShifts(cell);
  const parts: { shift?: Shift; text: string }[] =
    AM + PM === ''
      ? [{ text: unlabelled }]
      : [
          { shift: 'AM', text: `${unlabelled}\n${AM}`.trim() },
          { shift: 'PM', text: PM },
        ];
  return parts.filter(({ text }) => text !== '');
}

function membersOf(text: string) {
  const count = Number(plainDigits(text).replace(/,0{1,2}$/, ''));
  return Number.isInteger(count) && count >= 1 && count <= LIMITS.members ? count : null;
}

/** A status or shift that can't be read costs the whole row; any other cell costs only itself. */
export function entriesOf({ row, cells }: SheetRow, date: Day, vocabulary: Vocabulary) {
  const entries: Entry[] = [];
  const skips: Skip[] = [];
  const stop = (code: Skip['code'], text: string) => ({
    entries: [],
    skips: [{ row, code, text }],
  });
  const shiftText = cells.find(({ field }) => field === 'shift')?.text;
  const rowShift = shiftText === undefined ? undefined : vocabulary.shift(shiftText);
  if (shiftText !== undefined && !rowShift) return stop('badShift', shiftText);

  for (const { field, shift = rowShift, text } of cells) {
    const add = (value: Value, own = shift) => entries.push({ row, date, shift: own, ...value });
    // A dash stands for nothing.
    if (text.length <= 2 && keyOf(text) === '') continue;
    if (field === 'status') {
      const state = vocabulary.state(text);
      if (!state) return stop('badStatus', text);
      if (state === 'NOT_MARKED' || state === 'DAY_OFF' || state === 'NOT_EMPLOYED') continue;
      add({ field, value: state });
    } else if (field === 'arrival') {
      const time = timeOf(text);
      if (time) add({ field: 'arrivalTime', ...time });
      else skips.push({ row, code: 'badTime', text });
    } else if (field === 'members') {
      const count = membersOf(text);
      if (count) add({ field: 'memberCount', value: count });
      else skips.push({ row, code: 'badMembers', text });
    } else if (field === 'notes' || field === 'food' || field === 'work') {
      for (const part of textsOf(text, shift)) {
        const value: Value =
          field === 'work'
            ? { field: 'workDone', ...workOf(part.text, vocabulary) }
            : { field: field === 'food' ? 'foodPrepared' : field, value: part.text };
        add(value, part.shift);
      }
    }
  }
  return { entries, skips };
}
