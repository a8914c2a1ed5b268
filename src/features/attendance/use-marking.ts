import type { Marking } from '@/domain/marking';
import type { Helper } from '@/domain/records';
import type { ShiftRef } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import { markShifts } from '@/ledger/commands/mark-shifts';
import { tick } from '@/platform/haptics';
import { useToday } from '@/ui/today';
import { useCommand } from '../shared/use-command';

function markedText(words: Words, name: string, [first, ...rest]: Marking[], today: string) {
  if (!first) return '';
  const { t } = words;
  const part =
    rest.length > 0 ? t('marking.wholeDayInSentence') : t(`shiftInSentence.${first.shift}`);
  const when = first.date === today ? part : `${words.day(first.date)}, ${part}`;
  return first.status === 'NOT_MARKED'
    ? t('marking.cleared', { name, when })
    : t('marking.marked', { name, when, status: t(`status.${first.status}`).toLowerCase() });
}

/** Marks any helpers' shifts Present in bulk, which never overwrites a mark. */
export function useAllCame() {
  const { t } = useWords();
  const run = useCommand();
  return (shifts: (ShiftRef & { helperId: string })[]) => {
    tick();
    const markings = shifts.map(({ helperId, date, shift }) => ({
      helperId,
      date,
      shift,
      status: 'PRESENT' as const,
    }));
    return run(
      markShifts,
      { markings, onlyUnmarked: true },
      { done: (count) => t('home.markedPresent', { count }) },
    );
  };
}

/** Gives one or both shifts of a day one status, with a tick and an Undo. */
export function useMarking(helper: Helper) {
  const words = useWords();
  const today = useToday();
  const run = useCommand();
  return (markings: Marking[]) => {
    tick();
    return run(
      markShifts,
      { markings: markings.map((marking) => ({ ...marking, helperId: helper.id })) },
      { done: () => markedText(words, helper.name, markings, today) },
    );
  };
}
