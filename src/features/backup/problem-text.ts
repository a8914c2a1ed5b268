import type { BackupProblem } from '@/documents/backup/format';
import { isMonth } from '@/domain/calendar';
import type { Words } from '@/i18n/words';

export function problemText(words: Words, { code, name = '', at, about = {} }: BackupProblem) {
  const { t } = words;
  const problem = t(`backup.problems.${code}`, { name });
  if (!at) return problem;
  const { helper, date } = about;
  const when = date && (isMonth(date) ? words.month(date) : words.dayWithYear(date));
  const clues = [helper, when].filter(Boolean).join(', ');
  const record = t('backup.record', { table: t(`backup.tables.${at.table}`), number: at.number });
  return `${record}${clues && ` (${clues})`}: ${problem}`;
}
