import { byDate, groupedBy, totalPaise } from '../domain/lists';
import type { Payment } from '../domain/records';

/**
 * One helper's payments as she got them, oldest first. Settling stores one sum of money as a payment
 * for each month that it covers, and she and her bank know only the sum.
 */
export function handoversOf(payments: Payment[]) {
  const groups = groupedBy(byDate(payments), ({ id, date, method, settledWith }) =>
    settledWith === null ? id : `${date} ${method} ${settledWith}`,
  );
  return [...groups.values()].map((parts) => ({
    first: parts[0] as Payment,
    parts,
    paise: totalPaise(parts),
  }));
}
