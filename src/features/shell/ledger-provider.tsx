import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { Ledger } from '@/ledger/ledger';
import { openLedger } from '@/ledger/open-ledger';
import { openAlone } from '@/platform/storage-access';
import { DailyCopies } from '../backup/daily-copies';
import { LedgerContext } from '../shared/use-ledger';
import { DeviceAppearance } from './appearance';
import { OpenElsewhere, OpenFailure } from './failures';
import { createQueryClient } from './query-client';

type Opening = { ledger: Ledger; client: QueryClient } | { error: unknown } | 'waiting' | null;

export function LedgerProvider({ children }: { children: ReactNode }) {
  const [opening, setOpening] = useState<Opening>(null);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    openAlone(openLedger, () => setOpening('waiting')).then(
      (ledger) => setOpening({ ledger, client: createQueryClient(ledger) }),
      (error: unknown) => setOpening({ error }),
    );
  }, [attempt]);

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
        <OpenFailure error={opening.error} retry={() => setAttempt(attempt + 1)} />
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
