import { sql } from 'drizzle-orm';
import { daysBetween } from '../../domain/calendar';
import type { Db } from '../../storage/connection';
import { payments, periods } from '../../storage/schema';
import type { Query } from '../command';
import { readPreference, type CopyFolder, type Milestones } from '../preferences';

const OVERDUE_DAYS = 30;
const PUT_OFF_DAYS = 7;

export type OfferReason = 'finalised' | 'firstPayment' | 'overdue';

export async function milestonesOf(db: Db): Promise<Milestones> {
  const [row] = await db.values<[number, number | null]>(sql`
    select exists (select 1 from ${payments}), max(unixepoch(finalised_at, 'subsec')) from ${periods}`);
  return { hasPayment: !!row?.[0], lastFinalised: row?.[1] ?? 0 };
}

/** Why Home should offer a backup, if it should. */
export const backupOfferQuery: Query<OfferReason | null> = {
  key: ['backupOffer'],
  async fetch(db, today) {
    const unsavedSince = await readPreference(db, 'unsavedSince');
    if (unsavedSince === null) return null;
    const answered = await readPreference(db, 'offerAnswered');
    const { hasPayment, lastFinalised } = await milestonesOf(db);
    if (lastFinalised > (answered?.lastFinalised ?? 0)) return 'finalised';
    if (hasPayment && !answered?.hasPayment) return 'firstPayment';
    const putOff = answered && daysBetween(answered.on, today) < PUT_OFF_DAYS;
    return !putOff && daysBetween(unsavedSince, today) >= OVERDUE_DAYS ? 'overdue' : null;
  },
  isAffected: ({ preferences, changes }) =>
    preferences || changes.some(({ table }) => table === 'payments' || table === 'periods'),
};

export const lastBackupQuery: Query<string | null> = {
  key: ['lastBackup'],
  fetch: (db) => readPreference(db, 'lastBackupAt'),
  isAffected: (commit) => commit.preferences,
};

export const copyFolderQuery: Query<CopyFolder | null> = {
  key: ['copyFolder'],
  fetch: (db) => readPreference(db, 'copyFolder'),
  isAffected: (commit) => commit.preferences,
};
