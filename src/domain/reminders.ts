// A notification can't ask whether its shift is still unmarked, so each date gets one of its own,
// and the plan is made again after every change.
import { addedMonthOf } from './account';
import {
  addDays,
  addMonths,
  dayNumberOf,
  monthOf,
  twoDigits,
  type Day,
  type Month,
} from './calendar';
import { contractDay, worksIn, type Contract } from './contract';
import type { Helper, Settings } from './records';
import { shiftKey } from './statement';
import { SHIFTS, type Shift } from './vocabulary';

export type ReminderSettings = Settings['reminders'];

export const REMINDER_KINDS = [...SHIFTS, 'REVIEW'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Where each kind of reminder is kept in the settings. */
export const SETTINGS_OF = {
  AM: { enabled: 'amEnabled', time: 'amTime' },
  PM: { enabled: 'pmEnabled', time: 'pmTime' },
  REVIEW: { enabled: 'reviewEnabled', time: 'reviewTime' },
} as const;

// Two shifts a day and the reviews come to 62, and iOS keeps only 64 notifications pending.
export const DAYS_AHEAD = 28;
const REVIEWS_AHEAD = 6;

/** As much of a helper's book as reminders depend on. */
export type Roster = Contract & {
  /** The `shiftKey` of each shift that is marked, or that she is planned to miss. */
  accountedFor: Set<string>;
  finalised: Month[];
};

export type Occasion = { kind: ReminderKind; date: Day };
export type Reminder = Occasion & { time: string; helpers: Helper[] };

export const reminderId = ({ kind, date }: Occasion) => `${date}-${kind}`;

export const anyEnabled = (settings: ReminderSettings) =>
  REMINDER_KINDS.some((kind) => settings[SETTINGS_OF[kind].enabled]);

/** A review in the first half of a month looks back; a later one is ahead of the month's end. */
export const reviewsLastMonth = (dayOfMonth: number) => dayOfMonth <= 15;

export const monthReviewedOn = (date: Day): Month =>
  addMonths(monthOf(date), reviewsLastMonth(dayNumberOf(date)) ? -1 : 0);

const awaitsMark = (roster: Roster, date: Day, shift: Shift) =>
  !roster.finalised.includes(monthOf(date)) &&
  !roster.accountedFor.has(shiftKey({ date, shift })) &&
  contractDay(roster, date).shifts.includes(shift);

const awaitsReview = ({ helper, finalised }: Roster, month: Month) =>
  month >= addedMonthOf(helper) && !finalised.includes(month) && worksIn(helper, month);

/** The helpers whom a reminder would name. With none, there is nothing to remind of. */
export const helpersDue = (rosters: Roster[], { kind, date }: Occasion) =>
  rosters
    .filter((roster) => !roster.helper.archived)
    .filter((roster) =>
      kind === 'REVIEW'
        ? awaitsReview(roster, monthReviewedOn(date))
        : awaitsMark(roster, date, kind),
    )
    .map((roster) => roster.helper);

function datesOf(kind: ReminderKind, { reviewDay }: ReminderSettings, today: Day) {
  if (kind !== 'REVIEW') return Array.from({ length: DAYS_AHEAD }, (_, n) => addDays(today, n));
  const first = addMonths(monthOf(today), reviewDay < dayNumberOf(today) ? 1 : 0);
  return Array.from(
    { length: REVIEWS_AHEAD },
    (_, n) => `${addMonths(first, n)}-${twoDigits(reviewDay)}`,
  );
}

/** Every reminder from today on, including today's whose time has passed. */
export const planReminders = (rosters: Roster[], settings: ReminderSettings, today: Day) =>
  REMINDER_KINDS.filter((kind) => settings[SETTINGS_OF[kind].enabled])
    .flatMap((kind) => datesOf(kind, settings, today).map((date) => ({ kind, date })))
    .map((occasion): Reminder => ({
      ...occasion,
      time: settings[SETTINGS_OF[occasion.kind].time],
      helpers: helpersDue(rosters, occasion),
    }))
    .filter(({ helpers }) => helpers.length > 0);
