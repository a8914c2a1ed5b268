import { backupQuery } from '@test/backups';
import { COOK, stopOf, testLedger } from '@test/ledger';
import { sql } from 'drizzle-orm';
import { allocateAdvance } from './commands/advances';
import { deletePayment, savePayment } from './commands/payments';
import { finaliseMonth } from './commands/periods';
import { changeTerms, deleteVersion } from './commands/terms';

let app, helperId;
const month = '2026-06';
const raise = (effectiveFrom) => ({
  ...COOK,
  helperId,
  effectiveFrom,
  monthlyAmountPaise: 7000_00,
});
beforeEach(async () => {
  app = await testLedger('2026-06-30');
  helperId = await app.hire({ joinDate: '2019-01-01' });
});

test('replacing a version asks first, and the only one stays', async () => {
  expect(await stopOf(app.ledger.run(changeTerms, raise('2019-01-01')))).toMatchObject({
    code: 'replaceVersion',
  });
  const [{ id }] = (await app.read(backupQuery)).salaryTerms;
  expect(await stopOf(app.run(deleteVersion, { table: 'salaryTerms', id }))).toEqual({
    code: 'onlyVersion',
  });
});

test('an advance counts only as allocated, and then cannot be deleted', async () => {
  const id = await app.run(savePayment, {
    helperId,
    date: '2026-06-10',
    method: 'CASH',
    type: 'ADVANCE',
    month: null,
    amountPaise: 1000_00,
  });
  const allocate = () => app.run(allocateAdvance, { paymentId: id, month, amountPaise: 600_00 });
  await allocate();
  expect((await app.statement(helperId, month)).balance).toBe(5400_00);
  expect(await stopOf(allocate())).toEqual({ code: 'overAllocated', left: 400_00 });
  expect(await stopOf(app.run(deletePayment, { id }))).toEqual({
    code: 'advanceInUse',
    uses: [{ amount: 600_00, month }],
  });
});

test('dues start in the month she was added', async () => {
  expect((await app.account(helperId)).months).toMatchObject([{ month, balance: 6000_00 }]);
});

test('a month is finalised once it is over, and then refuses edits', async () => {
  expect(await stopOf(app.run(finaliseMonth, { helperId, month }))).toEqual({
    code: 'monthNotOver',
    month,
  });
  app.goTo('2026-07-01');
  await app.run(finaliseMonth, { helperId, month });
  expect(await stopOf(app.run(changeTerms, raise('2026-05-01')))).toEqual({
    code: 'monthFinalised',
    month,
  });
});

test('marks in the future or before joining are refused', async () => {
  expect((await stopOf(app.mark(helperId, 'PRESENT', '2026-07-01'))).code).toBe('futureDate');
  expect((await stopOf(app.mark(helperId, 'PRESENT', '2018-12-31'))).code).toBe('notEmployed');
});

test.each([
  ['CHECK', `update attendance set status = 'LATE'`],
  ['foreign key', `update attendance set helper_id = 'nobody'`],
  ['unique', `update attendance set shift = 'AM'`],
])('a broken %s constraint rolls the transaction back', async (_, statement) => {
  await app.mark(helperId, 'PRESENT', '2026-06-01');
  const before = await app.read(backupQuery);
  let renamed = false;
  const running = app.connection.transaction(async (db) => {
    await db.run(sql`update helpers set name = 'Other'`);
    renamed = true;
    await db.run(sql.raw(statement));
  });
  await expect(running).rejects.toBeDefined();
  expect(renamed).toBe(true);
  expect(await app.read(backupQuery)).toEqual(before);
});
