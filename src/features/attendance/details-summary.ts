import { choreText } from '@/documents/table';
import type { Mark } from '@/domain/records';
import type { Words } from '@/i18n/words';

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
