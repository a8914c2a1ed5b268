import type * as Native from './offline-app';

/**
 * A new release waits in its service worker, while this page goes on with its own release's files.
 * It takes over at the next start, before anything can have been typed.
 */
async function register() {
  let touched = false;
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, () => (touched = true), { once: true, capture: true });
  }
  const { serviceWorker } = navigator;
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting && serviceWorker.controller && !touched) {
    serviceWorker.addEventListener('controllerchange', () => touched || location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register('/service-worker.js');
}

/** Call it only in the tab that holds the ledger, so that no other tab's form is disturbed. */
export const keepAppOffline: typeof Native.keepAppOffline = () => {
  // Where a browser allows no service worker, the app still runs for as long as it is served.
  if (!__DEV__) void Promise.allSettled([register()]);
};
