import { household } from '@test/household';
import { english, loadWords } from '../i18n/words';
import { saveExtra } from '../ledger/commands/extras';
import { finaliseMonth, reopenMonth } from '../ledger/commands/periods';
import { saveShift } from '../ledger/commands/save-shift';
import { NO_DETAILS } from '../domain/marking';
import { csvOf } from './csv';
import { html, multiline } from './pdf/html';
import { statementPage } from './pdf/statement';

const today = '2026-07-03';
const textOf = (page) =>
  page
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

let cook;
const june = () => cook.statement('2026-06');
const printed = async (options = {}, words = english) =>
  textOf(statementPage(words, await june(), { today, ...options }));

beforeEach(async () => {
  cook = await household({ name: 'Cook <i>', joinDate: '2026-06-02' });
  cook.goTo(today);
  await cook.mark('ABSENT_UNPAID', '2026-06-10');
  await cook.act(saveShift, {
    ...NO_DETAILS,
    ...{ date: '2026-06-02', shift: 'PM', status: 'PRESENT', arrivalTime: '18:05', memberCount: 4 },
    ...{ workDone: ['dishes'], foodPrepared: '-2 rotis', notes: '=1+1 "उशीर"\n<b>' },
  });
});

test('the CSV has a byte order mark, quotes and a row a day, and no cell starts a formula', async () => {
  const rows = csvOf(english, await june(), { withDetails: true }).split('\r\n');
  expect(rows.slice(0, 3)).toEqual([
    '\uFEFF"Date","Weekday","AM status","AM arrival","PM status","PM arrival","Notes","AM members","PM members","Work done","Food prepared"',
    '"2026-06-01","Mon","Not employed","","Not employed","","","","","",""',
    '"2026-06-02","Tue","Not marked","","Present","18:05","PM: =1+1 ""उशीर""\n<b>","","4","PM: Dishes","PM: -2 rotis"',
  ]);
  expect(rows).toHaveLength(32);
  expect(csvOf(english, await june())).toContain(
    '"2026-06-07","Sun","Day off","","Day off","",""\r\n',
  );
});

test('html escapes text, and only text', () => {
  const parts = [html`<br />`, '<i>&', 0, false, null, multiline('a\r\n<b')];
  expect(html`<p title="${'"a"'}">${parts}</p>`.source).toBe(
    '<p title="&#34;a&#34;"><br />&#60;i&#62;&#38;0a<br />&#60;b</p>',
  );
});

test('the statement has the breakdown, extras, payments, advances and balance', async () => {
  await cook.act(saveExtra, {
    date: '2026-06-20',
    kind: 'BONUS',
    amountPaise: 250_00,
    description: '<img>',
  });
  await cook.lend(5000_00, null, { date: '2026-06-12' });
  await cook.pay(4000_00, '2026-06', { method: 'UPI' });
  const text = await printed();
  for (const part of [
    'Cook &#60;i&#62; Salary statement · June 2026 Draft',
    'Base salary ₹5,769.23',
    'Unpaid absence −₹230.77 10 June · ₹6,000 × 2 ÷ 52 = ₹230.77',
    '20 June 2026 Bonus · &#60;img&#62; ₹250.00',
    '3 July 2026 UPI ₹4,000.00',
    '12 June 2026 Cash ₹5,000.00 ₹0.00 ₹0.00 ₹5,000.00',
    'Still to pay ₹1,788.46 Advance left on 3 July 2026: ₹5,000.00',
    'signature',
  ]) {
    expect(text).toContain(part);
  }
});

test('shift notes are printed only when asked for', async () => {
  expect(await printed()).not.toContain('उशीर');
  expect(await printed({ withNotes: true })).toContain('=1+1 &#34;उशीर&#34; &#60;b&#62;');
});

test('a month finalised again at another figure is no draft, and shows both', async () => {
  await cook.act(finaliseMonth, { month: '2026-06' });
  await cook.act(reopenMonth, { month: '2026-06' });
  await cook.mark('PRESENT', '2026-06-10');
  await cook.act(finaliseMonth, { month: '2026-06' });
  const text = await printed();
  expect(text).toContain('Finalised earlier at ₹5,538.46. Payable is now ₹5,769.23.');
  expect(text).toContain('Finalised on 3 July 2026');
  expect(text).not.toContain('Draft');
  expect(await printed({}, await loadWords('mr'))).toContain('एकूण देणे ₹5,769.23');
});
