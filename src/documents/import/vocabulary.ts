// The words that an imported sheet may use: the app's own in every language, and what people type.
import { twoDigits } from '../../domain/calendar';
import { withLatinDigits } from '../../domain/money';
import type { SlotState } from '../../domain/statement';
import { CHORES, SHIFTS, STATUSES, WEEKDAYS, type Shift } from '../../domain/vocabulary';
import type { Words } from '../../i18n/words';
import { columnsOf, type ColumnMeaning } from '../table';

export type Heading = {
  field: ColumnMeaning['field'] | 'shift' | 'helper';
  /** Without one, a column is for the row's own shift, or else for the day. */
  shift?: Shift;
  /** Whether it is worded as in the app's own files. */
  isExported?: boolean;
};
export type Vocabulary = ReturnType<typeof vocabularyOf>;

const HEADINGS: Record<Heading['field'], string> = {
  date: 'date, dt, तारीख, दिनांक',
  weekday: 'weekday, day, day of week, दिन, दिवस',
  shift: 'shift, शिफ़्ट, पाली, पाळी, खेप',
  helper: 'name, helper, नाम, नाव, हेल्पर, मदतनीस',
  status: 'status, attendance, present, P/A, present/absent, हाजिरी, हजेरी, उपस्थिति, उपस्थिती, स्थिति',
  arrival: 'arrival, arrival time, time, in time, time in, समय, वेळ',
  members: 'members, member count, सदस्य, लोग, माणसे',
  notes: 'notes, note, remarks, remark, comments, comment, नोट, टिप्पणी, टीप, शेरा',
  work: 'work, work done, work completed, काम',
  food: 'food, food prepared, खाना, जेवण, केलेले जेवण',
};

// "Leave", "off", "छुट्टी", X, H and 0 are left out on purpose: each may or may not cut her pay.
const STATES: Record<SlotState, string> = {
  PRESENT: 'P, Y, yes, came, ✓, ✔, उपस्थित',
  ABSENT_UNPAID: 'A, N, no, ✗, ✘, unpaid, unpaid absence, unpaid leave, अनुपस्थित, गैरहजर, नागा',
  PAID_LEAVE: 'L, PL, approved paid leave',
  WEEKLY_OFF: 'W, WO, week off, साप्ताहिक सुट्टी, साप्ताहिक छुट्टी',
  HOUSEHOLD_CANCELLED: 'C, canceled, रद्द',
  NOT_MARKED: 'unmarked, N/A',
  DAY_OFF: '',
  NOT_EMPLOYED: '',
};

/** Longer than any word known here. Normalising a long run of accents takes quadratic time. */
const LONGEST_KEY = 100;

/** Case, spacing, punctuation, joiners and the dot under a Devanagari letter make no difference. */
export const keyOf = (text: string) =>
  text
    .slice(0, LONGEST_KEY)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s_./():"–—\u093C\u200B-\u200D\uFE0F-]/g, '');

/** A date, time or number with the digits 0–9 and ordinary spaces, or '' if it is far too long. */
export const plainDigits = (text: string) =>
  text.length > LONGEST_KEY ? '' : withLatinDigits(text.normalize('NFKC'));

const listed = (names: string) => names.split(', ').filter(Boolean);

function lookupOf<Value>(entries: (readonly [Value, string[]])[]) {
  const values = new Map(
    entries.flatMap(([value, names]) => names.map((name) => [keyOf(name), value] as const)),
  );
  // A sheet repeats the same few words in every row.
  const seen = new Map<string, Value | undefined>();
  return (text: string) => {
    if (!seen.has(text)) seen.set(text, values.get(keyOf(text.trim())));
    return seen.get(text);
  };
}

export function vocabularyOf(languages: Words[]) {
  const inAll = (namesOf: (words: Words) => string | string[]) => languages.flatMap(namesOf);
  const shiftNames = (shift: Shift) => [shift, ...inAll(({ t }) => t(`shift.${shift}`))];
  const fields = Object.keys(HEADINGS) as Heading['field'][];
  const perShift = SHIFTS.flatMap((shift) =>
    (['status', 'arrival', 'members', 'notes', 'work', 'food'] as const).map((field) => {
      const names = [...listed(HEADINGS[field]), ...(field === 'status' ? ['', 'shift'] : [])];
      const pairs = shiftNames(shift).flatMap((own) =>
        names.flatMap((name) => [own + name, name + own]),
      );
      return [{ field, shift }, pairs] as const;
    }),
  );
  const heading = lookupOf<Heading>([
    ...fields.map((field): [Heading, string[]] => [{ field }, listed(HEADINGS[field])]),
    ...perShift.map(([meaning, names]): [Heading, string[]] => [meaning, names]),
    ...languages
      .flatMap((words) => columnsOf(words, { withDetails: true }))
      .map(({ meta, header }): [Heading, string[]] => [{ ...meta, isExported: true }, [header]]),
  ]);
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = `2000-${twoDigits(index + 1)}`;
    const names = inAll((words) => [words.monthName(month), words.monthShort(month)]);
    return [index + 1, index === 8 ? [...names, 'Sept'] : names] as [number, string[]];
  });
  return {
    /** A hint in brackets, as in "Date (dd/mm/yyyy)", is passed over. */
    heading: (text: string) => heading(text) ?? heading(text.split('(')[0] ?? ''),
    state: lookupOf<SlotState>(
      [...STATUSES, 'DAY_OFF' as const, 'NOT_EMPLOYED' as const].map((state) => [
        state,
        [state, ...listed(STATES[state]), ...inAll(({ t }) => t(`status.${state}`))],
      ]),
    ),
    shift: lookupOf<Shift>(SHIFTS.map((shift) => [shift, shiftNames(shift)])),
    chore: lookupOf<string>(CHORES.map((chore) => [chore, inAll(({ t }) => t(`chore.${chore}`))])),
    weekday: lookupOf<number>(
      WEEKDAYS.map((day) => [day, inAll((words) => [words.weekday(day), words.weekdayShort(day)])]),
    ),
    month: lookupOf<number>(months),
  };
}
