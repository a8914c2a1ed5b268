import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Month } from '@/domain/calendar';
import { useHelperParams } from '../shared/routes';

type Place = { tab: string; month: Month };

/**
 * The tab and month in the address. A change is drawn first and put in the address just after,
 * since the router takes about as long as the drawing does.
 */
export function usePlace() {
  const navigation = useNavigation<{ setParams: (params: Place) => void }>();
  const { tab } = useLocalSearchParams<{ tab: string }>();
  const { helperId, month } = useHelperParams();
  const [ahead, setAhead] = useState<Place | null>(null);
  const [sent, setSent] = useState<Place | null>(null);
  if (ahead === sent && ahead?.tab === tab && ahead.month === month) setAhead(null);
  useEffect(() => {
    if (!ahead) return;
    let timer: ReturnType<typeof setTimeout>;
    // A timer set within a frame runs once that frame is painted.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => {
        navigation.setParams(ahead);
        setSent(ahead);
      });
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [ahead, navigation]);
  const place = ahead ?? { tab, month };
  return {
    helperId,
    ...place,
    goTo: (change: Partial<Place>) => setAhead({ ...place, ...change }),
  };
}
