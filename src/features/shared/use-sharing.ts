import { useRef } from 'react';
import { causeOf } from '@/i18n/problems';
import { useOverlays } from '@/ui/overlays';

/** Makes and shares a file, once however often it is tapped meanwhile, and shows why if it fails. */
export function useSharing(failureOf: (cause: string) => string) {
  const { toast } = useOverlays();
  const busy = useRef(false);
  return (share: () => Promise<unknown>) => {
    if (busy.current) return;
    busy.current = true;
    toast(null);
    void share()
      .catch((error: unknown) => toast({ message: failureOf(causeOf(error)), failure: true }))
      .finally(() => {
        busy.current = false;
      });
  };
}
