import { household } from '@test/household';
import { recordsOf } from '@test/invariants';
import { stopOf } from '@test/ledger';
import { sqliteControl } from '@test/stand-ins/expo-sqlite-native';
import { netOf } from '../domain/account';
import { causeOf } from '../i18n/problems';
import { saveExtra } from './commands/extras';
import { archiveHelper } from './commands/helpers';
import { markRange, swapDayOff } from './commands/mark-range';
import { carryOverpayment } from './commands/overpayment';
import { finaliseMonth } from './commands/periods';
import { settleMonth } from './commands/settle';
import { settleFinally } from './commands/settle-finally';

let cook;
// June is overpaid, July has an unpaid day, an advance is running, and it is 3 August.
beforeEach(async () => {
  cook = await household({ paidLeaveDays: 1 });
  await cook.lend(4000_00, 1000_00);
  await cook.pay(6500_00, '2026-06');
  cook.goTo('2026-08-03');
  await cook.mark('ABSENT_UNPAID', '2026-07-10');
});

const RANGE = { from: '2026-07-28', to: '2026-08-08', status: 'AWAY' };
const SWAP = { worksOn: '2026-08-09', restsOn: '2026-07-30' };

const COMMANDS = {
  async settling() {
    const [month, choices] = ['2026-07', { useLeave: true, paying: 5100_00 }];
    const { due } = await cook.planFor(month, choices);
    return [settleMonth, { month, choices, method: 'CASH', expectedDue: due }];
  },
  async 'a final settlement'() {
    await cook.act(archiveHelper, { lastDay: '2026-08-01' });
    const expectedNet = netOf(await cook.account());
    return [settleFinally, { method: 'CASH', debt: 'LATER', expectedNet }];
  },
  'a range': () => [markRange, RANGE],
  'a swap': () => [swapDayOff, SWAP],
  'carrying an overpayment': () => [carryOverpayment, { month: '2026-06', to: 'ADVANCE' }],
  'a handed-over extra': () => [
    saveExtra,
    {
      date: '2026-08-03',
      kind: 'BONUS',
      amountPaise: 500_00,
      description: '',
      handedOverBy: 'UPI',
    },
  ],
};

test.each(Object.keys(COMMANDS))(
  'a failure at any statement of %s changes nothing',
  async (name) => {
    const [command, input] = await COMMANDS[name]();
    const before = await recordsOf(cook.app);
    const FULL = 'database or disk is full';
    let failures = 0;
    for (; ; failures++) {
      let seen = 0;
      sqliteControl.beforeStatement = () => {
        if (seen++ === failures) throw new Error(FULL);
      };
      const cause = await cook.app
        .run(command, { helperId: cook.helperId, ...input })
        .then(() => null, causeOf);
      sqliteControl.beforeStatement = () => {};
      if (cause === null) break;
      expect(cause).toBe(FULL);
      expect(await recordsOf(cook.app)).toEqual(before);
    }
    expect(failures).toBeGreaterThanOrEqual(5);
    expect(await recordsOf(cook.app)).not.toEqual(before);
  },
);

test.each([
  ['a range', markRange, RANGE],
  ['a swap', swapDayOff, SWAP],
])('%s that reaches into a finalised month is refused whole', async (_, command, input) => {
  await cook.act(finaliseMonth, { month: '2026-07' });
  const before = await recordsOf(cook.app);
  expect(await stopOf(cook.act(command, input))).toEqual({
    code: 'monthFinalised',
    month: '2026-07',
  });
  expect(await recordsOf(cook.app)).toEqual(before);
});

test('a final settlement leaves the snapshots that it finds as they are', async () => {
  await cook.act(finaliseMonth, { month: '2026-06' });
  const [june] = (await recordsOf(cook.app)).periods;
  await cook.act(archiveHelper, { lastDay: '2026-08-01' });
  await cook.settleFinally();
  expect((await recordsOf(cook.app)).periods[0]).toEqual(june);
});
