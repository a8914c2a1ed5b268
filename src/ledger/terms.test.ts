import { household } from '@test/household';
import { recordsOf } from '@test/invariants';
import { COOK, stopOf } from '@test/ledger';
import { finaliseMonth } from './commands/periods';
import { changeTerms, deleteVersion } from './commands/terms';
import { undo } from './commands/undo';

let cook;
const from = (effectiveFrom, changes) => ({
  ...COOK,
  helperId: cook.helperId,
  effectiveFrom,
  ...changes,
});
const change = (date, changes) => cook.act(changeTerms, from(date, changes));
const RAISE = { monthlyAmountPaise: 7000_00 };
/** What May to August pay, in rupees. */
const pay = async () => (await cook.account()).months.map(({ payable }) => payable / 100);
async function deleteTermOf(date) {
  const { salaryTerms } = await recordsOf(cook.app);
  const { id } = salaryTerms.find(({ effectiveFrom }) => effectiveFrom === date);
  await cook.act(deleteVersion, { table: 'salaryTerms', id });
}
beforeEach(async () => {
  cook = await household({ joinDate: '2026-05-01' }, '2026-05-01');
  cook.goTo('2026-08-10');
});

test('a back-dated raise outlasts a later change of leave, unasked, and Undo takes it back', async () => {
  await change('2026-07-01', { paidLeaveDays: 2 });
  const { steps } = await cook.app.ledger.run(changeTerms, from('2026-06-01', RAISE));
  expect(await pay()).toEqual([6000, 7000, 7000, 7000]);
  expect((await cook.statement('2026-07')).days[0].term.paidLeaveDays).toBe(2);
  await cook.app.run(undo, steps);
  expect(await pay()).toEqual([6000, 6000, 6000, 6000]);
});

test('it stops at a later version that set the salary itself', async () => {
  await change('2026-07-01', { paidLeaveDays: 2 });
  await change('2026-08-01', { paidLeaveDays: 2, monthlyAmountPaise: 8000_00 });
  await change('2026-06-01', RAISE);
  expect(await pay()).toEqual([6000, 7000, 7000, 8000]);
});

test('it is refused if it would reach a finalised month', async () => {
  await change('2026-07-01', { paidLeaveDays: 2 });
  await cook.act(finaliseMonth, { month: '2026-07' });
  expect(await stopOf(change('2026-06-01', RAISE))).toEqual({
    code: 'monthFinalised',
    month: '2026-07',
  });
});

test('leave that is granted outlasts a raise that was already planned', async () => {
  await change('2026-10-01', RAISE);
  await change('2026-09-01', { paidLeaveDays: 2 });
  expect((await cook.statement('2026-10')).days[0].term).toMatchObject({
    ...RAISE,
    paidLeaveDays: 2,
  });
});

test('a mistaken raise that is deleted does not live on in a later change of leave', async () => {
  await change('2026-06-01', RAISE);
  await change('2026-07-01', { ...RAISE, paidLeaveDays: 2 });
  await deleteTermOf('2026-06-01');
  expect(await pay()).toEqual([6000, 6000, 6000, 6000]);
});

test('a version that names only a salary keeps it, even one equal to the salary before', async () => {
  await change('2026-06-01', RAISE);
  await change('2026-08-01', {});
  await deleteTermOf('2026-06-01');
  await change('2026-07-01', RAISE);
  expect(await pay()).toEqual([6000, 6000, 7000, 6000]);
});

test('a salary from before the first version leaves that version alone', async () => {
  await change('2026-06-01', RAISE);
  await change('2026-07-01', { ...RAISE, paidLeaveDays: 2 });
  await deleteTermOf('2026-05-01');
  await change('2026-05-01', { monthlyAmountPaise: 5000_00 });
  expect(await pay()).toEqual([5000, 7000, 7000, 7000]);
});
