import { readFileSync } from 'node:fs';
import * as records from './records';
import { statementOf } from './statement';

const fixture = (name) => JSON.parse(readFileSync(`test/fixtures/cases/${name}.json`, 'utf8'));

function bookOf(backup, helperId) {
  const hers = (table, schema) =>
    backup[table].filter((row) => row.helperId === helperId).map((row) => schema.parse(row));
  return {
    helper: records.helperSchema.parse(backup.helpers.find(({ id }) => id === helperId)),
    salaryTerms: hers('salaryTerms', records.salaryTermSchema),
    schedules: hers('schedules', records.scheduleSchema),
    attendance: hers('attendance', records.markSchema),
    periods: hers('periods', records.periodSchema),
    extras: hers('extras', records.extraSchema),
    plans: [],
    payments: hers('payments', records.paymentSchema).map((payment) => ({
      ...payment,
      allocations: backup.allocations.filter(({ paymentId }) => paymentId === payment.id),
      repayments: [],
    })),
  };
}

describe.each(['pay', 'day-basis'])('%s cases', (file) => {
  const backup = fixture(`${file}.backup`);
  const cases = fixture(`${file}.expected`);

  test.each(cases)('$name', ({ helperId, month, expected }) => {
    const { figures, ...statement } = statementOf(bookOf(backup, helperId), month, '2027-01-01');
    expect({
      ...statement,
      ...figures,
      shownRates: figures.rates.map(({ ratePaise }) => ratePaise),
      fullMonthAdjustment: figures.baseAdjustment,
    }).toMatchObject(expected);
  });
});
