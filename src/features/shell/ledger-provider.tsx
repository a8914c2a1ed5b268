import { QueryClientProvider } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { DailyCopies } from '../backup/daily-copies';
import { LedgerContext } from '../shared/use-ledger';
import { DeviceAppearance } from './appearance';
import { OpenElsewhere, OpenFailure } from './failures';
import { firstOpening, startOpening } from './opening';

export function LedgerProvider({ children }: { children: ReactNode }) {
  const [attempt, setAttempt] = useState(firstOpening);
  const opening = useSyncExternalStore(attempt.subscribe, attempt.current);

  if (!opening) return null;
  if (opening === 'waiting') {
    return (
      <DeviceAppearance>
        <OpenElsewhere />
      </DeviceAppearance>
    );
  }
  if ('error' in opening) {
    return (
      <DeviceAppearance>
        <OpenFailure error={opening.error} retry={() => setAttempt(startOpening())} />
      </DeviceAppearance>
    );
  }
  return (
    <LedgerContext value={opening.ledger}>
      <QueryClientProvider client={opening.client}>
        <DailyCopies>{children}</DailyCopies>
      </QueryClientProvider>
    </LedgerContext>
  );
}
