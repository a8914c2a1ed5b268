import type { Mark } from '@/domain/records';
import { CHORES } from '@/domain/vocabulary';
import type { Words } from '@/i18n/words';

/** A restored mark may name work that isn't on the checklist. It is shown as it was written. */
export function choreText({ t }: Words, work: string) {
  const chore = CHORES.find((known) => known === work);
  return chore ? t(`chore.${chore}`) : work;
}

/** A mark's details on one line, apart from its notes. */
export const detailsSummary = (words: Words, mark: Mark) =>
  [
    mark.arrivalTime && words.time(mark.arrivalTime),
    mark.memberCount && words.t('marking.people', { count: mark.memberCount }),
    mark.workDone.map((work) => choreText(words, work)).join(', '),
    mark.foodPrepared,
  ]
    .filter(Boolean)
    .join(' · ');
