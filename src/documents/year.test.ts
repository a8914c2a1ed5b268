import { arbitrarySteps, play } from '@test/arbitrary-ledger';
import { stopOf, testLedger } from '@test/ledger';
import { lendOn, settleOn } from '@test/paydays';
import fc from 'fast-check';
import { sumOf, totalPaise } from '../domain/lists';
import { english } from '../i18n/words';
import { repayAdvance } from '../ledger/commands/advances';
import { yearQuery } from '../ledger/queries/year';
import { yearPdfOf } from './pdf/year-payments';

const textOf = (page) =>
  page
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

test('months before she was added show their attendance and raise no pay', async () => {
  const app = await testLedger('2026-06-10');
  const id = await app.hire({ joinDate: '2019-01-01' });
  await app.mark(id, 'ABSENT_UNPAID', '2026-03-02');
  const { months, total } = await app.read(yearQuery(2026, id));
  expect(months).toMatchObject([
    { month: '2026-03', counted: false, payable: 0, due: 0, counts: { ABSENT_UNPAID: 2 } },
    { month: '2026-06', counted: true, over: false, payable: 6000_00 },
  ]);
  expect(total.due).toBe(6000_00);
  expect((await app.read(yearQuery(2025))).months).toEqual([]);
  expect(await stopOf(app.read(yearQuery(2026, 'nobody')))).toEqual({ code: 'notFound' });
});

test('paying one helper too much does not hide what another is owed', async () => {
  const app = await testLedger();
  const cook = await app.hire({ endDate: '2026-06-30' });
  await app.hire({ name: 'Cleaner', monthlyAmountPaise: 3000_00, endDate: '2026-06-30' });
  await settleOn(app, '2026-07-03', cook, '2026-06');
  await settleOn(app, '2026-07-04', cook, '2026-06', { paying: 500_00 });
  expect((await app.read(yearQuery(2026))).months).toMatchObject([
    { month: '2026-06', payable: 9000_00, paid: 6500_00, due: 3000_00, overpaid: 500_00 },
  ]);
});

test('a finalised month is read from its snapshot, not its marks', async () => {
  const app = await testLedger();
  const id = await app.hire();
  app.goTo('2026-06-30');
  await app.mark(id, 'ABSENT_UNPAID', '2026-06-10');
  await settleOn(app, '2026-07-03', id, '2026-06');
  await app.connection.transaction((db) => db.run('delete from attendance'));
  const [june] = (await app.read(yearQuery(2026, id))).months;
  expect(june).toMatchObject({ payable: 5769_23, counts: { ABSENT_UNPAID: 2 } });
});

test('the PDF lists each sum as it was handed over, in the year of its date', async () => {
  const app = await testLedger('2026-11-01');
  const id = await app.hire({ name: '<b>ताई</b> & co', joinDate: '2026-11-01' });
  await settleOn(app, '2026-12-02', id, '2026-11', { paying: 5500_00 });
  await settleOn(app, '2027-01-03', id, '2026-12', {}, 'UPI');
  const paymentId = await lendOn(app, '2027-01-09', id, 2000_00);
  await app.run(repayAdvance, {
    paymentId,
    date: '2027-01-09',
    amountPaise: 300_00,
    kind: 'REPAID',
  });

  const page = yearPdfOf(english, await app.read(yearQuery(2027, id)));
  expect(page).not.toMatch(/<b>|private/);
  expect(textOf(page)).toContain(
    '3 January 2027 Salary for November 2026: ₹500.00 Salary for December 2026: ₹6,000.00 UPI ₹6,500.00 ' +
      '9 January 2027 Advance Cash ₹2,000.00 Total Salary ₹6,500.00 + Advance ₹2,000.00 ₹8,500.00 ' +
      'Advance paid back in cash on 9 January 2027: ₹300.00 I received the payments listed here, ₹8,500.00 in all.',
  );
  const before = await app.read(yearQuery(2026));
  expect(before.total).toMatchObject({ payable: 12000_00, paid: 12000_00, due: 0 });
  expect(textOf(yearPdfOf(english, before))).toContain('Total ₹5,500.00 ₹0.00 ₹5,500.00');
});

test('whatever has happened, the year agrees with the accounts and the statements', async () => {
  async function check(steps) {
    const { app, rows } = await play(steps);
    const household = await app.read(yearQuery(2026));
    const inYear = (text) => text.startsWith('2026');
    let owed = 0;
    for (const { id } of rows.helpers) {
      const { months, total } = await app.read(yearQuery(2026, id));
      const account = (await app.account(id)).months.filter(({ month }) => inYear(month));
      expect(total.payable).toBe(sumOf(account, ({ payable }) => payable));
      expect(total.due - total.overpaid).toBe(sumOf(account, ({ balance }) => balance));
      owed += total.due;
      for (const row of months) {
        const { figures, salaryPaid, advanceAllocated } = await app.statement(id, row.month);
        expect(row).toMatchObject({
          counted: account.some(({ month }) => month === row.month),
          counts: figures.counts,
          payable: row.counted ? figures.payable : 0,
          paid: salaryPaid,
          fromAdvance: advanceAllocated,
        });
      }
    }
    const { payable, paid, fromAdvance, due, overpaid } = household.total;
    expect(due).toBe(owed);
    expect(payable - paid - fromAdvance).toBe(due - overpaid);
    expect(totalPaise(household.payments)).toBe(
      totalPaise(rows.payments.filter(({ date }) => inYear(date))),
    );
    await app.ledger.close();
  }
  const numRuns = Number(process.env.RUNS ?? 10);
  await fc.assert(fc.asyncProperty(arbitrarySteps(), check), { numRuns, endOnFailure: true });
});
