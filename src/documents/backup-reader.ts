import type { z } from 'zod';
import { monthOf } from '../domain/calendar';
import type { TableName } from '../domain/records';
import { firstProblemIn } from './backup-checks';
import { backupSchema, FORMAT, VERSION, type Backup, type BackupProblem } from './backup-format';

type Header = { format?: unknown; version?: unknown } | null;

const LONGEST_NAME = 60;

function problemOf(issue: z.core.$ZodIssue): BackupProblem {
  const [table, index] = issue.path;
  const at =
    typeof index === 'number' ? { table: table as TableName, number: index + 1 } : undefined;
  return issue.code === 'unrecognized_keys'
    ? { code: 'unknownKey', name: issue.keys[0]?.slice(0, LONGEST_NAME), at }
    : {
        code: 'invalid',
        name: issue.path.slice(at && issue.path.length > 2 ? 2 : 0).join('.'),
        at,
      };
}

/** A file's records, or the first thing wrong with it. It never consults the clock. */
export function readBackup(text: string): { backup: Backup } | { problem: BackupProblem } {
  let json: Header;
  try {
    json = JSON.parse(text.replace(/^\uFEFF/, '')) as Header;
  } catch {
    return { problem: { code: 'notJson' } };
  }
  if (json?.format !== FORMAT) return { problem: { code: 'format' } };
  if (typeof json.version === 'number' && json.version !== VERSION)
    return { problem: { code: 'version', name: String(json.version) } };

  const parsed = backupSchema.safeParse(json);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    return { problem: issue ? problemOf(issue) : { code: 'format' } };
  }
  const backup = parsed.data;
  for (const payment of backup.payments) {
    if (payment.type === 'SALARY') payment.periodMonth ??= monthOf(payment.date);
  }
  const problem = firstProblemIn(backup);
  return problem ? { problem } : { backup };
}
