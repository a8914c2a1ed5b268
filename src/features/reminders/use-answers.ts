import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { localDayOf } from '@/domain/calendar';
import type { Helper } from '@/domain/records';
import { monthReviewedOn } from '@/domain/reminders';
import { useWords } from '@/i18n/use-words';
import { answerReminder } from '@/ledger/commands/reminders';
import { now } from '@/platform/clock';
import { tick } from '@/platform/haptics';
import { dismiss, watchAnswers, type Answer } from '@/platform/notifications';
import { helperHref, open } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { namesOf, payloadOf } from './notices';

/** Acts on a tap on a reminder, or on one of its buttons. */
export function useAnswers() {
  const words = useWords();
  const { t } = words;
  const run = useCommand();

  const onAnswer = useEffectEvent(async (answer: Answer) => {
    const payload = payloadOf(answer);
    if (!payload) return;
    const { kind, date, helperIds } = payload;
    const status = answer.button;

    if (kind !== 'REVIEW' && (status === 'PRESENT' || status === 'ABSENT_UNPAID')) {
      const when = `${words.day(date)}, ${t(`shiftInSentence.${kind}`)}`;
      const statusText = t(`status.${status}`).toLowerCase();
      const done = (marked: Helper[]) =>
        marked.length === 0
          ? t('reminders.nothingToMark', { when })
          : t('marking.marked', { name: namesOf(marked), when, status: statusText });
      tick();
      // Android leaves a notification in place after its button is pressed.
      if (await run(answerReminder, { helperIds, date, shift: kind, status }, { done })) {
        await dismiss(answer.id);
      }
      return;
    }

    const [helperId, ...others] = helperIds;
    if (kind === 'REVIEW' && helperId && others.length === 0) {
      open(helperHref(helperId, 'salary', { month: monthReviewedOn(date) }));
    } else if (kind !== 'REVIEW' && date < localDayOf(now())) {
      open('/catch-up');
    } else {
      router.dismissTo('/');
    }
  });
  useEffect(() => watchAnswers((answer) => void onAnswer(answer)), []);
}
