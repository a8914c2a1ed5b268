import { arbitrarySteps, play } from '@test/arbitrary-ledger';
import { COOK, testLedger } from '@test/ledger';
import { lendOn, settleOn } from '@test/paydays';
import fc from 'fast-check';
import { netOf } from '../../domain/account';
import { addMonths, lastDayOf, monthOf, monthsFrom } from '../../domain/calendar';
import { sumOf, totalPaise } from '../../domain/lists';
import { english } from '../../i18n/words';
import { repayAdvance } from '../../ledger/commands/advances';
import { saveExtra } from '../../ledger/commands/extras';
import { archiveHelper } from '../../ledger/commands/helpers';
import { finaliseMonth, reopenMonth } from '../../ledger/commands/periods';
import { settleFinally } from '../../ledger/commands/settle-finally';
import { changeTerms } from '../../ledger/commands/terms';
import { slipQuery } from '../../ledger/queries/slip';
import { slipOf } from './slip';

const pairs = (lines) => lines.map(({ label, paise }) => [label, paise]);
const sum = (lines) => sumOf(lines, ({ paise }) => paise);

/** Cook, on 30 June 2026. */
async function household(changes = {}) {
  const app = await testLedger();
  const id = await app.hire(changes);
  app.goTo('2026-06-30');
  const slip = async (month) => slipOf(english, await app.read(slipQuery(id, month)));
  return { app, id, slip };
}

test('it says received only once paid, and shows the cut, the instalment and the gift', async () => {
  const { app, id, slip } = await household();
  await app.mark(id, 'ABSENT_UNPAID', '2026-06-10');
  await app.mark(id, 'PAID_LEAVE', '2026-06-13');
  await app.mark(id, 'HOUSEHOLD_CANCELLED', '2026-06-04 PM');
  await lendOn(app, '2026-05-20', id, 4000_00, 1000_00);
  app.goTo('2026-06-30');
  expect(await slip('2026-06')).toMatchObject({
    headline: { label: 'To be paid', paise: 5769_23 },
    receipts: [],
    notices: ['The month isn’t over, so this may change.'],
  });

  await settleOn(app, '2026-07-03', id, '2026-06', { paying: 4800_00 });
  const paid = await slip('2026-06');
  expect(paid).toMatchObject({
    headline: { label: 'Received', paise: 4800_00 },
    rest: null,
    notices: [],
  });
  expect(pairs(paid.receipts)).toEqual([['3 July · Cash', 4800_00]]);
  expect(pairs(paid.lines)).toEqual([
    ['Salary', 6000_00],
    ['Absent: 10 June', -230_77],
    ['Paid leave: 13 June', 0],
    ['Cancelled: 4 June evening', 0],
    ['Not marked: 1–3, 5–6, 8–9, 11–12, 15–20, 22–27, 29–30 June; 4 June morning', 0],
    ['Bonus', 30_77],
    ['Cut for the advance', -1000_00],
  ]);
  expect(paid.lines[1].notes).toEqual(['₹6,000 × 2 ÷ 52 = ₹230.77']);
  expect(pairs([...paid.advance.lines, paid.advance.left])).toEqual([
    ['From before', 4000_00],
    ['Cut from this pay', -1000_00],
    ['Advance left', 3000_00],
  ]);
});

test('a shortfall and an excess each show on both months’ slips', async () => {
  const { app, id, slip } = await household();
  await settleOn(app, '2026-07-03', id, '2026-06', { paying: 5500_00 });
  expect((await slip('2026-06')).rest).toEqual({ label: 'Still to be paid', paise: 500_00 });

  await settleOn(
    app,
    '2026-08-02',
    id,
    '2026-07',
    { paying: 6700_00, excessAs: 'NEXT_MONTH' },
    'UPI',
  );
  const [june, july, august] = await Promise.all(['06', '07', '08'].map((n) => slip(`2026-${n}`)));
  expect(june.receipts).toMatchObject([
    { paise: 5500_00, notes: [] },
    { label: '2 August · UPI', paise: 500_00, notes: ['Paid with July’s pay'] },
  ]);
  expect(pairs(july.receipts)).toEqual([['2 August · UPI', 6700_00]]);
  expect(pairs(july.lines).slice(-2)).toEqual([
    ['Due from June', 500_00],
    ['Ahead, for August', 200_00],
  ]);
  expect(august.headline).toEqual({ label: 'To be paid', paise: 5800_00 });
  expect(pairs(august.lines).at(-1)).toEqual(['Paid with July’s pay', -200_00]);
});

test('it tells what is still due from earlier months, until that is paid', async () => {
  const { app, id, slip } = await household();
  await settleOn(app, '2026-07-03', id, '2026-06', { paying: 5500_00 });
  await settleOn(app, '2026-08-02', id, '2026-07', { includeEarlier: false });
  expect(await slip('2026-07')).toMatchObject({
    headline: { label: 'Received', paise: 6000_00 },
    notices: ['₹500.00 is still to be paid for earlier months.'],
  });
  expect((await slip('2026-06')).notices).toEqual([]);
  await settleOn(app, '2026-08-02', id, '2026-06');
  expect((await slip('2026-07')).notices).toEqual([]);
});

test('a part month with a raise gives its dates and sums', async () => {
  const { app, id, slip } = await household({ joinDate: '2026-06-08' });
  const raise = { ...COOK, helperId: id, effectiveFrom: '2026-06-16', monthlyAmountPaise: 7000_00 };
  await app.run(changeTerms, raise);
  expect((await slip('2026-06')).lines[0]).toEqual({
    label: 'Salary',
    paise: 5115_38,
    notes: [
      '8–15 June: ₹6,000 a month',
      '16–30 June: ₹7,000 a month',
      '₹6,000 × 14 ÷ 52 = ₹1,615.38',
      '₹7,000 × 26 ÷ 52 = ₹3,500.00',
    ],
  });
  expect((await slip('2026-05')).isBlank).toBe(true);
});

test('a month finalised again at another amount shows both, and what was paid extra', async () => {
  const { app, id, slip } = await household();
  await settleOn(app, '2026-07-03', id, '2026-06');
  await app.run(reopenMonth, { helperId: id, month: '2026-06' });
  await app.mark(id, 'ABSENT_UNPAID', '2026-06-10');
  await app.run(finaliseMonth, { helperId: id, month: '2026-06' });
  expect(await slip('2026-06')).toMatchObject({
    notices: ['The month’s pay was corrected from ₹6,000.00 to ₹5,769.23.'],
    headline: { paise: 6000_00 },
    total: { paise: 5769_23 },
    rest: { label: 'Paid extra', paise: 230_77 },
  });
});

test('her last slip shows a write-off, and an old slip keeps the advance as it then was', async () => {
  const { app, id, slip } = await household();
  const paymentId = await lendOn(app, '2026-06-05', id, 20000_00, 1000_00);
  await settleOn(app, '2026-07-03', id, '2026-06');
  await settleOn(app, '2026-08-03', id, '2026-07', { recover: 0 });
  await lendOn(app, '2026-08-04', id, 500_00);
  await app.run(repayAdvance, {
    paymentId,
    date: '2026-08-04',
    amountPaise: 2000_00,
    kind: 'REPAID',
  });
  app.goTo('2026-10-05');
  await app.run(archiveHelper, { helperId: id, lastDay: '2026-08-31' });
  const expectedNet = netOf(await app.account(id));
  await app.run(settleFinally, { helperId: id, method: 'CASH', debt: 'WRITTEN_OFF', expectedNet });

  expect((await slip('2026-07')).advance).toMatchObject({
    title: 'Advance, on 31 July 2026',
    left: { paise: 19000_00 },
  });
  const { headline, advance } = await slip('2026-08');
  expect(headline).toEqual({ label: 'Nothing to be paid', paise: 0 });
  expect(pairs([...advance.lines, advance.left])).toEqual([
    ['From before', 19000_00],
    ['Taken on 4 August', 500_00],
    ['Cut from this pay', -6000_00],
    ['Paid back on 4 August', -2000_00],
    ['Forgiven on 5 October', -11500_00],
    ['Advance left', 0],
  ]);
});

test('nothing that the household typed is on it', async () => {
  const { app, id, slip } = await household();
  await lendOn(app, '2026-06-30', id, 500_00);
  const extra = { date: '2026-06-20', kind: 'EXTRA_WORK', amountPaise: 250_00 };
  await app.run(saveExtra, { ...extra, helperId: id, description: 'private' });
  await app.mark(id, 'ABSENT_UNPAID', '2026-06-10');
  await app.connection.transaction((db) => db.run(`update attendance set notes = 'private'`));
  const source = await app.read(slipQuery(id, '2026-06'));
  expect(JSON.stringify(source)).toMatch(
    /"notes":"private".*"description":"private".*"note":"private"/,
  );
  expect(JSON.stringify(await slip('2026-06'))).not.toContain('private');
});

/** What was left of her advances at a month's end, from the stored rows alone. */
function leftAfter(month, { payments, allocations, repayments }, helperId) {
  const cuts = allocations.filter(({ periodMonth }) => periodMonth <= month);
  const uses = [...cuts, ...repayments.filter(({ date }) => date <= lastDayOf(month))];
  const lent = payments.filter(
    ({ id, type, date, helperId: owner }) =>
      type === 'ADVANCE' &&
      owner === helperId &&
      (date <= lastDayOf(month) || cuts.some(({ paymentId }) => paymentId === id)),
  );
  return (
    totalPaise(lent) - totalPaise(uses.filter((use) => lent.some(({ id }) => id === use.paymentId)))
  );
}

function expectItAddsUp(slip, { statement, today }, rows) {
  const { balance, payments, paidForOtherMonths, figures, month, helper } = statement;
  const received = sum(slip.receipts);
  expect(sum(slip.lines)).toBe(slip.total.paise);
  expect(slip.total.paise - received).toBe(balance);
  expect(slip.rest?.paise ?? (received > 0 ? 0 : slip.headline.paise)).toBe(Math.abs(balance));
  expect(slip.headline.label === 'Received').toBe(received > 0);
  expect(received).toBeLessThanOrEqual(totalPaise([...payments, ...paidForOtherMonths]));

  const counted = (state) => slip.calendar.legend.find((one) => one.state === state)?.count ?? 0;
  const NOT_MARKED = figures.counts.NOT_MARKED - statement.upcomingShifts;
  for (const [status, count] of Object.entries({ ...figures.counts, NOT_MARKED })) {
    if (status !== 'PRESENT') expect(counted(status)).toBe(count);
  }

  const left = slip.advance?.left.paise ?? 0;
  if (slip.advance?.lines.length) expect(sum(slip.advance.lines)).toBe(left);
  const isLatest =
    month >= addMonths(monthOf(today), -1) || monthOf(helper.endDate ?? '9999') <= month;
  expect(left).toBe(isLatest ? statement.advanceLeft : leftAfter(month, rows, helper.id));
}

test('whatever has happened, every slip adds up and agrees with its statement', async () => {
  const labels = new Set();
  async function check(steps) {
    const { app, rows, today } = await play(steps);
    for (const { id } of rows.helpers) {
      for (const month of monthsFrom('2026-04', addMonths(monthOf(today), 1))) {
        const source = await app.read(slipQuery(id, month));
        const slip = slipOf(english, source);
        expectItAddsUp(slip, source, rows);
        const { headline, rest, lines, advance, notices } = slip;
        const all = [headline, rest ?? headline, ...lines, ...(advance?.lines ?? [])];
        for (const text of [...all.map(({ label }) => label), ...notices]) labels.add(text);
      }
    }
    await app.ledger.close();
  }
  const numRuns = Number(process.env.RUNS ?? 24);
  await fc.assert(fc.asyncProperty(arbitrarySteps(), check), { numRuns, endOnFailure: true });

  // The lives that were played must have reached each kind of line.
  const seen = [...labels].join('\n');
  for (const kind of 'Still to|Paid extra|Nothing to|Due from|Ahead|Paid with|Bonus|Cut for|Paid back|Forgiven|other months'.split(
    '|',
  )) {
    expect(seen).toContain(kind);
  }
});
