import CheckCheck from 'lucide-react-native/icons/check-check';
import { useSyncExternalStore } from 'react';
import { localTimeOf } from '@/domain/calendar';
import { isEveningDue } from '@/domain/marking';
import { dayIn, type Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { now, watchClock } from '@/platform/clock';
import { Button } from '@/ui/button';
import { useToday } from '@/ui/today';
import { useAllCame } from '../attendance/use-marking';

/** Marks every unmarked shift that is due so far today. It goes once there are none. */
export function EveryoneCame({ statements }: { statements: Statement[] }) {
  const { t } = useWords();
  const today = useToday();
  const allCame = useAllCame();
  const evening = useSyncExternalStore(watchClock, () => isEveningDue(localTimeOf(now())));
  const due = statements.flatMap((statement) => {
    const day = statement.finalised ? undefined : dayIn(statement, today);
    return (day ? (evening ? [day.AM, day.PM] : [day.AM]) : [])
      .filter(({ state, planned }) => state === 'NOT_MARKED' && !planned)
      .map((slot) => ({ ...slot, helperId: statement.helper.id }));
  });
  // With one helper and one shift, her tile already does this.
  if (due.length === 0 || (due.length === 1 && statements.length === 1)) return null;

  return (
    <Button
      kind="outline"
      icon={CheckCheck}
      label={t(evening ? 'home.everyoneCame' : 'home.everyoneCameMorning')}
      onPress={() => void allCame(due)}
    />
  );
}
