import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { causeOf } from '@/i18n/problems';
import type { Ledger } from '@/ledger/ledger';
import { loadCopies } from '@/ledger/open-ledger';
import { watchBackground } from '@/platform/background';
import { watchForeground } from '@/platform/clock';
import { askToPersist } from '@/platform/storage-access';
import { useLedger } from '../shared/use-ledger';

const QUIET_MS = 10_000;

/** Tries the daily copy after a quiet spell, and on leaving, since most visits are shorter. */
function keepDailyCopies(ledger: Ledger, report: (failure: string | null) => void) {
  let timer: ReturnType<typeof setTimeout>;
  let running = false;
  let askedToPersist = false;

  async function copy() {
    if (running) return;
    running = true;
    try {
      await (await loadCopies()).makeDailyCopy(ledger);
      report(null);
    } catch (error) {
      report(causeOf(error));
    }
    running = false;
  }
  function wait() {
    clearTimeout(timer);
    timer = setTimeout(() => void copy(), QUIET_MS);
  }

  wait();
  const stops = [
    () => clearTimeout(timer),
    watchForeground(wait),
    watchBackground(() => void copy()),
    ledger.subscribe(({ changes, everything }) => {
      if (changes.length === 0 && !everything) return;
      wait();
      // Some browsers ask the user, who can judge only once there is something to keep.
      if (!askedToPersist) askToPersist();
      askedToPersist = true;
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

const FailureContext = createContext<string | null>(null);

/** Why the last attempt at a daily copy failed, if it did. */
export const useDailyCopyFailure = () => use(FailureContext);

export function DailyCopies({ children }: { children: ReactNode }) {
  const ledger = useLedger();
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => keepDailyCopies(ledger, setFailure), [ledger]);
  return <FailureContext value={failure}>{children}</FailureContext>;
}
