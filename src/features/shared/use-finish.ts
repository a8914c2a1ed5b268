import { usePreventRemove } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useOverlays } from '@/ui/overlays';
import { goBack } from '@/ui/screen';
import { useConfirmDiscard } from './use-confirm-discard';

/**
 * For a screen that does one task and closes. `finish` runs the task, which resolves to something
 * truthy once done, as `useCommand` does; it then closes the screen, once however often it is
 * called. Leaving any other way asks first if something is `unsaved`.
 */
export function useFinish({ unsaved = false } = {}) {
  const confirmDiscard = useConfirmDiscard();
  const { toast } = useOverlays();
  // An earlier Undo, sitting just above the main button, would be taken for part of this task.
  useEffect(() => toast(null), [toast]);
  const busy = useRef(false);
  const [leaving, setLeaving] = useState(false);
  const allowLeaving = usePreventRemove(unsaved && !leaving, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setLeaving(true);
    repeat();
  });

  return async function finish(task: () => Promise<unknown>) {
    if (busy.current) return;
    busy.current = true;
    if (await task()) {
      setLeaving(true);
      allowLeaving();
      goBack();
    } else {
      busy.current = false;
    }
  };
}
