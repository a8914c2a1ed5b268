import type { SlotState } from './statement';

/** One sign for each state, the same on screen and on paper, so that colour is never needed. */
export const GLYPHS: Record<SlotState, string> = {
  PRESENT: '✓',
  ABSENT_UNPAID: '✗',
  PAID_LEAVE: 'L',
  WEEKLY_OFF: 'W',
  HOUSEHOLD_CANCELLED: 'C',
  NOT_MARKED: '',
  DAY_OFF: '–',
  NOT_EMPLOYED: '',
};
