import { household } from '@test/household';
import { recordsOf } from '@test/invariants';
import { COOK, stopOf } from '@test/ledger';
import { allocateAdvance, deleteAdvanceUse, repayAdvance } from './commands/advances';
import { deleteExtra, saveExtra } from './commands/extras';
import { addHelper, editProfile } from './commands/helpers';
import { deletePayment, savePayment } from './commands/payments';
import { finaliseMonth } from './commands/periods';

const month = '2026-06';
const date = '2026-06-10';
const BONUS = { date, kind: 'BONUS', amountPaise: 500_00, description: 'Festival' };
let cook;
const balance = async (which = month) => (await cook.statement(which)).balance;
const asks = (command, input) =>
  stopOf(cook.app.ledger.run(command, { helperId: cook.helperId, ...input }));
async function addBonus(more) {
  await cook.act(saveExtra, { ...BONUS, ...more });
  return (await cook.statement(month)).extras[0].id;
}
beforeEach(async () => {
  cook = await household();
  cook.goTo(date);
});

test('a payment can be resized, moved to another month and deleted, each with Undo', async () => {
  const id = await cook.pay(1000_00, month);
  const saved = await recordsOf(cook.app);
  await cook.pay(1500_00, '2026-07', { id });
  expect([await balance(), await balance('2026-07')]).toEqual([6000_00, 4500_00]);
  await cook.undo();
  await cook.act(deletePayment, { id });
  expect(await balance()).toBe(6000_00);
  await cook.undo();
  expect(await recordsOf(cook.app)).toEqual(saved);
});

test('a likely slip of the finger is asked about, and not saved meanwhile', async () => {
  await cook.pay(1000_00, month);
  const payment = { date, month, method: 'CASH', type: 'SALARY' };
  expect((await asks(savePayment, { ...payment, amountPaise: 1000_00 })).code).toBe(
    'sameAmountTwice',
  );
  expect((await asks(savePayment, { ...payment, amountPaise: 12000_01 })).code).toBe(
    'overTwiceSalary',
  );
  expect(await asks(savePayment, { ...payment, month: '2025-06', amountPaise: 900_00 })).toEqual({
    code: 'noPayThatMonth',
    month: '2025-06',
  });
  const advance = { ...payment, type: 'ADVANCE', amountPaise: 5200_00 };
  expect(await asks(savePayment, advance)).toEqual({ code: 'overpays', amount: 200_00, month });
  expect((await recordsOf(cook.app)).payments).toHaveLength(1);
});

test('a name that another helper has is asked about once', async () => {
  const profile = { name: 'cook', joinDate: '2026-06-01', endDate: null };
  expect(await asks(addHelper, { ...COOK, ...profile })).toEqual({ code: 'sameName' });
  const helperId = await cook.app.hire({ name: 'Cleaner' });
  expect(await asks(editProfile, { ...profile, helperId })).toEqual({ code: 'sameName' });
  await cook.app.run(editProfile, { ...profile, helperId });
  await cook.app.ledger.run(editProfile, { ...profile, helperId, endDate: '2026-06-09' });
});

test('repaying and writing off lower an advance but no month, and never below zero', async () => {
  const paymentId = await cook.lend(3000_00);
  const repay = (kind, amountPaise) =>
    cook.act(repayAdvance, { paymentId, date, kind, amountPaise });
  await repay('REPAID', 1000_00);
  expect(await stopOf(repay('WRITTEN_OFF', 2000_01))).toEqual({
    code: 'overAllocated',
    left: 2000_00,
  });
  await repay('WRITTEN_OFF', 2000_00);
  expect(await cook.statement(month)).toMatchObject({ advanceLeft: 0, balance: 6000_00 });
  const [{ id }] = (await recordsOf(cook.app)).repayments;
  await cook.act(deleteAdvanceUse, { table: 'repayments', id });
  expect((await cook.statement(month)).advanceLeft).toBe(1000_00);
});

test('an advance cannot be retyped or cut below what was used', async () => {
  const id = await cook.lend(3000_00);
  await cook.act(allocateAdvance, { paymentId: id, month, amountPaise: 1000_00 });
  await cook.act(repayAdvance, { paymentId: id, date, kind: 'REPAID', amountPaise: 500_00 });
  const inUse = {
    code: 'advanceInUse',
    uses: [
      { amount: 1000_00, month },
      { amount: 500_00, date },
    ],
  };
  expect(await stopOf(cook.lend(1499_99, null, { id }))).toEqual(inUse);
  expect(await stopOf(cook.pay(3000_00, month, { id }))).toEqual(inUse);
  await cook.lend(1500_00, null, { id });
  expect((await cook.account()).advances).toEqual([]);
});

test('an extra that was already handed over is never due, however it is edited', async () => {
  const id = await addBonus({ handedOverBy: 'UPI' });
  expect(await cook.statement(month)).toMatchObject({
    balance: 6000_00,
    figures: { payable: 6500_00 },
  });
  cook.goTo('2026-07-02');
  await cook.act(saveExtra, {
    ...BONUS,
    id,
    date: '2026-07-01',
    amountPaise: 700_00,
    handedOverBy: 'CASH',
  });
  expect((await cook.statement(month)).payments).toEqual([]);
  expect(await cook.statement('2026-07')).toMatchObject({
    balance: 6000_00,
    payments: [{ amountPaise: 700_00, date: '2026-07-01', method: 'CASH' }],
  });
  await cook.act(saveExtra, { ...BONUS, id, handedOverBy: null });
  expect([await balance(), await balance('2026-07')]).toEqual([6500_00, 6000_00]);
});

test('deleting a handed-over extra deletes its payment, and Undo brings back both', async () => {
  const id = await addBonus({ handedOverBy: 'CASH' });
  const saved = await recordsOf(cook.app);
  await cook.act(deleteExtra, { id });
  expect(await recordsOf(cook.app)).toMatchObject({ extras: [], payments: [] });
  await cook.undo();
  expect(await recordsOf(cook.app)).toEqual(saved);
});

test('a payment that was changed by itself outlives its extra', async () => {
  const id = await addBonus({ handedOverBy: 'CASH' });
  const [payment] = (await cook.statement(month)).payments;
  await cook.pay(2500_00, month, { id: payment.id });
  await cook.act(deleteExtra, { id });
  expect(await balance()).toBe(3500_00);
});

test('a finalised month takes payments, but no extra moves into or out of it', async () => {
  const id = await addBonus();
  cook.goTo('2026-07-02');
  await cook.act(finaliseMonth, { month });
  const locked = { code: 'monthFinalised', month };
  expect(await stopOf(cook.act(saveExtra, BONUS))).toEqual(locked);
  expect(await stopOf(cook.act(saveExtra, { ...BONUS, id, date: '2026-07-01' }))).toEqual(locked);
  expect(await stopOf(cook.act(deleteExtra, { id }))).toEqual(locked);
  await cook.pay(6500_00, month);
  expect(await balance()).toBe(0);
});
