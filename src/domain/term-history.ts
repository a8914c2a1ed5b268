import { sortedBy } from './lists';
import type { SalaryTerm } from './records';

const PARTS = ['monthlyAmountPaise', 'dayBasis', 'paidLeaveDays'] as const;
type Parts = Pick<SalaryTerm, (typeof PARTS)[number]>;

const differences = (a: Parts, b: Parts) => PARTS.filter((part) => a[part] !== b[part]);

/**
 * The later versions that must follow when `superseded` gives way to `wanted`. A version that was
 * made to change the leave only copied the salary, and would otherwise cancel a back-dated raise.
 * Each part runs on until a version changes that part, or restates them all.
 */
export function followersOf(terms: SalaryTerm[], superseded: SalaryTerm, wanted: Parts) {
  const later = terms.filter(({ effectiveFrom }) => effectiveFrom > superseded.effectiveFrom);
  const followers: { before: SalaryTerm; after: SalaryTerm }[] = [];
  let running = differences(superseded, wanted);
  let previous = superseded;
  for (const term of sortedBy(later, ({ effectiveFrom }) => effectiveFrom)) {
    const own = differences(previous, term);
    running = running.filter((part) => !own.includes(part));
    if (own.length === 0 || running.length === 0) break;
    const carried = Object.fromEntries(running.map((part) => [part, wanted[part]]));
    followers.push({ before: term, after: { ...term, ...carried } });
    previous = term;
  }
  return followers;
}
