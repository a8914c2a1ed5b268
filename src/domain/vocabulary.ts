// The ledger's fixed words and limits. They live apart from the schemas so that the start path
// can use them without loading zod.

export const SHIFTS = ['AM', 'PM'] as const;
export type Shift = (typeof SHIFTS)[number];

export const STATUSES = [
  'PRESENT',
  'ABSENT_UNPAID',
  'PAID_LEAVE',
  'WEEKLY_OFF',
  'HOUSEHOLD_CANCELLED',
  'NOT_MARKED',
] as const;
export type Status = (typeof STATUSES)[number];

export const LANGUAGES = ['en', 'hi', 'mr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DAY_BASES = ['SCHEDULED', 'CALENDAR', 'FIXED_30'] as const;

export const METHODS = ['CASH', 'UPI', 'BANK'] as const;
export type Method = (typeof METHODS)[number];

export const PAYMENT_TYPES = ['SALARY', 'ADVANCE'] as const;
export const EXTRA_KINDS = ['EXTRA_WORK', 'BONUS'] as const;
export const REPAYMENT_KINDS = ['REPAID', 'WRITTEN_OFF'] as const;
export const PERIOD_STATUSES = ['OPEN', 'FINALISED'] as const;
export const CHORES = ['sweeping', 'mopping', 'dishes', 'laundry', 'cooking', 'other'] as const;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export const LIMITS = {
  name: 60,
  notes: 500,
  members: 30,
  paidLeaveDays: 31,
  /** The most that one entry may be: ₹1,00,00,000. */
  entryPaise: 1_00_00_000_00,
  rangeDays: 366,
  /** Below this many working days a week, paying by calendar days distorts too much. */
  weekdaysForCalendarBasis: 5,
} as const;
