import type { Day, Month } from './calendar';
import type { Paise } from './money';

/** Why a command did nothing. Each code is a key of the `refusals` catalogue. */
type Reason =
  | { code: 'invalid'; field: string; problem: string }
  | { code: 'notFound' | 'changedSince' | 'endBeforeJoin' | 'onlyVersion' | 'needsLastDay' }
  | { code: 'basisOnlyOnFirst' | 'basisNeedsFiveDays' | 'datesInsideGap' | 'rejoinTooEarly' }
  | { code: 'rangeTooLong' | 'nothingToMark' | 'badSwap' | 'notLeftYet' | 'noNextMonth' }
  | { code: 'futureDate' | 'notEmployed'; date: Day }
  | { code: 'monthFinalised' | 'monthNotOver' | 'monthNotStarted' | 'notOverpaid'; month: Month }
  | { code: 'overAllocated'; left: Paise }
  | { code: 'recoveryTooLarge'; most: Paise }
  | { code: 'advanceInUse'; uses: AdvanceUse[] };

type AdvanceUse = { amount: Paise } & ({ month: Month } | { date: Day });

/** What a command wants a yes to before it goes on. Each code is a key of `questions`. */
export type Question =
  | { code: 'replaceVersion'; date: Day }
  | { code: 'overTwiceSalary'; amount: Paise; salary: Paise }
  | { code: 'sameAmountTwice'; amount: Paise; date: Day }
  | { code: 'overpays'; amount: Paise; month: Month }
  | { code: 'unmarkedShifts'; count: number; month: Month }
  | { code: 'reopen' | 'noPayThatMonth'; month: Month }
  | { code: 'sameName' };

export class Refusal extends Error {
  constructor(readonly reason: Reason) {
    super(reason.code);
  }
}

export class NeedsConfirmation extends Error {
  constructor(readonly question: Question) {
    super(question.code);
  }
}
