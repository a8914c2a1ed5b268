import { loadCopies } from '@/ledger/open-ledger';
import { useLedger } from '../shared/use-ledger';

/** Copies the ledger before a sweeping change. It rejects if the copy could not be made. */
export function useSafetyCopy() {
  const ledger = useLedger();
  return async (reason: 'import' | 'delete'): Promise<void> => {
    await (await loadCopies()).makeSafetyCopy(ledger, reason);
  };
}
