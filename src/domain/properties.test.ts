import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { DateTime, FixedOffsetZone } from 'luxon';
import { blankBook } from './book';
import { addDays, addMonths, daysOf, lengthOf, localInstantOf, weekdayOf } from './calendar';
import { totalPaise } from './lists';
import { withMarkings } from './marking';
import { parseAmount, rupees } from './money';
import { slotsOf, statementOf } from './statement';
import { DAY_BASES, SHIFTS, STATUSES, WEEKDAYS } from './vocabulary';

const int = (min, max) => fc.integer({ min, max });
const amount = int(1, 1e9);
const cases = int(0, 59).chain((offset) => {
  const month = addMonths('2024-01', offset);
  const day = fc.constantFrom(...daysOf(month));
  const versions = (fields) =>
    fc.uniqueArray(fc.record({ effectiveFrom: day, ...fields }), {
      minLength: 1,
      maxLength: 3,
      selector: (one) => one.effectiveFrom,
    });
  return fc
    .record({
      dates: fc.tuple(fc.option(day), fc.option(day)),
      gaps: fc.array(fc.tuple(day, int(0, 9)), { maxLength: 1 }),
      salaryTerms: versions({
        monthlyAmountPaise: amount,
        dayBasis: fc.constantFrom(...DAY_BASES),
      }),
      schedules: versions({
        weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
        shifts: int(1, 3),
      }),
      marks: fc.array(
        fc.record({
          date: day,
          shift: fc.constantFrom(...SHIFTS),
          status: fc.constantFrom(...STATUSES),
        }),
        { maxLength: 60, size: 'max' },
      ),
    })
    .map(({ dates: [join, end], gaps, salaryTerms, schedules, marks }) => {
      const joinDate = join ?? '2020-01-01';
      const helper = {
        id: 'cook',
        joinDate,
        endDate: end && end >= joinDate ? end : null,
        gaps: gaps.map(([from, days]) => ({ from, to: addDays(from, days) })),
      };
      const book = blankBook({
        helper,
        salaryTerms,
        schedules: schedules.map(({ shifts, ...rest }) => ({
          ...rest,
          morning: shifts !== 2,
          evening: shifts !== 1,
        })),
      });
      return { month, book: withMarkings(book, marks) };
    });
});
const TODAY = '2030-01-01';
const forAnyMonth = (check) => () =>
  fc.assert(
    fc.property(cases, ({ book, month }) => {
      const statement = statementOf(book, month, TODAY);
      check(
        statement,
        book,
        (changes) => statementOf({ ...book, ...changes }, month, TODAY).figures,
      );
    }),
  );

test(
  'a whole month on one salary pays that salary',
  forAnyMonth((_, book, figuresWith) => {
    const [{ monthlyAmountPaise }] = book.salaryTerms;
    const { base } = figuresWith({
      helper: { ...book.helper, joinDate: '2020-01-01', endDate: null, gaps: [] },
      salaryTerms: book.salaryTerms.map((term) => ({ ...term, monthlyAmountPaise })),
    });
    expect(base).toBe(monthlyAmountPaise);
  }),
);

test(
  'the deduction stays within the base, and the lines add up',
  forAnyMonth(({ figures }) => {
    expect(figures.deduction).toBeGreaterThanOrEqual(0);
    expect(figures.deduction).toBeLessThanOrEqual(figures.base);
    expect(totalPaise(figures.baseLines) + figures.baseAdjustment).toBe(figures.base);
    expect(totalPaise(figures.deductionLines) + figures.deductionAdjustment).toBe(
      figures.deduction,
    );
    expect(figures.payable).toBe(figures.base - figures.deduction);
  }),
);

test(
  'only unpaid absence on a scheduled shift lowers pay',
  forAnyMonth(({ days, figures }, _, figuresWith) => {
    const unpaid = slotsOf(days).filter((slot) => slot.scheduled && slot.state === 'ABSENT_UNPAID');
    expect(figuresWith({ attendance: unpaid.map(({ mark }) => mark) }).payable).toBe(
      figures.payable,
    );
    expect(figuresWith({ attendance: [] }).payable).toBe(figures.base);
  }),
);

test(
  'pay, which counts a run of days at a time, agrees with the calendar, which draws each day',
  forAnyMonth(({ days, figures }) => {
    const [due, off] = [true, false].map((scheduled) =>
      slotsOf(days).filter((slot) => slot.scheduled === scheduled),
    );
    expect(figures).toMatchObject({
      workingDays: days.filter(({ shifts }) => shifts.length > 0).length,
      scheduledShifts: due.length,
      offScheduleMarks: off.filter(({ state }) => STATUSES.includes(state)).length,
      counts: Object.fromEntries(
        STATUSES.map((status) => [status, due.filter(({ state }) => state === status).length]),
      ),
    });
  }),
);

test(
  'the order of records changes nothing',
  forAnyMonth(({ figures }, book, figuresWith) => {
    const reversed = ['attendance', 'salaryTerms', 'schedules'].map((key) => [
      key,
      [...book[key]].reverse(),
    ]);
    expect(figuresWith(Object.fromEntries(reversed))).toEqual(figures);
  }),
);

test.each([
  ['Asia/Kolkata', -330],
  ['America/Los_Angeles', 480],
])('pay is the same in %s', (TZ, offset) => {
  const samples = fc.sample(cases, 20);
  const script = `const { statementOf } = require('./src/domain/statement.ts');
    const samples = JSON.parse(require('fs').readFileSync(0, 'utf8'));
    console.log(JSON.stringify([new Date(2026, 0, 1).getTimezoneOffset(),
      samples.map(({ book, month }) => statementOf(book, month, '${TODAY}').figures)]));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
    env: { ...process.env, TZ },
    input: JSON.stringify(samples),
  });
  expect(JSON.parse(String(output))).toEqual([
    offset,
    samples.map(({ book, month }) => statementOf(book, month, TODAY).figures),
  ]);
});

test('a printed amount reads back', () =>
  fc.assert(
    fc.property(amount, (paise) => {
      expect(parseAmount(rupees(paise))).toEqual({ paise });
    }),
  ));

test.each([
  ['6,000', { paise: 6000_00 }],
  ['₹ 1,05,000.50', { paise: 105000_50 }],
  ['Rs. 500/-', { paise: 500_00 }],
  ['६०००', { paise: 6000_00 }],
  ['1.234', { problem: 'amountTooPrecise' }],
  ['0', { problem: 'amountNotPositive' }],
  ['1,00,00,000.01', { problem: 'amountTooLarge' }],
])('reads %s', (typed, result) => expect(parseAmount(typed)).toEqual(result));

test('calendar arithmetic agrees with luxon', () =>
  fc.assert(
    fc.property(int(0, 40_000), int(-500, 500), (days, months) => {
      const date = DateTime.utc(1990, 1, 1).plus({ days });
      const day = addDays('1990-01-01', days);
      const month = day.slice(0, 7);
      expect([day, weekdayOf(day), lengthOf(month), addMonths(month, months)]).toEqual([
        date.toISODate(),
        date.weekday,
        date.daysInMonth,
        date.plus({ months }).toFormat('yyyy-MM'),
      ]);
    }),
  ));

test('an instant is written with its zone’s offset, as luxon writes it', () =>
  fc.assert(
    fc.property(int(0, 4e9), int(-48, 56), (seconds, quarters) => {
      const zoned = DateTime.fromSeconds(seconds, {
        zone: FixedOffsetZone.instance(quarters * 15),
      });
      const asTheDeviceHasIt = {
        getFullYear: () => zoned.year,
        getMonth: () => zoned.month - 1,
        getDate: () => zoned.day,
        getHours: () => zoned.hour,
        getMinutes: () => zoned.minute,
        getSeconds: () => zoned.second,
        getTimezoneOffset: () => -zoned.offset,
      };
      expect(localInstantOf(asTheDeviceHasIt)).toBe(zoned.toFormat("yyyy-MM-dd'T'HH:mm:ssZZ"));
    }),
  ));
