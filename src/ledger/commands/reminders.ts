import type { Marking } from '../../domain/marking';
import type { Helper } from '../../domain/records';
import { helpersDue } from '../../domain/reminders';
import type { Command } from '../command';
import { readPreference, writePreference } from '../preferences';
import { rostersQuery } from '../queries/rosters';
import { writeMarkings } from './mark-shifts';

/**
 * Marks a reminder's shift for those of its helpers who are still due, and returns them. Since it
 * was posted, any of them may have been marked, removed or finalised.
 */
export const answerReminder: Command<Marking & { helperIds: string[] }, Helper[]> = async (
  context,
  { helperIds, date, shift, status },
) => {
  const rosters = await rostersQuery(date).fetch(context.db, context.today);
  const due = helpersDue(rosters, { kind: shift, date }).filter(({ id }) => helperIds.includes(id));
  for (const { id } of due) await writeMarkings(context, id, [{ date, shift, status }]);
  return due;
};

/** Keeps what the system now says about notifications. Unlike `changeSettings`, it loads no zod. */
export const notePermission: Command<boolean> = async (context, permissionGranted) => {
  const settings = await readPreference(context.db, 'settings');
  const reminders = { ...settings.reminders, permissionGranted };
  await writePreference(context, 'settings', { ...settings, reminders });
};
