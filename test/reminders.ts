import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { changeSettings } from '@/ledger/commands/settings';
import { phone } from './stand-ins/packages/expo-notifications';

export const MONDAY = '2026-06-22';
export const MONDAY_AM = `${MONDAY}-AM`;
export const ALL_ON = { amEnabled: true, pmEnabled: true, reviewEnabled: true };

let appStateListeners;
beforeEach(() => {
  phone.reset();
  appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export const becomes = (state) =>
  act(async () => [...appStateListeners].forEach((tell) => tell(state)));
export const titleOf = (id) => phone.pending.get(id)?.content.title;
export const until = (check) => waitFor(check, { timeout: 5000 });

export function passTo(time) {
  jest.setSystemTime(new Date(time));
  phone.deliver();
}

export async function hireWithReminders(home, reminders = ALL_ON) {
  phone.granted = true;
  await home.run(changeSettings, { reminders });
  return home.hire();
}
