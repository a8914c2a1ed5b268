import { household } from '@test/household';
import { recordsOf } from '@test/invariants';
import { stopOf } from '@test/ledger';
import { leaveDaysLeft } from '../domain/leave';
import { previewRange } from '../domain/range';
import { dayIn } from '../domain/statement';
import { swapDayOff } from './commands/mark-range';
import { markShifts } from './commands/mark-shifts';
import { booksQuery } from './queries/statements';

const month = '2026-06';
let cook;
const figures = async () => (await cook.statement(month)).figures;
beforeEach(async () => {
  cook = await household({ paidLeaveDays: 2 });
  cook.goTo('2026-06-10');
});

test('one shift of two is half a day of leave, and none rolls over', async () => {
  const leftIn = async (which) => {
    const { days } = await cook.statement(which);
    return leaveDaysLeft(days, days[0]);
  };
  await cook.mark('PAID_LEAVE', '2026-06-02 AM');
  expect([await leftIn(month), await leftIn('2026-07')]).toEqual([1.5, 2]);
  await cook.away('2026-06-08', '2026-06-10');
  expect((await figures()).counts).toMatchObject({ PAID_LEAVE: 4, ABSENT_UNPAID: 3 });
  expect(await leftIn(month)).toBe(0);
});

test('the only shift of a day is a whole day of leave', async () => {
  cook = await household({ paidLeaveDays: 2, evening: false });
  cook.goTo('2026-06-10');
  await cook.away('2026-06-08', '2026-06-10');
  expect(await figures()).toMatchObject({ counts: { PAID_LEAVE: 2 }, deduction: 230_77 });
});

test('a range costs what it showed: the past at once, and the plans once confirmed', async () => {
  const range = { from: '2026-06-08', to: '2026-06-15', status: 'AWAY' };
  const [book] = await cook.app.read(booksQuery({ from: month, to: month }));
  expect(previewRange(book, range, '2026-06-10')).toMatchObject({
    planned: 8,
    effectNow: -230_77,
    effectOnceConfirmed: -923_08,
  });
  await cook.away(range.from, range.to);
  cook.goTo('2026-06-16');
  expect((await figures()).deduction).toBe(230_77);
  await cook.mark('PRESENT', '2026-06-15 PM');
  expect(await cook.confirmPlans()).toBe(7);
  expect((await figures()).deduction).toBe(1038_46);
  expect((await recordsOf(cook.app)).plans).toEqual([]);
});

test('one Undo takes back a range, with the marks that it replaced', async () => {
  await cook.mark('PRESENT', '2026-06-09');
  const before = await recordsOf(cook.app);
  await cook.away('2026-06-08', '2026-07-04');
  await cook.undo();
  expect(await recordsOf(cook.app)).toEqual(before);
});

test('Present in bulk never overwrites a mark', async () => {
  await cook.mark('ABSENT_UNPAID', '2026-06-02');
  expect(await cook.away('2026-06-01', '2026-06-30', 'PRESENT')).toBe(16);
  const marking = { helperId: cook.helperId, date: '2026-06-02', shift: 'AM', status: 'PRESENT' };
  expect(await cook.act(markShifts, { markings: [marking], onlyUnmarked: true })).toBe(0);
  expect((await figures()).counts).toMatchObject({ PRESENT: 16, ABSENT_UNPAID: 2 });
});

test('a range of days off, or of more than a year, is refused', async () => {
  expect(await stopOf(cook.away('2026-06-07', '2026-06-07'))).toEqual({ code: 'nothingToMark' });
  expect(await stopOf(cook.away('2026-06-01', '2027-06-02'))).toEqual({ code: 'rangeTooLong' });
});

test('swapping a day off costs her nothing, even for a day already marked absent', async () => {
  await cook.mark('ABSENT_UNPAID', '2026-06-09');
  await cook.act(swapDayOff, { worksOn: '2026-06-07', restsOn: '2026-06-09' });
  expect(await figures()).toMatchObject({
    payable: 6000_00,
    offScheduleMarks: 2,
    counts: { WEEKLY_OFF: 2 },
  });
  const twoWorkingDays = { worksOn: '2026-06-08', restsOn: '2026-06-09' };
  expect(await stopOf(cook.act(swapDayOff, twoWorkingDays))).toEqual({ code: 'badSwap' });
});

test('both halves of a planned swap come up to be confirmed', async () => {
  await cook.act(swapDayOff, { worksOn: '2026-06-14', restsOn: '2026-06-12' });
  cook.goTo('2026-06-15');
  expect(await cook.confirmPlans()).toBe(4);
  expect(dayIn(await cook.statement(month), '2026-06-14').AM.state).toBe('PRESENT');
});
