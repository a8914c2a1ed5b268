import { dayNumberOf } from './calendar';
import { versionOn, type Contract } from './contract';
import { sortedBy } from './lists';
import { LIMITS } from './vocabulary';

type Fault =
  'onlyVersion' | 'endBeforeJoin' | 'datesInsideGap' | 'basisOnlyOnFirst' | 'basisNeedsFiveDays';

/** The ways in which a contract breaks the rules for new entries. */
export function faultsOf({ helper, salaryTerms, schedules }: Contract): Fault[] {
  if (salaryTerms.length === 0 || schedules.length === 0) return ['onlyVersion'];
  const terms = sortedBy(salaryTerms, (term) => term.effectiveFrom);
  const { joinDate, endDate, gaps } = helper;
  const broken = {
    endBeforeJoin: endDate !== null && endDate < joinDate,
    datesInsideGap: gaps.some((gap) => joinDate >= gap.from || (endDate ?? '9') <= gap.to),
    basisOnlyOnFirst: terms.some(
      (term, index) =>
        term.dayBasis !== (terms[index - 1] ?? term).dayBasis &&
        dayNumberOf(term.effectiveFrom) !== 1,
    ),
    basisNeedsFiveDays: [...terms, ...schedules].some(
      ({ effectiveFrom }) =>
        versionOn(terms, effectiveFrom).dayBasis !== 'SCHEDULED' &&
        new Set(versionOn(schedules, effectiveFrom).weekdays).size <
          LIMITS.weekdaysForCalendarBasis,
    ),
  };
  return (Object.keys(broken) as (keyof typeof broken)[]).filter((fault) => broken[fault]);
}
