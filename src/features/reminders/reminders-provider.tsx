import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import { useOverlays } from '@/ui/overlays';
import { useToday } from '@/ui/today';
import { useLedger } from '../shared/use-ledger';
import { createReconciler } from './reconciler';
import { useAnswers } from './use-answers';

/** Long enough for the screen to have answered the tap, and for a run of taps to share one pass. */
const PAUSE_MS = 500;

export const ReconcileContext = createContext(async (_words: Words) => {});

export const schedulingFailure = ({ t }: Words, error: unknown) => ({
  message: t('reminders.failed', { cause: causeOf(error) }),
  failure: true,
});

/** Keeps reminders current through launches, changes, new days and a change of language. */
export function RemindersProvider({ children }: { children: ReactNode }) {
  const ledger = useLedger();
  const words = useWords();
  const today = useToday();
  const { toast } = useOverlays();
  const [reconcile] = useState(() => createReconciler(ledger));
  useAnswers();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A lasting failure is told once, or it would take the place of every Undo.
    let told = false;
    function runNow() {
      clearTimeout(timer);
      reconcile(words).then(
        () => (told = false),
        (error: unknown) => {
          if (!told) toast(schedulingFailure(words, error));
          told = true;
        },
      );
    }
    // Timers stop in the background, so nothing is left waiting for one there.
    function runSoon() {
      if (AppState.currentState === 'background') return runNow();
      clearTimeout(timer);
      timer = setTimeout(runNow, PAUSE_MS);
    }
    runSoon();
    const unsubscribe = ledger.subscribe(runSoon);
    const appState = AppState.addEventListener('change', runNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      appState.remove();
    };
  }, [ledger, reconcile, words, today, toast]);

  return <ReconcileContext value={reconcile}>{children}</ReconcileContext>;
}
