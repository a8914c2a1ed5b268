import { household } from '@test/household';
import { COOK } from '@test/ledger';
import { totalLeft } from '../domain/advances';
import { repayAdvance } from './commands/advances';
import { saveExtra } from './commands/extras';
import { archiveHelper, rejoinHelper } from './commands/helpers';
import { changeTerms } from './commands/terms';

// Each month's pay was worked out apart from the app, with Python's exact fractions.
test('a year with a loan, a trip home, a raise, a new day off, leaving and coming back', async () => {
  const terms = { ...COOK, joinDate: '2026-04-01', monthlyAmountPaise: 15000_00, paidLeaveDays: 2 };
  const nanny = await household(terms, '2026-04-01');
  const advanceLeft = async () => totalLeft((await nanny.account()).advances);
  const settleOn = (day, month, choices) => {
    nanny.goTo(day);
    return nanny.settle(month, choices);
  };

  nanny.goTo('2026-04-10');
  const loan = await nanny.lend(20000_00, 2000_00);
  expect(await settleOn('2026-05-02', '2026-04')).toBe(13000_00);

  // Twelve days away, 25 May to 5 June, hold 11 working days. Each month's first two are paid leave.
  nanny.goTo('2026-05-24');
  expect(await nanny.away('2026-05-25', '2026-06-05')).toBe(22);
  nanny.goTo('2026-06-06');
  expect((await nanny.statement('2026-05')).figures.deduction).toBe(0);
  expect(await nanny.confirmPlans()).toBe(22);
  // 15,000 − 15,000 × 8 ÷ 52 − 2,000, rounded up as a gift.
  expect(await nanny.settle('2026-05', { paying: 10700_00, excessAs: 'GIFT' })).toBe(10692_31);
  // 15,000 − 15,000 × 6 ÷ 52 − 2,000, rounded up toward July.
  const ahead = { paying: 11300_00, excessAs: 'NEXT_MONTH' };
  expect(await settleOn('2026-07-01', '2026-06', ahead)).toBe(11269_23);
  // 15,000 − 30.77 − 2,000, and paid 969.23 short.
  expect(await settleOn('2026-08-01', '2026-07', { paying: 12000_00 })).toBe(12969_23);
  expect(await advanceLeft()).toBe(12000_00);

  // 26 shifts at each salary make 15,750. Less 2,000, with July's shortfall.
  const raised = { ...terms, monthlyAmountPaise: 16500_00 };
  await nanny.act(changeTerms, { ...raised, effectiveFrom: '2026-08-16' });
  expect(await settleOn('2026-09-01', '2026-08')).toBe(14719_23);

  expect(await settleOn('2026-10-01', '2026-09', { recover: 0 })).toBe(16500_00);
  const cash = { paymentId: loan, date: '2026-10-01', amountPaise: 1000_00, kind: 'REPAID' };
  await nanny.act(repayAdvance, cash);
  expect(await advanceLeft()).toBe(9000_00);

  // Her day off moves to Thursday. October's shares come to 115 ÷ 117, and it still pays in full.
  const weekdays = [1, 2, 3, 5, 6, 7];
  await nanny.act(changeTerms, { ...raised, weekdays, effectiveFrom: '2026-10-15' });
  expect(await settleOn('2026-11-01', '2026-10')).toBe(14500_00);

  nanny.goTo('2026-11-08');
  const bonus = { date: '2026-11-08', kind: 'BONUS', amountPaise: 5000_00, description: 'Diwali' };
  await nanny.act(saveExtra, { ...bonus, handedOverBy: 'CASH' });
  expect(await settleOn('2026-12-01', '2026-11')).toBe(14500_00);

  // She leaves on the 11th: 16,500 × 18 ÷ 52 against the loan's last 5,000 and a new 3,000.
  await nanny.lend(3000_00, 1000_00);
  nanny.goTo('2026-12-12');
  await nanny.act(archiveHelper, { lastDay: '2026-12-11' });
  expect(await nanny.settleFinally('LATER')).toBe(-2288_46);

  // Back three months later: 16,500 × 36 ÷ 54, and the instalments go on.
  nanny.goTo('2027-03-11');
  await nanny.act(rejoinHelper, { date: '2027-03-11' });
  expect(await nanny.offeredOnHome()).toBeNull();
  expect(await settleOn('2027-04-01', '2027-03')).toBe(10000_00);

  const year = (await nanny.account()).months.slice(0, 12);
  expect(year.map(({ payable }) => payable)).toEqual([
    15000_00, 12700_00, 13269_23, 15000_00, 15750_00, 16500_00, 16500_00, 21500_00, 5711_54, 0, 0,
    11000_00,
  ]);
  expect(year.filter(({ balance }) => balance !== 0)).toEqual([]);
  expect(year.filter(({ finalised }) => !finalised).map(({ month }) => month)).toEqual([
    '2027-01',
    '2027-02',
  ]);
  expect(await advanceLeft()).toBe(1288_46);
});
