import type * as Native from './storage-access';

// On a reload the last page may hold the lock for a moment, which is not worth a message.
const PATIENCE_MS = 500;
const RETRY_MS = 100;
const RETRIES = 50;

/** The browser releases the lock when the page closes, so it is taken once and never given up. */
let claim: Promise<void> | undefined;
const takeLock = () =>
  new Promise<void>((granted, failed) => {
    const hold = () => new Promise(() => granted());
    navigator.locks.request('helper-ledger', hold).catch(failed);
  });

const isStillHeld = (error: unknown) =>
  /Access ?Handle|NoModificationAllowed|No modification allowed/i.test(String(error));

export const openAlone: typeof Native.openAlone = async (open, onWait) => {
  const timer = setTimeout(onWait, PATIENCE_MS);
  await (claim ??= takeLock()).finally(() => clearTimeout(timer));
  // The closed page's worker lets go of the files a little after the page lets go of the lock.
  for (let retry = 0; ; retry++) {
    try {
      return await open();
    } catch (error) {
      if (retry === RETRIES || !isStillHeld(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
};

/** A refusal changes nothing that the app can act on, and Home offers backups either way. */
export const askToPersist: typeof Native.askToPersist = () =>
  void Promise.allSettled([navigator.storage.persist()]);
