// All that is known of an automatic copy is in its name, so the list needs no index to go stale.
import type { Day } from '../../domain/calendar';
import { FORMAT, stampOf } from './writer';

/** How many copies are kept for each reason. One kind never pushes out another. */
export const KEPT = { daily: 7, restore: 3, import: 3, delete: 3, migration: 3 };

export type CopyReason = keyof typeof KEPT;
export type Copy = { name: string; number: number; day: Day; time: string; reason: CopyReason };

const NAME = new RegExp(
  `^${FORMAT}-(\\d{4}-\\d\\d-\\d\\d)-(\\d\\d)(\\d\\d)-(${Object.keys(KEPT).join('|')})-(\\d+)\\.json$`,
);

/** Newest first, by a running number, since the device's clock can be set back. */
export const copiesAmong = (names: string[]): Copy[] =>
  names
    .flatMap((name) => {
      const [, day, hour, minute, reason, number] = NAME.exec(name) ?? [];
      if (day === undefined) return [];
      const time = `${hour}:${minute}`;
      return { name, number: Number(number), day, time, reason: reason as CopyReason };
    })
    .sort((a, b) => b.number - a.number);

export const nextCopyName = ([newest]: Copy[], reason: CopyReason, now: Date) =>
  `${FORMAT}-${stampOf(now)}-${reason}-${(newest?.number ?? 0) + 1}.json`;

/** The copies that one more for this reason makes needless. */
export const supersededBy = (reason: CopyReason, copies: Copy[]) =>
  copies.filter((copy) => copy.reason === reason).slice(KEPT[reason] - 1);
