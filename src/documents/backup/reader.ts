import type { z } from 'zod';
import { isDay, isMonth, monthOf } from '../../domain/calendar';
import type { TableName } from '../../domain/records';
import { firstProblemIn } from './checks';
import {
  envelopeSchema,
  RECORD_SCHEMAS,
  summaryOf,
  type BackupFile,
  type BackupProblem,
  type Summary,
} from './format';
import { FORMAT, VERSION } from './writer';

export type Reading = { backup: BackupFile; summary: Summary } | { problem: BackupProblem };
type Unchecked = Record<string, unknown> | null | undefined;

const LONGEST_NAME = 60;
const ROWS_PER_STEP = 250;
const TABLES = Object.keys(RECORD_SCHEMAS) as TableName[];

function problemOf({ issues: [issue] }: z.ZodError): BackupProblem {
  return issue?.code === 'unrecognized_keys'
    ? { code: 'unknownKey', name: issue.keys[0]?.slice(0, LONGEST_NAME) }
    : { code: 'invalid', name: issue?.path.join('.').slice(0, LONGEST_NAME) || 'id' };
}

/** Adds whose record it is and its date, which people can find where they can't find a number. */
function located(problem: BackupProblem, tables: Record<TableName, unknown[]>): Reading {
  if (!problem.at) return { problem };
  const { table, number } = problem.at;
  const withId = (rows: unknown[], id: unknown) =>
    (rows as Unchecked[]).find((row) => id !== undefined && row?.id === id);
  const row = tables[table][number - 1] as Unchecked;
  const owned = withId(tables.payments, row?.paymentId) ?? row;
  const name = (table === 'helpers' ? row : withId(tables.helpers, owned?.helperId))?.name;
  const date = row?.date ?? row?.effectiveFrom ?? row?.month ?? row?.periodMonth;
  const about = {
    helper: typeof name === 'string' ? name.slice(0, LONGEST_NAME) : undefined,
    date: typeof date === 'string' && (isDay(date) || isMonth(date)) ? date : undefined,
  };
  return { problem: { ...problem, about } };
}

function envelopeOf(text: string) {
  const refuse = (problem: BackupProblem) => ({ problem });
  // Bytes that aren't UTF-8 were decoded to U+FFFD, and would be restored as garbled names.
  if (text.includes('\uFFFD')) return refuse({ code: 'encoding' });
  let json: Unchecked;
  try {
    json = JSON.parse(text.replace(/^\uFEFF/, '')) as Unchecked;
  } catch {
    return refuse({ code: 'notJson' });
  }
  if (json?.format !== FORMAT) return refuse({ code: 'format' });
  if (typeof json.version === 'number' && json.version !== VERSION) {
    return refuse({ code: 'version', name: String(json.version) });
  }
  const { data, error } = envelopeSchema.safeParse(json);
  return error ? refuse(problemOf(error)) : data;
}

/**
 * Gives a file's records, or the first thing wrong with it, and never consults the clock. It yields
 * the fraction done after each short step, so that a screen can draw between.
 */
export function* readingSteps(text: string): Generator<number, Reading> {
  const file = envelopeOf(text);
  if ('problem' in file) return file;
  const total = TABLES.reduce((sum, table) => sum + file[table].length, 0);
  let done = 0;
  for (const table of TABLES) {
    const rows = file[table];
    for (let index = 0; index < rows.length; index++) {
      const { data, error } = RECORD_SCHEMAS[table].safeParse(rows[index]);
      if (error) return located({ ...problemOf(error), at: { table, number: index + 1 } }, file);
      // In place, so that a large file is not held twice.
      rows[index] = data;
      if (++done % ROWS_PER_STEP === 0) yield done / total;
    }
  }

  const backup = file as BackupFile;
  for (const payment of backup.payments) {
    if (payment.type === 'SALARY') payment.periodMonth ??= monthOf(payment.date);
  }
  const problem = firstProblemIn(backup);
  return problem ? located(problem, file) : { backup, summary: summaryOf(backup) };
}
