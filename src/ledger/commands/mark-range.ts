import { daysBetween, monthOf, type Day } from '../../domain/calendar';
import { contractDay } from '../../domain/contract';
import { previewRange, type Range } from '../../domain/range';
import { Refusal } from '../../domain/refusal';
import { LIMITS } from '../../domain/vocabulary';
import type { Command } from '../command';
import { loadBook, loadContract } from '../load';
import { writeMarkings } from './mark-shifts';

/** Marks a range's scheduled shifts, and keeps those still to come as plans. */
export const markRange: Command<{ helperId: string } & Range, number> = async (context, range) => {
  const { helperId, from, to } = range;
  if (daysBetween(from, to) >= LIMITS.rangeDays) throw new Refusal({ code: 'rangeTooLong' });
  const book = await loadBook(context.db, helperId, monthOf(from), monthOf(to));
  const { markings } = previewRange(book, range, context.today);
  if (markings.length === 0) throw new Refusal({ code: 'nothingToMark' });
  return writeMarkings(context, helperId, markings, { planFuture: true });
};

/** She works on a day off and rests on a working day instead. Neither changes her pay. */
export const swapDayOff: Command<{ helperId: string; worksOn: Day; restsOn: Day }> = async (
  context,
  { helperId, worksOn, restsOn },
) => {
  const contract = await loadContract(context.db, helperId);
  const { shifts } = contractDay(contract, restsOn);
  if (shifts.length === 0 || contractDay(contract, worksOn).shifts.length > 0) {
    throw new Refusal({ code: 'badSwap' });
  }
  const markings = shifts.flatMap((shift) => [
    { date: restsOn, shift, status: 'WEEKLY_OFF' as const },
    { date: worksOn, shift, status: 'PRESENT' as const },
  ]);
  await writeMarkings(context, helperId, markings, { planFuture: true });
};
