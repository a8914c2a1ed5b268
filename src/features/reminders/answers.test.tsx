import { act, fireEvent, screen } from '@testing-library/react-native';
import { becomes, hireWithReminders, MONDAY, MONDAY_AM, passTo, until } from '@test/reminders';
import { renderApp } from '@test/render-app';
import { phone } from '@test/stand-ins/packages/expo-notifications';
import { english } from '@/i18n/words';
import { createReconciler } from './reconciler';

/** Plans on Monday at 9 and lets time pass, all before the app is opened. */
const afterClosedUntil = (time, then) => async (home) => {
  const helperId = await hireWithReminders(home);
  jest.useFakeTimers({ now: new Date(`${MONDAY}T09:00`) });
  await createReconciler(home.ledger)(english);
  passTo(time);
  await then(home, helperId);
  return helperId;
};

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
  expect([await stateOf(app, 22), await stateOf(app, 23)]).toEqual(['ABSENT_UNPAID', 'NOT_MARKED']);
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
