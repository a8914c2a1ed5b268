import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { localDayOf } from '@/domain/calendar';
import { now, watchClock } from '@/platform/clock';
import { TodayContext } from '@/ui/today';
import { refresh } from './query-client';

export function TodayProvider({ children }: { children: ReactNode }) {
  const client = useQueryClient();
  const [today, setToday] = useState(() => localDayOf(now()));
  useEffect(
    () =>
      watchClock(() => {
        const day = localDayOf(now());
        if (day === today) return;
        setToday(day);
        refresh(client);
      }),
    [client, today],
  );
  return <TodayContext value={today}>{children}</TodayContext>;
}
