import { and, eq } from 'drizzle-orm';
import { monthOf } from '../domain/calendar';
import { faultsOf } from '../domain/contract-rules';
import { groupedBy, totalPaise } from '../domain/lists';
import { firstDisturbedMonth } from '../domain/locks';
import { Refusal } from '../domain/refusal';
import type { Db } from '../storage/connection';
import { isAmong } from '../storage/rows';
import { payments, periods } from '../storage/schema';
import { afterChanges, changesTo, rowsTouched, type Change } from './change';
import { loadContracts, loadPayments } from './load';

async function finalisedMonths(db: Db, helperId: string, among?: string[]) {
  const rows = await db
    .select({ month: periods.month })
    .from(periods)
    .where(
      and(
        eq(periods.helperId, helperId),
        eq(periods.status, 'FINALISED'),
        among && isAmong(periods.month, among),
      ),
    )
    .orderBy(periods.month);
  return rows.map(({ month }) => month);
}

export async function guardFinalisedMonths(db: Db, changes: Change[]) {
  const rows = rowsTouched(changes, 'attendance', 'plans', 'extras');
  for (const [helperId, own] of groupedBy(rows, (row) => row.helperId)) {
    const months = new Set(own.map(({ date }) => monthOf(date)));
    const [month] = await finalisedMonths(db, helperId, [...months]);
    if (month) throw new Refusal({ code: 'monthFinalised', month });
  }
}

export async function guardContracts(db: Db, changes: Change[]) {
  const helperIds = new Set([
    ...rowsTouched(changes, 'helpers').map(({ id }) => id),
    ...rowsTouched(changes, 'salaryTerms', 'schedules').map(({ helperId }) => helperId),
  ]);
  for (const helperId of helperIds) {
    const [before] = await loadContracts(db, helperId);
    const helpers = afterChanges(changes, 'helpers', before ? [before.helper] : []);
    const helper = helpers.find(({ id }) => id === helperId);
    if (!helper) continue;
    const isHers = (version: { helperId: string }) => version.helperId === helperId;
    const after = {
      helper,
      salaryTerms: afterChanges(changes, 'salaryTerms', before?.salaryTerms ?? []).filter(isHers),
      schedules: afterChanges(changes, 'schedules', before?.schedules ?? []).filter(isHers),
    };
    // A restored contract may break a rule for new entries, and must still be editable.
    const known = before ? faultsOf(before) : [];
    const fault = faultsOf(after).find((code) => !known.includes(code));
    if (fault) throw new Refusal({ code: fault });
    const month = before && firstDisturbedMonth(before, after, await finalisedMonths(db, helperId));
    if (month) throw new Refusal({ code: 'monthFinalised', month });
  }
}

export async function guardAdvances(db: Db, changes: Change[]) {
  const ids = new Set([
    ...rowsTouched(changes, 'payments').map(({ id }) => id),
    ...rowsTouched(changes, 'allocations', 'repayments').map(({ paymentId }) => paymentId),
  ]);
  if (ids.size === 0) return;
  const stored = await loadPayments(db, isAmong(payments.id, [...ids]));
  for (const id of ids) {
    const before = stored.find((payment) => payment.id === id);
    const after = afterChanges(changes, 'payments', stored).find((payment) => payment.id === id);
    const parts = [
      ...afterChanges(changes, 'allocations', before?.allocations ?? []),
      ...afterChanges(changes, 'repayments', before?.repayments ?? []),
    ].filter(({ paymentId }) => paymentId === id);
    const room = after?.type === 'ADVANCE' ? after.amountPaise : 0;
    if (totalPaise(parts) <= room) continue;

    if (changesTo(changes, 'payments').some((change) => change.before?.id === id)) {
      const uses = parts.map(({ amountPaise: amount, ...part }) =>
        'periodMonth' in part ? { amount, month: part.periodMonth } : { amount, date: part.date },
      );
      throw new Refusal({ code: 'advanceInUse', uses });
    }
    const used = totalPaise([...(before?.allocations ?? []), ...(before?.repayments ?? [])]);
    throw new Refusal({ code: 'overAllocated', left: room - used });
  }
}
