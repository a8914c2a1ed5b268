import fc from 'fast-check';
import { arbitrarySteps, play } from '@test/arbitrary-ledger';
import { recordsOf } from '@test/invariants';
import { testLedger } from '@test/ledger';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';
import { csvOf } from '../documents/csv';
import { readAttendance } from '../documents/import/reader';
import { planImport, runsOf, spanOf } from '../documents/import/plan';
import { monthOf } from '../domain/calendar';
import { CHORES, LANGUAGES, SHIFTS, STATUSES } from '../domain/vocabulary';
import { causeOf } from '../i18n/problems';
import { loadWords } from '../i18n/words';
import { importAttendance } from './commands/import-attendance';
import { finaliseMonth } from './commands/periods';
import { saveShift } from './commands/save-shift';
import { undo } from './commands/undo';
import { booksQuery } from './queries/statements';

const TODAY = '2026-07-03';
let languages;
beforeAll(async () => (languages = await Promise.all(LANGUAGES.map(loadWords))));

/** Previews a file and imports it, as the screen does. */
async function importInto(app, helperId, text, today = TODAY) {
  const { entries, skips } = readAttendance(text, languages);
  const [book] = await app.read(booksQuery(spanOf(entries, today), helperId));
  const plan = planImport(book, entries, today, 'mr');
  const { result, steps } = await app.ledger.run(importAttendance, {
    helperId,
    entries,
    language: 'mr',
  });
  expect(result).toBe(plan.shifts.length);
  const skipped = runsOf([...skips, ...plan.skips]).map(
    (run) => `${run.row}–${run.lastRow} ${run.code}`,
  );
  return { count: result, unchanged: plan.unchanged, skipped, steps };
}

async function withHelper(terms = {}) {
  const app = await testLedger(TODAY);
  const helperId = await app.hire(terms);
  return { app, helperId, load: (...lines) => importInto(app, helperId, lines.join('\n')) };
}

const marksOf = async (app) =>
  (await recordsOf(app)).attendance
    .map(({ id, helperId, updatedAt, ...mark }) => mark)
    .sort((a, b) => (a.date + a.shift < b.date + b.shift ? -1 : 1));
const statusesOf = async (app) =>
  (await marksOf(app)).map(({ date, shift, status }) => `${date} ${shift} ${status}`);

test('importing an untouched export changes nothing, in any ledger and language', () =>
  fc.assert(
    fc.asyncProperty(
      arbitrarySteps(40),
      fc.nat(2),
      fc.boolean(),
      async (steps, language, withDetails) => {
        const { app, rows, today } = await play(steps);
        const months = new Set(
          rows.attendance.map(({ helperId, date }) => `${helperId} ${monthOf(date)}`),
        );
        for (const [helperId, month] of [...months].map((pair) => pair.split(' '))) {
          const text = csvOf(languages[language], await app.statement(helperId, month), {
            withDetails,
          });
          expect(await importInto(app, helperId, text, today)).toMatchObject({
            count: 0,
            skipped: [],
            steps: [],
          });
        }
        await app.ledger.close();
      },
    ),
    { numRuns: 8 },
  ));

const PIECES = [
  'AM:',
  'PM:',
  '\n',
  ' ',
  '"',
  ',',
  ';',
  '=1+1',
  '-',
  "'",
  'खाडा',
  '🙏',
  'late',
  '\t',
];
const arbitraryText = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 8 })
  .map((pieces) => pieces.join('').trim() || null);
const arbitraryShift = fc.record({
  date: fc.integer({ min: 10, max: 16 }).map((day) => `2026-06-${day}`),
  shift: fc.constantFrom(...SHIFTS),
  status: fc.constantFrom(...STATUSES),
  arrivalTime: fc.constantFrom(null, '00:00', '06:05', '12:00', '18:30'),
  memberCount: fc.option(fc.integer({ min: 1, max: 30 })),
  workDone: fc.shuffledSubarray([...CHORES]),
  foodPrepared: arbitraryText,
  notes: arbitraryText,
});

test('an export gives the same marks in an empty ledger', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(arbitraryShift, { minLength: 1 }),
      fc.nat(2),
      async (shifts, language) => {
        const [old, fresh] = [await withHelper(), await withHelper()];
        for (const shift of shifts) {
          const notesLang = shift.notes?.includes('खाडा') ? 'mr' : 'en';
          await old.app.run(saveShift, { helperId: old.helperId, ...shift, notesLang });
        }
        const june = await old.app.statement(old.helperId, '2026-06');
        const text = csvOf(languages[language], june, { withDetails: true });
        expect((await fresh.load(text)).skipped).toEqual([]);
        expect(await marksOf(fresh.app)).toEqual(await marksOf(old.app));
        expect((await old.load(text)).count).toBe(0);
        await Promise.all([old.app.ledger.close(), fresh.app.ledger.close()]);
      },
    ),
    { numRuns: 25 },
  ));

test('one status column marks her own shifts', async () => {
  const [evenings, both] = [await withHelper({ morning: false }), await withHelper()];
  for (const { load } of [evenings, both]) await load('Date,Status,Time', '25/06/2026,A,6:30');
  expect(await marksOf(evenings.app)).toMatchObject([
    { shift: 'PM', status: 'ABSENT_UNPAID', arrivalTime: '18:30' },
  ]);
  expect(await marksOf(both.app)).toMatchObject([
    { shift: 'AM', status: 'ABSENT_UNPAID', arrivalTime: '06:30' },
    { shift: 'PM', status: 'ABSENT_UNPAID', arrivalTime: null },
  ]);
});

test('blank, Not marked and Day off cells change nothing, and a new status keeps the notes', async () => {
  const { app, load } = await withHelper();
  await load('Date,AM,PM,Notes', '2026-06-24,P,P,उशीर', '2026-06-25,P,P,');
  const second = await load('Date,AM,PM,Notes', '2026-06-24,A,,', '2026-06-25,Not marked,Day off,');
  expect(second).toMatchObject({ count: 1, skipped: [] });
  expect(await marksOf(app)).toMatchObject([
    { status: 'ABSENT_UNPAID', notes: 'उशीर', notesLang: 'mr' },
    ...Array(3).fill({ status: 'PRESENT' }),
  ]);
});

test('notes that lost their letters, or are too long, never replace good ones', async () => {
  const { app, load } = await withHelper();
  await load('Date,AM,Notes', '2026-06-24,P,आज उशीर');
  for (const [notes, code] of [
    ['AM: ?? ????', 'garbled'],
    ['à¤†à¤œ', 'garbled'],
    ['x'.repeat(501), 'tooLong'],
  ]) {
    expect((await load('Date,AM,Notes', `2026-06-24,P,${notes}`)).skipped).toEqual([`2–2 ${code}`]);
  }
  expect(await marksOf(app)).toMatchObject([{ notes: 'आज उशीर' }]);
});

test('locks, employment dates, the future and contradictions are respected', async () => {
  const { app, helperId, load } = await withHelper({ evening: false });
  await app.run(finaliseMonth, { helperId, month: '2026-06' });
  const days = [
    '05-31,P',
    '06-29,A',
    '06-30,A',
    '07-01,P',
    '07-01,P',
    '07-02,P',
    '07-02,A',
    '07-04,P',
  ];
  const { skipped } = await load('Date,Status', ...days.map((day) => `2026-${day}`));
  expect(skipped).toEqual(['2–2 notEmployed', '3–4 finalised', '7–8 conflict', '9–9 future']);
  expect(await statusesOf(app)).toEqual(['2026-07-01 AM PRESENT']);
});

test('old attendance raises no debt', async () => {
  const { app, helperId, load } = await withHelper({ joinDate: '2019-01-01' });
  expect((await load('Date,Status', '15/01/2019,P')).count).toBe(2);
  expect((await app.account(helperId)).months.map(({ month }) => month)).toEqual(['2026-07']);
});

test('a failure at any statement leaves the old data whole, and Undo brings it back', async () => {
  const { app, helperId } = await withHelper();
  await app.mark(helperId, 'PRESENT', '2026-06-30');
  const before = await recordsOf(app);
  const { entries } = readAttendance('Date,Status\n30/06/2026,A\n1/07/2026,P', languages);
  const FULL = 'database or disk is full';
  let outcome;
  let failures = 0;
  for (; ; failures++) {
    let seen = 0;
    sqliteControl.beforeStatement = () => {
      if (seen++ === failures) throw new Error(FULL);
    };
    outcome = await app.ledger
      .run(importAttendance, { helperId, entries, language: 'en' })
      .catch(causeOf);
    sqliteControl.beforeStatement = () => {};
    if (outcome !== FULL) break;
    expect(await recordsOf(app)).toEqual(before);
  }
  expect(failures).toBeGreaterThanOrEqual(7);
  expect(outcome.result).toBe(4);
  await app.run(undo, outcome.steps);
  expect(await recordsOf(app)).toEqual(before);
});
