import { rupees, rupeesExact, type Paise } from '../domain/money';
import type { Figures } from '../domain/snapshot';

type Share = Figures['baseLines'][number];

/** The sum as it would be keyed into a calculator. */
export const sumText = ({ monthlyPaise, count, divisor, amountPaise }: Share) =>
  `${rupees(monthlyPaise)} × ${count} ÷ ${divisor} = ${rupeesExact(amountPaise)}`;

export const signed = (paise: Paise) => (paise > 0 ? '+' : '') + rupeesExact(paise);
