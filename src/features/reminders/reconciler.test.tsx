import { Platform } from 'react-native';
import { testLedger } from '@test/ledger';
import { ALL_ON, hireWithReminders, MONDAY, MONDAY_AM, passTo, titleOf } from '@test/reminders';
import { phone } from '@test/stand-ins/packages/expo-notifications';
import { english } from '@/i18n/words';
import { settingsQuery } from '@/ledger/queries/settings';
import { createReconciler } from './reconciler';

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
  expect(phone.shown.get(MONDAY_AM).content.title).toBe('Morning attendance not marked for Nanny');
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
