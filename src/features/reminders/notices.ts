// A reminder in the words and shape that the device takes, and back.
import { dayNumberOf, monthNumberOf, yearOf } from '@/domain/calendar';
import type { Helper } from '@/domain/records';
import { monthReviewedOn, reminderId, type Occasion, type Reminder } from '@/domain/reminders';
import type { Words } from '@/i18n/words';
import type { Notice } from '@/platform/notifications';

type Payload = Occasion & { helperIds: string[]; at: number };

export const namesOf = (helpers: Helper[]) => helpers.map(({ name }) => name).join(', ');

/** A button's id is the status that it marks. Where it marks several helpers, it says so. */
export const buttonSets = ({ t }: Words) => ({
  one: { PRESENT: t('status.PRESENT'), ABSENT_UNPAID: t('status.ABSENT_UNPAID') },
  several: { PRESENT: t('reminders.allPresent'), ABSENT_UNPAID: t('reminders.allAbsent') },
});

function instantOf({ date, time }: Reminder) {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(yearOf(date), monthNumberOf(date) - 1, dayNumberOf(date), hour, minute).getTime();
}

export function noticeFor(words: Words, reminder: Reminder) {
  const { kind, date, helpers } = reminder;
  const names = namesOf(helpers);
  const at = instantOf(reminder);
  const payload: Payload = { kind, date, helperIds: helpers.map(({ id }) => id), at };
  const common = { id: reminderId(reminder), payload: JSON.stringify(payload), at };
  if (kind === 'REVIEW') {
    const month = words.monthName(monthReviewedOn(date));
    const title = words.t('reminders.review', { month });
    return { ...common, title, body: names, buttons: undefined };
  }
  return {
    ...common,
    title: words.t(`reminders.unmarked.${kind}`, { names }),
    // A phone cuts a long title short, and the names are at its end.
    body: `${names} · ${words.dayWithWeekday(date)}`,
    buttons: helpers.length === 1 ? 'one' : 'several',
  };
}

/** Null for a notification that isn't a reminder, such as Android's own summary of a group. */
export const payloadOf = ({ payload }: Notice) =>
  payload === '' ? null : (JSON.parse(payload) as Payload);
