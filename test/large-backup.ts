import { ledgerOf } from '../bench/ledgers.mjs';

/** The text of a backup with about this many days of marks, on both shifts, for each helper. */
export const largeBackup = ({ helpers, days }) =>
  JSON.stringify(ledgerOf({ helpers, months: Math.floor(days / 30) }, 1));
