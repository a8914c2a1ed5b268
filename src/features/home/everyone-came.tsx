import CheckCheck from 'lucide-react-native/icons/check-check';
import { useSyncExternalStore } from 'react';
import { localTimeOf } from '@/domain/calendar';
import { isEveningDue } from '@/domain/marking';
import { dayIn, type Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { markShifts } from '@/ledger/commands/mark-shifts';
import { now, watchClock } from '@/platform/clock';
import { tick } from '@/platform/haptics';
import { Button } from '@/ui/button';
import { useToday } from '@/ui/today';
import { useCommand } from '../shared/use-command';

/** Marks every unmarked shift that is due so far today. It goes once there are none. */
export function EveryoneCame({ statements }: { statements: Statement[] }) {
  const { t } = useWords();
  const today = useToday();
  const run = useCommand();
  const evening = useSyncExternalStore(watchClock, () => isEveningDue(localTimeOf(now())));
  const markings = statements.flatMap((statement) => {
    const day = statement.finalised ? undefined : dayIn(statement, today);
    return (day ? (evening ? [day.AM, day.PM] : [day.AM]) : [])
      .filter(({ state, planned }) => state === 'NOT_MARKED' && !planned)
      .map(({ date, shift }) => ({
        helperId: statement.helper.id,
        date,
        shift,
        status: 'PRESENT' as const,
      }));
  });
  if (markings.length === 0 || (markings.length === 1 && statements.length === 1)) return null;

  const markAll = () => {
    tick();
    void run(
      markShifts,
      { markings, onlyUnmarked: true },
      { done: (count) => t('home.markedPresent', { count }) },
    );
  };
  return (
    <Button
      kind="outline"
      icon={CheckCheck}
      label={t(evening ? 'home.everyoneCame' : 'home.everyoneCameMorning')}
      onPress={markAll}
    />
  );
}
