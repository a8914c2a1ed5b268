// A finalised month is its snapshot, so only the year's open months have their marks read.
import { sql } from 'drizzle-orm';
import { monthsOfYear, yearFrom, type Year, type YearRecords } from '../../documents/year';
import type { Month } from '../../domain/calendar';
import type { Status } from '../../domain/vocabulary';
import type { Db } from '../../storage/connection';
import { listOf } from '../../storage/json';
import { found, type Query } from '../command';
import { hers, loadContracts } from '../load';
import { herTotals } from '../load-accounts';

/** Each helper's marks in some months, as one row for each status. */
async function loadMarks(db: Db, months: [helperId: string, month: Month][]) {
  // A cross join fixes the order of the loops, so that each month is a range of the index.
  const rows = await db.values<[string, Status, string]>(sql`
    select helper_id, status, group_concat(date || shift)
    from json_each(${JSON.stringify(months)}) as wanted
    cross join attendance on helper_id = wanted.value ->> 0
      and date between (wanted.value ->> 1) || '-01' and (wanted.value ->> 1) || '-31'
    where status <> 'NOT_MARKED' group by helper_id, status`);
  return (helperId: string) =>
    new Map(
      rows
        .filter(([owner]) => owner === helperId)
        .flatMap(([, status, keys]) => keys.split(',').map((key) => [key, status] as const)),
    );
}

function loadMoney(db: Db, year: number, helperId?: string) {
  // A month sorts before its own days, so these bounds serve for both.
  const inYear = sql`between ${`${year}-01`} and ${`${year}-12-31`}`;
  const isHers = sql`payment_id in (select id from payments where helper_id = helpers.id)`;
  return loadContracts<Omit<YearRecords, 'marks'>>(db, helperId, {
    snapshots: hers('periods', sql`month ${inYear} and status = 'FINALISED'`, sql`json(snapshot)`),
    totals: herTotals(sql`month ${inYear}`),
    payments: hers('payments', sql`date ${inYear}`),
    repayments: listOf('repayments', sql`${isHers} and date ${inYear} and kind = 'REPAID'`),
  });
}

/** One helper's year, or the household's. */
export const yearQuery = (year: number, helperId?: string): Query<Year> => ({
  key: ['year', year, helperId],
  fetch: async (db, today) => {
    const household = (await loadContracts(db)).map(({ helper }) => helper);
    const chosen =
      helperId === undefined ? null : found(household.find(({ id }) => id === helperId));
    const unmarked = await loadMoney(db, year, helperId);
    const marksOf = await loadMarks(
      db,
      unmarked.flatMap(({ helper, snapshots }) =>
        monthsOfYear(year)
          .filter((month) => !snapshots.some((figures) => figures.month === month))
          .map((month): [string, Month] => [helper.id, month]),
      ),
    );
    const records = unmarked.map((own) => ({ ...own, marks: marksOf(own.helper.id) }));
    return yearFrom({ year, today, household, helper: chosen }, records);
  },
});
