// The rules for single values, shared by forms, commands and restore. Each message is a key of
// the `fields` catalogue.
import { z } from 'zod';
import { isDay, isMonth } from './calendar';
import { parseAmount } from './money';
import { LIMITS } from './vocabulary';

export const id = z.string().regex(/^[\w-]{1,64}$/, 'badId');
export const day = z.string('dateMissing').refine(isDay, 'badDate');
export const month = z.string().refine(isMonth, 'badMonth');
export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'badTime');
export const instant = z.iso
  .datetime({ offset: true, error: 'badDate' })
  .refine((value) => isMonth(value.slice(0, 7)), 'badDate');

/** Stored amounts are bounded only so that sums of them stay exact. */
export const paise = z
  .int('notWholePaise')
  .positive('amountNotPositive')
  .max(1e12, 'amountTooLarge');
export const entryPaise = paise.max(LIMITS.entryPaise, 'amountTooLarge');

/** SQLite would cut text at a NUL and garble half of a surrogate pair. */
export const text = z.string().refine((value) => !/[\0\uD800-\uDFFF]/u.test(value), 'badCharacter');
export const shortText = text.max(LIMITS.notes, 'textTooLong');
export const name = text
  .max(LIMITS.name, 'nameTooLong')
  .refine((value) => value.trim() !== '', 'nameMissing');

/** A form's amount field: text in, paise out. */
export const typedAmount = z.string().transform((typed, context) => {
  const result = parseAmount(typed);
  if ('paise' in result) return result.paise;
  context.addIssue({ code: 'custom', message: result.problem });
  return z.NEVER;
});

/** A form's optional field: blank becomes null, and anything else must pass `schema`. */
export const blankOr = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(schema.nullable());
