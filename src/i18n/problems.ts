// Puts the ledger's typed codes into words.
import { rupees } from '../domain/money';
import { Refusal, type Question } from '../domain/refusal';
import { en } from './en';
import type { Words } from './words';

type FieldProblem = keyof typeof en.fields;

const isFieldProblem = (code: string): code is FieldProblem => Object.hasOwn(en.fields, code);

/** Words a schema's message. zod's own messages, which no form can cause, get a general one. */
export const fieldText = ({ t }: Words, code: string) =>
  t(`fields.${isFieldProblem(code) ? code : 'invalid'}`);

type Values = { month?: string; date?: string; count?: number } & Partial<
  Record<'amount' | 'salary' | 'left' | 'most', number>
>;

const valuesOf = (words: Words, { month, date, count, amount, salary, left, most }: Values) => ({
  month: month ? words.month(month) : '',
  date: date ? words.dayWithYear(date) : '',
  count,
  amount: rupees(amount ?? 0),
  salary: rupees(salary ?? 0),
  left: rupees(left ?? 0),
  most: rupees(most ?? 0),
});

export function refusalText(words: Words, reason: Refusal['reason']): string {
  const { t } = words;
  if (reason.code === 'invalid') return fieldText(words, reason.problem);
  if (reason.code === 'advanceInUse') {
    const uses = reason.uses.map(
      (use) =>
        `${rupees(use.amount)} (${'month' in use ? words.month(use.month) : words.dayWithYear(use.date)})`,
    );
    return t('refusals.advanceInUse', { uses: uses.join(', ') });
  }
  return t(`refusals.${reason.code}`, valuesOf(words, reason as Values));
}

export function questionText(words: Words, question: Question) {
  const values = valuesOf(words, question as Values);
  return {
    title: words.t(`questions.${question.code}.title`, values),
    message: words.t(`questions.${question.code}.message`, values),
    confirmLabel: words.t(`questions.${question.code}.confirm`, values),
  };
}

/** The innermost message, since drizzle wraps SQLite's in one that quotes the whole statement. */
export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : causeOf(error.cause);
}

/** Why a command did nothing, whether it was refused or the write failed. */
export function failureText(words: Words, error: unknown) {
  if (error instanceof Refusal) return refusalText(words, error.reason);
  const cause = causeOf(error);
  if (/disk is full|no space|quota/i.test(cause)) return words.t('failures.diskFull');
  // In some browsers, SQLite reports a full quota as it does any other failed write.
  return words.t(/I\/O error/.test(cause) ? 'failures.writeFailed' : 'failures.notSaved', {
    cause,
  });
}
