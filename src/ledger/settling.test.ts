import { household } from '@test/household';
import { recordsOf } from '@test/invariants';
import { stopOf } from '@test/ledger';
import { handoversOf } from '../documents/handovers';
import { isSquare } from '../domain/account';
import { allocateAdvance } from './commands/advances';
import { saveExtra } from './commands/extras';
import { archiveHelper, rejoinHelper } from './commands/helpers';
import { carryOverpayment } from './commands/overpayment';
import { finaliseMonth } from './commands/periods';
import { settleMonth } from './commands/settle';

const month = '2026-06';
let cook;
const balances = async () => (await cook.account()).months.map(({ balance }) => balance);
const advancesLeft = async () => (await cook.account()).advances.map(({ left }) => left);
beforeEach(async () => {
  cook = await household({ paidLeaveDays: 1 });
});

describe('settling a month', () => {
  test('takes the least of each instalment, what is left and what is due, oldest first', async () => {
    await cook.lend(700_00, 1000_00);
    cook.goTo('2026-06-05');
    await cook.lend(400_00);
    await cook.lend(9000_00, 5500_00);
    cook.goTo('2026-07-02');
    await cook.lend(800_00, 800_00);
    expect(await cook.offeredOnHome()).toMatchObject({ month, due: 0, recovered: 6000_00 });
    await cook.settle(month);
    expect(await advancesLeft()).toEqual([400_00, 3700_00, 800_00]);
    expect(await cook.statement(month)).toMatchObject({ finalised: true, payments: [] });
  });

  test('takes a changed instalment, but never more than is left or due', async () => {
    await cook.lend(4000_00, 1000_00);
    expect(await stopOf(cook.settle(month, { recover: 4000_01 }))).toEqual({
      code: 'recoveryTooLarge',
      most: 4000_00,
    });
    expect(await cook.settle(month, { recover: 2500_00 })).toBe(3500_00);
  });

  test('before its end pays without locking, and takes the instalment only once', async () => {
    await cook.lend(4000_00, 1000_00);
    cook.goTo('2026-06-30');
    await cook.settle(month, { paying: 2000_00 });
    expect((await cook.statement(month)).finalised).toBe(false);
    cook.goTo('2026-07-01');
    expect(await cook.settle(month)).toBe(3000_00);
    expect(await advancesLeft()).toEqual([3000_00]);
  });

  test('a skipped instalment does not come back to swallow the shortfall', async () => {
    await cook.lend(4000_00, 1000_00);
    cook.goTo('2026-07-01');
    await cook.settle(month, { recover: 0, paying: 5500_00 });
    expect(await cook.offeredOnHome()).toMatchObject({ month, due: 500_00, recovered: 0 });
    expect((await cook.planFor(month)).due).toBe(500_00);
    cook.goTo('2026-08-01');
    expect(await cook.offeredOnHome()).toMatchObject({ month: '2026-07', due: 5500_00 });
    expect((await cook.planFor('2026-07', { includeEarlier: false })).due).toBe(5000_00);
  });

  test('months finalised but never paid are offered one by one, each with its instalment', async () => {
    await cook.lend(4000_00, 1000_00);
    cook.goTo('2026-08-01');
    await cook.act(finaliseMonth, { month });
    await cook.act(finaliseMonth, { month: '2026-07' });
    expect(await cook.offeredOnHome()).toMatchObject({ month, due: 5000_00, laterDue: 6000_00 });
  });

  test('a gift is dated inside the month and frozen with it, and one Undo takes all of it back', async () => {
    await cook.lend(4000_00, 1000_00);
    cook.goTo('2026-07-03');
    await cook.mark('ABSENT_UNPAID', '2026-06-10', '2026-06-11');
    const before = await recordsOf(cook.app);
    expect(await cook.settle(month, { useLeave: true, paying: 4800_00 })).toBe(4769_23);
    expect(await cook.statement(month)).toMatchObject({
      finalised: true,
      balance: 0,
      extras: [{ date: '2026-06-30', kind: 'BONUS', amountPaise: 30_77 }],
      figures: { payable: 5800_00, counts: { PAID_LEAVE: 2, ABSENT_UNPAID: 2 } },
    });
    await cook.undo();
    expect(await recordsOf(cook.app)).toEqual(before);
  });

  test('more than a round-up counts toward next month, unless a gift is chosen', async () => {
    cook.goTo('2026-07-03');
    await cook.settle(month, { paying: 6100_01 });
    expect(await balances()).toEqual([0, 5899_99]);
    await cook.undo();
    await cook.settle(month, { paying: 6100_01, excessAs: 'GIFT' });
    expect(await balances()).toEqual([0, 6000_00]);
  });

  test('once it is locked, neither a gift nor unused leave can change it', async () => {
    cook.goTo('2026-07-03');
    await cook.mark('ABSENT_UNPAID', '2026-06-10');
    await cook.act(finaliseMonth, { month });
    await cook.settle(month, { useLeave: true, paying: 5800_00, excessAs: 'GIFT' });
    expect((await cook.statement(month)).figures.payable).toBe(5769_23);
    expect(await balances()).toEqual([0, 5969_23]);
  });

  test('records nothing if the ledger has moved on, or the month has not begun', async () => {
    const stale = { month, choices: {}, method: 'CASH', expectedDue: 5000_00 };
    expect(await stopOf(cook.act(settleMonth, stale))).toEqual({ code: 'changedSince' });
    expect((await stopOf(cook.settle('2026-07'))).code).toBe('monthNotStarted');
  });
});

describe('an overpayment', () => {
  test.each([
    ['NEXT_MONTH', [0, 5500_00], []],
    ['ADVANCE', [0, 6000_00], [500_00]],
  ])('carried to %s keeps the date and method it was paid by', async (to, months, advances) => {
    await cook.pay(6500_00, month, { method: 'UPI' });
    cook.goTo('2026-07-03');
    await cook.act(carryOverpayment, { month, to });
    expect([await balances(), await advancesLeft()]).toEqual([months, advances]);
    expect((await recordsOf(cook.app)).payments).toMatchObject(
      [6000_00, 500_00].map((amountPaise) => ({ amountPaise, date: '2026-06-01', method: 'UPI' })),
    );
    expect((await stopOf(cook.act(carryOverpayment, { month, to }))).code).toBe('notOverpaid');
  });

  test.each([
    ['NEXT_MONTH', [0, 5000_00], [1000_00]],
    ['ADVANCE', [0, 6000_00], [2000_00]],
  ])('that was taken from an advance goes to %s too', async (to, months, advances) => {
    const paymentId = await cook.lend(8000_00);
    await cook.act(allocateAdvance, { paymentId, month, amountPaise: 7000_00 });
    cook.goTo('2026-07-03');
    await cook.act(carryOverpayment, { month, to });
    expect([await balances(), await advancesLeft()]).toEqual([months, advances]);
  });

  test('leaves a handed-over bonus with its payment, so that it is not paid again', async () => {
    await cook.pay(6500_00, month);
    cook.goTo('2026-06-20');
    const bonus = { date: '2026-06-20', kind: 'BONUS', amountPaise: 300_00, description: '' };
    await cook.act(saveExtra, { ...bonus, handedOverBy: 'CASH' });
    await cook.act(carryOverpayment, { month, to: 'ADVANCE' });
    const { payments, extras } = await cook.statement(month);
    expect(payments).toMatchObject([
      { amountPaise: 6000_00 },
      { amountPaise: 300_00, extraId: extras[0].id },
    ]);
  });

  test('carried to the next month is still one sum on her slip and her proof of payment', async () => {
    await cook.pay(6500_00, month);
    await cook.act(carryOverpayment, { month, to: 'NEXT_MONTH' });
    const { payments } = await recordsOf(cook.app);
    expect(handoversOf(payments)).toMatchObject([{ paise: 6500_00 }]);
  });

  test('is not carried into a month that she does not work', async () => {
    await cook.pay(6500_00, month);
    await cook.act(archiveHelper, { lastDay: '2026-06-30' });
    const carry = () => stopOf(cook.act(carryOverpayment, { month, to: 'NEXT_MONTH' }));
    expect(await carry()).toEqual({ code: 'noNextMonth' });
    await cook.act(rejoinHelper, { date: '2026-08-01' });
    expect(await carry()).toEqual({ code: 'noNextMonth' });
  });
});

describe('a final settlement', () => {
  // June's 6,000, and 6,000 × 20 ÷ 54 for 1 to 11 July.
  const EARNED = 8222_22;
  const leave = (today = '2026-07-12') => {
    cook.goTo(today);
    return cook.act(archiveHelper, { lastDay: '2026-07-11' });
  };

  test('pays what her advances do not cover, and locks her months', async () => {
    await cook.lend(7000_00, 500_00);
    await leave();
    expect(await cook.settleFinally()).toBe(EARNED - 7000_00);
    const account = await cook.account();
    expect(isSquare(account)).toBe(true);
    expect(account.months).toMatchObject([{ finalised: true }, { finalised: true }]);
    expect((await cook.statement('2026-07')).payments).toMatchObject([
      { amountPaise: 1222_22, method: 'UPI' },
    ]);
  });

  test.each([
    ['LATER', [1777_78], []],
    ['REPAID', [], [{ kind: 'REPAID', amountPaise: 1777_78 }]],
    ['WRITTEN_OFF', [], [{ kind: 'WRITTEN_OFF', amountPaise: 1777_78 }]],
  ])('in which she owes the rest: %s', async (debt, left, repayments) => {
    await cook.lend(10000_00);
    await leave();
    expect(await cook.settleFinally(debt)).toBe(-1777_78);
    expect(await advancesLeft()).toEqual(left);
    expect((await recordsOf(cook.app)).repayments).toMatchObject(repayments);
  });

  test('sets an overpaid month against a later one, and one Undo takes it back', async () => {
    await cook.pay(EARNED, month);
    await leave();
    const before = await recordsOf(cook.app);
    expect(await cook.settleFinally()).toBe(0);
    expect(isSquare(await cook.account())).toBe(true);
    await cook.undo();
    expect(await recordsOf(cook.app)).toEqual(before);
  });

  test('waits for her last day, on which her last month is paid but stays open', async () => {
    await leave('2026-07-10');
    expect(await stopOf(cook.settleFinally())).toEqual({ code: 'notLeftYet' });
    cook.goTo('2026-07-11');
    expect(await cook.settleFinally()).toBe(EARNED);
    expect((await cook.account()).months).toMatchObject([
      { finalised: true },
      { finalised: false },
    ]);
  });

  test('must be reopened for her to rejoin inside the month that it locked', async () => {
    await leave();
    await cook.settleFinally();
    const rejoin = (date) => cook.act(rejoinHelper, { date });
    expect(await stopOf(rejoin('2026-07-11'))).toEqual({ code: 'rejoinTooEarly' });
    expect(await stopOf(rejoin('2026-07-20'))).toEqual({
      code: 'monthFinalised',
      month: '2026-07',
    });
    await rejoin('2026-09-01');
    cook.goTo('2026-09-01');
    expect(await balances()).toEqual([0, 0, 0, 6000_00]);
    expect(await cook.backlog()).toEqual([]);
  });
});
