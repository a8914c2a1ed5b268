import type { Book } from './book';
import type { Mark } from './records';
import { byShift, shiftKey, type ShiftRef } from './statement';
import type { Status } from './vocabulary';

export type Marking = ShiftRef & { status: Status };

export const NO_DETAILS = {
  arrivalTime: null,
  memberCount: null,
  workDone: [],
  foodPrepared: null,
  notes: null,
  notesLang: 'en',
} satisfies Partial<Mark>;

export type ShiftDetails = Pick<Mark, keyof typeof NO_DETAILS>;

/** The book as it would be with some shifts marked, for showing an effect before saving it. */
export function withMarkings(book: Book, markings: Marking[]): Book {
  const marks = byShift(book.attendance);
  for (const marking of markings) {
    const blank = { ...NO_DETAILS, id: '', helperId: book.helper.id, updatedAt: '' };
    marks.set(shiftKey(marking), { ...(marks.get(shiftKey(marking)) ?? blank), ...marking });
  }
  return { ...book, attendance: [...marks.values()] };
}

/** The evening visit isn't expected before this, so "Everyone came" leaves it alone until then. */
const EVENING_STARTS = '16:00';

export const isEveningDue = (time: string) => time >= EVENING_STARTS;
