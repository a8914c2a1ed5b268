import { AppState } from 'react-native';

export const now = () => new Date();

const MINUTE_MS = 60_000;

/**
 * Calls back on each new minute and on return to the foreground. Timers stop while a phone sleeps
 * and its zone can change, so one long timer to midnight would not do.
 */
export function watchClock(onTick: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        onTick();
        wait();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  const stopWatchingForeground = watchForeground(onTick);
  return () => {
    clearTimeout(timer);
    stopWatchingForeground();
  };
}

export function watchForeground(onForeground: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}
