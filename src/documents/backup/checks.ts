// What must hold between the fields and records of a backup. Every check takes linear time.
import type { Records, TableName } from '../../domain/records';
import type { BackupProblem, Tables } from './format';

type Fault = Omit<BackupProblem, 'at'> | false;
type Check<Row> = (row: Row) => Fault;

function unique<Row>(...keys: (keyof Row & string)[]): Check<Row> {
  const seen = new Set<string>();
  return (row) => {
    const values: unknown[] = keys.map((key) => row[key]);
    if (values.includes(null)) return false;
    const joined = values.join(' ');
    if (seen.has(joined)) return { code: 'duplicate', name: keys.join(', ') };
    seen.add(joined);
    return false;
  };
}

export function firstProblemIn(tables: Tables): BackupProblem | undefined {
  const helpers = new Set(tables.helpers.map(({ id }) => id));
  const salaried = new Set(tables.salaryTerms.map(({ helperId }) => helperId));
  const scheduled = new Set(tables.schedules.map(({ helperId }) => helperId));
  const extraOwners = new Map(tables.extras.map(({ id, helperId }) => [id, helperId]));
  const payments = new Map(
    tables.payments.map(({ id, type, amountPaise }) => [id, { type, left: amountPaise }]),
  );

  const hasHelper: Check<{ helperId: string }> = ({ helperId }) =>
    !helpers.has(helperId) && { code: 'reference', name: 'helperId' };

  const withinAdvance: Check<{ paymentId: string; amountPaise: number }> = (row) => {
    const payment = payments.get(row.paymentId);
    if (!payment) return { code: 'reference', name: 'paymentId' };
    if (payment.type !== 'ADVANCE') return { code: 'notAdvance' };
    payment.left -= row.amountPaise;
    return payment.left < 0 && { code: 'overAllocated' };
  };

  function scan<Name extends TableName>(
    table: Name,
    ...checks: Check<Records[Name]>[]
  ): BackupProblem | undefined {
    const all = [unique<{ id: string }>('id'), ...checks];
    const rows: Records[Name][] = tables[table];
    for (const [index, row] of rows.entries()) {
      for (const check of all) {
        const fault = check(row);
        if (fault) return { ...fault, at: { table, number: index + 1 } };
      }
    }
    return undefined;
  }

  return (
    scan(
      'helpers',
      ({ joinDate, endDate, gaps }) =>
        ((endDate !== null && endDate < joinDate) || gaps.some(({ from, to }) => to < from)) && {
          code: 'dateOrder',
        },
    ) ??
    scan('salaryTerms', hasHelper, unique('helperId', 'effectiveFrom')) ??
    scan(
      'schedules',
      hasHelper,
      unique('helperId', 'effectiveFrom'),
      ({ morning, evening }) => !morning && !evening && { code: 'noShift' },
    ) ??
    scan('helpers', ({ id }) => !(salaried.has(id) && scheduled.has(id)) && { code: 'noTerms' }) ??
    scan('attendance', hasHelper, unique('helperId', 'date', 'shift')) ??
    scan('plans', hasHelper, unique('helperId', 'date', 'shift')) ??
    scan(
      'periods',
      hasHelper,
      unique('helperId', 'month'),
      ({ status, month, snapshot, finalisedAt }) =>
        (status === 'FINALISED'
          ? snapshot?.month !== month || finalisedAt === null
          : snapshot !== null || finalisedAt !== null) && { code: 'snapshot' },
    ) ??
    scan('extras', hasHelper) ??
    scan(
      'payments',
      hasHelper,
      unique('extraId'),
      ({ extraId, helperId }) =>
        extraId !== null &&
        extraOwners.get(extraId) !== helperId && { code: 'reference', name: 'extraId' },
    ) ??
    scan('allocations', withinAdvance) ??
    scan('repayments', withinAdvance)
  );
}
