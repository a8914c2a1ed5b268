import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fixture, readBackup } from '@test/backups';
import { ALL_ON, becomes, MONDAY, MONDAY_AM, titleOf, until } from '@test/reminders';
import { renderApp } from '@test/render-app';
import { phone } from '@test/stand-ins/packages/expo-notifications';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { restore } from '@/ledger/commands/restore';
import * as opening from '@/ledger/open-ledger';
import { settingsQuery } from '@/ledger/queries/settings';

const toggle = (name) => screen.getByRole('switch', { name: new RegExp(name) });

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
  const { backup } = readBackup(fixture('backups/good/household.json'));
  const reminders = { ...DEFAULT_SETTINGS.reminders, ...ALL_ON, permissionGranted: true };
  await act(() => ledger.run(restore, { ...backup, settings: { ...DEFAULT_SETTINGS, reminders } }));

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
