import type { z } from 'zod';
import { versionOn } from '../../domain/contract';
import { checked, hasAShift, termsEntry } from '../../domain/entries';
import { followersOf } from '../../domain/term-history';
import { changed, removed, type Change } from '../change';
import type { Command } from '../command';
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

const following = (...history: Parameters<typeof followersOf>) =>
  followersOf(...history).map(({ before, after }) => changed('salaryTerms', before, after));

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
  const superseded = versionOn(contract.salaryTerms, date);
  // A version before the earliest one fills in her past, and supersedes nothing.
  const later =
    superseded.effectiveFrom > date ? [] : following(contract.salaryTerms, superseded, term);
  // The guards speak first: there is no point in asking about a change that will be refused.
  await write([...changes, ...later]);
  if (changes.some(({ before }) => before)) confirm({ code: 'replaceVersion', date });
};

export const deleteVersion: Command<{ table: 'salaryTerms' | 'schedules'; id: string }> = async (
  { db, write },
  { table, id },
) => {
  const version = await loadRow(db, table, id);
  const { salaryTerms } = await loadContract(db, version.helperId);
  const term = salaryTerms.find((one) => one.id === id && table === 'salaryTerms');
  const earlier = salaryTerms.filter(({ effectiveFrom }) => effectiveFrom < version.effectiveFrom);
  const later =
    term && earlier.length > 0
      ? following(salaryTerms, term, versionOn(earlier, term.effectiveFrom))
      : [];
  await write([removed(table, version), ...later]);
};
