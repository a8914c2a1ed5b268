import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { testLedger } from '@test/ledger';
import { renderApp } from '@test/render-app';
import { phone } from '@test/stand-ins/packages/expo-notifications';
import { readBackup } from '@/documents/backup/reader';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { english } from '@/i18n/words';
import { restore } from '@/ledger/commands/restore';
import { changeSettings } from '@/ledger/commands/settings';
import * as opening from '@/ledger/open-ledger';
import { settingsQuery } from '@/ledger/queries/settings';
import { createReconciler } from './reconciler';

// Jest can't run the `import()` that fetches a catalogue.
jest.mock('@/i18n/words', () => {
  const words = jest.requireActual('@/i18n/words');
  async function loadWords(language) {
    const resources = {
      [language]: { translation: jest.requireActual(`@/i18n/${language}`)[language] },
    };
    const t = await jest
      .requireActual('i18next')
      .createInstance()
      .init({ lng: language, resources, initAsync: false });
    return { ...words.english, language, t };
  }
  return { ...words, loadWords };
});

const MONDAY = '2026-06-22';
const MONDAY_AM = `${MONDAY}-AM`;
const ALL_ON = { amEnabled: true, pmEnabled: true, reviewEnabled: true };

let appStateListeners;
beforeEach(() => {
  phone.reset();
  appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const becomes = (state) => act(async () => [...appStateListeners].forEach((tell) => tell(state)));
const toggle = (name) => screen.getByRole('switch', { name: new RegExp(name) });
const titleOf = (id) => phone.pending.get(id)?.content.title;
const until = (check) => waitFor(check, { timeout: 5000 });

function passTo(time) {
  jest.setSystemTime(new Date(time));
  phone.deliver();
}

async function hireWithReminders(home, reminders = ALL_ON) {
  phone.granted = true;
  await home.run(changeSettings, { reminders });
  return home.hire();
}

/** Plans on Monday at 9 and lets time pass, all before the app is opened. */
const afterClosedUntil = (time, then) => async (home) => {
  const helperId = await hireWithReminders(home);
  jest.useFakeTimers({ now: new Date(`${MONDAY}T09:00`) });
  await createReconciler(home.ledger)(english);
  passTo(time);
  await then(home, helperId);
  return helperId;
};

describe('in Settings', () => {
  async function openSettings(prepare = (home) => home.hire()) {
    const app = await renderApp({ at: `${MONDAY}T09:00`, url: '/settings', prepare });
    await screen.findByText('Morning attendance');
    return { ...app, saved: async () => (await app.read(settingsQuery)).reminders };
  }

  test('acceptance check 11: denying permission turns the toggle back off and shows the hint', async () => {
    const app = await openSettings();
    await becomes('active');
    expect(phone.questions).toBe(0);
    phone.userAllows = false;

    await fireEvent.press(toggle('Morning'));
    await fireEvent.press(await screen.findByText('Enable in system settings'));
    await until(() => expect(toggle('Morning')).not.toBeChecked());
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(await app.saved()).toMatchObject({ amEnabled: false, permissionGranted: false });
    expect(phone).toMatchObject({ questions: 1, calls: [] });

    phone.granted = true;
    await becomes('active');
    await until(() => expect(screen.queryByText('Enable in system settings')).toBeNull());
  });

  test('toggles ask once and schedule; a new time, day or language plans again; off cancels', async () => {
    await openSettings();
    await fireEvent.press(toggle('Morning'));
    await fireEvent.press(toggle('Monthly'));
    await until(() => expect(phone.pending.size).toBe(24 + 6));
    expect(phone.questions).toBe(1);
    expect(phone.calls[0]).toEqual({
      id: MONDAY_AM,
      title: 'Morning attendance not marked for Cook',
      trigger: { type: 'date', date: +new Date(`${MONDAY}T11:00`), channelId: 'reminders' },
    });

    await fireEvent.press(await screen.findByLabelText('Morning reminder at: 11:00 am'));
    await fireEvent.press(screen.getByLabelText('Hour 10'));
    await fireEvent.press(screen.getByText('Done'));
    await until(() => expect(phone.pending.get(MONDAY_AM).at).toBe(+new Date(`${MONDAY}T10:00`)));

    await fireEvent.press(await screen.findByLabelText('Review day: Day 1 of each month'));
    await fireEvent.press(screen.getByLabelText('Day 28 of each month'));
    await until(() => expect(titleOf('2026-06-28-REVIEW')).toBe('Time to review June’s salary'));
    expect(phone.pending.has('2026-07-01-REVIEW')).toBe(false);

    await fireEvent.press(screen.getByText('मराठी'));
    await until(() => expect(titleOf(MONDAY_AM)).toBe('Cook यांची सकाळची हजेरी राहिली आहे'));
    expect(phone.categories.get('one')).toMatchObject([
      { buttonTitle: 'हजर' },
      { buttonTitle: 'खाडा' },
    ]);

    await fireEvent.press(toggle('सकाळची'));
    await until(() => expect(phone.pending.size).toBe(6));
  });

  test('a scheduling failure turns the toggle back off with a toast', async () => {
    const app = await openSettings();
    phone.failure = 'too many alarms';
    await fireEvent.press(toggle('Evening'));
    await screen.findByText(/couldn’t set the reminders.*too many alarms/);
    await until(() => expect(toggle('Evening')).not.toBeChecked());
    expect(await app.saved()).toMatchObject({ pmEnabled: false });
  });

  test('a restore plans again, once this phone allows what the old one did', async () => {
    const opened = jest.spyOn(opening, 'openLedger');
    await openSettings();
    const ledger = await opened.mock.results.at(-1).value;
    const { backup } = readBackup(
      readFileSync('test/fixtures/backups/good/household.json', 'utf8'),
    );
    const reminders = { ...DEFAULT_SETTINGS.reminders, ...ALL_ON, permissionGranted: true };
    await act(() =>
      ledger.run(restore, { ...backup, settings: { ...DEFAULT_SETTINGS, reminders } }),
    );

    const allow = await screen.findByText('Allow notifications');
    expect(phone).toMatchObject({ questions: 0, calls: [] });
    await fireEvent.press(allow);
    await until(() => expect(titleOf('2026-07-06-AM')).toContain(backup.helpers[0].name));
    await until(() => expect(screen.queryByText(/notifications are off/)).toBeNull());

    const empty = readBackup(
      JSON.stringify(backup, (key, value) => (Array.isArray(value) ? [] : value)),
    );
    await act(() => ledger.run(restore, empty.backup));
    await until(() => expect(phone.pending.size).toBe(0));
  });
});

describe('from a reminder', () => {
  const stateOf = async (app, day) =>
    (await app.statement(app.prepared, '2026-06')).days[day - 1].AM.state;

  test('marking cancels, even if the app is left at once, and Undo brings it back', async () => {
    const app = await renderApp({ at: `${MONDAY}T09:00`, prepare: hireWithReminders });
    await until(() => expect(phone.pending.size).toBe(48 + 6));
    phone.calls = [];
    await fireEvent.press(await screen.findByTestId(`shift-${app.prepared}-AM`));
    await screen.findByText('Undo');
    expect(phone.pending.has(MONDAY_AM)).toBe(true);
    await becomes('background');
    expect(phone.pending.has(MONDAY_AM)).toBe(false);

    await fireEvent.press(screen.getByText('Undo'));
    await until(() => expect(phone.calls).toMatchObject([{ id: MONDAY_AM }]));
  });

  test('Monday’s reminder, answered on Tuesday with the app closed, marks Monday', async () => {
    const at = '2026-06-23T08:00';
    const prepare = afterClosedUntil(at, () => phone.answer(MONDAY_AM, 'Absent'));
    const app = await renderApp({ at, prepare });
    await screen.findByText('Cook: 22 June, morning marked absent');
    expect([await stateOf(app, 22), await stateOf(app, 23)]).toEqual([
      'ABSENT_UNPAID',
      'NOT_MARKED',
    ]);
    expect(phone.lastResponse).toBeNull();
    expect([...phone.shown.keys()]).toEqual([`${MONDAY}-PM`]);
  });

  test('a button never overwrites a mark', async () => {
    const at = `${MONDAY}T12:00`;
    const prepare = afterClosedUntil(at, async (home, helperId) => {
      home.goTo(MONDAY);
      await home.mark(helperId, 'PRESENT', `${MONDAY} AM`);
      phone.answer(MONDAY_AM, 'Absent');
    });
    const app = await renderApp({ at, prepare });
    await screen.findByText('22 June, morning: nothing was left to mark');
    expect(await stateOf(app, 22)).toBe('PRESENT');
  });

  test('a tap opens the salary under review, Home for today and Catch up for an earlier day', async () => {
    const at = '2026-07-01T12:00';
    const prepare = afterClosedUntil(at, () => phone.answer('2026-07-01-REVIEW'));
    const app = await renderApp({ at, prepare });
    await screen.findByTestId('amount-payable');
    expect(screen.getByText('June 2026')).toBeOnTheScreen();
    await act(() => phone.answer('2026-07-01-AM'));
    await screen.findByTestId(`shift-${app.prepared}-AM`);
    expect(screen.queryByTestId('amount-payable', { hidden: true })).toBeNull();
    await act(() => phone.answer(MONDAY_AM));
    await screen.findByRole('heading', { name: 'Catch up' });
  });
});

describe('the reconciler', () => {
  async function planned() {
    jest.useFakeTimers({ now: new Date(`${MONDAY}T09:00`) });
    const home = await testLedger(MONDAY);
    const cook = await hireWithReminders(home);
    const reconciler = createReconciler(home.ledger);
    await reconciler(english);
    return { ...home, cook, reconcile: () => reconciler(english) };
  }

  test('ten helpers stay under the limit, and reminders come for four weeks unopened', async () => {
    const home = await planned();
    for (let n = 2; n <= 10; n++) {
      await home.hire({ name: `Helper ${n}`, weekdays: [1, 2, 3, 4, 5, 6, 7] });
    }
    await Promise.all([home.reconcile(), home.reconcile()]);
    expect(phone.pending.size).toBe(62);
    expect(titleOf(MONDAY_AM)).toMatch(/for Cook, Helper 2, .*Helper 10$/);

    passTo('2026-06-29T09:00');
    home.goTo('2026-06-29');
    await home.reconcile();
    expect(phone.pending.size).toBe(62);
    passTo('2026-07-26T21:00');
    phone.answer('2026-07-26-PM', 'All present');
    expect(phone.lastResponse.actionIdentifier).toBe('PRESENT');
  });

  test('a shown reminder is not repeated, and goes once everyone in it is marked', async () => {
    const home = await planned();
    const nanny = await home.hire({ name: 'Nanny' });
    await home.reconcile();
    passTo(`${MONDAY}T11:30`);
    await home.mark(home.cook, 'PRESENT', `${MONDAY} AM`);
    await home.reconcile();
    expect([phone.shown.has(MONDAY_AM), phone.pending.has(MONDAY_AM)]).toEqual([true, false]);
    await home.mark(nanny, 'PRESENT', `${MONDAY} AM`);
    await home.reconcile();
    expect(phone.shown.size).toBe(0);
  });

  test('a late alarm is kept for whoever is still unmarked', async () => {
    const home = await planned();
    await home.hire({ name: 'Nanny' });
    await home.reconcile();
    jest.setSystemTime(new Date(`${MONDAY}T11:20`));
    await home.mark(home.cook, 'PRESENT', `${MONDAY} AM`);
    await home.reconcile();
    passTo(`${MONDAY}T11:21`);
    expect(phone.shown.get(MONDAY_AM).content.title).toBe(
      'Morning attendance not marked for Nanny',
    );
  });

  test('a launch arms again the alarms that a force-stop cleared', async () => {
    const home = await planned();
    phone.forceStop();
    await createReconciler(home.ledger)(english);
    passTo(`${MONDAY}T11:00`);
    expect([...phone.shown.keys()]).toEqual([MONDAY_AM]);
  });

  test('notifications turned off in the system are noticed, and the toggles are kept', async () => {
    const home = await planned();
    if (Platform.OS === 'android') phone.channels.get('reminders').importance = 2;
    else phone.granted = false;
    await home.reconcile();
    const { reminders } = await home.read(settingsQuery);
    expect(reminders).toMatchObject({ ...ALL_ON, permissionGranted: false });
  });
});
