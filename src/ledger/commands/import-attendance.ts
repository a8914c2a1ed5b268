import type { Entry } from '../../documents/import/cells';
import { planImport, spanOf } from '../../documents/import/plan';
import type { Language } from '../../domain/vocabulary';
import type { Command } from '../command';
import { loadBook } from '../load';
import { writeMarkings } from './mark-shifts';

type Input = { helperId: string; entries: Entry[]; language: Language };

/** Plans afresh, so that it never acts on a stale preview. Returns how many shifts changed. */
export const importAttendance: Command<Input, number> = async (
  context,
  { helperId, entries, language },
) => {
  const { from, to } = spanOf(entries, context.today);
  const book = await loadBook(context.db, helperId, from, to);
  const { shifts } = planImport(book, entries, context.today, language);
  return writeMarkings(context, helperId, shifts);
};
