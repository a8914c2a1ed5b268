import type { z } from 'zod';
import { versionOn } from '../../domain/contract';
import { checked, hasAShift, termsEntry } from '../../domain/entries';
import { changed, removed, type Change } from '../change';
import { type Command } from '../command';
import { loadContract, loadRow } from '../load';

export function versionsOf(helperId: string, terms: z.output<typeof termsEntry>) {
  const { weekdays, morning, evening, ...salary } = terms;
  const { effectiveFrom } = terms;
  return {
    term: { helperId, ...salary },
    schedule: {
      helperId,
      effectiveFrom,
      weekdays: [...new Set(weekdays)].sort(),
      morning,
      evening,
    },
  };
}

/** Starts a new version of the salary, the schedule or both: whichever differs on that date. */
export const changeTerms: Command<{ helperId: string } & z.input<typeof termsEntry>> = async (
  { db, write, confirm, newId },
  input,
) => {
  const terms = checked(termsEntry.check(hasAShift), input);
  const contract = await loadContract(db, input.helperId);
  const { term, schedule } = versionsOf(input.helperId, terms);
  const date = terms.effectiveFrom;

  const changes = (
    [
      ['salaryTerms', term],
      ['schedules', schedule],
    ] as const
  ).flatMap(([table, version]): Change[] => {
    const inForce = versionOn<(typeof contract)[typeof table][number]>(contract[table], date);
    const after = { ...inForce, ...version };
    if (JSON.stringify(after) === JSON.stringify({ ...inForce, effectiveFrom: date })) return [];
    if (inForce.effectiveFrom !== date) return [changed(table, null, { ...after, id: newId() })];
    return [changed(table, inForce, after)];
  });
  // The guards speak first: there is no point in asking about a change that will be refused.
  await write(changes);
  if (changes.some(({ before }) => before)) confirm({ code: 'replaceVersion', date });
};

export const deleteVersion: Command<{ table: 'salaryTerms' | 'schedules'; id: string }> = async (
  { db, write },
  { table, id },
) => write([removed(table, await loadRow(db, table, id))]);
