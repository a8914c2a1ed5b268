import { LIMITS } from './vocabulary';

/** A whole number of paise. */
export type Paise = number;

type AmountProblem =
  | 'amountMissing'
  | 'amountUnreadable'
  | 'amountTooPrecise'
  | 'amountNotPositive'
  | 'amountTooLarge';

export const withLatinDigits = (text: string) =>
  text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x966));

const CURRENCY = /^(?:₹|rs\.?|re\.?|inr|रु\.?|रू\.?)|(?:\/-|\/=|₹|rs\.?|rupees?|रु\.?|रुपये|रुपए)$/gi;
// Lakh or thousand grouping only: "12,50" could mean ₹12.50 or ₹1,250, so it is not guessed at.
const NUMBER = /^(-?)(\d*|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d*))?$/;

/** Reads an amount as people type it. The digits become paise without passing through a float. */
export function parseAmount(typed: string): { paise: Paise } | { problem: AmountProblem } {
  if (typed.trim() === '') return { problem: 'amountMissing' };
  const bare = withLatinDigits(typed).trim().replace(CURRENCY, '').replace(/\s+/g, ' ').trim();
  const [, minus, rupees = '', decimals = ''] = NUMBER.exec(bare) ?? [];
  if (rupees + decimals === '') return { problem: 'amountUnreadable' };
  if (decimals.length > 2) return { problem: 'amountTooPrecise' };
  const paise = BigInt(rupees.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (minus || paise === 0n) return { problem: 'amountNotPositive' };
  if (paise > BigInt(LIMITS.entryPaise)) return { problem: 'amountTooLarge' };
  return { paise: Number(paise) };
}

/** `1,05,000.50`, with the paise left out when there are none. For filling in a field. */
export function amountText(paise: Paise) {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = digits.slice(0, -2).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return paise % 100 === 0 ? rupees : `${rupees}.${digits.slice(-2)}`;
}

/** `₹6,000` or `−₹230.77`, the same in every language. */
export const rupees = (paise: Paise) => `${paise < 0 ? '−' : ''}₹${amountText(paise)}`;

/** `₹6,000.00`, for columns of figures. */
export const rupeesExact = (paise: Paise) => rupees(paise) + (paise % 100 === 0 ? '.00' : '');

/** The exact amount, then the next ₹10 and the next ₹100. */
export function roundUpChoices(paise: Paise): Paise[] {
  const upTo = (step: number) => paise + ((step - (paise % step)) % step);
  return [...new Set([paise, upTo(10_00), upTo(100_00)])];
}

/** Takes `total` from `sources` in order, each up to its room. Sources not reached are left out. */
export function spread<T>(total: Paise, sources: readonly T[], roomOf: (source: T) => Paise) {
  const parts: { source: T; paise: Paise }[] = [];
  let left = total;
  for (const source of sources) {
    const paise = Math.min(left, roomOf(source));
    if (paise <= 0) continue;
    parts.push({ source, paise });
    left -= paise;
  }
  return parts;
}
