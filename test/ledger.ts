import { addHelper } from '@/ledger/commands/helpers';
import { markShifts } from '@/ledger/commands/mark-shifts';
import { createLedger } from '@/ledger/ledger';
import { accountQuery } from '@/ledger/queries/accounts';
import { statementQuery } from '@/ledger/queries/statements';
import { openConnection } from '@/storage/open';

/** ₹6,000, Monday to Saturday, both shifts: 52 shifts in June 2026. */
export const COOK = {
  name: 'Cook',
  joinDate: '2026-06-01',
  endDate: null,
  monthlyAmountPaise: 6000_00,
  weekdays: [1, 2, 3, 4, 5, 6],
  morning: true,
  evening: true,
};

export const YES_TO_ALL = [
  'replaceVersion',
  'overTwiceSalary',
  'sameAmountTwice',
  'noPayThatMonth',
  'sameName',
  'overpays',
  'unmarkedShifts',
  'reopen',
];

/** A ledger on real SQLite, with a calendar that the test moves. */
export async function testLedger(today = '2026-06-01', database = ':memory:') {
  let lastId = 0;
  const connection = await openConnection(database);
  const ledger = createLedger(connection, {
    now: () => new Date(`${today}T09:00:00`),
    newId: () => `id-${String(++lastId).padStart(5, '0')}`,
  });
  const run = async (command, input) => (await ledger.run(command, input, YES_TO_ALL)).result;
  return {
    ledger,
    connection,
    /** Runs a command, saying yes to its questions, and gives its result. */
    run,
    read: ledger.read,
    goTo(day) {
      today = day;
    },
    hire: (changes = {}) => run(addHelper, { ...COOK, ...changes }),
    /** `mark(id, 'PRESENT', '2026-06-01 AM', '2026-06-02')`: a bare date is both shifts. */
    mark: (helperId, status, ...shifts) =>
      run(markShifts, {
        markings: shifts.flatMap((text) => {
          const [date, shift] = text.split(' ');
          return (shift ? [shift] : ['AM', 'PM']).map((one) => ({
            helperId,
            date,
            shift: one,
            status,
          }));
        }),
      }),
    statement: (helperId, month) => ledger.read(statementQuery(helperId, month)),
    account: (helperId) => ledger.read(accountQuery(helperId)),
  };
}

/** Why a command was refused, or what it asked. Fails if it went through. */
export const stopOf = (running) =>
  running.then(
    () => Promise.reject(new Error('The command went through')),
    (error) => error.reason ?? error.question ?? Promise.reject(error),
  );
