import { COOK, testLedger } from '@test/ledger';
import { planReminders, reminderId } from '@/domain/reminders';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { archiveHelper, rejoinHelper } from '@/ledger/commands/helpers';
import { markRange } from '@/ledger/commands/mark-range';
import { finaliseMonth } from '@/ledger/commands/periods';
import { answerReminder } from '@/ledger/commands/reminders';
import { saveShift } from '@/ledger/commands/save-shift';
import { rostersQuery } from '@/ledger/queries/rosters';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';
import { NO_DETAILS } from '@/domain/marking';

const MONDAY = '2026-06-22';

async function household(changes = {}) {
  const home = await testLedger();
  const helperId = await home.hire(changes);
  home.goTo(MONDAY);
  const plan = async (settings, today = MONDAY) =>
    planReminders(
      await home.read(rostersQuery(today), today),
      { ...DEFAULT_SETTINGS.reminders, ...settings },
      today,
    );
  const mornings = async () => (await plan({ amEnabled: true })).map(({ date }) => date.slice(5));
  return { ...home, helperId, plan, mornings };
}

test('each scheduled shift of the next four weeks has a reminder, naming everyone due', async () => {
  const home = await household({ weekdays: [1], evening: false });
  await home.hire({ name: 'Nanny', weekdays: [1], joinDate: '2026-07-06', endDate: '2026-07-06' });
  const plan = await home.plan({ amEnabled: true, pmEnabled: true });
  expect(plan.map((one) => [reminderId(one), one.time, ...one.helpers.map((h) => h.name)])).toEqual(
    [
      ['2026-06-22-AM', '11:00', 'Cook'],
      ['2026-06-29-AM', '11:00', 'Cook'],
      ['2026-07-06-AM', '11:00', 'Cook', 'Nanny'],
      ['2026-07-13-AM', '11:00', 'Cook'],
      ['2026-07-06-PM', '20:30', 'Nanny'],
    ],
  );
  expect(await home.plan({})).toEqual([]);
});

test('a mark and planned leave are silent, but a note alone is no mark', async () => {
  const { run, mark, helperId, mornings } = await household({ weekdays: [1] });
  const details = { ...NO_DETAILS, notes: 'Coming late' };
  await run(saveShift, { helperId, date: MONDAY, shift: 'AM', status: 'NOT_MARKED', ...details });
  await run(markRange, { helperId, from: '2026-06-28', to: '2026-07-07', status: 'AWAY' });
  expect(await mornings()).toEqual(['06-22', '07-13']);
  await mark(helperId, 'HOUSEHOLD_CANCELLED', `${MONDAY} AM`);
  expect(await mornings()).toEqual(['07-13']);
});

test('an archived helper is silent, and so is the gap before she rejoins', async () => {
  const { run, helperId, plan, mornings } = await household({ weekdays: [1] });
  await run(archiveHelper, { helperId, lastDay: MONDAY });
  expect(await plan({ amEnabled: true, reviewEnabled: true })).toEqual([]);
  await run(rejoinHelper, { helperId, date: '2026-07-10' });
  expect(await mornings()).toEqual(['06-22', '07-13']);
});

test('a review is for a month that she worked in and that is not finalised', async () => {
  const home = await household({ joinDate: '2019-01-01', endDate: '2026-08-10' });
  const reviews = async (reviewDay, today) =>
    (await home.plan({ reviewEnabled: true, reviewDay }, today)).map(({ date }) => date);
  // She was added in June, so nothing is owed for May.
  expect(await reviews(5, '2026-06-01')).toEqual(['2026-07-05', '2026-08-05', '2026-09-05']);
  expect(await reviews(28, '2026-06-28')).toEqual(['2026-06-28', '2026-07-28', '2026-08-28']);
  home.goTo('2026-07-01');
  await home.run(finaliseMonth, { helperId: home.helperId, month: '2026-06' });
  expect(await reviews(5, '2026-07-01')).toEqual(['2026-08-05', '2026-09-05']);
});

test('an answer passes over helpers who are marked, finalised, gone or not named', async () => {
  const home = await household();
  const [marked, finalised, unnamed] = [
    await home.hire({ name: 'Cleaner' }),
    await home.hire({ name: 'Nanny', endDate: MONDAY }),
    await home.hire({ name: 'Driver' }),
  ];
  home.goTo('2026-06-23');
  await home.mark(marked, 'PRESENT', `${MONDAY} AM`);
  await home.run(finaliseMonth, { helperId: finalised, month: '2026-06' });
  const helperIds = [home.helperId, marked, finalised, 'deleted'];
  const answer = { helperIds, date: MONDAY, shift: 'AM', status: 'ABSENT_UNPAID' };
  expect(await home.run(answerReminder, answer)).toMatchObject([{ name: COOK.name }]);
  const states = [home.helperId, marked, finalised, unnamed].map(
    async (id) => (await home.statement(id, '2026-06')).days[21].AM.state,
  );
  expect(await Promise.all(states)).toEqual([
    'ABSENT_UNPAID',
    'PRESENT',
    'NOT_MARKED',
    'NOT_MARKED',
  ]);
});

test('planning reads attendance by helper and date, not by a scan', async () => {
  const home = await household();
  const steps = [];
  sqliteControl.beforeStatement = (source, params, database) =>
    steps.push(...database.prepare(`explain query plan ${source}`).all(...params));
  await home.read(rostersQuery(MONDAY));
  expect(steps.map(({ detail }) => detail).filter((text) => /attendance/.test(text))).toEqual([
    expect.stringMatching(/^SEARCH .*helper_id=\? AND date>\? AND date<\?/),
  ]);
});
