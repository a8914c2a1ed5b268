// Balances over all of a helper's months, from sums that SQLite makes. A finalised month costs
// one row at most, and an open one only its unpaid shifts, so years of marks are never read.
import { sql, type SQL } from 'drizzle-orm';
import { countedMonths, monthBalances, type Account, type MonthTotals } from '../domain/account';
import { advancesIn } from '../domain/advances';
import type { PaymentWithParts } from '../domain/book';
import type { Day, Month } from '../domain/calendar';
import type { Contract } from '../domain/contract';
import { NO_SHIFTS, type ShiftSet } from '../domain/day-set';
import type { Shift } from '../domain/vocabulary';
import type { Db } from '../storage/connection';
import { readJson } from '../storage/json';
import { found } from './command';
import { hers, isOutstanding, loadContracts, withParts } from './load';

const MONTH_TOTALS = sql`
  select month, max(frozen) as frozen, sum(extras) as extras, sum(paid) as paid,
    sum(allocated) as allocated, max(settled) as settled
  from (
    select month, snapshot ->> 'payable' as frozen, 0 as extras, 0 as paid, 0 as allocated,
        null as settled
      from periods where helper_id = helpers.id
    union all select substr(date, 1, 7), null, amount_paise, 0, 0, null
      from extras where helper_id = helpers.id
    union all select coalesce(period_month, substr(date, 1, 7)), null, 0, amount_paise, 0, null
      from payments where type = 'SALARY' and helper_id = helpers.id
    union all select allocations.period_month, null, 0, 0, allocations.amount_paise, null
      from payments join allocations on payments.id = payment_id
      where type = 'ADVANCE' and helper_id = helpers.id
    union all select settled_with, null, 0, 0, 0, date
      from payments where settled_with is not null and helper_id = helpers.id
  ) group by month`;

const TOTALS_OBJECT = sql`json_object(
  'month', month, 'frozenPayable', frozen, 'extras', extras, 'salaryPaid', paid,
  'advanceAllocated', allocated, 'settledOn', settled)`;

/** Within `loadContracts`, each helper's `MonthTotals` for the months that match. */
export const herTotals = (where: SQL) =>
  sql`json((select json_group_array(${TOTALS_OBJECT}) from (${MONTH_TOTALS}) where ${where}))`;

type Loaded = Contract & {
  sums: { totals: MonthTotals[]; closed: Month[] };
  advances: PaymentWithParts[];
};

/**
 * Each helper's contract and sums, with the months that count. For the whole household, a month
 * that is finalised, square and not settled today is left out: Home has nothing to say of it.
 */
export async function loadStandings(db: Db, today: Day, helperId?: string) {
  const isClosed =
    helperId === undefined
      ? sql`(frozen is paid + allocated and settled is not ${today})`
      : sql`false`;
  const helpers = await loadContracts<Loaded>(db, helperId, {
    advances: hers('payments', isOutstanding, withParts()),
    sums: sql`json((select json_object(
      'closed', json_group_array(month) filter (where ${isClosed}),
      'totals', json_group_array(${TOTALS_OBJECT}) filter (where not ${isClosed})
      ) from (${MONTH_TOTALS})))`,
  });
  return helpers.map(({ sums: { totals, closed }, advances, ...contract }) => {
    const skipped = new Set(closed);
    const months = countedMonths(contract.helper, totals, today).filter((one) => !skipped.has(one));
    const frozen = new Set(totals.map((sums) => sums.frozenPayable !== null && sums.month));
    const openMonths = months.filter((month) => !frozen.has(month));
    return { contract, advances, totals, months, openMonths };
  });
}

type Standings = Awaited<ReturnType<typeof loadStandings>>;

const daysWith = (shift: Shift) => sql.raw(`sum((shift = '${shift}') << (substr(date, 9) - 1))`);

/** Each helper's unpaid, or marked, shifts in her open months. */
export async function loadShiftSets(db: Db, helpers: Standings, kind: 'unpaid' | 'marked') {
  const months = Object.fromEntries(
    helpers.map(({ contract, openMonths }) => [contract.helper.id, openMonths]),
  );
  const isWanted = kind === 'unpaid' ? sql`status = 'ABSENT_UNPAID'` : sql`status <> 'NOT_MARKED'`;
  const shiftSet = sql`json((
    select json_object('AM', coalesce(${daysWith('AM')}, 0), 'PM', coalesce(${daysWith('PM')}, 0))
    from attendance where helper_id = helper.key and ${isWanted}
      and date between month.value || '-01' and month.value || '-31'))`;
  const sets = await readJson<Record<string, Record<Month, ShiftSet>>>(
    db,
    sql`(select json_group_object(helper.key, json((
      select json_group_object(month.value, ${shiftSet}) from json_each(helper.value) as month)))
    from json_each(${JSON.stringify(months)}) as helper)`,
  );
  return (helperId: string) => (month: Month) => sets[helperId]?.[month] ?? NO_SHIFTS;
}

export async function loadAccounts(db: Db, today: Day, helperId?: string): Promise<Account[]> {
  const helpers = await loadStandings(db, today, helperId);
  const unpaidShiftsOf = await loadShiftSets(db, helpers, 'unpaid');
  return helpers.map(({ contract, months, totals, advances }) => ({
    helper: contract.helper,
    months: monthBalances(contract, months, totals, unpaidShiftsOf(contract.helper.id)),
    advances: advancesIn(advances),
  }));
}

export const loadAccount = async (db: Db, today: Day, helperId: string) =>
  found((await loadAccounts(db, today, helperId))[0]);
