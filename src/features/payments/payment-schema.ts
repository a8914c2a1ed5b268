import { z } from 'zod';
import { paymentEntry } from '@/domain/entries';
import { blankOr, month, shortText, typedAmount } from '@/domain/fields';
import { parseAmount } from '@/domain/money';

/** When an advance is taken back from her pay. */
export const RECOVERIES = ['LATER', 'NOW', 'INSTALMENTS'] as const;

export const paymentFormSchema = paymentEntry
  .omit({ instalmentPaise: true })
  .extend({
    amountPaise: typedAmount,
    month,
    recovery: z.enum(RECOVERIES),
    instalment: z.string(),
    note: blankOr(shortText),
  })
  .transform(({ recovery, instalment, ...entry }, context) => {
    if (entry.type === 'SALARY' || recovery === 'NOW') return entry;
    if (recovery === 'LATER') return { ...entry, month: null };
    const parsed = parseAmount(instalment);
    if ('paise' in parsed) return { ...entry, month: null, instalmentPaise: parsed.paise };
    context.addIssue({ code: 'custom', message: parsed.problem, path: ['instalment'] });
    return z.NEVER;
  });
