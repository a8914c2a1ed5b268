// Turns a random step into a command that makes sense for the ledger as it stands, so that most
// go through. A move gives `[command, input]`, or nothing when it has nothing to work on.
import { netOf } from '@/domain/account';
import { addDays, addMonths, firstDayOf, monthOf, weekdayOf } from '@/domain/calendar';
import { totalPaise } from '@/domain/lists';
import { settlementOf } from '@/domain/settlement';
import * as words from '@/domain/vocabulary';
import { allocateAdvance, deleteAdvanceUse, repayAdvance } from '@/ledger/commands/advances';
import { deleteExtra, saveExtra } from '@/ledger/commands/extras';
import * as helpers from '@/ledger/commands/helpers';
import { markRange, swapDayOff } from '@/ledger/commands/mark-range';
import { markShifts } from '@/ledger/commands/mark-shifts';
import { carryOverpayment } from '@/ledger/commands/overpayment';
import { deletePayment, savePayment } from '@/ledger/commands/payments';
import { finaliseMonth, reopenMonth } from '@/ledger/commands/periods';
import { saveShift } from '@/ledger/commands/save-shift';
import { changeSettings } from '@/ledger/commands/settings';
import { settleMonth } from '@/ledger/commands/settle';
import { settleFinally } from '@/ledger/commands/settle-finally';
import { changeTerms, deleteVersion } from '@/ledger/commands/terms';
import { settlingQuery } from '@/ledger/queries/accounts';

const TEXTS = ['', 'दिवाळी बोनस', '=1+1', '"two",\nlines', '<b>it’s</b> 🙏', "'); --"];
const WEEKS = [words.WEEKDAYS.slice(0, 6), [1, 3, 4, 5, 6, 7], [...words.WEEKDAYS], [2, 5]];

export function movesFor({ app, rows, today }, { dice, amountPaise }) {
  let rolls = 0;
  const roll = (sides) => (dice[rolls++ % dice.length] + rolls) % sides;
  const pick = (items) => items[roll(items.length)];
  const flip = () => roll(2) === 0;

  const helper = pick(rows.helpers);
  const helperId = helper.id;
  const date = addDays(today, -roll(flip() ? 7 : 40));
  const month = monthOf(date);
  const method = pick(words.METHODS);
  const entry = { helperId, date, amountPaise, method, note: pick(TEXTS) || null };
  const terms = () => ({
    monthlyAmountPaise: amountPaise + 1000_00,
    weekdays: pick(WEEKS),
    ...pick([true, false].map((both) => ({ morning: true, evening: both }))),
    dayBasis: roll(4) === 0 ? pick(words.DAY_BASES) : 'SCHEDULED',
    paidLeaveDays: roll(4),
  });
  const extra = () => ({
    ...entry,
    kind: pick(words.EXTRA_KINDS),
    description: pick(TEXTS),
    handedOverBy: flip() ? method : null,
  });
  const shift = () => ({ helperId, date, shift: pick(words.SHIFTS), status: pick(words.STATUSES) });
  const using = (candidates, commandOf) => candidates.length > 0 && commandOf(pick(candidates));
  const withAdvance = (commandOf) => {
    const uses = [...rows.allocations, ...rows.repayments];
    const advances = rows.payments.flatMap(({ id, type, amountPaise: given }) => {
      const left = given - totalPaise(uses.filter(({ paymentId }) => paymentId === id));
      // Now and then a paisa too much, for the guard to refuse.
      const part = pick([left, left + 1, ...Array(4).fill(Math.ceil(left / 3))]);
      return type === 'ADVANCE' && left > 0 ? { paymentId: id, amountPaise: part } : [];
    });
    return using(advances, commandOf);
  };
  const leavers = rows.helpers.filter(({ endDate }) => endDate !== null);
  const table = (...names) =>
    names.flatMap((name) => rows[name].map(({ id }) => ({ table: name, id })));

  return {
    hire: () =>
      rows.helpers.length < 3 && [
        helpers.addHelper,
        { ...terms(), name: pick(TEXTS) || 'Nanny', joinDate: date, endDate: null },
      ],
    mark: () => [markShifts, { markings: [shift(), { ...shift(), status: 'ABSENT_UNPAID' }] }],
    details: () => [
      saveShift,
      {
        ...shift(),
        arrivalTime: pick([null, '07:45']),
        memberCount: pick([null, 4]),
        workDone: words.CHORES.slice(0, roll(3)),
        foodPrepared: pick(TEXTS) || null,
        notes: pick(TEXTS) || null,
        notesLang: pick(words.LANGUAGES),
      },
    ],
    range: () => {
      const status = pick(['AWAY', 'AWAY', 'PRESENT', 'HOUSEHOLD_CANCELLED', 'NOT_MARKED']);
      return [markRange, { helperId, from: date, to: addDays(date, roll(15)), status }];
    },
    swap: () => {
      const worksOn = addDays(date, 7 - weekdayOf(date));
      return [swapDayOff, { helperId, worksOn, restsOn: addDays(worksOn, pick([-4, 3])) }];
    },
    confirmPlans: () => {
      const markings = rows.plans.filter((plan) => plan.date <= today);
      const refs = markings.map(({ id, ...marking }) => marking);
      return refs.length > 0 && [markShifts, { markings: refs, onlyUnmarked: true }];
    },
    terms: () => [
      changeTerms,
      { ...terms(), helperId, effectiveFrom: pick([date, firstDayOf(addMonths(month, 1))]) },
    ],
    deleteVersion: () =>
      using(table('salaryTerms', 'schedules').slice(1), (version) => [deleteVersion, version]),
    profile: () => [
      helpers.editProfile,
      {
        ...helper,
        helperId,
        language: pick([null, ...words.LANGUAGES]),
        ...pick([{}, { endDate: date }, { joinDate: addDays(helper.joinDate, roll(21) - 10) }]),
      },
    ],
    archive: () => [helpers.archiveHelper, { helperId, lastDay: addDays(today, -roll(5)) }],
    unarchive: () => helper.archived && [helpers.unarchiveHelper, { helperId }],
    rejoin: () =>
      using(leavers, ({ id, endDate }) => [
        helpers.rejoinHelper,
        { helperId: id, date: addDays(endDate, 1 + roll(25)) },
      ]),
    removeGap: () => using(helper.gaps, ({ from }) => [helpers.removeGap, { helperId, from }]),
    salary: () => [savePayment, { ...entry, type: 'SALARY', month }],
    advance: () => [
      savePayment,
      { ...entry, type: 'ADVANCE', month: pick([null, null, month]), instalmentPaise: 500_00 },
    ],
    editPayment: () =>
      using(rows.payments, ({ id, type, helperId: hers }) => [
        savePayment,
        { ...entry, id, helperId: hers, month, type: pick([type, ...words.PAYMENT_TYPES]) },
      ]),
    deletePayment: () => using(rows.payments, ({ id }) => [deletePayment, { id }]),
    allocate: () => withAdvance((part) => [allocateAdvance, { ...part, month }]),
    repay: () =>
      withAdvance((part) => [
        repayAdvance,
        { ...part, date: today, kind: pick(words.REPAYMENT_KINDS) },
      ]),
    deleteAdvanceUse: () =>
      using(table('allocations', 'repayments'), (use) => [deleteAdvanceUse, use]),
    extra: () => [saveExtra, extra()],
    editExtra: () =>
      using(rows.extras, ({ id, helperId: hers }) => [
        saveExtra,
        { ...extra(), id, helperId: hers },
      ]),
    deleteExtra: () => using(rows.extras, ({ id }) => [deleteExtra, { id }]),
    finalise: () => [finaliseMonth, { helperId, month: addMonths(monthOf(today), -1 - roll(2)) }],
    reopen: () =>
      using(
        rows.periods.filter(({ snapshot }) => snapshot),
        (period) => [reopenMonth, period],
      ),
    async settle() {
      const choices = {
        useLeave: flip(),
        includeEarlier: flip(),
        recover: pick([undefined, undefined, undefined, 0, 0, 300_00]),
        paying: pick([undefined, amountPaise]),
        excessAs: pick(['GIFT', 'NEXT_MONTH']),
      };
      const { due } = settlementOf(
        await app.read(settlingQuery(helperId, month)),
        month,
        choices,
        today,
      );
      return [settleMonth, { helperId, month, choices, method, expectedDue: due }];
    },
    settleFinally: () =>
      using(leavers, async ({ id }) => {
        const debt = pick(['LATER', ...words.REPAYMENT_KINDS]);
        const expectedNet = netOf(await app.account(id));
        return [settleFinally, { helperId: id, method, debt, expectedNet }];
      }),
    carry: async () =>
      using(
        (await app.account(helperId)).months.filter(({ balance }) => balance < 0),
        (overpaid) => [
          carryOverpayment,
          { helperId, month: overpaid.month, to: pick(['NEXT_MONTH', 'ADVANCE']) },
        ],
      ),
    settings: () => [changeSettings, { theme: pick(['light', 'dark']) }],
  };
}
