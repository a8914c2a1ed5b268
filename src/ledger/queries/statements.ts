import type { Book } from '../../domain/book';
import type { Month } from '../../domain/calendar';
import { statementOf, type Statement } from '../../domain/statement';
import type { Query } from '../command';
import { loadBook, loadBooks, type MonthSpan } from '../load';

export const statementQuery = (helperId: string, month: Month): Query<Statement> => ({
  key: ['statement', helperId, month],
  fetch: async (db, today) => statementOf(await loadBook(db, helperId, month), month, today),
});

/** One month's statement for every helper, archived ones too. */
export const statementsQuery = (month: Month): Query<Statement[]> => ({
  key: ['statements', month],
  fetch: async (db, today) => {
    const books = await loadBooks(db, { from: month, to: month });
    return books.map((book) => statementOf(book, month, today));
  },
});

/** For whatever spans months or previews a change: one helper's book, or everyone's. */
export const booksQuery = (span: MonthSpan, helperId?: string): Query<Book[]> => ({
  key: ['books', span.from, span.to, helperId],
  fetch: (db) => loadBooks(db, span, helperId),
});
