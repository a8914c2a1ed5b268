import type { z } from 'zod';
import { addDays, localInstantOf, type Day } from '../../domain/calendar';
import { checked, hasAShift, profileEntry, termsEntry } from '../../domain/entries';
import { day } from '../../domain/fields';
import type { Helper } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { helpers } from '../../storage/schema';
import { added, changed } from '../change';
import type { Command, Context } from '../command';
import { loadContract } from '../load';
import { versionsOf } from './terms';

type Profile = z.input<typeof profileEntry>;
type FirstTerms = Omit<z.input<typeof termsEntry>, 'effectiveFrom'>;

/** Two cards with one name would have the wrong helper marked or paid. */
async function confirmName({ db, confirm }: Context, name: string, helperId?: string) {
  const all = await db.select({ id: helpers.id, name: helpers.name }).from(helpers);
  const same = all.filter((helper) => helper.name.toLowerCase() === name.toLowerCase());
  if (same.length > 0 && !same.some(({ id }) => id === helperId)) confirm({ code: 'sameName' });
}

/** Returns the new helper's id. */
export const addHelper: Command<Profile & FirstTerms, string> = async (context, input) => {
  const profile = checked(profileEntry, input);
  const terms = checked(termsEntry.check(hasAShift), { ...input, effectiveFrom: profile.joinDate });
  await confirmName(context, profile.name);
  const helper = {
    ...profile,
    id: context.newId(),
    createdAt: localInstantOf(context.now),
    archived: false,
    gaps: [],
  };
  const { term, schedule } = versionsOf(helper.id, terms);
  await context.write([
    added('helpers', helper),
    added('salaryTerms', { ...term, id: context.newId() }),
    added('schedules', { ...schedule, id: context.newId() }),
  ]);
  return helper.id;
};

async function changeHelper(
  { db, write }: Context,
  helperId: string,
  changeOf: (helper: Helper) => Partial<Helper>,
) {
  const { helper } = await loadContract(db, helperId);
  await write([changed('helpers', helper, { ...helper, ...changeOf(helper) })]);
}

export const editProfile: Command<{ helperId: string } & Profile> = async (context, input) => {
  const profile = checked(profileEntry, input);
  await confirmName(context, profile.name, input.helperId);
  await changeHelper(context, input.helperId, ({ archived }) => ({
    ...profile,
    // Someone with no last day is still earning, so she can't stay out of sight.
    archived: archived && profile.endDate !== null,
  }));
};

export const archiveHelper: Command<{ helperId: string; lastDay?: Day }> = (
  context,
  { helperId, lastDay },
) =>
  changeHelper(context, helperId, (helper) => {
    const endDate = lastDay === undefined ? helper.endDate : checked(day, lastDay);
    if (endDate === null) throw new Refusal({ code: 'needsLastDay' });
    return { endDate, archived: true };
  });

export const unarchiveHelper: Command<{ helperId: string }> = (context, { helperId }) =>
  changeHelper(context, helperId, () => ({ archived: false }));

/** The days since she left become a gap that earns nothing. Everything else carries on. */
export const rejoinHelper: Command<{ helperId: string; date: Day }> = (
  context,
  { helperId, date },
) =>
  changeHelper(context, helperId, ({ endDate, gaps }) => {
    if (endDate === null || checked(day, date) <= endDate) {
      throw new Refusal({ code: 'rejoinTooEarly' });
    }
    const gap = { from: addDays(endDate, 1), to: addDays(date, -1) };
    return { endDate: null, archived: false, gaps: gap.from > gap.to ? gaps : [...gaps, gap] };
  });

export const removeGap: Command<{ helperId: string; from: Day }> = (context, { helperId, from }) =>
  changeHelper(context, helperId, ({ gaps }) => ({
    gaps: gaps.filter((gap) => gap.from !== from),
  }));
