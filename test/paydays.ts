import { settlementOf } from '@/domain/settlement';
import { savePayment } from '@/ledger/commands/payments';
import { settleMonth } from '@/ledger/commands/settle';
import { settlingQuery } from '@/ledger/queries/accounts';

/** Moves a test ledger to a day, and settles a month there as the Settle screen would. */
export async function settleOn(app, day, helperId, month, choices = {}, method = 'CASH') {
  app.goTo(day);
  const { due } = settlementOf(await app.read(settlingQuery(helperId, month)), month, choices, day);
  await app.run(settleMonth, { helperId, month, choices, method, expectedDue: due });
}

/** Moves a test ledger to a day, and gives an advance there. Returns its id. */
export function lendOn(app, date, helperId, amountPaise, instalmentPaise = null) {
  app.goTo(date);
  const entry = { helperId, date, amountPaise, instalmentPaise, note: 'private' };
  return app.run(savePayment, { ...entry, type: 'ADVANCE', method: 'CASH', month: null });
}
