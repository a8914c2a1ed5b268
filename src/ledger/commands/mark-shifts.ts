import { and, between, eq } from 'drizzle-orm';
import { earlier, isDay, later } from '../../domain/calendar';
import { isEmployed } from '../../domain/contract';
import { groupedBy } from '../../domain/lists';
import { NO_DETAILS, type Marking, type ShiftDetails } from '../../domain/marking';
import type { Mark } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { byShift, shiftKey } from '../../domain/statement';
import { attendance, plans } from '../../storage/schema';
import { changed, removed, type Change } from '../change';
import { refuseFuture, type Command, type Context } from '../command';
import { loadRow } from '../load';

type Options = {
  /** Leaves alone any shift that already has a mark. */
  onlyUnmarked?: boolean;
  /** Keeps future dates as plans instead of refusing them. */
  planFuture?: boolean;
};

const DETAIL_KEYS = Object.keys(NO_DETAILS) as (keyof ShiftDetails)[];

const hasDetails = (mark: Mark) =>
  mark.workDone.length > 0 ||
  [mark.arrivalTime, mark.memberCount, mark.foodPrepared, mark.notes].some(
    (value) => value !== null,
  );

const isSame = (a: Mark, b: Mark) =>
  a.status === b.status &&
  DETAIL_KEYS.every((key) => JSON.stringify(a[key]) === JSON.stringify(b[key]));

async function loadShifts({ db }: Context, helperId: string, markings: Marking[]) {
  const dates = markings.map(({ date }) => date);
  const hers = (table: typeof attendance | typeof plans) =>
    and(
      eq(table.helperId, helperId),
      between(table.date, dates.reduce(earlier), dates.reduce(later)),
    );
  return {
    helper: await loadRow(db, 'helpers', helperId),
    marks: byShift(await db.select().from(attendance).where(hers(attendance))),
    planned: byShift(await db.select().from(plans).where(hers(plans))),
  };
}

/** Marks one helper's shifts, keeping any details not given. Returns how many shifts changed. */
export async function writeMarkings(
  context: Context,
  helperId: string,
  markings: (Marking & { details?: Partial<ShiftDetails> })[],
  { onlyUnmarked, planFuture }: Options = {},
) {
  if (markings.length === 0) return 0;
  const { helper, marks, planned } = await loadShifts(context, helperId, markings);
  const changes: Change[] = [];
  let count = 0;
  for (const { date, shift, status, details } of byShift(markings).values()) {
    if (!isDay(date)) throw new Refusal({ code: 'invalid', field: 'date', problem: 'badDate' });
    const before = marks.get(shiftKey({ date, shift }));
    const plan = planned.get(shiftKey({ date, shift }));
    if (onlyUnmarked && before && before.status !== 'NOT_MARKED') continue;
    const clearing = status === 'NOT_MARKED' && !details;
    if (!clearing && !isEmployed(helper, date)) throw new Refusal({ code: 'notEmployed', date });
    const changesBefore = changes.length;

    if (planFuture && date > context.today && status !== 'NOT_MARKED') {
      const after = { id: plan?.id ?? context.newId(), helperId, date, shift, status };
      if (plan?.status !== status) changes.push(changed('plans', plan, after));
    } else {
      if (!clearing) refuseFuture(context, date);
      const row = {
        ...(before ?? { ...NO_DETAILS, id: context.newId(), helperId, date, shift }),
        ...details,
        status,
        updatedAt: context.now.toISOString(),
      };
      const after = status === 'NOT_MARKED' && !hasDetails(row) ? null : row;
      const unchanged = before && after ? isSame(before, after) : !before && !after;
      if (!unchanged) changes.push(changed('attendance', before, after));
      if (plan && (clearing || status !== 'NOT_MARKED')) changes.push(removed('plans', plan));
    }
    if (changes.length > changesBefore) count++;
  }
  await context.write(changes);
  return count;
}

export type HelperMarking = Marking & { helperId: string };

/** Sets the status of any helpers' shifts. Returns how many changed. */
export const markShifts: Command<
  { markings: HelperMarking[]; onlyUnmarked?: boolean },
  number
> = async (context, { markings, onlyUnmarked }) => {
  let count = 0;
  for (const [helperId, hers] of groupedBy(markings, (marking) => marking.helperId)) {
    count += await writeMarkings(context, helperId, hers, { onlyUnmarked });
  }
  return count;
};
