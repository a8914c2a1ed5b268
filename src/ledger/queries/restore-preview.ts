import { sql } from 'drizzle-orm';
import type { BackupFile, Summary } from '../../documents/backup/format';
import type { Day } from '../../domain/calendar';
import type { TableName } from '../../domain/records';
import type { Db } from '../../storage/connection';
import { TABLE_NAMES } from '../../storage/rows';
import * as tables from '../../storage/schema';
import type { Query } from '../command';

export type RestorePreview = {
  onDevice: Summary;
  /** How many records of each table the backup lacks, or has in another form. */
  newer: { table: TableName; count: number }[];
};

type Row = Record<string, unknown> & { id: string };

/** A snapshot changes only together with its `finalisedAt`, so it need not be compared. */
const isSame = ({ snapshot, ...row }: Row, other: Row | undefined) =>
  Object.entries(row).every(
    ([key, value]) =>
      value === other?.[key] || JSON.stringify(value) === JSON.stringify(other?.[key]),
  );

async function countDiffering(db: Db, table: TableName, inFile: Row[]) {
  const byId = new Map(inFile.map((row) => [row.id, row]));
  const rows: Row[] = await db.select().from(tables[table]);
  return rows.filter((row) => !isSame(row, byId.get(row.id))).length;
}

/** Marks are too many to compare one by one, and carry the time of their last change. */
async function countNewerMarks(db: Db, { attendance, exportedAt }: BackupFile) {
  const lastDays = new Map<string, Day>();
  for (const { helperId, date } of attendance) {
    if (date > (lastDays.get(helperId) ?? '')) lastDays.set(helperId, date);
  }
  const byHelper = JSON.stringify(Object.fromEntries(lastDays));
  return db.$count(
    tables.attendance,
    sql`julianday(updated_at) > julianday(${exportedAt})
      or date > coalesce(${byHelper} ->> ('$."' || helper_id || '"'), '')`,
  );
}

async function summaryOnDevice(db: Db): Promise<Summary> {
  const spans = [tables.attendance, tables.payments, tables.extras, tables.repayments].map(
    (table) => sql`select min(date) as first, max(date) as last from ${table}`,
  );
  const [[from, to] = []] = await db.values<[Day | null, Day | null]>(
    sql`select min(first), max(last) from (${sql.join(spans, sql` union all `)})`,
  );
  return { helpers: await db.$count(tables.helpers), range: from && to ? { from, to } : null };
}

/** What restoring a backup would replace. Read it once instead of keeping it current. */
export const restorePreviewQuery = (backup: BackupFile): Query<RestorePreview> => ({
  key: ['restorePreview'],
  async fetch(db) {
    const newer = [];
    for (const table of TABLE_NAMES) {
      const count = await (table === 'attendance'
        ? countNewerMarks(db, backup)
        : countDiffering(db, table, backup[table]));
      if (count > 0) newer.push({ table, count });
    }
    return { onDevice: await summaryOnDevice(db), newer };
  },
});
